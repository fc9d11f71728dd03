import { screen } from '@testing-library/react-native';
import { buildGoal } from '../support/builders';
import { tapShield } from '../support/deviceEvents';
import { submitQuestions } from '../support/gateFlow';
import { dragTo } from '../support/gestures';
import { expectDisabledButton, expectScreen, expectText, getAdjustable, getButton } from '../support/queries';
import { renderSeededApp } from '../support/renderApp';
import { adjustValue, doublePressButton, pressButton, selectRadio } from '../support/userActions';

const STEPPER_LABEL = 'Daily open limit';

async function renderLimits(overrides = {}) {
    const services = await renderSeededApp(overrides);
    await pressButton('Limits');
    return services;
}

async function saveLowerLimit() {
    await pressButton('Fewer opens');
    await pressButton('Save limits');
}

async function requestHigherLimit() {
    await pressButton('More opens');
    await pressButton('Save limits');
}

function expectStepperValue(expectedLimit) {
    expect(getAdjustable(STEPPER_LABEL)).toHaveAccessibilityValue({
        text: new RegExp(`^${expectedLimit} opens? a day`),
    });
}

test('shows the fixed emergency allowance', async () => {
    await renderLimits();
    expectText('1 per day');
});

describe('stepper', () => {
    test.each([
        ['More opens', 4],
        ['Fewer opens', 2],
    ])('"%s" changes 3 to %i', async (buttonName, expectedLimit) => {
        await renderLimits();
        await pressButton(buttonName);
        expectStepperValue(expectedLimit);
    });

    test.each([
        ['Fewer opens', 0, 'The lowest limit is 0'],
        ['More opens', 20, 'The highest limit is 20'],
    ])('"%s" is disabled at %i', async (buttonName, dailyOpenLimit, expectedReason) => {
        await renderLimits({ blockConfig: { dailyOpenLimit } });
        expectDisabledButton(buttonName, expectedReason);
    });

    test.each([
        ['increment', 3, 4],
        ['increment', 20, 20],
        ['decrement', 1, 0],
        ['decrement', 0, 0],
    ])('the screen-reader action %s changes %i to %i', async (actionName, dailyOpenLimit, expectedLimit) => {
        await renderLimits({ blockConfig: { dailyOpenLimit } });
        await adjustValue(STEPPER_LABEL, actionName);
        expectStepperValue(expectedLimit);
    });

    test.each([
        [40, 5],
        [1000, 20],
        [-1000, 0],
    ])('a drag by %i points changes 3 to %i', async (translationX, expectedLimit) => {
        await renderLimits();
        await dragTo(getAdjustable(STEPPER_LABEL), { translationX });
        expectStepperValue(expectedLimit);
    });

    test('previews the opens that remain today', async () => {
        await renderLimits({ dayStats: [{ opens: 2 }] });
        await pressButton('Fewer opens');
        expectText(/No opens left today, with 2 used/);
    });

    test('explains a limit of 0', async () => {
        await renderLimits({ blockConfig: { dailyOpenLimit: 1 } });
        await pressButton('Fewer opens');
        expectText('Your apps stay locked, except in an emergency.');
    });
});

describe('lowering the limit', () => {
    test('takes no confirmation, also below the opens of today', async () => {
        await renderLimits({ dayStats: [{ opens: 3 }] });
        await saveLowerLimit();
        expect(getButton('No opens left today, 3 of 2 used')).toBeOnTheScreen();
    });

    test('breaks no streak', async () => {
        await renderLimits({ dayStats: [{ resists: 1, opens: 3 }] });
        await saveLowerLimit();
        expectText('1 day');
    });

    test('updates the summary of the native shield', async () => {
        const { shield } = await renderLimits();
        await saveLowerLimit();
        expect(shield.state.summary?.dailyOpenLimit).toBe(2);
    });
});

describe('raising the limit', () => {
    test('asks for a confirmation that quotes the why', async () => {
        await renderLimits();
        await requestHigherLimit();
        expectText('Raise your limit to 4?');
        expectText(`“${buildGoal().why}”`);
    });

    test('"Keep it at 3" resets the stepper', async () => {
        await renderLimits();
        await requestHigherLimit();
        await pressButton('Keep it at 3');
        expectStepperValue(3);
    });

    test('enables "Open anyway" at the next attempt', async () => {
        const services = await renderLimits({ dayStats: [{ opens: 3 }] });
        await requestHigherLimit();
        await pressButton('Raise to 4');
        await tapShield(services);
        await submitQuestions();
        expect(getButton('Open anyway')).toBeEnabled();
    });

    test('shows a failed save and keeps the new value', async () => {
        const { storage } = await renderLimits();
        await requestHigherLimit();
        storage.failNextWrite();
        await pressButton('Raise to 4');
        expectText('Not saved');
        expectStepperValue(4);
    });
});

describe('saving', () => {
    test('stores defaultUnlockMinutes without a confirmation', async () => {
        await renderLimits();
        await selectRadio('60 minutes');
        await pressButton('Save limits');
        await pressButton('Limits');
        expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('60 minutes');
    });

    test('leaves an active unlock unchanged', async () => {
        await renderLimits({ unlocks: [{ minutes: 10 }] });
        await selectRadio('60 minutes');
        await saveLowerLimit();
        expectText('10:00 until apps lock');
    });

    test('a double tap goes back one screen', async () => {
        await renderSeededApp();
        await pressButton('Settings');
        await pressButton(/^Limits/);
        await doublePressButton('Save limits');
        expectScreen('Settings');
    });
});
