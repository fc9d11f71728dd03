import type { ScreenState } from './ScreenState';
import { updateSettings } from './steps';

export const CRASH_STATES: ScreenState[] = [
    {
        name: 'crash',
        scenario: 'established',
        steps: [
            ({ errorMonitor }) => errorMonitor.allowConsoleError('isStorageReadable is false'),
            updateSettings({ isStorageReadable: false }),
            ({ phone }) => phone.restartApp(),
        ],
        expectedText: 'Something went wrong.',
    },
];
