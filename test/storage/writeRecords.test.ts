import { INITIAL_RECORDS } from '../../src/domain/entities';
import { setEffortLevel } from '../../src/domain/history';
import { completeReflection } from '../../src/domain/reflection';
import { addNormalUnlock } from '../../src/domain/unlock';
import { StorageError } from '../../src/storage/format';
import { readRecords } from '../../src/storage/readRecords';
import { writeRecords } from '../../src/storage/writeRecords';
import { FakeStorage } from '../fakes/FakeStorage';
import { buildRecords, NOW, TODAY } from '../support/builders';

const RECORDS = buildRecords({
    dayStats: [
        { date: '2026-11-30', resists: 1 },
        { date: TODAY, opens: 1 },
    ],
    reflections: [{}],
    unlocks: [{ state: 'expired' }],
});

/** The sorted keys of each `setMany` call for the change from `RECORDS` to `nextRecords`. */
async function listWrittenKeys(nextRecords) {
    const storage = new FakeStorage();
    await writeRecords(storage, RECORDS, nextRecords);
    return storage.writes.map(entries => Object.keys(entries).sort());
}

test('readRecords returns what was written', async () => {
    const storage = new FakeStorage();
    await writeRecords(storage, INITIAL_RECORDS, RECORDS);
    expect((await readRecords(storage, NOW)).data).toEqual(RECORDS);
});

test('an open is one setMany call with the four changed keys', async () => {
    const { records } = addNormalUnlock(RECORDS, { id: 'new', reflectionId: 'reflection-1', minutes: 5 }, NOW);
    expect(await listWrittenKeys(records)).toEqual([
        ['index', 'month/2027-01', 'reflection/reflection-1', 'unlocks/2027-01-09'],
    ]);
});

test('a resist writes no other month', async () => {
    const records = completeReflection(RECORDS, 'reflection-1', 'resisted', NOW);
    expect(await listWrittenKeys(records)).toEqual([['index', 'month/2027-01', 'reflection/reflection-1']]);
});

test('an effort level writes only its month', async () => {
    expect(await listWrittenKeys(setEffortLevel(RECORDS, TODAY, 3))).toEqual([['month/2027-01']]);
});

test('an equal copy writes nothing', async () => {
    expect(await listWrittenKeys(structuredClone(RECORDS))).toEqual([]);
});

test('a record that the next records lack is removed', async () => {
    const storage = new FakeStorage();
    await writeRecords(storage, INITIAL_RECORDS, RECORDS);
    await writeRecords(storage, RECORDS, { ...RECORDS, unlocksByDate: {} });
    expect((await readRecords(storage, NOW)).data.unlocksByDate[TODAY]).toEqual([]);
});

test('a failure rejects with StorageError', async () => {
    const storage = new FakeStorage();
    storage.failNextWrite();
    await expect(writeRecords(storage, INITIAL_RECORDS, RECORDS)).rejects.toThrow(StorageError);
});
