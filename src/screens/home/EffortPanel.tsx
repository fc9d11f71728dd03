import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Panel } from '../../components/Panel';
import { StepSelector } from '../../components/StepSelector';
import { EFFORT_LABELS } from '../../constants/labels';
import { useAppState } from '../../context/StoreProvider';
import { EFFORT_LEVELS, type EffortLevel } from '../../domain/entities';
import { useActionRunner } from '../../hooks/useActionRunner';
import { saveEffort } from '../../store/effortActions';
import { selectTodayEffort } from '../../store/selectors';
import { layoutStyles, MIN_TOUCH_SIZE } from '../../theme/layout';
import { EffortTrack, THUMB_SIZE } from './EffortTrack';

export function EffortPanel(): ReactNode {
    const savedLevel = useAppState(selectTodayEffort);
    const { errorMessage, runAction } = useActionRunner();
    const [draggedLevel, setDraggedLevel] = useState<EffortLevel>();
    const level = draggedLevel ?? savedLevel;
    const valueText = level === null ? 'Not set' : `${level} of ${EFFORT_LEVELS.length} · ${EFFORT_LABELS[level]}`;

    async function commitLevel(index: number): Promise<void> {
        const committedLevel = EFFORT_LEVELS[index];
        if (committedLevel !== undefined) {
            await runAction(store => saveEffort(store, committedLevel));
        }
        setDraggedLevel(undefined);
    }

    return (
        <Panel>
            <View style={layoutStyles.spread}>
                <AppText variant="heading">Today's effort</AppText>
                <AppText variant="caption">{valueText}</AppText>
            </View>
            <View style={styles.slider}>
                <StepSelector
                    accessibilityLabel="Today's effort"
                    valueText={valueText}
                    stepCount={EFFORT_LEVELS.length}
                    selectedIndex={level === null ? null : EFFORT_LEVELS.indexOf(level)}
                    edgeInset={THUMB_SIZE / 2}
                    onSelect={index => setDraggedLevel(EFFORT_LEVELS[index])}
                    onCommit={commitLevel}
                    style={styles.touchTarget}>
                    <EffortTrack level={level} />
                </StepSelector>
            </View>
            <ErrorBanner title="Not saved" message={errorMessage} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    slider: { marginVertical: -12 },
    touchTarget: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
