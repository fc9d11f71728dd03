import { getDaysLeft } from './dates';
import type { EffortLevel, GoalInput, LocalDate } from './entities';
import { collapseWhitespace, countWords, MAX_REFLECTION_WORD_COUNT, truncateText } from './text';

const MAX_QUOTE_WORD_COUNT = 30;
const MAX_QUOTE_CHARACTER_COUNT = 200;

interface TemplateParts {
    promiseQuote: string;
    whyQuote: string;
    goalSentence: string;
    effortSentence: string;
}

type TemplateVariant = (parts: TemplateParts) => string;

const TEMPLATE_VARIANTS: [TemplateVariant, ...TemplateVariant[]] = [
    ({ promiseQuote, whyQuote, goalSentence, effortSentence }) =>
        `You paused before opening it, and that counts. Today you promised yourself ${promiseQuote} ${goalSentence} ` +
        `Your reason was this: ${whyQuote} ${effortSentence} ` +
        'You could give your goal five minutes first. Either way, the choice is yours.',
    ({ promiseQuote, whyQuote, goalSentence, effortSentence }) =>
        `The pull is real, and it passes. ${promiseQuote} That was today’s promise. ${goalSentence} ` +
        `You wrote why it matters: ${whyQuote} ${effortSentence} ` +
        'What is the smallest step you could take now? The rest is up to you.',
    ({ promiseQuote, whyQuote, goalSentence, effortSentence }) =>
        `Here is a moment to look up. ${goalSentence} You began with this: ${whyQuote} ` +
        `And today you told yourself ${promiseQuote} ${effortSentence} ` +
        'Try one small piece of that promise, then decide what you want to do.',
    ({ promiseQuote, whyQuote, goalSentence, effortSentence }) =>
        `Reaching for your phone is only human. ${effortSentence} Your promise was ${promiseQuote} ${goalSentence} ` +
        `In your own words: ${whyQuote} ` +
        'If this app helps with that, go ahead. If not, two minutes on your goal is a start.',
];

const EFFORT_SENTENCES: Record<EffortLevel, string> = {
    1: 'Today has been slow, and it isn’t over.',
    2: 'You have made a light start today.',
    3: 'You have kept a steady pace today.',
    4: 'You gave today a solid effort.',
    5: 'You gave today everything, and that deserves credit.',
};
const UNSET_EFFORT_SENTENCE = 'Today is still yours to shape.';

export interface TemplateInput {
    goal: GoalInput;
    answer1: string;
    effort: EffortLevel | null;
    today: LocalDate;
    templateUseCount: number;
}

function buildGoalSentence(goalTitle: string, daysLeft: number): string {
    // Without quotation marks, the title's own punctuation would end the sentence.
    const title = /[.!?。！？]$/.test(goalTitle) ? `“${goalTitle}”` : goalTitle;
    if (daysLeft < 0) {
        return `The date for ${title} has passed, but the goal is still yours.`;
    }
    if (daysLeft <= 1) {
        return `The deadline for ${title} is ${daysLeft === 0 ? 'today' : 'tomorrow'}.`;
    }
    return `The deadline for ${title} is ${daysLeft} days away.`;
}

function buildQuote(text: string, maxWordCount: number): string {
    const excerpt = truncateText(collapseWhitespace(text), maxWordCount, MAX_QUOTE_CHARACTER_COUNT);
    return /[.!?…。！？؟।]["'”’»)]*$/.test(excerpt) ? `“${excerpt}”` : `“${excerpt.replace(/[\s,;:]+$/, '')}.”`;
}

export function buildTemplateText({ goal, answer1, effort, today, templateUseCount }: TemplateInput): string {
    const renderVariant = TEMPLATE_VARIANTS[templateUseCount % TEMPLATE_VARIANTS.length] ?? TEMPLATE_VARIANTS[0];
    const sentences = {
        goalSentence: buildGoalSentence(goal.title, getDaysLeft(goal.deadline, today)),
        effortSentence: effort === null ? UNSET_EFFORT_SENTENCE : EFFORT_SENTENCES[effort],
    };
    // Each quote gets half of the remaining word count, so the title and the last sentence are never cut.
    const fixedWordCount = countWords(renderVariant({ ...sentences, promiseQuote: '', whyQuote: '' }));
    const quoteWordCount = Math.min(MAX_QUOTE_WORD_COUNT, Math.floor((MAX_REFLECTION_WORD_COUNT - fixedWordCount) / 2));
    return renderVariant({
        ...sentences,
        promiseQuote: buildQuote(answer1, quoteWordCount),
        whyQuote: buildQuote(goal.why, quoteWordCount),
    });
}
