import type { KeyValueStorage } from '../../src/services/Services';

export class FakeStorage implements KeyValueStorage {
    readonly calls: (keyof KeyValueStorage)[] = [];
    /** Every key passed to `getMany`, in order. */
    readonly readKeys: string[] = [];
    /** The argument of every successful `setMany`, in order. */
    readonly writes: Record<string, string>[] = [];
    /** A listed method rejects and changes nothing. */
    readonly failingMethods = new Set<keyof KeyValueStorage>();
    private failingWriteIndex: number | null = null;

    constructor(public entries: Record<string, string> = {}) {}

    /** Makes one `setMany` call reject, after `successCount` more calls have succeeded. */
    failNextWrite(successCount: number = 0): void {
        this.failingWriteIndex = this.writes.length + successCount;
    }

    async getMany(keys: string[]): Promise<Record<string, string | null>> {
        this.handleCall('getMany');
        this.readKeys.push(...keys);
        return Object.fromEntries(keys.map(key => [key, this.entries[key] ?? null]));
    }

    async setMany(entries: Record<string, string>): Promise<void> {
        this.handleCall('setMany');
        if (this.failingWriteIndex === this.writes.length) {
            this.failingWriteIndex = null;
            throw new Error('failNextWrite was called');
        }
        this.writes.push(entries);
        this.entries = { ...this.entries, ...entries };
    }

    async getAllKeys(): Promise<string[]> {
        this.handleCall('getAllKeys');
        return Object.keys(this.entries);
    }

    async clear(): Promise<void> {
        this.handleCall('clear');
        this.entries = {};
    }

    private handleCall(method: keyof KeyValueStorage): void {
        this.calls.push(method);
        if (this.failingMethods.has(method)) {
            throw new Error(`failingMethods contains ${method}`);
        }
    }
}
