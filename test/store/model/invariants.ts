import { selectOpenAllowance } from '../../../src/store/selectors';
import { ZERO_COUNTS, type DayCounts, type Model } from './Model';
import type { SimulatedDevice } from './SimulatedDevice';

/** Parses storage directly, so that it also sees the records that launch does not read. */
export function readStoredValues(device: SimulatedDevice, keyPrefix: string) {
    return Object.entries(device.services.storage.entries)
        .filter(([key]) => key.startsWith(keyPrefix))
        .flatMap(([, value]) => JSON.parse(value).data ?? []);
}

export function readStoredCounts(device: SimulatedDevice): Record<string, DayCounts> {
    const dayStats = readStoredValues(device, 'month/').flatMap(month => month.dayStats);
    return Object.fromEntries(
        dayStats.map(({ date, resists, opens, emergencyUsed }) => [
            date,
            { resists, opens, emergencies: Number(emergencyUsed) },
        ]),
    );
}

function countRows(rows: object[], field: string, value: string): number {
    return rows.filter(row => row[field] === value).length;
}

/** Nothing acknowledged is lost, nothing refused is counted, and every count has its rows. */
function expectStorageToMatchModel(model: Model, device: SimulatedDevice): void {
    const unlocks = readStoredValues(device, 'unlocks/');
    const reflections = readStoredValues(device, 'reflection/');
    const sumCounts = (field: keyof DayCounts) =>
        Object.values(model.countsByDate).reduce((total, counts) => total + counts[field], 0);
    expect({
        dailyOpenLimit: readStoredValues(device, 'blockConfig')[0].dailyOpenLimit,
        countsByDate: readStoredCounts(device),
        normalUnlockCount: countRows(unlocks, 'kind', 'normal'),
        emergencyUnlockCount: countRows(unlocks, 'kind', 'emergency'),
        openedReflectionCount: countRows(reflections, 'outcome', 'opened'),
        resistedReflectionCount: countRows(reflections, 'outcome', 'resisted'),
        hasSeveralActiveUnlocks: countRows(unlocks, 'state', 'active') > 1,
        hasSeveralPendingReflections: countRows(reflections, 'outcome', 'pending') > 1,
    }).toEqual({
        dailyOpenLimit: model.dailyOpenLimit,
        countsByDate: model.countsByDate,
        normalUnlockCount: sumCounts('opens'),
        emergencyUnlockCount: sumCounts('emergencies'),
        openedReflectionCount: sumCounts('opens'),
        resistedReflectionCount: sumCounts('resists'),
        hasSeveralActiveUnlocks: false,
        hasSeveralPendingReflections: false,
    });
}

/** The shield is lifted only for a recorded unlock, and an acknowledged unlock lasts exactly its length. */
function expectShieldToMatchModel({ unlock }: Model, device: SimulatedDevice): void {
    const { shield, clock } = device.services;
    const remainingMs = (shield.state.unlockEndsAtMs ?? Infinity) - clock.getNow().getTime();
    const storedUnlocks = readStoredValues(device, 'unlocks/').filter(
        row => Date.parse(row.endsAt) === unlock?.endsAtMs,
    );
    if (unlock?.isCertain) {
        expect(remainingMs).toBe(unlock.remainingMs);
        expect(countRows(storedUnlocks, 'state', 'active')).toBe(1);
    } else if (!shield.isShielding()) {
        expect(remainingMs).toBeLessThanOrEqual(unlock?.remainingMs ?? 0);
        expect(storedUnlocks).not.toEqual([]);
    }
}

function expectMemoryToMatchModel(model: Model, { store }: SimulatedDevice): void {
    if (store !== null) {
        const { opens } = model.countsByDate[store.getState().today] ?? ZERO_COUNTS;
        expect(selectOpenAllowance(store.getState()).remainingOpenCount).toBe(
            Math.max(0, model.dailyOpenLimit - opens),
        );
    }
}

export function expectInvariants(model: Model, device: SimulatedDevice): void {
    expectStorageToMatchModel(model, device);
    expectShieldToMatchModel(model, device);
    expectMemoryToMatchModel(model, device);
}
