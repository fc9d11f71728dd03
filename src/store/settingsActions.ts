import { nanoid } from 'nanoid/non-secure';
import { setLimits } from '../domain/dailyLimit';
import type { GoalInput, Limits, Settings } from '../domain/entities';
import { setGoal } from '../domain/goal';
import type { AppStore } from './appStore';
import { logFailure } from './logFailure';
import { syncShield } from './shieldActions';
import { refreshSubscription } from './subscriptionActions';
import { updateRecords } from './transaction';

export function saveSettings(store: AppStore, changes: Partial<Settings>): Promise<void> {
    return updateRecords(store, records => ({ ...records, settings: { ...records.settings, ...changes } }));
}

export async function saveGoal(store: AppStore, input: GoalInput): Promise<void> {
    await updateRecords(store, (records, now) => setGoal(records, input, nanoid(), now));
    await syncShield(store);
}

export async function saveLimits(store: AppStore, limits: Limits): Promise<void> {
    await updateRecords(store, records => setLimits(records, limits));
    await syncShield(store);
}

/** From here on, blocking needs a trial or plan. */
export async function finishSetup(store: AppStore): Promise<void> {
    await saveSettings(store, { onboardingDone: true });
    await syncShield(store);
    // "Delete all data" also deleted the status of a plan that continues. Not awaited: set-up needs no connection.
    refreshSubscription(store).catch(logFailure);
}
