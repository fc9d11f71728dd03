import type { TodayEvent } from '../dev/scenarios/todayEvents';
import { expect, test } from './fixtures';

const DAYS: { events: TodayEvent[]; expectedStreakTexts: string[] }[] = [
    { events: ['resist', 'resist'], expectedStreakTexts: ['1 day', 'Best 1'] },
    { events: ['open', 'resist'], expectedStreakTexts: ['2 days', 'Best 2'] },
    { events: [], expectedStreakTexts: ['2 days', 'Best 2'] },
    { events: ['emergency'], expectedStreakTexts: ['2 days', 'Best 2'] },
    { events: ['resist'], expectedStreakTexts: ['3 days', 'Best 3'] },
    // An open without a resist ends the streak only when its day is over.
    { events: ['open'], expectedStreakTexts: ['3 days', 'Best 3'] },
    { events: ['resist'], expectedStreakTexts: ['1 day', 'Best 3'] },
];

test('a week of use gives the expected streak and totals', async ({ app, phone }) => {
    async function performEvent(event: TodayEvent) {
        if (event === 'resist') {
            await app.resistBlockedApp();
            return;
        }
        await (event === 'open' ? app.unlockBlockedApp(10) : app.unlockForEmergency('Call my bank'));
        await phone.advanceTime(10);
        await app.tapButton('Done');
    }

    await phone.openScenario('first-day');

    for (const [index, { events, expectedStreakTexts }] of DAYS.entries()) {
        await test.step(`day ${index + 1}`, async () => {
            await phone.advanceToMidnight();
            await expect(app.getText(`${29 - index} days left`)).toBeVisible();
            await expect(app.getButton('3 opens left today, 0 of 3 used')).toBeVisible();
            for (const event of events) {
                await performEvent(event);
            }
            await expect(app.getProgressTexts('Streak')).toHaveText(expectedStreakTexts);
        });
    }

    await phone.restartApp();
    await expect(app.getProgressTexts('Resistance')).toHaveText(['71%', 'Last 30 days']);
    await expect(app.getProgressTexts('Reclaimed')).toHaveText(['0.3 h today', '1.3 h in total']);
    await app.tapButton('Stats');
    await expect(app.getText('5 resists')).toBeVisible();
    await expect(app.getText('2 opens')).toBeVisible();
    await expect(app.getText(/^\d+ days?$/)).toHaveText(['1 day', '3 days']);
});
