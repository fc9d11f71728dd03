import { getLocalDate } from '../domain/dates';
import type { Records } from '../domain/entities';
import { abandonTimedOutReflection } from '../domain/reflection';
import { expireElapsedUnlock, setUnlocks } from '../domain/unlock';
import { readUnlocks } from '../storage/readRecords';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';

export function updateClock(store: AppStore): Date {
    const now = store.services.clock.getNow();
    store.setState({ now, today: getLocalDate(now) });
    return now;
}

/** Returns the same reference when nothing has timed out. */
export function applyTimeouts(records: Records, now: Date): Records {
    return expireElapsedUnlock(abandonTimedOutReflection(records, now), now);
}

/** Changes memory only after the write has succeeded. Call it inside `runTransaction`. */
export async function commitRecords(store: AppStore, records: Records): Promise<void> {
    const previousRecords = store.getState().records;
    if (records !== previousRecords) {
        await writeRecords(store.services.storage, previousRecords, records);
        store.setState({ records });
    }
}

async function loadUnlocksOfToday(store: AppStore, now: Date): Promise<void> {
    const today = getLocalDate(now);
    if (today in store.getState().records.unlocksByDate) {
        return;
    }
    const { data, hasUnreadableValues } = await readUnlocks(store.services.storage, now);
    store.setState(state => ({
        records: setUnlocks(state.records, today, data),
        hasUnreadableValues: state.hasUnreadableValues || hasUnreadableValues,
    }));
}

/** Runs `operation` alone, on records that are up to date for `now`. It must not wait for the network. */
export function runTransaction<Result>(
    store: AppStore,
    operation: (records: Records, now: Date) => Promise<Result>,
): Promise<Result> {
    return store.mutexes.records.runExclusive(async () => {
        const now = updateClock(store);
        await loadUnlocksOfToday(store, now);
        await commitRecords(store, applyTimeouts(store.getState().records, now));
        return operation(store.getState().records, now);
    });
}

export function updateRecords(store: AppStore, applyRule: (records: Records, now: Date) => Records): Promise<void> {
    return runTransaction(store, (records, now) => commitRecords(store, applyRule(records, now)));
}
