import { fireEvent, screen } from '@testing-library/react-native';
import { PLATFORM_CAPABILITIES } from '../../dev/scenarios/platforms';
import { advanceMinutes, enterForeground } from '../support/deviceEvents';
import { tapAt } from '../support/gestures';
import { expectNoText, expectScreen, expectText, getAdjustable } from '../support/queries';
import { renderScenario, renderSeededApp } from '../support/renderApp';
import { adjustValue, pressButton } from '../support/userActions';

const CHOICES_CHART = /^Resists and opens/;
const SCREEN_TIME_CHART = /^Time on blocked apps/;
const FIRST_WINDOW_DATE = '2026-12-11';
const TODAY_INDEX = 29;
const DAY_WIDTH = 10;

async function renderStats(dayStats, now?: string) {
    const services = await renderSeededApp({ dayStats }, now);
    await pressButton('Stats');
    return services;
}

async function renderScenarioStats(scenarioName) {
    const services = await renderScenario(scenarioName);
    await pressButton('Stats');
    return services;
}

function tapDay(chartName, dayIndex) {
    const chart = getAdjustable(chartName);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 30 * DAY_WIDTH } } });
    return tapAt(chart, (dayIndex + 0.5) * DAY_WIDTH);
}

function listStreakTitles() {
    return screen.getAllByText(/^\d+ days?$/).map(title => title.props.children);
}

test('shows the empty state before the first reflection', async () => {
    await renderStats([]);
    expectText('Your first reflection starts your record.');
});

describe('chart of resists and opens', () => {
    const WINDOW_EDGE_DAYS = [
        { date: '2026-12-10', resists: 9, opens: 3 },
        { date: FIRST_WINDOW_DATE, resists: 1, opens: 2 },
        { resists: 2, opens: 1 },
    ];

    test('its summary covers today and the 29 dates before it', async () => {
        await renderStats(WINDOW_EDGE_DAYS);
        expect(getAdjustable(CHOICES_CHART)).toHaveAccessibleName(/last 30 days: 3 resists, 3 opens$/);
    });

    test('the window moves at midnight', async () => {
        await advanceMinutes(await renderStats(WINDOW_EDGE_DAYS, '2027-01-09T23:59'), 1);
        expect(getAdjustable(CHOICES_CHART)).toHaveAccessibleName(/2 resists, 1 open$/);
    });

    test('shows the resistance rate of a single day', async () => {
        await renderScenarioStats('single-day');
        expectText('67% resisted');
    });

    test('shows a dash when every reflection is older than the window', async () => {
        await renderStats([{ date: '2026-10-01', resists: 1 }]);
        expectText('— resisted');
    });

    test('a tap on a day shows its numbers', async () => {
        await renderStats(WINDOW_EDGE_DAYS);
        await tapDay(CHOICES_CHART, TODAY_INDEX);
        expectText('Today: 2 resists, 1 open');
    });

    test('the first screen-reader increment selects the oldest day', async () => {
        await renderStats(WINDOW_EDGE_DAYS);
        await adjustValue(CHOICES_CHART, 'increment');
        expect(getAdjustable(CHOICES_CHART)).toHaveAccessibilityValue({ text: 'Dec 11: 1 resist, 2 opens' });
    });

    test('a screen-reader decrement selects the previous day', async () => {
        await renderStats(WINDOW_EDGE_DAYS);
        await tapDay(CHOICES_CHART, TODAY_INDEX);
        await adjustValue(CHOICES_CHART, 'decrement');
        expect(getAdjustable(CHOICES_CHART)).toHaveAccessibilityValue({ text: 'Jan 8: 0 resists, 0 opens' });
    });
});

describe('screen time', () => {
    const DAYS_WITH_GAP = [
        { date: FIRST_WINDOW_DATE, blockedScreenMinutes: 80 },
        { resists: 1, blockedScreenMinutes: 0 },
    ];

    test('its summary averages the known days only', async () => {
        await renderStats(DAYS_WITH_GAP);
        expect(getAdjustable(SCREEN_TIME_CHART)).toHaveAccessibleName(/40 min a day on average$/);
    });

    test.each([
        ['an unknown day', TODAY_INDEX - 1, 'Jan 8: no report'],
        ['a day with 0 minutes', TODAY_INDEX, 'Today: 0 min'],
    ])('a tap on %s at index %i shows "%s"', async (_description, dayIndex, expectedText) => {
        await renderStats(DAYS_WITH_GAP);
        await tapDay(SCREEN_TIME_CHART, dayIndex);
        expectText(expectedText);
    });

    test('a screen-reader increment speaks a day', async () => {
        await renderStats(DAYS_WITH_GAP);
        await adjustValue(SCREEN_TIME_CHART, 'increment');
        expect(getAdjustable(SCREEN_TIME_CHART)).toHaveAccessibilityValue({ text: 'Dec 11: 1 h 20 min' });
    });

    test.each([
        ['no-usage-report', 'No report yet'],
        ['usage-access-missing', /needs usage access/],
        ['ios-estimate', /^An estimate/],
    ])('the scenario %s shows %s', async (scenarioName, expectedText) => {
        await renderScenarioStats(scenarioName);
        expectText(expectedText);
    });

    test('is not called an estimate on Android', async () => {
        await renderScenarioStats('usage-gaps');
        expect(getAdjustable(SCREEN_TIME_CHART)).toBeOnTheScreen();
        expectNoText(/^An estimate/);
    });

    test('reads a new report on foreground', async () => {
        const services = await renderStats([{ resists: 1 }]);
        services.shield.state.usageMinutesByDate['2027-01-09'] = 25;
        await enterForeground(services);
        expectText('25 min a day');
    });

    test('on Android, "Allow usage access" opens the system settings', async () => {
        const { shield } = await renderScenarioStats('usage-access-missing');
        await pressButton('Allow usage access');
        expect(shield.calls).toContain('openUsageAccessSettings');
    });

    test('on iOS, "Allow usage access" opens the permission screen', async () => {
        const { shield } = await renderScenarioStats('usage-access-missing');
        shield.state.capabilities = PLATFORM_CAPABILITIES.ios;
        await pressButton('Allow usage access');
        expectScreen('Permission');
    });
});

describe('streak history', () => {
    test('lists the streaks, newest first', async () => {
        await renderScenarioStats('established');
        expect(listStreakTitles()).toEqual(['12 days', '15 days', '6 days']);
    });

    test('shows the first and the last date of a streak', async () => {
        await renderStats([{ date: '2027-01-05', resists: 1 }, { resists: 1 }]);
        expectText('Jan 5 – today');
    });

    test('has an empty state after opens without a resist', async () => {
        await renderStats([{ opens: 1 }]);
        expectText('No streak yet');
    });

    test('"Show earlier streaks" adds one page of a long history', async () => {
        await renderScenarioStats('years-of-history');
        expect(listStreakTitles()).toHaveLength(5);
        await pressButton('Show earlier streaks');
        expect(listStreakTitles()).toHaveLength(25);
    });
});
