import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DaysLeftPill } from '../../components/DaysLeftPill';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GateScreen } from '../../components/GateScreen';
import { Pill } from '../../components/Pill';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAppState } from '../../context/StoreProvider';
import { EFFORT_LEVELS, type Goal, type ReflectionContent } from '../../domain/entities';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { recordResist } from '../../store/reflectionActions';
import { selectBlockingStatus, selectOpenAllowance, selectTodayEffort } from '../../store/selectors';
import { ChoiceButtons } from './ChoiceButtons';
import { ReflectionText } from './ReflectionText';
import { ReportAction } from './ReportAction';
import { SupportLinks } from './SupportLinks';
import { useOpenRestriction } from './useOpenRestriction';

interface ResultStepProps extends ReflectionContent {
    goal: Goal;
    reflectionId: string;
}

function ContextPills({ goal, isOffline }: { goal: Goal; isOffline: boolean }): ReactNode {
    const effortLevel = useAppState(selectTodayEffort);
    return (
        <View style={styles.pills}>
            <DaysLeftPill deadline={goal.deadline} />
            {isOffline && <Pill icon={CloudOff} label="offline reflection" />}
            {!isOffline && effortLevel !== null && (
                <Pill icon={Gauge} label={`Effort ${effortLevel} of ${EFFORT_LEVELS.length}`} />
            )}
        </View>
    );
}

/** What "Open anyway" costs, or the way to Emergency when no open remains. */
function OpenFootnote(): ReactNode {
    const navigation = useAppNavigation();
    const blockingStatus = useAppState(selectBlockingStatus);
    const { remainingOpenCount } = useAppState(selectOpenAllowance);
    if (blockingStatus !== 'on') {
        return null;
    }
    if (remainingOpenCount === 0) {
        return (
            <Button
                label="Emergency access"
                variant="link"
                icon={LifeBuoy}
                onPress={() => navigation.navigate('Emergency')}
            />
        );
    }
    return (
        <AppText variant="caption" isCentered>
            {remainingOpenCount === 1
                ? 'Uses your 1 remaining open'
                : `Uses 1 of your ${remainingOpenCount} remaining opens`}
        </AppText>
    );
}

/** Memoized, so that the outcome of a choice does not re-render the step just before navigation removes it. */
export const ResultStep = memo(({ goal, reflectionId, text, source }: ResultStepProps): ReactNode => {
    const navigation = useAppNavigation();
    const restriction = useOpenRestriction();
    const { errorMessage, runAction } = useActionRunner();
    const isSupportMessage = source === 'support';
    const banner = restriction && <Banner {...restriction} />;
    const isBannerAboveText = useIsWindowShort() && restriction !== null;

    function chooseResist(): Promise<void> {
        return runAction(async store => {
            await recordResist(store, reflectionId);
            navigation.popTo('Home', { resistedReflectionId: reflectionId });
        });
    }

    return (
        <GateScreen
            hasLandscape={!isSupportMessage && !isBannerAboveText}
            footer={
                <>
                    <ErrorBanner title="Not saved" message={errorMessage} />
                    {!isBannerAboveText && banner}
                    <ChoiceButtons
                        reflectionId={reflectionId}
                        openDisabledReason={restriction?.title}
                        onResist={chooseResist}
                    />
                </>
            }
            footerLink={<OpenFootnote />}>
            {isBannerAboveText && banner}
            {isSupportMessage ? (
                <ScreenTitle title="You come first." />
            ) : (
                <ContextPills goal={goal} isOffline={source === 'offline'} />
            )}
            <ReflectionText text={text} goalTitle={goal.title} isPlain={isSupportMessage} />
            {isSupportMessage && <SupportLinks />}
            {source === 'ai' && <ReportAction text={text} />}
        </GateScreen>
    );
});

const styles = StyleSheet.create({
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
