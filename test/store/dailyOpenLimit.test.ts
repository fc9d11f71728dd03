/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { DailyLimitError } from '../../src/domain/errors';
import { listDayStats } from '../../src/domain/history';
import { calculateStreaks } from '../../src/domain/streak';
import { handleClockTick, resumeApp } from '../../src/store/lifecycleActions';
import { recordResist } from '../../src/store/reflectionActions';
import {
    selectActiveUnlock,
    selectOpenAllowance,
    selectRemainingUnlockSeconds,
    selectTodayStat,
    selectTodayUnlocks,
} from '../../src/store/selectors';
import { saveLimits } from '../../src/store/settingsActions';
import { cancelUnlock, startUnlock } from '../../src/store/unlockActions';
import { TODAY } from '../support/builders';
import { setTimeZone, shiftWallClock } from '../support/deviceTime';
import { completeOpen, launchSeededStore, launchStore, submitAnswers } from '../support/launchStore';

function getRemainingCount(store) {
    return selectOpenAllowance(store.getState()).remainingOpenCount;
}

function saveDailyOpenLimit(store, dailyOpenLimit) {
    return saveLimits(store, { dailyOpenLimit, defaultUnlockMinutes: 10 });
}

test.each([0, 1, 3, 20])('grants exactly %d opens for that dailyOpenLimit', async dailyOpenLimit => {
    const store = await launchSeededStore({ blockConfig: { dailyOpenLimit } });
    for (let index = 0; index < dailyOpenLimit; index++) {
        await completeOpen(store);
        store.services.clock.advanceMinutes(10);
    }
    await expect(completeOpen(store)).rejects.toThrow(DailyLimitError);
    expect(selectTodayStat(store.getState()).opens).toBe(dailyOpenLimit);
});

describe('with no opens remaining', () => {
    test('the shield is never lifted', async () => {
        const store = await launchSeededStore({ dayStats: [{ opens: 3 }] });
        await expect(completeOpen(store)).rejects.toThrow(DailyLimitError);
        expect(store.services.shield.calls).not.toContain('liftShield');
    });

    test('the reflection of a refused open can still be resisted', async () => {
        const store = await launchSeededStore({ blockConfig: { dailyOpenLimit: 0 }, reflections: [{}] });
        await expect(startUnlock(store, 'reflection-1', 5)).rejects.toThrow(DailyLimitError);
        await recordResist(store, 'reflection-1');
        expect(selectTodayStat(store.getState()).resists).toBe(1);
    });

    test('a restart does not reset the open count', async () => {
        const store = await launchSeededStore({ blockConfig: { dailyOpenLimit: 1 } });
        await completeOpen(store);
        store.services.clock.advanceMinutes(10);
        await expect(completeOpen(await launchStore(store.services))).rejects.toThrow(DailyLimitError);
    });
});

describe('changing the limit in mid-day', () => {
    test('raising it grants the next attempt', async () => {
        const store = await launchSeededStore({ dayStats: [{ opens: 3 }] });
        await saveDailyOpenLimit(store, 4);
        await completeOpen(store);
        expect(selectTodayStat(store.getState()).opens).toBe(4);
    });

    test('lowering it applies to a reflection that is already pending', async () => {
        const store = await launchSeededStore({ dayStats: [{ opens: 1 }], reflections: [{}] });
        await saveDailyOpenLimit(store, 1);
        await expect(startUnlock(store, 'reflection-1', 5)).rejects.toThrow(DailyLimitError);
    });

    test('lowering and raising it keeps the open count', async () => {
        const store = await launchSeededStore({ dayStats: [{ opens: 2 }] });
        await saveDailyOpenLimit(store, 0);
        await saveDailyOpenLimit(store, 3);
        expect(getRemainingCount(store)).toBe(1);
    });

    test('lowering it ends no streak', async () => {
        const store = await launchSeededStore({ dayStats: [{ date: '2027-01-08', resists: 1, opens: 3 }] });
        await saveDailyOpenLimit(store, 0);
        const { currentStreak } = calculateStreaks(listDayStats(store.getState().records.history), TODAY);
        expect(currentStreak?.dayCount).toBe(1);
    });

    test('the native summary gets the new limit', async () => {
        const store = await launchSeededStore();
        await saveDailyOpenLimit(store, 20);
        expect(store.services.shield.state.summary?.dailyOpenLimit).toBe(20);
    });
});

describe('at midnight', () => {
    test.each([
        ['an ordinary day', '2027-01-09', 24],
        ['the last day of a year', '2027-12-31', 24],
        ['the day that daylight saving time starts', '2027-03-14', 23],
        ['the day that daylight saving time ends', '2027-11-07', 25],
    ])('the count of %s resets, and not a millisecond earlier', async (_name, date, hourCount) => {
        const store = await launchSeededStore({ dayStats: [{ date, opens: 3 }] }, `${date}T00:00`);
        store.services.clock.advanceMs(hourCount * 3_600_000 - 1);
        await handleClockTick(store);
        expect(getRemainingCount(store)).toBe(0);
        store.services.clock.advanceMs(1);
        await handleClockTick(store);
        expect(getRemainingCount(store)).toBe(3);
    });

    test('the count resets on foreground', async () => {
        const store = await launchSeededStore({ dayStats: [{ opens: 3 }] });
        store.services.clock.setNow('2027-01-10T08:00');
        await resumeApp(store);
        expect(getRemainingCount(store)).toBe(3);
    });

    test('a reflection from before it can use an open of the new date', async () => {
        const store = await launchSeededStore({ dayStats: [{ opens: 3 }] }, '2027-01-09T23:58');
        const { id } = await submitAnswers(store);
        store.services.clock.advanceMinutes(3);
        await startUnlock(store, id, 5);
        expect(selectTodayStat(store.getState())).toMatchObject({ date: '2027-01-10', opens: 1 });
    });

    test('an unlock from 23:58 keeps its full length across a restart', async () => {
        const store = await launchSeededStore({}, '2027-01-31T23:58');
        await completeOpen(store, 10);
        store.services.clock.advanceMinutes(3);
        expect(selectRemainingUnlockSeconds((await launchStore(store.services)).getState())).toBe(7 * 60);
    });

    test('an unlock from 23:58 counts only on its start date', async () => {
        const store = await launchSeededStore({}, '2027-01-09T23:58');
        await completeOpen(store, 10);
        store.services.clock.advanceMinutes(10);
        await handleClockTick(store);
        expect(listDayStats(store.getState().records.history)).toMatchObject([{ date: TODAY, opens: 1 }]);
    });
});

test.each([
    ['starts', '2027-03-14T01:55-05:00', '2027-03-14T03:05-04:00'],
    ['ends', '2027-11-07T01:55-04:00', '2027-11-07T01:05-05:00'],
])('an unlock lasts 10 real minutes when daylight saving time %s', async (_name, now, expectedEnd) => {
    const store = await launchSeededStore({}, now);
    await completeOpen(store, 10);
    expect(selectActiveUnlock(store.getState())?.endsAt).toBe(new Date(expectedEnd).toISOString());
});

describe('after travel', () => {
    test('east to the next date, the open keeps its original date', async () => {
        const store = await launchSeededStore();
        await completeOpen(store);
        setTimeZone('Asia/Tokyo');
        await resumeApp(store);
        expect(selectTodayStat(store.getState())).toMatchObject({ date: '2027-01-10', opens: 0 });
    });

    test('west to the previous date, its count applies again', async () => {
        setTimeZone('Asia/Tokyo');
        const store = await launchSeededStore({ dayStats: [{ date: TODAY, opens: 3 }] });
        setTimeZone('Pacific/Honolulu');
        await expect(completeOpen(store)).rejects.toThrow(DailyLimitError);
    });

    test('west to a date that launch did not read, a new unlock is appended to the stored ones', async () => {
        const { services } = await launchSeededStore({ unlocks: [{ state: 'expired' }] });
        setTimeZone('Asia/Tokyo');
        const store = await launchStore(services);
        setTimeZone('Pacific/Honolulu');
        await completeOpen(store);
        await cancelUnlock(store);
        const unlocks = selectTodayUnlocks((await launchStore(services)).getState());
        expect(unlocks.map(unlock => unlock.state)).toEqual(['expired', 'cancelled']);
    });

    test('an active unlock keeps its remaining time across a restart', async () => {
        setTimeZone('Asia/Tokyo');
        const store = await launchSeededStore();
        await completeOpen(store, 10);
        setTimeZone('Pacific/Honolulu');
        expect(selectRemainingUnlockSeconds((await launchStore(store.services)).getState())).toBe(600);
    });
});

test('setting the clock to tomorrow and back restores no open', async () => {
    const store = await launchSeededStore({ dayStats: [{ opens: 3 }] });
    shiftWallClock(store.services, 24 * 60);
    await resumeApp(store);
    shiftWallClock(store.services, -24 * 60);
    await expect(completeOpen(store)).rejects.toThrow(DailyLimitError);
});
