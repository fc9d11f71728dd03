import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { privacyPolicyUrl, termsUrl } from '../../app.json';
import { TRIAL_PURCHASE } from '../support/builders';
import { advanceMs, enterForeground } from '../support/deviceEvents';
import { expectNoText, expectScreen, expectText, getButton } from '../support/queries';
import { renderApp, renderScenario } from '../support/renderApp';
import { createSetupServices } from '../support/setupFlow';
import { doublePressButton, pressButton, selectRadio } from '../support/userActions';

const TRIAL_BUTTON = 'Start 3-day free trial';
const UNREACHABLE_TITLE = "Can't reach the store, try again";

/** The last step of set-up. */
async function renderPaywall(billingOverrides = {}) {
    const services = await createSetupServices('paywall');
    Object.assign(services.billing.state, billingOverrides);
    return renderApp(services);
}

async function renderPaywallAfterTrial() {
    const services = await renderScenario('trial-expired');
    await pressButton('See plans');
    return services;
}

function suspendMethod(billing, methodName) {
    return jest.spyOn(billing, methodName).mockReturnValue(new Promise(() => {}));
}

describe('plans', () => {
    test('shows a loading state without a purchase button', async () => {
        const services = await createSetupServices('paywall');
        suspendMethod(services.billing, 'getPlans');
        await renderApp(services);
        expectText('Getting prices from the store…');
        expectNoText(TRIAL_BUTTON);
    });

    test('lists both prices and preselects the yearly plan', async () => {
        await renderPaywall();
        expect(screen.getByRole('radio', { name: 'Yearly, $39.99, $3.33 a month · save 44%' })).toBeChecked();
        expect(screen.getByRole('radio', { name: /^Monthly, \$5\.99/ })).not.toBeChecked();
    });

    test('states the renewal price of the selected plan', async () => {
        await renderPaywall();
        await selectRadio(/^Monthly/);
        expectText('Then $5.99 a month. Renews until you cancel.');
    });

    test('shows the date on which the trial ends', async () => {
        await renderPaywall();
        expectText('January 12, 2027');
    });

    test('offers no trial to a user who has had one', async () => {
        await renderPaywallAfterTrial();
        expect(getButton('Subscribe')).toBeEnabled();
        expectNoText(/free/i);
    });

    test('says when the store is unreachable', async () => {
        await renderPaywall({ isReachable: false });
        expectText(UNREACHABLE_TITLE);
    });

    test('"Try again" loads the plans', async () => {
        const { billing } = await renderPaywall({ isReachable: false });
        billing.state.isReachable = true;
        await pressButton('Try again');
        expect(getButton(TRIAL_BUTTON)).toBeEnabled();
    });

    test('"Try again" clears the notice that a failed Restore left', async () => {
        const { billing } = await renderPaywall({ isReachable: false });
        await pressButton('Restore');
        billing.state.isReachable = true;
        await pressButton('Try again');
        expectNoText(UNREACHABLE_TITLE);
    });
});

describe('purchase', () => {
    test('buys the selected plan and leads to Home', async () => {
        const { billing } = await renderPaywall();
        await selectRadio(/^Monthly/);
        await pressButton(TRIAL_BUTTON);
        expect(billing.state.purchase?.productId).toBe('tarn_monthly');
        expectScreen('Home');
    });

    test('is busy while the store has not answered', async () => {
        const services = await renderPaywall();
        suspendMethod(services.billing, 'purchasePlan');
        await pressButton(TRIAL_BUTTON);
        await advanceMs(services, 500);
        expect(getButton('Waiting for the store…')).toBeBusy();
    });

    test('starts once for a double tap', async () => {
        const { billing } = await renderPaywall();
        const purchasePlan = suspendMethod(billing, 'purchasePlan');
        await doublePressButton(TRIAL_BUTTON);
        expect(purchasePlan).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['cancelled', 'Purchase cancelled'],
        ['pending', 'Waiting for approval'],
        ['refused', 'The store declined the purchase'],
    ])('the result %s shows "%s"', async (purchaseResult, expectedTitle) => {
        await renderPaywall({ purchaseResult });
        await pressButton(TRIAL_BUTTON);
        expectText(expectedTitle);
    });

    test('a pending purchase that is approved leads to Home on foreground', async () => {
        const services = await renderPaywall({ purchaseResult: 'pending' });
        await pressButton(TRIAL_BUTTON);
        services.billing.state.purchase = TRIAL_PURCHASE;
        await enterForeground(services);
        expectScreen('Home');
    });

    test('turns blocking on while the server is unreachable', async () => {
        const { network } = await renderPaywall();
        network.isConnected = false;
        await pressButton(TRIAL_BUTTON);
        expectText('6 apps blocked');
    });

    test('after an expired trial, restores the stored selection', async () => {
        const { shield } = await renderPaywallAfterTrial();
        await pressButton('Subscribe');
        expectText('6 apps blocked');
        expect(shield.isShielding()).toBe(true);
    });
});

describe('Restore', () => {
    test('leads to Home when the store account has a plan', async () => {
        const { billing } = await renderPaywall();
        billing.state.purchase = TRIAL_PURCHASE;
        await pressButton('Restore');
        expectScreen('Home');
    });

    test('shows its progress', async () => {
        const { billing } = await renderPaywall();
        suspendMethod(billing, 'restorePurchases');
        await pressButton('Restore');
        expectText('Looking for your plan…');
    });

    test('says when there is nothing to restore', async () => {
        await renderPaywall();
        await pressButton('Restore');
        expectText('Nothing to restore');
    });

    test('starts once for a double tap', async () => {
        const { billing } = await renderPaywall();
        const restorePurchases = suspendMethod(billing, 'restorePurchases');
        await doublePressButton('Restore');
        expect(restorePurchases).toHaveBeenCalledTimes(1);
    });
});

test.each([TRIAL_BUTTON, 'Restore'])('"%s" says when the store has become unreachable', async buttonName => {
    const { billing } = await renderPaywall();
    billing.state.isReachable = false;
    await pressButton(buttonName);
    expectText(UNREACHABLE_TITLE);
});

test('"Not now" leads to Home with blocking paused', async () => {
    const { shield } = await renderPaywall();
    await pressButton('Not now');
    expectText('Blocking is paused');
    expect(shield.isShielding()).toBe(false);
});

test('"Not now" shows a failed save', async () => {
    const { storage } = await renderPaywall();
    storage.failNextWrite();
    await pressButton('Not now');
    expectText(/couldn’t save that/);
});

test.each([
    ['Terms', termsUrl],
    ['Privacy', privacyPolicyUrl],
])('"%s" opens its page', async (buttonName, expectedUrl) => {
    await renderPaywall();
    await pressButton(buttonName);
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
