import { countCharacters, splitAroundPhrase, trimReflectionText } from '../../src/domain/text';

function buildWords(wordCount: number) {
    return Array(wordCount).fill('word').join(' ');
}

test.each([
    ['  abc \n', 3],
    ['🎓🎓', 2],
    ['👩‍🎓', 3],
    ['\u3000論文\u3000', 2],
    ['e\u0301', 2],
])('countCharacters counts %j as %d code points', (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
});

describe('trimReflectionText', () => {
    test('keeps a text of 120 words', () => {
        expect(trimReflectionText(`First. ${buildWords(119)}`)).toBe(`First. ${buildWords(119)}`);
    });

    test('removes only the outer white space', () => {
        expect(trimReflectionText('\n First.\n\nSecond. ')).toBe('First.\n\nSecond.');
    });

    test.each(['.', '!', '?', '.”', '؟', '।'])('cuts 121 words at the last sentence end "%s"', terminator => {
        const expectedText = `${buildWords(50)}. ${buildWords(50)}${terminator}`;
        expect(trimReflectionText(`${expectedText} ${buildWords(21)}.`)).toBe(expectedText);
    });

    test('keeps a sentence that ends with word 120', () => {
        const expectedText = `First. ${buildWords(119)}.`;
        expect(trimReflectionText(`${expectedText} More.`)).toBe(expectedText);
    });

    test('cuts after word 120 when there is no sentence end', () => {
        expect(trimReflectionText(buildWords(200))).toBe(`${buildWords(120)}…`);
    });

    test('does not treat a decimal point as a sentence end', () => {
        expect(trimReflectionText(`${buildWords(100)}. Only 2.5 ${buildWords(30)}`)).toBe(`${buildWords(100)}.`);
    });

    test('cuts a script without spaces at the last sentence end within 1,000 code points', () => {
        const sentence = `${'論'.repeat(299)}。`;
        expect(trimReflectionText(sentence.repeat(4))).toBe(sentence.repeat(3));
    });

    test('cuts emoji at 1,000 code points, the ellipsis included', () => {
        expect(trimReflectionText('🎓'.repeat(1001))).toBe(`${'🎓'.repeat(999)}…`);
    });
});

describe('splitAroundPhrase', () => {
    test('ignores case', () => {
        expect(splitAroundPhrase('So finish thesis.', 'Finish Thesis')).toEqual({
            before: 'So ',
            match: 'finish thesis',
            after: '.',
        });
    });

    test('skips an occurrence inside a longer word', () => {
        expect(splitAroundPhrase('Start your art.', 'art').before).toBe('Start your ');
    });

    test.each(['Learn C++ (fast)', '論文', '🎓'])('matches the phrase %s literally', phrase => {
        expect(splitAroundPhrase(`は${phrase}を`, phrase).match).toBe(phrase);
    });

    test('returns the whole text as before when there is no match', () => {
        expect(splitAroundPhrase('Keep going.', 'thesis')).toEqual({ before: 'Keep going.', match: '', after: '' });
    });
});
