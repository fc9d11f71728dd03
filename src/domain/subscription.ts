import type { StoreStatus, Subscription, SubscriptionStatus, Timestamp } from './entities';

export const TRIAL_DAY_COUNT = 3;

type PlanPeriod = 'year' | 'month';

export const PRODUCT_IDS: Record<PlanPeriod, string> = { year: 'tarn_yearly', month: 'tarn_monthly' };

export interface Plan {
    productId: string;
    /** The recurring price, localized by the store. */
    displayPrice: string;
    /** The recurring price in major units of `currencyCode`. */
    priceAmount: number;
    currencyCode: string;
    isTrialEligible: boolean;
}

export function getPlanPeriod(productId: string | null): PlanPeriod {
    return productId === PRODUCT_IDS.year ? 'year' : 'month';
}

/** Rounded down, so the Paywall never overstates it. Zero or less when the yearly plan saves nothing. */
export function calculateSavingPercent(yearlyPlan: Plan, monthlyPlan: Plan): number {
    return Math.floor(100 - (yearlyPlan.priceAmount * 100) / (monthlyPlan.priceAmount * 12));
}

function hasPlan({ status }: SubscriptionStatus): boolean {
    return status === 'trial' || status === 'active';
}

function isInFuture(timestamp: Timestamp | null, now: Date): boolean {
    return timestamp !== null && Date.parse(timestamp) > now.getTime();
}

/** Null while renewal is on, because the store renews without the app seeing it. */
export function getEntitlementEnd(subscription: Subscription): Timestamp | null {
    return hasPlan(subscription) && !subscription.willRenew ? subscription.expiresAt : null;
}

export function isEntitled(subscription: Subscription, now: Date): boolean {
    const entitlementEnd = getEntitlementEnd(subscription);
    return hasPlan(subscription) && (entitlementEnd === null || isInFuture(entitlementEnd, now));
}

/** Google Play gives the device neither an expiry nor a trial flag; the server supplies both. */
function needsServerDates(subscription: Subscription): boolean {
    return hasPlan(subscription) && subscription.expiresAt === null;
}

/** Takes the dates of `source`. A past expiry is ignored: only the device's store ends a plan. */
function copyDates(subscription: Subscription, source: SubscriptionStatus, now: Date): Subscription {
    if (!hasPlan(subscription) || !hasPlan(source) || !isInFuture(source.expiresAt, now)) {
        return subscription;
    }
    const { status, expiresAt, trialStartedAt } = source;
    return { ...subscription, status, expiresAt, trialStartedAt: trialStartedAt ?? subscription.trialStartedAt };
}

export function mergeStoreStatus(cached: Subscription, storeStatus: StoreStatus, now: Date): Subscription {
    if (storeStatus.status === 'none') {
        // Google Play stops listing a purchase when it ends.
        return hasPlan(cached) ? { ...cached, status: 'expired', willRenew: false } : cached;
    }
    const isSameReceipt = cached.storeReceipt?.receipt === storeStatus.storeReceipt?.receipt;
    const isInGracePeriod = hasPlan(storeStatus) && !isInFuture(storeStatus.expiresAt, now);
    const subscription = {
        ...storeStatus,
        expiresAt: isInGracePeriod ? null : storeStatus.expiresAt,
        trialStartedAt: storeStatus.trialStartedAt ?? cached.trialStartedAt,
        // A cancellation makes the expiry the entitlement end, so the server is asked for the current one.
        isReceiptVerified: isSameReceipt && cached.isReceiptVerified && cached.willRenew === storeStatus.willRenew,
    };
    return isSameReceipt && needsServerDates(subscription) ? copyDates(subscription, cached, now) : subscription;
}

export function mergeServerStatus(cached: Subscription, serverStatus: SubscriptionStatus, now: Date): Subscription {
    const subscription = { ...cached, isReceiptVerified: true };
    const hasDeviceDates = cached.storeReceipt?.store === 'app_store' && cached.expiresAt !== null;
    return hasDeviceDates ? subscription : copyDates(subscription, serverStatus, now);
}

export function needsVerification(subscription: Subscription): boolean {
    return subscription.storeReceipt !== null && (!subscription.isReceiptVerified || needsServerDates(subscription));
}
