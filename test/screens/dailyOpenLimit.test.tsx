import { screen } from '@testing-library/react-native';
import { advanceMinutes, enterForeground, tapShield } from '../support/deviceEvents';
import { confirmOpen, renderQuestions, renderResult, submitQuestions, pressChoice } from '../support/gateFlow';
import { expectDisabledButton, expectNoText, expectScreen, expectText, getButton } from '../support/queries';
import { renderSeededApp, restartApp } from '../support/renderApp';
import { doublePressButton, pressButton, selectRadio } from '../support/userActions';

const LIMIT_REACHED = { dayStats: [{ opens: 3 }] };
const LIMIT_ZERO = { blockConfig: { dailyOpenLimit: 0 } };

describe('remaining count', () => {
    test.each([
        [3, 0, '3 opens left today, 0 of 3 used'],
        [1, 0, '1 open left today, 0 of 1 used'],
        [20, 1, '19 opens left today, 1 of 20 used'],
        [3, 3, 'No opens left today, 3 of 3 used'],
        [1, 3, 'No opens left today, 3 of 1 used'],
    ])('with dailyOpenLimit %i and %i opens, Home shows "%s"', async (dailyOpenLimit, opens, expectedLabel) => {
        await renderSeededApp({ blockConfig: { dailyOpenLimit }, dayStats: [{ opens }] });
        expect(getButton(expectedLabel)).toBeOnTheScreen();
    });

    test('appears above the questions', async () => {
        await renderQuestions({ dayStats: [{ opens: 1 }] });
        expectText('2 opens left');
    });

    test.each([
        [1, 'Uses 1 of your 2 remaining opens'],
        [2, 'Uses your 1 remaining open'],
    ])('appears beside "Open anyway" after %i opens', async (opens, expectedText) => {
        await renderResult({ dayStats: [{ opens }] });
        expectText(expectedText);
    });

    test.each([
        [0, '2 opens left after this'],
        [2, 'No opens left after this'],
    ])('appears in the length picker after %i opens', async (opens, expectedText) => {
        await renderResult({ dayStats: [{ opens }] });
        await pressChoice('Open anyway');
        expectText(expectedText);
    });
});

describe('length picker', () => {
    test('offers 5, 10, 15, 30 and 60 minutes', async () => {
        await renderResult();
        await pressChoice('Open anyway');
        const labels = screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel);
        expect(labels).toEqual(['5 minutes', '10 minutes', '15 minutes', '30 minutes', '60 minutes']);
    });

    test('preselects defaultUnlockMinutes', async () => {
        await renderResult({ blockConfig: { defaultUnlockMinutes: 30 } });
        await pressChoice('Open anyway');
        expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('30 minutes');
    });

    test('shows the re-lock time of the selected length', async () => {
        await renderResult();
        await pressChoice('Open anyway');
        await selectRadio('60 minutes');
        expectText('Locks again at 1:00 PM');
    });

    test('lifts the shield for the selected length', async () => {
        const { shield } = await renderResult();
        await pressChoice('Open anyway');
        await selectRadio('5 minutes');
        await pressButton('Unlock for 5 minutes');
        expect(shield.state.unlockEndsAtMs).toBe(Date.parse('2027-01-09T12:05'));
    });

    test('says what keeps the streak on a day without a resist', async () => {
        await renderResult({ dayStats: [{ date: '2027-01-08', resists: 1 }] });
        await pressChoice('Open anyway');
        expectText(/once before midnight to keep your 1-day streak/);
    });
});

describe('counting an open', () => {
    test('counts when the length is confirmed', async () => {
        await renderResult();
        await confirmOpen();
        await pressButton('Close');
        expectText('1 of 3 used');
    });

    test('counts nothing when the picker is cancelled', async () => {
        await renderResult();
        await pressChoice('Open anyway');
        await pressButton('Cancel');
        expectText('3 opens left');
    });

    test('counts a double tap once', async () => {
        await renderResult();
        await pressChoice('Open anyway');
        await doublePressButton('Unlock for 10 minutes');
        expectText('2 opens left');
    });

    test('counts nothing for a shield tap during an unlock', async () => {
        const services = await renderResult();
        await confirmOpen();
        await tapShield(services);
        expectText('2 opens left');
    });

    test('keeps the count across a restart', async () => {
        const services = await renderResult();
        await confirmOpen();
        await restartApp(services);
        expectText('1 of 3 used');
    });

    test('refunds the open when liftShield rejects', async () => {
        const { shield } = await renderResult();
        shield.state.errorCodes.liftShield = 'schedule_failed';
        await confirmOpen();
        expectText('Your apps are still locked');
        expectText('3 opens left');
    });

    test('counts one open for a retry after liftShield rejected', async () => {
        const { shield } = await renderResult();
        shield.state.errorCodes.liftShield = 'schedule_failed';
        await confirmOpen();
        shield.state.errorCodes = {};
        await pressButton('Try again');
        expectScreen('Unlocked');
        expectText('2 opens left');
    });

    test('keeps the shield when the open cannot be saved', async () => {
        const { shield, storage } = await renderResult();
        storage.failNextWrite();
        await confirmOpen();
        expectText(/couldn’t save that/);
        expect(shield.isShielding()).toBe(true);
    });
});

describe('at zero remaining opens', () => {
    test('the attempt after the third open has "Open anyway" disabled', async () => {
        const services = await renderResult();
        for (let openCount = 0; openCount < 3; openCount += 1) {
            await confirmOpen();
            await advanceMinutes(services, 10);
            await tapShield(services);
            await submitQuestions();
        }
        expectDisabledButton('Open anyway', 'Daily limit reached');
    });

    test('the questions show the limit before anything is typed', async () => {
        await renderQuestions(LIMIT_REACHED);
        expectText('No opens left');
        expectText('Daily limit reached');
    });

    test('the result shows the limit and the time until the reset', async () => {
        await renderResult(LIMIT_REACHED, '2027-01-09T21:41');
        expectText('Daily limit reached');
        expectText('3 of 3 used. Resets in 2 h 19 min.');
    });

    test('a tap on "Open anyway" opens no picker', async () => {
        await renderResult(LIMIT_REACHED);
        await pressChoice('Open anyway');
        expectNoText('For how long?');
    });

    test('"Get back" still records a resist', async () => {
        await renderResult(LIMIT_REACHED);
        await pressChoice('Get back');
        expectText('0.3 h today');
    });

    test('Home counts down to the reset', async () => {
        const services = await renderSeededApp(LIMIT_REACHED, '2027-01-09T21:41');
        await advanceMinutes(services, 1);
        expectText('Resets in 2 h 18 min');
    });
});

describe('with dailyOpenLimit 0', () => {
    test('"Open anyway" is disabled', async () => {
        await renderResult(LIMIT_ZERO);
        expectDisabledButton('Open anyway', 'Daily limit reached');
    });

    test('the result explains the limit without a reset time', async () => {
        await renderResult(LIMIT_ZERO);
        expectText(/You set your limit to 0/);
        expectNoText(/Resets/);
    });

    test('Home explains the limit without a reset time', async () => {
        await renderSeededApp(LIMIT_ZERO);
        expectText('Your limit is 0 a day');
        expectNoText(/Resets/);
    });
});

describe('at midnight', () => {
    test('Home resets the count while it is visible', async () => {
        const services = await renderSeededApp(LIMIT_REACHED, '2027-01-09T23:59');
        await advanceMinutes(services, 1);
        expectText('0 of 3 used');
    });

    test('Home resets the count on foreground, before any clock tick', async () => {
        const services = await renderSeededApp(LIMIT_REACHED);
        services.clock.setNow('2027-01-10T08:00');
        await enterForeground(services);
        expectText('0 of 3 used');
    });

    test('a visible result enables "Open anyway"', async () => {
        const services = await renderResult(LIMIT_REACHED, '2027-01-09T23:59');
        await advanceMinutes(services, 1);
        expect(getButton('Open anyway')).toBeEnabled();
    });

    test('an open belongs to the date of the tap, not of the submit', async () => {
        const services = await renderResult({ dayStats: [{ opens: 2 }] }, '2027-01-09T23:59');
        await advanceMinutes(services, 2);
        await confirmOpen();
        expectText('2 opens left');
    });

    test('an unlock started at 23:58 runs its full length', async () => {
        const services = await renderResult({}, '2027-01-09T23:58');
        await confirmOpen();
        await advanceMinutes(services, 3);
        expectText('7:00');
    });

    test('an unlock started at 23:58 does not count on the new date', async () => {
        const services = await renderResult({}, '2027-01-09T23:58');
        await confirmOpen();
        await advanceMinutes(services, 3);
        expectText('3 opens left');
    });
});
