import { nanoid } from 'nanoid/non-secure';
import type { Records, UnlockMinutes } from '../domain/entities';
import { BlockingOffError } from '../domain/errors';
import { addEmergencyUnlock, addNormalUnlock, endActiveUnlock, type UnlockGrant } from '../domain/unlock';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';
import { selectBlockingStatus } from './selectors';
import { syncShield } from './shieldActions';
import { commitRecords, runTransaction } from './transaction';

/**
 * Persists first, so that a crash never leaves the shield lifted without a record. Memory changes last, so that no
 * screen shows an unlock that the device then refuses.
 */
async function persistAndLift(store: AppStore, { records, unlock }: UnlockGrant): Promise<void> {
    const { shield, storage } = store.services;
    const previousRecords = store.getState().records;
    await writeRecords(storage, previousRecords, records);
    try {
        await shield.liftShield(new Date(unlock.endsAt));
    } catch (error) {
        await refundUnlock(store, records);
        throw error;
    }
    store.setState({ records, nativeRelockAtMs: null });
}

/** Reverts storage from `persistedRecords` to the records in memory. */
async function refundUnlock(store: AppStore, persistedRecords: Records): Promise<void> {
    try {
        await writeRecords(store.services.storage, persistedRecords, store.getState().records);
    } catch (error) {
        // Later writes are differences from memory, so memory has to follow storage. `syncShield` ends the unlock.
        store.setState({ records: persistedRecords });
        throw error;
    }
}

function runUnlockTransaction(
    store: AppStore,
    grantUnlock: (records: Records, now: Date) => UnlockGrant,
): Promise<void> {
    return runTransaction(store, async (records, now) => {
        const blockingStatus = selectBlockingStatus(store.getState());
        if (blockingStatus !== 'on') {
            throw new BlockingOffError(`blockingStatus must be on; received ${blockingStatus}`);
        }
        await persistAndLift(store, grantUnlock(records, now));
        store.services.haptics.playFeedback('unlock');
    }).finally(() => syncShield(store));
}

/** "Open anyway". Counts one open on today's date. */
export function startUnlock(store: AppStore, reflectionId: string, minutes: UnlockMinutes): Promise<void> {
    return runUnlockTransaction(store, (records, now) =>
        addNormalUnlock(records, { id: nanoid(), reflectionId, minutes }, now),
    );
}

export function startEmergencyUnlock(store: AppStore, reason: string): Promise<void> {
    return runUnlockTransaction(store, (records, now) => addEmergencyUnlock(records, { id: nanoid(), reason }, now));
}

/** "Lock now". Refunds nothing. */
export function cancelUnlock(store: AppStore): Promise<void> {
    return runTransaction(store, async records => {
        await store.services.shield.endUnlock();
        await commitRecords(store, endActiveUnlock(records, 'cancelled'));
    }).finally(() => syncShield(store));
}
