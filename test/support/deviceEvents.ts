import { fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/dates';
import type { FakeServices } from './createFakeServices';
import { dispatchEvent } from './nativeCallQueue';
import { querySheet } from './queries';

/** Time passes with the app in the foreground. The wall clock and the timers advance together. */
export function advanceMs({ clock }: FakeServices, durationMs: number): Promise<void> {
    clock.advanceMs(durationMs);
    return dispatchEvent(() => jest.advanceTimersByTime(durationMs));
}

/** Runs only the last clock tick of the interval. */
export function advanceMinutes(services: FakeServices, minutes: number): Promise<void> {
    services.clock.advanceMs(minutes * MS_PER_MINUTE - MS_PER_SECOND);
    return advanceMs(services, MS_PER_SECOND);
}

export function enterForeground({ lifecycle }: FakeServices): Promise<void> {
    return dispatchEvent(() => lifecycle.enterForeground());
}

/** The user taps the shield's button while the app is in the background. */
export function tapShield(services: FakeServices): Promise<void> {
    services.shield.requestReflection();
    return enterForeground(services);
}

/** Android sends Back to an open modal's `onRequestClose`, and otherwise to `BackHandler`. */
export function pressAndroidBack(): Promise<void> {
    const sheet = querySheet();
    return dispatchEvent(() =>
        sheet ? fireEvent(sheet, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress'),
    );
}
