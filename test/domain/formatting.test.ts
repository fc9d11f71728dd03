import {
    formatCountdown,
    formatDate,
    formatDuration,
    formatOpensLeft,
    formatOpensUsed,
    formatReclaimedHours,
    formatSelection,
} from '../../src/domain/formatting';
import { TODAY } from '../support/builders';

test.each([
    [0, '0.0'],
    [15, '0.3'],
    [30, '0.5'],
    [45, '0.8'],
    [60, '1.0'],
    [69, '1.2'],
    [6015, '100.3'],
])('formatReclaimedHours rounds %d minutes half up to %s', (minutes, expectedText) => {
    expect(formatReclaimedHours(minutes)).toBe(expectedText);
});

test('formatOpensUsed shows an openCount above the limit', () => {
    expect(formatOpensUsed({ openCount: 3, dailyOpenLimit: 1, remainingOpenCount: 0 })).toBe('3 of 1 used');
});

test('formatOpensLeft spells out zero', () => {
    expect(formatOpensLeft(0)).toBe('No opens left');
});

test.each([
    [0, '0 min'],
    [120, '2 h'],
    [139, '2 h 19 min'],
])('formatDuration formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
    [0, '0:00'],
    [65, '1:05'],
    [3600, '60:00'],
])('formatCountdown formats %d seconds as %s', (seconds, expectedText) => {
    expect(formatCountdown(seconds)).toBe(expectedText);
});

test.each([
    [0, 0, ''],
    [1, 0, '1 app'],
    [0, 2, '2 categories'],
    [6, 1, '6 apps and 1 category'],
])('formatSelection formats %d apps and %d categories as %j', (appCount, categoryCount, expectedText) => {
    expect(formatSelection({ appCount, categoryCount })).toBe(expectedText);
});

test('formatDate omits the year of a near date', () => {
    expect(formatDate('2026-12-20', TODAY)).not.toContain('2026');
});

test('formatDate includes the year of a distant date', () => {
    expect(formatDate('2027-12-20', TODAY)).toContain('2027');
});
