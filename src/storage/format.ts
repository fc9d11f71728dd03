import * as v from 'valibot';

/** A change to a schema or a key needs a new version and a tested migration from this one. */
const SCHEMA_VERSION = 1;

export const KEY_PREFIXES = {
    month: 'month/',
    reflection: 'reflection/',
    unlocks: 'unlocks/',
    backup: 'backup/',
};

export class StorageError extends Error {
    name = 'StorageError';
}

/** Null stands for an absent value, so that one atomic `setMany` can also remove a record. */
export function encodeValue(data: unknown): string {
    return JSON.stringify({ version: SCHEMA_VERSION, data });
}

/** Throws when `encodedValue` is not JSON, has another version or does not match `schema`. */
export function decodeValue<Data>(encodedValue: string, schema: v.GenericSchema<Data>): Data | null {
    const { data } = v.parse(
        v.object({ version: v.literal(SCHEMA_VERSION), data: v.unknown() }),
        JSON.parse(encodedValue),
    );
    return data === null ? null : v.parse(schema, data);
}
