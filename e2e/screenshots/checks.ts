import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// This rule requires a Tab stop in each scrollable element, so that a browser's arrow keys can scroll it. A native
// scroll view has no tabindex, and screen readers scroll it with their own actions.
const BROWSER_ONLY_RULE_IDS = ['scrollable-region-focusable'];

/** One line for each element with a serious or critical violation. */
export async function findAccessibilityViolations(page: Page) {
    // Legacy mode omits an extra page per analysis, which only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .disableRules(BROWSER_ONLY_RULE_IDS)
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** The texts that extend past the left or right edge of the viewport. */
export function findOverflowingTexts(page: Page) {
    return page.evaluate(() => {
        const overflowingTexts = [];
        const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        while (walker.nextNode()) {
            const element = walker.currentNode.parentElement!;
            const range = document.createRange();
            range.selectNode(walker.currentNode);
            // The range of a truncated text includes the part that the ellipsis replaces.
            const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
            const { left, right } = (isTruncated ? element : range).getBoundingClientRect();
            if (left < 0 || right > window.innerWidth) {
                overflowingTexts.push(element.textContent);
            }
        }
        return overflowingTexts;
    });
}
