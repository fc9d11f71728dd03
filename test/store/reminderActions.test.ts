/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { NotificationPermissionError } from '../../src/services/Reminders';
import { saveEffort } from '../../src/store/effortActions';
import { saveReminder, syncReminder } from '../../src/store/reminderActions';
import { selectTodayEffort } from '../../src/store/selectors';
import { setTimeZone } from '../support/deviceTime';
import { launchSeededStore } from '../support/launchStore';

jest.mock('../../src/store/logFailure');

describe('enabling the reminder', () => {
    test('schedules it at reminderTime', async () => {
        const store = await launchSeededStore();
        await saveReminder(store, { reminderEnabled: true, reminderTime: '18:15' });
        expect(store.services.reminders.scheduledTimes[0]).toEqual(new Date('2027-01-09T18:15'));
    });

    test('leaves it off when the notification permission is denied', async () => {
        const store = await launchSeededStore();
        store.services.reminders.isPermissionGranted = false;
        await expect(saveReminder(store, { reminderEnabled: true })).rejects.toThrow(NotificationPermissionError);
        expect(store.getState().records.settings.reminderEnabled).toBe(false);
    });
});

describe('with the reminder on at 20:00', () => {
    let store;
    let reminders;

    beforeEach(async () => {
        store = await launchSeededStore({ settings: { reminderEnabled: true, reminderTime: '20:00' } });
        reminders = store.services.reminders;
    });

    test('disabling it cancels every notification', async () => {
        await saveReminder(store, { reminderEnabled: false });
        expect(reminders.scheduledTimes).toEqual([]);
    });

    test('a new reminderTime replaces the schedule', async () => {
        await saveReminder(store, { reminderTime: '08:00' });
        expect(reminders.scheduledTimes[0]).toEqual(new Date('2027-01-10T08:00'));
    });

    test('saveEffort removes the notification of today', async () => {
        await saveEffort(store, 3);
        expect(reminders.scheduledTimes[0]).toEqual(new Date('2027-01-10T20:00'));
    });

    test('saveEffort succeeds when scheduling fails', async () => {
        jest.spyOn(reminders, 'scheduleReminder').mockRejectedValueOnce(new Error('Scheduling failed'));
        await saveEffort(store, 3);
        expect(selectTodayEffort(store.getState())).toBe(3);
    });

    test('syncReminder repeats a schedule that failed', async () => {
        jest.spyOn(reminders, 'scheduleReminder').mockRejectedValueOnce(new Error('Scheduling failed'));
        await saveEffort(store, 3);
        await syncReminder(store);
        expect(reminders.scheduledTimes[0]).toEqual(new Date('2027-01-10T20:00'));
    });

    test('syncReminder skips an unchanged schedule', async () => {
        await syncReminder(store);
        expect(reminders.calls).toEqual(['scheduleReminder']);
    });

    test('syncReminder follows a time zone change', async () => {
        setTimeZone('Europe/London');
        await syncReminder(store);
        expect(reminders.scheduledTimes[0]).toEqual(new Date('2027-01-09T20:00Z'));
    });
});
