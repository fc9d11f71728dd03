/** The daily effort reminder, as dated local notifications. */
export interface Reminders {
    /** Resolves whether notifications are allowed, after prompting if the system still permits a prompt. */
    requestPermission(): Promise<boolean>;
    /** Replaces the schedule with one notification at each of `times`. */
    scheduleReminder(times: Date[]): Promise<void>;
    cancelReminder(): Promise<void>;
}

export class NotificationPermissionError extends Error {
    name = 'NotificationPermissionError';
}
