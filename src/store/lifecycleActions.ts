import { ApiError } from '../api/http';
import { readRecords } from '../storage/readRecords';
import type { AppStore } from './appStore';
import { deleteAllData } from './deletionActions';
import { logFailure } from './logFailure';
import { syncReminder } from './reminderActions';
import { syncShield } from './shieldActions';
import { refreshSubscription } from './subscriptionActions';
import { applyTimeouts, updateClock } from './transaction';
import { refreshUsage } from './usageActions';

async function readReflectionRequest(store: AppStore): Promise<void> {
    if (await store.services.shield.consumeReflectionRequest()) {
        store.setState({ hasReflectionRequest: true });
    }
}

/** Resolves when the gate can be shown. The slower refreshes continue in the background. Never rejects. */
export async function resumeApp(store: AppStore): Promise<void> {
    await syncShield(store);
    await readReflectionRequest(store).catch(logFailure);
    refreshSubscription(store).catch(logFailure);
    refreshUsage(store).catch(logFailure);
    syncReminder(store).catch(logFailure);
}

/** An unreachable server cancels the deletion with every record kept. A failure on the device must be retried. */
async function resumeDeletion(store: AppStore): Promise<void> {
    try {
        await deleteAllData(store);
    } catch (error) {
        if (!(error instanceof ApiError)) {
            throw error;
        }
    }
}

export async function launchApp(store: AppStore): Promise<void> {
    const { data: records, hasUnreadableValues } = await readRecords(store.services.storage, updateClock(store));
    store.setState({ records, hasUnreadableValues });
    if (records.settings.deletionStep !== null) {
        await resumeDeletion(store);
    }
    await resumeApp(store);
}

/** Runs every second. Touches storage and the native side only on a new date, a timeout or a clock set back. */
export async function handleClockTick(store: AppStore): Promise<void> {
    const { today: previousDate, now: previousNow } = store.getState();
    const now = updateClock(store);
    const { records, today, nativeRelockAtMs } = store.getState();
    const hasRelocked = nativeRelockAtMs !== null && nativeRelockAtMs <= now.getTime();
    if (today !== previousDate || now < previousNow || hasRelocked || applyTimeouts(records, now) !== records) {
        await syncShield(store);
    }
}
