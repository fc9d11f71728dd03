import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StepSelector } from '../../components/StepSelector';
import { useAppState } from '../../context/StoreProvider';
import { useTheme } from '../../context/ThemeProvider';
import type { DayStat } from '../../domain/entities';
import { formatDate } from '../../domain/formatting';
import { WINDOW_DAY_COUNT } from '../../domain/statistics';
import { MAX_CONTENT_WIDTH, PANEL_PADDING, SCREEN_MARGIN } from '../../theme/layout';
import { useIsAfterFirstFrame } from './useIsAfterFirstFrame';

const AXIS_LABEL_WIDTH = 28;
const PANEL_BORDER_WIDTH = 1;
// react-native-gifted-charts draws its plot this far below the top of its view.
const LIBRARY_TOP_PADDING = 10;

/** The frame draws the axes and handles touches, so the library draws only the data. */
export const DATA_ONLY_CHART_PROPS = {
    disableScroll: true,
    hideRules: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisThickness: 0,
    yAxisExtraHeight: LIBRARY_TOP_PADDING,
    endSpacing: 0,
    noOfSections: 2,
};

/** The width of the plot and of one day in it. Derived from the window, so the first render has the final size. */
export function usePlotWidths(): { plotWidth: number; dayWidth: number } {
    const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
    const plotWidth = contentWidth - 2 * (SCREEN_MARGIN + PANEL_PADDING + PANEL_BORDER_WIDTH) - AXIS_LABEL_WIDTH;
    return { plotWidth, dayWidth: plotWidth / WINDOW_DAY_COUNT };
}

interface ChartFrameProps {
    dayStats: DayStat[];
    height: number;
    maxValue: number;
    /** The whole chart in words, for screen readers. */
    summary: string;
    describeDay(dayStat: DayStat): string;
    renderPlot(): ReactNode;
}

export function ChartFrame({
    dayStats,
    height,
    maxValue,
    summary,
    describeDay,
    renderPlot,
}: ChartFrameProps): ReactNode {
    const { colors } = useTheme();
    const { dayWidth } = usePlotWidths();
    const today = useAppState(state => state.today);
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const isAfterFirstFrame = useIsAfterFirstFrame();
    const formatDay = ({ date }: DayStat): string => (date === today ? 'Today' : formatDate(date, today));
    const selectedDay = selectedIndex === null ? undefined : dayStats[selectedIndex];
    const selectionText = selectedDay && `${formatDay(selectedDay)}: ${describeDay(selectedDay)}`;
    const labelledIndexes = [0, dayStats.length / 2 - 1, dayStats.length - 1];

    return (
        <View style={styles.frame}>
            <View aria-hidden style={[styles.grid, { height }]}>
                {[maxValue, maxValue / 2, 0].map(value => (
                    <View key={value} style={[styles.gridLine, { backgroundColor: colors.outline }]}>
                        <AppText variant="axis" style={styles.gridLabel}>
                            {value}
                        </AppText>
                    </View>
                ))}
            </View>
            <StepSelector
                accessibilityLabel={summary}
                valueText={selectionText ?? 'No day selected'}
                stepCount={dayStats.length}
                selectedIndex={selectedIndex}
                edgeInset={dayWidth / 2}
                onSelect={setSelectedIndex}
                style={{ height }}>
                {selectedIndex !== null && (
                    <View
                        style={[
                            styles.selection,
                            { left: selectedIndex * dayWidth, width: dayWidth, backgroundColor: colors.controlOutline },
                        ]}
                    />
                )}
                <View aria-hidden style={styles.plot}>
                    {isAfterFirstFrame && renderPlot()}
                </View>
            </StepSelector>
            <View aria-hidden style={styles.dateLabels}>
                {dayStats
                    .filter((_, index) => labelledIndexes.includes(index))
                    .map(dayStat => (
                        <AppText key={dayStat.date} variant="axis">
                            {formatDay(dayStat)}
                        </AppText>
                    ))}
            </View>
            <AppText
                variant="caption"
                color={selectionText ? 'textPrimary' : 'textSecondary'}
                style={styles.selectionText}>
                {selectionText ?? 'Tap a day to see its numbers.'}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { marginTop: 8, marginLeft: AXIS_LABEL_WIDTH },
    grid: { position: 'absolute', top: 0, left: 0, right: 0, justifyContent: 'space-between' },
    gridLine: { height: 1 },
    gridLabel: { position: 'absolute', top: -8, left: -AXIS_LABEL_WIDTH, height: 24 },
    selection: { position: 'absolute', top: -4, bottom: -4, borderRadius: 4, opacity: 0.45 },
    plot: {
        position: 'absolute',
        top: -LIBRARY_TOP_PADDING,
        left: 0,
        right: 0,
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    dateLabels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 6 },
    selectionText: { marginTop: 8, marginLeft: -AXIS_LABEL_WIDTH },
});
