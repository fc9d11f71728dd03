import type { ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { useTheme } from '../../context/ThemeProvider';
import type { DayStat } from '../../domain/entities';
import { formatDuration } from '../../domain/formatting';
import { ChartFrame, DATA_ONLY_CHART_PROPS, usePlotWidths } from './ChartFrame';

const CHART_HEIGHT = 84;
const AXIS_STEP_MINUTES = 20;

function describeScreenTime({ blockedScreenMinutes }: DayStat): string {
    return blockedScreenMinutes === null ? 'no report' : formatDuration(blockedScreenMinutes);
}

export function ScreenTimeChart({ dayStats, summary }: { dayStats: DayStat[]; summary: string }): ReactNode {
    const { colors } = useTheme();
    const { plotWidth, dayWidth } = usePlotWidths();
    const values = dayStats.map(dayStat => dayStat.blockedScreenMinutes ?? undefined);
    const maxValue = AXIS_STEP_MINUTES * Math.ceil(Math.max(1, ...values.map(value => value ?? 0)) / AXIS_STEP_MINUTES);
    // A known day between two unknown ones has no line to either side, so it gets a dot.
    const data = values.map((value, index) => ({
        value,
        hideDataPoint: value === undefined || values[index - 1] !== undefined || values[index + 1] !== undefined,
    }));

    return (
        <ChartFrame
            dayStats={dayStats}
            height={CHART_HEIGHT}
            maxValue={maxValue}
            summary={summary}
            describeDay={describeScreenTime}
            renderPlot={() => (
                <LineChart
                    {...DATA_ONLY_CHART_PROPS}
                    data={data}
                    interpolateMissingValues={false}
                    extrapolateMissingValues={false}
                    width={plotWidth}
                    height={CHART_HEIGHT}
                    maxValue={maxValue}
                    spacing={dayWidth}
                    initialSpacing={dayWidth / 2}
                    color={colors.primary}
                    thickness={2}
                    strokeLinecap="round"
                    dataPointsColor={colors.primary}
                    areaChart
                    startFillColor={colors.primary}
                    endFillColor={colors.primary}
                    startOpacity={0.2}
                    endOpacity={0.06}
                />
            )}
        />
    );
}
