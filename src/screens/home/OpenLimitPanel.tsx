import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { Panel } from '../../components/Panel';
import { SegmentMeter } from '../../components/SegmentMeter';
import { TextLink } from '../../components/TextLink';
import { Touchable } from '../../components/Touchable';
import { useAppState } from '../../context/StoreProvider';
import { formatOpensLeft, formatOpensUsed, formatTimeUntilMidnight } from '../../domain/formatting';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AppState } from '../../store/appStore';
import { selectIsUnlocked, selectOpenAllowance } from '../../store/selectors';
import { layoutStyles, PANEL_PADDING } from '../../theme/layout';
import { TodayUnlocksSheet } from './TodayUnlocksSheet';
import { UnlockCountdownRow } from './UnlockCountdownRow';

function selectResetText(state: AppState): string {
    const { dailyOpenLimit, remainingOpenCount } = selectOpenAllowance(state);
    if (dailyOpenLimit === 0) {
        return 'Your limit is 0 a day';
    }
    return remainingOpenCount === 0 ? `Resets in ${formatTimeUntilMidnight(state.now)}` : 'Resets at midnight';
}

function ResetCaption(): ReactNode {
    return <AppText variant="caption">{useAppState(selectResetText)}</AppText>;
}

function RemainingCount({ count, isUnlocked }: { count: number; isUnlocked: boolean }): ReactNode {
    if (isUnlocked) {
        return <AppText variant="smallLabel">{formatOpensLeft(count)} today</AppText>;
    }
    if (count > 0) {
        return <Metric value={count} suffix={count === 1 ? ' open left today' : ' opens left today'} />;
    }
    return (
        <View style={[layoutStyles.inline, styles.limitReached]}>
            <Icon icon={Lock} color="warning" />
            <AppText variant="heading" color="warning" style={layoutStyles.shrink}>
                Daily limit reached
            </AppText>
        </View>
    );
}

export function OpenLimitPanel(): ReactNode {
    const navigation = useAppNavigation();
    const allowance = useAppState(selectOpenAllowance);
    const isUnlocked = useAppState(selectIsUnlocked);
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const { dailyOpenLimit, remainingOpenCount } = allowance;

    return (
        <Panel borderColor={isUnlocked ? 'warning' : 'outline'}>
            {isUnlocked && <UnlockCountdownRow />}
            <Touchable
                accessibilityLabel={`${formatOpensLeft(remainingOpenCount)} today, ${formatOpensUsed(allowance)}`}
                accessibilityHint="Shows today’s unlocks"
                hitSlop={{ top: isUnlocked ? 0 : 14, bottom: 14, left: PANEL_PADDING, right: PANEL_PADDING }}
                onPress={() => setIsSheetVisible(true)}
                style={styles.summary}>
                <View style={layoutStyles.spread}>
                    <RemainingCount count={remainingOpenCount} isUnlocked={isUnlocked} />
                    <View style={[layoutStyles.inline, styles.usage]}>
                        <AppText variant="caption">{formatOpensUsed(allowance)}</AppText>
                        <Icon icon={ChevronRight} size={15} color="textSecondary" />
                    </View>
                </View>
                <SegmentMeter segmentCount={dailyOpenLimit} filledCount={remainingOpenCount} />
            </Touchable>
            <View style={layoutStyles.spread}>
                <ResetCaption />
                <TextLink
                    label="Emergency access"
                    color={remainingOpenCount === 0 ? 'primary' : 'textSecondary'}
                    onPress={() => navigation.navigate('Emergency')}
                />
            </View>
            <TodayUnlocksSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 9 },
    limitReached: { minHeight: 32 },
    usage: { gap: 2, marginRight: -4 },
});
