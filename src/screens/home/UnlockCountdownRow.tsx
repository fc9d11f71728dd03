import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Metric } from '../../components/Metric';
import { PillButton } from '../../components/Pill';
import { useAppState } from '../../context/StoreProvider';
import { formatCountdown } from '../../domain/formatting';
import { useActionRunner } from '../../hooks/useActionRunner';
import { selectRemainingUnlockSeconds } from '../../store/selectors';
import { cancelUnlock } from '../../store/unlockActions';
import { layoutStyles } from '../../theme/layout';

/** A component of its own, so that nothing else re-renders each second. */
function Countdown(): ReactNode {
    const remainingSeconds = useAppState(selectRemainingUnlockSeconds);
    return <Metric value={formatCountdown(remainingSeconds)} suffix=" until apps lock" color="warning" />;
}

export function UnlockCountdownRow(): ReactNode {
    const { errorMessage, runAction } = useActionRunner();
    return (
        <>
            <View style={layoutStyles.spread}>
                <Countdown />
                <PillButton icon={Lock} label="Lock now" onPress={() => runAction(cancelUnlock)} />
            </View>
            <ErrorBanner title="Not locked yet" message={errorMessage} />
        </>
    );
}
