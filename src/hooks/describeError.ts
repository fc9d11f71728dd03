import { ApiError } from '../api/http';
import {
    BlockingOffError,
    DailyLimitError,
    EmergencyUsedError,
    ReflectionNotPendingError,
    UnlockActiveError,
} from '../domain/errors';
import { StoreUnavailable } from '../services/Billing';
import { NotificationPermissionError } from '../services/Reminders';
import { ShieldError, type ShieldErrorCode } from '../services/ShieldController';
import { StorageError } from '../storage/format';

const SHIELD_MESSAGES: Record<ShieldErrorCode, string> = {
    permission_denied: 'Blocking needs screen-time access. Allow it, then try again.',
    invalid_selection: 'Your phone no longer recognizes the apps you picked. Choose them again.',
    too_many_apps: 'Your phone can block up to 50 single apps. Pick fewer, or pick whole categories.',
    schedule_failed: 'Your phone couldn’t set the timer that locks your apps again. Try again.',
    storage_failed: 'Your phone couldn’t save the change to blocking. Try again.',
    unavailable: 'Your phone didn’t respond. Try again.',
};

const MESSAGES_BY_ERROR_CLASS: [new (message: string) => Error, string][] = [
    [StorageError, 'Tarn couldn’t save that. Check that your phone has free space, then try again.'],
    [ApiError, 'Tarn couldn’t reach its server. Check your connection, then try again.'],
    [StoreUnavailable, "Can't reach the store, try again"],
    [
        NotificationPermissionError,
        'Notifications are off for Tarn. Allow them in your phone’s settings, then try again.',
    ],
    [DailyLimitError, 'Daily limit reached'],
    [EmergencyUsedError, 'You have already used emergency access today.'],
    [UnlockActiveError, 'Your apps are already unlocked.'],
    [BlockingOffError, 'Blocking is off, so your apps already open freely.'],
    [ReflectionNotPendingError, 'This reflection has already ended.'],
];

/** The text that the user sees for a failed action. */
export function describeError(error: unknown): string {
    if (error instanceof ShieldError) {
        return SHIELD_MESSAGES[error.code];
    }
    if (error instanceof ApiError && error.code === 'throttled') {
        return 'That was a lot in a short time. Try again later.';
    }
    const match = MESSAGES_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass);
    return match?.[1] ?? 'Something went wrong. Try again.';
}
