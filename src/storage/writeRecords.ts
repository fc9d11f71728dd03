import type { LocalMonth, Records } from '../domain/entities';
import { getPendingReflection } from '../domain/reflection';
import { getActiveUnlockDate } from '../domain/unlock';
import type { KeyValueStorage } from '../services/Services';
import { encodeValue, KEY_PREFIXES, StorageError } from './format';
import type { StorageIndex } from './schemas';

export function getMonthRange(months: LocalMonth[]): StorageIndex['monthRange'] {
    const [first, ...laterMonths] = [...months].sort();
    return first === undefined ? null : { first, last: laterMonths.pop() ?? first };
}

function buildIndex(records: Records): StorageIndex {
    return {
        monthRange: getMonthRange(Object.keys(records.history)),
        pendingReflectionId: getPendingReflection(records)?.id ?? null,
        activeUnlockDate: getActiveUnlockDate(records),
        templateUseCount: records.templateUseCount,
    };
}

function getSingletonValues(records: Records): Record<string, unknown> {
    const { goal, blockConfig, settings, subscription } = records;
    return { goal, blockConfig, settings, subscription, index: buildIndex(records) };
}

function encodeChangedValues(
    keyPrefix: string,
    previous: Record<string, unknown>,
    next: Record<string, unknown>,
): Record<string, string> {
    const entries: Record<string, string> = {};
    // Records are immutable, so an identical reference needs no encoding to be compared.
    for (const name of Object.keys({ ...previous, ...next }).filter(key => previous[key] !== next[key])) {
        const encodedValue = encodeValue(next[name] ?? null);
        if (encodedValue !== encodeValue(previous[name] ?? null)) {
            entries[keyPrefix + name] = encodedValue;
        }
    }
    return entries;
}

export async function writeEntries(storage: KeyValueStorage, entries: Record<string, string>): Promise<void> {
    const keys = Object.keys(entries);
    if (keys.length === 0) {
        return;
    }
    try {
        await storage.setMany(entries);
    } catch (error) {
        throw new StorageError(`setMany failed for keys ${keys.join(', ')}: ${String(error)}`);
    }
}

/** Writes the values that differ between `previous` and `next` in one atomic call. */
export function writeRecords(storage: KeyValueStorage, previous: Records, next: Records): Promise<void> {
    return writeEntries(storage, {
        ...encodeChangedValues('', getSingletonValues(previous), getSingletonValues(next)),
        ...encodeChangedValues(KEY_PREFIXES.month, previous.history, next.history),
        ...encodeChangedValues(KEY_PREFIXES.reflection, previous.reflectionsById, next.reflectionsById),
        ...encodeChangedValues(KEY_PREFIXES.unlocks, previous.unlocksByDate, next.unlocksByDate),
    });
}
