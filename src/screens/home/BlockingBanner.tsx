import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { PermissionBanner } from '../../components/PermissionBanner';
import { useAppState, useAppStore } from '../../context/StoreProvider';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectBlockingStatus } from '../../store/selectors';
import { syncShield } from '../../store/shieldActions';

/** Says why blocking is off or out of date, and leads to the fix. */
export function BlockingBanner(): ReactNode {
    const navigation = useAppNavigation();
    const store = useAppStore();
    const blockingStatus = useAppState(selectBlockingStatus);
    const hasSyncFailure = useAppState(state => state.hasSyncFailure);
    const hasStoredTokens = useAppState(state => state.records.blockConfig.appTokens !== null);
    const hadPlan = useAppState(state => state.records.subscription.status !== 'none');
    const chooseAppsAction = { label: 'Choose apps', onPress: () => navigation.navigate('Apps') };

    if (blockingStatus === 'permission_missing') {
        return (
            <PermissionBanner
                message="Your apps open freely until you allow it."
                action={{
                    label: 'Allow access',
                    onPress: () => navigation.navigate('Permission', { returnsToCaller: true }),
                }}
            />
        );
    }
    if (blockingStatus === 'plan_missing') {
        return (
            <Banner
                tone="danger"
                icon={CirclePause}
                title="Blocking is paused"
                message={
                    hadPlan
                        ? 'Your trial or plan has ended. Your goal, apps and record are saved.'
                        : 'Your apps open freely until you start a plan.'
                }
                action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
            />
        );
    }
    if (blockingStatus === 'selection_empty') {
        return (
            <Banner
                tone="danger"
                icon={ShieldOff}
                title="No apps blocked yet"
                message="Pick the ones you open without thinking."
                action={chooseAppsAction}
            />
        );
    }
    if (blockingStatus === 'selection_invalid' || !hasStoredTokens) {
        return (
            <Banner
                tone="danger"
                icon={ShieldAlert}
                title="Pick your apps again"
                message="Tarn can no longer read the selection you saved."
                action={chooseAppsAction}
            />
        );
    }
    return (
        hasSyncFailure && (
            <Banner
                tone="danger"
                icon={ShieldAlert}
                title="Blocking may be out of date"
                message="Your phone didn’t accept the latest change."
                action={{ label: 'Try again', onPress: () => syncShield(store) }}
            />
        )
    );
}
