import type { FakeServices } from './createFakeServices';

/** Requires the docblock pragma `jest-environment` with the path of `TimeZoneEnvironment.js` in the test file. */
export function setTimeZone(timeZone: string): void {
    (globalThis as unknown as { setTimeZone(name: string): void }).setTimeZone(timeZone);
}

/** The user changes the date in the system settings. No time passes on the native side's monotonic clock. */
export function shiftWallClock({ clock, shield }: FakeServices, minutes: number): void {
    clock.advanceMinutes(minutes);
    if (shield.state.unlockEndsAtMs !== null) {
        shield.state.unlockEndsAtMs += minutes * 60_000;
    }
}
