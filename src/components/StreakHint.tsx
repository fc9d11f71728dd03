import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppState } from '../context/StoreProvider';
import { useStatistics } from '../hooks/useStatistics';
import { selectTodayStat } from '../store/selectors';
import { layoutStyles } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says what keeps the streak on a day with an open. Renders nothing without a streak, or once today has a resist. */
export function StreakHint(): ReactNode {
    const { currentStreak } = useStatistics();
    const { resists } = useAppState(selectTodayStat);
    if (currentStreak === null || resists > 0) {
        return null;
    }
    return (
        <View style={layoutStyles.inline}>
            <Icon icon={Flame} size={16} color="warning" />
            <AppText variant="caption" color="warning" style={layoutStyles.shrink}>
                Choose “Get back” once before midnight to keep your {currentStreak.dayCount}-day streak.
            </AppText>
        </View>
    );
}
