import type { ScreenState } from './ScreenState';
import { advanceTime, completeSetup, tapButton, updateSettings } from './steps';

const openUnlocksSheet = tapButton(/left today, \d+ of \d+ used$/);

export const HOME_STATES: ScreenState[] = [
    { name: 'home', scenario: 'established', expectedText: '2 opens left today' },
    { name: 'home-first-day', scenario: 'first-day', expectedText: 'Not set' },
    {
        name: 'home-resisted',
        scenario: 'established',
        steps: [({ app }) => app.resistBlockedApp()],
        expectedText: '15 minutes reclaimed',
    },
    { name: 'home-limit-reached', scenario: 'limit-reached', expectedText: 'Daily limit reached' },
    { name: 'home-limit-zero', scenario: 'limit-zero', expectedText: 'Your limit is 0 a day' },
    { name: 'home-limit-lowered', scenario: 'limit-lowered', expectedText: '3 of 1 used' },
    { name: 'home-unlock-active', scenario: 'unlock-active', expectedText: 'Lock now' },
    {
        name: 'home-lock-failed',
        scenario: 'unlock-active',
        steps: [updateSettings({ nativeFailure: 'end_unlock' }), tapButton('Lock now')],
        expectedText: 'Not locked yet',
    },
    { name: 'home-streak-at-risk', scenario: 'streak-at-risk', expectedText: /keep your 11-day streak/ },
    {
        name: 'home-permission-revoked',
        scenario: 'permission-revoked',
        expectedText: 'Blocking needs screen-time access',
    },
    { name: 'home-service-stopped', scenario: 'service-stopped', expectedText: /^Android has stopped/ },
    { name: 'home-no-apps', scenario: 'no-apps', expectedText: 'No apps blocked yet' },
    { name: 'home-selection-invalid', scenario: 'selection-invalid', expectedText: 'Pick your apps again' },
    {
        name: 'home-sync-failed',
        scenario: 'established',
        steps: [updateSettings({ nativeFailure: 'apply_shield' })],
        expectedText: 'Blocking may be out of date',
    },
    {
        name: 'home-no-plan',
        scenario: 'fresh-install',
        steps: [completeSetup, tapButton('Not now')],
        expectedText: 'Blocking is paused',
    },
    { name: 'home-trial-expired', scenario: 'trial-expired', expectedText: 'Blocking is paused' },
    { name: 'home-due-today', scenario: 'first-day', steps: [advanceTime(30 * 24 * 60)], expectedText: 'Due today' },
    { name: 'home-deadline-passed', scenario: 'deadline-passed', expectedText: 'Deadline passed' },
    { name: 'home-goal-missing', scenario: 'goal-missing', expectedText: 'Set your goal' },
    { name: 'home-longest-input', scenario: 'longest-input', expectedText: '1 of 20 used' },
    {
        name: 'home-unreadable-record',
        scenario: 'unreadable-record',
        expectedText: 'Part of your data couldn’t be read',
    },
    {
        name: 'home-effort-save-failed',
        scenario: 'first-day',
        steps: [updateSettings({ isStorageWritable: false }), ({ app }) => app.effortSlider.click()],
        expectedText: 'Not saved',
    },
    { name: 'home-unlocks-empty', scenario: 'first-day', steps: [openUnlocksSheet], expectedText: 'None so far' },
    { name: 'home-unlocks', scenario: 'emergency-used', steps: [openUnlocksSheet], expectedText: 'Emergency' },
    {
        name: 'home-unlocks-active',
        scenario: 'unlock-active',
        steps: [openUnlocksSheet],
        expectedText: 'Your apps are already unlocked.',
    },
];
