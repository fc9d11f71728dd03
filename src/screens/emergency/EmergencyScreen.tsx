import Flame from 'lucide-react-native/icons/flame';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DismissButton } from '../../components/DismissButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormField } from '../../components/FormField';
import { Pill } from '../../components/Pill';
import { QuotePanel } from '../../components/QuotePanel';
import { Row } from '../../components/Row';
import { RowPanel } from '../../components/RowPanel';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useAppState } from '../../context/StoreProvider';
import { formatClockTime } from '../../domain/formatting';
import { EMERGENCY_UNLOCK_MINUTES } from '../../domain/unlock';
import { TEXT_RULES, validateText } from '../../domain/validation';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectTodayStat, selectTodayUnlocks } from '../../store/selectors';
import { startEmergencyUnlock } from '../../store/unlockActions';
import { layoutStyles } from '../../theme/layout';
import { useEmergencyRestriction } from './useEmergencyRestriction';

export function EmergencyScreen(): ReactNode {
    const navigation = useAppNavigation();
    const restriction = useEmergencyRestriction();
    const { emergencyUsed } = useAppState(selectTodayStat);
    const usedUnlock = useAppState(state => selectTodayUnlocks(state).find(unlock => unlock.kind === 'emergency'));
    const { errorMessage, runAction } = useActionRunner();
    const [reason, setReason] = useState('');
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const reasonInput = useRef<TextInput>(null);

    async function submitReason(): Promise<void> {
        setWasSubmitted(true);
        if (validateText(reason, TEXT_RULES.reason) === null) {
            Keyboard.dismiss();
            await runAction(store => startEmergencyUnlock(store, reason));
        } else {
            reasonInput.current?.focus();
        }
    }

    return (
        <Screen
            headerStart={<DismissButton />}
            headerEnd={
                <Pill
                    icon={LifeBuoy}
                    tone={emergencyUsed ? 'neutral' : 'warning'}
                    label={emergencyUsed ? 'None left today' : '1 left today'}
                />
            }
            footer={
                <>
                    <ErrorBanner title="Your apps are still locked" message={errorMessage} />
                    <Button
                        label={`Unlock for ${EMERGENCY_UNLOCK_MINUTES} minutes`}
                        variant="warning"
                        disabledReason={restriction?.title}
                        onPress={submitReason}
                    />
                </>
            }
            footerLink={
                <Button
                    label={restriction ? 'Go back' : 'Cancel'}
                    variant="plain"
                    onPress={() => navigation.goBack()}
                />
            }>
            <ScreenTitle title="Emergency access" subtitle="For the things that really can’t wait." />
            {restriction ? (
                <>
                    <Banner {...restriction} />
                    {usedUnlock && (
                        <QuotePanel
                            label={`Your reason at ${formatClockTime(new Date(usedUnlock.startedAt))}`}
                            quote={usedUnlock.reason ?? ''}
                        />
                    )}
                    <RowPanel>
                        <Row
                            icon={Phone}
                            title="Calls are never blocked"
                            detail="You can always reach emergency services"
                        />
                    </RowPanel>
                </>
            ) : (
                <>
                    <RowPanel>
                        <Row
                            icon={Timer}
                            title={`Unlocks for ${EMERGENCY_UNLOCK_MINUTES} minutes`}
                            detail="Once a day"
                        />
                        <Row
                            icon={Flame}
                            title="Your record stays as it is"
                            detail="Limit, streak and resistance are untouched"
                        />
                    </RowPanel>
                    <View style={layoutStyles.sectionStart}>
                        <FormField
                            ref={reasonInput}
                            label="What’s urgent?"
                            placeholder="What you need to do right now"
                            hint="At least 10 characters. Stays on this phone."
                            rule={TEXT_RULES.reason}
                            value={reason}
                            onChangeText={setReason}
                            wasSubmitted={wasSubmitted}
                        />
                    </View>
                    <UnsavedChangesSheet title="Discard your reason?" hasUnsavedChanges={reason.trim() !== ''} />
                </>
            )}
        </Screen>
    );
}
