import { MS_PER_MINUTE } from '../../src/domain/dates';
import type { Clock } from '../../src/services/Services';

/** Returns a fixed time until it is set or advanced. It is independent of Jest's timers. */
export class FakeClock implements Clock {
    private nowMs: number;

    constructor(now: Date) {
        this.nowMs = now.getTime();
    }

    getNow(): Date {
        return new Date(this.nowMs);
    }

    /** A string without an offset, such as `2027-01-09T23:58`, is a local time. */
    setNow(now: Date | string): void {
        this.nowMs = new Date(now).getTime();
    }

    advanceMs(durationMs: number): void {
        this.nowMs += durationMs;
    }

    advanceMinutes(minutes: number): void {
        this.advanceMs(minutes * MS_PER_MINUTE);
    }
}
