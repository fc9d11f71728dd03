import * as v from 'valibot';
import {
    EFFORT_LEVELS,
    SETUP_STEPS,
    UNLOCK_MINUTES_OPTIONS,
    type BlockConfig,
    type Goal,
    type MonthRows,
    type Reflection,
    type Settings,
    type Subscription,
    type Unlock,
} from '../domain/entities';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const localDate = v.pipe(v.string(), v.isoDate());
const localMonth = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const unlockMinutes = v.picklist(UNLOCK_MINUTES_OPTIONS);

/** Names the keys that launch must read, so that it never lists all keys. */
export const indexSchema = v.object({
    monthRange: v.nullable(v.object({ first: localMonth, last: localMonth })),
    pendingReflectionId: v.nullable(v.string()),
    activeUnlockDate: v.nullable(localDate),
    templateUseCount: count,
});
export type StorageIndex = v.InferOutput<typeof indexSchema>;

export const goalSchema: v.GenericSchema<Goal> = v.object({
    id: v.string(),
    title: v.string(),
    deadline: localDate,
    why: v.string(),
    createdAt: timestamp,
    updatedAt: timestamp,
    active: v.boolean(),
});

export const blockConfigSchema: v.GenericSchema<BlockConfig> = v.object({
    id: v.string(),
    appTokens: v.nullable(v.string()),
    appCount: count,
    categoryCount: count,
    dailyOpenLimit: count,
    defaultUnlockMinutes: unlockMinutes,
    enabled: v.boolean(),
});

export const settingsSchema: v.GenericSchema<Settings> = v.object({
    reminderEnabled: v.boolean(),
    reminderTime: v.pipe(v.string(), v.isoTime()),
    onboardingDone: v.boolean(),
    setupStep: v.picklist(SETUP_STEPS),
    aiConsent: v.boolean(),
    deletionStep: v.nullable(v.picklist(['account', 'device'])),
});

export const subscriptionSchema: v.GenericSchema<Subscription> = v.object({
    status: v.picklist(['none', 'trial', 'active', 'expired']),
    productId: v.nullable(v.string()),
    expiresAt: v.nullable(timestamp),
    trialStartedAt: v.nullable(timestamp),
    willRenew: v.boolean(),
    storeReceipt: v.nullable(v.object({ store: v.picklist(['app_store', 'google_play']), receipt: v.string() })),
    isReceiptVerified: v.boolean(),
});

export const monthRowsSchema: v.GenericSchema<MonthRows> = v.object({
    dayStats: v.array(
        v.object({
            date: localDate,
            resists: count,
            opens: count,
            emergencyUsed: v.boolean(),
            reflectionDone: v.boolean(),
            blockedScreenMinutes: v.nullable(count),
            reclaimedMinutes: count,
        }),
    ),
    efforts: v.array(v.object({ date: localDate, level: v.picklist(EFFORT_LEVELS) })),
});

export const reflectionSchema: v.GenericSchema<Reflection> = v.object({
    id: v.string(),
    createdAt: timestamp,
    goalId: v.string(),
    answer1: v.string(),
    answer2: v.string(),
    text: v.string(),
    source: v.picklist(['ai', 'offline', 'support']),
    outcome: v.picklist(['pending', 'resisted', 'opened', 'abandoned']),
});

export const unlocksSchema: v.GenericSchema<Unlock[]> = v.array(
    v.object({
        id: v.string(),
        reflectionId: v.nullable(v.string()),
        kind: v.picklist(['normal', 'emergency']),
        reason: v.nullable(v.string()),
        startedAt: timestamp,
        minutes: unlockMinutes,
        endsAt: timestamp,
        state: v.picklist(['active', 'expired', 'cancelled']),
    }),
);
