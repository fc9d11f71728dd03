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
import { recordResist } from '../../store/reflectionActions';
import { selectOpenAllowance, selectTodayEffort } from '../../store/selectors';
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

function OpenCostCaption(): ReactNode {
    const { remainingOpenCount } = useAppState(selectOpenAllowance);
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
                hasLandscape={!isSupportMessage}
                footer={
                    <>
                        <ErrorBanner title="Not saved" message={errorMessage} />
                        {restriction && <Banner {...restriction} />}
                        <Button label="Get back" onPress={chooseResist} />
                        <Button
                            label="Open anyway"
                            variant="secondary"
                            disabledReason={restriction?.title}
                            onPress={() => setIsPickerVisible(true)}
                        />
                    </>
                }
                footerLink={
                    restriction ? (
                        <Button
                            label="Emergency access"
                            variant="link"
                            icon={LifeBuoy}
                            onPress={() => navigation.navigate('Emergency')}
                        />
                    ) : (
                        <OpenCostCaption />
                    )
                }>
                {isSupportMessage ? (
                    <ScreenTitle title="You come first." />
                ) : (
                    <ContextPills goal={goal} reflection={reflection} />
                )}
                <ReflectionText text={reflection.text} goalTitle={goal.title} />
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
