import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormField } from '../../components/FormField';
import { GateScreen } from '../../components/GateScreen';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useAppState } from '../../context/StoreProvider';
import type { Answers, Goal } from '../../domain/entities';
import { formatDaysLeft } from '../../domain/formatting';
import { TEXT_RULES, validateText } from '../../domain/validation';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { submitReflection } from '../../store/reflectionActions';
import { selectIsUnlocked } from '../../store/selectors';
import { layoutStyles } from '../../theme/layout';
import { useOpenRestriction } from './useOpenRestriction';

interface QuestionsStepProps {
    goal: Goal;
    initialAnswers: Answers;
}

export function QuestionsStep({ goal, initialAnswers }: QuestionsStepProps): ReactNode {
    const navigation = useAppNavigation();
    const today = useAppState(state => state.today);
    const isUnlocked = useAppState(selectIsUnlocked);
    const restriction = useOpenRestriction();
    const { errorMessage, runAction } = useActionRunner();
    const [answer1, setAnswer1] = useState(initialAnswers.answer1);
    const [answer2, setAnswer2] = useState(initialAnswers.answer2);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const firstInput = useRef<TextInput>(null);
    const secondInput = useRef<TextInput>(null);
    const whyLineCount = useIsWindowShort() ? 3 : undefined;
    const answerFieldProps = { labelVariant: 'title', rule: TEXT_RULES.answer, wasSubmitted } as const;

    async function submitAnswers(): Promise<void> {
        const isFirstValid = validateText(answer1, TEXT_RULES.answer) === null;
        if (isFirstValid && validateText(answer2, TEXT_RULES.answer) === null) {
            await runAction(store => submitReflection(store, { answer1, answer2 }));
        } else {
            setWasSubmitted(true);
            (isFirstValid ? secondInput : firstInput).current?.focus();
        }
    }

    return (
        <>
            <GateScreen
                footer={
                    <>
                        <ErrorBanner title="Not saved" message={errorMessage} />
                        <Button label="Show my reflection" onPress={submitAnswers} />
                    </>
                }
                footerLink={
                    <Button label="Emergency access" variant="plain" onPress={() => navigation.navigate('Emergency')} />
                }>
                {restriction && (
                    <View style={layoutStyles.sectionStart}>
                        <Banner {...restriction} />
                    </View>
                )}
                <View style={styles.goal}>
                    <AppText variant="overline" accessibilityRole="header">
                        {goal.title} · {formatDaysLeft(goal.deadline, today)}
                    </AppText>
                    <AppText variant="quote" numberOfLines={whyLineCount}>
                        “{goal.why}”
                    </AppText>
                </View>
                <FormField
                    {...answerFieldProps}
                    ref={firstInput}
                    label="What did you promise yourself today?"
                    placeholder="One thing, in your own words"
                    value={answer1}
                    onChangeText={setAnswer1}
                    nextInput={secondInput}
                />
                <FormField
                    {...answerFieldProps}
                    ref={secondInput}
                    label="Will opening this move you toward your goal?"
                    placeholder="An honest answer is enough"
                    hint="Add a few words on why."
                    value={answer2}
                    onChangeText={setAnswer2}
                />
            </GateScreen>
            {/* An emergency unlock ends the gate, and must not wait for this question. */}
            <UnsavedChangesSheet
                title="Discard your answers?"
                hasUnsavedChanges={!isUnlocked && (answer1 + answer2).trim() !== ''}
            />
        </>
    );
}

const styles = StyleSheet.create({
    goal: { gap: 4, marginVertical: 16 },
});
