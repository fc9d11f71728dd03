import { useMemo } from 'react';
import { useAppState } from '../context/StoreProvider';
import type { DayStat } from '../domain/entities';
import { listDayStats } from '../domain/history';
import { calculateResistancePercent, listWindowDayStats, sumDayStats } from '../domain/statistics';
import { calculateStreaks, type StreakSummary } from '../domain/streak';

interface Statistics extends StreakSummary {
    windowDayStats: DayStat[];
    resistancePercent: number | null;
    totalReclaimedMinutes: number;
    hasCompletedReflection: boolean;
}

export function useStatistics(): Statistics {
    const { history, today } = useAppState(state => ({ history: state.records.history, today: state.today }));
    return useMemo(() => {
        const allDayStats = listDayStats(history);
        const windowDayStats = listWindowDayStats(history, today);
        return {
            ...calculateStreaks(allDayStats, today),
            windowDayStats,
            resistancePercent: calculateResistancePercent(windowDayStats),
            totalReclaimedMinutes: sumDayStats(allDayStats, 'reclaimedMinutes'),
            hasCompletedReflection: allDayStats.some(dayStat => dayStat.reflectionDone),
        };
    }, [history, today]);
}
