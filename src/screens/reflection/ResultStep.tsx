import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DaysLeftPill } from '../../components/DaysLeftPill';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GateScreen } from '../../components/GateScreen';
import { Pill } from '../../components/Pill';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Sheet } from '../../components/Sheet';
import { useAppState } from '../../context/StoreProvider';
import { EFFORT_LEVELS, type Goal, type Reflection } from '../../domain/entities';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { recordResist } from '../../store/reflectionActions';
import { selectBlockingStatus, selectOpenAllowance, selectTodayEffort } from '../../store/selectors';
import { ChoiceButtons } from './ChoiceButtons';
import { ReflectionText } from './ReflectionText';
import { ReportAction } from './ReportAction';
import { SupportLinks } from './SupportLinks';
import { UnlockLengthForm } from './UnlockLengthForm';
import { useOpenRestriction } from './useOpenRestriction';

interface ResultStepProps {
    goal: Goal;
    reflection: Reflection;
}

function ContextPills({ goal, reflection }: ResultStepProps): ReactNode {
    const effortLevel = useAppState(selectTodayEffort);
    const isOffline = reflection.source === 'offline';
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

export function ResultStep({ goal, reflection }: ResultStepProps): ReactNode {
    const navigation = useAppNavigation();
    const restriction = useOpenRestriction();
    const { errorMessage, runAction } = useActionRunner();
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const isSupportMessage = reflection.source === 'support';
    const banner = restriction && <Banner {...restriction} />;
    const isBannerAboveText = useIsWindowShort() && restriction !== null;
    const closePicker = (): void => setIsPickerVisible(false);

    function chooseResist(): Promise<void> {
        return runAction(async store => {
            await recordResist(store, reflection.id);
            navigation.popTo('Home', { resistedReflectionId: reflection.id });
        });
    }

    return (
        <>
            <GateScreen
                hasLandscape={!isSupportMessage && !isBannerAboveText}
                footer={
                    <>
                        <ErrorBanner title="Not saved" message={errorMessage} />
                        {!isBannerAboveText && banner}
                        <ChoiceButtons
                            openDisabledReason={restriction?.title}
                            onResist={chooseResist}
                            onOpen={() => setIsPickerVisible(true)}
                        />
                    </>
                }
                footerLink={<OpenFootnote />}>
                {isBannerAboveText && banner}
                {isSupportMessage ? (
                    <ScreenTitle title="You come first." />
                ) : (
                    <ContextPills goal={goal} reflection={reflection} />
                )}
                <ReflectionText text={reflection.text} goalTitle={goal.title} isPlain={isSupportMessage} />
                {isSupportMessage && <SupportLinks />}
                {reflection.source === 'ai' && <ReportAction text={reflection.text} />}
            </GateScreen>
            <Sheet
                isVisible={isPickerVisible}
                title="For how long?"
                subtitle="Unlocks all your blocked apps."
                onClose={closePicker}>
                <UnlockLengthForm reflectionId={reflection.id} onCancel={closePicker} />
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
