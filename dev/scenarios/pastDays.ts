import { addMinutes } from 'date-fns/addMinutes';
import { addLocalDays, getLocalDate, parseLocalDate } from '../../src/domain/dates';
import type { DayStat, EffortLevel, LocalDate, Records, Reflection } from '../../src/domain/entities';
import { listDayStats, setEffortLevel, updateDayStat } from '../../src/domain/history';
import { addReflection, getPendingReflection } from '../../src/domain/reflection';
import { RECLAIMED_MINUTES_PER_RESIST } from '../../src/domain/statistics';
import { SAMPLE_ANSWERS } from './todayEvents';

const PAST_REFLECTION_INTERVAL_MINUTES = 20;

export type PastDay = [resists: number, opens: number, screenMinutes: number | null, effort: EffortLevel | null];

/** The 40 days before today, oldest first. */
// prettier-ignore
export const ESTABLISHED_DAYS: PastDay[] = [
    // A streak of 6 days, then two days with opens and no resist.
    [7, 3, 88, 2], [6, 3, 81, 3], [0, 0, 76, null], [7, 3, 84, 2], [6, 2, 72, 3], [0, 0, 69, null], [7, 3, 78, 3],
    [6, 2, 66, 4], [0, 3, 85, 1], [0, 2, 74, 2],
    // A streak of 15 days, then one day with opens and no resist.
    [5, 3, 68, 3], [1, 3, 64, 2], [2, 3, 70, 3], [1, 2, 52, 3], [2, 3, 61, 2], [3, 2, 48, 4], [0, 0, 40, null],
    [2, 2, 46, 3], [3, 1, 33, 4], [2, 2, 41, 3], [4, 1, 30, 4], [3, 1, 27, 4], [2, 1, 31, 3], [3, 1, 24, 4],
    [4, 0, 18, 5], [0, 0, 14, null], [3, 1, 22, 3], [0, 2, 38, 1],
    // A streak of 11 days, which a resist today extends.
    [4, 1, 20, 3], [3, 0, 12, 4], [5, 0, 9, 5], [4, 1, 16, 3], [3, 0, 8, 4], [0, 0, 4, null], [4, 0, 6, 4],
    [5, 1, 14, 3], [3, 0, 5, 4], [4, 0, 3, 5], [5, 0, 4, 4], [4, 0, 2, 5],
];

/** `ESTABLISHED_DAYS` repeated backwards from yesterday. */
export function repeatEstablishedDays(dayCount: number): PastDay[] {
    const repetitionCount = Math.ceil(dayCount / ESTABLISHED_DAYS.length);
    return Array.from({ length: repetitionCount }, () => ESTABLISHED_DAYS)
        .flat()
        .slice(-dayCount);
}

export function mapScreenMinutes(
    days: PastDay[],
    mapMinutes: (minutes: number, index: number) => number | null,
): PastDay[] {
    return days.map(([resists, opens, minutes, effort], index) => [
        resists,
        opens,
        minutes === null ? null : mapMinutes(minutes, index),
        effort,
    ]);
}

function addPastDay(records: Records, date: LocalDate, [resists, opens, screenMinutes, effort]: PastDay): Records {
    const updatedRecords = updateDayStat(records, date, {
        resists,
        opens,
        reflectionDone: resists + opens > 0,
        blockedScreenMinutes: screenMinutes,
        reclaimedMinutes: resists * RECLAIMED_MINUTES_PER_RESIST,
    });
    return effort === null ? updatedRecords : setEffortLevel(updatedRecords, date, effort);
}

/** The last of `days` becomes yesterday. */
export function addPastDays(records: Records, days: PastDay[], today: LocalDate): Records {
    return days.reduce(
        (current, day, index) => addPastDay(current, addLocalDays(today, index - days.length), day),
        records,
    );
}

function getPastOutcome({ resists, opens }: DayStat, index: number): Reflection['outcome'] {
    if (index < resists) {
        return 'resisted';
    }
    return index < resists + opens ? 'opened' : 'abandoned';
}

/** Stores `dailyCount` reflections for each past day. Those beyond the day's resists and opens are abandoned. */
export function addPastReflections(records: Records, dailyCount: number, now: Date): Records {
    // `addReflection` copies all reflections on each call, so it builds one sample and the others are copies of that.
    const sample = getPendingReflection(addReflection(records, SAMPLE_ANSWERS, 'sample', now))!;
    const today = getLocalDate(now);
    const reflectionsById = { ...records.reflectionsById };
    for (const dayStat of listDayStats(records.history).filter(({ date }) => date < today)) {
        const firstTime = parseLocalDate(dayStat.date, '09:00');
        for (let index = 0; index < dailyCount; index += 1) {
            const id = `reflection-${dayStat.date}-${index}`;
            const createdAt = addMinutes(firstTime, index * PAST_REFLECTION_INTERVAL_MINUTES).toISOString();
            reflectionsById[id] = { ...sample, id, createdAt, outcome: getPastOutcome(dayStat, index) };
        }
    }
    return { ...records, reflectionsById };
}
