import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { PLAN_NAMES } from '../../constants/labels';
import { calculateSavingPercent, getPlanPeriod, PRODUCT_IDS, type Plan } from '../../domain/subscription';
import { layoutStyles } from '../../theme/layout';

interface PlanOptionsProps {
    plans: Plan[];
    selectedPlan: Plan;
    onSelect(productId: string): void;
}

function describePlan(plan: Plan, plans: Plan[]): string {
    if (getPlanPeriod(plan.productId) === 'month') {
        return 'Billed every month';
    }
    const monthlyPrice = (plan.priceAmount / 12).toLocaleString(undefined, {
        style: 'currency',
        currency: plan.currencyCode,
    });
    const monthlyPlan = plans.find(({ productId }) => productId === PRODUCT_IDS.month);
    const savingPercent = monthlyPlan ? calculateSavingPercent(plan, monthlyPlan) : 0;
    return savingPercent > 0 ? `${monthlyPrice} a month · save ${savingPercent}%` : `${monthlyPrice} a month`;
}

export function PlanOptions({ plans, selectedPlan, onSelect }: PlanOptionsProps): ReactNode {
    return (
        <View accessibilityRole="radiogroup" accessibilityLabel="Plan" style={styles.options}>
            {plans.map(plan => {
                const isSelected = plan === selectedPlan;
                const name = PLAN_NAMES[getPlanPeriod(plan.productId)];
                const description = describePlan(plan, plans);
                return (
                    <Touchable
                        key={plan.productId}
                        accessibilityRole="radio"
                        accessibilityLabel={`${name}, ${plan.displayPrice}, ${description}`}
                        aria-checked={isSelected}
                        onPress={() => onSelect(plan.productId)}>
                        <Panel borderColor={isSelected ? 'primary' : 'outline'} style={styles.option}>
                            <Icon
                                icon={isSelected ? CircleCheck : Circle}
                                size={22}
                                color={isSelected ? 'primary' : 'controlOutline'}
                            />
                            <View style={layoutStyles.fill}>
                                <View style={layoutStyles.spread}>
                                    <AppText variant="heading">{name}</AppText>
                                    <AppText variant="heading">{plan.displayPrice}</AppText>
                                </View>
                                <AppText variant="caption">{description}</AppText>
                            </View>
                        </Panel>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: 10 },
    option: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, borderWidth: 2 },
});
