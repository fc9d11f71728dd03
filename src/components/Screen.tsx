import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeProvider';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { DURATIONS_MS, GAP, HEADER_HEIGHT, layoutStyles, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/layout';
import { LandscapeBackdrop } from './LandscapeBackdrop';
import { ScreenScrollView, type ScrollEdges } from './ScreenScrollView';

// A taller footer, as with large text on a small phone, would leave too little room. It scrolls with the content.
const MAX_PINNED_FOOTER_RATIO = 0.42;

interface ScreenProps extends PropsWithChildren {
    headerStart?: ReactNode;
    headerEnd?: ReactNode;
    /** Draws the illustration behind the header. The content starts where it fades out. */
    hasLandscape?: boolean;
    footer?: ReactNode;
    /** The footer's last line. It is hidden while the keyboard is open. */
    footerLink?: ReactNode;
}

/** A fixed header, scrolling content and a footer, clear of the safe areas and the keyboard. */
export function Screen({ headerStart, headerEnd, hasLandscape, footer, footerLink, children }: ScreenProps): ReactNode {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const window = useWindowDimensions();
    const isKeyboardVisible = useIsKeyboardVisible();
    const [isFooterPinned, setIsFooterPinned] = useState(true);
    const [hasContentAbove, setHasContentAbove] = useState(false);
    const [hasContentBelow, setHasContentBelow] = useState(false);
    const headerOpacity = useAnimatedNumber(hasContentAbove ? 1 : 0, { durationMs: DURATIONS_MS.short });
    const bottomInset = isKeyboardVisible ? GAP : Math.max(insets.bottom, GAP);
    const hasPinnedFooter = Boolean(footer) && isFooterPinned;

    function handleEdgesChange(edges: ScrollEdges): void {
        setHasContentAbove(edges.hasContentAbove);
        setHasContentBelow(edges.hasContentBelow);
    }

    const footerContent = footer && (
        <View
            style={styles.footerContent}
            onLayout={event =>
                setIsFooterPinned(event.nativeEvent.layout.height <= window.height * MAX_PINNED_FOOTER_RATIO)
            }>
            {footer}
            {!isKeyboardVisible && footerLink}
        </View>
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
            <View style={[styles.header, { paddingTop: insets.top }]}>
                <Animated.View
                    style={[
                        StyleSheet.absoluteFill,
                        styles.headerFill,
                        { opacity: headerOpacity, backgroundColor: colors.background, borderColor: colors.outline },
                    ]}
                />
                <View style={[styles.column, styles.headerRow]}>
                    {headerStart ?? <View />}
                    {headerEnd}
                </View>
            </View>
            <ScreenScrollView
                onEdgesChange={handleEdgesChange}
                contentStyle={[
                    styles.column,
                    { paddingTop: insets.top + HEADER_HEIGHT, paddingBottom: hasPinnedFooter ? GAP : bottomInset },
                ]}>
                {hasLandscape && <LandscapeBackdrop />}
                {children}
                {!isFooterPinned && footerContent}
            </ScreenScrollView>
            {hasPinnedFooter && (
                <View
                    style={[
                        styles.column,
                        styles.pinnedFooter,
                        {
                            paddingBottom: bottomInset,
                            borderColor: hasContentBelow ? colors.outline : colors.background,
                        },
                    ]}>
                    {footerContent}
                </View>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    column: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        gap: GAP,
        paddingHorizontal: SCREEN_MARGIN,
    },
    header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    headerFill: { borderBottomWidth: 1 },
    headerRow: {
        minHeight: HEADER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    footerContent: { marginTop: 'auto', gap: GAP },
    pinnedFooter: { paddingTop: GAP, borderTopWidth: 1 },
});
