import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SegmentMeter } from '../../components/SegmentMeter';
import { StreakHint } from '../../components/StreakHint';
import { UnlockLengthPicker } from '../../components/UnlockLengthPicker';
import { useAppState } from '../../context/StoreProvider';
import { getRemainingOpenCount } from '../../domain/dailyLimit';
import { MS_PER_MINUTE } from '../../domain/dates';
import { formatClockTime, formatOpensLeft } from '../../domain/formatting';
import { useActionRunner } from '../../hooks/useActionRunner';
import { selectOpenAllowance } from '../../store/selectors';
import { startUnlock } from '../../store/unlockActions';
import { GAP, layoutStyles } from '../../theme/layout';

interface UnlockLengthFormProps {
    reflectionId: string;
    onCancel(): void;
}

export function UnlockLengthForm({ reflectionId, onCancel }: UnlockLengthFormProps): ReactNode {
    const { errorMessage, runAction } = useActionRunner();
    const { dailyOpenLimit, openCount, remainingOpenCount } = useAppState(selectOpenAllowance);
    const defaultMinutes = useAppState(state => state.records.blockConfig.defaultUnlockMinutes);
    const [minutes, setMinutes] = useState(defaultMinutes);
    const relockTime = useAppState(state => formatClockTime(new Date(state.now.getTime() + minutes * MS_PER_MINUTE)));
    const countAfterUnlock = getRemainingOpenCount(dailyOpenLimit, openCount + 1);

    return (
        <>
            <UnlockLengthPicker value={minutes} onChange={setMinutes} />
            <View style={styles.consequences}>
                <View style={layoutStyles.spread}>
                    <AppText variant="caption">Locks again at {relockTime}</AppText>
                    <AppText variant="caption">{formatOpensLeft(countAfterUnlock)} after this</AppText>
                </View>
                <SegmentMeter
                    segmentCount={dailyOpenLimit}
                    initialFilledCount={remainingOpenCount}
                    filledCount={countAfterUnlock}
                />
                <StreakHint />
            </View>
            <ErrorBanner title="Your apps are still locked" message={errorMessage} />
            <Button
                label={errorMessage === null ? `Unlock for ${minutes} minutes` : 'Try again'}
                onPress={() => runAction(store => startUnlock(store, reflectionId, minutes))}
            />
            <Button label="Cancel" variant="plain" onPress={onCancel} />
        </>
    );
}

const styles = StyleSheet.create({
    consequences: { gap: GAP, marginTop: 2, marginBottom: 16 },
});
