import { getOpenAllowance, setLimits } from '../../src/domain/dailyLimit';
import { INITIAL_RECORDS } from '../../src/domain/entities';
import { buildRecords, TODAY } from '../support/builders';

test('the defaults are 3 opens and 10 minutes', () => {
    expect(INITIAL_RECORDS.blockConfig).toMatchObject({ dailyOpenLimit: 3, defaultUnlockMinutes: 10 });
});

test('getOpenAllowance keeps an openCount above a lowered limit', () => {
    const records = buildRecords({ blockConfig: { dailyOpenLimit: 1 }, dayStats: [{ opens: 3 }] });
    expect(getOpenAllowance(records, TODAY)).toEqual({ dailyOpenLimit: 1, openCount: 3, remainingOpenCount: 0 });
});

test('getOpenAllowance ignores resists and the emergency', () => {
    const records = buildRecords({ dayStats: [{ resists: 5, emergencyUsed: true }] });
    expect(getOpenAllowance(records, TODAY).remainingOpenCount).toBe(3);
});

describe('setLimits', () => {
    test.each([0, 1, 20])('accepts dailyOpenLimit %d', dailyOpenLimit => {
        const { blockConfig } = setLimits(buildRecords(), { dailyOpenLimit, defaultUnlockMinutes: 10 });
        expect(blockConfig.dailyOpenLimit).toBe(dailyOpenLimit);
    });

    test.each([-1, 21, 2.5, NaN])('throws RangeError for dailyOpenLimit %d', dailyOpenLimit => {
        expect(() => setLimits(buildRecords(), { dailyOpenLimit, defaultUnlockMinutes: 10 })).toThrow(RangeError);
    });

    test.each([5, 10, 15, 30, 60] as const)('accepts defaultUnlockMinutes %d', defaultUnlockMinutes => {
        const { blockConfig } = setLimits(buildRecords(), { dailyOpenLimit: 3, defaultUnlockMinutes });
        expect(blockConfig.defaultUnlockMinutes).toBe(defaultUnlockMinutes);
    });

    test('names the valid values of defaultUnlockMinutes', () => {
        expect(() => setLimits(buildRecords(), { dailyOpenLimit: 3, defaultUnlockMinutes: 20 as never })).toThrow(
            'minutes must be one of 5, 10, 15, 30, 60; received 20',
        );
    });
});
