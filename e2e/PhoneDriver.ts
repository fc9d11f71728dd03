import type { CDPSession, Locator, Page } from '@playwright/test';
import type { ModelMode } from '../dev/modelServer/modes';
import type { PhoneSettings } from '../dev/preview/phone/phoneSettings';
import type { ScenarioName } from '../dev/scenarios/definitions';
import type { LocalTime } from '../src/domain/entities';

const SCREEN_SIZES = {
    small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
    standard: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
    large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

export type ScreenSize = keyof typeof SCREEN_SIZES;

/** Operates the simulated phone around the app. `AppDriver` operates the app itself. */
export class PhoneDriver {
    readonly shield: Locator;
    /** Visible only while the blocked app is open and not shielded. */
    readonly blockedApp: Locator;

    constructor(
        private readonly page: Page,
        private readonly session: CDPSession,
    ) {
        this.shield = page.getByRole('region', { name: 'Shield', exact: true });
        this.blockedApp = page.getByRole('region', { name: 'Blocked app', exact: true });
    }

    async setScreenSize(screenSize: ScreenSize) {
        const { width, height, insets } = SCREEN_SIZES[screenSize];
        await this.page.setViewportSize({ width, height });
        await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    }

    /** Launches the app at `time` on today's real date, because the server checks receipts against its own clock. */
    async openScenario(name: ScenarioName, { time = '14:00' }: { time?: LocalTime } = {}) {
        await Promise.all([
            // The app sends the scenario's receipt at launch, and the server refuses reflections until it has that.
            name !== 'fresh-install' && this.page.waitForResponse('**/subscription'),
            this.page.goto(`/?scenario=${name}&time=${time}`),
        ]);
        await this.waitForLaunch();
    }

    async restartApp() {
        await this.page.reload();
        await this.waitForLaunch();
    }

    async openBlockedApp() {
        await this.page.evaluate(() => window.previewController.openBlockedApp());
        await this.shield.or(this.blockedApp).waitFor();
    }

    /** Opens the blocked app and taps the shield's button. */
    async startReflectionFromShield() {
        await this.openBlockedApp();
        await this.shield.getByRole('button', { name: 'Start reflection' }).click();
    }

    openTarn() {
        return this.page.evaluate(() => window.previewController.openTarn());
    }

    updateSettings(changes: Partial<PhoneSettings>) {
        return this.page.evaluate(value => window.previewController.updateSettings(value), changes);
    }

    setModelMode(mode: ModelMode) {
        return this.page.evaluate(value => window.previewController.setModelMode(value), mode);
    }

    advanceTime(minutes: number) {
        return this.page.evaluate(value => window.previewController.advanceTime(value), minutes);
    }

    advanceToMidnight() {
        return this.page.evaluate(() => window.previewController.advanceToMidnight());
    }

    private async waitForLaunch() {
        await this.page.locator('#root').getByRole('button').first().waitFor();
    }
}
