import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/AppText';
import { Metric } from '../../components/Metric';
import { Panel } from '../../components/Panel';
import { useTheme } from '../../context/ThemeProvider';
import type { DayStat } from '../../domain/entities';
import { formatCount } from '../../domain/formatting';
import { calculateResistancePercent, sumDayStats, WINDOW_DAY_COUNT } from '../../domain/statistics';
import { layoutStyles, RADII } from '../../theme/layout';
import { ChartFrame, DATA_ONLY_CHART_PROPS, usePlotWidths } from './ChartFrame';

const CHART_HEIGHT = 110;
const BAR_WIDTH_RATIO = 0.68;
const MIN_AXIS_VALUE = 4;

function describeChoices({ resists, opens }: Pick<DayStat, 'resists' | 'opens'>): string {
    return `${formatCount(resists, 'resist')}, ${formatCount(opens, 'open')}`;
}

function LegendItem({ color, label }: { color: string; label: string }): ReactNode {
    return (
        <View style={styles.legendItem}>
            <View style={[styles.legendDot, { backgroundColor: color }]} />
            <AppText variant="caption">{label}</AppText>
        </View>
    );
}

export function ChoicesChart({ dayStats }: { dayStats: DayStat[] }): ReactNode {
    const { colors } = useTheme();
    const { plotWidth, dayWidth } = usePlotWidths();
    const resistancePercent = calculateResistancePercent(dayStats);
    const totals = { resists: sumDayStats(dayStats, 'resists'), opens: sumDayStats(dayStats, 'opens') };
    // Even, so that the middle grid line is a whole number.
    const maxValue = 2 * Math.ceil(Math.max(MIN_AXIS_VALUE, ...dayStats.map(day => day.resists + day.opens)) / 2);
    const barSpacing = dayWidth * (1 - BAR_WIDTH_RATIO);
    const stackData = dayStats.map(({ resists, opens }) => ({
        stacks: [
            { value: resists, color: colors.primary, borderRadius: 2 },
            { value: opens, color: colors.chartOpens, borderRadius: 2, marginBottom: resists > 0 ? 2 : 0 },
        ],
    }));

    return (
        <Panel>
            <View style={layoutStyles.spread}>
                <Metric
                    value={resistancePercent ?? '—'}
                    suffix={resistancePercent === null ? ' resisted' : '% resisted'}
                />
                <View style={[layoutStyles.spread, layoutStyles.shrink]}>
                    <LegendItem color={colors.primary} label={formatCount(totals.resists, 'resist')} />
                    <LegendItem color={colors.chartOpens} label={formatCount(totals.opens, 'open')} />
                </View>
            </View>
            <ChartFrame
                dayStats={dayStats}
                height={CHART_HEIGHT}
                maxValue={maxValue}
                summary={`Resists and opens in the last ${WINDOW_DAY_COUNT} days: ${describeChoices(totals)}`}
                describeDay={describeChoices}
                renderPlot={() => (
                    <BarChart
                        {...DATA_ONLY_CHART_PROPS}
                        disablePress
                        stackData={stackData}
                        width={plotWidth}
                        height={CHART_HEIGHT}
                        maxValue={maxValue}
                        barWidth={dayWidth - barSpacing}
                        spacing={barSpacing}
                        initialSpacing={barSpacing / 2}
                    />
                )}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    legendDot: { width: 9, height: 9, borderRadius: RADII.round },
});
