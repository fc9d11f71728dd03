import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowPanel } from '../../components/RowPanel';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppState } from '../../context/StoreProvider';
import type { LocalDate } from '../../domain/entities';
import { formatCount, formatDate } from '../../domain/formatting';
import type { Streak, StreakSummary } from '../../domain/streak';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

interface StreakRowProps {
    streak: Streak;
    isCurrent: boolean;
    isBest: boolean;
}

function StreakRow({ streak: { firstDate, lastDate, dayCount }, isCurrent, isBest }: StreakRowProps): ReactNode {
    const today = useAppState(state => state.today);
    const formatDay = (date: LocalDate): string => (date === today ? 'today' : formatDate(date, today));
    const tone = isCurrent ? 'primary' : 'neutral';
    return (
        <Row
            icon={isBest && !isCurrent ? Trophy : Flame}
            tone={tone}
            title={formatCount(dayCount, 'day')}
            detail={
                firstDate === lastDate
                    ? formatDate(firstDate, today)
                    : `${formatDay(firstDate)} – ${formatDay(lastDate)}`
            }
            accessory={(isCurrent || isBest) && <Pill tone={tone} label={isCurrent ? 'Current' : 'Best'} />}
        />
    );
}

export function StreakHistory({ streaks, currentStreak, bestDayCount }: StreakSummary): ReactNode {
    const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
    const bestStreak = streaks.find(streak => streak.dayCount === bestDayCount);
    return (
        <>
            <SectionLabel label="Streak history" />
            <RowPanel>
                {streaks.length === 0 ? (
                    <Row icon={Flame} title="No streak yet" detail="Choose “Get back” once to start one." />
                ) : (
                    streaks
                        .slice(0, visibleRowCount)
                        .map(streak => (
                            <StreakRow
                                key={streak.firstDate}
                                streak={streak}
                                isCurrent={streak === currentStreak}
                                isBest={streak === bestStreak}
                            />
                        ))
                )}
            </RowPanel>
            {streaks.length > visibleRowCount && (
                <Button
                    label="Show earlier streaks"
                    variant="link"
                    onPress={() => setVisibleRowCount(visibleRowCount + ROW_COUNT_INCREMENT)}
                />
            )}
        </>
    );
}
