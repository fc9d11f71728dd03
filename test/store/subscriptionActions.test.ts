import { INITIAL_RECORDS } from '../../src/domain/entities';
import { listDayStats } from '../../src/domain/history';
import { StoreUnavailable } from '../../src/services/Billing';
import { selectBlockingStatus } from '../../src/store/selectors';
import { finishSetup } from '../../src/store/settingsActions';
import { purchasePlan, refreshSubscription, restorePurchases } from '../../src/store/subscriptionActions';
import { failConnection, replyWithError, replyWithJson, replyWithText } from '../fakes/FakeNetwork';
import { buildSubscription, TRIAL_PURCHASE } from '../support/builders';
import { flushPromises, launchSeededStore, launchStore } from '../support/launchStore';

jest.mock('../../src/store/logFailure');

const NO_PLAN = { subscription: INITIAL_RECORDS.subscription };

describe('purchasePlan', () => {
    test('applies the shield without waiting for the server', async () => {
        const store = await launchSeededStore(NO_PLAN);
        const resumeRoute = store.services.network.suspendRoute('POST /account');
        await purchasePlan(store, 'tarn_monthly');
        expect(store.services.shield.isShielding()).toBe(true);
        resumeRoute();
    });

    test.each(['cancelled', 'pending', 'refused'] as const)('grants nothing when the purchase is %s', async result => {
        const store = await launchSeededStore(NO_PLAN);
        store.services.billing.state.purchaseResult = result;
        expect(await purchasePlan(store, 'tarn_monthly')).toBe(result);
        expect(selectBlockingStatus(store.getState())).toBe('plan_missing');
    });

    test('rejects with StoreUnavailable when the app store is unreachable', async () => {
        const store = await launchSeededStore(NO_PLAN);
        store.services.billing.state.isReachable = false;
        await expect(purchasePlan(store, 'tarn_monthly')).rejects.toThrow(StoreUnavailable);
    });
});

test.each([
    [true, 'a purchase', TRIAL_PURCHASE],
    [false, 'nothing to restore', null],
])('restorePurchases resolves %s with %s', async (expectedResult, _name, purchase) => {
    const store = await launchSeededStore(NO_PLAN);
    store.services.billing.state.purchase = purchase;
    expect(await restorePurchases(store)).toBe(expectedResult);
});

describe('the receipt', () => {
    const subscription = { isReceiptVerified: false };

    test('is sent once while it is unchanged', async () => {
        const { services } = await launchSeededStore({ subscription });
        await launchStore(services);
        const bodies = services.network.listRequests('PUT /subscription').map(request => request.body);
        expect(bodies).toEqual([buildSubscription().storeReceipt]);
    });

    test('is sent after a renewal', async () => {
        const { services } = await launchSeededStore({}, TRIAL_PURCHASE.expiresAt);
        expect(services.network.listRequests('PUT /subscription')).toHaveLength(1);
    });

    test('is sent at the next launch after a failure', async () => {
        const store = await launchSeededStore(NO_PLAN);
        store.services.network.isConnected = false;
        await purchasePlan(store, 'tarn_monthly');
        await flushPromises();
        store.services.network.isConnected = true;
        expect((await launchStore(store.services)).getState().records.subscription.isReceiptVerified).toBe(true);
    });

    test('is sent only when set-up has finished', async () => {
        const store = await launchSeededStore({ subscription, settings: { onboardingDone: false } });
        expect(store.services.network.requests).toEqual([]);
        await finishSetup(store);
        await flushPromises();
        expect(store.services.network.listRequests('PUT /subscription')).toHaveLength(1);
    });

    test('of Google Play gives the native side the expiry from the server', async () => {
        const store = await launchSeededStore(NO_PLAN);
        const { billing, network, shield } = store.services;
        const storeReceipt = { store: 'google_play', receipt: 'token' } as const;
        const storeStatus = buildSubscription({ status: 'active', expiresAt: null, willRenew: false, storeReceipt });
        jest.spyOn(billing, 'getStatus').mockResolvedValue(storeStatus);
        network.subscription = { ...network.subscription, status: 'active', expiresAt: '2027-02-01T00:00:00Z' };
        await refreshSubscription(store);
        await flushPromises();
        expect(shield.state.summary?.entitlementEndsAt).toBe('2027-02-01T00:00:00.000Z');
    });
});

describe('an outage leaves the shield applied', () => {
    test('when the app store is unreachable long after the cached expiry of a renewing plan', async () => {
        const { services } = await launchSeededStore();
        services.billing.state.isReachable = false;
        services.clock.setNow('2027-03-01T12:00');
        await launchStore(services);
        expect(services.shield.isShielding()).toBe(true);
    });

    test.each([
        ['is unreachable', failConnection],
        ['answers 500', replyWithText(500, '')],
        ['cannot reach the app store', replyWithError(503, 'store_unavailable')],
        ['refuses the receipt', replyWithError(400, 'invalid_receipt')],
        ['reports an expired plan', replyWithJson(200, buildSubscription({ status: 'expired' }))],
    ])('when the server %s', async (_name, reply) => {
        const store = await launchSeededStore(NO_PLAN);
        store.services.network.setReply('PUT /subscription', reply);
        await purchasePlan(store, 'tarn_monthly');
        await flushPromises();
        expect(store.services.shield.isShielding()).toBe(true);
    });
});

describe('when a cancelled trial ends', () => {
    let services;

    beforeEach(async () => {
        ({ services } = await launchSeededStore({ subscription: { willRenew: false }, dayStats: [{ resists: 2 }] }));
        services.clock.setNow(TRIAL_PURCHASE.expiresAt);
    });

    test('the shield is removed with the app closed', () => {
        expect(services.shield.isShielding()).toBe(false);
    });

    test.each([true, false])('blocking is paused at launch with isReachable %s', async isReachable => {
        services.billing.state.isReachable = isReachable;
        expect(selectBlockingStatus((await launchStore(services)).getState())).toBe('plan_missing');
    });

    test('the statistics stay', async () => {
        const { records } = (await launchStore(services)).getState();
        expect(listDayStats(records.history)).toMatchObject([{ resists: 2 }]);
    });

    test('a new purchase restores the saved selection', async () => {
        await purchasePlan(await launchStore(services), 'tarn_yearly');
        expect(services.shield.isShielding()).toBe(true);
    });
});

test('a slow status read does not overwrite a later purchase', async () => {
    const store = await launchSeededStore(NO_PLAN);
    const staleStatus = flushPromises().then(() => INITIAL_RECORDS.subscription);
    jest.spyOn(store.services.billing, 'getStatus').mockReturnValueOnce(staleStatus);
    await Promise.all([refreshSubscription(store), purchasePlan(store, 'tarn_monthly')]);
    expect(store.getState().records.subscription.status).toBe('trial');
});
