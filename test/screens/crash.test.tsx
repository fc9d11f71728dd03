import { createSeededServices } from '../support/createFakeServices';
import { expectNoText, expectScreen, expectText } from '../support/queries';
import { renderApp, takeConsoleMessages } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const CRASH_TITLE = 'Something went wrong.';

/** React logs each error that a boundary catches. */
function expectLoggedError(expectedPattern) {
    expect(takeConsoleMessages()).toEqual([expect.stringMatching(expectedPattern)]);
}

describe('when a component throws', () => {
    function ThrowingPicker() {
        throw new Error('ThrowingPicker was rendered');
    }

    async function renderCrash() {
        await renderApp({ ...(await createSeededServices()), DateTimePicker: ThrowingPicker });
        await pressButton('Goal');
        expectLoggedError(/ThrowingPicker was rendered/);
    }

    test('shows the crash screen without the error message', async () => {
        await renderCrash();
        expectText(CRASH_TITLE);
        expectNoText(/ThrowingPicker/);
    });

    test('"Try again" returns to Home with the records', async () => {
        await renderCrash();
        await pressButton('Try again');
        expectScreen('Home');
        expectText('Finish thesis');
    });
});

describe('when storage fails at launch', () => {
    async function renderLaunchFailure() {
        const services = await createSeededServices();
        services.storage.failingMethods.add('getMany');
        await renderApp(services);
        expectLoggedError(/getMany/);
        return services;
    }

    test('shows the crash screen instead of onboarding', async () => {
        await renderLaunchFailure();
        expectText(CRASH_TITLE);
    });

    test('"Try again" shows the crash screen while storage still fails', async () => {
        await renderLaunchFailure();
        await pressButton('Try again');
        expectLoggedError(/getMany/);
        expectText(CRASH_TITLE);
    });

    test('"Try again" launches once storage works', async () => {
        const { storage } = await renderLaunchFailure();
        storage.failingMethods.clear();
        await pressButton('Try again');
        expectScreen('Home');
    });
});
