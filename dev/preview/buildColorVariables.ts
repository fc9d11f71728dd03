import type { CSSProperties } from 'react';

/** Exposes the app's theme to the preview's style sheets: `colors.primary` becomes `var(--primary)`. */
export function buildColorVariables(colors: object): CSSProperties {
    return Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]));
}
