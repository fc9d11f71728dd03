import { expect, test } from './fixtures';

test.beforeEach(({ phone }) => phone.openScenario('first-day'));

test('airplane mode shows a reflection that is labeled as offline', async ({ app, phone }) => {
    await phone.updateSettings({ network: 'offline' });

    await app.openReflection();

    await expect(app.getText('offline reflection')).toBeVisible();
    await expect(app.reflectionText).toContainText('Finish thesis');
});

for (const mode of ['error', 'empty', 'refusal'] as const) {
    test(`model mode "${mode}" ends in the offline reflection`, async ({ app, phone, errorMonitor }) => {
        errorMonitor.allowHttpStatus(502);
        await phone.setModelMode(mode);
        await phone.startReflectionFromShield();
        await app.fillAnswers();

        const response = await app.tapAndWaitForResponse('Show my reflection', '/reflection');

        expect(response.status()).toBe(502);
        await expect(app.getText('offline reflection')).toBeVisible();
    });
}

test('a model timeout ends in the offline reflection', async ({ app, phone, errorMonitor }) => {
    // The status is not asserted: under load, the app's timeout can expire before the server's response arrives.
    errorMonitor.allowHttpStatus(504);
    await phone.setModelMode('delay');

    await app.openReflection();

    await expect(app.getText('offline reflection')).toBeVisible();
});

test("the app's timeout aborts an unanswered request and ends in the offline reflection", async ({ app, page }) => {
    await page.route('**/reflection', () => {});

    const [failedRequest] = await Promise.all([
        page.waitForEvent('requestfailed', { timeout: 0 }),
        app.submitAnswers(),
    ]);

    expect(failedRequest.failure()).toEqual({ errorText: 'net::ERR_ABORTED' });
    await expect(app.getText('offline reflection')).toBeVisible();
});
