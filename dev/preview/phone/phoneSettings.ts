import type { PermissionStatus } from '../../../src/domain/blocking';
import type { Billing, PurchaseResult } from '../../../src/services/Billing';
import type { FakeShieldState } from '../../../test/fakes/FakeShieldController';
import { APP_SELECTIONS } from '../../scenarios/definitions';
import { PLATFORM_CAPABILITIES, type PlatformName } from '../../scenarios/platforms';
import { buildPurchaseState, getSubscriptionState, type SubscriptionState } from '../../scenarios/subscriptionStates';
import type { NetworkState, PhoneState } from './phoneState';

const PICKER_RESULTS = { ...APP_SELECTIONS, cancelled: null };

const NATIVE_FAILURES = {
    none: {},
    lift_shield: { liftShield: 'schedule_failed' },
    end_unlock: { endUnlock: 'storage_failed' },
    apply_shield: { applyShield: 'storage_failed' },
    invalid_selection: { applyShield: 'invalid_selection' },
    pick_apps: { pickApps: 'unavailable' },
    too_many_apps: { pickApps: 'too_many_apps' },
    request_permission: { requestPermission: 'unavailable' },
} satisfies Record<string, FakeShieldState['errorCodes']>;

/** The parts of `PhoneState` that the control panel and the tests can change. */
export interface PhoneSettings {
    platform: PlatformName;
    permissionStatus: PermissionStatus;
    /** How the user answers the next permission prompt. */
    permissionResponse: PermissionStatus;
    hasUsageAccess: boolean;
    hasNotificationPermission: boolean;
    pickerResult: keyof typeof PICKER_RESULTS;
    nativeFailure: keyof typeof NATIVE_FAILURES;
    isStorageReadable: boolean;
    isStorageWritable: boolean;
    network: NetworkState;
    subscriptionState: SubscriptionState;
    isStoreReachable: boolean;
    purchaseResult: PurchaseResult;
    /** Calls of this method stay pending until the setting changes. */
    heldBillingMethod: keyof Billing | null;
}

/** Compares by JSON, because `value` has been through `localStorage`. */
function findPresetName<Name extends string>(presets: Record<Name, unknown>, value: unknown): Name {
    const encodedValue = JSON.stringify(value);
    const names = Object.keys(presets) as Name[];
    const presetName = names.find(name => JSON.stringify(presets[name]) === encodedValue);
    if (presetName === undefined) {
        throw new RangeError(`value must equal one of the presets ${names.join(', ')}; received ${encodedValue}`);
    }
    return presetName;
}

export function readSettings(state: PhoneState, now: Date): PhoneSettings {
    const { shieldState, billingState } = state;
    return {
        platform: findPresetName(PLATFORM_CAPABILITIES, shieldState.capabilities),
        permissionStatus: shieldState.permissionStatus,
        permissionResponse: shieldState.permissionResponse,
        hasUsageAccess: shieldState.hasUsageAccess,
        hasNotificationPermission: state.hasNotificationPermission,
        pickerResult: findPresetName(PICKER_RESULTS, shieldState.pickerResult),
        nativeFailure: findPresetName(NATIVE_FAILURES, shieldState.errorCodes),
        isStorageReadable: state.isStorageReadable,
        isStorageWritable: state.isStorageWritable,
        network: state.network,
        subscriptionState: getSubscriptionState(billingState, now),
        isStoreReachable: billingState.isReachable,
        purchaseResult: billingState.purchaseResult,
        heldBillingMethod: state.heldBillingMethod,
    };
}

/** Mutates `state`, because the fakes hold references to its parts. */
export function writeSettings(state: PhoneState, settings: PhoneSettings, now: Date): void {
    const { shieldState, billingState } = state;
    shieldState.capabilities = PLATFORM_CAPABILITIES[settings.platform];
    shieldState.permissionStatus = settings.permissionStatus;
    shieldState.permissionResponse = settings.permissionResponse;
    shieldState.hasUsageAccess = settings.hasUsageAccess;
    shieldState.pickerResult = PICKER_RESULTS[settings.pickerResult];
    shieldState.errorCodes = NATIVE_FAILURES[settings.nativeFailure];
    billingState.isReachable = settings.isStoreReachable;
    billingState.purchaseResult = settings.purchaseResult;
    if (settings.subscriptionState !== getSubscriptionState(billingState, now)) {
        Object.assign(billingState, buildPurchaseState(settings.subscriptionState, now));
    }
    state.hasNotificationPermission = settings.hasNotificationPermission;
    state.isStorageReadable = settings.isStorageReadable;
    state.isStorageWritable = settings.isStorageWritable;
    state.network = settings.network;
    state.heldBillingMethod = settings.heldBillingMethod;
}
