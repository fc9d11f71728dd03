import { ApiError } from '../../src/api/http';
import { INITIAL_RECORDS } from '../../src/domain/entities';
import { StorageError } from '../../src/storage/format';
import { deleteAllData } from '../../src/store/deletionActions';
import { resumeApp } from '../../src/store/lifecycleActions';
import { submitReflection } from '../../src/store/reflectionActions';
import { syncReminder } from '../../src/store/reminderActions';
import { sendReceipt } from '../../src/store/subscriptionActions';
import { failConnection, replyWithText } from '../fakes/FakeNetwork';
import { ANSWERS } from '../support/builders';
import { completeResist, flushPromises, launchSeededStore, launchStore } from '../support/launchStore';

jest.mock('../../src/store/logFailure');
jest.useFakeTimers();

const NO_DATA = { accountCount: 0, entries: {}, tokens: null, appliedTokens: null, summary: null, reminderCount: 0 };

let store;
let services;

function getRemainingData() {
    return {
        accountCount: services.network.accountIds.size,
        entries: services.storage.entries,
        tokens: services.tokenStore.tokens,
        appliedTokens: services.shield.state.appliedTokens,
        summary: services.shield.state.summary,
        reminderCount: services.reminders.scheduledTimes.length,
    };
}

/** A call that never returns, as when the process ends in it. */
function suspendCall() {
    return new Promise(() => {});
}

beforeEach(async () => {
    store = await launchSeededStore({ settings: { reminderEnabled: true } });
    services = store.services;
    await completeResist(store);
    // Otherwise each launch would store the subscription again.
    services.billing.state.isReachable = false;
});

describe('deleteAllData', () => {
    test('removes the account, records, shield, native state, reminder and tokens', async () => {
        await deleteAllData(store);
        expect(getRemainingData()).toEqual(NO_DATA);
    });

    test('returns the records in memory to a fresh install', async () => {
        await deleteAllData(store);
        expect(store.getState().records).toEqual(INITIAL_RECORDS);
    });

    test('discards an unanswered reflection request', async () => {
        services.shield.requestReflection();
        await resumeApp(store);
        await deleteAllData(store);
        expect(store.getState().hasReflectionRequest).toBe(false);
    });

    test('proceeds when the account is already gone', async () => {
        services.network.accountIds.clear();
        await deleteAllData(store);
        expect(getRemainingData()).toEqual(NO_DATA);
    });

    test('proceeds offline when no account was created', async () => {
        const offlineStore = await launchSeededStore();
        offlineStore.services.network.isConnected = false;
        await deleteAllData(offlineStore);
        expect(offlineStore.services.storage.entries).toEqual({});
    });

    test('leaves nothing after a double tap', async () => {
        await Promise.all([deleteAllData(store), deleteAllData(store)]);
        expect(getRemainingData()).toEqual(NO_DATA);
    });

    test('deletes nothing when its first write fails', async () => {
        const expectedData = getRemainingData();
        services.storage.failNextWrite();
        await expect(deleteAllData(store)).rejects.toThrow(StorageError);
        expect(getRemainingData()).toEqual(expectedData);
    });
});

describe('when the server step fails', () => {
    test.each([
        ['a connection failure', failConnection],
        ['status 500', replyWithText(500, '')],
    ])('with %s, everything is kept, also after a restart', async (_name, reply) => {
        const expectedData = getRemainingData();
        services.network.setReply('DELETE /account', reply);
        await expect(deleteAllData(store)).rejects.toThrow(ApiError);
        services.network.resetReply('DELETE /account');
        await launchStore(services);
        expect(getRemainingData()).toEqual(expectedData);
    });

    test('because only the response was lost, a retry completes the deletion', async () => {
        services.network.setReply('DELETE /account', handleRequest => {
            handleRequest();
            return failConnection(handleRequest);
        });
        await expect(deleteAllData(store)).rejects.toThrow(ApiError);
        services.network.resetReply('DELETE /account');
        await deleteAllData(store);
        expect(getRemainingData()).toEqual(NO_DATA);
    });
});

describe('when the process ends during the request', () => {
    test('after the server has deleted the account, the next launch completes the deletion', async () => {
        services.network.setReply('DELETE /account', handleRequest => {
            handleRequest();
            return suspendCall();
        });
        deleteAllData(store);
        await flushPromises();
        services.network.resetReply('DELETE /account');
        await launchStore(services);
        expect(getRemainingData()).toEqual(NO_DATA);
    });

    test('before the server has received it, an offline launch keeps everything', async () => {
        const expectedData = getRemainingData();
        services.network.suspendRoute('DELETE /account');
        deleteAllData(store);
        await flushPromises();
        services.network.isConnected = false;
        await launchStore(services);
        expect(getRemainingData()).toEqual(expectedData);
    });
});

test('the next launch completes a deletion whose write after the server step failed', async () => {
    services.storage.failNextWrite(1);
    await expect(deleteAllData(store)).rejects.toThrow(StorageError);
    await launchStore(services);
    expect(getRemainingData()).toEqual(NO_DATA);
});

describe.each([
    ['shield', 'deleteState'],
    ['reminders', 'cancelReminder'],
    ['tokenStore', 'deleteTokens'],
    ['storage', 'clear'],
])('at %s.%s', (serviceName, method) => {
    test('the next launch completes an interrupted deletion offline', async () => {
        jest.spyOn(services[serviceName], method).mockImplementationOnce(suspendCall);
        deleteAllData(store);
        await flushPromises();
        services.network.isConnected = false;
        await launchStore(services);
        expect(getRemainingData()).toEqual(NO_DATA);
    });

    test('a retry completes a failed deletion offline', async () => {
        jest.spyOn(services[serviceName], method).mockRejectedValueOnce(new Error('The call failed'));
        await expect(deleteAllData(store)).rejects.toThrow('The call failed');
        services.network.isConnected = false;
        await deleteAllData(store);
        expect(getRemainingData()).toEqual(NO_DATA);
    });
});

describe('work that overlaps a deletion restores nothing', () => {
    test.each([
        ['resumeApp', resumeApp],
        ['syncReminder', syncReminder],
        ['sendReceipt', sendReceipt],
    ])('when %s starts during the last step', async (_name, runAction) => {
        const clearStorage = services.storage.clear.bind(services.storage);
        jest.spyOn(services.storage, 'clear').mockImplementationOnce(() => {
            runAction(store);
            return flushPromises().then(clearStorage);
        });
        services.clock.setNow('2027-01-10T12:00');
        await deleteAllData(store);
        await flushPromises();
        expect(getRemainingData()).toEqual(NO_DATA);
    });

    test('when an AI reply arrives afterwards', async () => {
        const resumeRoute = services.network.suspendRoute('POST /reflection');
        const submission = submitReflection(store, ANSWERS);
        await flushPromises();
        await deleteAllData(store);
        resumeRoute();
        await submission;
        expect(getRemainingData()).toEqual(NO_DATA);
    });
});
