import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeAppSelection = {
    /** Opaque outside the native module. */
    appTokens: string;
    appCount: number;
    categoryCount: number;
};

export type NativeShieldSummary = {
    goalTitle: string;
    /** Local date, `YYYY-MM-DD`. */
    deadline: string;
    dailyOpenLimit: number;
    openCount: number;
    /** Local date to which `openCount` belongs. On any other date the count is 0. */
    openCountDate: string;
    /** Epoch milliseconds after which nothing is shielded. Absent when no end is known. */
    entitlementEndsAtMs?: number;
};

export type NativeActiveUnlock = {
    remainingMs: number;
};

/**
 * `ShieldController` documents each method. A rejection's `code` is one of `permission_denied`, `invalid_selection`,
 * `too_many_apps`, `schedule_failed`, `storage_failed` and `unavailable`.
 */
export interface Spec extends TurboModule {
    /** Resolves `granted`, `denied`, `not_requested`, `not_running` or `unsupported`. */
    getPermissionStatus(): Promise<string>;
    /** Resolves the status after the user has answered the system prompt or returned from Settings. */
    requestPermission(): Promise<string>;
    openPermissionSettings(): Promise<void>;
    hasUsageAccess(): Promise<boolean>;
    openUsageAccessSettings(): Promise<void>;
    pickApps(currentAppTokens: string | null): Promise<NativeAppSelection | null>;
    setSummary(summary: NativeShieldSummary): Promise<void>;
    applyShield(appTokens: string): Promise<void>;
    liftShield(untilMs: number): Promise<void>;
    getActiveUnlock(): Promise<NativeActiveUnlock | null>;
    endUnlock(): Promise<void>;
    clearShield(): Promise<void>;
    deleteState(): Promise<void>;
    consumeReflectionRequest(): Promise<boolean>;
    openRequestedApp(): Promise<boolean>;
    getUsageReport(date: string): Promise<number | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TarnShield');
