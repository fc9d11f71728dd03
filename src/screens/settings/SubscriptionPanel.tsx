import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../../components/ErrorBanner';
import { LinkRow } from '../../components/LinkRow';
import { RowPanel } from '../../components/RowPanel';
import { PLAN_NAMES } from '../../constants/labels';
import { useAppState, useServices } from '../../context/StoreProvider';
import { getLocalDate } from '../../domain/dates';
import type { LocalDate, Subscription } from '../../domain/entities';
import { formatDate } from '../../domain/formatting';
import { getPlanPeriod, PRODUCT_IDS } from '../../domain/subscription';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { logFailure } from '../../store/logFailure';
import { selectIsEntitled } from '../../store/selectors';
import { refreshSubscription } from '../../store/subscriptionActions';
import { AppLogo } from './AppLogo';

function describePlanDate({ status, expiresAt, willRenew }: Subscription, today: LocalDate): string {
    if (expiresAt === null) {
        return willRenew ? 'Renews automatically' : 'Renewal is off';
    }
    const date = formatDate(getLocalDate(new Date(expiresAt)), today);
    if (!willRenew) {
        return `Ends ${date}`;
    }
    return status === 'trial' ? `Free until ${date}` : `Renews ${date}`;
}

export function SubscriptionPanel(): ReactNode {
    const navigation = useAppNavigation();
    const { billing } = useServices();
    const { errorMessage, runAction } = useActionRunner();
    const subscription = useAppState(state => state.records.subscription);
    const hasPlan = useAppState(selectIsEntitled);
    const today = useAppState(state => state.today);
    const period = getPlanPeriod(subscription.productId);

    function manageSubscription(): Promise<void> {
        return runAction(async store => {
            await billing.openSubscriptionManagement(PRODUCT_IDS[period]);
            // The App Store's sheet opens inside the app, so no foreground event follows it.
            await refreshSubscription(store).catch(logFailure);
        });
    }

    return (
        <>
            <RowPanel>
                {hasPlan ? (
                    <LinkRow
                        icon={<AppLogo />}
                        title={`${PLAN_NAMES[period]} plan`}
                        detail={describePlanDate(subscription, today)}
                        value="Manage"
                        onPress={manageSubscription}
                    />
                ) : (
                    <LinkRow
                        icon={CirclePause}
                        title="No active plan"
                        detail="Blocking is paused"
                        value="See plans"
                        onPress={() => navigation.navigate('Paywall')}
                    />
                )}
            </RowPanel>
            <ErrorBanner title="That didn’t open" message={errorMessage} />
        </>
    );
}
