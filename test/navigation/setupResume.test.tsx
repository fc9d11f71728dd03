import { screen } from '@testing-library/react-native';
import { tapShield } from '../support/deviceEvents';
import { expectScreen } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import { createSetupServices } from '../support/setupFlow';
import { doublePressButton, pressButton } from '../support/userActions';

test.each([
    ['intro', 'Permission', 'Begin'],
    ['permission', 'Consent', 'Continue'],
    ['consent', 'Goal', 'Continue without AI'],
    ['goal', 'Apps', 'Save goal'],
    ['apps', 'Limits', 'Save and block'],
    ['limits', 'Paywall', 'Save limits'],
])('a restart after the step %s resumes at %s', async (setupStep, expectedScreen, buttonName) => {
    const services = await renderApp(await createSetupServices(setupStep));
    await pressButton(buttonName);
    await restartApp(services);
    expectScreen(expectedScreen);
});

test('Back from a resumed step shows the previous one with its stored values', async () => {
    await renderApp(await createSetupServices('apps'));
    await pressButton('Back');
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Finish thesis');
});

test('a double tap opens the next step once', async () => {
    await renderApp();
    await doublePressButton('Begin');
    await pressButton('Back');
    expectScreen('Intro');
});

test('a user who has a plan skips the Paywall', async () => {
    await renderApp(await createSetupServices('limits', { subscription: { status: 'trial' } }));
    await pressButton('Save limits');
    expectScreen('Home');
});

test('a shield request at launch resumes set-up', async () => {
    const services = await createSetupServices('limits');
    services.shield.requestReflection();
    await renderApp(services);
    expectScreen('Limits');
});

test('a shield request on foreground stays in set-up', async () => {
    await tapShield(await renderApp(await createSetupServices('limits')));
    expectScreen('Limits');
});

test('a shield request during set-up opens no gate after it', async () => {
    await tapShield(await renderApp(await createSetupServices('paywall')));
    await pressButton('Start 3-day free trial');
    expectScreen('Home');
});
