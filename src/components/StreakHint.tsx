import Flame from 'lucide-react-native/icons/flame';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppState } from '../context/StoreProvider';
import { listDayStats } from '../domain/history';
import { calculateStreaks } from '../domain/streak';
import { selectTodayStat } from '../store/selectors';
import { layoutStyles } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says what keeps the streak on a day with an open. Renders nothing without a streak, or once today has a resist. */
export function StreakHint(): ReactNode {
    const { history, today } = useAppState(state => ({ history: state.records.history, today: state.today }));
    const { currentStreak } = useMemo(() => calculateStreaks(listDayStats(history), today), [history, today]);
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
