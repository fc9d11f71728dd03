import type { Page } from '@playwright/test';
import { MAX_FONT_SCALE, REDUCED_MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../src/theme/typography';

const SYSTEM_FONT_SCALE = 2;
/** react-native-web gives this attribute to each `TextInput` and each outermost `Text`. */
const ROOT_TEXT_SELECTOR = '[dir="auto"]';

/** react-native-web drops `maxFontSizeMultiplier`, so the font identifies the variant and with that its cap. */
function getFontScale({ fontFamily, fontSize }: { fontFamily: string; fontSize: number }) {
    const variant = (Object.keys(TEXT_STYLES) as TextVariant[]).find(
        name => TEXT_STYLES[name].fontFamily === fontFamily && TEXT_STYLES[name].fontSize === fontSize,
    );
    return Math.min(SYSTEM_FONT_SCALE, (variant && REDUCED_MAX_FONT_SCALES[variant]) ?? MAX_FONT_SCALE);
}

function readTextStyles(page: Page) {
    return page.locator(`${ROOT_TEXT_SELECTOR}, ${ROOT_TEXT_SELECTOR} span`).evaluateAll(
        (elements, rootSelector) =>
            elements.map(element => {
                const { fontSize, lineHeight } = getComputedStyle(element);
                // A nested text inherits the cap of the outermost one.
                const rootStyle = getComputedStyle(element.closest(rootSelector)!);
                const rootFont = { fontFamily: rootStyle.fontFamily, fontSize: parseFloat(rootStyle.fontSize) };
                return { className: element.className, fontSize, lineHeight, rootFont };
            }),
        ROOT_TEXT_SELECTOR,
    );
}

/** Scales the app's current texts as a phone does at a text size of 200%. */
export async function simulateLargeText(page: Page) {
    // Rules by class, because an inline style is lost when the larger text makes React remount an element.
    const rules = (await readTextStyles(page)).map(({ className, fontSize, lineHeight, rootFont }) => {
        const scale = getFontScale(rootFont);
        return `body [class="${className}"] {
            font-size: calc(${fontSize} * ${scale});
            line-height: ${lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`};
        }`;
    });
    await page.addStyleTag({ content: rules.join('\n') });
}
