import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { fieldStyles } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppState, useServices } from '../../context/StoreProvider';
import { useTheme } from '../../context/ThemeProvider';
import { getDaysLeft, getLocalDate, parseLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/entities';
import { formatCount, formatFullDate } from '../../domain/formatting';
import { validateDeadline } from '../../domain/validation';
import { layoutStyles } from '../../theme/layout';

interface DeadlineFieldProps {
    value: LocalDate;
    onChange(deadline: LocalDate): void;
}

export function DeadlineField({ value, onChange }: DeadlineFieldProps): ReactNode {
    const { colors } = useTheme();
    const { DateTimePicker } = useServices();
    const today = useAppState(state => state.today);
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const errorMessage = validateDeadline(value, today);
    const daysLeft = getDaysLeft(value, today);

    function confirmDate(date: Date): void {
        setIsPickerVisible(false);
        onChange(getLocalDate(date));
    }

    return (
        <View style={styles.field}>
            <AppText variant="overline">Deadline</AppText>
            <Touchable
                accessibilityLabel={`Deadline, ${formatFullDate(value)}`}
                accessibilityHint={errorMessage ?? undefined}
                onPress={() => setIsPickerVisible(true)}
                style={[
                    fieldStyles.box,
                    layoutStyles.spread,
                    {
                        backgroundColor: colors.surface,
                        borderColor: errorMessage ? colors.danger : colors.controlOutline,
                    },
                ]}>
                <View style={layoutStyles.inline}>
                    <Icon icon={Calendar} />
                    <AppText style={layoutStyles.shrink}>{formatFullDate(value)}</AppText>
                </View>
                {errorMessage === null && (
                    <AppText variant="caption">
                        {daysLeft === 0 ? 'today' : `in ${formatCount(daysLeft, 'day')}`}
                    </AppText>
                )}
            </Touchable>
            {errorMessage !== null && (
                <AppText variant="caption" color="danger">
                    {errorMessage}
                </AppText>
            )}
            <DateTimePicker
                isVisible={isPickerVisible}
                mode="date"
                title="Choose a deadline"
                value={parseLocalDate(errorMessage === null ? value : today)}
                minimumDate={parseLocalDate(today)}
                onConfirm={confirmDate}
                onCancel={() => setIsPickerVisible(false)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 8, marginTop: 12, marginBottom: 36 },
});
