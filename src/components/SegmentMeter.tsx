import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { RADII } from '../theme/layout';

interface SegmentMeterProps {
    segmentCount: number;
    filledCount: number;
    /** The count at mount. The difference from `filledCount` is animated. */
    initialFilledCount?: number;
    height?: number;
}

const Segment = memo(
    ({ isFilled, isInitiallyFilled }: { isFilled: boolean; isInitiallyFilled: boolean }): ReactNode => {
        const { colors } = useTheme();
        const fillRatio = useAnimatedNumber(Number(isFilled), { initialValue: Number(isInitiallyFilled) });
        return (
            <View style={[styles.segment, { backgroundColor: colors.outline }]}>
                <Animated.View
                    style={[
                        styles.segment,
                        { backgroundColor: colors.primary, opacity: fillRatio, transform: [{ scaleX: fillRatio }] },
                    ]}
                />
            </View>
        );
    },
);

/** Decorative: text beside the meter gives the numbers. With no segments it shows one empty track. */
export function SegmentMeter({
    segmentCount,
    filledCount,
    initialFilledCount = filledCount,
    height = 8,
}: SegmentMeterProps): ReactNode {
    return (
        <View aria-hidden style={[styles.meter, segmentCount > 10 && styles.dense, { height }]}>
            {Array.from({ length: Math.max(1, segmentCount) }, (_, index) => (
                <Segment key={index} isFilled={index < filledCount} isInitiallyFilled={index < initialFilledCount} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { flexDirection: 'row', gap: 5 },
    dense: { gap: 3 },
    segment: { flex: 1, borderRadius: RADII.round, transformOrigin: 'left' },
});
