/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { buildRecords } from '../../support/builders';
import { createSeededServices } from '../../support/createFakeServices';
import { setTimeZone } from '../../support/deviceTime';
import { COMMANDS, limitArbitrary } from './commands';
import { Model } from './Model';
import { SimulatedDevice } from './SimulatedDevice';

// Not an automatic mock, which would retain every logged error.
jest.mock('../../../src/store/logFailure', () => ({ logFailure() {} }));

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 200);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 200;

// In America/New_York: noon, and minutes before a new year, a new month and each change of daylight saving time.
const START_TIMES = [
    '2027-01-09T12:00-05:00',
    '2026-12-31T23:58-05:00',
    '2027-01-31T23:45-05:00',
    '2027-03-14T01:55-05:00',
    '2027-11-07T01:55-04:00',
];

async function runSequence(startTime, dailyOpenLimit, commands) {
    const model = new Model(Date.parse(startTime), dailyOpenLimit);
    setTimeZone(model.timeZone);
    const records = buildRecords({ blockConfig: { dailyOpenLimit }, settings: { aiConsent: false } });
    const services = await createSeededServices(records, new Date(startTime));
    services.billing.state.isReachable = false;
    services.shield.state.hasUsageAccess = false;
    const device = new SimulatedDevice(services);
    await device.restartApp([]);
    await fc.asyncModelRun(() => ({ model, real: device }), commands);
}

test(
    'the invariants hold for random sequences of commands and faults',
    async () => {
        const commands = fc.commands(COMMANDS, { maxCommands: 40, size: 'max' });
        const property = fc.asyncProperty(fc.constantFrom(...START_TIMES), limitArbitrary, commands, runSequence);
        await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true });
    },
    TIMEOUT_MS,
);
