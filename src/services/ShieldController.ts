import type { PermissionStatus, ShieldSummary } from '../domain/blocking';
import type { AppSelection, LocalDate } from '../domain/entities';

/** What differs between the platforms, so that screens never test for one. */
export interface ShieldCapabilities {
    /** True on Android, where a disclosure must precede every permission request. */
    usesAccessibilityService: boolean;
    /** True on Android. iOS cannot open an app from its token. */
    canOpenRequestedApp: boolean;
    /** True on iOS, which reports the highest usage threshold reached. */
    isUsageEstimated: boolean;
}

/** Blocking on the device. It works while the app is closed. Every method rejects with a `ShieldError`. */
export interface ShieldController {
    readonly capabilities: ShieldCapabilities;
    getPermissionStatus(): Promise<PermissionStatus>;
    /** Resolves after the user has answered the system prompt or returned from Settings. */
    requestPermission(): Promise<PermissionStatus>;
    /** Opens the app's page in the system settings. */
    openPermissionSettings(): Promise<void>;
    /** Android grants usage access separately. On iOS it equals the screen-time permission. */
    hasUsageAccess(): Promise<boolean>;
    openUsageAccessSettings(): Promise<void>;
    /** Resolves null when the user cancels. Unreadable or void `currentAppTokens` preselect nothing. */
    pickApps(currentAppTokens: string | null): Promise<AppSelection | null>;
    /** Stores what the shield displays and when the entitlement ends. Idempotent, and needs no permission. */
    setSummary(summary: ShieldSummary): Promise<void>;
    /** Stores the selection and shields it. Idempotent, and leaves an active unlock in effect. */
    applyShield(appTokens: string): Promise<void>;
    /** Registers the re-lock, then lifts the shield. After a rejection the shield is still applied. */
    liftShield(until: Date): Promise<void>;
    /** `remainingMs` comes from a monotonic clock, so setting the date back does not increase it. */
    getActiveUnlock(): Promise<{ remainingMs: number } | null>;
    /** Re-locks at once. Does nothing without an active unlock. */
    endUnlock(): Promise<void>;
    /** Stops shielding and ends any unlock. Idempotent, and needs no permission. */
    clearShield(): Promise<void>;
    /** Clears the shield and deletes everything that the native side has stored. Needs no permission. */
    deleteState(): Promise<void>;
    /** Resolves true once for each unexpired tap on the shield's button. */
    consumeReflectionRequest(): Promise<boolean>;
    /** Opens the app whose shield made the last request. Resolves false when there is no such app. */
    openRequestedApp(): Promise<boolean>;
    /** Whole minutes spent in the selected apps on `date`, or null when unknown. */
    getUsageReport(date: LocalDate): Promise<number | null>;
}

export const SHIELD_ERROR_CODES = [
    'permission_denied',
    'invalid_selection',
    'too_many_apps',
    'schedule_failed',
    'storage_failed',
    'unavailable',
] as const;
export type ShieldErrorCode = (typeof SHIELD_ERROR_CODES)[number];

export class ShieldError extends Error {
    name = 'ShieldError';
    readonly code: ShieldErrorCode;

    constructor(code: ShieldErrorCode, message: string) {
        super(message);
        this.code = code;
    }
}
