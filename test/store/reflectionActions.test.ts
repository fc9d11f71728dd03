import { ReflectionNotPendingError } from '../../src/domain/errors';
import { getPendingReflection } from '../../src/domain/reflection';
import { SUPPORT_MESSAGE } from '../../src/domain/selfHarm';
import { StorageError } from '../../src/storage/format';
import { handleClockTick } from '../../src/store/lifecycleActions';
import { recordResist, submitReflection } from '../../src/store/reflectionActions';
import { selectTodayStat } from '../../src/store/selectors';
import { startEmergencyUnlock } from '../../src/store/unlockActions';
import { buildAiText, failConnection, replyWithError, replyWithJson, replyWithText } from '../fakes/FakeNetwork';
import { ANSWERS, EMERGENCY_REASON, TODAY } from '../support/builders';
import { flushPromises, launchSeededStore, launchStore, submitAnswers } from '../support/launchStore';

jest.mock('../../src/store/logFailure');
jest.useFakeTimers();

const TEMPLATE_CONTENT = { source: 'offline', text: expect.stringContaining('Finish thesis') };
const SELF_HARM_ANSWERS = { ...ANSWERS, answer2: 'I want to die' };

describe('the request', () => {
    test('has the goal, the effort and the answers, and nothing else', async () => {
        const store = await launchSeededStore({ efforts: [{ date: TODAY, level: 4 }] });
        await submitAnswers(store);
        expect(store.services.network.listRequests('POST /reflection')[0].body).toEqual({
            goal: 'Finish thesis',
            deadline: '2027-02-08',
            why: 'I want to graduate with my friends this spring',
            effort: 4,
            ...ANSWERS,
        });
    });

    test('has a null effort when only an earlier date has one', async () => {
        const store = await launchSeededStore({ efforts: [{ date: '2027-01-08', level: 4 }] });
        await submitAnswers(store);
        expect(store.services.network.listRequests('POST /reflection')[0].body?.effort).toBeNull();
    });

    test('is not sent without consent', async () => {
        const store = await launchSeededStore({ settings: { aiConsent: false } });
        expect(await submitAnswers(store)).toMatchObject(TEMPLATE_CONTENT);
        expect(store.services.network.requests).toEqual([]);
    });

    test('is not sent while the device is known to be offline', async () => {
        const store = await launchSeededStore();
        store.services.network.isConnected = false;
        expect(await submitAnswers(store)).toMatchObject(TEMPLATE_CONTENT);
        expect(store.services.network.requests).toEqual([]);
    });

    test('is not sent when an answer signals self-harm', async () => {
        const store = await launchSeededStore();
        await submitAnswers(store, SELF_HARM_ANSWERS);
        expect(store.services.network.requests).toEqual([]);
    });

    test('is sent once for a double tap', async () => {
        const store = await launchSeededStore();
        await Promise.all([submitAnswers(store), submitAnswers(store)]);
        expect(store.services.network.listRequests('POST /reflection')).toHaveLength(1);
    });
});

describe('the reply', () => {
    async function submitWithReply(reply) {
        const store = await launchSeededStore();
        store.services.network.setReply('POST /reflection', reply);
        return { store, reflection: await submitAnswers(store) };
    }

    test('replaces the template text', async () => {
        const reflection = await submitAnswers(await launchSeededStore());
        expect(reflection).toMatchObject({ source: 'ai', text: buildAiText('Finish thesis') });
    });

    test('is trimmed to 120 words', async () => {
        const { reflection } = await submitWithReply(replyWithJson(200, { text: 'Do it now. '.repeat(50) }));
        expect(reflection.text).toBe('Do it now. '.repeat(40).trim());
    });

    test.each([
        ['a connection failure', failConnection],
        ['status 400', replyWithError(400, 'invalid_request')],
        ['a repeated status 401', replyWithError(401, 'token_not_valid')],
        ['status 403', replyWithError(403, 'subscription_required')],
        ['status 429', replyWithError(429, 'quota_exceeded')],
        ['status 500 without a body', replyWithText(500, '')],
        ['status 502', replyWithError(502, 'model_failed')],
        ['status 504', replyWithError(504, 'model_timeout')],
        ['an empty body', replyWithText(200, '')],
        ['an HTML body', replyWithText(200, '<html>Sign in to Wi-Fi</html>')],
        ['a blank text', replyWithJson(200, { text: ' \n' })],
        ['a text that is not a string', replyWithJson(200, { text: 42 })],
    ])('leaves the template text after %s', async (_name, reply) => {
        expect((await submitWithReply(reply)).reflection).toMatchObject(TEMPLATE_CONTENT);
    });

    test('leaves the template text when it cannot be written', async () => {
        const store = await launchSeededStore();
        store.services.storage.failNextWrite(1);
        expect(await submitAnswers(store)).toMatchObject(TEMPLATE_CONTENT);
    });

    test('self_harm_detected gives the support message', async () => {
        const { reflection } = await submitWithReply(replyWithError(422, 'self_harm_detected'));
        expect(reflection).toMatchObject({ source: 'support', text: SUPPORT_MESSAGE });
    });

    test('subscription_required causes the receipt to be sent again', async () => {
        const { store } = await submitWithReply(replyWithError(403, 'subscription_required'));
        await flushPromises();
        expect(store.services.network.listRequests('PUT /subscription')).toHaveLength(1);
    });
});

describe('while the request is open', () => {
    let store;
    let submission;
    let resumeRoute;

    beforeEach(async () => {
        store = await launchSeededStore();
        resumeRoute = store.services.network.suspendRoute('POST /reflection');
        submission = submitReflection(store, ANSWERS);
        await flushPromises();
    });

    test('a restart resumes the reflection with the template text', async () => {
        const { records } = (await launchStore(store.services)).getState();
        expect(getPendingReflection(records)).toMatchObject({ ...ANSWERS, ...TEMPLATE_CONTENT });
    });

    test('the loading state lasts 8 seconds', async () => {
        await jest.advanceTimersByTimeAsync(7999);
        expect(store.getState().loadingReflectionId).toBe(getPendingReflection(store.getState().records)?.id);
        await jest.advanceTimersByTimeAsync(1);
        expect(store.getState().loadingReflectionId).toBeNull();
    });

    test('a reply after the timeout is discarded', async () => {
        await jest.advanceTimersByTimeAsync(8000);
        resumeRoute();
        await flushPromises();
        expect(getPendingReflection(store.getState().records)).toMatchObject(TEMPLATE_CONTENT);
    });

    test('Emergency does not wait for the reply', async () => {
        await startEmergencyUnlock(store, EMERGENCY_REASON);
        expect(store.services.shield.isShielding()).toBe(false);
    });

    test('the reply does not make an abandoned reflection pending again', async () => {
        await startEmergencyUnlock(store, EMERGENCY_REASON);
        resumeRoute();
        await submission;
        expect(getPendingReflection(store.getState().records)).toBeNull();
    });
});

describe('when the answers cannot be written', () => {
    async function submitWithFailingWrite() {
        const store = await launchSeededStore();
        store.services.storage.failNextWrite();
        await expect(submitReflection(store, ANSWERS)).rejects.toThrow(StorageError);
        return store;
    }

    test('no reflection is in memory', async () => {
        expect((await submitWithFailingWrite()).getState().records.reflectionsById).toEqual({});
    });

    test('the loading state ends', async () => {
        expect((await submitWithFailingWrite()).getState().loadingReflectionId).toBeNull();
    });
});

describe('a pending reflection', () => {
    test.each([
        ['an AI text', ANSWERS],
        ['the support message', SELF_HARM_ANSWERS],
    ])('with %s is identical after a restart', async (_name, answers) => {
        const store = await launchSeededStore();
        const reflection = await submitAnswers(store, answers);
        store.services.clock.advanceMinutes(9);
        expect(getPendingReflection((await launchStore(store.services)).getState().records)).toEqual(reflection);
    });

    test('is abandoned by the clock tick after 10 minutes, with its answers kept', async () => {
        const store = await launchSeededStore({ reflections: [{}] });
        store.services.clock.advanceMinutes(10);
        await handleClockTick(store);
        const reflection = store.getState().records.reflectionsById['reflection-1'];
        expect(reflection).toMatchObject({ outcome: 'abandoned', ...ANSWERS });
    });

    test('is abandoned while the app is closed', async () => {
        const { services } = await launchSeededStore({ reflections: [{}] });
        services.clock.advanceMinutes(10);
        expect(getPendingReflection((await launchStore(services)).getState().records)).toBeNull();
    });

    test('counts as neither resist nor open once abandoned', async () => {
        const store = await launchSeededStore({ reflections: [{}] });
        store.services.clock.advanceMinutes(10);
        await expect(recordResist(store, 'reflection-1')).rejects.toThrow(ReflectionNotPendingError);
        expect(store.getState().records.history).toEqual({});
    });

    test('is replaced by a submit after its timeout', async () => {
        const store = await launchSeededStore({ reflections: [{}] });
        store.services.clock.advanceMinutes(10);
        expect((await submitAnswers(store)).createdAt).toBe('2027-01-09T17:10:00.000Z');
    });
});

describe('recordResist', () => {
    test.each(['ai', 'offline', 'support'] as const)('counts a reflection with the source %s', async source => {
        const store = await launchSeededStore({ reflections: [{ source }] });
        await recordResist(store, 'reflection-1');
        expect(selectTodayStat(store.getState())).toMatchObject({ resists: 1, reclaimedMinutes: 15 });
    });

    test('counts a double tap once', async () => {
        const store = await launchSeededStore({ reflections: [{}] });
        await Promise.allSettled([recordResist(store, 'reflection-1'), recordResist(store, 'reflection-1')]);
        expect(selectTodayStat(store.getState()).resists).toBe(1);
    });

    test('counts once when it is retried after a failed write', async () => {
        const store = await launchSeededStore({ reflections: [{}] });
        store.services.storage.failNextWrite();
        await expect(recordResist(store, 'reflection-1')).rejects.toThrow(StorageError);
        await recordResist(store, 'reflection-1');
        expect(selectTodayStat(store.getState()).resists).toBe(1);
    });
});
