import { buildTemplateText, type TemplateInput } from '../../src/domain/reflectionTemplate';
import { ANSWERS, buildGoal, TODAY } from '../support/builders';

const VARIANT_INDEXES = [0, 1, 2, 3];
const EFFORTS = [null, 1, 2, 3, 4, 5] as const;
const DEADLINES = ['2027-01-01', TODAY, '2027-01-10', '2027-02-08'];

function buildText(overrides: Partial<TemplateInput>) {
    const defaults = { goal: buildGoal(), answer1: ANSWERS.answer1, effort: null, today: TODAY, templateUseCount: 0 };
    return buildTemplateText({ ...defaults, ...overrides });
}

/** One text for each combination of variant, effort and deadline. */
function buildAllTexts({ title, why, answer1 }) {
    return VARIANT_INDEXES.flatMap(templateUseCount =>
        EFFORTS.flatMap(effort =>
            DEADLINES.map(deadline => buildText({ goal: { title, why, deadline }, answer1, effort, templateUseCount })),
        ),
    );
}

function getWordCount(text: string) {
    return text.split(/\s+/).length;
}

describe.each([
    { name: 'short', title: 'Finish thesis', why: 'I want to graduate', answer1: 'Write 500 words' },
    {
        name: 'long',
        title: 'Pass the bar exam in July',
        why: 'I want to help people who cannot afford a good lawyer',
        answer1: 'Two practice essays and one set of flash cards',
    },
])('with $name typical input, every combination', input => {
    const texts = buildAllTexts(input);

    test('has 50 to 80 words', () => {
        expect(texts.filter(text => getWordCount(text) < 50 || getWordCount(text) > 80)).toEqual([]);
    });

    test.each([input.title, `“${input.why}.”`, `“${input.answer1}.”`])('contains %s', expectedPart => {
        expect(texts.filter(text => !text.includes(expectedPart))).toEqual([]);
    });

    test('is distinct', () => {
        expect(new Set(texts).size).toBe(texts.length);
    });

    test('has no placeholder, negative count, double space or Markdown', () => {
        expect(texts.filter(text => /null|undefined|NaN|-\d|\b[01] days| {2}|[*_#`]/.test(text))).toEqual([]);
    });
});

describe.each([
    ['one-letter words', 'a '],
    ['English', 'write the '],
    ['one word', 'w'],
    ['Japanese', '論文を書く'],
    ['Arabic', 'أكتب '],
    ['emoji', '🎓'],
])('with input of maximum length in %s, every combination', (_name, unit) => {
    const buildInput = (length: number) => Array.from(unit.repeat(length)).slice(0, length).join('').trim();
    const title = buildInput(80);
    const texts = buildAllTexts({ title, why: buildInput(300), answer1: buildInput(300) });

    test('has at most 120 words', () => {
        expect(Math.max(...texts.map(getWordCount))).toBeLessThanOrEqual(120);
    });

    test('has at most 1,000 code points', () => {
        expect(Math.max(...texts.map(text => Array.from(text).length))).toBeLessThanOrEqual(1000);
    });

    test('contains the whole title', () => {
        expect(texts.filter(text => !text.includes(` for ${title} `))).toEqual([]);
    });

    test('splits no surrogate pair', () => {
        expect(texts.filter(text => !text.isWellFormed())).toEqual([]);
    });
});

test.each(VARIANT_INDEXES)('templateUseCount %d and its successor give different texts', templateUseCount => {
    expect(buildText({ templateUseCount })).not.toBe(buildText({ templateUseCount: templateUseCount + 1 }));
});

test('VARIANT_INDEXES covers every variant', () => {
    expect(buildText({ templateUseCount: VARIANT_INDEXES.length })).toBe(buildText({ templateUseCount: 0 }));
});

test.each([
    ['2027-01-08', 'has passed'],
    [TODAY, 'is today'],
    ['2027-01-10', 'is tomorrow'],
    ['2027-02-08', 'is 30 days away'],
])('describes the deadline %s as "%s"', (deadline, expectedPart) => {
    expect(buildText({ goal: buildGoal({ deadline }) })).toContain(`Finish thesis ${expectedPart}`);
});

test('recognizes the highest effort', () => {
    expect(buildText({ effort: 5 })).toContain('deserves credit');
});

test.each([
    ['Write!', '“Write!”'],
    ['書きます。', '“書きます。”'],
    ['Write,', '“Write.”'],
    ['Say "done."', '“Say "done."”'],
    ['Write\n\n  more', '“Write more.”'],
    ['Save $& more', '“Save $& more.”'],
])('quotes the answer %j as %s', (answer1, expectedQuote) => {
    expect(buildText({ answer1 })).toContain(expectedQuote);
});

test('quotes a title that ends with sentence punctuation', () => {
    expect(buildText({ goal: buildGoal({ title: 'Run a marathon!' }) })).toContain('for “Run a marathon!” is');
});
