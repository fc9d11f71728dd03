import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, useState } from 'react';
import type { BannerProps } from '../../components/Banner';
import { useAppState, useAppStore } from '../../context/StoreProvider';
import { describeError } from '../../hooks/describeError';
import { useSetupFlow } from '../../hooks/useSetupFlow';
import { StoreUnavailable } from '../../services/Billing';
import { selectIsEntitled } from '../../store/selectors';
import { purchasePlan, restorePurchases } from '../../store/subscriptionActions';

export const NOTICES = {
    unreachable: {
        tone: 'danger',
        icon: CloudOff,
        title: "Can't reach the store, try again",
        message: 'Check your connection and that you are signed in to the store.',
    },
    cancelled: { tone: 'neutral', icon: Info, title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    pending: {
        tone: 'warning',
        icon: Hourglass,
        title: 'Waiting for approval',
        message: 'Open Tarn once the store confirms your purchase, and blocking will start.',
    },
    refused: {
        tone: 'danger',
        icon: CircleAlert,
        title: 'The store declined the purchase',
        message: 'Check your payment method, then try again.',
    },
    restoring: { tone: 'neutral', icon: RotateCw, title: 'Looking for your plan…' },
    nothingToRestore: {
        tone: 'neutral',
        icon: Info,
        title: 'Nothing to restore',
        message: 'This store account has no active Tarn plan.',
    },
} satisfies Record<string, BannerProps>;

interface PurchaseFlow {
    /** The outcome of the latest purchase or restore, unless it gave the user a plan. */
    notice: BannerProps | null;
    startPurchase(productId: string): Promise<void>;
    startRestore(): Promise<void>;
    clearNotice(): void;
    leavePaywall(): Promise<void>;
}

function buildErrorNotice(error: unknown): BannerProps {
    if (error instanceof StoreUnavailable) {
        return NOTICES.unreachable;
    }
    return { tone: 'danger', icon: CircleAlert, title: 'That didn’t work', message: describeError(error) };
}

export function usePurchaseFlow(): PurchaseFlow {
    const store = useAppStore();
    const { leaveScreen } = useSetupFlow();
    const hasPlan = useAppState(selectIsEntitled);
    const [notice, setNotice] = useState<BannerProps | null>(null);
    const showError = (error: unknown): void => setNotice(buildErrorNotice(error));
    const leavePaywall = (): Promise<void> => leaveScreen('home').catch(showError);

    // A purchase, a restore and a pending purchase that is approved later all end here.
    const handleEntitlement = useEffectEvent(leavePaywall);
    useEffect(() => {
        if (hasPlan) {
            handleEntitlement();
        }
    }, [hasPlan]);

    function startPurchase(productId: string): Promise<void> {
        setNotice(null);
        return purchasePlan(store, productId).then(
            result => setNotice(result === 'purchased' ? null : NOTICES[result]),
            showError,
        );
    }

    async function startRestore(): Promise<void> {
        if (notice === NOTICES.restoring) {
            return;
        }
        setNotice(NOTICES.restoring);
        await restorePurchases(store).then(
            isRestored => setNotice(isRestored ? null : NOTICES.nothingToRestore),
            showError,
        );
    }

    return { notice, startPurchase, startRestore, clearNotice: () => setNotice(null), leavePaywall };
}
