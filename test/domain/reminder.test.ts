import { listReminderTimes } from '../../src/domain/reminder';
import { buildRecords, NOW, TODAY } from '../support/builders';

const settings = { reminderEnabled: true, reminderTime: '20:30' };

test('is empty while the reminder is off', () => {
    expect(listReminderTimes(buildRecords(), NOW)).toEqual([]);
});

test('lists reminderTime on consecutive dates, starting today', () => {
    expect(listReminderTimes(buildRecords({ settings }), NOW).slice(0, 2)).toEqual([
        new Date('2027-01-09T20:30'),
        new Date('2027-01-10T20:30'),
    ]);
});

test('skips today when its effort is set', () => {
    const records = buildRecords({ settings, efforts: [{ date: TODAY, level: 3 }] });
    expect(listReminderTimes(records, NOW)[0]).toEqual(new Date('2027-01-10T20:30'));
});

test('skips today once reminderTime is reached', () => {
    const [firstTime] = listReminderTimes(buildRecords({ settings }), new Date('2027-01-09T20:30'));
    expect(firstTime).toEqual(new Date('2027-01-10T20:30'));
});

test('keeps the local time when daylight saving time starts', () => {
    const times = listReminderTimes(buildRecords({ settings }), new Date('2027-03-13T12:00'));
    expect(times.slice(0, 2)).toEqual([new Date('2027-03-13T20:30-05:00'), new Date('2027-03-14T20:30-04:00')]);
});

test('stays below the 64 pending notifications of iOS', () => {
    expect(listReminderTimes(buildRecords({ settings }), NOW).length).toBeLessThan(64);
});
