import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactNode } from 'react';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import type { RouteParameters } from '../../types/routes';
import { BlockingBanner } from './BlockingBanner';
import { BlockingStatusPill } from './BlockingStatusPill';
import { EffortPanel } from './EffortPanel';
import { GoalSummary } from './GoalSummary';
import { OpenLimitPanel } from './OpenLimitPanel';
import { ProgressPanel } from './ProgressPanel';
import { ResistConfirmation } from './ResistConfirmation';
import { ShortcutButtons } from './ShortcutButtons';
import { UnreadableRecordBanner } from './UnreadableRecordBanner';

/** Memoized, because each part subscribes to the store itself and none depends on the route's parameters. */
const HomeContent = memo((): ReactNode => (
    <>
        <GoalSummary />
        <BlockingBanner />
        <UnreadableRecordBanner />
        <OpenLimitPanel />
        <ProgressPanel />
        <EffortPanel />
        <ShortcutButtons />
    </>
));

export function HomeScreen({ navigation, route }: NativeStackScreenProps<RouteParameters, 'Home'>): ReactNode {
    const resistedReflectionId = route.params?.resistedReflectionId;
    return (
        <Screen
            hasLandscape
            headerStart={
                resistedReflectionId === undefined ? (
                    <BlockingStatusPill />
                ) : (
                    <ResistConfirmation key={resistedReflectionId}>
                        <BlockingStatusPill />
                    </ResistConfirmation>
                )
            }
            headerEnd={
                <RoundButton
                    icon={Settings}
                    accessibilityLabel="Settings"
                    onPress={() => navigation.navigate('Settings')}
                />
            }>
            <HomeContent />
        </Screen>
    );
}
