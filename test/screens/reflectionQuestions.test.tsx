import { screen } from '@testing-library/react-native';
import { buildAiText, failConnection, replyWithError, replyWithJson, withholdResponse } from '../fakes/FakeNetwork';
import { ANSWERS } from '../support/builders';
import { advanceMs } from '../support/deviceEvents';
import { FIRST_QUESTION, renderQuestions, SECOND_QUESTION, submitQuestions } from '../support/gateFlow';
import { dispatchEvent } from '../support/nativeCallQueue';
import { expectNoText, expectScreen, expectText } from '../support/queries';
import { restartApp } from '../support/renderApp';
import { doublePressButton, pressButton, typeText } from '../support/userActions';

const AI_TEXT = buildAiText('Finish thesis');
const TOO_SHORT_MESSAGE = 'Add a few more words, just for yourself.';

describe('answers', () => {
    test('shows no message for a short answer before the submit', async () => {
        await renderQuestions();
        await typeText(SECOND_QUESTION, 'No');
        expectNoText(TOO_SHORT_MESSAGE);
    });

    test('shows a message beside each empty answer', async () => {
        await renderQuestions();
        await pressButton('Show my reflection');
        expect(screen.getAllByText(TOO_SHORT_MESSAGE)).toHaveLength(2);
    });

    test('asks for more words than "No" and keeps both answers', async () => {
        await renderQuestions();
        await submitQuestions({ answer1: 'Two pages', answer2: 'No' });
        expectText(TOO_SHORT_MESSAGE);
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('Two pages');
        expect(screen.getByLabelText(SECOND_QUESTION)).toHaveDisplayValue('No');
    });

    test('rejects 301 characters', async () => {
        await renderQuestions();
        await submitQuestions({ ...ANSWERS, answer1: 'a'.repeat(301) });
        expectText('Keep it to 300 characters or fewer.');
    });

    test('accepts 3 and 300 code points', async () => {
        await renderQuestions();
        await submitQuestions({ answer1: '📚'.repeat(300), answer2: 'Yes' });
        expectScreen('Result');
    });

    test('shows a failed save and keeps the answers', async () => {
        const { storage } = await renderQuestions();
        storage.failNextWrite();
        await submitQuestions();
        expectText('Not saved');
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue(ANSWERS.answer1);
    });

    test('Close asks before it discards a typed answer', async () => {
        await renderQuestions();
        await typeText(FIRST_QUESTION, 'Two pages');
        await pressButton('Close');
        expectText('Discard your answers?');
    });

    test('Close leads to Home when nothing is typed', async () => {
        await renderQuestions();
        await pressButton('Close');
        expectScreen('Home');
    });
});

describe('AI request', () => {
    test('shows the AI text without the offline label', async () => {
        await renderQuestions();
        await submitQuestions();
        expectText(AI_TEXT);
        expectNoText('offline reflection');
    });

    test('sends one request for a double tap', async () => {
        const { network } = await renderQuestions();
        await typeText(FIRST_QUESTION, ANSWERS.answer1);
        await typeText(SECOND_QUESTION, ANSWERS.answer2);
        await doublePressButton('Show my reflection');
        expect(network.listRequests('POST /reflection')).toHaveLength(1);
    });

    test('shows the loading state until the timeout', async () => {
        const services = await renderQuestions();
        services.network.setReply('POST /reflection', withholdResponse);
        await submitQuestions();
        await advanceMs(services, 7999);
        expect(screen.getByRole('progressbar', { name: 'Writing your reflection' })).toBeOnTheScreen();
    });

    test('shows the offline reflection after 8 s', async () => {
        const services = await renderQuestions();
        services.network.setReply('POST /reflection', withholdResponse);
        await submitQuestions();
        await advanceMs(services, 8000);
        expectText('offline reflection');
    });

    test('discards a reply that arrives after the timeout', async () => {
        const services = await renderQuestions();
        const resumeRoute = services.network.suspendRoute('POST /reflection');
        await submitQuestions();
        await advanceMs(services, 8000);
        await dispatchEvent(resumeRoute);
        expectText('offline reflection');
    });

    test('a restart during the request resumes with the offline reflection', async () => {
        const services = await renderQuestions();
        services.network.setReply('POST /reflection', withholdResponse);
        await submitQuestions();
        await restartApp(services);
        expectText('offline reflection');
    });

    test.each([
        ['a connection failure', failConnection],
        ['status 429', replyWithError(429, 'throttled')],
        ['an empty text', replyWithJson(200, { text: ' ' })],
    ])('shows the offline reflection after %s', async (_description, reply) => {
        const { network } = await renderQuestions();
        network.setReply('POST /reflection', reply);
        await submitQuestions();
        expectText('offline reflection');
    });

    test('offline, the reflection names the goal and quotes the first answer', async () => {
        const { network } = await renderQuestions();
        network.isConnected = false;
        await submitQuestions();
        expect(screen.getByText(/Write the methods section/)).toHaveTextContent(/Finish thesis/);
    });

    test('sends nothing without aiConsent', async () => {
        const { network } = await renderQuestions({ settings: { aiConsent: false } });
        await submitQuestions();
        expectScreen('Result');
        expect(network.requests).toEqual([]);
    });
});
