import type { StoreStatus } from '../domain/entities';
import type { Plan } from '../domain/subscription';

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** The app store's billing. Every method rejects with `StoreUnavailable` when the store cannot be reached. */
export interface Billing {
    /** Resolves at least one plan. */
    getPlans(): Promise<Plan[]>;
    purchasePlan(productId: string): Promise<PurchaseResult>;
    /** May prompt for a store sign-in. `getStatus` then reports what was restored. */
    restorePurchases(): Promise<void>;
    getStatus(): Promise<StoreStatus>;
    openSubscriptionManagement(productId: string): Promise<void>;
}

export class StoreUnavailable extends Error {
    name = 'StoreUnavailable';
}
