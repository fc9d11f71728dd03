import {
    buildShieldSummary,
    discardUnreadableSelection,
    setAppSelection,
    shouldApplyShield,
    type PermissionStatus,
} from '../domain/blocking';
import { getLocalDate } from '../domain/dates';
import type { AppSelection } from '../domain/entities';
import { endActiveUnlock, getActiveUnlock } from '../domain/unlock';
import { ShieldError } from '../services/ShieldController';
import type { AppStore } from './appStore';
import { logFailure } from './logFailure';
import { commitRecords, runTransaction, updateRecords } from './transaction';

async function applySelection(store: AppStore, appTokens: string): Promise<void> {
    try {
        await store.services.shield.applyShield(appTokens);
        store.setState({ isSelectionInvalid: false });
    } catch (error) {
        if (!(error instanceof ShieldError && error.code === 'invalid_selection')) {
            throw error;
        }
        store.setState({ isSelectionInvalid: true });
    }
}

async function syncSelection(store: AppStore, now: Date): Promise<void> {
    const { shield } = store.services;
    const { records, permissionStatus } = store.getState();
    const summary = buildShieldSummary(records, getLocalDate(now));
    if (summary !== null) {
        await shield.setSummary(summary);
    }
    if (!shouldApplyShield(records, permissionStatus, now)) {
        await commitRecords(store, discardUnreadableSelection(records));
        await shield.clearShield();
    } else if (records.blockConfig.appTokens !== null) {
        await applySelection(store, records.blockConfig.appTokens);
    }
}

/** An unlock lasts only while both the records and the native side have it. */
async function syncUnlock(store: AppStore): Promise<void> {
    const { shield, clock } = store.services;
    const { records } = store.getState();
    const nativeUnlock = await shield.getActiveUnlock();
    if (nativeUnlock !== null && getActiveUnlock(records) !== null) {
        store.setState({ nativeRelockAtMs: clock.getNow().getTime() + nativeUnlock.remainingMs });
        return;
    }
    if (nativeUnlock !== null) {
        await shield.endUnlock();
    }
    await commitRecords(store, endActiveUnlock(records, 'expired'));
    store.setState({ nativeRelockAtMs: null });
}

/** Brings the native shield in line with the records. Idempotent. A failure sets `hasSyncFailure` and never rejects. */
export async function syncShield(store: AppStore): Promise<void> {
    try {
        store.setState({ permissionStatus: await store.services.shield.getPermissionStatus() });
        await runTransaction(store, (_records, now) => syncSelection(store, now).finally(() => syncUnlock(store)));
        store.setState({ hasSyncFailure: false });
    } catch (error) {
        logFailure(error);
        store.setState({ hasSyncFailure: true });
    }
}

export async function requestShieldPermission(store: AppStore): Promise<PermissionStatus> {
    const permissionStatus = await store.services.shield.requestPermission();
    await syncShield(store);
    return permissionStatus;
}

export async function saveAppSelection(store: AppStore, selection: AppSelection): Promise<void> {
    await updateRecords(store, records => setAppSelection(records, selection));
    await syncShield(store);
}
