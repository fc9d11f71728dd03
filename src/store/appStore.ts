import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiClient } from '../api/ApiClient';
import type { DeviceStatus } from '../domain/blocking';
import { getLocalDate } from '../domain/dates';
import { INITIAL_RECORDS, type LocalDate, type Records } from '../domain/entities';
import type { Services } from '../services/Services';

export interface AppState extends DeviceStatus {
    /** Equal to what storage holds. The other fields last until the process ends. */
    records: Records;
    now: Date;
    today: LocalDate;
    hasUsageAccess: boolean;
    /** True when the last `syncShield` failed. */
    hasSyncFailure: boolean;
    hasUnreadableValues: boolean;
    /** True from a tap on the shield until navigation has answered it. */
    hasReflectionRequest: boolean;
    /** The pending reflection whose AI text is being requested. */
    loadingReflectionId: string | null;
    /** When the native side re-locks, by the current wall clock. Earlier than `endsAt` after the clock was set back. */
    nativeRelockAtMs: number | null;
    /** Identifies the schedule that `Reminders` last received, or null when it is unknown. */
    reminderScheduleKey: string | null;
}

/** The first parameter of every action. */
export interface AppStore extends StoreApi<AppState> {
    services: Services;
    api: ApiClient;
    /** Separate locks, so that a slow app store or notification call never delays the gate. */
    mutexes: Record<'records' | 'billing' | 'reminders', Mutex>;
}

/** The state before launch and after "Delete all data", without the fields that are read from the device. */
export const INITIAL_STATE: Omit<AppState, 'now' | 'today' | 'permissionStatus' | 'hasUsageAccess'> = {
    records: INITIAL_RECORDS,
    isSelectionInvalid: false,
    hasSyncFailure: false,
    hasUnreadableValues: false,
    hasReflectionRequest: false,
    loadingReflectionId: null,
    nativeRelockAtMs: null,
    reminderScheduleKey: null,
};

export function createAppStore(services: Services): AppStore {
    const now = services.clock.getNow();
    const stateStore = createStore<AppState>(() => ({
        ...INITIAL_STATE,
        now,
        today: getLocalDate(now),
        permissionStatus: 'not_requested',
        hasUsageAccess: true,
    }));
    return {
        ...stateStore,
        services,
        api: new ApiClient(services),
        mutexes: { records: new Mutex(), billing: new Mutex(), reminders: new Mutex() },
    };
}
