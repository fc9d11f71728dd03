import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useAppState } from '../context/StoreProvider';
import { formatOpensLeft } from '../domain/formatting';
import { selectOpenAllowance } from '../store/selectors';
import { Pill } from './Pill';

export function OpensLeftPill(): ReactNode {
    const { remainingOpenCount } = useAppState(selectOpenAllowance);
    const label = formatOpensLeft(remainingOpenCount);
    return remainingOpenCount === 0 ? <Pill label={label} icon={Lock} tone="warning" /> : <Pill label={label} />;
}
