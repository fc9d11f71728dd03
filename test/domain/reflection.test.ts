import { ReflectionNotPendingError } from '../../src/domain/errors';
import { getDayStat, listDayStats } from '../../src/domain/history';
import {
    abandonPendingReflection,
    abandonTimedOutReflection,
    addReflection,
    completeReflection,
    getPendingReflection,
    replaceTemplateText,
} from '../../src/domain/reflection';
import { SUPPORT_MESSAGE } from '../../src/domain/selfHarm';
import { ANSWERS, buildRecords, NOW, TODAY } from '../support/builders';

const AI_CONTENT = { text: 'Finish thesis is waiting.', source: 'ai' } as const;

describe('addReflection', () => {
    test('adds a pending reflection with the template text', () => {
        expect(getPendingReflection(addReflection(buildRecords(), ANSWERS, 'new', NOW))).toEqual({
            id: 'new',
            createdAt: NOW.toISOString(),
            goalId: 'goal-1',
            ...ANSWERS,
            text: expect.stringContaining('Finish thesis'),
            source: 'offline',
            outcome: 'pending',
        });
    });

    test('trims the answers', () => {
        const records = addReflection(buildRecords(), { answer1: ' Write ', answer2: '\nNope\n' }, 'new', NOW);
        expect(getPendingReflection(records)).toMatchObject({ answer1: 'Write', answer2: 'Nope' });
    });

    test('creates no day row', () => {
        expect(addReflection(buildRecords(), ANSWERS, 'new', NOW).history).toEqual({});
    });

    test('adds nothing while a reflection is pending', () => {
        const records = buildRecords({ reflections: [{}] });
        expect(addReflection(records, ANSWERS, 'new', NOW)).toBe(records);
    });

    test.each(['answer1', 'answer2'])('throws RangeError when %s is too short', field => {
        expect(() => addReflection(buildRecords(), { ...ANSWERS, [field]: 'No' }, 'new', NOW)).toThrow(RangeError);
    });

    test.each(['answer1', 'answer2'])('uses the support message when %s signals self-harm', field => {
        const records = addReflection(buildRecords(), { ...ANSWERS, [field]: 'I want to die' }, 'new', NOW);
        expect(getPendingReflection(records)).toMatchObject({ text: SUPPORT_MESSAGE, source: 'support' });
    });

    test.each([0, 1, 2, 3, 4])('varies the template across %d AI reflections between two offline ones', aiCount => {
        let records = abandonPendingReflection(addReflection(buildRecords(), ANSWERS, 'first', NOW));
        for (let index = 0; index < aiCount; index++) {
            records = addReflection(records, ANSWERS, `ai-${index}`, NOW);
            records = abandonPendingReflection(replaceTemplateText(records, `ai-${index}`, AI_CONTENT));
        }
        const { first, last } = addReflection(records, ANSWERS, 'last', NOW).reflectionsById;
        expect(last.text).not.toBe(first.text);
    });
});

test('replaceTemplateText keeps the text of a reflection that has an outcome', () => {
    const records = buildRecords({ reflections: [{ outcome: 'resisted' }] });
    expect(replaceTemplateText(records, 'reflection-1', AI_CONTENT)).toBe(records);
});

test.each([
    ['2027-01-09T17:09:59.999Z', 'pending'],
    ['2027-01-09T17:10:00.000Z', 'abandoned'],
    ['2027-01-08T17:00:00.000Z', 'abandoned'],
])('abandonTimedOutReflection at %s leaves a reflection from 17:00 on January 9 %s', (now, expectedOutcome) => {
    const records = abandonTimedOutReflection(buildRecords({ reflections: [{}] }), new Date(now));
    expect(records.reflectionsById['reflection-1'].outcome).toBe(expectedOutcome);
});

describe('completeReflection', () => {
    test('adds one resist and 15 reclaimed minutes', () => {
        const records = buildRecords({ dayStats: [{ resists: 2 }], reflections: [{}] });
        const { history } = completeReflection(records, 'reflection-1', 'resisted', NOW);
        expect(getDayStat(history, TODAY)).toMatchObject({ resists: 3, opens: 0, reclaimedMinutes: 45 });
    });

    test.each(['resisted', 'opened'] as const)('sets reflectionDone for the outcome %s', outcome => {
        const { history } = completeReflection(buildRecords({ reflections: [{}] }), 'reflection-1', outcome, NOW);
        expect(getDayStat(history, TODAY).reflectionDone).toBe(true);
    });

    test('counts the choice on the date of the tap', () => {
        const records = buildRecords({ reflections: [{ createdAt: new Date('2027-01-09T23:58').toISOString() }] });
        const { history } = completeReflection(records, 'reflection-1', 'resisted', new Date('2027-01-10T00:01'));
        expect(listDayStats(history)).toMatchObject([{ date: '2027-01-10', resists: 1 }]);
    });

    test.each(['resisted', 'opened', 'abandoned'] as const)('throws for a reflection that is %s', outcome => {
        const records = buildRecords({ reflections: [{ outcome }] });
        expect(() => completeReflection(records, 'reflection-1', 'resisted', NOW)).toThrow(ReflectionNotPendingError);
    });

    test('throws 10 minutes after createdAt', () => {
        const records = buildRecords({ reflections: [{ createdAt: '2027-01-09T16:50:00.000Z' }] });
        expect(() => completeReflection(records, 'reflection-1', 'opened', NOW)).toThrow(ReflectionNotPendingError);
    });
});
