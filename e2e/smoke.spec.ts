import { expect, test } from './fixtures';

test('the shield opens the app at the reflection questions', async ({ page, phone }) => {
    await phone.openScenario('first-day');

    await phone.startReflectionFromShield();

    await expect(page.getByRole('textbox', { name: 'What did you promise yourself today?' })).toBeVisible();
});
