import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../context/ThemeProvider';
import type { DateTimePickerProps } from '../services/Services';
import { logFailure } from '../store/logFailure';

function AndroidPicker({ isVisible, mode, value, minimumDate, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
    // The library's component reopens the dialog whenever a callback changes, which discards the user's selection.
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value,
            minimumDate,
            onValueChange: (_event, date) => onConfirm(date),
            onDismiss: onCancel,
            onError: onCancel,
        }),
    );
    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }
        openDialog();
        // The dialog belongs to the activity, so it would stay above the screen that a tap on the shield opens.
        return () => {
            DateTimePickerAndroid.dismiss(mode).catch(logFailure);
        };
    }, [isVisible, mode]);
    return null;
}

function IosPickerContent({ mode, value, minimumDate, onConfirm }: DateTimePickerProps): ReactNode {
    const { colors } = useTheme();
    const [selectedValue, setSelectedValue] = useState(value);
    return (
        <>
            <SystemPicker
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={selectedValue}
                minimumDate={minimumDate}
                accentColor={colors.primary}
                onValueChange={(_event, date) => setSelectedValue(date)}
                style={styles.picker}
            />
            <Button label="Done" onPress={() => onConfirm(selectedValue)} />
        </>
    );
}

function IosPicker(props: DateTimePickerProps): ReactNode {
    return (
        <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
            <IosPickerContent {...props} />
        </Sheet>
    );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
