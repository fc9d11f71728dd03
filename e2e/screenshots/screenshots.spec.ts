import path from 'node:path';
import { expect, test } from '../fixtures';
import type { ScreenSize } from '../PhoneDriver';
import { disableLongTimers, saveScreenshots, waitForStableLayout } from './capture';
import { findAccessibilityViolations, findOverflowingTexts } from './checks';
import { simulateLargeText } from './largeText';
import { SCREEN_STATES } from './states';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

interface Variant {
    directoryName: string;
    screenSize: ScreenSize;
    colorScheme: 'light' | 'dark';
    hasLargeText?: boolean;
}

const VARIANTS: Variant[] = [
    { directoryName: '390x844-dark', screenSize: 'standard', colorScheme: 'dark' },
    { directoryName: '390x844-light', screenSize: 'standard', colorScheme: 'light' },
    { directoryName: '430x932-light', screenSize: 'large', colorScheme: 'light' },
    { directoryName: '320x568-light', screenSize: 'small', colorScheme: 'light' },
    { directoryName: '320x568-dark', screenSize: 'small', colorScheme: 'dark' },
    // Last, because the page keeps the large text.
    { directoryName: '320x568-dark-large-text', screenSize: 'small', colorScheme: 'dark', hasLargeText: true },
];

for (const { name, scenario, steps = [], expectedText } of SCREEN_STATES) {
    test(name, async ({ page, app, phone, errorMonitor }) => {
        await disableLongTimers(page);
        await phone.openScenario(scenario, { time: '21:41' });
        for (const runStep of steps) {
            await runStep({ app, phone, errorMonitor });
        }

        for (const { directoryName, screenSize, colorScheme, hasLargeText } of VARIANTS) {
            await expect(app.getText(expectedText)).toBeVisible();
            await phone.setScreenSize(screenSize);
            await page.emulateMedia({ colorScheme });
            if (hasLargeText) {
                await simulateLargeText(page);
            }
            await waitForStableLayout(page);

            await saveScreenshots(page, path.join(OUTPUT_DIRECTORY, directoryName, name));
            expect.soft(await findOverflowingTexts(page), `overflowing texts in ${directoryName}`).toEqual([]);
            if (screenSize === 'standard') {
                expect.soft(await findAccessibilityViolations(page), `axe violations in ${directoryName}`).toEqual([]);
            }
        }
    });
}
