import { getLocalDate } from './dates';
import type { GoalInput, Records } from './entities';
import { collapseWhitespace } from './text';
import { parseText, validateDeadline } from './validation';

/** Creates the goal with `newGoalId`, or edits the existing one. */
export function setGoal(records: Records, input: GoalInput, newGoalId: string, now: Date): Records {
    const today = getLocalDate(now);
    if (validateDeadline(input.deadline, today) !== null) {
        throw new RangeError(`deadline must be ${today} or later; received ${input.deadline}`);
    }
    return {
        ...records,
        goal: {
            id: records.goal?.id ?? newGoalId,
            title: collapseWhitespace(parseText(input.title, 'title')),
            deadline: input.deadline,
            why: parseText(input.why, 'why'),
            createdAt: records.goal?.createdAt ?? now.toISOString(),
            updatedAt: now.toISOString(),
            active: true,
        },
    };
}
