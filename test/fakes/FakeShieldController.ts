import type { PermissionStatus, ShieldSummary } from '../../src/domain/blocking';
import type { AppSelection, LocalDate } from '../../src/domain/entities';
import type { Clock } from '../../src/services/Services';
import {
    ShieldError,
    type ShieldCapabilities,
    type ShieldController,
    type ShieldErrorCode,
} from '../../src/services/ShieldController';

export type ShieldMethod = Exclude<keyof ShieldController, 'capabilities'>;

/** Plain JSON, so that the preview can keep it across a reload. */
export interface FakeShieldState {
    capabilities: ShieldCapabilities;
    permissionStatus: PermissionStatus;
    /** How the user answers the next permission prompt. */
    permissionResponse: PermissionStatus;
    hasUsageAccess: boolean;
    /** What the user does in the picker; null cancels it. */
    pickerResult: AppSelection | null;
    usageMinutesByDate: Record<LocalDate, number>;
    /** A listed method rejects with the code and changes nothing. */
    errorCodes: Partial<Record<ShieldMethod, ShieldErrorCode>>;
    appliedTokens: string | null;
    summary: ShieldSummary | null;
    unlockEndsAtMs: number | null;
    hasReflectionRequest: boolean;
}

export function buildFakeShieldState(overrides: Partial<FakeShieldState> = {}): FakeShieldState {
    return {
        capabilities: { usesAccessibilityService: true, canOpenRequestedApp: true, isUsageEstimated: false },
        permissionStatus: 'not_requested',
        permissionResponse: 'granted',
        hasUsageAccess: true,
        pickerResult: { appTokens: 'fake-app-tokens', appCount: 6, categoryCount: 0 },
        usageMinutesByDate: {},
        errorCodes: {},
        appliedTokens: null,
        summary: null,
        unlockEndsAtMs: null,
        hasReflectionRequest: false,
        ...overrides,
    };
}

export class FakeShieldController implements ShieldController {
    readonly calls: ShieldMethod[] = [];
    /** Called after each successful method. */
    onCall?: (method: ShieldMethod) => void;

    constructor(
        private readonly clock: Clock,
        readonly state: FakeShieldState = buildFakeShieldState(),
    ) {}

    get capabilities(): ShieldCapabilities {
        return this.state.capabilities;
    }

    /** Whether opening a blocked app now would show the shield. */
    isShielding(): boolean {
        const { permissionStatus, appliedTokens, summary } = this.state;
        const entitlementEndsAtMs = summary?.entitlementEndsAt ? Date.parse(summary.entitlementEndsAt) : Infinity;
        const isEntitled = this.clock.getNow().getTime() < entitlementEndsAtMs;
        return permissionStatus === 'granted' && appliedTokens !== null && isEntitled && this.getRemainingMs() <= 0;
    }

    /** The user taps the shield's button. */
    requestReflection(): void {
        this.state.hasReflectionRequest = true;
    }

    getPermissionStatus(): Promise<PermissionStatus> {
        return this.handleCall('getPermissionStatus', {}, this.state.permissionStatus);
    }

    requestPermission(): Promise<PermissionStatus> {
        const permissionStatus = this.state.permissionResponse;
        return this.handleCall('requestPermission', { permissionStatus }, permissionStatus);
    }

    openPermissionSettings(): Promise<void> {
        return this.handleCall('openPermissionSettings', {}, undefined);
    }

    hasUsageAccess(): Promise<boolean> {
        return this.handleCall('hasUsageAccess', {}, this.state.hasUsageAccess);
    }

    openUsageAccessSettings(): Promise<void> {
        return this.handleCall('openUsageAccessSettings', {}, undefined);
    }

    pickApps(): Promise<AppSelection | null> {
        return this.handleCall('pickApps', {}, this.state.pickerResult);
    }

    setSummary(summary: ShieldSummary): Promise<void> {
        return this.handleCall('setSummary', { summary }, undefined);
    }

    applyShield(appliedTokens: string): Promise<void> {
        return this.handleCall('applyShield', { appliedTokens }, undefined);
    }

    liftShield(until: Date): Promise<void> {
        return this.handleCall('liftShield', { unlockEndsAtMs: until.getTime() }, undefined);
    }

    getActiveUnlock(): Promise<{ remainingMs: number } | null> {
        const remainingMs = this.getRemainingMs();
        return this.handleCall('getActiveUnlock', {}, remainingMs > 0 ? { remainingMs } : null);
    }

    endUnlock(): Promise<void> {
        return this.handleCall('endUnlock', { unlockEndsAtMs: null }, undefined);
    }

    clearShield(): Promise<void> {
        return this.handleCall('clearShield', { appliedTokens: null, unlockEndsAtMs: null }, undefined);
    }

    deleteState(): Promise<void> {
        const changes = { appliedTokens: null, unlockEndsAtMs: null, summary: null, hasReflectionRequest: false };
        return this.handleCall('deleteState', changes, undefined);
    }

    consumeReflectionRequest(): Promise<boolean> {
        return this.handleCall(
            'consumeReflectionRequest',
            { hasReflectionRequest: false },
            this.state.hasReflectionRequest,
        );
    }

    openRequestedApp(): Promise<boolean> {
        return this.handleCall('openRequestedApp', {}, this.capabilities.canOpenRequestedApp);
    }

    getUsageReport(date: LocalDate): Promise<number | null> {
        return this.handleCall('getUsageReport', {}, this.state.usageMinutesByDate[date] ?? null);
    }

    private getRemainingMs(): number {
        return (this.state.unlockEndsAtMs ?? 0) - this.clock.getNow().getTime();
    }

    private async handleCall<Result>(
        method: ShieldMethod,
        changes: Partial<FakeShieldState>,
        result: Result,
    ): Promise<Result> {
        this.calls.push(method);
        const errorCode = this.state.errorCodes[method];
        if (errorCode) {
            throw new ShieldError(errorCode, `errorCodes.${method} is ${errorCode}`);
        }
        Object.assign(this.state, changes);
        this.onCall?.(method);
        return result;
    }
}
