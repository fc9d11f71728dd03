import type { ScreenState } from './ScreenState';
import { completeSetup, tapButton, updateSettings } from './steps';

export const PAYWALL_STATES: ScreenState[] = [
    { name: 'paywall', scenario: 'fresh-install', steps: [completeSetup], expectedText: 'Start 3-day free trial' },
    {
        name: 'paywall-monthly',
        scenario: 'fresh-install',
        steps: [completeSetup, ({ app }) => app.getText('Monthly').click()],
        expectedText: /^Then \$5.99 a month/,
    },
    {
        name: 'paywall-trial-used',
        scenario: 'trial-expired',
        steps: [tapButton('See plans')],
        expectedText: 'Subscribe',
    },
    {
        name: 'paywall-loading',
        scenario: 'trial-expired',
        steps: [updateSettings({ heldBillingMethod: 'getPlans' }), tapButton('See plans')],
        expectedText: 'Getting prices from the store…',
    },
    {
        name: 'paywall-store-unreachable',
        scenario: 'trial-expired',
        steps: [updateSettings({ isStoreReachable: false }), tapButton('See plans')],
        expectedText: "Can't reach the store, try again",
    },
    {
        name: 'paywall-purchasing',
        scenario: 'trial-expired',
        steps: [updateSettings({ heldBillingMethod: 'purchasePlan' }), tapButton('See plans'), tapButton('Subscribe')],
        expectedText: 'Waiting for the store…',
    },
    {
        name: 'paywall-cancelled',
        scenario: 'trial-expired',
        steps: [updateSettings({ purchaseResult: 'cancelled' }), tapButton('See plans'), tapButton('Subscribe')],
        expectedText: 'Purchase cancelled',
    },
    {
        name: 'paywall-pending',
        scenario: 'trial-expired',
        steps: [updateSettings({ purchaseResult: 'pending' }), tapButton('See plans'), tapButton('Subscribe')],
        expectedText: 'Waiting for approval',
    },
    {
        name: 'paywall-refused',
        scenario: 'trial-expired',
        steps: [updateSettings({ purchaseResult: 'refused' }), tapButton('See plans'), tapButton('Subscribe')],
        expectedText: 'The store declined the purchase',
    },
    {
        name: 'paywall-restoring',
        scenario: 'trial-expired',
        steps: [
            updateSettings({ heldBillingMethod: 'restorePurchases' }),
            tapButton('See plans'),
            tapButton('Restore'),
        ],
        expectedText: 'Looking for your plan…',
    },
    {
        name: 'paywall-nothing-to-restore',
        scenario: 'trial-expired',
        steps: [tapButton('See plans'), tapButton('Restore')],
        expectedText: 'Nothing to restore',
    },
];
