import type { UnlockMinutes } from '../../src/domain/entities';
import { getPendingReflection } from '../../src/domain/reflection';
import { createAppStore, type AppStore } from '../../src/store/appStore';
import { launchApp } from '../../src/store/lifecycleActions';
import { recordResist, submitReflection } from '../../src/store/reflectionActions';
import { startUnlock } from '../../src/store/unlockActions';
import { ANSWERS, buildRecords, NOW, type RecordOverrides } from './builders';
import { createSeededServices, type FakeServices } from './createFakeServices';

type TestStore = AppStore & { services: FakeServices };

/** Lets unawaited actions finish, also under fake timers. The fakes use no timers, so one macrotask suffices. */
export function flushPromises(): Promise<void> {
    return new Promise(resolve => jest.requireActual('node:timers').setImmediate(resolve));
}

/** Starts a new process on the device that `services` simulates. A second call with the same services is a restart. */
export async function launchStore(services: FakeServices): Promise<TestStore> {
    const store = createAppStore(services) as TestStore;
    await launchApp(store);
    await flushPromises();
    return store;
}

/** Launches on `buildRecords(overrides)`. A `now` without an offset is a local time. */
export async function launchSeededStore(overrides: RecordOverrides = {}, now: Date | string = NOW): Promise<TestStore> {
    return launchStore(await createSeededServices(buildRecords(overrides), new Date(now)));
}

/** Submits `answers` and returns the pending reflection. */
export async function submitAnswers(store: AppStore, answers = ANSWERS) {
    await submitReflection(store, answers);
    return getPendingReflection(store.getState().records)!;
}

/** A whole attempt that ends with "Get back". */
export async function completeResist(store: AppStore): Promise<void> {
    await recordResist(store, (await submitAnswers(store)).id);
}

/** A whole attempt that ends with "Open anyway". */
export async function completeOpen(store: AppStore, minutes: UnlockMinutes = 10): Promise<void> {
    await startUnlock(store, (await submitAnswers(store)).id, minutes);
}
