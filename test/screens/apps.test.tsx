import { APP_SELECTIONS } from '../../dev/scenarios/definitions';
import { expectDisabledButton, expectScreen, expectText, getButton } from '../support/queries';
import { renderScenario, renderSeededApp } from '../support/renderApp';
import { doublePressButton, pressButton } from '../support/userActions';

async function renderApps(overrides = {}) {
    const services = await renderSeededApp(overrides);
    await pressButton('Apps');
    return services;
}

function pickApps({ shield }, pickerResult) {
    shield.state.pickerResult = pickerResult;
    return pressButton('Change selection');
}

describe('picker', () => {
    test.each([
        ['one_app', '1 app'],
        ['apps_and_categories', '12 apps and 2 categories'],
        ['empty', 'No apps blocked yet'],
    ])('the selection %s shows "%s"', async (selectionName, expectedText) => {
        await pickApps(await renderApps(), APP_SELECTIONS[selectionName]);
        expectText(expectedText);
    });

    test('cancelling keeps the stored selection', async () => {
        await pickApps(await renderApps(), null);
        expectText('6 apps');
    });

    test('cancelling keeps an unsaved selection', async () => {
        const services = await renderApps();
        await pickApps(services, APP_SELECTIONS.one_app);
        await pickApps(services, null);
        expectText('1 app');
    });

    test('opens once for a double tap', async () => {
        const { shield } = await renderApps();
        await doublePressButton('Change selection');
        expect(shield.calls.filter(method => method === 'pickApps')).toHaveLength(1);
    });

    test('explains too_many_apps', async () => {
        const { shield } = await renderApps();
        shield.state.errorCodes.pickApps = 'too_many_apps';
        await pressButton('Change selection');
        expectText(/can block up to 50 single apps/);
    });

    test('is disabled without the permission', async () => {
        await renderScenario('permission-revoked');
        await pressButton('Apps');
        expectDisabledButton('Change selection', 'Blocking needs screen-time access');
    });

    test('is enabled after the permission is granted from the banner', async () => {
        await renderScenario('permission-revoked');
        await pressButton('Apps');
        await pressButton('Allow access');
        await pressButton('Retry');
        await pressButton('Agree and continue');
        expect(getButton('Change selection')).toBeEnabled();
    });
});

describe('saving', () => {
    test('applies the shield and returns to Home', async () => {
        const services = await renderApps();
        await pickApps(services, APP_SELECTIONS.one_app);
        await pressButton('Save and block');
        expectScreen('Home');
        expect(services.shield.state.appliedTokens).toBe(APP_SELECTIONS.one_app.appTokens);
    });

    test('zero apps clear the shield', async () => {
        const services = await renderApps();
        await pickApps(services, APP_SELECTIONS.empty);
        await pressButton('Continue without blocking');
        expect(services.shield.state.appliedTokens).toBeNull();
    });

    test('leaves an active unlock unchanged', async () => {
        await pickApps(await renderApps({ unlocks: [{ minutes: 10 }] }), APP_SELECTIONS.one_app);
        await pressButton('Save and block');
        expectText('10:00 until apps lock');
    });

    test('shows a failure and keeps the selection', async () => {
        const services = await renderApps();
        await pickApps(services, APP_SELECTIONS.one_app);
        services.storage.failNextWrite();
        await pressButton('Save and block');
        expectText('Not saved');
        expectText('1 app');
    });

    test('a new selection replaces an invalid one', async () => {
        const { shield } = await renderScenario('selection-invalid');
        await pressButton('Apps');
        await pressButton('Choose apps');
        shield.state.errorCodes = {};
        await pressButton('Save and block');
        expectText('6 apps blocked');
    });

    test('a selection that the device rejects leads to the banner on Home', async () => {
        const services = await renderApps();
        await pickApps(services, APP_SELECTIONS.one_app);
        services.shield.state.errorCodes.applyShield = 'invalid_selection';
        await pressButton('Save and block');
        expectText('Pick your apps again');
    });
});
