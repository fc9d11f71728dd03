import type { ColorScheme } from './colors';

const DARK_LANDSCAPE = {
    upperSky: '#12283A',
    lowerSky: '#3C5F6E',
    horizon: '#E0A574',
    sun: '#FFE3B3',
    farRange: '#40606F',
    shadedRock: '#1A3442',
    litRock: '#3F6672',
    shadedSnow: '#7F9FB0',
    litSnow: '#F8DDC0',
    shore: '#10222C',
    waterHighlight: '#FFE3B3',
};

export type LandscapeColors = typeof DARK_LANDSCAPE;

export const LANDSCAPE_COLORS: Record<ColorScheme, LandscapeColors> = {
    dark: DARK_LANDSCAPE,
    light: {
        upperSky: '#D3E7EE',
        lowerSky: '#D9E9E6',
        horizon: '#FBD9AE',
        sun: '#FFF8E8',
        farRange: '#A9C5CC',
        shadedRock: '#54808D',
        litRock: '#8DB3B8',
        shadedSnow: '#C9DDE6',
        litSnow: '#FFFFFF',
        shore: '#3D6A74',
        waterHighlight: '#FFFFFF',
    },
};
