import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand/react';
import { useTheme } from '../context/ThemeProvider';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { DURATIONS_MS, GAP, MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN } from '../theme/layout';
import { AppText } from './AppText';
import { ScreenScrollView } from './ScreenScrollView';

const ENTRANCE_OFFSET = 160;
const DISMISS_DISTANCE = 70;
const BACK_SWIPE_AREA = { left: 0, width: SCREEN_MARGIN };

// iOS presents one modal at a time, and keeps its content mounted until the dismissal has ended.
const useMountedSheetId = create<string | null>(() => null);

export interface SheetControlProps {
    isVisible: boolean;
    onClose(): void;
}

interface SheetProps extends SheetControlProps, PropsWithChildren {
    title: string;
    subtitle?: string;
}

function SheetPanel({ sheetId, title, subtitle, onClose, children }: SheetProps & { sheetId: string }): ReactNode {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const translateY = useAnimatedNumber(0, { initialValue: ENTRANCE_OFFSET });

    useEffect(() => Keyboard.dismiss(), []);
    useEffect(() => {
        useMountedSheetId.setState(sheetId);
        return () => useMountedSheetId.setState(null);
    }, [sheetId]);

    function finishDrag(distance: number): void {
        if (distance > DISMISS_DISTANCE) {
            onClose();
        } else {
            Animated.timing(translateY, { toValue: 0, duration: DURATIONS_MS.short, useNativeDriver: true }).start();
        }
    }

    const dragGesture = usePanGesture({
        activeOffsetY: 8,
        onUpdate: event => translateY.setValue(Math.max(0, event.translationY)),
        onDeactivate: event => finishDrag(event.translationY),
    });
    const backSwipeGesture = usePanGesture({
        hitSlop: BACK_SWIPE_AREA,
        activeOffsetX: 16,
        onDeactivate: event => finishDrag(event.translationX),
    });

    return (
        <GestureDetector gesture={backSwipeGesture}>
            <View
                onAccessibilityEscape={onClose}
                style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + GAP }]}>
                <Pressable
                    accessibilityRole="button"
                    accessibilityLabel="Dismiss"
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
                <Animated.View style={[styles.panel, { backgroundColor: colors.surface, transform: [{ translateY }] }]}>
                    <GestureDetector gesture={dragGesture}>
                        <View style={styles.header}>
                            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
                            <AppText variant="title" accessibilityRole="header">
                                {title}
                            </AppText>
                            {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
                        </View>
                    </GestureDetector>
                    <ScreenScrollView contentStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, GAP) }]}>
                        {children}
                    </ScreenScrollView>
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

/** A bottom sheet. `children` mount each time it opens, so their state starts fresh. */
export function Sheet(props: SheetProps): ReactNode {
    const { isVisible, title, onClose } = props;
    const navigation = useAppNavigation();
    const sheetId = useId();
    const isOtherSheetMounted = useMountedSheetId(mountedId => mountedId !== null && mountedId !== sheetId);

    // A modal would stay above the screen that a tap on the shield opens.
    useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

    return (
        <Modal
            visible={isVisible && !isOtherSheetMounted}
            aria-label={title}
            animationType="fade"
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}>
            <GestureHandlerRootView>
                <SheetPanel {...props} sheetId={sheetId} />
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    panel: {
        flexShrink: 1,
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
    },
    header: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
    handle: { width: 36, height: 4, alignSelf: 'center', marginTop: 8, marginBottom: 14, borderRadius: RADII.round },
    content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN },
});
