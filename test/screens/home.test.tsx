import { screen } from '@testing-library/react-native';
import { TODAY } from '../support/builders';
import { advanceMinutes, enterForeground } from '../support/deviceEvents';
import { submitEmergency } from '../support/gateFlow';
import {
    expectDisabledButton,
    expectNoText,
    expectScreen,
    expectText,
    getAdjustable,
    querySheet,
} from '../support/queries';
import { renderScenario, renderSeededApp, restartApp } from '../support/renderApp';
import { adjustValue, pressButton } from '../support/userActions';

const EFFORT_LABEL = "Today's effort";

test.each(['Stats', 'Goal', 'Apps', 'Limits', 'Settings'])('the %s button opens its screen', async name => {
    await renderSeededApp();
    await pressButton(name);
    expectScreen(name);
});

describe('goal', () => {
    test('the title is a header', async () => {
        await renderSeededApp();
        expect(screen.getByRole('header', { name: 'Finish thesis' })).toBeOnTheScreen();
    });

    test.each([
        ['2027-02-08', '30 days left'],
        ['2027-01-10', '1 day left'],
        ['2027-01-09', 'Due today'],
        ['2027-01-08', 'Deadline passed'],
    ])('the deadline %s shows "%s"', async (deadline, expectedText) => {
        await renderSeededApp({ goal: { deadline } });
        expectText(expectedText);
    });

    test('the days left change at midnight', async () => {
        await advanceMinutes(await renderSeededApp({}, '2027-01-09T23:59'), 1);
        expectText('29 days left');
    });

    test.each([
        ['a passed deadline', { deadline: '2027-01-08' }, 'Set a new deadline'],
        ['a missing goal', null, 'Set your goal'],
    ])('%s links to the goal editor', async (_description, goal, buttonName) => {
        await renderSeededApp({ goal });
        await pressButton(buttonName);
        expectScreen('Goal');
    });
});

describe('progress', () => {
    test('without history, the streak is 0 and the resistance rate is a dash', async () => {
        await renderSeededApp();
        expectText('0 days');
        expectText('—');
    });

    test('shows the streak, the resistance rate and the time reclaimed', async () => {
        await renderSeededApp({ dayStats: [{ date: '2027-01-08', resists: 1, opens: 1 }, { resists: 1 }] });
        ['2 days', '67%', '0.3 h today', '0.5 h in total'].forEach(text => expectText(text));
    });

    test('says what keeps the streak after an open without a resist', async () => {
        await renderScenario('streak-at-risk');
        expectText(/once before midnight to keep your 11-day streak/);
    });

    test('omits the streak hint once today has a resist', async () => {
        await renderScenario('established');
        expectNoText(/before midnight/);
    });

    test('the streak ends at midnight after a day with opens and no resist', async () => {
        const dayStats = [{ date: '2027-01-08', resists: 1 }, { opens: 1 }];
        await advanceMinutes(await renderSeededApp({ dayStats }, '2027-01-09T23:59'), 1);
        expectText('0 days');
    });
});

describe('effort', () => {
    const LEVEL_THREE = { efforts: [{ date: TODAY, level: 3 }] };

    test('is unset at first', async () => {
        await renderSeededApp();
        expect(getAdjustable(EFFORT_LABEL)).toHaveAccessibilityValue({ text: 'Not set' });
    });

    test.each([
        ['increment', null, 1],
        ['increment', 3, 4],
        ['increment', 5, 5],
        ['decrement', 3, 2],
        ['decrement', 1, 1],
    ])('the screen-reader action %s changes level %s to %i', async (actionName, level, expectedLevel) => {
        await renderSeededApp({ efforts: level === null ? [] : [{ date: TODAY, level }] });
        await adjustValue(EFFORT_LABEL, actionName);
        expect(getAdjustable(EFFORT_LABEL)).toHaveAccessibilityValue({ text: new RegExp(`^${expectedLevel} of 5`) });
    });

    test('is kept across a restart', async () => {
        const services = await renderSeededApp(LEVEL_THREE);
        await adjustValue(EFFORT_LABEL, 'increment');
        await restartApp(services);
        expectText(/^4 of 5/);
    });

    test('is unset again at midnight', async () => {
        await advanceMinutes(await renderSeededApp(LEVEL_THREE, '2027-01-09T23:59'), 1);
        expectText('Not set');
    });

    test('shows a failed save and the stored level', async () => {
        const { storage } = await renderSeededApp(LEVEL_THREE);
        storage.failNextWrite();
        await adjustValue(EFFORT_LABEL, 'increment');
        expectText('Not saved');
        expectText(/^3 of 5/);
    });
});

describe('blocking status', () => {
    test.each([
        ['first-day', '6 apps blocked'],
        ['unlock-active', 'Apps unlocked'],
        ['permission-revoked', 'Blocking needs screen-time access'],
        ['service-stopped', /Android has stopped Tarn’s service/],
        ['trial-expired', 'Blocking is paused'],
        ['no-apps', 'No apps blocked yet'],
        ['selection-invalid', 'Pick your apps again'],
        ['unreadable-record', 'Part of your data couldn’t be read'],
    ])('the scenario %s shows %s', async (scenarioName, expectedText) => {
        await renderScenario(scenarioName);
        expectText(expectedText);
    });

    test.each([
        ['trial-expired', 'See plans', 'Paywall'],
        ['no-apps', 'Choose apps', 'Apps'],
        ['selection-invalid', 'Choose apps', 'Apps'],
    ])('in the scenario %s, "%s" opens %s', async (scenarioName, buttonName, expectedScreen) => {
        await renderScenario(scenarioName);
        await pressButton(buttonName);
        expectScreen(expectedScreen);
    });

    test('shows no app count when the selection has a category', async () => {
        await renderSeededApp({ blockConfig: { categoryCount: 1 } });
        expectText('Blocking on');
    });

    test('reads a revoked permission on foreground', async () => {
        const services = await renderSeededApp();
        services.shield.state.permissionStatus = 'denied';
        await enterForeground(services);
        expectText('Blocking needs screen-time access');
    });

    test('granting the permission from the banner returns to Home with blocking on', async () => {
        await renderScenario('permission-revoked');
        await pressButton('Allow access');
        await pressButton('Retry');
        await pressButton('Agree and continue');
        expectText('6 apps blocked');
    });

    test('keeps the statistics after the trial has expired', async () => {
        await renderScenario('trial-expired');
        expectText('2.8 h in total');
    });

    test('"Try again" clears the banner of a failed shield update', async () => {
        const services = await renderSeededApp();
        services.shield.state.errorCodes.applyShield = 'unavailable';
        await enterForeground(services);
        services.shield.state.errorCodes = {};
        await pressButton('Try again');
        expectNoText('Blocking may be out of date');
    });

    test('"Got it" dismisses the notice of an unreadable record', async () => {
        await renderScenario('unreadable-record');
        await pressButton('Got it');
        expectNoText('Part of your data couldn’t be read');
    });

    test('Emergency works with an unreadable record', async () => {
        await renderScenario('unreadable-record');
        await pressButton('Emergency access');
        await submitEmergency();
        expectScreen('Unlocked');
    });
});

describe('sheet of today’s unlocks', () => {
    const openSheet = () => pressButton(/left today, \d+ of \d+ used/);

    test('has an empty state', async () => {
        await renderSeededApp();
        await openSheet();
        expectText('None so far');
    });

    test.each([
        ['normal', 'expired', 'Open'],
        ['normal', 'cancelled', 'Open · Locked early'],
        ['emergency', 'expired', 'Emergency'],
    ])('lists the time, length and kind of an unlock that is %s and %s', async (kind, state, expectedDetail) => {
        const startedAt = new Date('2027-01-09T09:15').toISOString();
        await renderSeededApp({ unlocks: [{ kind, state, startedAt }] });
        await openSheet();
        ['9:15 AM', '10 min', expectedDetail].forEach(text => expectText(text));
    });

    test('empties at midnight', async () => {
        const services = await renderSeededApp({ unlocks: [{ state: 'expired' }] }, '2027-01-09T23:59');
        await openSheet();
        await advanceMinutes(services, 1);
        expectText('None so far');
    });

    test('"Start a reflection" replaces the sheet with the questions', async () => {
        await renderSeededApp();
        await openSheet();
        await pressButton('Start a reflection');
        expectScreen('Questions');
        expect(querySheet()).not.toBeOnTheScreen();
    });

    test.each([
        ['during an unlock', { unlocks: [{}] }, /already unlocked/],
        ['while blocking is off', { subscription: { status: 'expired' } }, /^Blocking is off/],
        ['without a goal', { goal: null }, /Set your goal first/],
    ])('"Start a reflection" is disabled with a visible reason %s', async (_condition, overrides, expectedReason) => {
        await renderSeededApp(overrides);
        await openSheet();
        expectText(expectedReason);
        expectDisabledButton('Start a reflection', expectedReason);
    });
});
