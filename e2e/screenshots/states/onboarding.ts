import type { ScreenState } from './ScreenState';
import { requestPermission, tapButton, updateSettings } from './steps';

export const ONBOARDING_STATES: ScreenState[] = [
    { name: 'onboarding-intro', scenario: 'fresh-install', expectedText: 'A mirror between you and the scroll.' },
    {
        name: 'onboarding-save-failed',
        scenario: 'fresh-install',
        steps: [updateSettings({ isStorageWritable: false }), tapButton('Begin')],
        expectedText: 'Not saved',
    },
    {
        name: 'onboarding-permission',
        scenario: 'fresh-install',
        steps: [tapButton('Begin')],
        expectedText: 'Allow screen-time access',
    },
    {
        name: 'onboarding-disclosure',
        scenario: 'fresh-install',
        steps: [tapButton('Begin'), tapButton('Allow screen-time access')],
        expectedText: 'Agree and continue',
    },
    {
        name: 'onboarding-permission-refused',
        scenario: 'fresh-install',
        steps: [updateSettings({ permissionResponse: 'denied' }), requestPermission],
        expectedText: 'Blocking needs screen-time access',
    },
    {
        name: 'onboarding-permission-unsupported',
        scenario: 'fresh-install',
        steps: [updateSettings({ permissionResponse: 'unsupported' }), requestPermission],
        expectedText: /^This phone doesn’t allow/,
    },
    {
        name: 'onboarding-permission-failed',
        scenario: 'fresh-install',
        steps: [updateSettings({ nativeFailure: 'request_permission' }), requestPermission],
        expectedText: 'That didn’t work',
    },
    {
        name: 'onboarding-permission-granted',
        scenario: 'fresh-install',
        steps: [updateSettings({ permissionStatus: 'granted' }), tapButton('Begin')],
        expectedText: 'Screen-time access is on',
    },
    {
        name: 'onboarding-consent',
        scenario: 'fresh-install',
        steps: [requestPermission],
        expectedText: 'Allow AI reflections',
    },
];
