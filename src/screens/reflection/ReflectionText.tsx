import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, type Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { splitAroundPhrase } from '../../domain/text';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { DURATIONS_MS } from '../../theme/layout';
import { FONTS } from '../../theme/typography';

interface ReflectionTextProps {
    text: string;
    goalTitle: string;
    /** Uses the smaller body style, which keeps the links below the support message in view. */
    isPlain: boolean;
}

export function ReflectionText({ text, goalTitle, isPlain }: ReflectionTextProps): ReactNode {
    const textElement = useRef<Text>(null);
    const opacity = useAnimatedNumber(1, { initialValue: 0 });
    const hasFadedIn = useHasElapsed(DURATIONS_MS.long);
    const { before, match, after } = splitAroundPhrase(text, goalTitle);

    useEffect(() => {
        // A screen reader cannot focus an element that is still transparent.
        if (hasFadedIn && textElement.current) {
            AccessibilityInfo.sendAccessibilityEvent(textElement.current, 'focus');
        }
    }, [hasFadedIn]);

    return (
        <Animated.View style={{ opacity }}>
            <AppText ref={textElement} variant={isPlain ? 'body' : 'prose'} testID="reflection-text">
                {before}
                {isPlain ? (
                    match
                ) : (
                    <AppText variant="prose" color="primary" style={styles.goalTitle}>
                        {match}
                    </AppText>
                )}
                {after}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    goalTitle: { fontFamily: FONTS.serifItalic },
});
