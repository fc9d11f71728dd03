import type { GenericSchema } from 'valibot';
import type { KeyValueStorage } from '../services/Services';
import { decodeValue, encodeValue, KEY_PREFIXES } from './format';
import { writeEntries } from './writeRecords';

/** Reads values in batches, and moves the unreadable ones to backup keys. */
export class ValueReader {
    private readonly encodedValues: Record<string, string | null> = {};
    private readonly repairEntries: Record<string, string> = {};

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly now: Date,
    ) {}

    async fetchKeys(keys: string[]): Promise<void> {
        Object.assign(this.encodedValues, await this.storage.getMany(keys));
    }

    /** Returns null for an absent value and `replacement` for an unreadable one. `key` must have been fetched. */
    getValue<Data>(key: string, schema: GenericSchema<Data>, replacement: Data | null = null): Data | null {
        const encodedValue = this.encodedValues[key] ?? null;
        if (encodedValue === null) {
            return null;
        }
        try {
            return decodeValue(encodedValue, schema);
        } catch {
            this.repairEntries[`${KEY_PREFIXES.backup}${this.now.toISOString()}/${key}`] = encodedValue;
            this.replaceValue(key, replacement);
            return replacement;
        }
    }

    /** The readable values among the fetched keys that start with `keyPrefix`, by the rest of their key. */
    getValuesByPrefix<Data>(keyPrefix: string, schema: GenericSchema<Data>): Record<string, Data> {
        const values: Record<string, Data> = {};
        for (const key of Object.keys(this.encodedValues).filter(candidate => candidate.startsWith(keyPrefix))) {
            const value = this.getValue(key, schema);
            if (value !== null) {
                values[key.slice(keyPrefix.length)] = value;
            }
        }
        return values;
    }

    replaceValue(key: string, replacement: unknown): void {
        this.repairEntries[key] = encodeValue(replacement);
    }

    /** Writes the backups and replacements atomically. Resolves whether there were any. */
    async writeRepairs(): Promise<boolean> {
        await writeEntries(this.storage, this.repairEntries);
        return Object.keys(this.repairEntries).length > 0;
    }
}
