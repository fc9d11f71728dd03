import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { privacyPolicyUrl, version } from '../../app.json';
import { buildPurchaseState } from '../../dev/scenarios/subscriptionStates';
import { NOW } from '../support/builders';
import { enterForeground, tapShield } from '../support/deviceEvents';
import { submitQuestions } from '../support/gateFlow';
import { expectScreen, expectText, getButton } from '../support/queries';
import { renderSeededApp } from '../support/renderApp';
import { adjustValue, confirmPicker, pressButton, setSwitch } from '../support/userActions';

const REMINDER_SWITCH = 'Ask for my effort';
const AI_SWITCH = 'AI reflections';
const REMINDER_ON = { settings: { reminderEnabled: true, reminderTime: '20:00' } };

async function renderSettings(overrides = {}) {
    const services = await renderSeededApp(overrides);
    await pressButton('Settings');
    return services;
}

test('shows the version', async () => {
    await renderSettings();
    expectText(`Tarn ${version}`);
});

test.each([
    ['Goal, Finish thesis', 'Goal'],
    ['Apps, 6 apps', 'Apps'],
    ['Limits, 3 a day · 10 min', 'Limits'],
])('the row "%s" opens %s', async (rowName, expectedScreen) => {
    await renderSettings();
    await pressButton(rowName);
    expectScreen(expectedScreen);
});

test('a row shows the value that its editor saved', async () => {
    await renderSettings();
    await pressButton(/^Limits/);
    await pressButton('Fewer opens');
    await pressButton('Save limits');
    expectText('2 a day · 10 min');
});

describe('subscription', () => {
    test.each([
        ['trial', 'Yearly plan, Free until Jan 12, Manage'],
        ['monthly', 'Monthly plan, Renews Jan 27, Manage'],
        ['plan_cancelled', 'Monthly plan, Ends Jan 27, Manage'],
        ['plan_expired', 'No active plan, Blocking is paused, See plans'],
    ])('the state %s shows "%s"', async (subscriptionState, expectedLabel) => {
        const services = await renderSettings();
        Object.assign(services.billing.state, buildPurchaseState(subscriptionState, NOW));
        await enterForeground(services);
        expect(getButton(expectedLabel)).toBeOnTheScreen();
    });

    test('keeps the cached plan while the store is unreachable', async () => {
        const services = await renderSettings();
        services.billing.state.isReachable = false;
        await enterForeground(services);
        expectText('Yearly plan');
    });

    test('Manage opens the management page of the store', async () => {
        const { billing } = await renderSettings();
        await pressButton(/Manage$/);
        expect(billing.managementOpenCount).toBe(1);
    });

    test('Manage says when the store is unreachable', async () => {
        const { billing } = await renderSettings();
        billing.state.isReachable = false;
        await pressButton(/Manage$/);
        expectText("Can't reach the store, try again");
    });

    test('"See plans" opens the Paywall', async () => {
        await renderSettings({ subscription: { status: 'expired' } });
        await pressButton(/See plans$/);
        expectScreen('Paywall');
    });
});

describe('reminder', () => {
    test('switching it on schedules it', async () => {
        const { reminders } = await renderSettings({ settings: { reminderTime: '20:00' } });
        await setSwitch(REMINDER_SWITCH, true);
        expect(reminders.scheduledTimes[0]).toEqual(new Date('2027-01-09T20:00'));
    });

    test('switching it off cancels it', async () => {
        const { reminders } = await renderSettings(REMINDER_ON);
        await setSwitch(REMINDER_SWITCH, false);
        expect(reminders.scheduledTimes).toEqual([]);
    });

    test('without the notification permission, the switch reverts and says why', async () => {
        const { reminders } = await renderSettings();
        reminders.isPermissionGranted = false;
        await setSwitch(REMINDER_SWITCH, true);
        expect(screen.getByRole('switch', { name: REMINDER_SWITCH })).not.toBeChecked();
        expectText(/Notifications are off for Tarn/);
    });

    test('a picked time is shown and scheduled', async () => {
        const { reminders } = await renderSettings(REMINDER_ON);
        await pressButton(/^Time/);
        await confirmPicker('2027-01-09T18:05');
        expectText('6:05 PM');
        expect(reminders.scheduledTimes[0]).toEqual(new Date('2027-01-09T18:05'));
    });

    test('setting the effort on Home skips today', async () => {
        const { reminders } = await renderSeededApp(REMINDER_ON);
        await adjustValue("Today's effort", 'increment');
        expect(reminders.scheduledTimes[0]).toEqual(new Date('2027-01-10T20:00'));
    });
});

describe('privacy', () => {
    test('with the AI switch off, the next reflection sends nothing', async () => {
        const services = await renderSettings();
        await setSwitch(AI_SWITCH, false);
        await tapShield(services);
        await submitQuestions();
        expectScreen('Result');
        expect(services.network.requests).toEqual([]);
    });

    test('the AI switch reverts and shows a failed save', async () => {
        const { storage } = await renderSettings();
        storage.failNextWrite();
        await setSwitch(AI_SWITCH, false);
        expect(screen.getByRole('switch', { name: AI_SWITCH })).toBeChecked();
        expectText('Not saved');
    });

    test.each([
        [true, /third-party AI provider/],
        [false, /none of this is sent/],
    ])('with aiConsent %s, "What leaves this phone" shows %s', async (aiConsent, expectedText) => {
        await renderSettings({ settings: { aiConsent } });
        await pressButton('What leaves this phone');
        expectText(expectedText);
    });

    test('"Read the privacy policy" opens its page', async () => {
        await renderSettings();
        await pressButton('What leaves this phone');
        await pressButton('Read the privacy policy');
        expect(Linking.openURL).toHaveBeenCalledWith(privacyPolicyUrl);
    });
});
