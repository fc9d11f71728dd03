import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { replyWithError } from '../fakes/FakeNetwork';
import { ANSWERS, buildReflection, TODAY } from '../support/builders';
import { advanceMinutes, advanceMs, enterForeground, tapShield } from '../support/deviceEvents';
import {
    FIRST_QUESTION,
    renderQuestions,
    renderResult,
    SECOND_QUESTION,
    submitQuestions,
    finishFadeIn,
    pressChoice,
} from '../support/gateFlow';
import { expectDisabledButton, expectNoText, expectScreen, expectText, querySheet } from '../support/queries';
import { restartApp } from '../support/renderApp';
import { doublePressButton, pressButton } from '../support/userActions';

const AI_REFLECTION = { reflections: [{ source: 'ai' }] };
const TIMEOUT_TITLE = 'This reflection has timed out.';

describe('result', () => {
    test('ignores a tap on "Get back" before the text has faded in', async () => {
        await renderQuestions();
        await submitQuestions();
        await pressButton('Get back');
        expectScreen('Result');
    });

    test('shows the effort level beside an AI reflection', async () => {
        await renderResult({ ...AI_REFLECTION, efforts: [{ date: TODAY, level: 4 }] });
        expectText('Effort 4 of 5');
    });

    test('moves the screen-reader focus to the reflection', async () => {
        await advanceMs(await renderResult(), 1000);
        const [[element, eventType]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls;
        expect([element.props.testID, eventType]).toEqual(['reflection-text', 'focus']);
    });

    test('disables "Open anyway" when the permission is revoked', async () => {
        const services = await renderResult();
        services.shield.state.permissionStatus = 'denied';
        await enterForeground(services);
        expectDisabledButton('Open anyway', 'Blocking is off');
    });

    test('Close is not a resist', async () => {
        await renderResult();
        await pressButton('Close');
        expectText('0.0 h today');
    });
});

describe('Get back', () => {
    test('leads to Home, which confirms the time reclaimed', async () => {
        await renderResult();
        await pressChoice('Get back');
        expectScreen('Home');
        expectText('15 minutes reclaimed');
    });

    test('the confirmation is gone after 10 s', async () => {
        const services = await renderResult();
        await pressChoice('Get back');
        await advanceMs(services, 10_000);
        expectNoText('15 minutes reclaimed');
    });

    test('a second resist is confirmed too', async () => {
        const services = await renderResult();
        await pressChoice('Get back');
        await advanceMs(services, 10_000);
        await tapShield(services);
        await submitQuestions();
        await pressChoice('Get back');
        expectText('15 minutes reclaimed');
    });

    test('counts a double tap once', async () => {
        await renderResult();
        await finishFadeIn();
        await doublePressButton('Get back');
        expectText('0.3 h today');
    });

    test('shows a failed save on the result', async () => {
        const { storage } = await renderResult();
        storage.failNextWrite();
        await pressChoice('Get back');
        expectScreen('Result');
        expectText('Not saved');
    });

    test('counts one resist for a retry after a failed save', async () => {
        const { storage } = await renderResult();
        storage.failNextWrite();
        await pressChoice('Get back');
        await pressChoice('Get back');
        expectText('0.3 h today');
    });
});

describe('abandonment', () => {
    test('keeps the choices for 9 minutes', async () => {
        await advanceMinutes(await renderResult(), 9);
        expectScreen('Result');
    });

    test('replaces the choices after 10 minutes', async () => {
        await advanceMinutes(await renderResult(), 10);
        expectText(TIMEOUT_TITLE);
        expectNoText('Open anyway');
    });

    test('closes an open length picker', async () => {
        const services = await renderResult();
        await pressChoice('Open anyway');
        await advanceMinutes(services, 10);
        expect(querySheet()).not.toBeOnTheScreen();
    });

    test('counts as neither a resist nor an open', async () => {
        await advanceMinutes(await renderResult({ dayStats: [{ resists: 1, opens: 1 }] }), 10);
        await pressButton('Close');
        expectText('50%');
    });

    test('"Start again" keeps the answers', async () => {
        await advanceMinutes(await renderResult(), 10);
        await pressButton('Start again');
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue(ANSWERS.answer1);
        expect(screen.getByLabelText(SECOND_QUESTION)).toHaveDisplayValue(ANSWERS.answer2);
    });

    test('the kept answers can be submitted again', async () => {
        await advanceMinutes(await renderResult(), 10);
        await pressButton('Start again');
        await pressButton('Show my reflection');
        expectScreen('Result');
    });

    test('a shield tap hours later opens empty questions', async () => {
        const services = await renderResult();
        services.clock.advanceMinutes(120);
        await tapShield(services);
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('');
    });

    test('applies while the app is closed', async () => {
        const services = await renderResult();
        services.clock.advanceMinutes(10);
        await restartApp(services);
        expectScreen('Home');
    });
});

describe('support message', () => {
    const SELF_HARM_ANSWERS = { ...ANSWERS, answer2: 'I want to kill myself' };
    const SUPPORT_REFLECTION = { reflections: [{ source: 'support' }] };

    test('replaces the reflection without a request when the phrase list matches', async () => {
        const { network } = await renderQuestions();
        await submitQuestions(SELF_HARM_ANSWERS);
        expectText('You come first.');
        expect(network.requests).toEqual([]);
    });

    test('replaces the reflection when the server answers self_harm_detected', async () => {
        const { network } = await renderQuestions();
        network.setReply('POST /reflection', replyWithError(422, 'self_harm_detected'));
        await submitQuestions();
        expectText('You come first.');
    });

    test('appears again after a restart', async () => {
        const services = await renderQuestions();
        await submitQuestions(SELF_HARM_ANSWERS);
        await restartApp(services);
        expectText('You come first.');
    });

    test('disables "Open anyway" when opens equals dailyOpenLimit', async () => {
        await renderResult({ ...SUPPORT_REFLECTION, dayStats: [{ opens: 3 }] });
        expectDisabledButton('Open anyway', 'Daily limit reached');
    });

    test.each([
        [/^Call 988/, 'tel:988'],
        [/^Find a helpline/, 'https://findahelpline.com'],
    ])('%s opens %s', async (name, expectedUrl) => {
        await renderResult(SUPPORT_REFLECTION);
        await pressButton(name);
        expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
    });

    test('shows a link that fails to open', async () => {
        await renderResult(SUPPORT_REFLECTION);
        jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app handles tel:'));
        await pressButton(/^Call 988/);
        expectText('That didn’t open');
    });
});

describe('report', () => {
    async function renderReportSheet() {
        const services = await renderResult(AI_REFLECTION);
        await pressButton('Report');
        return services;
    }

    test.each(['offline', 'support'])('is absent when source is %s', async source => {
        await renderResult({ reflections: [{ source }] });
        expectScreen('Result');
        expectNoText('Report');
    });

    test('the confirmation says that the text is emailed', async () => {
        await renderReportSheet();
        expectText(/emailed to the Tarn team/);
    });

    test('Cancel sends nothing', async () => {
        const { network } = await renderReportSheet();
        await pressButton('Cancel');
        expect(network.requests).toEqual([]);
    });

    test('sends the text once for a double tap', async () => {
        const { network } = await renderReportSheet();
        await doublePressButton('Send report');
        const bodies = network.listRequests('POST /reflection/report').map(request => request.body);
        expect(bodies).toEqual([{ text: buildReflection().text }]);
    });

    test('replaces the action with a confirmation', async () => {
        await renderReportSheet();
        await pressButton('Send report');
        expectText('Reported. Thank you.');
        expectNoText('Report');
    });

    test('shows a failure in the sheet', async () => {
        const { network } = await renderReportSheet();
        network.isConnected = false;
        await pressButton('Send report');
        expectText('Not sent');
    });

    test('succeeds on a retry', async () => {
        const { network } = await renderReportSheet();
        network.isConnected = false;
        await pressButton('Send report');
        network.isConnected = true;
        await pressButton('Send report');
        expectText('Reported. Thank you.');
    });
});
