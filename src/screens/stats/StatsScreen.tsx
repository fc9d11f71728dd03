import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DismissButton } from '../../components/DismissButton';
import { LandscapeIllustration } from '../../components/LandscapeIllustration';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { WINDOW_DAY_COUNT } from '../../domain/statistics';
import { useStatistics } from '../../hooks/useStatistics';
import { SCREEN_MARGIN } from '../../theme/layout';
import { ChoicesChart } from './ChoicesChart';
import { ScreenTimePanel } from './ScreenTimePanel';
import { StreakHistory } from './StreakHistory';
import { useIsAfterFirstFrame } from './useIsAfterFirstFrame';

function EmptyRecord(): ReactNode {
    return (
        <>
            <LandscapeIllustration style={styles.illustration} />
            <AppText variant="title" isCentered style={styles.emptyTitle}>
                Your first reflection starts your record.
            </AppText>
            <AppText color="textSecondary" isCentered>
                Resists, opens and streaks will gather here.
            </AppText>
        </>
    );
}

export function StatsScreen(): ReactNode {
    const statistics = useStatistics();
    const { hasCompletedReflection, windowDayStats } = statistics;
    const isAfterFirstFrame = useIsAfterFirstFrame();
    return (
        <Screen
            headerStart={<DismissButton />}
            headerEnd={hasCompletedReflection && <Pill icon={Calendar} label={`Last ${WINDOW_DAY_COUNT} days`} />}>
            <ScreenTitle title="Your record" />
            {hasCompletedReflection ? (
                <>
                    <ChoicesChart dayStats={windowDayStats} />
                    <ScreenTimePanel dayStats={windowDayStats} />
                    {isAfterFirstFrame && <StreakHistory {...statistics} />}
                </>
            ) : (
                <EmptyRecord />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    emptyTitle: { alignSelf: 'center', maxWidth: 250 },
    illustration: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -8 },
});
