import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/StoreProvider';
import type { Plan } from '../../domain/subscription';

interface PlansQuery {
    status: 'loading' | 'loaded' | 'failed';
    /** The yearly plan first. Empty until loaded. */
    plans: Plan[];
    loadPlans(): Promise<void>;
}

export function usePlans(): PlansQuery {
    const { billing } = useServices();
    const [result, setResult] = useState<Omit<PlansQuery, 'loadPlans'>>({ status: 'loading', plans: [] });

    const loadPlans = useCallback(async () => {
        setResult({ status: 'loading', plans: [] });
        try {
            const plans = await billing.getPlans();
            setResult({
                status: 'loaded',
                plans: [...plans].sort((first, second) => second.priceAmount - first.priceAmount),
            });
        } catch {
            setResult({ status: 'failed', plans: [] });
        }
    }, [billing]);

    useEffect(() => {
        loadPlans();
    }, [loadPlans]);

    return { ...result, loadPlans };
}
