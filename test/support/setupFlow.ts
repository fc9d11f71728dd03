import { INITIAL_RECORDS, type SetupStep } from '../../src/domain/entities';
import { buildRecords, type RecordOverrides } from './builders';
import { createSeededServices, type FakeServices } from './createFakeServices';

/** A device on which set-up has reached `setupStep`, with the permission, a goal and apps, and without a purchase. */
export function createSetupServices(setupStep: SetupStep, overrides: RecordOverrides = {}): Promise<FakeServices> {
    const settings = { onboardingDone: false, setupStep };
    return createSeededServices(buildRecords({ settings, subscription: INITIAL_RECORDS.subscription, ...overrides }));
}
