import type { LocalDate } from './entities';
import { countCharacters } from './text';

export interface TextRule {
    minLength: number;
    maxLength: number;
    tooShortMessage: string;
}

export const TEXT_RULES = {
    title: { minLength: 1, maxLength: 80, tooShortMessage: 'Give your goal a name.' },
    why: { minLength: 10, maxLength: 300, tooShortMessage: 'Say a little more: at least 10 characters.' },
    answer: { minLength: 3, maxLength: 300, tooShortMessage: 'Add a few more words, just for yourself.' },
    reason: { minLength: 10, maxLength: 300, tooShortMessage: 'Say what’s urgent in at least 10 characters.' },
} satisfies Record<string, TextRule>;

/** Returns the message to show beside the field, or null when `text` is valid. */
export function validateText(text: string, rule: TextRule): string | null {
    const length = countCharacters(text);
    if (length < rule.minLength) {
        return rule.tooShortMessage;
    }
    return length > rule.maxLength ? `Keep it to ${rule.maxLength} characters or fewer.` : null;
}

/** Returns the message to show beside the field, or null when `deadline` is valid. */
export function validateDeadline(deadline: LocalDate, today: LocalDate): string | null {
    return deadline < today ? 'That date has passed. Choose today or later.' : null;
}

/** Returns the trimmed text. The error names the length only, because the text is private. */
export function parseText(text: string, fieldName: keyof typeof TEXT_RULES): string {
    const rule = TEXT_RULES[fieldName];
    if (validateText(text, rule) !== null) {
        throw new RangeError(
            `${fieldName} must have ${rule.minLength} to ${rule.maxLength} code points; received ${countCharacters(text)}`,
        );
    }
    return text.trim();
}
