import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';
import { useAppState } from '../../context/StoreProvider';
import { formatCount } from '../../domain/formatting';
import { selectIsUnlocked, selectBlockingStatus } from '../../store/selectors';

export function BlockingStatusPill(): ReactNode {
    const blockingStatus = useAppState(selectBlockingStatus);
    const isUnlocked = useAppState(selectIsUnlocked);
    const { appCount, categoryCount } = useAppState(state => state.records.blockConfig);

    if (blockingStatus !== 'on') {
        return (
            <Pill
                tone="danger"
                icon={ShieldOff}
                label={blockingStatus === 'plan_missing' ? 'Blocking paused' : 'Blocking off'}
            />
        );
    }
    if (isUnlocked) {
        return <Pill tone="warning" icon={LockOpen} label="Apps unlocked" />;
    }
    // The device does not say how many apps a category holds.
    const isAppCountKnown = appCount > 0 && categoryCount === 0;
    return (
        <Pill
            tone="primary"
            icon={ShieldCheck}
            label={isAppCountKnown ? `${formatCount(appCount, 'app')} blocked` : 'Blocking on'}
        />
    );
}
