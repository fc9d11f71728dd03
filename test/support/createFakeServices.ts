import { FakeBilling } from '../../dev/FakeBilling';
import { INITIAL_RECORDS, type Records } from '../../src/domain/entities';
import { getActiveUnlock } from '../../src/domain/unlock';
import type { Services } from '../../src/services/Services';
import { writeRecords } from '../../src/storage/writeRecords';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeReminders } from '../fakes/FakeReminders';
import { FakeShieldController } from '../fakes/FakeShieldController';
import { FakeStorage } from '../fakes/FakeStorage';
import { FakeTokenStore } from '../fakes/FakeTokenStore';
import { buildRecords, NOW, TRIAL_PURCHASE } from './builders';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A device with a fresh install: empty storage, no permission and no purchase. */
export function createFakeServices(now: Date = NOW) {
    const clock = new FakeClock(now);
    return {
        shield: new FakeShieldController(clock),
        billing: new FakeBilling(clock),
        reminders: new FakeReminders(),
        tokenStore: new FakeTokenStore(),
        storage: new FakeStorage(),
        clock,
        network: new FakeNetwork(),
        lifecycle: new FakeLifecycle(),
        haptics: new FakeHaptics(),
        DateTimePicker: FakeDateTimePicker,
        apiBaseUrl: 'https://api.tarn.test',
    } satisfies Services;
}

/**
 * A device whose storage holds `records`, with permission granted and the active unlock in effect. The app store has
 * `TRIAL_PURCHASE` unless the status is `none` or `expired`.
 */
export async function createSeededServices(records: Records = buildRecords(), now: Date = NOW): Promise<FakeServices> {
    const services = createFakeServices(now);
    const seededStorage = new FakeStorage();
    await writeRecords(seededStorage, INITIAL_RECORDS, records);
    services.storage.entries = seededStorage.entries;

    const activeUnlock = getActiveUnlock(records);
    services.shield.state.permissionStatus = 'granted';
    services.shield.state.unlockEndsAtMs = activeUnlock && Date.parse(activeUnlock.endsAt);

    const { status, willRenew } = records.subscription;
    services.billing.state.purchase = status === 'trial' || status === 'active' ? TRIAL_PURCHASE : null;
    services.billing.state.willRenew = willRenew;
    return services;
}
