import {
    DailyLimitError,
    EmergencyUsedError,
    ReflectionNotPendingError,
    UnlockActiveError,
} from '../../src/domain/errors';
import { getDayStat } from '../../src/domain/history';
import { addEmergencyUnlock, addNormalUnlock, expireElapsedUnlock, listUnlocks } from '../../src/domain/unlock';
import { buildDayStat, buildRecords, EMERGENCY_REASON, NOW, TODAY } from '../support/builders';

describe('addNormalUnlock', () => {
    const fields = { id: 'unlock-2', reflectionId: 'reflection-1', minutes: 5 } as const;

    test('creates an active unlock that ends after minutes', () => {
        expect(addNormalUnlock(buildRecords({ reflections: [{}] }), fields, NOW).unlock).toEqual({
            ...fields,
            kind: 'normal',
            reason: null,
            startedAt: '2027-01-09T17:00:00.000Z',
            endsAt: '2027-01-09T17:05:00.000Z',
            state: 'active',
        });
    });

    test('counts one open and reclaims no time', () => {
        const { records } = addNormalUnlock(buildRecords({ reflections: [{}] }), fields, NOW);
        expect(getDayStat(records.history, TODAY)).toEqual(buildDayStat({ opens: 1 }));
    });

    test('sets the outcome to opened', () => {
        const { records } = addNormalUnlock(buildRecords({ reflections: [{}] }), fields, NOW);
        expect(records.reflectionsById['reflection-1'].outcome).toBe('opened');
    });

    test.each([
        [0, 0],
        [1, 1],
        [20, 20],
        [1, 3],
    ])('throws DailyLimitError for dailyOpenLimit %d and opens %d', (dailyOpenLimit, opens) => {
        const records = buildRecords({ blockConfig: { dailyOpenLimit }, dayStats: [{ opens }], reflections: [{}] });
        expect(() => addNormalUnlock(records, fields, NOW)).toThrow(DailyLimitError);
    });

    test('grants nothing for reflectionDone without a pending reflection', () => {
        const records = buildRecords({ dayStats: [{ reflectionDone: true }] });
        expect(() => addNormalUnlock(records, fields, NOW)).toThrow(ReflectionNotPendingError);
    });

    test('throws UnlockActiveError during an unlock', () => {
        const records = buildRecords({ reflections: [{}], unlocks: [{}] });
        expect(() => addNormalUnlock(records, fields, NOW)).toThrow(UnlockActiveError);
    });

    test('throws RangeError for minutes outside the options', () => {
        const records = buildRecords({ reflections: [{}] });
        expect(() => addNormalUnlock(records, { ...fields, minutes: 600 as never }, NOW)).toThrow(RangeError);
    });
});

describe('addEmergencyUnlock', () => {
    const fields = { id: 'unlock-2', reason: EMERGENCY_REASON };

    test('lasts 10 minutes whatever defaultUnlockMinutes is', () => {
        const records = buildRecords({ blockConfig: { defaultUnlockMinutes: 60 } });
        expect(addEmergencyUnlock(records, fields, NOW).unlock).toEqual({
            ...fields,
            reflectionId: null,
            kind: 'emergency',
            startedAt: '2027-01-09T17:00:00.000Z',
            minutes: 10,
            endsAt: '2027-01-09T17:10:00.000Z',
            state: 'active',
        });
    });

    test('changes only emergencyUsed in the day row', () => {
        const { records } = addEmergencyUnlock(buildRecords({ dayStats: [{ resists: 2, opens: 3 }] }), fields, NOW);
        expect(getDayStat(records.history, TODAY)).toEqual(buildDayStat({ resists: 2, opens: 3, emergencyUsed: true }));
    });

    test('abandons the pending reflection', () => {
        const { records } = addEmergencyUnlock(buildRecords({ reflections: [{}] }), fields, NOW);
        expect(records.reflectionsById['reflection-1'].outcome).toBe('abandoned');
    });

    test('throws EmergencyUsedError when emergencyUsed is true', () => {
        const records = buildRecords({ dayStats: [{ emergencyUsed: true }] });
        expect(() => addEmergencyUnlock(records, fields, NOW)).toThrow(EmergencyUsedError);
    });

    test('throws UnlockActiveError during an unlock', () => {
        expect(() => addEmergencyUnlock(buildRecords({ unlocks: [{}] }), fields, NOW)).toThrow(UnlockActiveError);
    });

    test('throws RangeError for a reason of 9 characters after trimming', () => {
        expect(() => addEmergencyUnlock(buildRecords(), { ...fields, reason: ' Call bank ' }, NOW)).toThrow(RangeError);
    });
});

test.each([
    ['2027-01-09T17:09:59.999Z', 'active'],
    ['2027-01-09T17:10:00.000Z', 'expired'],
])('expireElapsedUnlock at %s leaves an unlock until 17:10 %s', (now, expectedState) => {
    const records = expireElapsedUnlock(buildRecords({ unlocks: [{ minutes: 10 }] }), new Date(now));
    expect(listUnlocks(records, TODAY)).toMatchObject([{ state: expectedState }]);
});
