import { screen } from '@testing-library/react-native';
import { failConnection, withholdResponse } from '../fakes/FakeNetwork';
import { advanceMs, pressAndroidBack } from '../support/deviceEvents';
import { expectScreen, expectText, getButton, querySheet } from '../support/queries';
import { renderSeededApp, restartApp } from '../support/renderApp';
import { doublePressButton, pressButton } from '../support/userActions';

const CONFIRM_LABEL = 'Delete everything';

async function renderConfirmation() {
    const services = await renderSeededApp({ dayStats: [{ resists: 2 }] });
    services.tokenStore.tokens = services.network.createAccount();
    await pressButton('Settings');
    await pressButton('Delete all data');
    return services;
}

test('the confirmation says that store billing continues', async () => {
    await renderConfirmation();
    expectText('Store billing continues');
});

test('Cancel deletes nothing', async () => {
    const { network } = await renderConfirmation();
    await pressButton('Cancel');
    expectText('Finish thesis');
    expect(network.requests).toEqual([]);
});

test('confirming returns to onboarding with no sheet above it', async () => {
    await renderConfirmation();
    await pressButton(CONFIRM_LABEL);
    expectScreen('Intro');
    expect(querySheet()).not.toBeOnTheScreen();
});

test('the next set-up starts without the deleted goal', async () => {
    await renderConfirmation();
    for (const name of [CONFIRM_LABEL, 'Begin', 'Continue', 'Continue without AI']) {
        await pressButton(name);
    }
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('');
});

test('sends one request for a double tap', async () => {
    const { network } = await renderConfirmation();
    await doublePressButton(CONFIRM_LABEL);
    expect(network.listRoutes()).toEqual(['DELETE /account']);
});

test('is busy while the server has not answered', async () => {
    const services = await renderConfirmation();
    services.network.setReply('DELETE /account', withholdResponse);
    await pressButton(CONFIRM_LABEL);
    await advanceMs(services, 500);
    expect(getButton('Deleting…')).toBeBusy();
});

test('a timeout reopens a sheet that was closed during the request', async () => {
    const services = await renderConfirmation();
    services.network.setReply('DELETE /account', withholdResponse);
    await pressButton(CONFIRM_LABEL);
    await pressAndroidBack();
    await advanceMs(services, 8000);
    expectText('Nothing was deleted');
});

describe('after DELETE /account has failed', () => {
    async function renderServerFailure() {
        const services = await renderConfirmation();
        services.network.setReply('DELETE /account', failConnection);
        await pressButton(CONFIRM_LABEL);
        services.network.resetReply('DELETE /account');
        return services;
    }

    test('says that nothing was deleted and asks for a retry', async () => {
        await renderServerFailure();
        expectText('Nothing was deleted');
        expectText(/Check your connection, then try again/);
    });

    test('a restart keeps the records', async () => {
        await restartApp(await renderServerFailure());
        expectText('0.5 h in total');
    });

    test('"Try again" completes the deletion', async () => {
        const { network } = await renderServerFailure();
        await pressButton('Try again');
        expectScreen('Intro');
        expect(network.accountIds.size).toBe(0);
    });
});

describe('after deleteState has failed', () => {
    async function renderDeviceFailure() {
        const services = await renderConfirmation();
        services.shield.state.errorCodes.deleteState = 'storage_failed';
        await pressButton(CONFIRM_LABEL);
        services.shield.state.errorCodes = {};
        return services;
    }

    test('says that the deletion is unfinished', async () => {
        await renderDeviceFailure();
        expectText('Deletion isn’t finished');
    });

    test('"Try again" completes the deletion', async () => {
        await renderDeviceFailure();
        await pressButton('Try again');
        expectScreen('Intro');
    });

    test('a restart completes the deletion', async () => {
        await restartApp(await renderDeviceFailure());
        expectScreen('Intro');
    });
});
