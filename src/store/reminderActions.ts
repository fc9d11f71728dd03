import type { Settings } from '../domain/entities';
import { listReminderTimes } from '../domain/reminder';
import { NotificationPermissionError } from '../services/Reminders';
import type { AppStore } from './appStore';
import { saveSettings } from './settingsActions';

/** Brings the scheduled notifications in line with the records. */
export function syncReminder(store: AppStore): Promise<void> {
    const { reminders, clock } = store.services;
    return store.mutexes.reminders.runExclusive(async () => {
        const times = listReminderTimes(store.getState().records, clock.getNow());
        const reminderScheduleKey = times.map(time => time.getTime()).join();
        if (reminderScheduleKey === store.getState().reminderScheduleKey) {
            return;
        }
        store.setState({ reminderScheduleKey: null });
        await (times.length === 0 ? reminders.cancelReminder() : reminders.scheduleReminder(times));
        store.setState({ reminderScheduleKey });
    });
}

export async function saveReminder(
    store: AppStore,
    changes: Partial<Pick<Settings, 'reminderEnabled' | 'reminderTime'>>,
): Promise<void> {
    if (changes.reminderEnabled && !(await store.services.reminders.requestPermission())) {
        throw new NotificationPermissionError('reminderEnabled requires the notification permission');
    }
    await saveSettings(store, changes);
    await syncReminder(store);
}
