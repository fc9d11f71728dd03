import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GateScreen } from '../../components/GateScreen';
import { IconBadge } from '../../components/IconBadge';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAppState, useServices } from '../../context/StoreProvider';
import { formatClockTime } from '../../domain/formatting';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectActiveUnlock, selectRelockAtMs } from '../../store/selectors';
import { cancelUnlock } from '../../store/unlockActions';
import { layoutStyles } from '../../theme/layout';
import { CountdownRing } from './CountdownRing';

function RelockedStep(): ReactNode {
    const navigation = useAppNavigation();
    useAnnouncement('Your apps are locked again.');
    return (
        <GateScreen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
            <View style={layoutStyles.centered}>
                <IconBadge icon={Lock} tone="primary" size={76} />
                <ScreenTitle
                    isCentered
                    title="Your apps are locked again."
                    subtitle="A good moment to return to your goal."
                />
            </View>
        </GateScreen>
    );
}

export function UnlockedScreen(): ReactNode {
    const { shield } = useServices();
    const { errorMessage, runAction } = useActionRunner();
    const unlock = useAppState(selectActiveUnlock);
    const relockAtMs = useAppState(selectRelockAtMs);
    const [canOpenApp, setCanOpenApp] = useState(shield.capabilities.canOpenRequestedApp);

    if (unlock === null || relockAtMs === null) {
        return <RelockedStep />;
    }
    return (
        <GateScreen
            footer={
                <>
                    <ErrorBanner title="That didn’t work" message={errorMessage} />
                    {canOpenApp && (
                        <Button
                            label="Return to the app"
                            variant="secondary"
                            onPress={() => runAction(async () => setCanOpenApp(await shield.openRequestedApp()))}
                        />
                    )}
                    <Button
                        label="Lock now"
                        variant={canOpenApp ? 'plain' : 'secondary'}
                        onPress={() => runAction(cancelUnlock)}
                    />
                </>
            }>
            <View style={layoutStyles.centered}>
                <CountdownRing totalMinutes={unlock.minutes} />
                <ScreenTitle
                    isCentered
                    title={'You can return\nto the app.'}
                    subtitle={`${canOpenApp ? '' : 'Open it from your home screen.\n'}It locks again on its own at ${formatClockTime(new Date(relockAtMs))}.`}
                />
            </View>
        </GateScreen>
    );
}
