import { startOfDay } from 'date-fns/startOfDay';
import { MS_PER_MINUTE } from '../../src/domain/dates';
import type { Answers, Records } from '../../src/domain/entities';
import { addReflection, completeReflection } from '../../src/domain/reflection';
import { addEmergencyUnlock, addNormalUnlock, endActiveUnlock, expireElapsedUnlock } from '../../src/domain/unlock';

const MAX_EVENT_INTERVAL_MS = 97 * MS_PER_MINUTE;

export const EMERGENCY_REASON = 'My sister sent the clinic’s address in a DM';

export const SAMPLE_ANSWERS: Answers = {
    answer1: 'Two pages of the methods chapter',
    answer2: 'No, I just want a break',
};

export type TodayEvent = 'resist' | 'open' | 'emergency';

/** After `open` and `emergency`, the unlock is active. */
export function addEvent(records: Records, event: TodayEvent, eventId: string, time: Date): Records {
    const unlockId = `unlock-${eventId}`;
    if (event === 'emergency') {
        return addEmergencyUnlock(records, { id: unlockId, reason: EMERGENCY_REASON }, time).records;
    }
    const reflectionId = `reflection-${eventId}`;
    const pendingRecords = addReflection(records, SAMPLE_ANSWERS, reflectionId, time);
    if (event === 'resist') {
        return completeReflection(pendingRecords, reflectionId, 'resisted', time);
    }
    const minutes = records.blockConfig.defaultUnlockMinutes;
    return addNormalUnlock(pendingRecords, { id: unlockId, reflectionId, minutes }, time).records;
}

/** Spaces `events` evenly before `now`, within today. No unlock is active afterwards. */
export function addTodayEvents(records: Records, events: TodayEvent[], now: Date): Records {
    const elapsedMs = now.getTime() - startOfDay(now).getTime();
    const intervalMs = Math.min(MAX_EVENT_INTERVAL_MS, Math.floor(elapsedMs / (events.length + 1)));
    return events.reduce((current, event, index) => {
        const timeMs = now.getTime() - (events.length - index) * intervalMs;
        const updatedRecords = addEvent(current, event, String(index), new Date(timeMs));
        // Shortly after midnight an unlock outlasts the interval, and then ends as it would with "Lock now".
        return endActiveUnlock(expireElapsedUnlock(updatedRecords, new Date(timeMs + intervalMs)), 'cancelled');
    }, records);
}
