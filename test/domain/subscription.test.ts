import { INITIAL_RECORDS } from '../../src/domain/entities';
import {
    calculateSavingPercent,
    getEntitlementEnd,
    isEntitled,
    mergeServerStatus,
    mergeStoreStatus,
    needsVerification,
} from '../../src/domain/subscription';
import { buildSubscription, NOW } from '../support/builders';

const NONE = INITIAL_RECORDS.subscription;
const PAST = '2027-01-08T00:00:00.000Z';
const EXPIRY = '2027-01-12T00:00:00.000Z';
const RENEWED_EXPIRY = '2027-02-12T00:00:00.000Z';
const SERVER_TRIAL = { status: 'trial', productId: 'tarn_monthly', expiresAt: EXPIRY, trialStartedAt: PAST } as const;

describe('isEntitled', () => {
    test.each([
        ['2027-01-11T23:59:59.999Z', true],
        [EXPIRY, false],
    ])('with renewal off at %s is %s', (now, expectedResult) => {
        const subscription = buildSubscription({ expiresAt: EXPIRY, willRenew: false });
        expect(isEntitled(subscription, new Date(now))).toBe(expectedResult);
    });

    test('with renewal on is true after the cached expiry', () => {
        expect(isEntitled(buildSubscription({ expiresAt: PAST, willRenew: true }), NOW)).toBe(true);
    });
});

describe('with the App Store', () => {
    const trial = { ...SERVER_TRIAL, willRenew: true, storeReceipt: { store: 'app_store', receipt: 'first' } } as const;
    const renewal = {
        ...trial,
        status: 'active',
        expiresAt: RENEWED_EXPIRY,
        trialStartedAt: null,
        storeReceipt: { store: 'app_store', receipt: 'second' },
    } as const;
    const cached = { ...trial, isReceiptVerified: true };

    test('a purchase entitles before the server has verified it', () => {
        expect(isEntitled(mergeStoreStatus(NONE, trial, NOW), NOW)).toBe(true);
    });

    test('an unchanged receipt needs no verification', () => {
        expect(needsVerification(mergeStoreStatus(cached, trial, NOW))).toBe(false);
    });

    test('a changed receipt needs verification', () => {
        expect(needsVerification(mergeStoreStatus(cached, renewal, NOW))).toBe(true);
    });

    test('a renewal keeps trialStartedAt', () => {
        expect(mergeStoreStatus(cached, renewal, NOW)).toMatchObject({ status: 'active', trialStartedAt: PAST });
    });

    test.each([true, false])('the grace period entitles after the expiry with willRenew %s', willRenew => {
        expect(isEntitled(mergeStoreStatus(cached, { ...renewal, expiresAt: PAST, willRenew }, NOW), NOW)).toBe(true);
    });

    test('a refund ends the plan before its expiry', () => {
        expect(isEntitled(mergeStoreStatus(cached, { ...trial, status: 'expired' }, NOW), NOW)).toBe(false);
    });

    test('the dates of the server do not replace those of the device', () => {
        expect(mergeServerStatus(cached, renewal, NOW)).toEqual(cached);
    });
});

describe('with Google Play', () => {
    const purchase = {
        status: 'active',
        productId: 'tarn_monthly',
        expiresAt: null,
        trialStartedAt: null,
        willRenew: true,
        storeReceipt: { store: 'google_play', receipt: 'token' },
    } as const;
    const cancelledPurchase = { ...purchase, willRenew: false };
    const unverified = mergeStoreStatus(NONE, purchase, NOW);
    const verified = mergeServerStatus(unverified, SERVER_TRIAL, NOW);

    test('a cancelled purchase entitles while the server has supplied no expiry', () => {
        expect(isEntitled(mergeStoreStatus(NONE, cancelledPurchase, NOW), NOW)).toBe(true);
    });

    test('the server supplies the trial status and the dates', () => {
        expect(verified).toMatchObject(SERVER_TRIAL);
    });

    test('the next status from the device keeps those dates', () => {
        expect(mergeStoreStatus(verified, purchase, NOW)).toEqual(verified);
    });

    test('another purchase token does not inherit those dates', () => {
        const storeReceipt = { store: 'google_play', receipt: 'other' } as const;
        expect(mergeStoreStatus(verified, { ...purchase, storeReceipt }, NOW).expiresAt).toBeNull();
    });

    test('a cancellation makes the cached expiry the entitlement end', () => {
        expect(getEntitlementEnd(mergeStoreStatus(verified, cancelledPurchase, NOW))).toBe(EXPIRY);
    });

    test('a cancellation needs verification', () => {
        expect(needsVerification(mergeStoreStatus(verified, cancelledPurchase, NOW))).toBe(true);
    });

    test('a newer expiry from the server replaces the cached one', () => {
        const cancelled = mergeStoreStatus(verified, cancelledPurchase, NOW);
        const serverStatus = { ...SERVER_TRIAL, status: 'active', expiresAt: RENEWED_EXPIRY } as const;
        expect(getEntitlementEnd(mergeServerStatus(cancelled, serverStatus, NOW))).toBe(RENEWED_EXPIRY);
    });

    test('a purchase that is still listed after the cached expiry entitles', () => {
        const now = new Date(EXPIRY);
        expect(isEntitled(mergeStoreStatus(verified, cancelledPurchase, now), now)).toBe(true);
    });

    test('a purchase that is still listed after the cached expiry needs verification', () => {
        expect(needsVerification(mergeStoreStatus(verified, purchase, new Date(EXPIRY)))).toBe(true);
    });

    test('a purchase that is no longer listed is expired', () => {
        expect(mergeStoreStatus(verified, NONE, NOW).status).toBe('expired');
    });

    test.each([NONE, { ...SERVER_TRIAL, status: 'expired' }, { ...SERVER_TRIAL, expiresAt: PAST }] as const)(
        'the server status $status with expiresAt $expiresAt does not end the plan',
        serverStatus => {
            const cancelled = mergeStoreStatus(NONE, cancelledPurchase, NOW);
            expect(isEntitled(mergeServerStatus(cancelled, serverStatus, NOW), NOW)).toBe(true);
        },
    );

    test('the server does not restore a plan that the device has ended', () => {
        expect(mergeServerStatus(mergeStoreStatus(verified, NONE, NOW), SERVER_TRIAL, NOW).status).toBe('expired');
    });
});

test('the status stays none without any purchase', () => {
    expect(mergeStoreStatus(NONE, NONE, NOW).status).toBe('none');
});

test('calculateSavingPercent rounds down', () => {
    expect(calculateSavingPercent({ priceAmount: 40 } as never, { priceAmount: 10 } as never)).toBe(66);
});
