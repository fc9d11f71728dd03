import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useAppState, useServices } from '../../context/StoreProvider';
import type { DayStat } from '../../domain/entities';
import { formatDuration } from '../../domain/formatting';
import { calculateAverageScreenMinutes, WINDOW_DAY_COUNT } from '../../domain/statistics';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { layoutStyles } from '../../theme/layout';
import { ScreenTimeChart } from './ScreenTimeChart';

function UsageAccessRequest(): ReactNode {
    const navigation = useAppNavigation();
    const { shield } = useServices();
    const { errorMessage, runAction } = useActionRunner();

    // On iOS, usage access is part of the screen-time permission.
    function requestAccess(): Promise<void> | void {
        return shield.capabilities.usesAccessibilityService
            ? runAction(() => shield.openUsageAccessSettings())
            : navigation.navigate('Permission', { returnsToCaller: true });
    }

    return (
        <>
            <AppText variant="caption">
                Tarn needs usage access to measure this. Your screen time stays on this phone.
            </AppText>
            <ErrorBanner title="That didn’t open" message={errorMessage} />
            <Button label="Allow usage access" variant="secondary" onPress={requestAccess} />
        </>
    );
}

export function ScreenTimePanel({ dayStats }: { dayStats: DayStat[] }): ReactNode {
    const { isUsageEstimated } = useServices().shield.capabilities;
    const hasUsageAccess = useAppState(state => state.hasUsageAccess);
    const averageMinutes = calculateAverageScreenMinutes(dayStats);
    const averageText = averageMinutes === null ? null : `${formatDuration(averageMinutes)} a day`;

    return (
        <Panel>
            <View style={layoutStyles.spread}>
                <AppText variant="heading" accessibilityRole="header">
                    Time on blocked apps
                </AppText>
                {averageText !== null && <AppText variant="caption">{averageText}</AppText>}
            </View>
            {averageText !== null && (
                <ScreenTimeChart
                    dayStats={dayStats}
                    summary={`Time on blocked apps in the last ${WINDOW_DAY_COUNT} days: ${averageText} on average`}
                />
            )}
            {averageText !== null && isUsageEstimated && (
                <AppText variant="caption">
                    An estimate: iPhone reports screen time in steps, so the real time can be a little higher.
                </AppText>
            )}
            {averageText === null && hasUsageAccess && (
                <Row
                    icon={Hourglass}
                    title="No report yet"
                    detail="The chart starts with your phone’s first screen-time report."
                />
            )}
            {!hasUsageAccess && <UsageAccessRequest />}
        </Panel>
    );
}
