import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeProvider';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/layout';
import { LANDSCAPE_ASPECT_RATIO, LandscapeIllustration } from './LandscapeIllustration';

const MIN_HEIGHT_RATIO = 0.68;
const STATUS_BAR_OVERLAP = 28;
const CONTENT_OVERLAP = 54;
const FADE_HEIGHT = 100;

/** The illustration behind a screen's header. Tall content crops its bottom, down to `MIN_HEIGHT_RATIO`. */
export function LandscapeBackdrop(): ReactNode {
    const { colors } = useTheme();
    const gradientId = useId();
    const fullHeight = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / LANDSCAPE_ASPECT_RATIO;
    return (
        <View aria-hidden style={[styles.backdrop, { height: fullHeight * MIN_HEIGHT_RATIO, maxHeight: fullHeight }]}>
            <View style={styles.clippedArea}>
                <LandscapeIllustration />
            </View>
            <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
                        <Stop offset={0.2} stopColor={colors.background} stopOpacity={0.22} />
                        <Stop offset={0.55} stopColor={colors.background} stopOpacity={0.82} />
                        <Stop offset={0.9} stopColor={colors.background} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    // The large factor makes it reach its full height before a growing sibling gets any of the free space.
    backdrop: {
        flexGrow: 100,
        marginTop: -HEADER_HEIGHT - STATUS_BAR_OVERLAP,
        marginBottom: -CONTENT_OVERLAP,
        marginHorizontal: -SCREEN_MARGIN,
    },
    // Ends inside the opaque part of the fade, so that rounding to pixels leaves no line.
    clippedArea: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 4, overflow: 'hidden' },
    fade: { position: 'absolute', bottom: 0 },
});
