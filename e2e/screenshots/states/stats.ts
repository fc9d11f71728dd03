import type { ScreenState } from './ScreenState';
import { tapButton, unlockBlockedApp } from './steps';

export const STATS_STATES: ScreenState[] = [
    { name: 'stats', scenario: 'established', steps: [tapButton('Stats')], expectedText: 'Streak history' },
    {
        name: 'stats-day-selected',
        scenario: 'established',
        steps: [
            tapButton('Stats'),
            ({ app }) => app.getChart('Resists and opens').click(),
            ({ app }) => app.getChart('Time on blocked apps').click(),
        ],
        expectedText: /: \d+ min$/,
    },
    {
        name: 'stats-empty',
        scenario: 'first-day',
        steps: [tapButton('Stats')],
        expectedText: 'Your first reflection starts your record.',
    },
    { name: 'stats-single-day', scenario: 'single-day', steps: [tapButton('Stats')], expectedText: '2 resists' },
    {
        name: 'stats-no-streak',
        scenario: 'first-day',
        steps: [unlockBlockedApp, tapButton('Close'), tapButton('Stats')],
        expectedText: 'No streak yet',
    },
    {
        name: 'stats-usage-gaps',
        scenario: 'usage-gaps',
        steps: [tapButton('Stats')],
        expectedText: 'Time on blocked apps',
    },
    {
        name: 'stats-no-usage-report',
        scenario: 'no-usage-report',
        steps: [tapButton('Stats')],
        expectedText: 'No report yet',
    },
    {
        name: 'stats-usage-access-missing',
        scenario: 'usage-access-missing',
        steps: [tapButton('Stats')],
        expectedText: 'Allow usage access',
    },
    { name: 'stats-ios-estimate', scenario: 'ios-estimate', steps: [tapButton('Stats')], expectedText: /^An estimate/ },
    {
        name: 'stats-years-of-history',
        scenario: 'years-of-history',
        steps: [tapButton('Stats')],
        expectedText: 'Show earlier streaks',
    },
];
