import Lock from 'lucide-react-native/icons/lock';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { BannerProps } from '../../components/Banner';
import { useAppState } from '../../context/StoreProvider';
import { formatOpensUsed, formatTimeUntilMidnight } from '../../domain/formatting';
import type { AppState } from '../../store/appStore';
import { selectBlockingStatus, selectOpenAllowance } from '../../store/selectors';

function selectOpenRestriction(state: AppState): BannerProps | null {
    if (selectBlockingStatus(state) !== 'on') {
        return { tone: 'danger', icon: ShieldOff, title: 'Blocking is off', message: 'Your apps already open freely.' };
    }
    const allowance = selectOpenAllowance(state);
    if (allowance.remainingOpenCount > 0) {
        return null;
    }
    const message =
        allowance.dailyOpenLimit === 0
            ? 'You set your limit to 0, so your apps stay locked.'
            : `${formatOpensUsed(allowance)}. Resets in ${formatTimeUntilMidnight(state.now)}.`;
    return { tone: 'warning', icon: Lock, title: 'Daily limit reached', message };
}

/** The banner that says why "Open anyway" is disabled, or null while it is enabled. */
export function useOpenRestriction(): BannerProps | null {
    return useAppState(selectOpenRestriction);
}
