import { expect, test } from './fixtures';

test('a 5-minute unlock opens the blocked app, and the shield returns over it', async ({ app, phone }) => {
    await phone.openScenario('first-day');

    await app.unlockBlockedApp(5);
    await app.tapButton('Return to the app');
    await expect(phone.blockedApp).toBeVisible();
    await phone.advanceTime(5);

    await expect(phone.shield).toContainText('2 opens left today');
});

test('"Open anyway" is disabled with "Daily limit reached" when opens equal the limit', async ({ app, phone }) => {
    await phone.openScenario('limit-reached');

    await app.openReflection();

    await expect(app.getButton('Open anyway')).toBeDisabled();
    await expect(app.getText('Daily limit reached')).toBeVisible();
});

test('Emergency unlocks for 10 minutes, once a day, outside the resistance rate', async ({ app, phone }) => {
    const expectedResistanceTexts = ['67%', 'Last 30 days'];
    await phone.openScenario('single-day');
    await expect(app.getProgressTexts('Resistance')).toHaveText(expectedResistanceTexts);

    await app.unlockForEmergency('Call my bank');
    await phone.advanceTime(8);
    await phone.openBlockedApp();
    await expect(phone.blockedApp).toBeVisible();
    await phone.advanceTime(2);
    await expect(phone.shield).toBeVisible();

    await phone.openTarn();
    await app.tapButton('Done');
    await expect(app.getProgressTexts('Resistance')).toHaveText(expectedResistanceTexts);
    await app.tapButton('Emergency access');
    await expect(app.getText('Already used today')).toBeVisible();
    await expect(app.getButton('Unlock for 10 minutes')).toBeDisabled();
});

test('a day runs from the first shield through the daily limit and Emergency', async ({ app, phone }) => {
    await phone.openScenario('first-day');

    await test.step('resist after an AI reflection', async () => {
        await app.openReflection();
        await expect(app.getText('Written by AI')).toBeVisible();
        await app.tapButton('Get back');
        await expect(app.getButton('3 opens left today, 0 of 3 used')).toBeVisible();
    });

    for (const expectedShieldText of ['2 opens left today', '1 open left today', 'Daily limit reached']) {
        await test.step(`use an open, after which the shield shows "${expectedShieldText}"`, async () => {
            await app.unlockBlockedApp(10);
            await app.tapButton('Return to the app');
            await expect(phone.blockedApp).toBeVisible();
            await phone.advanceTime(10);
            await expect(phone.shield).toContainText(expectedShieldText);
        });
    }

    await test.step('attempt a fourth open', async () => {
        await app.openReflection();
        await expect(app.getText('Daily limit reached')).toBeVisible();
        await expect(app.getButton('Open anyway')).toBeDisabled();
    });

    await test.step('use Emergency until the shield returns', async () => {
        await app.unlockForEmergency('The clinic’s address is in a message');
        await app.tapButton('Return to the app');
        await expect(phone.blockedApp).toBeVisible();
        await phone.advanceTime(10);
        await expect(phone.shield).toContainText('Daily limit reached');
    });

    await phone.openTarn();
    await app.tapButton('Done');
    await expect(app.getButton('No opens left today, 3 of 3 used')).toBeVisible();
    await expect(app.getProgressTexts('Resistance')).toHaveText(['25%', 'Last 30 days']);
});
