import { expect, test } from './fixtures';

test.beforeEach(async ({ app, phone }) => {
    await phone.openScenario('established');
    await app.openDeletionSheet();
});

test('deleting all data returns to onboarding with no goal or stats', async ({ app, phone }) => {
    await app.tapButton('Delete everything');

    await expect(app.getButton('Begin')).toBeVisible();
    await phone.restartApp();
    await app.tapButton('Begin');
    await app.tapButton('Continue');
    await app.tapButton('Allow AI reflections');
    await expect(app.getField('Goal')).toBeEmpty();
    await app.saveGoal();
    await app.blockApps();
    await app.tapButton('Save limits');
    await app.tapButton('Stats');
    await expect(app.getText('Your first reflection starts your record.')).toBeVisible();
});

test("the server rejects the deleted account's token", async ({ app, request, serverUrls }) => {
    const deletionResponse = await app.tapAndWaitForResponse('Delete everything', '/account');
    const { authorization = '' } = deletionResponse.request().headers();

    const subscriptionResponse = await request.get(`${serverUrls.api}/subscription`, { headers: { authorization } });

    expect(deletionResponse.status()).toBe(204);
    expect(subscriptionResponse.status()).toBe(401);
});

test.describe('after a failed deletion', () => {
    test.beforeEach(async ({ app, phone }) => {
        await phone.updateSettings({ network: 'unreachable' });
        await app.tapButton('Delete everything');
        await app.getText('Nothing was deleted').waitFor();
        await phone.updateSettings({ network: 'online' });
    });

    test('the records and the shield survive a restart', async ({ app, phone }) => {
        await phone.restartApp();

        await expect(app.getProgressTexts('Streak')).toHaveText(['12 days', 'Best 15']);
        await phone.openBlockedApp();
        await expect(phone.shield).toContainText('Finish thesis');
    });

    test('a retry deletes the account and returns to onboarding', async ({ app }) => {
        const response = await app.tapAndWaitForResponse('Try again', '/account');

        expect(response.status()).toBe(204);
        await expect(app.getButton('Begin')).toBeVisible();
    });
});
