import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { StoreApi } from 'zustand/vanilla';
import { MS_PER_MINUTE } from '../../../src/domain/dates';
import type { ModelMode } from '../../modelServer/modes';
import type { ScenarioName } from '../../scenarios/definitions';
import { readSettings, writeSettings, type PhoneSettings } from './phoneSettings';
import type { PhoneSnapshot, SimulatedPhone } from './SimulatedPhone';

/** The interface through which the control panel and the end-to-end tests operate the simulated phone. */
export class PreviewController {
    constructor(
        private readonly phone: SimulatedPhone,
        private readonly modelServerUrl: string,
    ) {}

    get snapshotStore(): StoreApi<PhoneSnapshot> {
        return this.phone.snapshotStore;
    }

    openScenario(name: ScenarioName): void {
        window.location.replace(`?scenario=${name}`);
    }

    restartApp(): void {
        window.location.reload();
    }

    openBlockedApp(): void {
        this.phone.foregroundApp = 'blocked_app';
        this.phone.publishSnapshot();
    }

    openTarn(): void {
        this.phone.foregroundApp = 'tarn';
        this.commitChange();
    }

    /** The action of the shield's button. */
    requestReflection(): void {
        this.phone.shield.requestReflection();
        this.openTarn();
    }

    updateSettings(changes: Partial<PhoneSettings>): void {
        const { state, clock } = this.phone;
        const now = clock.getNow();
        writeSettings(state, { ...readSettings(state, now), ...changes }, now);
        this.commitChange();
    }

    advanceTime(minutes: number): void {
        this.setClockOffset(this.phone.state.clockOffsetMs + minutes * MS_PER_MINUTE);
    }

    advanceToMidnight(): void {
        const midnight = startOfDay(addDays(this.phone.clock.getNow(), 1));
        this.setClockOffset(midnight.getTime() - Date.now());
    }

    resetTime(): void {
        this.setClockOffset(0);
    }

    getModelMode(): Promise<ModelMode> {
        return this.sendModeRequest({ method: 'GET' });
    }

    /** The mode belongs to the model server, so it applies to every page that uses that server. */
    setModelMode(mode: ModelMode): Promise<ModelMode> {
        return this.sendModeRequest({ method: 'PUT', body: JSON.stringify({ mode }) });
    }

    private async sendModeRequest(init: RequestInit): Promise<ModelMode> {
        const response = await fetch(`${this.modelServerUrl}/mode`, init);
        if (!response.ok) {
            throw new Error(`${init.method} /mode returned status ${response.status}`);
        }
        return (await response.json()).mode;
    }

    private setClockOffset(offsetMs: number): void {
        const { state } = this.phone;
        // A phone also times an unlock with a monotonic clock, so setting the date back does not extend it.
        if (state.shieldState.unlockEndsAtMs !== null && offsetMs < state.clockOffsetMs) {
            state.shieldState.unlockEndsAtMs -= state.clockOffsetMs - offsetMs;
        }
        state.clockOffsetMs = offsetMs;
        this.commitChange();
    }

    /** On a phone these changes happen outside the app, which reads them when it returns to the foreground. */
    private commitChange(): void {
        this.phone.commitState();
        this.phone.foregroundListeners.forEach(listener => listener());
    }
}
