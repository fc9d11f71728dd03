import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View, type TextInput } from 'react-native';
import { EditorScreen } from '../../components/EditorScreen';
import { FormField } from '../../components/FormField';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAppState } from '../../context/StoreProvider';
import { addLocalDays } from '../../domain/dates';
import type { GoalInput } from '../../domain/entities';
import { collapseWhitespace } from '../../domain/text';
import { TEXT_RULES, validateDeadline, validateText } from '../../domain/validation';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useSetupFlow } from '../../hooks/useSetupFlow';
import type { AppState } from '../../store/appStore';
import { saveGoal } from '../../store/settingsActions';
import { layoutStyles } from '../../theme/layout';
import { DeadlineField } from './DeadlineField';

const DEFAULT_DAYS_LEFT = 30;

function selectSavedInput({ records, today }: AppState): GoalInput {
    return records.goal ?? { title: '', deadline: addLocalDays(today, DEFAULT_DAYS_LEFT), why: '' };
}

export function GoalScreen(): ReactNode {
    const { leaveScreen } = useSetupFlow();
    const { errorMessage, runAction } = useActionRunner();
    const today = useAppState(state => state.today);
    const savedInput = useAppState(selectSavedInput);
    const [title, setTitle] = useState(savedInput.title);
    const [deadline, setDeadline] = useState(savedInput.deadline);
    const [why, setWhy] = useState(savedInput.why);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const titleInput = useRef<TextInput>(null);
    const whyInput = useRef<TextInput>(null);
    const hasUnsavedChanges =
        collapseWhitespace(title) !== savedInput.title ||
        deadline !== savedInput.deadline ||
        why.trim() !== savedInput.why;

    async function submitGoal(): Promise<void> {
        setWasSubmitted(true);
        const deadlineMessage = validateDeadline(deadline, today);
        if (validateText(title, TEXT_RULES.title) !== null) {
            titleInput.current?.focus();
        } else if (validateText(why, TEXT_RULES.why) !== null) {
            whyInput.current?.focus();
        } else if (deadlineMessage !== null) {
            Keyboard.dismiss();
            AccessibilityInfo.announceForAccessibility(deadlineMessage);
        } else {
            await runAction(async store => {
                await saveGoal(store, { title, deadline, why });
                await leaveScreen('apps');
            });
        }
    }

    return (
        <EditorScreen
            setupStepNumber={1}
            hasUnsavedChanges={hasUnsavedChanges}
            errorMessage={errorMessage}
            saveLabel="Save goal"
            onSave={submitGoal}>
            <ScreenTitle title={'What are you\nworking toward?'} />
            <View style={layoutStyles.sectionStart}>
                <FormField
                    ref={titleInput}
                    label="Goal"
                    placeholder="One thing you want to finish"
                    isSingleLine
                    rule={TEXT_RULES.title}
                    value={title}
                    onChangeText={setTitle}
                    wasSubmitted={wasSubmitted}
                    nextInput={whyInput}
                />
                <DeadlineField value={deadline} onChange={setDeadline} />
                <FormField
                    ref={whyInput}
                    label="Why it matters"
                    placeholder="What changes when it’s done?"
                    hint="You’ll read this when it’s hardest."
                    rule={TEXT_RULES.why}
                    value={why}
                    onChangeText={setWhy}
                    wasSubmitted={wasSubmitted}
                />
            </View>
        </EditorScreen>
    );
}
