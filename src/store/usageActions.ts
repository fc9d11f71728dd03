import type { LocalDate, Records } from '../domain/entities';
import { updateDayStat } from '../domain/history';
import { listUsageDatesToRead } from '../domain/statistics';
import type { AppStore } from './appStore';
import { updateRecords } from './transaction';

interface UsageReport {
    date: LocalDate;
    minutes: number | null;
}

/** The device forgets old usage, so an unknown total never overwrites a stored one. */
function applyUsageReport(records: Records, { date, minutes }: UsageReport): Records {
    return minutes === null ? records : updateDayStat(records, date, { blockedScreenMinutes: minutes });
}

export async function refreshUsage(store: AppStore): Promise<void> {
    const { shield } = store.services;
    store.setState({ hasUsageAccess: await shield.hasUsageAccess() });
    const { records, today, hasUsageAccess } = store.getState();
    if (!hasUsageAccess || !records.blockConfig.enabled) {
        return;
    }
    const reports: UsageReport[] = [];
    for (const date of listUsageDatesToRead(records.history, today)) {
        reports.push({ date, minutes: await shield.getUsageReport(date) });
    }
    // "Delete all data" can finish while the reports are being read.
    await updateRecords(store, current =>
        current.blockConfig.enabled ? reports.reduce(applyUsageReport, current) : current,
    );
}
