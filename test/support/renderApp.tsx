import { format } from 'node:util';
import { render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { App } from '../../App';
import type { ScenarioName } from '../../dev/scenarios/definitions';
import { seedScenario } from '../../dev/scenarios/seedScenario';
import { buildRecords, NOW, type RecordOverrides } from './builders';
import { createFakeServices, createSeededServices, type FakeServices } from './createFakeServices';
import { queueCalls, waitUntilIdle } from './nativeCallQueue';

const consoleMessages: string[] = [];

/** Returns and clears the console's errors and warnings. Any that remain at the end of a test fail it. */
export function takeConsoleMessages(): string[] {
    return consoleMessages.splice(0);
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    jest.spyOn(console, 'error').mockImplementation((...values) => consoleMessages.push(format(...values)));
    jest.spyOn(console, 'warn').mockImplementation((...values) => consoleMessages.push(format(...values)));
    // `logFailure` reports the faults that the tests inject.
    jest.spyOn(console, 'info').mockImplementation(() => {});
    // Jest loads the iOS `BackHandler`, which keeps no listeners.
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener),
    );
});

afterEach(() => {
    expect(takeConsoleMessages()).toEqual([]);
});

/** Launches the app on the device that `services` simulates. The default is a fresh install. */
export async function renderApp(services: FakeServices = createFakeServices()): Promise<FakeServices> {
    const { shield, storage, billing } = services;
    const nativeServices = { shield: queueCalls(shield), storage: queueCalls(storage), billing: queueCalls(billing) };
    render(<App services={{ ...services, ...nativeServices }} />);
    await waitUntilIdle();
    return services;
}

/** Launches on `buildRecords(overrides)`. A `now` without an offset is a local time. */
export async function renderSeededApp(overrides: RecordOverrides = {}, now: Date | string = NOW) {
    return renderApp(await createSeededServices(buildRecords(overrides), new Date(now)));
}

/** Launches on one of the preview's scenarios. */
export async function renderScenario(name: ScenarioName): Promise<FakeServices> {
    const services = createFakeServices();
    const { shieldState, billingState } = await seedScenario(services.storage, name, NOW);
    Object.assign(services.shield.state, shieldState);
    Object.assign(services.billing.state, billingState);
    return renderApp(services);
}

export async function restartApp(services: FakeServices): Promise<void> {
    screen.unmount();
    await renderApp(services);
}
