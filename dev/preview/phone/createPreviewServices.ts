import type { Billing } from '../../../src/services/Billing';
import type {
    KeyValueStorage,
    Lifecycle,
    Network,
    Services,
    SessionTokens,
    TokenStore,
} from '../../../src/services/Services';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import type { SimulatedPhone } from './SimulatedPhone';

function waitForNextSnapshot({ snapshotStore }: SimulatedPhone): Promise<void> {
    return new Promise(resolve => {
        const unsubscribe = snapshotStore.subscribe(() => {
            unsubscribe();
            resolve();
        });
    });
}

function createBilling(phone: SimulatedPhone): Billing {
    const { billing, state } = phone;
    async function waitForRelease(method: keyof Billing): Promise<void> {
        while (state.heldBillingMethod === method) {
            await waitForNextSnapshot(phone);
        }
    }
    return {
        getPlans: () => waitForRelease('getPlans').then(() => billing.getPlans()),
        purchasePlan: productId => waitForRelease('purchasePlan').then(() => billing.purchasePlan(productId)),
        restorePurchases: () => waitForRelease('restorePurchases').then(() => billing.restorePurchases()),
        getStatus: () => waitForRelease('getStatus').then(() => billing.getStatus()),
        async openSubscriptionManagement() {
            await waitForRelease('openSubscriptionManagement');
            await billing.openSubscriptionManagement();
            phone.recordSystemCall('openSubscriptionManagement');
        },
    };
}

function createTokenStore(phone: SimulatedPhone): TokenStore {
    async function setTokens(tokens: SessionTokens | null): Promise<void> {
        phone.state.tokens = tokens;
        phone.commitState();
    }
    return { getTokens: async () => phone.state.tokens, setTokens, deleteTokens: () => setTokens(null) };
}

function createStorage({ state }: SimulatedPhone, storage: KeyValueStorage): KeyValueStorage {
    const rejectRead = (): Promise<never> => Promise.reject(new Error('isStorageReadable is false'));
    const rejectWrite = (): Promise<never> => Promise.reject(new Error('isStorageWritable is false'));
    return {
        getMany: keys => (state.isStorageReadable ? storage.getMany(keys) : rejectRead()),
        getAllKeys: () => (state.isStorageReadable ? storage.getAllKeys() : rejectRead()),
        setMany: entries => (state.isStorageWritable ? storage.setMany(entries) : rejectWrite()),
        clear: () => (state.isStorageWritable ? storage.clear() : rejectWrite()),
    };
}

function createNetwork({ state }: SimulatedPhone): Network {
    return {
        isOffline: () => state.network === 'offline',
        sendRequest(request) {
            switch (state.network) {
                case 'online':
                    return fetch(request);
                case 'stalled':
                    return new Promise(() => {});
                case 'offline':
                case 'unreachable':
                    return Promise.reject(new TypeError(`network is ${state.network}`));
            }
        },
    };
}

function createLifecycle({ foregroundListeners }: SimulatedPhone): Lifecycle {
    return {
        subscribeToForeground(listener) {
            foregroundListeners.add(listener);
            return () => foregroundListeners.delete(listener);
        },
    };
}

export function createPreviewServices(phone: SimulatedPhone, storage: KeyValueStorage, apiBaseUrl: string): Services {
    return {
        shield: phone.shield,
        billing: createBilling(phone),
        reminders: phone.reminders,
        tokenStore: createTokenStore(phone),
        storage: createStorage(phone, storage),
        clock: phone.clock,
        network: createNetwork(phone),
        lifecycle: createLifecycle(phone),
        haptics: { playFeedback: feedback => phone.recordSystemCall(`playFeedback(${feedback})`) },
        DateTimePicker: PreviewDateTimePicker,
        apiBaseUrl,
    };
}
