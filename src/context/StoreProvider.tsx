import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand/react';
import { useShallow } from 'zustand/react/shallow';
import { MS_PER_SECOND } from '../domain/dates';
import type { Services } from '../services/Services';
import { createAppStore, type AppState, type AppStore } from '../store/appStore';
import { handleClockTick, launchApp, resumeApp } from '../store/lifecycleActions';

const StoreContext = createContext<AppStore | null>(null);

/** Loads the records before it renders `children`, then keeps the store's clock and device state current. */
export function StoreProvider({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
    const [store] = useState(() => createAppStore(services));
    const [isLaunched, setIsLaunched] = useState(false);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
        launchApp(store).then(() => setIsLaunched(true), showBoundary);
    }, [store, showBoundary]);

    useEffect(() => {
        if (!isLaunched) {
            return undefined;
        }
        const timer = setInterval(() => handleClockTick(store), MS_PER_SECOND);
        const unsubscribe = store.services.lifecycle.subscribeToForeground(() => resumeApp(store));
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [store, isLaunched]);

    return isLaunched && <StoreContext value={store}>{children}</StoreContext>;
}

export function useAppStore(): AppStore {
    const store = use(StoreContext);
    if (store === null) {
        throw new Error('useAppStore requires a StoreProvider ancestor');
    }
    return store;
}

export function useServices(): Services {
    return useAppStore().services;
}

/** Re-renders only when the selected value changes, compared shallowly. `selector` runs at every clock tick. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
    return useStore(useAppStore(), useShallow(selector));
}
