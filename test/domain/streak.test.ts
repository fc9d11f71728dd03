import { calculateStreaks } from '../../src/domain/streak';
import { buildDayStat, TODAY } from '../support/builders';

/** The keys are days of January 2027. Today is 9. */
function calculateJanuaryStreaks(rowsByDay) {
    const dayStats = Object.entries(rowsByDay).map(([day, row]) =>
        buildDayStat({ ...row, date: `2027-01-${day.padStart(2, '0')}` }),
    );
    return calculateStreaks(dayStats, TODAY);
}

const RESIST = { resists: 1 };
const OPEN = { opens: 1 };

test.each([
    ['no history', 0, {}],
    ['several resists on one day', 1, { 9: { resists: 4 } }],
    ['consecutive days that end yesterday', 2, { 7: RESIST, 8: RESIST }],
    ['days without a row in between', 2, { 1: RESIST, 9: RESIST }],
    ['days without a row since', 1, { 1: RESIST }],
    ['an emergency alone in between', 2, { 7: RESIST, 8: { emergencyUsed: true }, 9: RESIST }],
    ['screen time alone in between', 2, { 7: RESIST, 8: { blockedScreenMinutes: 90 }, 9: RESIST }],
    ['a resist beside 20 opens', 2, { 7: RESIST, 8: { resists: 1, opens: 20 } }],
    ['opens without a resist today', 1, { 8: RESIST, 9: OPEN }],
    ['opens without a resist yesterday', 0, { 7: RESIST, 8: OPEN }],
    ['a resist after a day with only opens', 1, { 7: RESIST, 8: OPEN, 9: RESIST }],
    ['opens without a resist tomorrow, after travel west', 1, { 9: RESIST, 10: OPEN }],
])('with %s, the current streak is %d', (_name, expectedDayCount, rowsByDay) => {
    expect(calculateJanuaryStreaks(rowsByDay).currentStreak?.dayCount ?? 0).toBe(expectedDayCount);
});

test('lists the streaks newest first, with the count of qualifying days', () => {
    expect(calculateJanuaryStreaks({ 1: RESIST, 4: RESIST, 6: OPEN, 8: RESIST }).streaks).toEqual([
        { firstDate: '2027-01-08', lastDate: '2027-01-08', dayCount: 1 },
        { firstDate: '2027-01-01', lastDate: '2027-01-04', dayCount: 2 },
    ]);
});

test('bestDayCount includes ended streaks', () => {
    expect(calculateJanuaryStreaks({ 1: RESIST, 2: RESIST, 3: OPEN, 4: RESIST }).bestDayCount).toBe(2);
});
