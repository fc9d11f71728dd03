import { getOpenAllowance } from '../../src/domain/dailyLimit';
import { getDaysLeft } from '../../src/domain/dates';
import { formatDaysLeft, formatOpensLeft } from '../../src/domain/formatting';
import shieldCases from '../fixtures/shield-cases.json';
import { buildRecords } from '../support/builders';

describe('the cases shared with Kotlin and Swift', () => {
    test.each(shieldCases.remainingOpenCount)('remainingOpenCount: $name', shieldCase => {
        const records = buildRecords({
            blockConfig: { dailyOpenLimit: shieldCase.dailyOpenLimit },
            dayStats: [{ date: shieldCase.openCountDate, opens: shieldCase.openCount }],
        });
        expect(getOpenAllowance(records, shieldCase.today).remainingOpenCount).toBe(shieldCase.expectedCount);
    });

    test.each(shieldCases.remainingOpenCount.filter(({ expectedCount }) => expectedCount > 0))(
        'remainingOpenCount label: $name',
        ({ expectedCount, expectedLabel }) => {
            expect(`${formatOpensLeft(expectedCount)} today`).toBe(expectedLabel);
        },
    );

    test.each(shieldCases.daysLeft)('daysLeft: $name', ({ deadline, today, expectedDayCount }) => {
        expect(getDaysLeft(deadline, today)).toBe(expectedDayCount);
    });

    test.each(shieldCases.daysLeft)('daysLeft label: $name', ({ deadline, today, expectedLabel }) => {
        expect(formatDaysLeft(deadline, today)).toBe(expectedLabel);
    });
});
