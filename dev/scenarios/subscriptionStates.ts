import { subDays } from 'date-fns/subDays';
import { PRODUCT_IDS } from '../../src/domain/subscription';
import { buildFakePurchase, type FakeBillingState } from '../FakeBilling';

const PURCHASE_PRESETS = {
    trial: { productId: PRODUCT_IDS.year, isTrial: true, ageInDays: 0, willRenew: true },
    trial_cancelled: { productId: PRODUCT_IDS.year, isTrial: true, ageInDays: 1, willRenew: false },
    trial_expired: { productId: PRODUCT_IDS.year, isTrial: true, ageInDays: 4, willRenew: false },
    yearly: { productId: PRODUCT_IDS.year, isTrial: false, ageInDays: 42, willRenew: true },
    monthly: { productId: PRODUCT_IDS.month, isTrial: false, ageInDays: 12, willRenew: true },
    plan_cancelled: { productId: PRODUCT_IDS.month, isTrial: false, ageInDays: 12, willRenew: false },
    plan_expired: { productId: PRODUCT_IDS.month, isTrial: false, ageInDays: 31, willRenew: false },
};

export type SubscriptionState = 'none' | keyof typeof PURCHASE_PRESETS;

type PurchaseState = Pick<FakeBillingState, 'purchase' | 'willRenew'>;

/** Each call creates a new purchase id, because the server ties the daily quota to the purchase. */
export function buildPurchaseState(subscriptionState: SubscriptionState, now: Date): PurchaseState {
    if (subscriptionState === 'none') {
        return { purchase: null, willRenew: true };
    }
    const { productId, isTrial, ageInDays, willRenew } = PURCHASE_PRESETS[subscriptionState];
    return { purchase: buildFakePurchase(productId, isTrial, subDays(now, ageInDays)), willRenew };
}

export function getSubscriptionState({ purchase, willRenew }: PurchaseState, now: Date): SubscriptionState {
    if (purchase === null) {
        return 'none';
    }
    const hasPeriodEnded = new Date(purchase.expiresAt) <= now;
    if (!willRenew) {
        return `${purchase.isTrial ? 'trial' : 'plan'}_${hasPeriodEnded ? 'expired' : 'cancelled'}`;
    }
    if (purchase.isTrial && !hasPeriodEnded) {
        return 'trial';
    }
    return purchase.productId === PRODUCT_IDS.year ? 'yearly' : 'monthly';
}
