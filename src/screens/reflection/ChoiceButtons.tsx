import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { DURATIONS_MS, GAP } from '../../theme/layout';
import { UnlockLengthForm } from './UnlockLengthForm';

interface ChoiceButtonsProps {
    reflectionId: string;
    openDisabledReason?: string;
    onResist(): Promise<void>;
}

export function ChoiceButtons({ reflectionId, openDisabledReason, onResist }: ChoiceButtonsProps): ReactNode {
    // These buttons replace the submit button. The second tap of a double tap must not choose before the text shows.
    const hasTextAppeared = useHasElapsed(DURATIONS_MS.long);
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const closePicker = (): void => setIsPickerVisible(false);
    return (
        <View pointerEvents={hasTextAppeared ? 'auto' : 'none'} style={styles.buttons}>
            <Button label="Get back" onPress={onResist} />
            <Button
                label="Open anyway"
                variant="secondary"
                disabledReason={openDisabledReason}
                onPress={() => setIsPickerVisible(true)}
            />
            <Sheet
                isVisible={isPickerVisible}
                title="For how long?"
                subtitle="Unlocks all your blocked apps."
                onClose={closePicker}>
                <UnlockLengthForm reflectionId={reflectionId} onCancel={closePicker} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { gap: GAP },
});
