import { assertUnlockMinutes, getOpenAllowance } from './dailyLimit';
import { getLocalDate, MS_PER_MINUTE } from './dates';
import type { LocalDate, Records, Unlock, UnlockMinutes } from './entities';
import { DailyLimitError, EmergencyUsedError, UnlockActiveError } from './errors';
import { getDayStat, updateDayStat } from './history';
import { abandonPendingReflection, completeReflection } from './reflection';
import { parseText } from './validation';

export const EMERGENCY_UNLOCK_MINUTES = 10;

type UnlockFields = Pick<Unlock, 'id' | 'reflectionId' | 'kind' | 'reason' | 'minutes'>;

export interface UnlockGrant {
    /** The records with `unlock` added and counted. */
    records: Records;
    unlock: Unlock;
}

function isActive(unlock: Unlock): boolean {
    return unlock.state === 'active';
}

export function listUnlocks(records: Records, date: LocalDate): Unlock[] {
    return records.unlocksByDate[date] ?? [];
}

export function setUnlocks(records: Records, date: LocalDate, unlocks: Unlock[]): Records {
    return { ...records, unlocksByDate: { ...records.unlocksByDate, [date]: unlocks } };
}

export function getActiveUnlock(records: Records): Unlock | null {
    return Object.values(records.unlocksByDate).flat().find(isActive) ?? null;
}

/** The local date on which the active unlock started, which can be before or after today. */
export function getActiveUnlockDate(records: Records): LocalDate | null {
    return Object.keys(records.unlocksByDate).find(date => listUnlocks(records, date).some(isActive)) ?? null;
}

function assertNoActiveUnlock(records: Records): void {
    const activeUnlock = getActiveUnlock(records);
    if (activeUnlock) {
        throw new UnlockActiveError(`Unlock ${activeUnlock.id} is active until ${activeUnlock.endsAt}`);
    }
}

function addUnlock(records: Records, fields: UnlockFields, now: Date): UnlockGrant {
    const today = getLocalDate(now);
    const endsAt = new Date(now.getTime() + fields.minutes * MS_PER_MINUTE).toISOString();
    const unlock: Unlock = { ...fields, startedAt: now.toISOString(), endsAt, state: 'active' };
    return { records: setUnlocks(records, today, [...listUnlocks(records, today), unlock]), unlock };
}

export function addNormalUnlock(
    records: Records,
    fields: { id: string; reflectionId: string; minutes: UnlockMinutes },
    now: Date,
): UnlockGrant {
    assertUnlockMinutes(fields.minutes);
    assertNoActiveUnlock(records);
    const { dailyOpenLimit, openCount, remainingOpenCount } = getOpenAllowance(records, getLocalDate(now));
    if (remainingOpenCount === 0) {
        throw new DailyLimitError(`opens must be below dailyOpenLimit ${dailyOpenLimit}; received ${openCount}`);
    }
    const completedRecords = completeReflection(records, fields.reflectionId, 'opened', now);
    return addUnlock(completedRecords, { ...fields, kind: 'normal', reason: null }, now);
}

export function addEmergencyUnlock(records: Records, fields: { id: string; reason: string }, now: Date): UnlockGrant {
    const reason = parseText(fields.reason, 'reason');
    assertNoActiveUnlock(records);
    const today = getLocalDate(now);
    if (getDayStat(records.history, today).emergencyUsed) {
        throw new EmergencyUsedError(`emergencyUsed is already true for ${today}`);
    }
    return addUnlock(
        updateDayStat(abandonPendingReflection(records), today, { emergencyUsed: true }),
        { id: fields.id, reflectionId: null, kind: 'emergency', reason, minutes: EMERGENCY_UNLOCK_MINUTES },
        now,
    );
}

export function endActiveUnlock(records: Records, state: 'expired' | 'cancelled'): Records {
    const date = getActiveUnlockDate(records);
    if (date === null) {
        return records;
    }
    const unlocks = listUnlocks(records, date).map(unlock => (isActive(unlock) ? { ...unlock, state } : unlock));
    return setUnlocks(records, date, unlocks);
}

export function expireElapsedUnlock(records: Records, now: Date): Records {
    const unlock = getActiveUnlock(records);
    return unlock && Date.parse(unlock.endsAt) <= now.getTime() ? endActiveUnlock(records, 'expired') : records;
}
