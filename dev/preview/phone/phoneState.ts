import * as v from 'valibot';
import { getLocalDate, parseLocalDate } from '../../../src/domain/dates';
import type { Billing } from '../../../src/services/Billing';
import type { KeyValueStorage, SessionTokens } from '../../../src/services/Services';
import type { FakeShieldState } from '../../../test/fakes/FakeShieldController';
import type { FakeBillingState } from '../../FakeBilling';
import { SCENARIO_NAMES, type ScenarioName } from '../../scenarios/definitions';
import { seedScenario } from '../../scenarios/seedScenario';

const STATE_KEY = 'phoneState';

const scenarioNameSchema = v.picklist(
    SCENARIO_NAMES,
    ({ received }) => `scenario must be one of ${SCENARIO_NAMES.join(', ')}; received ${received}`,
);
const timeSchema = v.pipe(
    v.string(),
    v.isoTime(({ received }) => `time must have the format HH:mm; received ${received}`),
);

/** Only `offline` is known to the app. With `unreachable` requests fail, and with `stalled` they never settle. */
export type NetworkState = 'online' | 'offline' | 'unreachable' | 'stalled';

/** Everything that the simulated phone keeps outside the app's own storage. Plain JSON. */
export interface PhoneState {
    scenarioName: ScenarioName;
    shieldState: FakeShieldState;
    billingState: FakeBillingState;
    heldBillingMethod: keyof Billing | null;
    hasNotificationPermission: boolean;
    isStorageReadable: boolean;
    isStorageWritable: boolean;
    network: NetworkState;
    tokens: SessionTokens | null;
    clockOffsetMs: number;
}

async function seedPhoneState(storage: KeyValueStorage, query: URLSearchParams): Promise<PhoneState> {
    const scenarioName = v.parse(scenarioNameSchema, query.get('scenario') ?? 'fresh-install');
    const time = v.parse(v.nullable(timeSchema), query.get('time'));
    const now = time === null ? new Date() : parseLocalDate(getLocalDate(new Date()), time);
    const { shieldState, billingState } = await seedScenario(storage, scenarioName, now);
    return {
        scenarioName,
        shieldState,
        billingState,
        heldBillingMethod: null,
        hasNotificationPermission: true,
        isStorageReadable: true,
        isStorageWritable: true,
        network: 'online',
        tokens: null,
        clockOffsetMs: time === null ? 0 : now.getTime() - Date.now(),
    };
}

/** Resumes the stored state, unless `query` names a scenario or nothing is stored. */
export async function loadPhoneState(storage: KeyValueStorage, query: URLSearchParams): Promise<PhoneState> {
    const storedState = localStorage.getItem(STATE_KEY);
    return storedState === null || query.has('scenario') ? seedPhoneState(storage, query) : JSON.parse(storedState);
}

export function savePhoneState(state: PhoneState): void {
    localStorage.setItem(STATE_KEY, JSON.stringify(state));
}
