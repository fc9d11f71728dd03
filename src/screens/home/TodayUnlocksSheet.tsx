import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowPanel } from '../../components/RowPanel';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { useAppState } from '../../context/StoreProvider';
import type { Unlock } from '../../domain/entities';
import { formatClockTime, formatOpensLeft, formatOpensUsed } from '../../domain/formatting';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AppState } from '../../store/appStore';
import {
    selectActiveUnlock,
    selectBlockingStatus,
    selectOpenAllowance,
    selectTodayUnlocks,
} from '../../store/selectors';

const STATE_SUFFIXES: Record<Unlock['state'], string> = {
    active: ' · In progress',
    cancelled: ' · Locked early',
    expired: '',
};

function selectDisabledReason(state: AppState): string | null {
    if (selectBlockingStatus(state) !== 'on') {
        return 'Blocking is off, so your apps already open freely.';
    }
    if (selectActiveUnlock(state)) {
        return 'Your apps are already unlocked.';
    }
    return state.records.goal === null ? 'Set your goal first.' : null;
}

function UnlockRow({ unlock }: { unlock: Unlock }): ReactNode {
    const isEmergency = unlock.kind === 'emergency';
    return (
        <Row
            icon={isEmergency ? LifeBuoy : LockOpen}
            tone="warning"
            title={formatClockTime(new Date(unlock.startedAt))}
            detail={`${isEmergency ? 'Emergency' : 'Open'}${STATE_SUFFIXES[unlock.state]}`}
            value={`${unlock.minutes} min`}
        />
    );
}

export function TodayUnlocksSheet(sheetProps: SheetControlProps): ReactNode {
    const navigation = useAppNavigation();
    const unlocks = useAppState(selectTodayUnlocks);
    const allowance = useAppState(selectOpenAllowance);
    const disabledReason = useAppState(selectDisabledReason);
    return (
        <Sheet
            {...sheetProps}
            title="Today’s unlocks"
            subtitle={`${formatOpensLeft(allowance.remainingOpenCount)} · ${formatOpensUsed(allowance)}`}>
            <RowPanel>
                {unlocks.length === 0 ? (
                    <Row
                        icon={Lock}
                        tone="primary"
                        title="None so far"
                        detail="Each unlock today will be listed here."
                    />
                ) : (
                    unlocks.map(unlock => <UnlockRow key={unlock.id} unlock={unlock} />)
                )}
            </RowPanel>
            {/* iOS sometimes shows its default shield, which has no button that leads here. */}
            <Button
                label="Start a reflection"
                disabledReason={disabledReason}
                onPress={() => navigation.navigate('Reflection')}
            />
            {disabledReason !== null && (
                <AppText variant="caption" isCentered>
                    {disabledReason}
                </AppText>
            )}
            <Button label="Close" variant="plain" onPress={sheetProps.onClose} />
        </Sheet>
    );
}
