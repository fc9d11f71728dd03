import { setLimits } from '../../src/domain/dailyLimit';
import type { AppSelection, EffortLevel, Records } from '../../src/domain/entities';
import type { FakeShieldState } from '../../test/fakes/FakeShieldController';
import {
    addPastReflections,
    ESTABLISHED_DAYS,
    mapScreenMinutes,
    repeatEstablishedDays,
    type PastDay,
} from './pastDays';
import { PLATFORM_CAPABILITIES } from './platforms';
import type { SubscriptionState } from './subscriptionStates';
import { addEvent, type TodayEvent } from './todayEvents';

const FIVE_YEAR_DAY_COUNT = 1826;
const BENCHMARK_DAILY_REFLECTION_COUNT = 30;
/** iOS reports the highest threshold that a day's usage reached. */
const USAGE_THRESHOLD_MINUTES = [1, 5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 90];

export const APP_SELECTIONS = {
    six_apps: { appTokens: 'fake-app-tokens', appCount: 6, categoryCount: 0 },
    one_app: { appTokens: 'fake-app-token', appCount: 1, categoryCount: 0 },
    apps_and_categories: { appTokens: 'fake-app-and-category-tokens', appCount: 12, categoryCount: 2 },
    empty: { appTokens: 'fake-empty-tokens', appCount: 0, categoryCount: 0 },
} satisfies Record<string, AppSelection>;

/** A phone on which set-up is finished. */
export interface ScenarioDefinition {
    goal: { title: string; why: string; daysLeft: number };
    selection: AppSelection;
    dailyOpenLimit: number;
    subscriptionState: SubscriptionState;
    reminderEnabled: boolean;
    pastDays: PastDay[];
    todayEvents: TodayEvent[];
    todayEffort: EffortLevel | null;
    todayScreenMinutes: number | null;
    /** Runs after today's events. */
    updateRecords?: (records: Records, now: Date) => Records;
    shieldOverrides?: Partial<FakeShieldState>;
    isOldestMonthUnreadable?: boolean;
}

const FIRST_DAY: ScenarioDefinition = {
    goal: { title: 'Finish thesis', why: 'So I can graduate in spring and stop carrying it everywhere.', daysLeft: 30 },
    selection: APP_SELECTIONS.six_apps,
    dailyOpenLimit: 3,
    subscriptionState: 'trial',
    reminderEnabled: false,
    pastDays: [],
    todayEvents: [],
    todayEffort: null,
    todayScreenMinutes: null,
};

const ESTABLISHED: ScenarioDefinition = {
    ...FIRST_DAY,
    subscriptionState: 'yearly',
    reminderEnabled: true,
    pastDays: ESTABLISHED_DAYS,
    todayEvents: ['resist', 'open', 'resist', 'resist'],
    todayEffort: 4,
    todayScreenMinutes: 10,
};

const LIMIT_REACHED: ScenarioDefinition = {
    ...ESTABLISHED,
    todayEvents: ['resist', 'open', 'resist', 'open', 'resist', 'open'],
    todayScreenMinutes: 28,
};

const NO_USAGE_REPORT: ScenarioDefinition = {
    ...ESTABLISHED,
    pastDays: mapScreenMinutes(ESTABLISHED_DAYS, () => null),
    todayScreenMinutes: null,
};

const YEARS_OF_HISTORY: ScenarioDefinition = { ...ESTABLISHED, pastDays: repeatEstablishedDays(FIVE_YEAR_DAY_COUNT) };

/** Null stands for a phone without records. */
export const SCENARIO_DEFINITIONS = {
    'fresh-install': null,
    'first-day': FIRST_DAY,
    established: ESTABLISHED,
    'limit-reached': LIMIT_REACHED,
    'limit-zero': {
        ...ESTABLISHED,
        todayEvents: ['resist', 'resist'],
        todayScreenMinutes: 0,
        updateRecords: records => setLimits(records, { ...records.blockConfig, dailyOpenLimit: 0 }),
    },
    'limit-lowered': {
        ...LIMIT_REACHED,
        updateRecords: records => setLimits(records, { ...records.blockConfig, dailyOpenLimit: 1 }),
    },
    'unlock-active': { ...ESTABLISHED, updateRecords: (records, now) => addEvent(records, 'open', 'active', now) },
    'emergency-used': { ...LIMIT_REACHED, todayEvents: [...LIMIT_REACHED.todayEvents, 'emergency'] },
    'streak-at-risk': { ...ESTABLISHED, todayEvents: ['open'] },
    'permission-revoked': { ...ESTABLISHED, shieldOverrides: { permissionStatus: 'denied' } },
    'service-stopped': { ...ESTABLISHED, shieldOverrides: { permissionStatus: 'not_running' } },
    'no-apps': { ...FIRST_DAY, selection: APP_SELECTIONS.empty },
    'selection-invalid': {
        ...ESTABLISHED,
        shieldOverrides: {
            capabilities: PLATFORM_CAPABILITIES.ios,
            appliedTokens: null,
            errorCodes: { applyShield: 'invalid_selection' },
        },
    },
    'trial-expired': { ...FIRST_DAY, subscriptionState: 'trial_expired', pastDays: ESTABLISHED_DAYS.slice(17, 21) },
    'deadline-passed': { ...ESTABLISHED, goal: { ...ESTABLISHED.goal, daysLeft: -2 } },
    'goal-missing': { ...ESTABLISHED, updateRecords: records => ({ ...records, goal: null }) },
    'longest-input': {
        ...ESTABLISHED,
        dailyOpenLimit: 20,
        goal: {
            title: 'Finish and defend my doctoral thesis on groundwater recharge in mountain valleys',
            why:
                'Because I have carried this work through five winters and two moves, and I want my evenings back. ' +
                'I promised my family that I would finish what I started, I want to apply for the research post in ' +
                'autumn, and I would like to remember this year as the one in which I finally kept my own word to myself.',
            daysLeft: 365,
        },
    },
    'single-day': { ...FIRST_DAY, todayEvents: ['resist', 'open', 'resist'], todayEffort: 3, todayScreenMinutes: 10 },
    'usage-gaps': {
        ...ESTABLISHED,
        // Gaps of one and two days, with one known day between them.
        pastDays: mapScreenMinutes(ESTABLISHED_DAYS, (minutes, index) =>
            [3, 5, 6].includes(index % 12) ? null : minutes,
        ),
    },
    'no-usage-report': NO_USAGE_REPORT,
    'usage-access-missing': { ...NO_USAGE_REPORT, shieldOverrides: { hasUsageAccess: false } },
    'ios-estimate': {
        ...ESTABLISHED,
        pastDays: mapScreenMinutes(ESTABLISHED_DAYS, minutes =>
            Math.max(0, ...USAGE_THRESHOLD_MINUTES.filter(threshold => threshold <= minutes)),
        ),
        shieldOverrides: { capabilities: PLATFORM_CAPABILITIES.ios },
    },
    'unreadable-record': { ...ESTABLISHED, isOldestMonthUnreadable: true },
    'years-of-history': YEARS_OF_HISTORY,
    'benchmark-history': {
        ...YEARS_OF_HISTORY,
        updateRecords: (records, now) => addPastReflections(records, BENCHMARK_DAILY_REFLECTION_COUNT, now),
    },
} satisfies Record<string, ScenarioDefinition | null>;

export type ScenarioName = keyof typeof SCENARIO_DEFINITIONS;

export const SCENARIO_NAMES = Object.keys(SCENARIO_DEFINITIONS) as ScenarioName[];
