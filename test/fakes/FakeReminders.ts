import type { Reminders } from '../../src/services/Reminders';

export class FakeReminders implements Reminders {
    readonly calls: (keyof Reminders)[] = [];
    isPermissionGranted = true;
    scheduledTimes: Date[] = [];

    async requestPermission(): Promise<boolean> {
        this.calls.push('requestPermission');
        return this.isPermissionGranted;
    }

    async scheduleReminder(times: Date[]): Promise<void> {
        this.calls.push('scheduleReminder');
        this.scheduledTimes = times;
    }

    async cancelReminder(): Promise<void> {
        this.calls.push('cancelReminder');
        this.scheduledTimes = [];
    }
}
