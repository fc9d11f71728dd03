import { COLORS } from '../../src/theme/colors';
import { readText } from './xcodeProject';

function readColorSet(name) {
    const { colors } = JSON.parse(readText(`Tarn/Images.xcassets/${name}.colorset/Contents.json`));
    const entries = colors.map(({ appearances, color }) => {
        const { red, green, blue } = color.components;
        return [appearances?.[0].value ?? 'light', `#${red}${green}${blue}`.replaceAll('0x', '')];
    });
    return Object.fromEntries(entries);
}

test.each([
    ['ScreenBackground', 'background'],
    ['AccentColor', 'primary'],
])('color set %s equals the theme color %s in both themes', (colorSetName, colorName) => {
    expect(readColorSet(colorSetName)).toEqual({ light: COLORS.light[colorName], dark: COLORS.dark[colorName] });
});

test.each(['background', 'textPrimary', 'textSecondary', 'primary', 'onPrimary'])(
    "the shield's %s color equals the dark theme's",
    colorName => {
        const expectedLiteral = COLORS.dark[colorName].replace('#', '0x');

        expect(readText('TarnShieldConfiguration/ShieldAppearanceProvider.swift')).toContain(
            `let ${colorName} = createColor(rgb: ${expectedLiteral})`,
        );
    },
);
