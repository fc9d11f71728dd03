import { EMERGENCY_REASON } from '../../../dev/scenarios/todayEvents';
import type { ScreenState } from './ScreenState';
import { advanceTime, fillField, openReflection, tapButton, unlockBlockedApp, updateSettings } from './steps';

export const UNLOCK_STATES: ScreenState[] = [
    {
        name: 'unlock-length',
        scenario: 'established',
        steps: [openReflection, tapButton('Open anyway')],
        expectedText: 'For how long?',
    },
    {
        name: 'unlock-length-streak-at-risk',
        scenario: 'streak-at-risk',
        steps: [openReflection, tapButton('Open anyway')],
        expectedText: /keep your 11-day streak/,
    },
    {
        name: 'unlock-failed',
        scenario: 'established',
        steps: [
            updateSettings({ nativeFailure: 'lift_shield' }),
            openReflection,
            tapButton('Open anyway'),
            tapButton('Unlock for 10 minutes'),
        ],
        expectedText: 'Your apps are still locked',
    },
    { name: 'unlocked-android', scenario: 'established', steps: [unlockBlockedApp], expectedText: 'Return to the app' },
    {
        name: 'unlocked-ios',
        scenario: 'established',
        steps: [updateSettings({ platform: 'ios' }), unlockBlockedApp],
        expectedText: /^Open it from your home screen/,
    },
    {
        name: 'unlocked-ended',
        scenario: 'established',
        steps: [unlockBlockedApp, advanceTime(10)],
        expectedText: 'Your apps are locked again.',
    },
    {
        name: 'emergency',
        scenario: 'limit-reached',
        steps: [tapButton('Emergency access'), fillField('What’s urgent?', EMERGENCY_REASON)],
        expectedText: '1 left today',
    },
    {
        name: 'emergency-too-short',
        scenario: 'limit-reached',
        steps: [({ app }) => app.submitEmergencyReason('Urgent')],
        expectedText: 'Say what’s urgent in at least 10 characters.',
    },
    {
        name: 'emergency-discard',
        scenario: 'limit-reached',
        steps: [tapButton('Emergency access'), fillField('What’s urgent?', EMERGENCY_REASON), tapButton('Back')],
        expectedText: 'Discard your reason?',
    },
    {
        name: 'emergency-failed',
        scenario: 'limit-reached',
        steps: [
            updateSettings({ nativeFailure: 'lift_shield' }),
            ({ app }) => app.submitEmergencyReason(EMERGENCY_REASON),
        ],
        expectedText: 'Your apps are still locked',
    },
    {
        name: 'emergency-used',
        scenario: 'emergency-used',
        steps: [tapButton('Emergency access')],
        expectedText: 'Already used today',
    },
    {
        name: 'emergency-unlock-active',
        scenario: 'unlock-active',
        steps: [tapButton('Emergency access')],
        expectedText: 'Your apps are already unlocked',
    },
    {
        name: 'emergency-blocking-off',
        scenario: 'permission-revoked',
        steps: [tapButton('Emergency access')],
        expectedText: 'Blocking is off',
    },
];
