import { useState, type ReactNode } from 'react';
import { useAppState } from '../../context/StoreProvider';
import type { Answers } from '../../domain/entities';
import { getPendingReflection } from '../../domain/reflection';
import { AbandonedStep } from './AbandonedStep';
import { LoadingStep } from './LoadingStep';
import { QuestionsStep } from './QuestionsStep';
import { ResultStep } from './ResultStep';

const EMPTY_ANSWERS: Answers = { answer1: '', answer2: '' };

export function ReflectionScreen(): ReactNode {
    const goal = useAppState(state => state.records.goal);
    const pendingId = useAppState(state => getPendingReflection(state.records)?.id);
    const loadingId = useAppState(state => state.loadingReflectionId);
    const [initialAnswers, setInitialAnswers] = useState(EMPTY_ANSWERS);

    // The screen keeps showing its reflection after that has stopped being the pending one.
    const [shownId, setShownId] = useState(pendingId);
    if (pendingId !== undefined && pendingId !== shownId) {
        setShownId(pendingId);
    }
    const reflection = useAppState(state =>
        shownId === undefined ? undefined : state.records.reflectionsById[shownId],
    );

    function restartWithAnswers(answers: Answers): void {
        setInitialAnswers(answers);
        setShownId(undefined);
    }

    if (goal === null) {
        throw new Error('The Reflection route requires a goal; records.goal is null');
    }
    if (reflection === undefined) {
        return <QuestionsStep goal={goal} initialAnswers={initialAnswers} />;
    }
    if (reflection.outcome === 'abandoned') {
        return <AbandonedStep onRestart={() => restartWithAnswers(reflection)} />;
    }
    return reflection.id === loadingId ? <LoadingStep /> : <ResultStep goal={goal} reflection={reflection} />;
}
