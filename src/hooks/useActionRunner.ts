import { useState } from 'react';
import { useAppStore } from '../context/StoreProvider';
import type { AppStore } from '../store/appStore';
import { describeError } from './describeError';

interface ActionRunner {
    /** Describes the failure of the latest action, or is null. */
    errorMessage: string | null;
    /** Never rejects. */
    runAction(action: (store: AppStore) => Promise<unknown>): Promise<void>;
}

export function useActionRunner(): ActionRunner {
    const store = useAppStore();
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    async function runAction(action: (store: AppStore) => Promise<unknown>): Promise<void> {
        setErrorMessage(null);
        try {
            await action(store);
        } catch (error) {
            setErrorMessage(describeError(error));
        }
    }

    return { errorMessage, runAction };
}
