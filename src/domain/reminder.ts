import { addLocalDays, getLocalDate, parseLocalDate } from './dates';
import type { Records } from './entities';
import { getEffortLevel } from './history';

// iOS keeps at most 64 pending notifications. Every foreground extends the schedule.
const SCHEDULED_DAY_COUNT = 30;

/** The upcoming reminder times, without the dates whose effort is set. Empty when the reminder is off. */
export function listReminderTimes({ settings, history }: Records, now: Date): Date[] {
    if (!settings.reminderEnabled) {
        return [];
    }
    const today = getLocalDate(now);
    return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addLocalDays(today, index))
        .filter(date => getEffortLevel(history, date) === null)
        .map(date => parseLocalDate(date, settings.reminderTime))
        .filter(time => time > now);
}
