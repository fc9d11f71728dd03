import type { FakePurchase } from '../../dev/FakeBilling';
import { getLocalDate } from '../../src/domain/dates';
import {
    INITIAL_RECORDS,
    type Answers,
    type BlockConfig,
    type DailyEffort,
    type DayStat,
    type Goal,
    type Records,
    type Reflection,
    type Settings,
    type Subscription,
    type Unlock,
} from '../../src/domain/entities';
import { setEffortLevel, updateDayStat } from '../../src/domain/history';
import { listUnlocks, setUnlocks } from '../../src/domain/unlock';

/** Noon in America/New_York, the time zone of the tests. */
export const NOW = new Date('2027-01-09T17:00:00.000Z');
export const TODAY = '2027-01-09';

export const ANSWERS: Answers = { answer1: 'Write the methods section', answer2: 'Not really' };
export const EMERGENCY_REASON = 'Call my bank';
export const REFLECTION_REQUEST = {
    goal: 'Finish thesis',
    deadline: '2027-02-08',
    why: 'I want to graduate',
    effort: null,
    ...ANSWERS,
};

/** A trial that started an hour before `NOW`. */
export const TRIAL_PURCHASE: FakePurchase = {
    purchaseId: 'purchase-1',
    productId: 'tarn_yearly',
    isTrial: true,
    startedAt: '2027-01-09T16:00:00.000Z',
    expiresAt: '2027-01-12T16:00:00.000Z',
};

/** Due 30 days after `TODAY`. */
export function buildGoal(overrides: Partial<Goal> = {}): Goal {
    return {
        id: 'goal-1',
        title: 'Finish thesis',
        deadline: '2027-02-08',
        why: 'I want to graduate with my friends this spring',
        createdAt: '2027-01-09T16:00:00.000Z',
        updatedAt: '2027-01-09T16:00:00.000Z',
        active: true,
        ...overrides,
    };
}

/** `reclaimedMinutes` follows from `resists` unless it is given. */
export function buildDayStat(overrides: Partial<DayStat> = {}): DayStat {
    const { resists = 0, opens = 0 } = overrides;
    return {
        date: TODAY,
        resists,
        opens,
        emergencyUsed: false,
        reflectionDone: resists + opens > 0,
        blockedScreenMinutes: null,
        reclaimedMinutes: resists * 15,
        ...overrides,
    };
}

/** Pending, submitted at `NOW`. */
export function buildReflection(overrides: Partial<Reflection> = {}): Reflection {
    return {
        id: 'reflection-1',
        createdAt: NOW.toISOString(),
        goalId: 'goal-1',
        ...ANSWERS,
        text: 'The deadline for Finish thesis is 30 days away. The choice is yours.',
        source: 'offline',
        outcome: 'pending',
        ...overrides,
    };
}

/** Active, started at `NOW`. `endsAt` follows from `startedAt` and `minutes` unless it is given. */
function buildUnlock(overrides: Partial<Unlock> = {}): Unlock {
    const { startedAt = NOW.toISOString(), minutes = 10 } = overrides;
    return {
        id: 'unlock-1',
        reflectionId: 'reflection-1',
        kind: 'normal',
        reason: null,
        startedAt,
        minutes,
        endsAt: new Date(Date.parse(startedAt) + minutes * 60_000).toISOString(),
        state: 'active',
        ...overrides,
    };
}

/** `TRIAL_PURCHASE`, renewing, and verified by the server. */
export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
    return {
        status: 'trial',
        productId: TRIAL_PURCHASE.productId,
        expiresAt: TRIAL_PURCHASE.expiresAt,
        trialStartedAt: TRIAL_PURCHASE.startedAt,
        willRenew: true,
        storeReceipt: { store: 'app_store', receipt: JSON.stringify(TRIAL_PURCHASE) },
        isReceiptVerified: true,
        ...overrides,
    };
}

export interface RecordOverrides {
    goal?: Partial<Goal> | null;
    blockConfig?: Partial<BlockConfig>;
    settings?: Partial<Settings>;
    subscription?: Partial<Subscription>;
    dayStats?: Partial<DayStat>[];
    efforts?: DailyEffort[];
    reflections?: Partial<Reflection>[];
    unlocks?: Partial<Unlock>[];
}

/** The first day after set-up: a goal, 6 apps, a limit of 3, a trial, AI consent and no history. */
export function buildRecords(overrides: RecordOverrides = {}): Records {
    const { dayStats = [], efforts = [], reflections = [], unlocks = [] } = overrides;
    const selection = { appTokens: 'fake-app-tokens', appCount: 6, enabled: true };
    const finishedSetup = { onboardingDone: true, setupStep: 'paywall', aiConsent: true } as const;
    let records: Records = {
        ...INITIAL_RECORDS,
        goal: overrides.goal === null ? null : buildGoal(overrides.goal),
        blockConfig: { ...INITIAL_RECORDS.blockConfig, ...selection, ...overrides.blockConfig },
        settings: { ...INITIAL_RECORDS.settings, ...finishedSetup, ...overrides.settings },
        subscription: buildSubscription(overrides.subscription),
        reflectionsById: Object.fromEntries(
            reflections.map(buildReflection).map(reflection => [reflection.id, reflection]),
        ),
    };
    for (const dayStat of dayStats.map(buildDayStat)) {
        records = updateDayStat(records, dayStat.date, dayStat);
    }
    for (const { date, level } of efforts) {
        records = setEffortLevel(records, date, level);
    }
    for (const unlock of unlocks.map(buildUnlock)) {
        const date = getLocalDate(new Date(unlock.startedAt));
        records = setUnlocks(records, date, [...listUnlocks(records, date), unlock]);
    }
    return records;
}
