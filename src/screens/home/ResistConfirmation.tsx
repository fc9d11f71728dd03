import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeProvider';
import { RECLAIMED_MINUTES_PER_RESIST } from '../../domain/statistics';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { layoutStyles, RADII } from '../../theme/layout';

const VISIBLE_DURATION_MS = 6000;
const MESSAGE = `${RECLAIMED_MINUTES_PER_RESIST} minutes reclaimed`;

/** Confirms a resist for a few seconds, then renders `children` instead. */
export function ResistConfirmation({ children }: PropsWithChildren): ReactNode {
    const { colors } = useTheme();
    const hasElapsed = useHasElapsed(VISIBLE_DURATION_MS);
    const scale = useAnimatedNumber(1, { initialValue: 0.8 });

    useAnnouncement(MESSAGE);

    if (hasElapsed) {
        return children;
    }
    return (
        <Animated.View
            style={[
                layoutStyles.inline,
                styles.confirmation,
                { backgroundColor: colors.primary, transform: [{ scale }] },
            ]}>
            <Icon icon={CircleCheck} size={14} color="onPrimary" />
            <AppText variant="link" color="onPrimary" style={layoutStyles.shrink}>
                {MESSAGE}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    confirmation: { gap: 5, paddingLeft: 10, paddingRight: 11, paddingVertical: 8, borderRadius: RADII.sheet },
});
