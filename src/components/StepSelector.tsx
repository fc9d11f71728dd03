import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useServices } from '../context/StoreProvider';
import { AdjustableView } from './AdjustableView';

interface StepSelectorProps extends PropsWithChildren {
    accessibilityLabel: string;
    valueText: string;
    stepCount: number;
    selectedIndex: number | null;
    /** The distance of the first and the last step from the edges. */
    edgeInset: number;
    /** Called for each step that a drag passes. */
    onSelect(index: number): void;
    /** Called when a tap, a drag or a screen-reader action ends. */
    onCommit?(index: number): void;
    style?: StyleProp<ViewStyle>;
}

/** Selects one of `stepCount` evenly spaced steps by tap, horizontal drag or screen reader. `children` draw them. */
export function StepSelector({
    stepCount,
    selectedIndex,
    edgeInset,
    onSelect,
    onCommit,
    ...viewProps
}: StepSelectorProps): ReactNode {
    const { haptics } = useServices();
    const width = useRef(0);

    function getIndexAt(x: number): number {
        const ratio = (x - edgeInset) / (width.current - 2 * edgeInset);
        return Math.round(Math.min(1, Math.max(0, ratio)) * (stepCount - 1));
    }

    function selectIndex(index: number): void {
        if (index !== selectedIndex) {
            haptics.playFeedback('step');
            onSelect(index);
        }
    }

    function commitIndex(index: number): void {
        selectIndex(index);
        onCommit?.(index);
    }

    function finishGesture({ x, canceled }: { x: number; canceled: boolean }): void {
        const index = canceled ? selectedIndex : getIndexAt(x);
        if (index !== null) {
            commitIndex(index);
        }
    }

    // A mostly vertical drag fails the gesture and scrolls the screen.
    const panGesture = usePanGesture({
        activeOffsetX: [-6, 6],
        failOffsetY: [-12, 12],
        onUpdate: event => selectIndex(getIndexAt(event.x)),
        onDeactivate: finishGesture,
    });
    const tapGesture = useTapGesture({ maxDistance: 10, onDeactivate: finishGesture });
    const gesture = useCompetingGestures(panGesture, tapGesture);

    return (
        <GestureDetector gesture={gesture}>
            <AdjustableView
                {...viewProps}
                value={selectedIndex}
                maxValue={stepCount - 1}
                onAdjust={commitIndex}
                onLayout={event => {
                    width.current = event.nativeEvent.layout.width;
                }}
            />
        </GestureDetector>
    );
}
