import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DismissButton } from '../../components/DismissButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Row } from '../../components/Row';
import { RowPanel } from '../../components/RowPanel';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAppState, useServices } from '../../context/StoreProvider';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useSetupFlow } from '../../hooks/useSetupFlow';
import { requestShieldPermission } from '../../store/shieldActions';
import type { RouteParameters } from '../../types/routes';
import { AccessibilityDisclosureSheet } from './AccessibilityDisclosureSheet';
import { OnboardingProgress } from './OnboardingProgress';

export function PermissionScreen({
    navigation,
    route,
}: NativeStackScreenProps<RouteParameters, 'Permission'>): ReactNode {
    const { shield } = useServices();
    const { leaveScreen } = useSetupFlow();
    const { errorMessage, runAction } = useActionRunner();
    const permissionStatus = useAppState(state => state.permissionStatus);
    const [disclosureState, setDisclosureState] = useState<'hidden' | 'visible' | 'declined'>('hidden');
    const isOnboardingStep = !route.params?.returnsToCaller;
    const isGranted = permissionStatus === 'granted';
    const isRefused = !isGranted && (permissionStatus !== 'not_requested' || disclosureState === 'declined');

    async function leavePermissionScreen(): Promise<void> {
        return isOnboardingStep ? leaveScreen('consent') : navigation.goBack();
    }

    function requestPermission(): Promise<void> {
        setDisclosureState('hidden');
        return runAction(async store => {
            if ((await requestShieldPermission(store)) === 'granted') {
                await leavePermissionScreen();
            }
        });
    }

    function startRequest(): Promise<void> | void {
        return shield.capabilities.usesAccessibilityService ? setDisclosureState('visible') : requestPermission();
    }

    return (
        <>
            <Screen
                headerStart={<DismissButton />}
                headerEnd={isOnboardingStep && <OnboardingProgress stepNumber={2} />}
                footer={
                    <>
                        <ErrorBanner title="That didn’t work" message={errorMessage} />
                        {isGranted && <Banner tone="primary" icon={ShieldCheck} title="Screen-time access is on" />}
                        {isGranted ? (
                            <Button label="Continue" onPress={() => runAction(leavePermissionScreen)} />
                        ) : (
                            <Button label={isRefused ? 'Retry' : 'Allow screen-time access'} onPress={startRequest} />
                        )}
                        {isRefused && (
                            <Button
                                label="Open Settings"
                                variant="secondary"
                                onPress={() => runAction(() => shield.openPermissionSettings())}
                            />
                        )}
                    </>
                }
                footerLink={
                    isOnboardingStep &&
                    !isGranted && (
                        <Button
                            label="Continue without blocking"
                            variant="plain"
                            onPress={() => runAction(leavePermissionScreen)}
                        />
                    )
                }>
                <ScreenTitle
                    title="Let Tarn step in at the right moment."
                    subtitle="Your phone needs your permission before any app can pause another."
                />
                {isRefused && (
                    <PermissionBanner
                        message={`${isOnboardingStep ? 'You can set your goal now. ' : ''}Blocking stays off until you allow it.`}
                    />
                )}
                <RowPanel>
                    <Row
                        icon={Shield}
                        tone="primary"
                        title="Pauses only the apps you pick"
                        detail="Calls always get through."
                    />
                    <Row
                        icon={EyeOff}
                        tone="primary"
                        title="Looks only at which app is open"
                        detail="Not your messages, not your feed."
                    />
                    <Row
                        icon={Smartphone}
                        tone="primary"
                        title="Stays on this phone"
                        detail="Your screen time is never uploaded."
                    />
                </RowPanel>
                {!isGranted && !shield.capabilities.usesAccessibilityService && (
                    <AppText variant="caption">Your iPhone needs a passcode and an Apple Account for this.</AppText>
                )}
            </Screen>
            <AccessibilityDisclosureSheet
                isVisible={disclosureState === 'visible'}
                onAccept={requestPermission}
                onDecline={() => setDisclosureState('declined')}
                onClose={() => setDisclosureState('hidden')}
            />
        </>
    );
}
