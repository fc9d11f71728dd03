import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentMeter } from '../../components/SegmentMeter';

const STEP_COUNT = 3;

export function OnboardingProgress({ stepNumber }: { stepNumber: number }): ReactNode {
    return (
        <View
            accessible
            accessibilityRole="progressbar"
            accessibilityLabel={`Step ${stepNumber} of ${STEP_COUNT}`}
            style={styles.progress}>
            <SegmentMeter
                segmentCount={STEP_COUNT}
                filledCount={stepNumber}
                initialFilledCount={stepNumber - 1}
                height={4}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { width: 120 },
});
