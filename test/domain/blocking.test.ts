import { buildShieldSummary, getBlockingStatus, setAppSelection } from '../../src/domain/blocking';
import { buildRecords, NOW, TODAY, TRIAL_PURCHASE } from '../support/builders';

const DEVICE = { permissionStatus: 'granted', isSelectionInvalid: false } as const;

describe('getBlockingStatus', () => {
    test.each([
        ['trial', 'on'],
        ['active', 'on'],
        ['none', 'plan_missing'],
        ['expired', 'plan_missing'],
    ] as const)('with the subscription status %s is %s', (status, expectedStatus) => {
        expect(getBlockingStatus(buildRecords({ subscription: { status } }), DEVICE, NOW)).toBe(expectedStatus);
    });

    test('is on without a plan while set-up is unfinished', () => {
        const records = buildRecords({ subscription: { status: 'none' }, settings: { onboardingDone: false } });
        expect(getBlockingStatus(records, DEVICE, NOW)).toBe('on');
    });

    test.each(['denied', 'not_requested', 'not_running', 'unsupported'] as const)(
        'is permission_missing with the permission status %s',
        permissionStatus => {
            expect(getBlockingStatus(buildRecords(), { ...DEVICE, permissionStatus }, NOW)).toBe('permission_missing');
        },
    );

    test.each([
        [0, 0, 'selection_empty'],
        [1, 0, 'on'],
        [0, 1, 'on'],
    ])('with %d apps and %d categories is %s', (appCount, categoryCount, expectedStatus) => {
        const records = setAppSelection(buildRecords(), { appTokens: 'tokens', appCount, categoryCount });
        expect(getBlockingStatus(records, DEVICE, NOW)).toBe(expectedStatus);
    });
});

describe('buildShieldSummary', () => {
    test('has the goal, the limit and the open count with its date', () => {
        expect(buildShieldSummary(buildRecords({ dayStats: [{ opens: 2 }] }), TODAY)).toEqual({
            goalTitle: 'Finish thesis',
            deadline: '2027-02-08',
            dailyOpenLimit: 3,
            openCount: 2,
            openCountDate: TODAY,
            entitlementEndsAt: null,
        });
    });

    test('has the expiry as entitlementEndsAt when renewal is off', () => {
        const records = buildRecords({ subscription: { willRenew: false } });
        expect(buildShieldSummary(records, TODAY)?.entitlementEndsAt).toBe(TRIAL_PURCHASE.expiresAt);
    });

    test('has no entitlementEndsAt while set-up is unfinished', () => {
        const records = buildRecords({ subscription: { willRenew: false }, settings: { onboardingDone: false } });
        expect(buildShieldSummary(records, TODAY)?.entitlementEndsAt).toBeNull();
    });
});
