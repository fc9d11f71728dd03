import { useState, type ReactNode } from 'react';
import { useAppState } from '../../context/StoreProvider';
import { MS_PER_MINUTE } from '../../domain/dates';
import type { Answers, Reflection } from '../../domain/entities';
import { getPendingReflection } from '../../domain/reflection';
import type { AppState } from '../../store/appStore';
import { AbandonedStep } from './AbandonedStep';
import { LoadingStep } from './LoadingStep';
import { QuestionsStep } from './QuestionsStep';
import { ResultStep } from './ResultStep';

const EMPTY_ANSWERS: Answers = { answer1: '', answer2: '' };
const STALE_REFLECTION_AGE_MS = 60 * MS_PER_MINUTE;

/** A user who returns to this screen hours later is making a new attempt, and gets empty questions. */
function selectRecentReflection({ records, now }: AppState, id: string): Reflection | undefined {
    const reflection = records.reflectionsById[id];
    const isStale = reflection && now.getTime() - Date.parse(reflection.createdAt) > STALE_REFLECTION_AGE_MS;
    return isStale ? undefined : reflection;
}

export function ReflectionScreen(): ReactNode {
    const goal = useAppState(state => state.records.goal);
    const pendingId = useAppState(state => getPendingReflection(state.records)?.id);
    const loadingId = useAppState(state => state.loadingReflectionId);
    const [keptAnswers, setKeptAnswers] = useState(EMPTY_ANSWERS);

    // The screen keeps showing its reflection after that has stopped being the pending one.
    const [shownId, setShownId] = useState(pendingId);
    if (pendingId !== undefined && pendingId !== shownId) {
        setShownId(pendingId);
    }
    const reflection = useAppState(state =>
        shownId === undefined ? undefined : selectRecentReflection(state, shownId),
    );

    function restartWithAnswers(answers: Answers): void {
        setKeptAnswers(answers);
        setShownId(undefined);
    }

    if (goal === null) {
        throw new Error('The Reflection route requires a goal; records.goal is null');
    }
    if (reflection === undefined) {
        return <QuestionsStep goal={goal} initialAnswers={shownId === undefined ? keptAnswers : EMPTY_ANSWERS} />;
    }
    if (reflection.outcome === 'abandoned') {
        return <AbandonedStep onRestart={() => restartWithAnswers(reflection)} />;
    }
    if (reflection.id === loadingId) {
        return <LoadingStep />;
    }
    return <ResultStep goal={goal} reflectionId={reflection.id} text={reflection.text} source={reflection.source} />;
}
