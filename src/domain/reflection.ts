import { getLocalDate, MS_PER_MINUTE } from './dates';
import type { Answers, Records, Reflection, ReflectionContent } from './entities';
import { ReflectionNotPendingError } from './errors';
import { getDayStat, getEffortLevel, updateDayStat } from './history';
import { buildTemplateText } from './reflectionTemplate';
import { detectSelfHarm, SUPPORT_MESSAGE } from './selfHarm';
import { RECLAIMED_MINUTES_PER_RESIST } from './statistics';
import { parseText } from './validation';

export const ABANDONMENT_TIMEOUT_MINUTES = 10;

export const SUPPORT_CONTENT: ReflectionContent = { text: SUPPORT_MESSAGE, source: 'support' };

export function getPendingReflection(records: Records): Reflection | null {
    return Object.values(records.reflectionsById).find(reflection => reflection.outcome === 'pending') ?? null;
}

function putReflection(records: Records, reflection: Reflection): Records {
    return { ...records, reflectionsById: { ...records.reflectionsById, [reflection.id]: reflection } };
}

function hasTimedOut(reflection: Reflection, now: Date): boolean {
    // The absolute value makes a reflection also time out when the clock was set back.
    return Math.abs(now.getTime() - Date.parse(reflection.createdAt)) >= ABANDONMENT_TIMEOUT_MINUTES * MS_PER_MINUTE;
}

/** Adds a pending reflection with the template text or the support message, unless one is already pending. */
export function addReflection(records: Records, answers: Answers, id: string, now: Date): Records {
    const { goal, history, templateUseCount } = records;
    if (goal === null) {
        throw new Error('A reflection requires a goal; records.goal is null');
    }
    if (getPendingReflection(records) !== null) {
        return records;
    }
    const answer1 = parseText(answers.answer1, 'answer');
    const answer2 = parseText(answers.answer2, 'answer');
    const fields = { id, createdAt: now.toISOString(), goalId: goal.id, answer1, answer2, outcome: 'pending' } as const;
    if (detectSelfHarm(answer1) || detectSelfHarm(answer2)) {
        return putReflection(records, { ...fields, ...SUPPORT_CONTENT });
    }
    const today = getLocalDate(now);
    const text = buildTemplateText({ goal, answer1, effort: getEffortLevel(history, today), today, templateUseCount });
    return putReflection(
        { ...records, templateUseCount: templateUseCount + 1 },
        { ...fields, text, source: 'offline' },
    );
}

/** Replaces the template text with the server's reply. A reflection that is no longer pending keeps its text. */
export function replaceTemplateText(records: Records, id: string, content: ReflectionContent): Records {
    const reflection = records.reflectionsById[id];
    if (reflection?.outcome !== 'pending') {
        return records;
    }
    // The variant was never shown. Reusing it keeps two offline reflections different, whatever lies between them.
    return putReflection({ ...records, templateUseCount: records.templateUseCount - 1 }, { ...reflection, ...content });
}

export function abandonPendingReflection(records: Records): Records {
    const reflection = getPendingReflection(records);
    return reflection ? putReflection(records, { ...reflection, outcome: 'abandoned' }) : records;
}

export function abandonTimedOutReflection(records: Records, now: Date): Records {
    const reflection = getPendingReflection(records);
    return reflection && hasTimedOut(reflection, now) ? abandonPendingReflection(records) : records;
}

/** Sets the outcome and counts it on the local date of `now`. */
export function completeReflection(records: Records, id: string, outcome: 'resisted' | 'opened', now: Date): Records {
    const reflection = records.reflectionsById[id];
    if (reflection?.outcome !== 'pending' || hasTimedOut(reflection, now)) {
        throw new ReflectionNotPendingError(`Reflection ${id} must be pending to take the outcome ${outcome}`);
    }
    const dayStat = getDayStat(records.history, getLocalDate(now));
    const resists = dayStat.resists + (outcome === 'resisted' ? 1 : 0);
    return updateDayStat(putReflection(records, { ...reflection, outcome }), dayStat.date, {
        resists,
        opens: dayStat.opens + (outcome === 'opened' ? 1 : 0),
        reclaimedMinutes: resists * RECLAIMED_MINUTES_PER_RESIST,
        reflectionDone: true,
    });
}
