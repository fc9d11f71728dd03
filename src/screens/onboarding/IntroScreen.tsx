import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { LandscapeBackdrop } from '../../components/LandscapeBackdrop';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useSetupFlow } from '../../hooks/useSetupFlow';
import { OnboardingProgress } from './OnboardingProgress';

export function IntroScreen(): ReactNode {
    const { leaveScreen } = useSetupFlow();
    const { errorMessage, runAction } = useActionRunner();
    return (
        <Screen
            headerStart={<AppText variant="title">Tarn</AppText>}
            headerEnd={<OnboardingProgress stepNumber={1} />}
            footer={
                <>
                    <ErrorBanner title="Not saved" message={errorMessage} />
                    <Button label="Begin" onPress={() => runAction(() => leaveScreen('permission'))} />
                </>
            }>
            <View style={styles.upperSpacer} />
            <LandscapeBackdrop />
            <View style={styles.lowerSpacer} />
            <ScreenTitle
                title="A mirror between you and the scroll."
                subtitle="When you reach for a distracting app, Tarn asks two questions and shows you the goal you chose, in your own words. Then you decide."
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    upperSpacer: { flexGrow: 1, maxHeight: 62 },
    lowerSpacer: { flexGrow: 1, maxHeight: 20 },
});
