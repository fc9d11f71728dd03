import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { DURATIONS_MS } from '../theme/layout';

interface AnimationOptions {
    /** The value at mount. Set it for an entrance animation. */
    initialValue?: number;
    durationMs?: number;
}

/** Follows `targetValue` on the native driver. With reduced motion it changes at once. */
export function useAnimatedNumber(
    targetValue: number,
    { initialValue = targetValue, durationMs = DURATIONS_MS.long }: AnimationOptions = {},
): Animated.Value {
    const { isMotionReduced } = useTheme();
    const [animatedValue] = useState(() => new Animated.Value(initialValue));
    const previousTargetValue = useRef(initialValue);

    useEffect(() => {
        if (previousTargetValue.current === targetValue) {
            return;
        }
        previousTargetValue.current = targetValue;
        Animated.timing(animatedValue, {
            toValue: targetValue,
            duration: isMotionReduced ? 0 : durationMs,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        }).start();
    }, [animatedValue, targetValue, durationMs, isMotionReduced]);

    return animatedValue;
}
