import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import { apiBaseUrl } from '../../app.json';
import type { HapticFeedback, Services } from '../services/Services';
import { createDeviceBilling } from './deviceBilling';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceLifecycle } from './deviceLifecycle';
import { createDeviceNetwork } from './deviceNetwork';
import { deviceReminders } from './deviceReminders';
import { deviceShield } from './deviceShield';
import { keychainTokenStore } from './keychainTokenStore';

const HAPTIC_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
    step: HapticFeedbackTypes.impactLight,
    resist: HapticFeedbackTypes.notificationSuccess,
    unlock: HapticFeedbackTypes.impactMedium,
};

export function createDeviceServices(): Services {
    return {
        shield: deviceShield,
        billing: createDeviceBilling(Platform.OS === 'ios' ? 'app_store' : 'google_play'),
        reminders: deviceReminders,
        tokenStore: keychainTokenStore,
        storage: createAsyncStorage('tarn'),
        clock: { getNow: () => new Date() },
        network: createDeviceNetwork(),
        lifecycle: deviceLifecycle,
        haptics: { playFeedback: feedback => trigger(HAPTIC_TYPES[feedback]) },
        DateTimePicker: DeviceDateTimePicker,
        apiBaseUrl,
    };
}
