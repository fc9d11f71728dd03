import { Platform } from 'react-native';
import type { PermissionStatus, ShieldSummary } from '../domain/blocking';
import { SHIELD_ERROR_CODES, ShieldError, type ShieldController } from '../services/ShieldController';
import { getNativeErrorCode } from './getNativeErrorCode';
import NativeShield, { type NativeShieldSummary } from './specs/NativeTarnShield';

function throwShieldError(error: unknown): never {
    const code = SHIELD_ERROR_CODES.find(knownCode => knownCode === getNativeErrorCode(error));
    throw new ShieldError(code ?? 'unavailable', String(error));
}

/** On iOS, a promise that is resolved with `nil` gives `undefined`. */
function convertUndefinedToNull<Value>(value: Value | null | undefined): Value | null {
    return value ?? null;
}

function buildNativeSummary({ entitlementEndsAt, ...summary }: ShieldSummary): NativeShieldSummary {
    return entitlementEndsAt === null ? summary : { ...summary, entitlementEndsAtMs: Date.parse(entitlementEndsAt) };
}

export const deviceShield: ShieldController = {
    capabilities: {
        usesAccessibilityService: Platform.OS === 'android',
        canOpenRequestedApp: Platform.OS === 'android',
        isUsageEstimated: Platform.OS === 'ios',
    },
    getPermissionStatus: () => NativeShield.getPermissionStatus().catch(throwShieldError) as Promise<PermissionStatus>,
    requestPermission: () => NativeShield.requestPermission().catch(throwShieldError) as Promise<PermissionStatus>,
    openPermissionSettings: () => NativeShield.openPermissionSettings().catch(throwShieldError),
    hasUsageAccess: () => NativeShield.hasUsageAccess().catch(throwShieldError),
    openUsageAccessSettings: () => NativeShield.openUsageAccessSettings().catch(throwShieldError),
    pickApps: appTokens => NativeShield.pickApps(appTokens).then(convertUndefinedToNull, throwShieldError),
    setSummary: summary => NativeShield.setSummary(buildNativeSummary(summary)).catch(throwShieldError),
    applyShield: appTokens => NativeShield.applyShield(appTokens).catch(throwShieldError),
    liftShield: until => NativeShield.liftShield(until.getTime()).catch(throwShieldError),
    getActiveUnlock: () => NativeShield.getActiveUnlock().then(convertUndefinedToNull, throwShieldError),
    endUnlock: () => NativeShield.endUnlock().catch(throwShieldError),
    clearShield: () => NativeShield.clearShield().catch(throwShieldError),
    deleteState: () => NativeShield.deleteState().catch(throwShieldError),
    consumeReflectionRequest: () => NativeShield.consumeReflectionRequest().catch(throwShieldError),
    openRequestedApp: () => NativeShield.openRequestedApp().catch(throwShieldError),
    getUsageReport: date => NativeShield.getUsageReport(date).then(convertUndefinedToNull, throwShieldError),
};
