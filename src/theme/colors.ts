export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
    background: '#0B0E11',
    surface: '#14181D',
    surfaceRaised: '#1D232A',
    outline: '#28303A',
    controlOutline: '#66727F',
    textPrimary: '#EEF1F4',
    textSecondary: '#9AA5B1',
    primary: '#7ADBCE',
    onPrimary: '#04211D',
    primaryTint: '#152B2B',
    warning: '#F2B866',
    warningTint: '#2B2417',
    danger: '#FF8F87',
    dangerTint: '#321B1C',
    chartOpens: '#C9832B',
    countdownRing: '#F2B866',
    scrim: '#000000A6',
    controlThumb: '#FFFFFF',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
    background: '#F4F6F7',
    surface: '#FFFFFF',
    surfaceRaised: '#EAEEF0',
    outline: '#DCE2E6',
    controlOutline: '#7C8894',
    textPrimary: '#10161B',
    textSecondary: '#55616C',
    primary: '#0A6A62',
    onPrimary: '#FFFFFF',
    primaryTint: '#DDF0ED',
    warning: '#8F5406',
    warningTint: '#FBEEDA',
    danger: '#B4271F',
    dangerTint: '#FCE6E4',
    chartOpens: '#CF8420',
    countdownRing: '#CF8420',
    scrim: '#10161B73',
    controlThumb: '#FFFFFF',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** `primary` is for resisting and progress, `warning` for opens and unlocks, `danger` for blocking off and deletion. */
export type Tone = 'neutral' | 'primary' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
    neutral: { foreground: 'textPrimary', background: 'surfaceRaised' },
    primary: { foreground: 'primary', background: 'primaryTint' },
    warning: { foreground: 'warning', background: 'warningTint' },
    danger: { foreground: 'danger', background: 'dangerTint' },
};
