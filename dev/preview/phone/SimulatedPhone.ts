import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ShieldSummary } from '../../../src/domain/blocking';
import type { Clock } from '../../../src/services/Services';
import { FakeReminders } from '../../../test/fakes/FakeReminders';
import { FakeShieldController, type ShieldMethod } from '../../../test/fakes/FakeShieldController';
import { FakeBilling } from '../../FakeBilling';
import type { ScenarioName } from '../../scenarios/definitions';
import { readSettings, type PhoneSettings } from './phoneSettings';
import { savePhoneState, type PhoneState } from './phoneState';

const SYSTEM_UI_METHODS: ShieldMethod[] = [
    'requestPermission',
    'openPermissionSettings',
    'openUsageAccessSettings',
    'pickApps',
];

export interface PhoneSnapshot {
    scenarioName: ScenarioName;
    settings: PhoneSettings;
    now: Date;
    foregroundApp: 'tarn' | 'blocked_app';
    isShielding: boolean;
    summary: ShieldSummary | null;
    reminderTimes: Date[];
    /** Calls since the page load whose effect a browser cannot show: system screens and haptics. Oldest first. */
    systemCalls: string[];
}

/** The stateful fakes, and the behavior of the operating system around the app. */
export class SimulatedPhone {
    readonly clock: Clock = { getNow: () => new Date(Date.now() + this.state.clockOffsetMs) };
    readonly foregroundListeners = new Set<() => void>();
    readonly reminders = new FakeReminders();
    readonly shield: FakeShieldController;
    readonly billing: FakeBilling;
    readonly snapshotStore: StoreApi<PhoneSnapshot>;
    foregroundApp: PhoneSnapshot['foregroundApp'] = 'tarn';
    private readonly systemCalls: string[] = [];

    constructor(readonly state: PhoneState) {
        this.shield = new FakeShieldController(this.clock, state.shieldState);
        this.shield.onCall = method => this.handleShieldCall(method);
        this.billing = new FakeBilling(this.clock, state.billingState);
        this.billing.onChange = () => this.commitState();
        this.snapshotStore = createStore(() => this.buildSnapshot());
        this.commitState();
    }

    private buildSnapshot(): PhoneSnapshot {
        const now = this.clock.getNow();
        return {
            scenarioName: this.state.scenarioName,
            settings: readSettings(this.state, now),
            now,
            foregroundApp: this.foregroundApp,
            isShielding: this.shield.isShielding(),
            summary: this.state.shieldState.summary,
            reminderTimes: this.reminders.scheduledTimes,
            systemCalls: [...this.systemCalls],
        };
    }

    publishSnapshot(): void {
        this.snapshotStore.setState(this.buildSnapshot());
    }

    /** Call it after each change to `state`. */
    commitState(): void {
        this.reminders.isPermissionGranted = this.state.hasNotificationPermission;
        savePhoneState(this.state);
        this.publishSnapshot();
    }

    recordSystemCall(name: string): void {
        this.systemCalls.push(name);
        this.publishSnapshot();
    }

    private handleShieldCall(method: ShieldMethod): void {
        const { capabilities, pickerResult, errorCodes } = this.state.shieldState;
        if (method === 'openRequestedApp' && capabilities.canOpenRequestedApp) {
            this.foregroundApp = 'blocked_app';
        }
        // The picker issues new tokens, which are valid.
        if (method === 'pickApps' && pickerResult !== null && errorCodes.applyShield === 'invalid_selection') {
            this.state.shieldState.errorCodes = {};
        }
        if (SYSTEM_UI_METHODS.includes(method)) {
            this.recordSystemCall(method);
        }
        this.commitState();
    }
}
