import { BlockingOffError, UnlockActiveError } from '../../src/domain/errors';
import { ShieldError } from '../../src/services/ShieldController';
import { StorageError } from '../../src/storage/format';
import { handleClockTick, resumeApp } from '../../src/store/lifecycleActions';
import { recordResist } from '../../src/store/reflectionActions';
import {
    selectActiveUnlock,
    selectRemainingUnlockSeconds,
    selectTodayStat,
    selectTodayUnlocks,
} from '../../src/store/selectors';
import { saveLimits } from '../../src/store/settingsActions';
import { saveAppSelection } from '../../src/store/shieldActions';
import { cancelUnlock, startUnlock } from '../../src/store/unlockActions';
import { TODAY } from '../support/builders';
import { shiftWallClock } from '../support/deviceTime';
import { completeOpen, launchSeededStore, launchStore } from '../support/launchStore';

const REFLECTION_ID = 'reflection-1';

let store;
let services;

beforeEach(async () => {
    store = await launchSeededStore({ reflections: [{ id: REFLECTION_ID }] });
    services = store.services;
});

describe('startUnlock', () => {
    test('lifts the shield for exactly the chosen minutes', async () => {
        await startUnlock(store, REFLECTION_ID, 5);
        services.clock.advanceMs(5 * 60_000 - 1);
        expect(services.shield.isShielding()).toBe(false);
        services.clock.advanceMs(1);
        expect(services.shield.isShielding()).toBe(true);
    });

    test('persists the unlock before it lifts the shield', async () => {
        const setMany = jest.spyOn(services.storage, 'setMany');
        const liftShield = jest.spyOn(services.shield, 'liftShield');
        await startUnlock(store, REFLECTION_ID, 5);
        expect(setMany.mock.invocationCallOrder[0]).toBeLessThan(liftShield.mock.invocationCallOrder[0]);
    });

    test('sends the new open count to the native side', async () => {
        await startUnlock(store, REFLECTION_ID, 5);
        expect(services.shield.state.summary).toMatchObject({ openCount: 1, openCountDate: TODAY });
    });

    test('counts a double tap once', async () => {
        await Promise.allSettled([startUnlock(store, REFLECTION_ID, 5), startUnlock(store, REFLECTION_ID, 5)]);
        expect(selectTodayStat(store.getState()).opens).toBe(1);
    });

    test('counts only the first of two simultaneous choices', async () => {
        await Promise.allSettled([recordResist(store, REFLECTION_ID), startUnlock(store, REFLECTION_ID, 5)]);
        expect(selectTodayStat(store.getState())).toMatchObject({ resists: 1, opens: 0 });
    });

    test('extends nothing during an unlock', async () => {
        await startUnlock(store, REFLECTION_ID, 5);
        await expect(completeOpen(store, 60)).rejects.toThrow(UnlockActiveError);
        expect(selectRemainingUnlockSeconds(store.getState())).toBe(300);
    });

    test('rejects with BlockingOffError while blocking is off', async () => {
        services.shield.state.permissionStatus = 'denied';
        await resumeApp(store);
        await expect(startUnlock(store, REFLECTION_ID, 5)).rejects.toThrow(BlockingOffError);
    });

    test('does not lift the shield when the write fails', async () => {
        services.storage.failNextWrite();
        await expect(startUnlock(store, REFLECTION_ID, 5)).rejects.toThrow(StorageError);
        expect(services.shield.calls).not.toContain('liftShield');
    });
});

describe('when liftShield rejects', () => {
    beforeEach(() => {
        services.shield.state.errorCodes.liftShield = 'schedule_failed';
    });

    test('the stored records are as before', async () => {
        const expectedRecords = store.getState().records;
        await expect(startUnlock(store, REFLECTION_ID, 5)).rejects.toThrow(ShieldError);
        expect((await launchStore(services)).getState().records).toEqual(expectedRecords);
    });

    test('no subscriber ever sees the unlock', async () => {
        const observedUnlocks = new Set();
        store.subscribe(state => observedUnlocks.add(selectActiveUnlock(state)));
        await expect(startUnlock(store, REFLECTION_ID, 5)).rejects.toThrow(ShieldError);
        expect([...observedUnlocks]).toEqual([null]);
    });

    test('a retry with the same reflection counts one open in total', async () => {
        await expect(startUnlock(store, REFLECTION_ID, 5)).rejects.toThrow(ShieldError);
        services.shield.state.errorCodes = {};
        await startUnlock(store, REFLECTION_ID, 5);
        expect(selectTodayStat(store.getState()).opens).toBe(1);
    });

    test('and the refund cannot be written, the unlock is recorded as expired', async () => {
        services.storage.failNextWrite(1);
        await expect(startUnlock(store, REFLECTION_ID, 5)).rejects.toThrow(StorageError);
        expect(selectTodayUnlocks(store.getState())).toMatchObject([{ state: 'expired' }]);
    });
});

describe('4 minutes into an unlock of 10 minutes', () => {
    beforeEach(async () => {
        await startUnlock(store, REFLECTION_ID, 10);
        services.clock.advanceMinutes(4);
        await handleClockTick(store);
    });

    test('cancelUnlock applies the shield', async () => {
        await cancelUnlock(store);
        expect(services.shield.isShielding()).toBe(true);
    });

    test('cancelUnlock sets the state to cancelled', async () => {
        await cancelUnlock(store);
        expect(selectTodayUnlocks(store.getState())).toMatchObject([{ state: 'cancelled' }]);
    });

    test('cancelUnlock refunds nothing', async () => {
        await cancelUnlock(store);
        expect(selectTodayStat(store.getState()).opens).toBe(1);
    });

    test('the unlock stays active when endUnlock rejects', async () => {
        services.shield.state.errorCodes.endUnlock = 'storage_failed';
        await expect(cancelUnlock(store)).rejects.toThrow(ShieldError);
        expect(selectRemainingUnlockSeconds(store.getState())).toBe(360);
    });

    test.each([
        ['saveLimits', () => saveLimits(store, { dailyOpenLimit: 0, defaultUnlockMinutes: 60 })],
        ['saveAppSelection', () => saveAppSelection(store, { appTokens: 'other', appCount: 2, categoryCount: 0 })],
        ['resumeApp', () => resumeApp(store)],
    ])('%s leaves the remaining time unchanged', async (_name, runAction) => {
        await runAction();
        expect(selectRemainingUnlockSeconds(store.getState())).toBe(360);
    });

    test('a restart does not call liftShield again', async () => {
        await launchStore(services);
        expect(services.shield.calls.filter(method => method === 'liftShield')).toHaveLength(1);
    });

    test('the clock tick at endsAt expires it', async () => {
        services.clock.advanceMinutes(6);
        await handleClockTick(store);
        expect(selectTodayUnlocks(store.getState())).toMatchObject([{ state: 'expired' }]);
    });

    test('a launch days later expires it', async () => {
        services.clock.setNow('2027-01-11T09:00');
        const { records } = (await launchStore(services)).getState();
        expect(records.unlocksByDate[TODAY]).toMatchObject([{ state: 'expired' }]);
    });

    test('it expires when the native side no longer reports it', async () => {
        services.shield.state.unlockEndsAtMs = null;
        await resumeApp(store);
        expect(selectTodayUnlocks(store.getState())).toMatchObject([{ state: 'expired' }]);
    });

    test.each([
        ['resumeApp', resumeApp],
        ['handleClockTick', handleClockTick],
    ])('setting the clock back does not extend the countdown after %s', async (_name, runAction) => {
        shiftWallClock(services, -60);
        await runAction(store);
        expect(selectRemainingUnlockSeconds(store.getState())).toBe(360);
    });

    test('after the clock is set back, it still expires 6 minutes later', async () => {
        shiftWallClock(services, -60);
        await resumeApp(store);
        services.clock.advanceMinutes(6);
        await handleClockTick(store);
        expect(selectActiveUnlock(store.getState())).toBeNull();
    });

    test('setting the clock past endsAt applies the shield', async () => {
        shiftWallClock(services, 60);
        await resumeApp(store);
        expect(services.shield.isShielding()).toBe(true);
    });
});
