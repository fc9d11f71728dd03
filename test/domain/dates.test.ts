/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { addLocalDays, getLocalDate, getMinutesUntilMidnight, listDatesThrough } from '../../src/domain/dates';
import { setTimeZone } from '../support/deviceTime';

test.each([
    ['America/New_York', '2027-01-10T04:59:59.999Z', '2027-01-09'],
    ['America/New_York', '2027-01-10T05:00:00.000Z', '2027-01-10'],
    ['Asia/Kathmandu', '2027-01-09T18:15:00.000Z', '2027-01-10'],
    ['Pacific/Kiritimati', '2026-12-31T10:00:00.000Z', '2027-01-01'],
])('getLocalDate in %s maps %s to %s', (timeZone, instant, expectedDate) => {
    setTimeZone(timeZone);
    expect(getLocalDate(new Date(instant))).toBe(expectedDate);
});

test.each([
    ['2026-12-31', '2027-01-01'],
    ['2028-02-28', '2028-02-29'],
    ['2027-03-14', '2027-03-15'],
    ['2027-11-07', '2027-11-08'],
])('addLocalDays advances %s to %s', (date, expectedDate) => {
    expect(addLocalDays(date, 1)).toBe(expectedDate);
});

test('listDatesThrough includes a date whose midnight is skipped by daylight saving time', () => {
    setTimeZone('America/Santiago');
    expect(listDatesThrough('2027-09-06', 3)).toEqual(['2027-09-04', '2027-09-05', '2027-09-06']);
});

test.each([
    ['in the evening', '2027-01-09T21:41', 139],
    ['in the last second', '2027-01-09T23:59:59', 1],
    ['at midnight', '2027-01-10T00:00', 24 * 60],
    ['when daylight saving time starts', '2027-03-14T00:00', 23 * 60],
    ['when daylight saving time ends', '2027-11-07T00:00', 25 * 60],
])('getMinutesUntilMidnight counts real minutes %s', (_name, now, expectedMinutes) => {
    expect(getMinutesUntilMidnight(new Date(now))).toBe(expectedMinutes);
});
