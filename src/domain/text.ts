export const MAX_REFLECTION_WORD_COUNT = 120;
const MAX_REFLECTION_CHARACTER_COUNT = 1000;

// A Latin terminator needs white space after it, so that "2.5" is not a sentence end. CJK terminators take none.
const THROUGH_LAST_SENTENCE_END = /^[\s\S]*(?:[.!?…؟।]["'”’»)]*(?=\s)|[。！？][」』”）]*)/;

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
    return Array.from(text.trim()).length;
}

export function countWords(text: string): number {
    return text.match(/\S+/g)?.length ?? 0;
}

export function collapseWhitespace(text: string): string {
    return text.trim().replace(/\s+/g, ' ');
}

function getPrefix(text: string, maxWordCount: number, maxCharacterCount: number): string {
    const words = text.match(/\s*\S+/g) ?? [];
    return Array.from(words.slice(0, maxWordCount).join('')).slice(0, maxCharacterCount).join('');
}

/** Returns `text` when it is within both limits, and otherwise a prefix with an ellipsis that is within them. */
export function truncateText(text: string, maxWordCount: number, maxCharacterCount: number): string {
    if (getPrefix(text, maxWordCount, maxCharacterCount) === text) {
        return text;
    }
    return `${getPrefix(text, maxWordCount, maxCharacterCount - 1).replace(/[\s.,;:]+$/, '')}…`;
}

/** Limits a reflection's length, cutting at a sentence end where there is one. */
export function trimReflectionText(untrimmedText: string): string {
    const text = untrimmedText.trim();
    const prefix = getPrefix(text, MAX_REFLECTION_WORD_COUNT, MAX_REFLECTION_CHARACTER_COUNT);
    if (prefix === text) {
        return text;
    }
    const completeSentences = `${prefix} `.match(THROUGH_LAST_SENTENCE_END)?.[0];
    return completeSentences ?? truncateText(text, MAX_REFLECTION_WORD_COUNT, MAX_REFLECTION_CHARACTER_COUNT);
}

/** Splits `text` around the first occurrence of `phrase` that is not part of a longer Latin word, ignoring case. */
export function splitAroundPhrase(text: string, phrase: string): { before: string; match: string; after: string } {
    const escapedPhrase = phrase.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    const result = new RegExp(`(?<!\\w)${escapedPhrase}(?!\\w)`, 'i').exec(text);
    if (!result) {
        return { before: text, match: '', after: '' };
    }
    const [match] = result;
    return { before: text.slice(0, result.index), match, after: text.slice(result.index + match.length) };
}
