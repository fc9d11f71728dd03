import { INITIAL_RECORDS } from '../../src/domain/entities';
import { readRecords, readUnlocks } from '../../src/storage/readRecords';
import { FakeStorage } from '../fakes/FakeStorage';
import { buildRecords, NOW, TODAY } from '../support/builders';
import { createSeededServices } from '../support/createFakeServices';

const RECORDS = buildRecords({
    dayStats: [
        { date: '2026-12-31', resists: 1 },
        { date: TODAY, opens: 1 },
    ],
    reflections: [{}],
    unlocks: [{}],
});

async function createStorage(records = RECORDS, replacedEntries = {}) {
    const { storage } = await createSeededServices(records);
    Object.assign(storage.entries, replacedEntries);
    return storage;
}

test('empty storage gives the initial records', async () => {
    expect(await readRecords(new FakeStorage(), NOW)).toEqual({
        data: { ...INITIAL_RECORDS, unlocksByDate: { [TODAY]: [] } },
        hasUnreadableValues: false,
    });
});

test('launch makes two getMany calls and no other call', async () => {
    const storage = await createStorage();
    await readRecords(storage, NOW);
    expect(storage.calls).toEqual(['getMany', 'getMany']);
});

test('launch reads no reflection but the pending one', async () => {
    const storage = await createStorage(
        buildRecords({ reflections: [{ id: 'past', outcome: 'resisted' }, { id: 'pending' }] }),
    );
    await readRecords(storage, NOW);
    expect(storage.readKeys.filter(key => key.startsWith('reflection/'))).toEqual(['reflection/pending']);
});

test('launch reads the unlocks of today and of the date of the active unlock only', async () => {
    const unlocks = [
        { startedAt: '2027-01-05T17:00:00.000Z', state: 'expired' },
        { startedAt: '2027-01-07T17:00:00.000Z', state: 'active' },
    ];
    const storage = await createStorage(buildRecords({ unlocks }));
    await readRecords(storage, NOW);
    expect(storage.readKeys.filter(key => key.startsWith('unlocks/')).sort()).toEqual([
        'unlocks/2027-01-07',
        'unlocks/2027-01-09',
    ]);
});

describe.each([
    ['index', { reflectionsById: {} }],
    ['goal', { goal: null }],
    ['blockConfig', { blockConfig: expect.objectContaining({ appTokens: null, enabled: true, dailyOpenLimit: 3 }) }],
    ['settings', { settings: expect.objectContaining({ onboardingDone: true, aiConsent: false }) }],
    ['subscription', { subscription: expect.objectContaining({ status: 'active', storeReceipt: null }) }],
    ['month/2026-12', { history: { '2027-01': RECORDS.history['2027-01'] } }],
    ['reflection/reflection-1', { reflectionsById: {} }],
    ['unlocks/2027-01-09', { unlocksByDate: { [TODAY]: [] } }],
])('with an unreadable %s', (key, expectedChanges) => {
    const unreadableValue = '{"version":1,"da';
    let storage;

    beforeEach(async () => {
        storage = await createStorage(RECORDS, { [key]: unreadableValue });
    });

    test('the other records load', async () => {
        expect(await readRecords(storage, NOW)).toEqual({
            data: { ...RECORDS, ...expectedChanges },
            hasUnreadableValues: true,
        });
    });

    test('one write moves the value to a backup key', async () => {
        await readRecords(storage, NOW);
        expect(storage.writes).toEqual([
            { [`backup/${NOW.toISOString()}/${key}`]: unreadableValue, [key]: expect.any(String) },
        ]);
    });

    test('the next launch loads the same records without a notice', async () => {
        const { data } = await readRecords(storage, NOW);
        expect(await readRecords(storage, NOW)).toEqual({ data, hasUnreadableValues: false });
    });
});

test.each([
    ['an empty string', ''],
    ['JSON null', 'null'],
    ['a value without a version', JSON.stringify({ data: RECORDS.goal })],
    ['a value without data', JSON.stringify({ version: 1 })],
    ['a later version', JSON.stringify({ version: 2, data: RECORDS.goal })],
    ['a missing field', JSON.stringify({ version: 1, data: { ...RECORDS.goal, title: undefined } })],
    ['a malformed date', JSON.stringify({ version: 1, data: { ...RECORDS.goal, deadline: 'February 8' } })],
])('%s is unreadable', async (_name, goal) => {
    const storage = await createStorage(RECORDS, { goal });
    expect((await readRecords(storage, NOW)).hasUnreadableValues).toBe(true);
});

test('a missing index is rebuilt from the month keys', async () => {
    const storage = await createStorage();
    delete storage.entries.index;
    expect((await readRecords(storage, NOW)).data.history).toEqual(RECORDS.history);
});

test('readUnlocks reports an unreadable value and returns no unlocks', async () => {
    const storage = new FakeStorage({ 'unlocks/2027-01-09': '[' });
    expect(await readUnlocks(storage, NOW)).toEqual({ data: [], hasUnreadableValues: true });
});
