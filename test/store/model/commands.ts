import fc from 'fast-check';
import { handleClockTick, resumeApp } from '../../../src/store/lifecycleActions';
import { recordResist } from '../../../src/store/reflectionActions';
import { saveLimits } from '../../../src/store/settingsActions';
import { cancelUnlock, startEmergencyUnlock, startUnlock } from '../../../src/store/unlockActions';
import { EMERGENCY_REASON } from '../../support/builders';
import { setTimeZone, shiftWallClock } from '../../support/deviceTime';
import { submitAnswers } from '../../support/launchStore';
import { expectInvariants, readStoredCounts, readStoredValues } from './invariants';
import { TIME_ZONES, type DayCounts, type Model } from './Model';
import type { ActionResult, Fault, SimulatedDevice } from './SimulatedDevice';

interface Context {
    model: Model;
    device: SimulatedDevice;
    faults: Fault[];
}

const faultArbitrary = fc.record({
    // The writes and liftShield are among the first calls of an action. A launch makes the most calls.
    callIndex: fc.oneof(fc.nat(3), fc.nat(16)),
    kind: fc.constantFrom<Fault['kind']>('reject', 'reject', 'crashBefore', 'crashAfter'),
});
const faultsArbitrary = fc.oneof(fc.constant([]), fc.array(faultArbitrary, { maxLength: 3 }));
const tapCountArbitrary = fc.constantFrom(1, 1, 2);
export const limitArbitrary = fc.constantFrom(0, 1, 2, 3, 20);

function defineCommand<Parameters>(
    name: string,
    arbitraries: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> },
    runCommand: (context: Context, parameters: Parameters) => Promise<unknown>,
): fc.Arbitrary<fc.AsyncCommand<Model, SimulatedDevice>> {
    return fc.tuple(fc.record(arbitraries), faultsArbitrary).map(([parameters, faults]) => ({
        check: () => true,
        async run(model, device) {
            if (device.store === null) {
                applySyncResult(model, await device.restartApp([]));
            }
            await runCommand({ model, device, faults }, parameters);
            expectInvariants(model, device);
        },
        toString: () => `${name}(${JSON.stringify({ ...parameters, faults })})`,
    }));
}

/** Resolves when any of the concurrent calls resolves. */
function runTaps(tapCount: number, handleTap: () => Promise<void>): Promise<void> {
    return Promise.any(Array.from({ length: tapCount }, handleTap));
}

/** One failure must leave no trace. After a crash or a second failure, the action can be stored or not, as a whole. */
function isUnconfirmed({ status, faultCount }: ActionResult): boolean {
    return status === 'crashed' || (status === 'rejected' && faultCount > 1);
}

function applySyncResult(model: Model, { faultCount }: ActionResult): void {
    model.hasFaultSinceSync = faultCount > 0;
    if (model.unlock !== null && model.unlock.endsAtMs <= model.nowMs) {
        model.endUnlock(faultCount === 0);
    }
}

async function runAction({ model, device, faults }: Context, action): Promise<ActionResult> {
    const result = await device.runAction(action, faults);
    model.hasFaultSinceSync ||= result.faultCount > 0;
    return result;
}

async function runCountedAction(context: Context, field: keyof DayCounts, action) {
    const { model, device } = context;
    const result = await runAction(context, action);
    const isStored = readStoredCounts(device)[model.getToday()]?.[field] > model.getTodayCounts()[field];
    const isCounted = result.status === 'resolved' || (isUnconfirmed(result) && isStored);
    if (isCounted) {
        model.incrementCount(field);
    }
    return { ...result, isCounted };
}

async function runUnlockAction(context: Context, field: 'opens' | 'emergencies', minutes: number, action) {
    const { model } = context;
    const isPermitted = model.isUnlockPermitted(field);
    const { status, isCounted } = await runCountedAction(context, field, action);
    if (isCounted) {
        expect(isPermitted).toBe(true);
        model.startUnlock(minutes, status === 'resolved');
    } else if (model.unlock === null && !model.hasFaultSinceSync) {
        expect(isPermitted).toBe(false);
    }
}

function expectSuccessWithoutFault({ status, faultCount }: ActionResult): void {
    expect(status === 'resolved' || faultCount > 0).toBe(true);
}

async function enterForeground(context: Context): Promise<void> {
    applySyncResult(context.model, await runAction(context, resumeApp));
}

function advanceTime({ model, device }: Context, minutes: number): void {
    model.advanceTime(minutes * 60_000);
    device.services.clock.advanceMinutes(minutes);
}

const minutesArbitrary = fc.constantFrom(0, 1, 5, 10, 60, 23 * 60, 24 * 60);

const openCommand = defineCommand(
    'open',
    { minutes: fc.constantFrom(5, 10, 15, 30, 60), tapCount: tapCountArbitrary },
    (context, { minutes, tapCount }) =>
        runUnlockAction(context, 'opens', minutes, async store => {
            const { id } = await submitAnswers(store);
            await runTaps(tapCount, () => startUnlock(store, id, minutes));
        }),
);

export const COMMANDS = [
    // Repeated, so that many sequences reach the limit.
    openCommand,
    openCommand,
    openCommand,
    defineCommand('emergency', { tapCount: tapCountArbitrary }, (context, { tapCount }) =>
        runUnlockAction(context, 'emergencies', 10, store =>
            runTaps(tapCount, () => startEmergencyUnlock(store, EMERGENCY_REASON)),
        ),
    ),
    defineCommand('resist', { tapCount: tapCountArbitrary }, async (context, { tapCount }) => {
        const result = await runCountedAction(context, 'resists', async store => {
            const { id } = await submitAnswers(store);
            await runTaps(tapCount, () => recordResist(store, id));
        });
        expectSuccessWithoutFault(result);
    }),
    defineCommand('submitWithoutChoice', {}, async context => {
        expectSuccessWithoutFault(await runAction(context, submitAnswers));
    }),
    defineCommand('cancelUnlock', {}, async context => {
        const result = await runAction(context, cancelUnlock);
        expectSuccessWithoutFault(result);
        context.model.endUnlock(result.status === 'resolved');
    }),
    defineCommand('changeLimit', { dailyOpenLimit: limitArbitrary }, async (context, { dailyOpenLimit }) => {
        const result = await runAction(context, store =>
            saveLimits(store, { dailyOpenLimit, defaultUnlockMinutes: 10 }),
        );
        expectSuccessWithoutFault(result);
        const isStored = readStoredValues(context.device, 'blockConfig')[0].dailyOpenLimit === dailyOpenLimit;
        if (result.status === 'resolved' || (isUnconfirmed(result) && isStored)) {
            context.model.dailyOpenLimit = dailyOpenLimit;
        }
    }),
    defineCommand('advanceInForeground', { minutes: minutesArbitrary }, async (context, { minutes }) => {
        const { model } = context;
        advanceTime(context, minutes);
        await runAction(context, handleClockTick);
        if (model.unlock !== null && model.unlock.endsAtMs <= model.nowMs) {
            model.endUnlock(!model.hasFaultSinceSync);
        }
    }),
    defineCommand('advanceInBackground', { minutes: minutesArbitrary }, (context, { minutes }) => {
        advanceTime(context, minutes);
        return enterForeground(context);
    }),
    defineCommand('restart', { minutes: minutesArbitrary }, async (context, { minutes }) => {
        advanceTime(context, minutes);
        applySyncResult(context.model, await context.device.restartApp(context.faults));
    }),
    defineCommand(
        'shiftClock',
        { minutes: fc.constantFrom(-24 * 60, -60, -3, 3, 60, 24 * 60) },
        (context, { minutes }) => {
            context.model.nowMs += minutes * 60_000;
            shiftWallClock(context.device.services, minutes);
            return enterForeground(context);
        },
    ),
    defineCommand('changeTimeZone', { timeZone: fc.constantFrom(...TIME_ZONES) }, (context, { timeZone }) => {
        context.model.timeZone = timeZone;
        setTimeZone(timeZone);
        return enterForeground(context);
    }),
];
