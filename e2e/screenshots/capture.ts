import { rm } from 'node:fs/promises';
import type { Page } from '@playwright/test';

const MIN_LONG_TIMER_DELAY_MS = 5000;
const STABLE_FRAME_COUNT = 3;

/** Keeps the states that a timer would end: a pending request and the confirmation of a resist. */
export async function disableLongTimers(page: Page) {
    await page.addInitScript(minDelayMs => {
        const setRealTimeout = window.setTimeout;
        Object.assign(window, {
            setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
                delayMs < minDelayMs ? setRealTimeout(handler, delayMs, ...handlerArguments) : 0,
        });
    }, MIN_LONG_TIMER_DELAY_MS);
}

/** Resolves once no finite animation runs and several consecutive frames have the same DOM and scroll offsets. */
export function waitForStableLayout(page: Page) {
    return page.evaluate(async requiredFrameCount => {
        let previousSnapshot = '';
        let stableFrameCount = 0;
        while (stableFrameCount < requiredFrameCount) {
            await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
            const scrollOffsets = Array.from(document.querySelectorAll('div'), element => element.scrollTop);
            const snapshot = document.body.innerHTML + scrollOffsets.join();
            const isAnimating = document
                .getAnimations()
                .some(
                    ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity,
                );
            stableFrameCount = snapshot === previousSnapshot && !isAnimating ? stableFrameCount + 1 : 0;
            previousSnapshot = snapshot;
        }
    }, STABLE_FRAME_COUNT);
}

/** The scroll view of the open sheet, or else of the current screen. Null when its content fits. */
async function findOverflowingScrollView(page: Page) {
    const handle = await page.evaluateHandle(() => {
        const scrollView = Array.from(document.querySelectorAll('div')).findLast(
            element =>
                getComputedStyle(element).overflowY === 'auto' && element.checkVisibility({ visibilityProperty: true }),
        );
        return scrollView && scrollView.scrollHeight > scrollView.clientHeight ? scrollView : null;
    });
    return handle.asElement();
}

/** Writes `basePath.png` and, when the content overflows, `basePath.end.png` scrolled to its end. */
export async function saveScreenshots(page: Page, basePath: string) {
    const endPath = `${basePath}.end.png`;
    await page.screenshot({ path: `${basePath}.png` });

    const scrollView = await findOverflowingScrollView(page);
    if (scrollView === null) {
        await rm(endPath, { force: true });
        return;
    }
    const initialOffset = await scrollView.evaluate(element => element.scrollTop);
    await scrollView.evaluate(element => {
        element.scrollTop = element.scrollHeight;
    });
    await waitForStableLayout(page);
    await page.screenshot({ path: endPath });
    await scrollView.evaluate((element, offset) => {
        element.scrollTop = offset;
    }, initialOffset);
}
