import { INITIAL_RECORDS, type StoreReceipt, type StoreStatus } from '../domain/entities';
import { PRODUCT_IDS } from '../domain/subscription';
import { StoreUnavailable, type Billing, type PurchaseResult } from '../services/Billing';
import { getNativeErrorCode } from './getNativeErrorCode';
import NativeBilling, { type NativePurchase } from './specs/NativeTarnBilling';

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

function throwStoreUnavailable(error: unknown): never {
    throw new StoreUnavailable(String(error));
}

/** The newest entitled purchase decides, or else the newest ended one. A pending purchase grants nothing. */
function buildStoreStatus(purchases: NativePurchase[], store: StoreReceipt['store']): StoreStatus {
    const newestFirst = [...purchases].sort((first, second) => second.purchasedAtMs - first.purchasedAtMs);
    const purchase =
        newestFirst.find(({ state }) => state === 'entitled') ?? newestFirst.find(({ state }) => state === 'ended');
    if (!purchase) {
        return INITIAL_RECORDS.subscription;
    }
    const hasEnded = purchase.state === 'ended';
    const entitledStatus = purchase.isTrial ? 'trial' : 'active';
    return {
        status: hasEnded ? 'expired' : entitledStatus,
        productId: purchase.productId,
        expiresAt: purchase.expiresAtMs ? new Date(purchase.expiresAtMs).toISOString() : null,
        trialStartedAt: purchase.isTrial ? new Date(purchase.purchasedAtMs).toISOString() : null,
        willRenew: purchase.willRenew && !hasEnded,
        storeReceipt: { store, receipt: purchase.receipt },
    };
}

export function createDeviceBilling(store: StoreReceipt['store']): Billing {
    return {
        async getPlans() {
            const products = await NativeBilling.getProducts(ALL_PRODUCT_IDS).catch(throwStoreUnavailable);
            if (products.length === 0) {
                throw new StoreUnavailable(`The store lists none of the products ${ALL_PRODUCT_IDS.join(', ')}`);
            }
            return products;
        },
        async purchasePlan(productId) {
            try {
                return (await NativeBilling.purchaseProduct(productId)) as PurchaseResult;
            } catch (error) {
                return getNativeErrorCode(error) === 'purchase_refused' ? 'refused' : throwStoreUnavailable(error);
            }
        },
        async getStatus() {
            const purchases = await NativeBilling.getPurchases(ALL_PRODUCT_IDS).catch(throwStoreUnavailable);
            return buildStoreStatus(purchases, store);
        },
        restorePurchases: () => NativeBilling.syncPurchases().catch(throwStoreUnavailable),
        openSubscriptionManagement: productId =>
            NativeBilling.openSubscriptionManagement(productId).catch(throwStoreUnavailable),
    };
}
