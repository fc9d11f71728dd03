import { BlockingOffError, EmergencyUsedError, UnlockActiveError } from '../../src/domain/errors';
import { getPendingReflection } from '../../src/domain/reflection';
import { ShieldError } from '../../src/services/ShieldController';
import { selectTodayStat, selectTodayUnlocks } from '../../src/store/selectors';
import { cancelUnlock, startEmergencyUnlock } from '../../src/store/unlockActions';
import { EMERGENCY_REASON } from '../support/builders';
import { launchSeededStore, launchStore } from '../support/launchStore';

test.each([
    ['opens remaining', {}],
    ['the limit reached', { dayStats: [{ opens: 3 }] }],
    ['a limit of 0', { blockConfig: { dailyOpenLimit: 0 } }],
    ['an emergency yesterday', { dayStats: [{ date: '2027-01-08', emergencyUsed: true }] }],
])('lifts the shield for 10 minutes with %s', async (_name, overrides) => {
    const store = await launchSeededStore(overrides);
    await startEmergencyUnlock(store, EMERGENCY_REASON);
    expect(await store.services.shield.getActiveUnlock()).toEqual({ remainingMs: 600_000 });
});

test('works offline and without the app store', async () => {
    const store = await launchSeededStore();
    store.services.network.isConnected = false;
    store.services.billing.state.isReachable = false;
    await startEmergencyUnlock(store, EMERGENCY_REASON);
    expect(store.services.shield.isShielding()).toBe(false);
});

test('is refused a second time on the same date, after "Lock now" and a restart', async () => {
    const store = await launchSeededStore();
    await startEmergencyUnlock(store, EMERGENCY_REASON);
    await cancelUnlock(store);
    const restartedStore = await launchStore(store.services);
    await expect(startEmergencyUnlock(restartedStore, EMERGENCY_REASON)).rejects.toThrow(EmergencyUsedError);
});

test('at 23:58 leaves the emergency of the next date available', async () => {
    const store = await launchSeededStore({}, '2027-01-09T23:58');
    await startEmergencyUnlock(store, EMERGENCY_REASON);
    store.services.clock.advanceMinutes(10);
    await startEmergencyUnlock(store, EMERGENCY_REASON);
    expect(selectTodayStat(store.getState())).toMatchObject({ date: '2027-01-10', emergencyUsed: true });
});

test('records one unlock for a double tap', async () => {
    const store = await launchSeededStore();
    await Promise.allSettled([
        startEmergencyUnlock(store, EMERGENCY_REASON),
        startEmergencyUnlock(store, EMERGENCY_REASON),
    ]);
    expect(selectTodayUnlocks(store.getState())).toHaveLength(1);
});

test.each([
    ['during an unlock', { unlocks: [{}] }, UnlockActiveError],
    ['without a plan', { subscription: { status: 'expired' } }, BlockingOffError],
    ['without selected apps', { blockConfig: { enabled: false } }, BlockingOffError],
] as const)('is not consumed %s', async (_name, overrides, expectedError) => {
    const store = await launchSeededStore(overrides);
    await expect(startEmergencyUnlock(store, EMERGENCY_REASON)).rejects.toThrow(expectedError);
    expect(selectTodayStat(store.getState()).emergencyUsed).toBe(false);
});

describe('after a native failure and a restart', () => {
    async function restartAfterFailure() {
        const store = await launchSeededStore({ reflections: [{}] });
        store.services.shield.state.errorCodes.liftShield = 'schedule_failed';
        await expect(startEmergencyUnlock(store, EMERGENCY_REASON)).rejects.toThrow(ShieldError);
        return (await launchStore(store.services)).getState();
    }

    test('the emergency is not consumed', async () => {
        expect(selectTodayStat(await restartAfterFailure()).emergencyUsed).toBe(false);
    });

    test('the reflection is still pending', async () => {
        expect(getPendingReflection((await restartAfterFailure()).records)?.id).toBe('reflection-1');
    });
});
