import { getDayStat, getEffortLevel, listDayStats, setEffortLevel, updateDayStat } from '../../src/domain/history';
import { buildDayStat, buildRecords, TODAY } from '../support/builders';

test('getDayStat returns an empty row for a date without events', () => {
    expect(getDayStat({}, TODAY)).toEqual(buildDayStat());
});

test('listDayStats returns rows in date order whatever their insertion order', () => {
    const { history } = buildRecords({ dayStats: [{ date: '2027-01-10' }, { date: '2026-12-31' }, { date: TODAY }] });
    expect(listDayStats(history).map(row => row.date)).toEqual(['2026-12-31', TODAY, '2027-01-10']);
});

test('updateDayStat reuses the row of the same date', () => {
    const { history } = updateDayStat(buildRecords({ dayStats: [{ resists: 1 }] }), TODAY, { opens: 2 });
    expect(listDayStats(history)).toEqual([buildDayStat({ resists: 1, opens: 2 })]);
});

test('getEffortLevel is null on the day after an effort was set', () => {
    expect(getEffortLevel(setEffortLevel(buildRecords(), TODAY, 4).history, '2027-01-10')).toBeNull();
});

test('setEffortLevel replaces the level of the same date', () => {
    const records = setEffortLevel(buildRecords({ efforts: [{ date: TODAY, level: 2 }] }), TODAY, 5);
    expect(getEffortLevel(records.history, TODAY)).toBe(5);
});

test.each([0, 6, 2.5])('setEffortLevel throws RangeError for level %d', level => {
    expect(() => setEffortLevel(buildRecords(), TODAY, level as never)).toThrow(RangeError);
});
