import { getBlockingStatus, type BlockingStatus } from '../domain/blocking';
import { getOpenAllowance, type OpenAllowance } from '../domain/dailyLimit';
import { MS_PER_SECOND } from '../domain/dates';
import type { DayStat, EffortLevel, Unlock } from '../domain/entities';
import { getDayStat, getEffortLevel } from '../domain/history';
import { isEntitled } from '../domain/subscription';
import { getActiveUnlock, listUnlocks } from '../domain/unlock';
import type { AppState } from './appStore';

export function selectBlockingStatus(state: AppState): BlockingStatus {
    return getBlockingStatus(state.records, state, state.now);
}

export function selectIsEntitled({ records, now }: AppState): boolean {
    return isEntitled(records.subscription, now);
}

export function selectOpenAllowance({ records, today }: AppState): OpenAllowance {
    return getOpenAllowance(records, today);
}

export function selectTodayStat({ records, today }: AppState): DayStat {
    return getDayStat(records.history, today);
}

export function selectTodayEffort({ records, today }: AppState): EffortLevel | null {
    return getEffortLevel(records.history, today);
}

export function selectTodayUnlocks({ records, today }: AppState): Unlock[] {
    return listUnlocks(records, today);
}

export function selectActiveUnlock({ records }: AppState): Unlock | null {
    return getActiveUnlock(records);
}

export function selectIsUnlocked(state: AppState): boolean {
    return selectActiveUnlock(state) !== null;
}

/** Null without an active unlock. */
export function selectRelockAtMs(state: AppState): number | null {
    const unlock = selectActiveUnlock(state);
    return unlock && Math.min(Date.parse(unlock.endsAt), state.nativeRelockAtMs ?? Infinity);
}

export function selectRemainingUnlockSeconds(state: AppState): number {
    const remainingMs = (selectRelockAtMs(state) ?? 0) - state.now.getTime();
    return Math.max(0, Math.ceil(remainingMs / MS_PER_SECOND));
}
