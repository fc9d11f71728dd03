import { expect, test } from './fixtures';

test.beforeEach(({ phone }) => phone.openScenario('fresh-install'));

test('Home shows 30 days left, a streak of 0 and no resistance rate after set-up', async ({ app }) => {
    await app.completeSetup();
    await app.startTrial();

    await expect(app.getText('Finish thesis')).toBeVisible();
    await expect(app.getText('30 days left')).toBeVisible();
    await expect(app.getProgressTexts('Streak')).toHaveText(['0 days', 'Best 0']);
    await expect(app.getProgressTexts('Resistance')).toHaveText(['—', 'Last 30 days']);
});

test('a refused permission shows the blocking-off banner and disables the picker', async ({ app, phone }) => {
    await phone.updateSettings({ permissionResponse: 'denied' });

    await app.requestPermission();
    await expect(app.getButton('Retry')).toBeVisible();
    await app.tapButton('Continue without blocking');
    await app.tapButton('Allow AI reflections');
    await app.saveGoal();
    await app.tapButton('Continue without blocking');
    await app.tapButton('Save limits');
    await app.startTrial();

    await expect(app.getText('Blocking off')).toBeVisible();
    await expect(app.getText('Blocking needs screen-time access')).toBeVisible();
    await app.tapButton('Apps');
    await expect(app.getButton('Choose apps')).toBeDisabled();
});

test('the first run leads from a fresh install through the Paywall to an AI reflection', async ({ app }) => {
    await app.completeSetup();
    const subscriptionResponse = await app.startTrial();
    await app.openReflection();

    expect(await subscriptionResponse.json()).toMatchObject({ status: 'trial' });
    await expect(app.getText('Written by AI')).toBeVisible();
    await expect(app.reflectionText).toContainText('Finish thesis');
});

test('a restart resumes set-up at the same step with the saved goal', async ({ app, phone }) => {
    await app.completeOnboarding();
    await app.saveGoal();
    await expect(app.getText('Set-up 2 of 3')).toBeVisible();

    await phone.restartApp();

    await expect(app.getText('Set-up 2 of 3')).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getField('Goal')).toHaveValue('Finish thesis');
});
