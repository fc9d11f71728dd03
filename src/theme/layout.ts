import { StyleSheet } from 'react-native';

export const SCREEN_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 520;
export const HEADER_HEIGHT = 58;
export const GAP = 12;
export const PANEL_PADDING = 16;
export const MIN_TOUCH_SIZE = 48;
export const RADII = { control: 14, panel: 16, sheet: 26, round: 999 };
export const DURATIONS_MS = { short: 150, long: 300 };

export const layoutStyles = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    /** An icon and its text. */
    inline: { flexDirection: 'row', alignItems: 'center', gap: 8, flexShrink: 1 },
    /** Two ends of one line, which stack when they do not fit. */
    spread: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: GAP,
        rowGap: 4,
    },
    /** Takes the free height of a screen and centers its content in it. */
    centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP },
    /** Extra space above an element that starts a new group. */
    sectionStart: { marginTop: GAP },
});
