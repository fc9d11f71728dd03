import { UNLOCK_MINUTES_OPTIONS, type Limits, type LocalDate, type Records, type UnlockMinutes } from './entities';
import { getDayStat } from './history';

export const MAX_DAILY_OPEN_LIMIT = 20;

export interface OpenAllowance {
    dailyOpenLimit: number;
    /** Exceeds `dailyOpenLimit` after the limit was lowered. */
    openCount: number;
    remainingOpenCount: number;
}

export function getRemainingOpenCount(dailyOpenLimit: number, openCount: number): number {
    return Math.max(0, dailyOpenLimit - openCount);
}

export function getOpenAllowance(records: Records, date: LocalDate): OpenAllowance {
    const { dailyOpenLimit } = records.blockConfig;
    const openCount = getDayStat(records.history, date).opens;
    return { dailyOpenLimit, openCount, remainingOpenCount: getRemainingOpenCount(dailyOpenLimit, openCount) };
}

export function assertUnlockMinutes(minutes: UnlockMinutes): void {
    if (!UNLOCK_MINUTES_OPTIONS.includes(minutes)) {
        throw new RangeError(`minutes must be one of ${UNLOCK_MINUTES_OPTIONS.join(', ')}; received ${minutes}`);
    }
}

export function setLimits(records: Records, { dailyOpenLimit, defaultUnlockMinutes }: Limits): Records {
    if (!Number.isInteger(dailyOpenLimit) || dailyOpenLimit < 0 || dailyOpenLimit > MAX_DAILY_OPEN_LIMIT) {
        throw new RangeError(
            `dailyOpenLimit must be an integer from 0 to ${MAX_DAILY_OPEN_LIMIT}; received ${dailyOpenLimit}`,
        );
    }
    assertUnlockMinutes(defaultUnlockMinutes);
    return { ...records, blockConfig: { ...records.blockConfig, dailyOpenLimit, defaultUnlockMinutes } };
}
