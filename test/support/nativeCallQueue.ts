import { act } from '@testing-library/react-native';
import { flushPromises } from './launchStore';

const queuedCalls: (() => void)[] = [];

/**
 * Queues each method call of `service` until `waitUntilIdle`. A native call takes a macrotask, so on a phone React
 * renders between two of them. The fakes resolve in a microtask, and `act` would batch a whole action into one render.
 */
export function queueCalls<Service extends object>(service: Service): Service {
    return new Proxy(service, {
        get(target, name) {
            if (typeof target[name] !== 'function') {
                return target[name];
            }
            return async (...parameters) => {
                await new Promise<void>(resolve => queuedCalls.push(resolve));
                return target[name](...parameters);
            };
        },
    });
}

/** Runs the queued calls, and the calls that follow from them, with a render after each batch. */
export async function waitUntilIdle(): Promise<void> {
    do {
        await act(async () => {
            queuedCalls.splice(0).forEach(runCall => runCall());
            await flushPromises();
        });
    } while (queuedCalls.length > 0);
}

/** Calls `emitEvent`, then waits for everything that it starts, except timers. */
export async function dispatchEvent(emitEvent: () => unknown): Promise<void> {
    act(() => {
        emitEvent();
    });
    await waitUntilIdle();
}
