import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/StoreProvider';
import { useTheme } from '../context/ThemeProvider';
import { UNLOCK_MINUTES_OPTIONS, type UnlockMinutes } from '../domain/entities';
import { RADII } from '../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface UnlockLengthPickerProps {
    value: UnlockMinutes;
    onChange(minutes: UnlockMinutes): void;
}

export function UnlockLengthPicker({ value, onChange }: UnlockLengthPickerProps): ReactNode {
    const { colors } = useTheme();
    const { haptics } = useServices();

    function selectMinutes(minutes: UnlockMinutes): void {
        haptics.playFeedback('step');
        onChange(minutes);
    }

    return (
        <View accessibilityRole="radiogroup" accessibilityLabel="Unlock length" style={styles.options}>
            {UNLOCK_MINUTES_OPTIONS.map(minutes => {
                const isSelected = minutes === value;
                const textColor = isSelected ? 'onPrimary' : 'textPrimary';
                return (
                    <Touchable
                        key={minutes}
                        accessibilityRole="radio"
                        accessibilityLabel={`${minutes} minutes`}
                        aria-checked={isSelected}
                        hitSlop={3}
                        onPress={() => selectMinutes(minutes)}
                        style={[
                            styles.option,
                            { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
                        ]}>
                        <AppText variant="heading" color={textColor} style={styles.number}>
                            {minutes}
                        </AppText>
                        <AppText variant="caption" color={textColor}>
                            min
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    option: { flexGrow: 1, minWidth: 44, alignItems: 'center', paddingVertical: 8, borderRadius: RADII.control },
    number: { fontSize: 18 },
});
