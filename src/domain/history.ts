import { getLocalMonth } from './dates';
import {
    EFFORT_LEVELS,
    type DayStat,
    type EffortLevel,
    type History,
    type LocalDate,
    type MonthRows,
    type Records,
} from './entities';

const EMPTY_DAY_STAT: Omit<DayStat, 'date'> = {
    resists: 0,
    opens: 0,
    emergencyUsed: false,
    reflectionDone: false,
    blockedScreenMinutes: null,
    reclaimedMinutes: 0,
};

function getMonthRows(history: History, date: LocalDate): MonthRows {
    return history[getLocalMonth(date)] ?? { dayStats: [], efforts: [] };
}

function setMonthRows(records: Records, date: LocalDate, rows: MonthRows): Records {
    return { ...records, history: { ...records.history, [getLocalMonth(date)]: rows } };
}

function upsertRow<Row extends { date: LocalDate }>(rows: Row[], row: Row): Row[] {
    return [...rows.filter(({ date }) => date < row.date), row, ...rows.filter(({ date }) => date > row.date)];
}

/** A date without events has no stored row and reads as an empty one. */
export function getDayStat(history: History, date: LocalDate): DayStat {
    return getMonthRows(history, date).dayStats.find(row => row.date === date) ?? { date, ...EMPTY_DAY_STAT };
}

/** Every stored row, oldest first. */
export function listDayStats(history: History): DayStat[] {
    return Object.keys(history)
        .sort()
        .flatMap(month => history[month]?.dayStats ?? []);
}

export function updateDayStat(records: Records, date: LocalDate, changes: Partial<Omit<DayStat, 'date'>>): Records {
    const rows = getMonthRows(records.history, date);
    const dayStat = { ...getDayStat(records.history, date), ...changes };
    return setMonthRows(records, date, { ...rows, dayStats: upsertRow(rows.dayStats, dayStat) });
}

export function getEffortLevel(history: History, date: LocalDate): EffortLevel | null {
    return getMonthRows(history, date).efforts.find(row => row.date === date)?.level ?? null;
}

export function setEffortLevel(records: Records, date: LocalDate, level: EffortLevel): Records {
    if (!EFFORT_LEVELS.includes(level)) {
        throw new RangeError(`level must be one of ${EFFORT_LEVELS.join(', ')}; received ${level}`);
    }
    const rows = getMonthRows(records.history, date);
    return setMonthRows(records, date, { ...rows, efforts: upsertRow(rows.efforts, { date, level }) });
}
