import { fireEvent, screen } from '@testing-library/react-native';
import { dispatchEvent, waitUntilIdle } from './nativeCallQueue';
import { getAdjustable, getButton } from './queries';

export function pressButton(name: string | RegExp): Promise<void> {
    return dispatchEvent(() => fireEvent.press(getButton(name)));
}

/** The second tap arrives before any native call of the first one has returned. */
export async function doublePressButton(name: string | RegExp): Promise<void> {
    const button = getButton(name);
    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilIdle();
}

export function selectRadio(name: string | RegExp): Promise<void> {
    return dispatchEvent(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function setSwitch(name: string, isOn: boolean): Promise<void> {
    return dispatchEvent(() => fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn));
}

/** Replaces the field's text. */
export function typeText(label: string, text: string): Promise<void> {
    return dispatchEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Answers `FakeDateTimePicker`. `localTime` has no offset. */
export function confirmPicker(localTime: string): Promise<void> {
    return dispatchEvent(() => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(localTime)));
}

/** A screen reader's swipe up or down. */
export function adjustValue(name: string | RegExp, actionName: 'increment' | 'decrement'): Promise<void> {
    return dispatchEvent(() => fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } }));
}
