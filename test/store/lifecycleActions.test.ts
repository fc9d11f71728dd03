import { handleClockTick, resumeApp } from '../../src/store/lifecycleActions';
import { selectBlockingStatus } from '../../src/store/selectors';
import { startEmergencyUnlock } from '../../src/store/unlockActions';
import { buildRecords, EMERGENCY_REASON } from '../support/builders';
import { createFakeServices, createSeededServices } from '../support/createFakeServices';
import { launchSeededStore, launchStore } from '../support/launchStore';

jest.mock('../../src/store/logFailure');

describe('launchApp', () => {
    test('applies the shield from the stored records', async () => {
        const { services } = await launchSeededStore();
        expect(services.shield.isShielding()).toBe(true);
    });

    test('sends no request on a fresh install', async () => {
        const { services } = await launchStore(createFakeServices());
        expect(services.network.requests).toEqual([]);
    });

    test('reads the reflection request without waiting for the app store', async () => {
        const services = await createSeededServices();
        jest.spyOn(services.billing, 'getStatus').mockReturnValue(new Promise(() => {}));
        services.shield.requestReflection();
        expect((await launchStore(services)).getState().hasReflectionRequest).toBe(true);
    });

    test('rejects without a native call when storage cannot be read', async () => {
        const services = await createSeededServices();
        services.storage.failingMethods.add('getMany');
        await expect(launchStore(services)).rejects.toThrow('getMany');
        expect(services.shield.calls).toEqual([]);
    });
});

describe('resumeApp', () => {
    test('reads the permission from the device', async () => {
        const store = await launchSeededStore();
        store.services.shield.state.permissionStatus = 'denied';
        await resumeApp(store);
        expect(selectBlockingStatus(store.getState())).toBe('permission_missing');
    });

    test('keeps a reflection request that navigation has not answered', async () => {
        const store = await launchSeededStore();
        store.services.shield.requestReflection();
        await resumeApp(store);
        await resumeApp(store);
        expect(store.getState().hasReflectionRequest).toBe(true);
    });

    test('resolves when consumeReflectionRequest rejects', async () => {
        const store = await launchSeededStore();
        store.services.shield.state.errorCodes.consumeReflectionRequest = 'storage_failed';
        await expect(resumeApp(store)).resolves.toBeUndefined();
    });
});

test('handleClockTick calls neither storage nor the native side during a countdown', async () => {
    const store = await launchSeededStore({ unlocks: [{}] });
    const { clock, shield, storage } = store.services;
    const expectedCalls = [...shield.calls, ...storage.calls];
    clock.advanceMs(1000);
    await handleClockTick(store);
    expect([...shield.calls, ...storage.calls]).toEqual(expectedCalls);
});

/** The app store is unreachable too, so that it cannot repair the subscription. */
async function restartWithUnreadableKey(key: string) {
    const records = buildRecords({ dayStats: [{ opens: 1 }], reflections: [{}], unlocks: [{ state: 'expired' }] });
    const { services } = await launchStore(await createSeededServices(records));
    services.storage.entries[key] = '{';
    services.billing.state.isReachable = false;
    return launchStore(services);
}

describe.each([
    'index',
    'goal',
    'blockConfig',
    'settings',
    'subscription',
    'month/2027-01',
    'reflection/reflection-1',
    'unlocks/2027-01-09',
])('with an unreadable %s', key => {
    test('hasUnreadableValues is true', async () => {
        expect((await restartWithUnreadableKey(key)).getState().hasUnreadableValues).toBe(true);
    });

    test('the shield stays applied', async () => {
        expect((await restartWithUnreadableKey(key)).services.shield.isShielding()).toBe(true);
    });

    test('Emergency works', async () => {
        const store = await restartWithUnreadableKey(key);
        await startEmergencyUnlock(store, EMERGENCY_REASON);
        expect(await store.services.shield.getActiveUnlock()).toEqual({ remainingMs: 600_000 });
    });
});

test('an unreadable selection counts as empty once the native shield has been cleared', async () => {
    const store = await restartWithUnreadableKey('blockConfig');
    store.services.shield.state.permissionStatus = 'denied';
    await resumeApp(store);
    store.services.shield.state.permissionStatus = 'granted';
    await resumeApp(store);
    expect(selectBlockingStatus(store.getState())).toBe('selection_empty');
});
