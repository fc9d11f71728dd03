import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { DURATIONS_MS, GAP } from '../../theme/layout';

interface ChoiceButtonsProps {
    openDisabledReason?: string;
    onResist(): Promise<void>;
    onOpen(): void;
}

export function ChoiceButtons({ openDisabledReason, onResist, onOpen }: ChoiceButtonsProps): ReactNode {
    // These buttons replace the submit button. The second tap of a double tap must not choose before the text shows.
    const hasTextAppeared = useHasElapsed(DURATIONS_MS.long);
    return (
        <View pointerEvents={hasTextAppeared ? 'auto' : 'none'} style={styles.buttons}>
            <Button label="Get back" onPress={onResist} />
            <Button label="Open anyway" variant="secondary" disabledReason={openDisabledReason} onPress={onOpen} />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { gap: GAP },
});
