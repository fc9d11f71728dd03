import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useAppState } from '../../context/StoreProvider';
import { useTheme } from '../../context/ThemeProvider';
import { formatCount, formatCountdown } from '../../domain/formatting';
import { selectRemainingUnlockSeconds } from '../../store/selectors';

const SIZE = 226;
const MAX_WINDOW_HEIGHT_RATIO = 0.335;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function CountdownRing({ totalMinutes }: { totalMinutes: number }): ReactNode {
    const { colors } = useTheme();
    const remainingSeconds = useAppState(selectRemainingUnlockSeconds);
    const elapsedRatio = 1 - remainingSeconds / (totalMinutes * 60);
    const size = Math.min(SIZE, Math.floor(useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO));
    return (
        <View
            accessible
            accessibilityRole="timer"
            accessibilityLabel={`${formatCount(Math.ceil(remainingSeconds / 60), 'minute')} remaining`}
            style={[styles.ring, { width: size, height: size }]}>
            <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
                <Circle {...CIRCLE_PROPS} stroke={colors.outline} />
                <Circle
                    {...CIRCLE_PROPS}
                    stroke={colors.countdownRing}
                    strokeLinecap="round"
                    strokeDasharray={CIRCUMFERENCE}
                    strokeDashoffset={CIRCUMFERENCE * elapsedRatio}
                    transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
                />
            </Svg>
            <AppText variant="largeMetric">{formatCountdown(remainingSeconds)}</AppText>
            <AppText variant="caption">remaining</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
});
