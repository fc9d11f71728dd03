import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Metric } from '../../components/Metric';
import { Panel } from '../../components/Panel';
import { StreakHint } from '../../components/StreakHint';
import { useAppState } from '../../context/StoreProvider';
import { formatReclaimedHours } from '../../domain/formatting';
import { WINDOW_DAY_COUNT } from '../../domain/statistics';
import { useStatistics } from '../../hooks/useStatistics';
import { selectBlockingStatus, selectTodayStat } from '../../store/selectors';
import { GAP } from '../../theme/layout';

interface ProgressColumnProps extends ComponentProps<typeof Metric> {
    label: string;
    detail: string;
}

const ProgressColumn = memo(({ label, detail, ...metricProps }: ProgressColumnProps): ReactNode => {
    return (
        <View accessible style={styles.column}>
            <AppText variant="overline">{label}</AppText>
            <Metric {...metricProps} />
            <AppText variant="caption">{detail}</AppText>
        </View>
    );
});

export function ProgressPanel(): ReactNode {
    const { currentStreak, bestDayCount, resistancePercent, totalReclaimedMinutes, hasCompletedReflection } =
        useStatistics();
    const todayStat = useAppState(selectTodayStat);
    const isBlocking = useAppState(selectBlockingStatus) === 'on';
    const streakDayCount = currentStreak?.dayCount ?? 0;
    return (
        <Panel>
            <View style={styles.columns}>
                <ProgressColumn
                    label="Streak"
                    value={streakDayCount}
                    suffix={streakDayCount === 1 ? ' day' : ' days'}
                    detail={`Best ${bestDayCount}`}
                />
                <ProgressColumn
                    label="Resistance"
                    value={resistancePercent ?? '—'}
                    suffix={resistancePercent === null ? undefined : '%'}
                    detail={`Last ${WINDOW_DAY_COUNT} days`}
                />
                <ProgressColumn
                    label="Reclaimed"
                    value={formatReclaimedHours(todayStat.reclaimedMinutes)}
                    suffix=" h today"
                    detail={`${formatReclaimedHours(totalReclaimedMinutes)} h in total`}
                />
            </View>
            {todayStat.opens > 0 && <StreakHint />}
            {isBlocking && !hasCompletedReflection && (
                <AppText variant="caption" color="primary">
                    Your record starts when you open a blocked app.
                </AppText>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: GAP },
    column: { flexGrow: 1 },
});
