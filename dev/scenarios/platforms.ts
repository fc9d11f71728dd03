import type { ShieldCapabilities } from '../../src/services/ShieldController';

export type PlatformName = 'android' | 'ios';

export const PLATFORM_CAPABILITIES: Record<PlatformName, ShieldCapabilities> = {
    android: { usesAccessibilityService: true, canOpenRequestedApp: true, isUsageEstimated: false },
    ios: { usesAccessibilityService: false, canOpenRequestedApp: false, isUsageEstimated: true },
};
