import { SAMPLE_ANSWERS } from '../dev/scenarios/todayEvents';
import { expect, test } from './fixtures';

test.beforeEach(({ phone }) => phone.openScenario('first-day'));

test('a blocked app shows the shield, whose button opens the questions', async ({ app, phone }) => {
    await phone.openBlockedApp();
    await expect(phone.shield).toContainText('Face your goal first');
    await expect(phone.shield).toContainText('3 opens left today');

    await app.tapButton('Start reflection');

    await expect(app.getField('What did you promise yourself today?')).toBeVisible();
    await expect(app.getField('Will opening this move you toward your goal?')).toBeVisible();
});

test('an AI reflection names the goal in at most 120 words', async ({ app }) => {
    await app.openReflection();

    await expect(app.getText('Written by AI')).toBeVisible();
    const text = await app.reflectionText.innerText();
    expect(text).toContain('Finish thesis');
    expect(text.split(/\s+/).length).toBeLessThanOrEqual(120);
});

test('"Get back" records 1 resist and 0.3 h reclaimed', async ({ app }) => {
    await app.resistBlockedApp();

    await expect(app.getProgressTexts('Reclaimed')).toHaveText(['0.3 h today', '0.3 h in total']);
    await app.tapButton('Stats');
    await expect(app.getText('1 resist')).toBeVisible();
});

test('emoji and other scripts return from the server unchanged', async ({ app }) => {
    const goal = { title: '論文を完成させる 🎓', why: 'لأنني وعدت عائلتي بذلك 👨‍👩‍👧' };
    const answer1 = 'Написать две страницы, दो पन्ने ✍🏽';
    await app.tapButton('Goal');
    await app.saveGoal(goal);
    await expect(app.getButton('Settings')).toBeVisible();

    await app.openReflection({ answer1, answer2: '아니요' });

    await expect(app.getText('Written by AI')).toBeVisible();
    await expect(app.reflectionText).toContainText(goal.title);
    await expect(app.reflectionText).toContainText(goal.why);
    await expect(app.reflectionText).toContainText(answer1);
});

test('the app and the server both accept an answer of 300 emoji', async ({ app }) => {
    await app.openReflection({ ...SAMPLE_ANSWERS, answer2: '🙂'.repeat(300) });

    await expect(app.getText('Written by AI')).toBeVisible();
});

test("the server's self-harm signal shows the support message", async ({ app, phone, errorMonitor }) => {
    errorMonitor.allowHttpStatus(422);
    await phone.setModelMode('self_harm');

    await app.openReflection();

    await expect(app.reflectionText).toContainText('You matter more than any goal.');
    await expect(app.getButton(/^Call 988/)).toBeVisible();
});

test('a restart resumes the pending reflection with its AI text', async ({ app, phone }) => {
    await app.openReflection();
    const expectedText = await app.reflectionText.innerText();

    await phone.restartApp();

    await expect(app.reflectionText).toHaveText(expectedText);
    await expect(app.getText('Written by AI')).toBeVisible();
});

test("a confirmed report sends only the reflection's text", async ({ app }) => {
    await app.openReflection();
    const expectedText = await app.reflectionText.innerText();

    await app.tapButton('Report');
    const response = await app.tapAndWaitForResponse('Send report', '/reflection/report');

    expect(response.request().postDataJSON()).toEqual({ text: expectedText });
    expect(response.status()).toBe(202);
    await expect(app.getText('Reported. Thank you.')).toBeVisible();
});
