import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/Services';

/** A test answers it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`, or with `'cancel'`. */
export function FakeDateTimePicker({ isVisible, ...props }: DateTimePickerProps): ReactNode {
    return isVisible ? <View testID="date-time-picker" {...props} /> : null;
}
