import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildReflection, EMERGENCY_REASON } from '../support/builders';
import { advanceMinutes, enterForeground, tapShield } from '../support/deviceEvents';
import { FIRST_QUESTION, REASON_LABEL, renderQuestions, renderResult, submitEmergency } from '../support/gateFlow';
import { expectDisabledButton, expectScreen, expectText, getButton } from '../support/queries';
import { renderSeededApp, restartApp } from '../support/renderApp';
import { doublePressButton, pressButton, typeText } from '../support/userActions';

const CONFIRM_LABEL = 'Unlock for 10 minutes';
const EMERGENCY_USED = {
    dayStats: [{ emergencyUsed: true }],
    unlocks: [
        {
            kind: 'emergency',
            reflectionId: null,
            reason: EMERGENCY_REASON,
            startedAt: new Date('2027-01-09T09:15').toISOString(),
            state: 'expired',
        },
    ],
};

async function renderEmergency(overrides = {}, now?: string) {
    const services = await renderSeededApp(overrides, now);
    await pressButton('Emergency access');
    return services;
}

describe('confirming', () => {
    test('lifts the shield for 10 minutes, whatever defaultUnlockMinutes is', async () => {
        const { shield } = await renderEmergency({ blockConfig: { defaultUnlockMinutes: 60 } });
        await submitEmergency();
        expectScreen('Unlocked');
        expect(shield.state.unlockEndsAtMs).toBe(Date.parse('2027-01-09T12:10'));
    });

    test('works offline', async () => {
        const { network } = await renderEmergency();
        network.isConnected = false;
        await submitEmergency();
        expectScreen('Unlocked');
    });

    test('changes no opens, streak, resistance rate or time reclaimed', async () => {
        await renderEmergency({ dayStats: [{ resists: 3, opens: 1 }] });
        await submitEmergency();
        await pressButton('Close');
        ['1 of 3 used', '1 day', '75%', '0.8 h today'].forEach(text => expectText(text));
    });

    test('lifts the shield once for a double tap', async () => {
        const { shield } = await renderEmergency();
        await typeText(REASON_LABEL, EMERGENCY_REASON);
        await doublePressButton(CONFIRM_LABEL);
        expect(shield.calls.filter(method => method === 'liftShield')).toHaveLength(1);
    });
});

describe('from the gate', () => {
    test.each([
        ['the limit is reached', { dayStats: [{ opens: 3 }] }],
        ['dailyOpenLimit is 0', { blockConfig: { dailyOpenLimit: 0 } }],
    ])('unlocks from the result when %s', async (_condition, overrides) => {
        await renderResult(overrides);
        await pressButton('Emergency access');
        await submitEmergency();
        expectScreen('Unlocked');
    });

    test('unlocks from half-answered questions without asking to discard them', async () => {
        await renderQuestions();
        await typeText(FIRST_QUESTION, 'Two pages');
        await pressButton('Emergency access');
        await submitEmergency();
        expectScreen('Unlocked');
    });

    test('Cancel returns to the typed answers', async () => {
        await renderQuestions();
        await typeText(FIRST_QUESTION, 'Two pages');
        await pressButton('Emergency access');
        await pressButton('Cancel');
        expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('Two pages');
    });

    test('Cancel returns to the pending reflection', async () => {
        await renderResult({ dayStats: [{ opens: 3 }] });
        await pressButton('Emergency access');
        await pressButton('Cancel');
        expectText(buildReflection().text);
    });

    test('confirming abandons the pending reflection', async () => {
        const services = await renderResult({ dayStats: [{ opens: 3 }] });
        await pressButton('Emergency access');
        await submitEmergency();
        await pressButton('Lock now');
        await tapShield(services);
        expectScreen('Questions');
    });

    test('confirming announces no timeout of the pending reflection', async () => {
        await renderResult({ dayStats: [{ opens: 3 }] });
        await pressButton('Emergency access');
        await submitEmergency();
        expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(expect.stringMatching(/timed out/));
    });
});

describe('reason', () => {
    test.each([
        ['an empty reason', '', 'Say what’s urgent in at least 10 characters.'],
        ['9 characters between spaces', '   Call bank   ', 'Say what’s urgent in at least 10 characters.'],
        ['5 emoji of 2 UTF-16 units each', '🚑'.repeat(5), 'Say what’s urgent in at least 10 characters.'],
        ['301 characters', 'a'.repeat(301), 'Keep it to 300 characters or fewer.'],
    ])('rejects %s and keeps the text', async (_description, reason, expectedMessage) => {
        await renderEmergency();
        await submitEmergency(reason);
        expectText(expectedMessage);
        expect(screen.getByLabelText(REASON_LABEL)).toHaveProp('value', reason);
    });

    test('asks before Back discards a typed reason', async () => {
        await renderEmergency();
        await typeText(REASON_LABEL, EMERGENCY_REASON);
        await pressButton('Back');
        expectText('Discard your reason?');
    });

    test.each(['Call a cab', '病院に電話をかけたい'])('accepts the 10 characters of "%s"', async reason => {
        await renderEmergency();
        await submitEmergency(reason);
        expectScreen('Unlocked');
    });
});

describe('once a day', () => {
    test('is disabled after its unlock has ended and the app has restarted', async () => {
        const services = await renderEmergency();
        await submitEmergency();
        await advanceMinutes(services, 10);
        await restartApp(services);
        await pressButton('Emergency access');
        expectDisabledButton(CONFIRM_LABEL, 'Already used today');
    });

    test('shows when it is available again', async () => {
        await renderEmergency(EMERGENCY_USED, '2027-01-09T21:41');
        expectText('Available again at midnight, in 2 h 19 min.');
    });

    test('shows the time and reason of the earlier use', async () => {
        await renderEmergency(EMERGENCY_USED);
        expectText('Your reason at 9:15 AM');
        expectText(`“${EMERGENCY_REASON}”`);
    });

    test('becomes enabled at midnight while the screen is visible', async () => {
        const services = await renderEmergency(EMERGENCY_USED, '2027-01-09T23:59');
        await advanceMinutes(services, 1);
        expect(getButton(CONFIRM_LABEL)).toBeEnabled();
    });

    test('stays disabled after midnight while the previous emergency unlock runs', async () => {
        const services = await renderEmergency({}, '2027-01-09T23:58');
        await submitEmergency();
        await advanceMinutes(services, 3);
        await pressButton('Close');
        await pressButton('Emergency access');
        expectDisabledButton(CONFIRM_LABEL, 'Your apps are already unlocked');
    });
});

describe('when no app is locked', () => {
    test.each([
        ['during an unlock', { unlocks: [{}] }, 'Your apps are already unlocked'],
        ['without a plan', { subscription: { status: 'expired' } }, 'Blocking is off'],
        ['without selected apps', { blockConfig: { appCount: 0, enabled: false } }, 'Blocking is off'],
    ])('is disabled with a visible reason %s', async (_condition, overrides, expectedReason) => {
        await renderEmergency(overrides);
        expectText(expectedReason);
        expectDisabledButton(CONFIRM_LABEL, expectedReason);
    });

    test('is disabled when the permission was revoked in the background', async () => {
        const services = await renderEmergency();
        services.shield.state.permissionStatus = 'denied';
        await enterForeground(services);
        expectDisabledButton(CONFIRM_LABEL, 'Blocking is off');
    });

    test('becomes enabled when the unlock ends', async () => {
        const services = await renderEmergency({ unlocks: [{}] });
        await advanceMinutes(services, 10);
        expect(getButton(CONFIRM_LABEL)).toBeEnabled();
    });
});

describe.each([
    ['liftShield rejects', ({ shield }) => jest.spyOn(shield, 'liftShield').mockRejectedValueOnce(new Error('Failed'))],
    ['the write fails', ({ storage }) => storage.failNextWrite()],
])('when %s', (_condition, injectFault) => {
    test('shows the failure and keeps the reason', async () => {
        injectFault(await renderEmergency());
        await submitEmergency();
        expectText('Your apps are still locked');
        expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue(EMERGENCY_REASON);
    });

    test('a retry unlocks', async () => {
        injectFault(await renderEmergency());
        await submitEmergency();
        await pressButton(CONFIRM_LABEL);
        expectScreen('Unlocked');
    });
});
