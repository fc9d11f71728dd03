import { createAppStore, type AppStore } from '../../../src/store/appStore';
import { launchApp } from '../../../src/store/lifecycleActions';
import type { FakeServices } from '../../support/createFakeServices';
import { flushPromises } from '../../support/launchStore';

export interface Fault {
    /** Counts the storage and shield calls of one action. */
    callIndex: number;
    kind: 'reject' | 'crashBefore' | 'crashAfter';
}

export interface ActionResult {
    status: 'resolved' | 'rejected' | 'crashed';
    /** How many of the faults occurred. */
    faultCount: number;
}

/** Runs the app on fake services, and injects faults into its storage and shield calls. */
export class SimulatedDevice {
    /** Null while the app is not running. */
    store: AppStore | null = null;
    private faults: Fault[] = [];
    private callCount = 0;
    private faultCount = 0;

    constructor(readonly services: FakeServices) {}

    /** Ends the running process, if any, and starts a new one. */
    async restartApp(faults: Fault[]): Promise<ActionResult> {
        const isRunning = () => this.store === store;
        const store = createAppStore({
            ...this.services,
            storage: this.injectFaults(this.services.storage, isRunning),
            shield: this.injectFaults(this.services.shield, isRunning),
        });
        this.store = store;
        const result = await this.runAction(launchApp, faults);
        if (result.status === 'rejected') {
            this.store = null;
        }
        return result;
    }

    async runAction(action: (store: AppStore) => Promise<unknown>, faults: Fault[]): Promise<ActionResult> {
        this.faults = faults;
        this.callCount = 0;
        this.faultCount = 0;
        // The action of a crashed process never settles.
        let status: ActionResult['status'] = 'crashed';
        action(this.store!).then(
            () => (status = 'resolved'),
            () => (status = 'rejected'),
        );
        await flushPromises();
        if (status === 'crashed' && this.store !== null) {
            throw new Error('The action did not settle although the process is running');
        }
        return { status, faultCount: this.faultCount };
    }

    private injectFaults<Service extends object>(service: Service, isRunning: () => boolean): Service {
        const callMethod = async (method, parameters) => {
            const fault = isRunning() ? this.consumeFault() : undefined;
            if (fault?.kind === 'reject') {
                throw new Error(`Injected failure of ${method}`);
            }
            const result = isRunning() && fault?.kind !== 'crashBefore' ? service[method](...parameters) : undefined;
            if (fault) {
                this.store = null;
            }
            return isRunning() ? result : new Promise(() => {});
        };
        return new Proxy(service, {
            get:
                (_service, method) =>
                (...parameters) =>
                    callMethod(method, parameters),
        });
    }

    private consumeFault(): Fault | undefined {
        const callIndex = this.callCount++;
        const fault = this.faults.find(candidate => candidate.callIndex === callIndex);
        this.faultCount += fault ? 1 : 0;
        return fault;
    }
}
