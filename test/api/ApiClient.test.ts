import { ApiClient } from '../../src/api/ApiClient';
import { ApiError } from '../../src/api/http';
import { buildAiText, failConnection, replyWithError, replyWithText, withholdResponse } from '../fakes/FakeNetwork';
import { REFLECTION_REQUEST } from '../support/builders';
import { createFakeServices } from '../support/createFakeServices';
import { flushPromises } from '../support/launchStore';

jest.useFakeTimers();

const RECEIPT = { store: 'google_play', receipt: 'token' } as const;

let api;
let network;
let tokenStore;

beforeEach(() => {
    const services = createFakeServices();
    ({ network, tokenStore } = services);
    api = new ApiClient(services);
});

function storeExpiredSession() {
    tokenStore.tokens = network.createAccount();
    network.expireAccessTokens();
}

describe('the account', () => {
    test('is created once, by the first request', async () => {
        await api.requestReflection(REFLECTION_REQUEST);
        await api.requestReflection(REFLECTION_REQUEST);
        expect(network.listRoutes()).toEqual(['POST /account', 'POST /reflection', 'POST /reflection']);
    });

    test('is shared by concurrent first requests', async () => {
        await Promise.all([api.requestReflection(REFLECTION_REQUEST), api.verifyReceipt(RECEIPT)]);
        expect(network.accountIds.size).toBe(1);
    });

    test('is identified in the bearer header only', async () => {
        await api.requestReflection(REFLECTION_REQUEST);
        const [{ headers, body }] = network.listRequests('POST /reflection');
        expect({ headers, body }).toEqual({
            headers: { authorization: `Bearer ${tokenStore.tokens.access}`, 'content-type': 'application/json' },
            body: REFLECTION_REQUEST,
        });
    });

    test('has no stored tokens after a throttled creation', async () => {
        network.setReply('POST /account', replyWithError(429, 'throttled'));
        await expect(api.requestReflection(REFLECTION_REQUEST)).rejects.toThrow(ApiError);
        expect(tokenStore.tokens).toBeNull();
    });
});

describe('with an expired access token', () => {
    beforeEach(storeExpiredSession);

    test('the request succeeds after a refresh', async () => {
        expect(await api.requestReflection(REFLECTION_REQUEST)).toBe(buildAiText('Finish thesis'));
    });

    test('the next request uses the refreshed tokens', async () => {
        await api.requestReflection(REFLECTION_REQUEST);
        await api.requestReflection(REFLECTION_REQUEST);
        expect(network.listRequests('POST /account/token')).toHaveLength(1);
    });

    test('the request is repeated only once', async () => {
        network.setReply('POST /reflection', replyWithError(401, 'token_not_valid'));
        await expect(api.requestReflection(REFLECTION_REQUEST)).rejects.toThrow(ApiError);
        expect(network.listRequests('POST /reflection')).toHaveLength(2);
    });

    test('a 401 on refresh makes the next request create an account', async () => {
        network.accountIds.clear();
        await expect(api.requestReflection(REFLECTION_REQUEST)).rejects.toThrow(ApiError);
        await api.requestReflection(REFLECTION_REQUEST);
        expect(network.listRoutes().slice(-2)).toEqual(['POST /account', 'POST /reflection']);
    });

    test.each([
        ['a connection failure', failConnection],
        ['status 500', replyWithText(500, '')],
    ])('%s on refresh keeps the tokens', async (_name, reply) => {
        const expectedTokens = tokenStore.tokens;
        network.setReply('POST /account/token', reply);
        await expect(api.requestReflection(REFLECTION_REQUEST)).rejects.toThrow(ApiError);
        expect(tokenStore.tokens).toBe(expectedTokens);
    });
});

describe('the timeout of 8 seconds', () => {
    async function expectTimeout() {
        const handleError = jest.fn();
        api.requestReflection(REFLECTION_REQUEST).catch(handleError);
        await flushPromises();
        await jest.advanceTimersByTimeAsync(7999);
        expect(handleError).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);
        expect(handleError).toHaveBeenCalledWith(expect.any(ApiError));
    }

    test('covers account creation', async () => {
        network.setReply('POST /account', withholdResponse);
        await expectTimeout();
    });

    test('covers token refresh', async () => {
        storeExpiredSession();
        network.setReply('POST /account/token', withholdResponse);
        await expectTimeout();
    });

    test('covers a response body that never ends', async () => {
        network.setReply('POST /reflection', () => new Response(new ReadableStream()));
        await expectTimeout();
    });

    test('covers the keychain', async () => {
        jest.spyOn(tokenStore, 'getTokens').mockReturnValue(new Promise(() => {}));
        await expectTimeout();
    });

    test('applies to the sum of two requests of 5 seconds', async () => {
        const replyWithDelay = handleRequest => new Promise(resolve => setTimeout(resolve, 5000)).then(handleRequest);
        network.setReply('POST /account', replyWithDelay);
        network.setReply('POST /reflection', replyWithDelay);
        await expectTimeout();
    });

    test('aborts the open request', async () => {
        network.setReply('POST /reflection', withholdResponse);
        await expectTimeout();
        expect(network.listRequests('POST /reflection')[0].signal.aborted).toBe(true);
    });

    test('during account creation does not block the next request', async () => {
        network.setReply('POST /account', withholdResponse);
        await expectTimeout();
        network.resetReply('POST /account');
        expect(await api.requestReflection(REFLECTION_REQUEST)).toBe(buildAiText('Finish thesis'));
    });
});

test.each([
    ['an API error', replyWithError(503, 'mail_unavailable'), { status: 503, code: 'mail_unavailable' }],
    ['an HTML error page', replyWithText(502, '<h1>Bad Gateway</h1>'), { status: 502, code: null }],
    ['an error without a body', replyWithText(500, ''), { status: 500, code: null }],
    ['a connection failure', failConnection, { status: null, code: null }],
])('%s rejects with the status and code in an ApiError', async (_name, reply, expectedFields) => {
    network.setReply('POST /reflection/report', reply);
    await expect(api.reportReflection('Text')).rejects.toMatchObject({ name: 'ApiError', ...expectedFields });
});

test('reportReflection sends only the text', async () => {
    await api.reportReflection('An unkind reflection');
    expect(network.listRequests('POST /reflection/report')[0].body).toEqual({ text: 'An unkind reflection' });
});

test('verifyReceipt converts timestamps to UTC with milliseconds', async () => {
    network.subscription.expiresAt = '2027-01-12T17:00:00.123456+01:00';
    expect(await api.verifyReceipt(RECEIPT)).toMatchObject({
        expiresAt: '2027-01-12T16:00:00.123Z',
        trialStartedAt: null,
    });
});

describe('deleteAccount', () => {
    test('sends no request without an account', async () => {
        await api.deleteAccount();
        expect(network.requests).toEqual([]);
    });

    test('does not treat an expired access token as a deleted account', async () => {
        storeExpiredSession();
        await api.deleteAccount();
        expect(network.accountIds.size).toBe(0);
    });

    test('rejects when the refresh cannot reach the server', async () => {
        storeExpiredSession();
        network.setReply('POST /account/token', failConnection);
        await expect(api.deleteAccount()).rejects.toThrow(ApiError);
    });

    test('resolves after a 401 on refresh', async () => {
        tokenStore.tokens = { access: 'unknown', refresh: 'unknown' };
        await expect(api.deleteAccount()).resolves.toBeUndefined();
    });

    test('deletes an account whose creation is in progress', async () => {
        const resumeRoute = network.suspendRoute('POST /account');
        const requests = Promise.allSettled([api.verifyReceipt(RECEIPT), api.deleteAccount()]);
        await flushPromises();
        resumeRoute();
        await requests;
        expect(network.accountIds.size).toBe(0);
    });
});
