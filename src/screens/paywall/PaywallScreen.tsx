import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { privacyPolicyUrl, termsUrl } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { PillButton } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { getPlanPeriod, PRODUCT_IDS, TRIAL_DAY_COUNT, type Plan } from '../../domain/subscription';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { GAP, layoutStyles } from '../../theme/layout';
import { OfferSummary } from './OfferSummary';
import { PlanOptions } from './PlanOptions';
import { usePlans } from './usePlans';
import { NOTICES, usePurchaseFlow } from './usePurchaseFlow';

function PurchaseButton({ plan, onPress }: { plan: Plan; onPress(): Promise<void> }): ReactNode {
    const price = `${plan.displayPrice} a ${getPlanPeriod(plan.productId)}`;
    return (
        <>
            <Button
                label={plan.isTrialEligible ? `Start ${TRIAL_DAY_COUNT}-day free trial` : 'Subscribe'}
                busyLabel="Waiting for the store…"
                onPress={onPress}
            />
            <AppText variant="caption" isCentered>
                {plan.isTrialEligible ? `Then ${price}` : price}. Renews until you cancel.
            </AppText>
        </>
    );
}

function PlansLoading(): ReactNode {
    return (
        <View style={layoutStyles.centered}>
            <LoadingIndicator accessibilityLabel="Loading plans" />
            <AppText color="textSecondary" isCentered>
                Getting prices from the store…
            </AppText>
        </View>
    );
}

export function PaywallScreen(): ReactNode {
    const { status, plans, loadPlans } = usePlans();
    const { notice, startPurchase, startRestore, clearNotice, leavePaywall } = usePurchaseFlow();
    const { errorMessage, openUrl } = useUrlOpener();
    const [selectedProductId, setSelectedProductId] = useState(PRODUCT_IDS.year);
    const selectedPlan = plans.find(plan => plan.productId === selectedProductId) ?? plans[0];
    const visibleNotice = notice ?? (status === 'failed' ? NOTICES.unreachable : null);

    useAnnouncement(visibleNotice?.title ?? null);

    function reloadPlans(): Promise<void> {
        clearNotice();
        return loadPlans();
    }

    return (
        <Screen hasLandscape headerEnd={<PillButton label="Not now" onPress={leavePaywall} />}>
            {status === 'loading' ? (
                <PlansLoading />
            ) : (
                <OfferSummary hasTrial={selectedPlan?.isTrialEligible ?? false} />
            )}
            {/* Not a pinned footer: on a small phone that would offer the purchase before the plans are in view. */}
            <View style={styles.purchase}>
                {selectedPlan && (
                    <PlanOptions plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedProductId} />
                )}
                {visibleNotice && <Banner {...visibleNotice} />}
                {status === 'failed' && <Button label="Try again" onPress={reloadPlans} />}
                {selectedPlan && (
                    <PurchaseButton plan={selectedPlan} onPress={() => startPurchase(selectedPlan.productId)} />
                )}
                <View style={styles.links}>
                    <TextLink label="Restore" onPress={startRestore} />
                    <TextLink label="Terms" onPress={() => openUrl(termsUrl)} />
                    <TextLink label="Privacy" onPress={() => openUrl(privacyPolicyUrl)} />
                </View>
                <ErrorBanner title="That didn’t open" message={errorMessage} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    purchase: { marginTop: 'auto', gap: GAP },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 32, paddingVertical: 8 },
});
