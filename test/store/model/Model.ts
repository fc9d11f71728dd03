export const TIME_ZONES = [
    'America/New_York',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Honolulu',
    'Pacific/Kiritimati',
];

// Intl keeps the model independent of the app's date functions. The locale sv-SE formats dates as YYYY-MM-DD.
const DATE_FORMATS = Object.fromEntries(
    TIME_ZONES.map(timeZone => [timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone })]),
);

export interface DayCounts {
    resists: number;
    opens: number;
    emergencies: number;
}

export const ZERO_COUNTS: DayCounts = { resists: 0, opens: 0, emergencies: 0 };

interface ModelUnlock {
    endsAtMs: number;
    /** By a monotonic clock. An upper bound unless `isCertain` is true. */
    remainingMs: number;
    /** False after a fault in an action that starts or ends the unlock. The shield can then be in either state. */
    isCertain: boolean;
}

/** What the rules require of the app after the commands so far. */
export class Model {
    timeZone = TIME_ZONES[0];
    countsByDate: Record<string, DayCounts> = {};
    unlock: ModelUnlock | null = null;
    /** True from a fault until a foreground or launch without one. The app may then refuse a permitted unlock. */
    hasFaultSinceSync = false;

    constructor(
        public nowMs: number,
        public dailyOpenLimit: number,
    ) {}

    getToday(): string {
        return DATE_FORMATS[this.timeZone].format(this.nowMs);
    }

    getTodayCounts(): DayCounts {
        return this.countsByDate[this.getToday()] ?? ZERO_COUNTS;
    }

    incrementCount(field: keyof DayCounts): void {
        const counts = this.getTodayCounts();
        this.countsByDate[this.getToday()] = { ...counts, [field]: counts[field] + 1 };
    }

    isUnlockPermitted(field: 'opens' | 'emergencies'): boolean {
        return this.getTodayCounts()[field] < (field === 'opens' ? this.dailyOpenLimit : 1) && !this.unlock?.isCertain;
    }

    startUnlock(minutes: number, isCertain: boolean): void {
        const durationMs = minutes * 60_000;
        // If liftShield was not reached, the native side can still have the previous unlock.
        const remainingMs = isCertain ? durationMs : Math.max(durationMs, this.unlock?.remainingMs ?? 0);
        this.unlock = { endsAtMs: this.nowMs + durationMs, remainingMs, isCertain };
    }

    endUnlock(isCertain: boolean): void {
        this.unlock = isCertain || this.unlock === null ? null : { ...this.unlock, isCertain: false };
    }

    advanceTime(durationMs: number): void {
        this.nowMs += durationMs;
        if (this.unlock !== null) {
            const remainingMs = this.unlock.remainingMs - durationMs;
            this.unlock = remainingMs > 0 ? { ...this.unlock, remainingMs } : null;
        }
    }
}
