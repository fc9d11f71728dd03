import type { ScreenState } from './ScreenState';
import { openDeletionSheet, tapButton, updateSettings } from './steps';

export const SETTINGS_STATES: ScreenState[] = [
    { name: 'settings', scenario: 'established', steps: [tapButton('Settings')], expectedText: /^Renews / },
    { name: 'settings-trial', scenario: 'first-day', steps: [tapButton('Settings')], expectedText: /^Free until / },
    {
        name: 'settings-plan-cancelled',
        scenario: 'established',
        steps: [updateSettings({ subscriptionState: 'plan_cancelled' }), tapButton('Settings')],
        expectedText: /^Ends /,
    },
    {
        name: 'settings-no-plan',
        scenario: 'trial-expired',
        steps: [tapButton('Settings')],
        expectedText: 'No active plan',
    },
    {
        name: 'settings-store-unreachable',
        scenario: 'established',
        steps: [updateSettings({ isStoreReachable: false }), tapButton('Settings'), tapButton(/^Yearly plan/)],
        expectedText: 'That didn’t open',
    },
    {
        name: 'settings-longest-input',
        scenario: 'longest-input',
        steps: [tapButton('Settings')],
        expectedText: '20 a day · 10 min',
    },
    {
        name: 'settings-time-picker',
        scenario: 'established',
        steps: [tapButton('Settings'), tapButton(/^Time/)],
        expectedText: 'Reminder time',
    },
    {
        name: 'settings-notifications-denied',
        scenario: 'first-day',
        steps: [
            updateSettings({ hasNotificationPermission: false }),
            tapButton('Settings'),
            ({ app }) => app.getSwitch('Ask for my effort').click(),
        ],
        expectedText: 'Reminder not set',
    },
    {
        name: 'privacy',
        scenario: 'established',
        steps: [tapButton('Settings'), tapButton('What leaves this phone')],
        expectedText: 'Never sent',
    },
    {
        name: 'deletion-confirmation',
        scenario: 'established',
        steps: [openDeletionSheet],
        expectedText: 'Delete all data?',
    },
    {
        name: 'deletion-in-progress',
        scenario: 'established',
        steps: [updateSettings({ network: 'stalled' }), openDeletionSheet, tapButton('Delete everything')],
        expectedText: 'Deleting…',
    },
    {
        name: 'deletion-failed',
        scenario: 'established',
        steps: [updateSettings({ network: 'offline' }), openDeletionSheet, tapButton('Delete everything')],
        expectedText: 'Nothing was deleted',
    },
];
