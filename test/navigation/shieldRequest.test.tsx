import { screen } from '@testing-library/react-native';
import { buildReflection } from '../support/builders';
import { advanceMinutes, enterForeground, tapShield } from '../support/deviceEvents';
import {
    confirmOpen,
    FIRST_QUESTION,
    REASON_LABEL,
    renderQuestions,
    renderResult,
    pressChoice,
} from '../support/gateFlow';
import { expectScreen, expectText, querySheet } from '../support/queries';
import { renderSeededApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

describe('at launch', () => {
    test.each([
        ['Questions', 'without a pending reflection', {}],
        ['Result', 'with a pending reflection', { reflections: [{}] }],
        ['Unlocked', 'during an unlock', { unlocks: [{}] }],
        ['Home', 'without a goal', { goal: null }],
    ])('opens %s %s', async (expectedScreen, _condition, overrides) => {
        await renderQuestions(overrides);
        expectScreen(expectedScreen);
    });

    test('is answered once', async () => {
        const services = await renderQuestions();
        await pressButton('Close');
        await enterForeground(services);
        expectScreen('Home');
    });
});

describe('on foreground', () => {
    test.each([
        ['Home', []],
        ['Stats', ['Stats']],
        ['an unchanged editor', ['Limits']],
        ['Emergency without a typed reason', ['Emergency access']],
        ['a screen opened from Settings', ['Settings', 'What leaves this phone']],
        ['a sheet on Home', [/0 of 3 used/]],
        ['a sheet on Settings', ['Settings', 'Delete all data']],
    ])('replaces %s with the questions', async (_description, buttonNames) => {
        const services = await renderSeededApp();
        for (const name of buttonNames) {
            await pressButton(name);
        }
        await tapShield(services);
        expectScreen('Questions');
        expect(querySheet()).not.toBeOnTheScreen();
    });

    test('replaces a disabled Emergency screen with the questions', async () => {
        const services = await renderSeededApp({ dayStats: [{ emergencyUsed: true }] });
        await pressButton('Emergency access');
        await tapShield(services);
        expectScreen('Questions');
    });

    test('returns from Emergency to the typed answers below it', async () => {
        const services = await renderQuestions();
        await typeText(FIRST_QUESTION, 'Two pages');
        await pressButton('Emergency access');
        await tapShield(services);
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('Two pages');
    });

    test('opens the questions after an unlock has ended in the background', async () => {
        const services = await renderResult();
        await confirmOpen();
        services.clock.advanceMinutes(10);
        await tapShield(services);
        expectScreen('Questions');
    });

    test('opens empty questions after a resist', async () => {
        const services = await renderResult();
        await pressChoice('Get back');
        await tapShield(services);
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('');
    });

    test('resumes a pending reflection whose screen was closed', async () => {
        const services = await renderResult();
        await pressButton('Close');
        await tapShield(services);
        expectText(buildReflection().text);
    });

    test('opens the questions once a closed reflection is abandoned', async () => {
        const services = await renderResult();
        await pressButton('Close');
        await advanceMinutes(services, 10);
        await tapShield(services);
        expectScreen('Questions');
    });

    test('keeps a typed answer', async () => {
        const services = await renderQuestions();
        await typeText(FIRST_QUESTION, 'Two pages');
        await tapShield(services);
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('Two pages');
        expect(querySheet()).not.toBeOnTheScreen();
    });

    test('keeps a typed emergency reason', async () => {
        const services = await renderQuestions();
        await pressButton('Emergency access');
        await typeText(REASON_LABEL, 'Call my');
        await tapShield(services);
        expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('Call my');
    });

    test('opens the questions after a typed emergency reason is discarded', async () => {
        const services = await renderSeededApp();
        await pressButton('Emergency access');
        await typeText(REASON_LABEL, 'Call my');
        await tapShield(services);
        await pressButton('Discard');
        expectScreen('Questions');
    });
});

describe('in an editor with unsaved changes', () => {
    async function renderChangedLimits() {
        const services = await renderSeededApp();
        await pressButton('Limits');
        await pressButton('More opens');
        return services;
    }

    test('opens the questions after Discard', async () => {
        await tapShield(await renderChangedLimits());
        await pressButton('Discard');
        expectScreen('Questions');
    });

    test('stays in the editor after "Keep editing"', async () => {
        await tapShield(await renderChangedLimits());
        await pressButton('Keep editing');
        expectScreen('Limits');
    });

    // iOS refuses to present a second modal from the view controller that presents the first.
    test('opens no second sheet beside an open one', async () => {
        const services = await renderChangedLimits();
        await pressButton('Save limits');
        await tapShield(services);
        expect(screen.getAllByRole('button', { name: 'Dismiss' })).toHaveLength(1);
    });
});
