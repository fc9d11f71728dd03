import type { PermissionStatus } from '../../../src/domain/blocking';
import type { PhoneSettings } from '../phone/phoneSettings';
import type { SelectOption } from './SelectField';

type SettingFields = { [Name in keyof PhoneSettings]: { label: string; options: SelectOption<PhoneSettings[Name]>[] } };

const PERMISSION_OPTIONS: SelectOption<PermissionStatus>[] = [
    ['granted', 'Granted'],
    ['denied', 'Denied'],
    ['not_requested', 'Not requested'],
    ['not_running', 'Service stopped'],
    ['unsupported', 'Unsupported'],
];

function buildBooleanOptions(trueLabel: string, falseLabel: string): SelectOption<boolean>[] {
    return [
        [true, trueLabel],
        [false, falseLabel],
    ];
}

export const SETTING_FIELDS: SettingFields = {
    platform: {
        label: 'Platform',
        options: [
            ['android', 'Android'],
            ['ios', 'iOS'],
        ],
    },
    permissionStatus: { label: 'Permission', options: PERMISSION_OPTIONS },
    permissionResponse: { label: 'Next prompt', options: PERMISSION_OPTIONS },
    hasUsageAccess: { label: 'Usage access', options: buildBooleanOptions('Granted', 'Denied') },
    hasNotificationPermission: { label: 'Notifications', options: buildBooleanOptions('Allowed', 'Denied') },
    pickerResult: {
        label: 'Picker result',
        options: [
            ['six_apps', '6 apps'],
            ['one_app', '1 app'],
            ['apps_and_categories', 'Apps, categories'],
            ['empty', 'No apps'],
            ['cancelled', 'Cancelled'],
        ],
    },
    nativeFailure: {
        label: 'Native failure',
        options: [
            ['none', 'None'],
            ['lift_shield', 'Unlock fails'],
            ['end_unlock', 'Lock now fails'],
            ['apply_shield', 'Shield fails'],
            ['invalid_selection', 'Selection invalid'],
            ['pick_apps', 'Picker fails'],
            ['too_many_apps', 'Too many apps'],
            ['request_permission', 'Prompt fails'],
        ],
    },
    isStorageReadable: { label: 'Storage reads', options: buildBooleanOptions('Succeed', 'Fail') },
    isStorageWritable: { label: 'Storage writes', options: buildBooleanOptions('Succeed', 'Fail') },
    network: {
        label: 'Network',
        options: [
            ['online', 'Online'],
            ['offline', 'Airplane mode'],
            ['unreachable', 'Requests fail'],
            ['stalled', 'Requests stall'],
        ],
    },
    subscriptionState: {
        label: 'Subscription',
        options: [
            ['none', 'None'],
            ['trial', 'Trial'],
            ['trial_cancelled', 'Trial, cancelled'],
            ['trial_expired', 'Trial, expired'],
            ['yearly', 'Yearly plan'],
            ['monthly', 'Monthly plan'],
            ['plan_cancelled', 'Plan, cancelled'],
            ['plan_expired', 'Plan, expired'],
        ],
    },
    isStoreReachable: { label: 'Store', options: buildBooleanOptions('Reachable', 'Unreachable') },
    purchaseResult: {
        label: 'Next purchase',
        options: [
            ['purchased', 'Succeeds'],
            ['pending', 'Pending'],
            ['cancelled', 'Cancelled'],
            ['refused', 'Refused'],
        ],
    },
    heldBillingMethod: {
        label: 'Held call',
        options: [
            [null, 'None'],
            ['getPlans', 'Load plans'],
            ['purchasePlan', 'Purchase'],
            ['restorePurchases', 'Restore'],
            ['getStatus', 'Read status'],
            ['openSubscriptionManagement', 'Manage'],
        ],
    },
};
