import { listDayStats } from '../../src/domain/history';
import { deleteAllData } from '../../src/store/deletionActions';
import { selectTodayStat } from '../../src/store/selectors';
import { refreshUsage } from '../../src/store/usageActions';
import { TODAY } from '../support/builders';
import { completeResist, launchSeededStore } from '../support/launchStore';

/** Returns the stored minutes by date after a refresh in which the device reports `usageMinutesByDate`. */
async function refreshWithUsage(store, usageMinutesByDate) {
    store.services.shield.state.usageMinutesByDate = usageMinutesByDate;
    await refreshUsage(store);
    const dayStats = listDayStats(store.getState().records.history);
    return Object.fromEntries(dayStats.map(row => [row.date, row.blockedScreenMinutes]));
}

test('stores each known total, zero included, and no row for an unknown one', async () => {
    const usage = { '2027-01-06': 0, [TODAY]: 42 };
    expect(await refreshWithUsage(await launchSeededStore(), usage)).toEqual(usage);
});

test('completes the total of a date that was read before it ended', async () => {
    const store = await launchSeededStore({ dayStats: [{ date: '2027-01-07', blockedScreenMinutes: 10 }] });
    expect(await refreshWithUsage(store, { '2027-01-07': 55 })).toEqual({ '2027-01-07': 55 });
});

test('keeps a final total when the device reports another', async () => {
    const store = await launchSeededStore();
    await refreshWithUsage(store, { '2027-01-08': 30, [TODAY]: 5 });
    expect(await refreshWithUsage(store, { '2027-01-08': 99, [TODAY]: 6 })).toEqual({ '2027-01-08': 30, [TODAY]: 6 });
});

test('keeps a stored total when the device no longer knows it', async () => {
    const store = await launchSeededStore({ dayStats: [{ blockedScreenMinutes: 10 }] });
    expect(await refreshWithUsage(store, {})).toEqual({ [TODAY]: 10 });
});

test('stores nothing without selected apps', async () => {
    const store = await launchSeededStore({ blockConfig: { enabled: false } });
    expect(await refreshWithUsage(store, { [TODAY]: 0 })).toEqual({});
});

test('reports missing usage access', async () => {
    const store = await launchSeededStore();
    store.services.shield.state.hasUsageAccess = false;
    await refreshUsage(store);
    expect(store.getState().hasUsageAccess).toBe(false);
});

test('writes nothing when the totals are unchanged', async () => {
    const store = await launchSeededStore({ dayStats: [{ blockedScreenMinutes: 10 }] });
    await refreshWithUsage(store, { [TODAY]: 10 });
    expect(store.services.storage.writes).toEqual([]);
});

test('keeps a resist that is recorded while a report is being read', async () => {
    const store = await launchSeededStore({ dayStats: [{ blockedScreenMinutes: 10 }] });
    jest.spyOn(store.services.shield, 'getUsageReport').mockImplementationOnce(() =>
        completeResist(store).then(() => 20),
    );
    await refreshUsage(store);
    expect(selectTodayStat(store.getState())).toMatchObject({ resists: 1, blockedScreenMinutes: 20 });
});

test('stores nothing when all data is deleted while a report is being read', async () => {
    const store = await launchSeededStore();
    jest.spyOn(store.services.shield, 'getUsageReport').mockImplementationOnce(() =>
        deleteAllData(store).then(() => 20),
    );
    await refreshUsage(store);
    expect(store.services.storage.entries).toEqual({});
});
