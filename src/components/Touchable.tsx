import { useState, type ReactNode } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { DURATIONS_MS } from '../theme/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.6;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
    accessibilityLabel: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** The base of every control: it has a label and shows that it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
    const [isPressed, setIsPressed] = useState(false);
    const opacity = useAnimatedNumber(isPressed ? PRESSED_OPACITY : 1, {
        durationMs: isPressed ? 0 : DURATIONS_MS.short,
    });
    return (
        <AnimatedPressable
            accessibilityRole="button"
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={[style, { opacity }]}
            {...pressableProps}
        />
    );
}
