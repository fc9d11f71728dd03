import {
    calculateAverageScreenMinutes,
    calculateResistancePercent,
    listWindowDayStats,
} from '../../src/domain/statistics';
import { buildDayStat, buildRecords, TODAY } from '../support/builders';

test('listWindowDayStats covers today and the 29 dates before it', () => {
    const dates = listWindowDayStats({}, TODAY).map(row => row.date);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '2026-12-11', TODAY]);
});

describe('calculateResistancePercent', () => {
    test.each([
        [0, 0, null],
        [1, 0, 100],
        [0, 1, 0],
        [1, 2, 33],
        [2, 1, 67],
        [1, 7, 13],
        [23, 17, 58],
    ])('for %d resists and %d opens is %s', (resists, opens, expectedPercent) => {
        expect(calculateResistancePercent([buildDayStat({ resists, opens })])).toBe(expectedPercent);
    });

    test('weights each choice equally, not each day', () => {
        expect(calculateResistancePercent([buildDayStat({ resists: 9 }), buildDayStat({ opens: 1 })])).toBe(90);
    });

    test('ignores the emergency', () => {
        expect(calculateResistancePercent([buildDayStat({ emergencyUsed: true })])).toBeNull();
    });

    test('over the window ignores the date 30 days ago', () => {
        const { history } = buildRecords({
            dayStats: [
                { date: '2026-12-10', opens: 5 },
                { date: '2026-12-11', resists: 1 },
            ],
        });
        expect(calculateResistancePercent(listWindowDayStats(history, TODAY))).toBe(100);
    });
});

test.each([
    [[null, null], null],
    [[30, null, 60], 45],
    [[0, 60], 30],
])('calculateAverageScreenMinutes of %j is %s', (minutes, expectedMinutes) => {
    const dayStats = minutes.map(blockedScreenMinutes => buildDayStat({ blockedScreenMinutes }));
    expect(calculateAverageScreenMinutes(dayStats)).toBe(expectedMinutes);
});
