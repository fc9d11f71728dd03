import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeProduct = {
    productId: string;
    /** The recurring price, localized by the store. */
    displayPrice: string;
    /** The recurring price in major units of `currencyCode`. */
    priceAmount: number;
    currencyCode: string;
    isTrialEligible: boolean;
};

export type NativePurchase = {
    productId: string;
    /** `entitled` (the grace period included), `pending`, or `ended`. Google Play lists no ended purchase. */
    state: string;
    /** Google Play's purchase token, or the App Store's signed transaction and, in a grace period, its renewal info. */
    receipt: string;
    willRenew: boolean;
    purchasedAtMs: number;
    /** Absent on Google Play. */
    expiresAtMs?: number;
    /** Absent on Google Play. */
    isTrial?: boolean;
};

/** A rejection's `code` is `store_unavailable` or `purchase_refused`. */
export interface Spec extends TurboModule {
    getProducts(productIds: string[]): Promise<NativeProduct[]>;
    /** Resolves `purchased`, `pending` or `cancelled`. Uses the trial offer when the user is eligible. */
    purchaseProduct(productId: string): Promise<string>;
    /** Never prompts. Acknowledges or finishes each completed purchase. */
    getPurchases(productIds: string[]): Promise<NativePurchase[]>;
    /** May prompt for a store sign-in. Resolves when the user cancels that prompt, too. */
    syncPurchases(): Promise<void>;
    openSubscriptionManagement(productId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TarnBilling');
