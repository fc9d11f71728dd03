import type { ScreenState } from './ScreenState';
import {
    advanceTime,
    fillField,
    openBlockedApp,
    openQuestions,
    openReflection,
    submitAnswers,
    tapButton,
    updateSettings,
} from './steps';

const FIRST_QUESTION = 'What did you promise yourself today?';

export const REFLECTION_STATES: ScreenState[] = [
    { name: 'shield', scenario: 'established', steps: [openBlockedApp], expectedText: 'Face your goal first' },
    {
        name: 'shield-limit-reached',
        scenario: 'limit-reached',
        steps: [openBlockedApp],
        expectedText: 'Daily limit reached',
    },
    { name: 'questions-empty', scenario: 'established', steps: [openQuestions], expectedText: 'Show my reflection' },
    {
        name: 'questions-filled',
        scenario: 'established',
        steps: [openQuestions, ({ app }) => app.fillAnswers()],
        expectedText: '23 / 300',
    },
    {
        name: 'questions-too-short',
        scenario: 'established',
        steps: [({ app }) => app.submitAnswers({ answer1: 'Two pages', answer2: 'No' })],
        expectedText: 'Add a few more words, just for yourself.',
    },
    {
        name: 'questions-too-long',
        scenario: 'established',
        steps: [openQuestions, fillField(FIRST_QUESTION, 'Two more pages. '.repeat(20))],
        expectedText: 'Keep it to 300 characters or fewer.',
    },
    {
        name: 'questions-limit-reached',
        scenario: 'limit-reached',
        steps: [openQuestions],
        expectedText: /^3 of 3 used. Resets in/,
    },
    {
        name: 'questions-longest-input',
        scenario: 'longest-input',
        steps: [openQuestions],
        expectedText: 'Show my reflection',
    },
    {
        name: 'questions-discard',
        scenario: 'established',
        steps: [openQuestions, fillField(FIRST_QUESTION, 'Two pages'), tapButton('Close')],
        expectedText: 'Discard your answers?',
    },
    {
        name: 'questions-save-failed',
        scenario: 'established',
        steps: [updateSettings({ isStorageWritable: false }), submitAnswers],
        expectedText: 'Not saved',
    },
    {
        name: 'reflection-loading',
        scenario: 'established',
        steps: [updateSettings({ network: 'stalled' }), submitAnswers],
        expectedText: 'Take one slow breath.',
    },
    { name: 'reflection-ai', scenario: 'established', steps: [openReflection], expectedText: 'Written by AI' },
    {
        name: 'reflection-offline',
        scenario: 'established',
        steps: [updateSettings({ network: 'offline' }), openReflection],
        expectedText: 'offline reflection',
    },
    {
        name: 'reflection-longest-input',
        scenario: 'longest-input',
        steps: [updateSettings({ network: 'offline' }), openReflection],
        expectedText: 'offline reflection',
    },
    {
        name: 'reflection-limit-reached',
        scenario: 'limit-reached',
        steps: [openReflection],
        expectedText: 'Daily limit reached',
    },
    {
        name: 'reflection-limit-zero',
        scenario: 'limit-zero',
        steps: [openReflection],
        expectedText: /^You set your limit to 0/,
    },
    {
        name: 'reflection-blocking-off',
        scenario: 'established',
        steps: [openReflection, updateSettings({ permissionStatus: 'denied' })],
        expectedText: 'Blocking is off',
    },
    {
        name: 'reflection-save-failed',
        scenario: 'established',
        steps: [openReflection, updateSettings({ isStorageWritable: false }), tapButton('Get back')],
        expectedText: 'Not saved',
    },
    {
        name: 'reflection-support',
        scenario: 'established',
        steps: [({ app }) => app.openReflection({ answer1: 'Nothing', answer2: 'I want to end my life' })],
        expectedText: 'You come first.',
    },
    {
        name: 'reflection-abandoned',
        scenario: 'established',
        steps: [openReflection, advanceTime(10)],
        expectedText: 'This reflection has timed out.',
    },
    {
        name: 'report-confirmation',
        scenario: 'established',
        steps: [openReflection, tapButton('Report')],
        expectedText: 'Report this reflection?',
    },
    {
        name: 'report-sending',
        scenario: 'established',
        steps: [openReflection, updateSettings({ network: 'stalled' }), tapButton('Report'), tapButton('Send report')],
        expectedText: 'Sending…',
    },
    {
        name: 'report-failed',
        scenario: 'established',
        steps: [openReflection, updateSettings({ network: 'offline' }), tapButton('Report'), tapButton('Send report')],
        expectedText: 'Not sent',
    },
    {
        name: 'report-sent',
        scenario: 'established',
        steps: [openReflection, tapButton('Report'), tapButton('Send report')],
        expectedText: 'Reported. Thank you.',
    },
];
