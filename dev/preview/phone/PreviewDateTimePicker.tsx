import { useState, type ReactNode } from 'react';
import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';
import { useTheme } from '../../../src/context/ThemeProvider';
import { getLocalDate, getLocalTime, parseLocalDate } from '../../../src/domain/dates';
import type { DateTimePickerProps } from '../../../src/services/Services';
import { buildColorVariables } from '../buildColorVariables';

function PickerContent({ mode, title, value, minimumDate, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
    const { colors } = useTheme();
    const [text, setText] = useState(mode === 'date' ? getLocalDate(value) : getLocalTime(value));

    function confirmValue(): void {
        // The browser reports an incomplete value as empty. A system picker has no such state.
        if (text === '') {
            onCancel();
        } else {
            onConfirm(mode === 'date' ? parseLocalDate(text) : parseLocalDate(getLocalDate(value), text));
        }
    }

    return (
        <>
            <input
                className="date-time-input"
                style={buildColorVariables(colors)}
                type={mode}
                aria-label={title}
                value={text}
                min={minimumDate && getLocalDate(minimumDate)}
                max={mode === 'date' ? '9999-12-31' : undefined}
                onChange={event => setText(event.target.value)}
            />
            <Button label="Done" onPress={confirmValue} />
        </>
    );
}

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
    return (
        <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
            <PickerContent {...props} />
        </Sheet>
    );
}
