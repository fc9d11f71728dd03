import { createContext, useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GAP } from '../theme/layout';

/** Takes the view that the screen must keep scrolled into view, such as the focused field, or null for none. */
export const KeepVisibleContext = createContext<((view: View | null) => void) | null>(null);

export interface ScrollEdges {
    hasContentAbove: boolean;
    hasContentBelow: boolean;
}

interface ScreenScrollViewProps extends PropsWithChildren {
    contentStyle: StyleProp<ViewStyle>;
    onEdgesChange?(edges: ScrollEdges): void;
}

/** Scrolls to the view given through `KeepVisibleContext`, also when the keyboard opens or the content grows. */
export function ScreenScrollView({ contentStyle, onEdgesChange, children }: ScreenScrollViewProps): ReactNode {
    const scrollView = useRef<ScrollView>(null);
    const contentView = useRef<View>(null);
    const targetView = useRef<View | null>(null);
    const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });

    const keepVisible = useCallback((view: View | null) => {
        targetView.current = view;
        if (view === null || contentView.current === null) {
            return;
        }
        view.measureLayout(contentView.current, (_left, top, _width, height) => {
            const minOffset = top + height + GAP - metrics.current.viewportHeight;
            if (metrics.current.offset < minOffset) {
                scrollView.current?.scrollTo({ y: minOffset });
            }
        });
    }, []);

    function updateMetrics(changes: Partial<typeof metrics.current>): void {
        const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
        onEdgesChange?.({
            hasContentAbove: offset > 1,
            hasContentBelow: offset + viewportHeight < contentHeight - GAP,
        });
    }

    function handleResize(changes: Partial<typeof metrics.current>): void {
        updateMetrics(changes);
        keepVisible(targetView.current);
    }

    return (
        <ScrollView
            ref={scrollView}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset.y })}
            onLayout={event => handleResize({ viewportHeight: event.nativeEvent.layout.height })}
            onContentSizeChange={(_width, contentHeight) => handleResize({ contentHeight })}>
            <View ref={contentView} collapsable={false} style={[styles.grow, contentStyle]}>
                <KeepVisibleContext value={keepVisible}>{children}</KeepVisibleContext>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
});
