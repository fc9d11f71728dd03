import { addDays } from 'date-fns/addDays';
import { nanoid } from 'nanoid/non-secure';
import { INITIAL_RECORDS, type StoreStatus, type Timestamp } from '../src/domain/entities';
import { getPlanPeriod, PRODUCT_IDS, TRIAL_DAY_COUNT, type Plan } from '../src/domain/subscription';
import { StoreUnavailable, type Billing, type PurchaseResult } from '../src/services/Billing';
import type { Clock } from '../src/services/Services';

const PRICES = [
    { productId: PRODUCT_IDS.year, displayPrice: '$39.99', priceAmount: 39.99, currencyCode: 'USD' },
    { productId: PRODUCT_IDS.month, displayPrice: '$5.99', priceAmount: 5.99, currencyCode: 'USD' },
];
const PERIOD_DAY_COUNTS = { year: 365, month: 30 };

/** Its JSON is the receipt that the development server's verifier accepts. */
export interface FakePurchase {
    purchaseId: string;
    productId: string;
    isTrial: boolean;
    startedAt: Timestamp;
    expiresAt: Timestamp;
}

/** Plain JSON, so that it can be kept across a restart. */
export interface FakeBillingState {
    isReachable: boolean;
    /** How the next purchase ends. */
    purchaseResult: PurchaseResult;
    purchase: FakePurchase | null;
    willRenew: boolean;
}

export function buildFakeBillingState(overrides: Partial<FakeBillingState> = {}): FakeBillingState {
    return { isReachable: true, purchaseResult: 'purchased', purchase: null, willRenew: true, ...overrides };
}

export function buildFakePurchase(productId: string, isTrial: boolean, startedAt: Date): FakePurchase {
    const dayCount = isTrial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[getPlanPeriod(productId)];
    const expiresAt = addDays(startedAt, dayCount).toISOString();
    return { purchaseId: nanoid(), productId, isTrial, startedAt: startedAt.toISOString(), expiresAt };
}

/** The billing period that contains `now`, for a purchase that renews without end. */
function getRenewedPurchase(purchase: FakePurchase, now: Date): FakePurchase {
    let currentPurchase = purchase;
    while (new Date(currentPurchase.expiresAt) <= now) {
        currentPurchase = buildFakePurchase(purchase.productId, false, new Date(currentPurchase.expiresAt));
    }
    return { ...currentPurchase, purchaseId: purchase.purchaseId };
}

export class FakeBilling implements Billing {
    /** Called after a purchase has changed `state`. */
    onChange?: () => void;
    managementOpenCount = 0;

    constructor(
        private readonly clock: Clock,
        readonly state: FakeBillingState = buildFakeBillingState(),
    ) {}

    async getPlans(): Promise<Plan[]> {
        this.assertReachable();
        return PRICES.map(price => ({ ...price, isTrialEligible: this.state.purchase === null }));
    }

    async purchasePlan(productId: string): Promise<PurchaseResult> {
        this.assertReachable();
        if (this.state.purchaseResult === 'purchased') {
            this.state.purchase = buildFakePurchase(productId, this.state.purchase === null, this.clock.getNow());
            this.state.willRenew = true;
            this.onChange?.();
        }
        return this.state.purchaseResult;
    }

    async restorePurchases(): Promise<void> {
        this.assertReachable();
    }

    async getStatus(): Promise<StoreStatus> {
        this.assertReachable();
        if (this.state.purchase === null) {
            return INITIAL_RECORDS.subscription;
        }
        const now = this.clock.getNow();
        const { willRenew } = this.state;
        const purchase = willRenew ? getRenewedPurchase(this.state.purchase, now) : this.state.purchase;
        const entitledStatus = purchase.isTrial ? 'trial' : 'active';
        return {
            status: new Date(purchase.expiresAt) <= now ? 'expired' : entitledStatus,
            productId: purchase.productId,
            expiresAt: purchase.expiresAt,
            trialStartedAt: purchase.isTrial ? purchase.startedAt : null,
            willRenew,
            storeReceipt: { store: 'app_store', receipt: JSON.stringify(purchase) },
        };
    }

    async openSubscriptionManagement(): Promise<void> {
        this.assertReachable();
        this.managementOpenCount += 1;
    }

    private assertReachable(): void {
        if (!this.state.isReachable) {
            throw new StoreUnavailable('isReachable is false');
        }
    }
}
