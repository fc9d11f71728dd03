import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { LocalDate, LocalMonth, LocalTime } from './entities';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;

export function getLocalDate(instant: Date): LocalDate {
    return lightFormat(instant, 'yyyy-MM-dd');
}

export function getLocalTime(instant: Date): LocalTime {
    return lightFormat(instant, 'HH:mm');
}

export function getLocalMonth(date: LocalDate): LocalMonth {
    return date.slice(0, 7);
}

export function parseLocalDate(date: LocalDate, time: LocalTime = '00:00'): Date {
    return parseISO(`${date}T${time}`);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
    return getLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** The `dayCount` dates that end with `lastDate`, oldest first. */
export function listDatesThrough(lastDate: LocalDate, dayCount: number): LocalDate[] {
    return Array.from({ length: dayCount }, (_, index) => addLocalDays(lastDate, index + 1 - dayCount));
}

/** Negative when `deadline` has passed. */
export function getDaysLeft(deadline: LocalDate, today: LocalDate): number {
    return differenceInCalendarDays(parseLocalDate(deadline), parseLocalDate(today));
}

export function getMinutesUntilMidnight(now: Date): number {
    return Math.ceil((startOfDay(addDays(now, 1)).getTime() - now.getTime()) / MS_PER_MINUTE);
}
