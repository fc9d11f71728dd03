import { listDatesThrough } from './dates';
import type { DayStat, History, LocalDate } from './entities';
import { getDayStat } from './history';

export const RECLAIMED_MINUTES_PER_RESIST = 15;
export const WINDOW_DAY_COUNT = 30;

/** One row for today and for each of the 29 dates before it, oldest first. */
export function listWindowDayStats(history: History, today: LocalDate): DayStat[] {
    return listDatesThrough(today, WINDOW_DAY_COUNT).map(date => getDayStat(history, date));
}

export function sumDayStats(dayStats: DayStat[], field: 'resists' | 'opens' | 'reclaimedMinutes'): number {
    return dayStats.reduce((total, dayStat) => total + dayStat[field], 0);
}

/** A whole percentage, rounded half up. Null without resists and opens. */
export function calculateResistancePercent(dayStats: DayStat[]): number | null {
    const resistCount = sumDayStats(dayStats, 'resists');
    const choiceCount = resistCount + sumDayStats(dayStats, 'opens');
    // Multiplying first keeps 23 of 40 at exactly 57.5; 23 / 40 * 100 is 57.49999999999999.
    return choiceCount === 0 ? null : Math.round((resistCount * 100) / choiceCount);
}

/** The mean over the days whose screen time is known. Null when there is none. */
export function calculateAverageScreenMinutes(dayStats: DayStat[]): number | null {
    const knownMinutes = dayStats.flatMap(dayStat => dayStat.blockedScreenMinutes ?? []);
    if (knownMinutes.length === 0) {
        return null;
    }
    return Math.round(knownMinutes.reduce((total, minutes) => total + minutes) / knownMinutes.length);
}

/**
 * The newest date with a stored screen time, which may have been read before that day ended, and all later dates.
 * Earlier totals are final, so a new app selection does not rewrite them.
 */
export function listUsageDatesToRead(history: History, today: LocalDate): LocalDate[] {
    const dayStats = listWindowDayStats(history, today);
    const newestKnownIndex = dayStats.map(dayStat => dayStat.blockedScreenMinutes !== null).lastIndexOf(true);
    return dayStats.slice(Math.max(0, newestKnownIndex)).map(dayStat => dayStat.date);
}
