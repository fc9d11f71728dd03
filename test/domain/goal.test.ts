import { INITIAL_RECORDS } from '../../src/domain/entities';
import { setGoal } from '../../src/domain/goal';
import { buildGoal, buildRecords, NOW, TODAY } from '../support/builders';

const INPUT = { title: 'Run a marathon', deadline: TODAY, why: 'To feel strong again' };

test('creates an active goal', () => {
    expect(setGoal(INITIAL_RECORDS, INPUT, 'new', NOW).goal).toEqual({
        ...INPUT,
        id: 'new',
        createdAt: NOW.toISOString(),
        updatedAt: NOW.toISOString(),
        active: true,
    });
});

test('keeps id and createdAt when it edits the goal', () => {
    expect(setGoal(buildRecords(), INPUT, 'new', NOW).goal).toEqual(
        buildGoal({ ...INPUT, updatedAt: NOW.toISOString() }),
    );
});

test('collapses the white space of the title', () => {
    expect(setGoal(INITIAL_RECORDS, { ...INPUT, title: ' Run \n far ' }, 'new', NOW).goal?.title).toBe('Run far');
});

test('accepts the local date as deadline when the UTC date is later', () => {
    expect(setGoal(INITIAL_RECORDS, INPUT, 'new', new Date('2027-01-09T23:30')).goal?.deadline).toBe(TODAY);
});

test.each([{ title: '   ' }, { why: 'Because' }, { deadline: '2027-01-08' }])('throws RangeError for %j', changes => {
    expect(() => setGoal(INITIAL_RECORDS, { ...INPUT, ...changes }, 'new', NOW)).toThrow(RangeError);
});
