import { expect, test } from './fixtures';

const MINUTES_PER_DAY = 24 * 60;

test('an expired trial removes the shield, shows the paused banner and keeps the stats', async ({ app, phone }) => {
    await phone.openScenario('first-day');
    await phone.updateSettings({ subscriptionState: 'trial_cancelled' });
    await app.resistBlockedApp();

    await phone.advanceTime(3 * MINUTES_PER_DAY);

    await phone.openBlockedApp();
    await expect(phone.blockedApp).toBeVisible();
    await phone.openTarn();
    await expect(app.getText('Blocking is paused')).toBeVisible();
    await expect(app.getProgressTexts('Reclaimed')).toHaveText(['0.0 h today', '0.3 h in total']);
    await app.tapButton('Stats');
    await expect(app.getText('1 resist')).toBeVisible();
});

test('subscribing again restores the saved selection and AI reflections', async ({ app, phone }) => {
    await phone.openScenario('trial-expired');

    await app.tapButton('See plans');
    await app.tapAndWaitForResponse('Subscribe', '/subscription');

    await expect(app.getText('6 apps blocked')).toBeVisible();
    await app.openReflection();
    await expect(app.getText('Written by AI')).toBeVisible();
});
