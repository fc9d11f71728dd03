import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useAppState } from '../context/StoreProvider';
import type { LocalDate } from '../domain/entities';
import { formatDaysLeft } from '../domain/formatting';
import { Pill } from './Pill';

export function DaysLeftPill({ deadline }: { deadline: LocalDate }): ReactNode {
    const today = useAppState(state => state.today);
    return <Pill icon={Flag} label={formatDaysLeft(deadline, today)} tone={deadline < today ? 'warning' : 'neutral'} />;
}
