import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeProvider';
import { LANDSCAPE_COLORS, type LandscapeColors } from '../theme/landscapeColors';

export const LANDSCAPE_ASPECT_RATIO = 390 / 340;

const STARS = [
    { cx: 34, cy: 58, r: 1 },
    { cx: 78, cy: 92, r: 0.7 },
    { cx: 118, cy: 40, r: 1 },
    { cx: 148, cy: 72, r: 1 },
    { cx: 262, cy: 52, r: 0.7 },
    { cx: 318, cy: 84, r: 1 },
    { cx: 356, cy: 44, r: 0.7 },
];

const WATER_HIGHLIGHTS = [
    { x: 270, y: 212, width: 44, opacity: 0.5 },
    { x: 58, y: 216, width: 50, opacity: 0.18 },
    { x: 279, y: 220, width: 27, opacity: 0.4 },
    { x: 150, y: 230, width: 70, opacity: 0.14 },
    { x: 96, y: 250, width: 36, opacity: 0.1 },
    { x: 262, y: 262, width: 58, opacity: 0.16 },
];

function SceneShapes({ palette, skyGradientId }: { palette: LandscapeColors; skyGradientId: string }): ReactNode {
    return (
        <>
            <Rect width={390} height={200} fill={`url(#${skyGradientId})`} />
            <Circle cx={292} cy={150} r={17} fill={palette.sun} />
            <Path
                fill={palette.farRange}
                d="M0 200V160l26-14 22 9 34-27 38 30 130 14 28-12 20 7 40-33 24 17 28-9v58z"
            />
            <Path fill={palette.shadedRock} d="M58 200l52-52 14 5 36-52 10 3 25-42 27 43 9 4 31 49 12 4 44 38z" />
            <Path fill={palette.litRock} d="M195 62l27 43 9 4 31 49 12 4 44 38h-92l-19-36 8-22-21-30 6-20z" />
            <Path fill={palette.shadedSnow} d="M195 62l5 30-6 20-8-9-9 17-7-16z" />
            <Path fill={palette.litSnow} d="M195 62l27 43-3 15-10-15-6 14-9-7 6-20z" />
            <Path fill={palette.shore} d="M0 200v-34l24 4 30 13 28 3 58 14zM390 200v-28l-30 5-26 11-30 4-34 8z" />
        </>
    );
}

/** Fills its parent's width, and fades into the screen background at the top and the bottom. */
export const LandscapeIllustration = memo(({ style }: { style?: StyleProp<ViewStyle> }): ReactNode => {
    const { colors, scheme } = useTheme();
    const palette = LANDSCAPE_COLORS[scheme];
    const skyGradientId = useId();
    const waterGradientId = useId();
    return (
        <View aria-hidden style={style}>
            <View style={styles.canvas}>
                <Svg width="100%" height="100%" viewBox="0 0 390 340" preserveAspectRatio="none">
                    <Defs>
                        <LinearGradient id={skyGradientId} x1="0" y1="0" x2="0" y2="1">
                            <Stop offset={0} stopColor={colors.background} />
                            <Stop offset={0.36} stopColor={palette.upperSky} />
                            <Stop offset={0.62} stopColor={palette.lowerSky} />
                            <Stop offset={0.88} stopColor={palette.horizon} />
                        </LinearGradient>
                        <LinearGradient id={waterGradientId} x1="0" y1="0" x2="0" y2="1">
                            <Stop offset={0} stopColor={colors.background} stopOpacity={0.3} />
                            <Stop offset={0.5} stopColor={colors.background} stopOpacity={0.68} />
                            <Stop offset={0.96} stopColor={colors.background} />
                        </LinearGradient>
                    </Defs>
                    <SceneShapes palette={palette} skyGradientId={skyGradientId} />
                    {scheme === 'dark' &&
                        STARS.map(star => <Circle key={star.cx} {...star} fill={colors.textPrimary} opacity={0.55} />)}
                    <G transform="translate(0 360) scale(1 -0.8)">
                        <SceneShapes palette={palette} skyGradientId={skyGradientId} />
                    </G>
                    <Rect y={200} width={390} height={141} fill={`url(#${waterGradientId})`} />
                    {WATER_HIGHLIGHTS.map(highlight => (
                        <Rect key={highlight.y} {...highlight} height={1.2} rx={0.6} fill={palette.waterHighlight} />
                    ))}
                </Svg>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    canvas: { width: '100%', aspectRatio: LANDSCAPE_ASPECT_RATIO },
});
