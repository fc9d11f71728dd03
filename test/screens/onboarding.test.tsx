import { screen } from '@testing-library/react-native';
import { PLATFORM_CAPABILITIES } from '../../dev/scenarios/platforms';
import { createFakeServices } from '../support/createFakeServices';
import { enterForeground } from '../support/deviceEvents';
import { expectDisabledButton, expectScreen, expectText } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { createSetupServices } from '../support/setupFlow';
import { doublePressButton, pressButton, typeText } from '../support/userActions';

const REFUSED_TITLE = 'Blocking needs screen-time access';

async function renderPermission(platform, permissionResponse = 'granted') {
    const services = createFakeServices();
    Object.assign(services.shield.state, { capabilities: PLATFORM_CAPABILITIES[platform], permissionResponse });
    await renderApp(services);
    await pressButton('Begin');
    return services;
}

async function renderRefusedPermission() {
    const services = await renderPermission('ios', 'denied');
    await pressButton('Allow screen-time access');
    return services;
}

async function submitGoal() {
    await typeText('Goal', 'Finish thesis');
    await typeText('Why it matters', 'I want to graduate');
    await pressButton('Save goal');
}

describe('first run', () => {
    test('with the permission and a trial, ends on Home with blocking on', async () => {
        const { shield } = await renderPermission('ios');
        await pressButton('Allow screen-time access');
        await pressButton('Allow AI reflections');
        await submitGoal();
        await pressButton('Choose apps');
        await pressButton('Save and block');
        await pressButton('Save limits');
        await pressButton('Start 3-day free trial');
        ['Finish thesis', '30 days left', '0 of 3 used'].forEach(text => expectText(text));
        expect(shield.isShielding()).toBe(true);
    });

    test('without the permission, disables the picker', async () => {
        await renderRefusedPermission();
        await pressButton('Continue without blocking');
        await pressButton('Continue without AI');
        await submitGoal();
        expectDisabledButton('Choose apps', REFUSED_TITLE);
    });

    test('without the permission, ends on Home with the banner', async () => {
        await renderRefusedPermission();
        await pressButton('Continue without blocking');
        await pressButton('Continue without AI');
        await submitGoal();
        await pressButton('Continue without blocking');
        await pressButton('Save limits');
        await pressButton('Not now');
        expectScreen('Home');
        expectText(REFUSED_TITLE);
    });

    test('raising the limit takes no confirmation', async () => {
        await renderApp(await createSetupServices('limits'));
        await pressButton('More opens');
        await pressButton('Save limits');
        expectScreen('Paywall');
    });
});

describe('intro', () => {
    test('is step 1 of 3 on a fresh install', async () => {
        await renderApp();
        expectScreen('Intro');
        expect(screen.getByRole('progressbar')).toHaveAccessibleName('Step 1 of 3');
    });

    test('shows a failed save', async () => {
        const { storage } = await renderApp();
        storage.failNextWrite();
        await pressButton('Begin');
        expectText('Not saved');
    });
});

describe('permission', () => {
    test('prompts once for a double tap', async () => {
        const { shield } = await renderPermission('ios');
        await doublePressButton('Allow screen-time access');
        expect(shield.calls.filter(method => method === 'requestPermission')).toHaveLength(1);
    });

    test('a refusal shows the banner', async () => {
        await renderRefusedPermission();
        expectText(REFUSED_TITLE);
    });

    test('Retry continues once the permission is granted', async () => {
        const { shield } = await renderRefusedPermission();
        shield.state.permissionResponse = 'granted';
        await pressButton('Retry');
        expectScreen('Consent');
    });

    test('"Open Settings" opens the system settings', async () => {
        const { shield } = await renderRefusedPermission();
        await pressButton('Open Settings');
        expect(shield.calls).toContain('openPermissionSettings');
    });

    test('a grant in the system settings offers Continue on foreground', async () => {
        const services = await renderRefusedPermission();
        services.shield.state.permissionStatus = 'granted';
        await enterForeground(services);
        await pressButton('Continue');
        expectScreen('Consent');
    });

    test('shows the failure when requestPermission rejects', async () => {
        const { shield } = await renderPermission('ios');
        shield.state.errorCodes.requestPermission = 'unavailable';
        await pressButton('Allow screen-time access');
        expectText('Your phone didn’t respond. Try again.');
    });
});

describe('accessibility disclosure on Android', () => {
    async function renderDisclosure(permissionResponse?: string) {
        const services = await renderPermission('android', permissionResponse);
        await pressButton('Allow screen-time access');
        return services;
    }

    test('precedes the request', async () => {
        const { shield } = await renderDisclosure();
        expectText('Tarn uses Android’s accessibility service');
        expect(shield.calls).not.toContain('requestPermission');
    });

    test('agreeing requests the permission and continues', async () => {
        await renderDisclosure();
        await pressButton('Agree and continue');
        expectScreen('Consent');
    });

    test('declining shows the refused state without a request', async () => {
        const { shield } = await renderDisclosure();
        await pressButton('No thanks');
        expectText(REFUSED_TITLE);
        expect(shield.calls).not.toContain('requestPermission');
    });

    test('appears again for Retry', async () => {
        await renderDisclosure('denied');
        await pressButton('Agree and continue');
        await pressButton('Retry');
        expectText('Tarn uses Android’s accessibility service');
    });

    test('the status unsupported gets its own explanation', async () => {
        await renderDisclosure('unsupported');
        await pressButton('Agree and continue');
        expectText(/This phone doesn’t allow Tarn’s service/);
    });
});

describe('consent', () => {
    test('names the fields that are sent', async () => {
        await renderApp(await createSetupServices('consent'));
        ['Your goal', 'Your two answers', 'Today’s effort'].forEach(text => expectText(text));
    });

    test.each([
        ['Allow AI reflections', true],
        ['Continue without AI', false],
    ])('"%s" sets the switch in Settings to %s', async (buttonName, expectedValue) => {
        await renderApp(await createSetupServices('consent'));
        for (const name of [buttonName, 'Save goal', 'Save and block', 'Save limits', 'Not now', 'Settings']) {
            await pressButton(name);
        }
        expect(screen.getByRole('switch', { name: 'AI reflections', checked: expectedValue })).toBeOnTheScreen();
    });
});
