import { mergeServerStatus, mergeStoreStatus, needsVerification } from '../domain/subscription';
import type { PurchaseResult } from '../services/Billing';
import type { AppStore } from './appStore';
import { logFailure } from './logFailure';
import { selectIsEntitled } from './selectors';
import { syncShield } from './shieldActions';
import { updateRecords } from './transaction';

/** The server needs the receipt to allow AI reflections. Its answer never turns blocking off. */
export async function sendReceipt(store: AppStore): Promise<void> {
    const { settings, subscription } = store.getState().records;
    const { storeReceipt } = subscription;
    // During a deletion, the request would create a new account.
    if (storeReceipt === null || settings.deletionStep !== null) {
        return;
    }
    const serverStatus = await store.api.verifyReceipt(storeReceipt);
    await updateRecords(store, (records, now) =>
        records.subscription.storeReceipt?.receipt === storeReceipt.receipt
            ? { ...records, subscription: mergeServerStatus(records.subscription, serverStatus, now) }
            : records,
    );
    await syncShield(store);
}

/** Waits for the end of set-up, so that "Delete all data" is not followed at once by a new account. Never rejects. */
async function sendChangedReceipt(store: AppStore): Promise<void> {
    const { settings, subscription } = store.getState().records;
    if (settings.onboardingDone && needsVerification(subscription)) {
        await sendReceipt(store).catch(logFailure);
    }
}

/** Reads the status from the device's store. After a rejection the cached status stays. */
export async function refreshSubscription(store: AppStore): Promise<void> {
    // The store's sheet causes a foreground event, and the status read then must not overwrite a newer one.
    await store.mutexes.billing.runExclusive(async () => {
        const storeStatus = await store.services.billing.getStatus();
        await updateRecords(store, (records, now) => ({
            ...records,
            subscription: mergeStoreStatus(records.subscription, storeStatus, now),
        }));
    });
    await syncShield(store);
    // Not awaited: a purchase is complete without the server.
    sendChangedReceipt(store);
}

export async function purchasePlan(store: AppStore, productId: string): Promise<PurchaseResult> {
    const result = await store.services.billing.purchasePlan(productId);
    if (result === 'purchased') {
        await refreshSubscription(store);
    }
    return result;
}

/** Resolves whether the user has a trial or plan afterwards. */
export async function restorePurchases(store: AppStore): Promise<boolean> {
    await store.services.billing.restorePurchases();
    await refreshSubscription(store);
    return selectIsEntitled(store.getState());
}
