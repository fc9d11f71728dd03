import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends ViewProps {
    accessibilityLabel: string;
    /** An integer from 0 to `maxValue`, or null when unset. */
    value: number | null;
    maxValue: number;
    valueText: string;
    onAdjust(value: number): void;
}

/** One screen-reader element whose value changes with the increment and decrement actions. */
export function AdjustableView({ value, maxValue, valueText, onAdjust, ...viewProps }: AdjustableViewProps): ReactNode {
    function adjustValue(step: number): void {
        onAdjust(value === null ? 0 : Math.min(maxValue, Math.max(0, value + step)));
    }

    return (
        <View
            {...viewProps}
            accessible
            accessibilityRole="adjustable"
            accessibilityValue={{ min: 0, max: maxValue, now: value ?? 0, text: valueText }}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={event => adjustValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
        />
    );
}
