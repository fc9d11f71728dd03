import { ApiClient } from '../../src/api/ApiClient';
import { FakeTokenStore } from '../fakes/FakeTokenStore';
import { REFLECTION_REQUEST } from '../support/builders';
import { flushPromises } from '../support/launchStore';

jest.useFakeTimers();

// The packages behind React Native's globals. Node's own implementations would hide a gap in them.
const { AbortController } = require('abort-controller/dist/abort-controller');
const { fetch, Headers, Request, Response } = require('whatwg-fetch');

let xhr;
let api;

beforeEach(() => {
    xhr = {
        open: jest.fn(),
        setRequestHeader: jest.fn(),
        send: jest.fn(),
        abort: jest.fn(),
        getAllResponseHeaders: () => '',
    };
    Object.assign(globalThis, { AbortController, Headers, Request, Response, XMLHttpRequest: jest.fn(() => xhr) });
    api = new ApiClient({
        apiBaseUrl: 'https://api.tarn.test',
        network: { isOffline: () => false, sendRequest: request => fetch(request) },
        tokenStore: new FakeTokenStore({ access: 'access-token', refresh: 'refresh-token' }),
    });
});

describe('with the fetch polyfill of React Native, a request', () => {
    let result;

    beforeEach(async () => {
        result = api.requestReflection(REFLECTION_REQUEST).catch(error => error);
        await flushPromises();
    });

    test('keeps its method and URL', () => {
        expect(xhr.open).toHaveBeenCalledWith('POST', 'https://api.tarn.test/reflection', true);
    });

    test('keeps its bearer header', () => {
        expect(xhr.setRequestHeader).toHaveBeenCalledWith('authorization', 'Bearer access-token');
    });

    test('keeps its body', () => {
        expect(xhr.send).toHaveBeenCalledWith(JSON.stringify(REFLECTION_REQUEST));
    });

    test('keeps its abort signal', async () => {
        await jest.advanceTimersByTimeAsync(8000);
        expect(xhr.abort).toHaveBeenCalled();
    });

    test('resolves the text of the response', async () => {
        Object.assign(xhr, { status: 200, response: '{"text":"論文 🎓"}' }).onload();
        await jest.advanceTimersByTimeAsync(0);
        expect(await result).toBe('論文 🎓');
    });
});
