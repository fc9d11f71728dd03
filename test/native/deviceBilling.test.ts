import { createDeviceBilling } from '../../src/native/deviceBilling';
import NativeBilling from '../../src/native/specs/NativeTarnBilling';
import { StoreUnavailable } from '../../src/services/Billing';
import { buildNativeError } from '../support/nativeModules';

jest.mock('../../src/native/specs/NativeTarnBilling', () => require('../support/nativeModules').createSpecMock());

const PURCHASED_AT = '2027-01-09T16:00:00.000Z';
const EXPIRES_AT = '2027-01-12T16:00:00.000Z';
const PURCHASE = {
    productId: 'tarn_yearly',
    state: 'entitled',
    receipt: 'receipt',
    willRenew: true,
    purchasedAtMs: Date.parse(PURCHASED_AT),
};

const billing = createDeviceBilling('app_store');

beforeEach(() => jest.resetAllMocks());

describe('getStatus', () => {
    function getStatusOfPurchases(...overrides) {
        NativeBilling.getPurchases.mockResolvedValue(overrides.map(fields => ({ ...PURCHASE, ...fields })));
        return billing.getStatus();
    }

    test('maps an App Store trial', async () => {
        expect(await getStatusOfPurchases({ isTrial: true, expiresAtMs: Date.parse(EXPIRES_AT) })).toEqual({
            status: 'trial',
            productId: 'tarn_yearly',
            expiresAt: EXPIRES_AT,
            trialStartedAt: PURCHASED_AT,
            willRenew: true,
            storeReceipt: { store: 'app_store', receipt: 'receipt' },
        });
    });

    test('maps a Google Play purchase, which has no dates', async () => {
        NativeBilling.getPurchases.mockResolvedValue([PURCHASE]);
        expect(await createDeviceBilling('google_play').getStatus()).toMatchObject({
            status: 'active',
            expiresAt: null,
            trialStartedAt: null,
            storeReceipt: { store: 'google_play', receipt: 'receipt' },
        });
    });

    test('is none without purchases', async () => {
        expect(await getStatusOfPurchases()).toMatchObject({ status: 'none', storeReceipt: null });
    });

    test('is none for a pending purchase', async () => {
        expect(await getStatusOfPurchases({ state: 'pending' })).toMatchObject({ status: 'none', storeReceipt: null });
    });

    test('is expired and not renewing for an ended purchase', async () => {
        expect(await getStatusOfPurchases({ state: 'ended' })).toMatchObject({ status: 'expired', willRenew: false });
    });

    test.each(['ended', 'pending'])('prefers an entitled purchase to a newer %s one', async state => {
        expect((await getStatusOfPurchases({ state }, { purchasedAtMs: 1 })).status).toBe('active');
    });

    test('takes the newest of two entitled purchases', async () => {
        const { productId } = await getStatusOfPurchases({ purchasedAtMs: 1 }, { productId: 'tarn_monthly' });
        expect(productId).toBe('tarn_monthly');
    });
});

test('getPlans requests both products', async () => {
    NativeBilling.getProducts.mockImplementation(async productIds => productIds.map(productId => ({ productId })));
    expect(await billing.getPlans()).toEqual([{ productId: 'tarn_yearly' }, { productId: 'tarn_monthly' }]);
});

test('getPlans rejects with StoreUnavailable for an empty list', async () => {
    NativeBilling.getProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toThrow(StoreUnavailable);
});

test.each(['purchased', 'pending', 'cancelled'])('purchasePlan resolves the native result %s', async result => {
    NativeBilling.purchaseProduct.mockResolvedValue(result);
    expect(await billing.purchasePlan('tarn_yearly')).toBe(result);
});

test('purchasePlan resolves refused for the error code purchase_refused', async () => {
    NativeBilling.purchaseProduct.mockRejectedValue(buildNativeError('purchase_refused'));
    expect(await billing.purchasePlan('tarn_yearly')).toBe('refused');
});

test.each([
    ['getPlans', 'getProducts'],
    ['purchasePlan', 'purchaseProduct'],
    ['getStatus', 'getPurchases'],
    ['restorePurchases', 'syncPurchases'],
    ['openSubscriptionManagement', 'openSubscriptionManagement'],
])('%s rejects with StoreUnavailable when %s rejects', async (method, nativeMethod) => {
    NativeBilling[nativeMethod].mockRejectedValue(buildNativeError('store_unavailable'));
    await expect(billing[method]('tarn_yearly')).rejects.toThrow(StoreUnavailable);
});
