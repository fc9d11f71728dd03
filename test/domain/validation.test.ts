import { parseText, TEXT_RULES, validateDeadline, validateText } from '../../src/domain/validation';
import { TODAY } from '../support/builders';

describe.each([
    ['title', 1, 80],
    ['why', 10, 300],
    ['answer', 3, 300],
    ['reason', 10, 300],
] as const)('validateText for %s', (fieldName, minLength, maxLength) => {
    const rule = TEXT_RULES[fieldName];

    test.each([minLength, maxLength])('accepts %d emoji with outer white space', length => {
        expect(validateText(` ${'🎓'.repeat(length)}\n`, rule)).toBeNull();
    });

    test('refuses one code point below minLength', () => {
        expect(validateText(`  ${'🎓'.repeat(minLength - 1)}  `, rule)).toBe(rule.tooShortMessage);
    });

    test('names maxLength for one code point above it', () => {
        expect(validateText('a'.repeat(maxLength + 1), rule)).toContain(`${maxLength} characters`);
    });
});

test('validateText asks for a few more words after the answer "No"', () => {
    expect(validateText('No', TEXT_RULES.answer)).toContain('a few more words');
});

test('parseText omits the text from its error', () => {
    expect(() => parseText('Secret', 'why')).toThrow(new RangeError('why must have 10 to 300 code points; received 6'));
});

test('validateDeadline accepts today', () => {
    expect(validateDeadline(TODAY, TODAY)).toBeNull();
});

test('validateDeadline refuses yesterday', () => {
    expect(validateDeadline('2027-01-08', TODAY)).toContain('today or later');
});
