import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { COLORS } from '../src/theme/colors';

const SOURCE_SVG = readFileSync(path.join(__dirname, 'app-icon.svg'), 'utf8');
const APP_CATALOG = path.join(__dirname, '../ios/Tarn/Images.xcassets');
const SHIELD_CATALOG = path.join(__dirname, '../ios/TarnShieldConfiguration/Images.xcassets');

/** The source has the wide margin that Android's adaptive icons crop. iOS shows the whole image. */
const CROPPED_VIEW_BOX = '17 15 74 74';
const APP_ICON_PIXELS = 1024;
const LAUNCH_LOGO_POINTS = 160;
const SHIELD_ICON_POINTS = 100;
const SCREEN_SCALES = [2, 3];

const HIDDEN_BACKGROUND_STYLE = 'svg > rect { display: none }';
const GRAYSCALE_STYLE = 'svg > rect { fill: #000 } g, path { fill: #FFF } path:first-of-type { fill: #B4B4B4 }';
const LIGHT_THEME_STYLE = `g, path { fill: ${COLORS.light.primary} } path:last-of-type { fill: #E5B584 }`;

interface ImageVariant {
    filename: string;
    image: Sharp;
    appearance?: 'dark' | 'tinted';
    /** Further keys of the variant's entry in Contents.json. */
    attributes: Record<string, string>;
}

function renderIcon(pixelSize: number, stylesheet = ''): Sharp {
    const svg = SOURCE_SVG.replace(
        /viewBox="[^"]*">/,
        `viewBox="${CROPPED_VIEW_BOX}" width="${pixelSize}" height="${pixelSize}"><style>${stylesheet}</style>`,
    );
    return sharp(Buffer.from(svg));
}

/** The App Store refuses a default icon with an alpha channel. iOS draws its own background behind the dark one. */
function createAppIconVariants(): ImageVariant[] {
    const attributes = { platform: 'ios', size: `${APP_ICON_PIXELS}x${APP_ICON_PIXELS}` };
    const darkImage = renderIcon(APP_ICON_PIXELS, HIDDEN_BACKGROUND_STYLE);
    const tintedImage = renderIcon(APP_ICON_PIXELS, GRAYSCALE_STYLE).removeAlpha();
    return [
        { filename: 'default.png', image: renderIcon(APP_ICON_PIXELS).removeAlpha(), attributes },
        { filename: 'dark.png', image: darkImage, appearance: 'dark', attributes },
        { filename: 'tinted.png', image: tintedImage, appearance: 'tinted', attributes },
    ];
}

function createLogoVariants(pointSize: number, stylesheet = '', appearance?: 'dark'): ImageVariant[] {
    return SCREEN_SCALES.map(scale => ({
        filename: `${appearance ?? 'default'}@${scale}x.png`,
        image: renderIcon(pointSize * scale, `${HIDDEN_BACKGROUND_STYLE} ${stylesheet}`),
        appearance,
        attributes: { scale: `${scale}x` },
    }));
}

async function writeImageSet(outputDirectory: string, variants: ImageVariant[]): Promise<void> {
    mkdirSync(outputDirectory, { recursive: true });
    for (const { filename, image } of variants) {
        await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, filename));
    }
    const images = variants.map(({ filename, appearance, attributes }) => ({
        appearances: appearance && [{ appearance: 'luminosity', value: appearance }],
        filename,
        idiom: 'universal',
        ...attributes,
    }));
    const contents = { images, info: { author: 'xcode', version: 1 } };
    writeFileSync(path.join(outputDirectory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

async function generateIcons(): Promise<void> {
    await writeImageSet(path.join(APP_CATALOG, 'AppIcon.appiconset'), createAppIconVariants());
    await writeImageSet(path.join(APP_CATALOG, 'LaunchLogo.imageset'), [
        ...createLogoVariants(LAUNCH_LOGO_POINTS, LIGHT_THEME_STYLE),
        ...createLogoVariants(LAUNCH_LOGO_POINTS, '', 'dark'),
    ]);
    await writeImageSet(path.join(SHIELD_CATALOG, 'ShieldIcon.imageset'), createLogoVariants(SHIELD_ICON_POINTS));
}

generateIcons();
