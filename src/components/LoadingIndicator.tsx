import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useTheme } from '../context/ThemeProvider';

const CYCLE_DURATION_MS = 1400;
// In one cycle each ring moves to the next scale and opacity, so the loop has no visible start.
const RINGS = [
    { scales: [0.02, 0.18], opacities: [0, 1] },
    { scales: [0.18, 0.42], opacities: [1, 0.55] },
    { scales: [0.42, 0.68], opacities: [0.55, 0.28] },
    { scales: [0.68, 0.9], opacities: [0.28, 0.12] },
    { scales: [0.9, 1], opacities: [0.12, 0] },
];

export function LoadingIndicator({ accessibilityLabel }: { accessibilityLabel: string }): ReactNode {
    const { colors, isMotionReduced } = useTheme();
    const [progress] = useState(() => new Animated.Value(0));

    useEffect(() => {
        if (isMotionReduced) {
            return undefined;
        }
        const animation = Animated.loop(
            Animated.timing(progress, {
                toValue: 1,
                duration: CYCLE_DURATION_MS,
                easing: Easing.linear,
                useNativeDriver: true,
            }),
        );
        animation.start();
        return () => animation.stop();
    }, [progress, isMotionReduced]);

    return (
        <View accessible accessibilityRole="progressbar" accessibilityLabel={accessibilityLabel} style={styles.rings}>
            {RINGS.map(({ scales, opacities }, index) => {
                const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: opacities });
                const scale = progress.interpolate({ inputRange: [0, 1], outputRange: scales });
                return (
                    <Animated.View key={index} style={[StyleSheet.absoluteFill, { opacity, transform: [{ scale }] }]}>
                        <Svg width="100%" height="100%" viewBox="0 0 350 100">
                            <Ellipse
                                cx={175}
                                cy={50}
                                rx={172}
                                ry={47}
                                fill="none"
                                stroke={colors.primary}
                                strokeWidth={3.5}
                            />
                        </Svg>
                    </Animated.View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    rings: { width: '100%', aspectRatio: 3.5, marginBottom: 24 },
});
