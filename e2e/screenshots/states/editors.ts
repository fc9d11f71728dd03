import type { ScreenState } from './ScreenState';
import { completeOnboarding, fillField, saveGoal, tapButton, updateSettings } from './steps';

export const EDITOR_STATES: ScreenState[] = [
    { name: 'goal-empty', scenario: 'fresh-install', steps: [completeOnboarding], expectedText: 'Set-up 1 of 3' },
    {
        name: 'goal-filled',
        scenario: 'fresh-install',
        steps: [completeOnboarding, ({ app }) => app.fillGoal()],
        expectedText: '60 / 300',
    },
    {
        name: 'goal-too-short',
        scenario: 'fresh-install',
        steps: [completeOnboarding, tapButton('Save goal')],
        expectedText: 'Give your goal a name.',
    },
    {
        name: 'goal-too-long',
        scenario: 'longest-input',
        steps: [tapButton('Goal'), fillField('Goal', 'Finish thesis '.repeat(6))],
        expectedText: 'Keep it to 80 characters or fewer.',
    },
    {
        name: 'goal-deadline-passed',
        scenario: 'deadline-passed',
        steps: [tapButton('Set a new deadline')],
        expectedText: /^That date has passed/,
    },
    {
        name: 'goal-date-picker',
        scenario: 'established',
        steps: [tapButton('Goal'), tapButton(/^Deadline/)],
        expectedText: 'Choose a deadline',
    },
    {
        name: 'goal-discard',
        scenario: 'established',
        steps: [tapButton('Goal'), fillField('Goal', 'Run a marathon'), tapButton('Back')],
        expectedText: 'Discard your changes?',
    },
    {
        name: 'goal-save-failed',
        scenario: 'longest-input',
        steps: [tapButton('Goal'), updateSettings({ isStorageWritable: false }), saveGoal],
        expectedText: 'Not saved',
    },
    {
        name: 'apps-empty',
        scenario: 'fresh-install',
        steps: [completeOnboarding, saveGoal],
        expectedText: 'No apps blocked yet',
    },
    {
        name: 'apps-selected',
        scenario: 'established',
        steps: [
            updateSettings({ pickerResult: 'apps_and_categories' }),
            tapButton('Apps'),
            tapButton('Change selection'),
        ],
        expectedText: '12 apps and 2 categories',
    },
    {
        name: 'apps-permission-missing',
        scenario: 'permission-revoked',
        steps: [tapButton('Apps')],
        expectedText: 'You can pick apps once you allow it.',
    },
    {
        name: 'apps-too-many',
        scenario: 'established',
        steps: [updateSettings({ nativeFailure: 'too_many_apps' }), tapButton('Apps'), tapButton('Change selection')],
        expectedText: /up to 50 single apps/,
    },
    {
        name: 'limits-setup',
        scenario: 'fresh-install',
        steps: [completeOnboarding, saveGoal, ({ app }) => app.blockApps()],
        expectedText: 'Set-up 3 of 3',
    },
    {
        name: 'limits-zero',
        scenario: 'limit-zero',
        steps: [tapButton('Limits')],
        expectedText: 'Your apps stay locked, except in an emergency.',
    },
    {
        name: 'limits-maximum',
        scenario: 'longest-input',
        steps: [tapButton('Limits')],
        expectedText: /19 opens left today, with 1 used/,
    },
    {
        name: 'limits-raise',
        scenario: 'limit-reached',
        steps: [tapButton('Limits'), tapButton('More opens'), tapButton('Save limits')],
        expectedText: 'Raise your limit to 4?',
    },
];
