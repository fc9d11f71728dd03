import type { TextStyle } from 'react-native';

/** Each name is a font's PostScript name and its file name, so it resolves on both platforms. */
export const FONTS = {
    sans: 'Inter-Regular',
    sansMedium: 'Inter-Medium',
    sansSemiBold: 'Inter-SemiBold',
    serif: 'Newsreader-Regular',
    serifMedium: 'Newsreader-Medium',
    serifItalic: 'Newsreader-Italic',
};

export const TEXT_STYLES = {
    display: { fontFamily: FONTS.serifMedium, fontSize: 36, lineHeight: 40, letterSpacing: -0.5 },
    title: { fontFamily: FONTS.serifMedium, fontSize: 24, lineHeight: 29, letterSpacing: -0.2 },
    prose: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 30 },
    quote: { fontFamily: FONTS.serifItalic, fontSize: 18, lineHeight: 25 },
    largeMetric: {
        fontFamily: FONTS.sansSemiBold,
        fontSize: 54,
        lineHeight: 60,
        letterSpacing: -1.5,
        fontVariant: ['tabular-nums'],
    },
    metric: {
        fontFamily: FONTS.sansSemiBold,
        fontSize: 26,
        lineHeight: 32,
        letterSpacing: -0.5,
        fontVariant: ['tabular-nums'],
    },
    heading: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 23 },
    label: { fontFamily: FONTS.sansMedium, fontSize: 16, lineHeight: 23 },
    body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 23 },
    link: { fontFamily: FONTS.sansSemiBold, fontSize: 13, lineHeight: 18 },
    smallLabel: { fontFamily: FONTS.sansMedium, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
    axis: { fontFamily: FONTS.sans, fontSize: 11, lineHeight: 16 },
    overline: {
        fontFamily: FONTS.sansSemiBold,
        fontSize: 11,
        lineHeight: 16,
        letterSpacing: 0.9,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Styles that are large already, or that share a row with a control, grow less with the system text size. */
export const REDUCED_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    display: 1.3,
    title: 1.6,
    prose: 1.5,
    quote: 1.6,
    largeMetric: 1.1,
    metric: 1.6,
    label: 1.6,
    smallLabel: 1.4,
    axis: 1.3,
};
