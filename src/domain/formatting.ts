import type { OpenAllowance } from './dailyLimit';
import { getDaysLeft, getMinutesUntilMidnight, parseLocalDate } from './dates';
import type { AppSelection, LocalDate } from './entities';

const MAX_DAY_DISTANCE_WITHOUT_YEAR = 180;
// Creating a formatter is slow, and selectors format a time at every clock tick.
const CLOCK_TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const DATE_WITH_YEAR_FORMAT = new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'short', day: 'numeric' });

export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

export function formatDaysLeft(deadline: LocalDate, today: LocalDate): string {
    const daysLeft = getDaysLeft(deadline, today);
    if (daysLeft < 0) {
        return 'Deadline passed';
    }
    return daysLeft === 0 ? 'Due today' : `${formatCount(daysLeft, 'day')} left`;
}

export function formatOpensLeft(remainingOpenCount: number): string {
    return remainingOpenCount === 0 ? 'No opens left' : `${formatCount(remainingOpenCount, 'open')} left`;
}

export function formatOpensUsed({ openCount, dailyOpenLimit }: OpenAllowance): string {
    return `${openCount} of ${dailyOpenLimit} used`;
}

/** "6 apps and 1 category". An empty selection gives an empty string. */
export function formatSelection({ appCount, categoryCount }: Omit<AppSelection, 'appTokens'>): string {
    return [
        appCount > 0 && formatCount(appCount, 'app'),
        categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
    ]
        .filter(Boolean)
        .join(' and ');
}

/** Hours with one decimal, rounded half up. `toFixed` alone rounds the binary approximation instead. */
export function formatReclaimedHours(minutes: number): string {
    return (Math.round(minutes / 6) / 10).toFixed(1);
}

/** "2 h 19 min", "2 h" or "19 min". */
export function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
        return `${minutes} min`;
    }
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatTimeUntilMidnight(now: Date): string {
    return formatDuration(getMinutesUntilMidnight(now));
}

/** "9:52". */
export function formatCountdown(totalSeconds: number): string {
    return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "9:51 PM" or "21:51", by the device's locale. */
export function formatClockTime(instant: Date): string {
    return CLOCK_TIME_FORMAT.format(instant);
}

/** "February 8, 2027". */
export function formatFullDate(date: LocalDate): string {
    return parseLocalDate(date).toLocaleDateString(undefined, { year: 'numeric', month: 'long', day: 'numeric' });
}

/** "Feb 8", with the year when `date` is far enough from `today` to be ambiguous. */
export function formatDate(date: LocalDate, today: LocalDate): string {
    const needsYear = Math.abs(getDaysLeft(date, today)) > MAX_DAY_DISTANCE_WITHOUT_YEAR;
    return (needsYear ? DATE_WITH_YEAR_FORMAT : DATE_FORMAT).format(parseLocalDate(date));
}
