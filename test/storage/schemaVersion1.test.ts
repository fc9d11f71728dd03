import { decodeValue } from '../../src/storage/format';
import { readRecords } from '../../src/storage/readRecords';
import { reflectionSchema } from '../../src/storage/schemas';
import { FakeStorage } from '../fakes/FakeStorage';
import entries from '../fixtures/stored-records-v1.json';

// The fixture is what installed apps hold. When a test here fails, add a migration; do not edit the fixture.
const LAUNCH_TIME = new Date('2027-01-09T00:01');

function parseEntry(key: keyof typeof entries) {
    return JSON.parse(entries[key]).data;
}

test('launch loads every field', async () => {
    expect(await readRecords(new FakeStorage(entries), LAUNCH_TIME)).toEqual({
        hasUnreadableValues: false,
        data: {
            goal: parseEntry('goal'),
            blockConfig: parseEntry('blockConfig'),
            settings: parseEntry('settings'),
            subscription: parseEntry('subscription'),
            history: { '2026-11': parseEntry('month/2026-11'), '2027-01': parseEntry('month/2027-01') },
            reflectionsById: { r4: parseEntry('reflection/r4') },
            unlocksByDate: { '2027-01-08': parseEntry('unlocks/2027-01-08'), '2027-01-09': [] },
            templateUseCount: 2,
        },
    });
});

test.each(['reflection/r0', 'reflection/r1', 'reflection/r2', 'reflection/r3'] as const)(
    'the past %s decodes with every field',
    key => {
        expect(decodeValue(entries[key], reflectionSchema)).toEqual(parseEntry(key));
    },
);
