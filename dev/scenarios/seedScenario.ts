import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { buildShieldSummary, setAppSelection, shouldApplyShield } from '../../src/domain/blocking';
import { setLimits } from '../../src/domain/dailyLimit';
import { addLocalDays, getLocalDate } from '../../src/domain/dates';
import { INITIAL_RECORDS, type Records } from '../../src/domain/entities';
import { setGoal } from '../../src/domain/goal';
import { setEffortLevel, updateDayStat } from '../../src/domain/history';
import { listWindowDayStats } from '../../src/domain/statistics';
import { mergeStoreStatus } from '../../src/domain/subscription';
import { getActiveUnlock } from '../../src/domain/unlock';
import type { KeyValueStorage } from '../../src/services/Services';
import { KEY_PREFIXES } from '../../src/storage/format';
import { writeRecords } from '../../src/storage/writeRecords';
import { buildFakeShieldState, type FakeShieldState } from '../../test/fakes/FakeShieldController';
import { buildFakeBillingState, FakeBilling, type FakeBillingState } from '../FakeBilling';
import { SCENARIO_DEFINITIONS, type ScenarioDefinition, type ScenarioName } from './definitions';
import { addPastDays } from './pastDays';
import { buildPurchaseState } from './subscriptionStates';
import { addTodayEvents } from './todayEvents';

const TRUNCATED_JSON = '{"version":1,"data":{"dayStats":[{"da';

export interface Scenario {
    records: Records;
    shieldState: FakeShieldState;
    billingState: FakeBillingState;
}

function buildSetupRecords(definition: ScenarioDefinition, now: Date): Records {
    const { goal, selection, dailyOpenLimit, reminderEnabled, pastDays } = definition;
    const deadline = addLocalDays(getLocalDate(now), goal.daysLeft);
    const setupTime = startOfDay(subDays(now, pastDays.length));
    let records = setGoal(INITIAL_RECORDS, { ...goal, deadline }, 'goal', setupTime);
    records = setAppSelection(records, selection);
    records = setLimits(records, { ...records.blockConfig, dailyOpenLimit });
    return {
        ...records,
        settings: { ...records.settings, onboardingDone: true, setupStep: 'paywall', aiConsent: true, reminderEnabled },
    };
}

function buildRecords(definition: ScenarioDefinition, now: Date): Records {
    const today = getLocalDate(now);
    let records = addPastDays(buildSetupRecords(definition, now), definition.pastDays, today);
    if (definition.todayEffort !== null) {
        records = setEffortLevel(records, today, definition.todayEffort);
    }
    if (definition.todayScreenMinutes !== null) {
        records = updateDayStat(records, today, { blockedScreenMinutes: definition.todayScreenMinutes });
    }
    records = addTodayEvents(records, definition.todayEvents, now);
    return definition.updateRecords?.(records, now) ?? records;
}

/** The native state that `syncShield` would have left for `records`. */
function buildShieldState(records: Records, now: Date): FakeShieldState {
    const today = getLocalDate(now);
    const activeUnlock = getActiveUnlock(records);
    const usageEntries = listWindowDayStats(records.history, today).flatMap(({ date, blockedScreenMinutes }) =>
        blockedScreenMinutes === null ? [] : [[date, blockedScreenMinutes] as const],
    );
    return buildFakeShieldState({
        permissionStatus: 'granted',
        appliedTokens: shouldApplyShield(records, 'granted', now) ? records.blockConfig.appTokens : null,
        summary: buildShieldSummary(records, today),
        unlockEndsAtMs: activeUnlock && Date.parse(activeUnlock.endsAt),
        usageMinutesByDate: Object.fromEntries(usageEntries),
    });
}

/** Apart from the purchase id, the result depends only on `name` and `now`. */
async function buildScenario(name: ScenarioName, now: Date): Promise<Scenario> {
    const definition: ScenarioDefinition | null = SCENARIO_DEFINITIONS[name];
    if (definition === null) {
        return { records: INITIAL_RECORDS, shieldState: buildFakeShieldState(), billingState: buildFakeBillingState() };
    }
    const billingState = buildFakeBillingState(buildPurchaseState(definition.subscriptionState, now));
    const storeStatus = await new FakeBilling({ getNow: () => now }, billingState).getStatus();
    const subscription = mergeStoreStatus(INITIAL_RECORDS.subscription, storeStatus, now);
    const records = { ...buildRecords(definition, now), subscription };
    return { records, shieldState: { ...buildShieldState(records, now), ...definition.shieldOverrides }, billingState };
}

/** Replaces the contents of `storage` with the scenario's records. */
export async function seedScenario(storage: KeyValueStorage, name: ScenarioName, now: Date): Promise<Scenario> {
    const definition: ScenarioDefinition | null = SCENARIO_DEFINITIONS[name];
    const scenario = await buildScenario(name, now);
    await storage.clear();
    await writeRecords(storage, INITIAL_RECORDS, scenario.records);
    if (definition?.isOldestMonthUnreadable) {
        const [oldestMonth] = Object.keys(scenario.records.history).sort();
        await storage.setMany({ [KEY_PREFIXES.month + oldestMonth]: TRUNCATED_JSON });
    }
    return scenario;
}
