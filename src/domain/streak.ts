import type { DayStat, LocalDate } from './entities';

export interface Streak {
    firstDate: LocalDate;
    lastDate: LocalDate;
    /** Days with at least one resist. Days without any choice lie inside a streak and are not counted. */
    dayCount: number;
}

export interface StreakSummary {
    /** Newest first. */
    streaks: Streak[];
    currentStreak: Streak | null;
    bestDayCount: number;
}

/** Such a day ends a streak once the day is over. */
function hasOpensWithoutResist(dayStat: DayStat): boolean {
    return dayStat.opens > 0 && dayStat.resists === 0;
}

/**
 * `dayStats` is in date order. Opens are not compared with the limit: it was enforced when each open was granted, and
 * lowering it later must not end a streak.
 */
export function calculateStreaks(dayStats: DayStat[], today: LocalDate): StreakSummary {
    const streaks: Streak[] = [];
    let currentStreak: Streak | null = null;
    for (const dayStat of dayStats) {
        if (dayStat.resists > 0) {
            if (currentStreak === null) {
                currentStreak = { firstDate: dayStat.date, lastDate: dayStat.date, dayCount: 0 };
                streaks.push(currentStreak);
            }
            currentStreak.lastDate = dayStat.date;
            currentStreak.dayCount += 1;
        } else if (hasOpensWithoutResist(dayStat) && dayStat.date < today) {
            currentStreak = null;
        }
    }
    return {
        streaks: streaks.reverse(),
        currentStreak,
        bestDayCount: Math.max(0, ...streaks.map(streak => streak.dayCount)),
    };
}
