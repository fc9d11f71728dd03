import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { getLocalDate, getLocalMonth, parseLocalDate } from '../domain/dates';
import { INITIAL_RECORDS, type LocalMonth, type Records, type Subscription, type Unlock } from '../domain/entities';
import type { KeyValueStorage } from '../services/Services';
import { KEY_PREFIXES } from './format';
import {
    blockConfigSchema,
    goalSchema,
    indexSchema,
    monthRowsSchema,
    reflectionSchema,
    settingsSchema,
    subscriptionSchema,
    unlocksSchema,
    type StorageIndex,
} from './schemas';
import { ValueReader } from './ValueReader';
import { getMonthRange } from './writeRecords';

// The native shield may still be applied, so these replacements keep Home and Emergency reachable and the shield as is.
const REPLACEMENT_SETTINGS = { ...INITIAL_RECORDS.settings, onboardingDone: true };
const REPLACEMENT_BLOCK_CONFIG = { ...INITIAL_RECORDS.blockConfig, enabled: true };
const REPLACEMENT_SUBSCRIPTION: Subscription = { ...INITIAL_RECORDS.subscription, status: 'active', willRenew: true };

interface ReadResult<Data> {
    data: Data;
    hasUnreadableValues: boolean;
}

function listMonths(monthRange: StorageIndex['monthRange']): LocalMonth[] {
    if (monthRange === null) {
        return [];
    }
    // The end is day 2, because daylight saving time can move the start of a month past 00:00.
    const interval = { start: parseLocalDate(`${monthRange.first}-01`), end: parseLocalDate(`${monthRange.last}-02`) };
    return eachMonthOfInterval(interval).map(monthStart => getLocalMonth(getLocalDate(monthStart)));
}

async function rebuildIndex(storage: KeyValueStorage, reader: ValueReader): Promise<StorageIndex> {
    const monthKeys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIXES.month));
    const monthRange = getMonthRange(monthKeys.map(key => key.slice(KEY_PREFIXES.month.length)));
    const index = { monthRange, pendingReflectionId: null, activeUnlockDate: null, templateUseCount: 0 };
    if (monthRange !== null) {
        reader.replaceValue('index', index);
    }
    return index;
}

/** Reads what the app needs at launch, in two batches. Past reflections and past unlocks stay unread. */
export async function readRecords(storage: KeyValueStorage, now: Date): Promise<ReadResult<Records>> {
    const today = getLocalDate(now);
    const reader = new ValueReader(storage, now);
    await reader.fetchKeys(['index', 'goal', 'blockConfig', 'settings', 'subscription']);
    const index = reader.getValue('index', indexSchema) ?? (await rebuildIndex(storage, reader));
    await reader.fetchKeys([
        ...listMonths(index.monthRange).map(month => KEY_PREFIXES.month + month),
        ...Array.from(new Set([today, index.activeUnlockDate ?? today]), date => KEY_PREFIXES.unlocks + date),
        ...(index.pendingReflectionId === null ? [] : [KEY_PREFIXES.reflection + index.pendingReflectionId]),
    ]);
    const data: Records = {
        goal: reader.getValue('goal', goalSchema),
        blockConfig:
            reader.getValue('blockConfig', blockConfigSchema, REPLACEMENT_BLOCK_CONFIG) ?? INITIAL_RECORDS.blockConfig,
        settings: reader.getValue('settings', settingsSchema, REPLACEMENT_SETTINGS) ?? INITIAL_RECORDS.settings,
        subscription:
            reader.getValue('subscription', subscriptionSchema, REPLACEMENT_SUBSCRIPTION) ??
            INITIAL_RECORDS.subscription,
        history: reader.getValuesByPrefix(KEY_PREFIXES.month, monthRowsSchema),
        reflectionsById: reader.getValuesByPrefix(KEY_PREFIXES.reflection, reflectionSchema),
        unlocksByDate: { [today]: [], ...reader.getValuesByPrefix(KEY_PREFIXES.unlocks, unlocksSchema) },
        templateUseCount: index.templateUseCount,
    };
    return { data, hasUnreadableValues: await reader.writeRepairs() };
}

/** Reads the unlocks of the local date of `now`. After travel, a date that is new to this launch can have some. */
export async function readUnlocks(storage: KeyValueStorage, now: Date): Promise<ReadResult<Unlock[]>> {
    const key = KEY_PREFIXES.unlocks + getLocalDate(now);
    const reader = new ValueReader(storage, now);
    await reader.fetchKeys([key]);
    const data = reader.getValue(key, unlocksSchema) ?? [];
    return { data, hasUnreadableValues: await reader.writeRepairs() };
}
