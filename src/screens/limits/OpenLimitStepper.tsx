import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AdjustableView } from '../../components/AdjustableView';
import { AppText } from '../../components/AppText';
import { RoundButton } from '../../components/RoundButton';
import { useServices } from '../../context/StoreProvider';
import { MAX_DAILY_OPEN_LIMIT } from '../../domain/dailyLimit';

const DRAG_DISTANCE_PER_STEP = 20;

interface OpenLimitStepperProps {
    value: number;
    onChange(value: number): void;
}

/** The buttons change the limit by one; dragging the number sideways changes it quickly. */
export function OpenLimitStepper({ value, onChange }: OpenLimitStepperProps): ReactNode {
    const { haptics } = useServices();
    const dragStartValue = useRef(value);
    const unit = value === 1 ? 'open a day' : 'opens a day';

    function changeValue(requestedValue: number): void {
        const nextValue = Math.min(MAX_DAILY_OPEN_LIMIT, Math.max(0, requestedValue));
        if (nextValue !== value) {
            haptics.playFeedback('step');
            onChange(nextValue);
        }
    }

    const dragGesture = usePanGesture({
        activeOffsetX: [-8, 8],
        failOffsetY: [-12, 12],
        onActivate: () => {
            dragStartValue.current = value;
        },
        onUpdate: event =>
            changeValue(dragStartValue.current + Math.round(event.translationX / DRAG_DISTANCE_PER_STEP)),
    });

    return (
        <View style={styles.stepper}>
            <RoundButton
                isLarge
                icon={Minus}
                accessibilityLabel="Fewer opens"
                disabledReason={value === 0 ? 'The lowest limit is 0' : undefined}
                onPress={() => changeValue(value - 1)}
            />
            <View style={styles.value}>
                <GestureDetector gesture={dragGesture}>
                    <AdjustableView
                        accessibilityLabel="Daily open limit"
                        value={value}
                        maxValue={MAX_DAILY_OPEN_LIMIT}
                        valueText={`${value} ${unit}`}
                        onAdjust={changeValue}>
                        <AppText variant="largeMetric" isCentered>
                            {value}
                        </AppText>
                        <AppText variant="caption" isCentered>
                            {unit}
                        </AppText>
                    </AdjustableView>
                </GestureDetector>
            </View>
            <RoundButton
                isLarge
                icon={Plus}
                accessibilityLabel="More opens"
                disabledReason={
                    value === MAX_DAILY_OPEN_LIMIT ? `The highest limit is ${MAX_DAILY_OPEN_LIMIT}` : undefined
                }
                onPress={() => changeValue(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingTop: 4, paddingBottom: 8 },
    value: { flex: 1, maxWidth: 164 },
});
