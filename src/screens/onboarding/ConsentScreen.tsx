import type { ReactNode } from 'react';
import { AiDataPanel } from '../../components/AiDataPanel';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DismissButton } from '../../components/DismissButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useSetupFlow } from '../../hooks/useSetupFlow';
import { saveSettings } from '../../store/settingsActions';
import { OnboardingProgress } from './OnboardingProgress';

export function ConsentScreen(): ReactNode {
    const { leaveScreen } = useSetupFlow();
    const { errorMessage, runAction } = useActionRunner();

    function saveConsent(aiConsent: boolean): Promise<void> {
        return runAction(async store => {
            await saveSettings(store, { aiConsent });
            await leaveScreen('goal');
        });
    }

    return (
        <Screen
            headerStart={<DismissButton />}
            headerEnd={<OnboardingProgress stepNumber={3} />}
            footer={
                <>
                    <ErrorBanner title="Not saved" message={errorMessage} />
                    <Button label="Allow AI reflections" onPress={() => saveConsent(true)} />
                </>
            }
            footerLink={<Button label="Continue without AI" variant="plain" onPress={() => saveConsent(false)} />}>
            <ScreenTitle
                title="A reflection written for that moment."
                subtitle="To write it, Tarn sends three things through its server to a third-party AI provider."
            />
            <AiDataPanel />
            <AppText variant="caption">
                The AI is never told who you are, and Tarn’s server keeps none of it. Without AI, reflections are put
                together on this phone. You can change this in Settings.
            </AppText>
        </Screen>
    );
}
