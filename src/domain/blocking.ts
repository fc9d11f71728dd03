import { getOpenAllowance } from './dailyLimit';
import type { AppSelection, LocalDate, Records, Timestamp } from './entities';
import { getEntitlementEnd, isEntitled } from './subscription';

/** Only Android reports `not_running` (the service is enabled but stopped) and `unsupported`. */
export type PermissionStatus = 'granted' | 'denied' | 'not_requested' | 'not_running' | 'unsupported';

/** `on`, or the first reason why blocking is off. */
export type BlockingStatus = 'on' | 'permission_missing' | 'plan_missing' | 'selection_empty' | 'selection_invalid';

export interface DeviceStatus {
    permissionStatus: PermissionStatus;
    /** True when the device refused the stored tokens, as iOS does after a revocation or a restored backup. */
    isSelectionInvalid: boolean;
}

/** What the native shield needs while the app is closed. */
export interface ShieldSummary {
    goalTitle: string;
    deadline: LocalDate;
    dailyOpenLimit: number;
    openCount: number;
    openCountDate: LocalDate;
    entitlementEndsAt: Timestamp | null;
}

export function getBlockingStatus(records: Records, device: DeviceStatus, now: Date): BlockingStatus {
    if (device.permissionStatus !== 'granted') {
        return 'permission_missing';
    }
    if (records.settings.onboardingDone && !isEntitled(records.subscription, now)) {
        return 'plan_missing';
    }
    if (!records.blockConfig.enabled) {
        return 'selection_empty';
    }
    return device.isSelectionInvalid ? 'selection_invalid' : 'on';
}

/** A stopped Android service keeps its selection, so blocking resumes as soon as the system restarts it. */
export function shouldApplyShield(records: Records, permissionStatus: PermissionStatus, now: Date): boolean {
    const expectedStatus = permissionStatus === 'not_running' ? 'granted' : permissionStatus;
    return getBlockingStatus(records, { permissionStatus: expectedStatus, isSelectionInvalid: false }, now) === 'on';
}

/** Null without a goal. */
export function buildShieldSummary(records: Records, today: LocalDate): ShieldSummary | null {
    if (records.goal === null) {
        return null;
    }
    const { dailyOpenLimit, openCount } = getOpenAllowance(records, today);
    return {
        goalTitle: records.goal.title,
        deadline: records.goal.deadline,
        dailyOpenLimit,
        openCount,
        openCountDate: today,
        entitlementEndsAt: records.settings.onboardingDone ? getEntitlementEnd(records.subscription) : null,
    };
}

export function isSelectionEmpty({ appCount, categoryCount }: Omit<AppSelection, 'appTokens'>): boolean {
    return appCount + categoryCount === 0;
}

/** Clearing the native shield also loses a selection that only the native side still had. */
export function discardUnreadableSelection(records: Records): Records {
    const { blockConfig } = records;
    const isUnreadable = blockConfig.enabled && blockConfig.appTokens === null;
    return isUnreadable ? { ...records, blockConfig: { ...blockConfig, enabled: false } } : records;
}

export function setAppSelection(records: Records, selection: AppSelection): Records {
    return { ...records, blockConfig: { ...records.blockConfig, ...selection, enabled: !isSelectionEmpty(selection) } };
}
