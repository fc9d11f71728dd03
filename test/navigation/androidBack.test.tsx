import { pressAndroidBack, tapShield } from '../support/deviceEvents';
import { finishFadeIn, confirmOpen, renderResult, submitEmergency, pressChoice } from '../support/gateFlow';
import { expectScreen, querySheet } from '../support/queries';
import { renderApp, renderSeededApp } from '../support/renderApp';
import { createSetupServices } from '../support/setupFlow';
import { pressButton } from '../support/userActions';

test('returns to the previous screen', async () => {
    await renderSeededApp();
    await pressButton('Settings');
    await pressButton(/^Goal/);
    await pressAndroidBack();
    expectScreen('Settings');
});

test('leaves the gate for Home, not for the screen that the shield request replaced', async () => {
    const services = await renderSeededApp();
    await pressButton('Settings');
    await tapShield(services);
    await pressAndroidBack();
    expectScreen('Home');
});

test.each([
    ['the list of unlocks', 'Home', {}, [/0 of 3 used/]],
    ['the length picker', 'Result', { reflections: [{}] }, ['Open anyway']],
    ['the report confirmation', 'Result', { reflections: [{ source: 'ai' }] }, ['Report']],
    ['the confirmation of a higher limit', 'Limits', {}, ['Limits', 'More opens', 'Save limits']],
    ['the unsaved-changes question', 'Limits', {}, ['Limits', 'More opens', 'Back']],
    ['the deletion confirmation', 'Settings', {}, ['Settings', 'Delete all data']],
])('closes %s and stays on %s', async (_sheetName, expectedScreen, overrides, buttonNames) => {
    await renderSeededApp(overrides);
    for (const name of buttonNames) {
        await finishFadeIn();
        await pressButton(name);
    }
    expect(querySheet()).toBeOnTheScreen();
    await pressAndroidBack();
    expect(querySheet()).not.toBeOnTheScreen();
    expectScreen(expectedScreen);
});

describe('never re-enters', () => {
    test('the gate after a resist', async () => {
        await renderResult();
        await pressChoice('Get back');
        await pressAndroidBack();
        expectScreen('Home');
    });

    test('the gate after an open', async () => {
        await renderResult();
        await confirmOpen();
        await pressAndroidBack();
        expectScreen('Home');
    });

    test('the gate or Emergency after an emergency unlock', async () => {
        await renderResult({ dayStats: [{ opens: 3 }] });
        await pressButton('Emergency access');
        await submitEmergency();
        await pressAndroidBack();
        expectScreen('Home');
    });

    test.each(['Not now', 'Start 3-day free trial'])('set-up after "%s"', async buttonName => {
        await renderApp(await createSetupServices('paywall'));
        await pressButton(buttonName);
        await pressAndroidBack();
        expectScreen('Home');
    });

    test('Settings after a deletion', async () => {
        await renderSeededApp();
        await pressButton('Settings');
        await pressButton('Delete all data');
        await pressButton('Delete everything');
        await pressAndroidBack();
        expectScreen('Intro');
    });
});
