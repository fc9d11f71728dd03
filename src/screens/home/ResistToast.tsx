import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { RECLAIMED_MINUTES_PER_RESIST } from '../../domain/statistics';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/layout';

const VISIBLE_DURATION_MS = 5000;
const TITLE = `${RECLAIMED_MINUTES_PER_RESIST} minutes reclaimed`;

export function ResistToast(): ReactNode {
    const insets = useSafeAreaInsets();
    const [isVisible, setIsVisible] = useState(true);
    const opacity = useAnimatedNumber(Number(isVisible), { initialValue: 0 });

    useAnnouncement(TITLE);
    useEffect(() => {
        const timer = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Animated.View aria-hidden={!isVisible} style={[styles.toast, { top: insets.top, opacity }]}>
            <Banner
                tone="primary"
                icon={CircleCheck}
                title={TITLE}
                message="You chose your goal. That time is yours."
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        marginTop: 62,
        paddingHorizontal: SCREEN_MARGIN,
        pointerEvents: 'none',
    },
});
