import Clock from 'lucide-react-native/icons/clock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { BannerProps } from '../../components/Banner';
import { useAppState } from '../../context/StoreProvider';
import { formatClockTime, formatTimeUntilMidnight } from '../../domain/formatting';
import type { AppState } from '../../store/appStore';
import { selectBlockingStatus, selectRelockAtMs, selectTodayStat } from '../../store/selectors';

function selectEmergencyRestriction(state: AppState): BannerProps | null {
    if (selectTodayStat(state).emergencyUsed) {
        const message = `Available again at midnight, in ${formatTimeUntilMidnight(state.now)}.`;
        return { tone: 'warning', icon: Clock, title: 'Already used today', message };
    }
    if (selectBlockingStatus(state) !== 'on') {
        const message = 'Your apps already open freely, so you keep today’s emergency access.';
        return { tone: 'danger', icon: ShieldOff, title: 'Blocking is off', message };
    }
    const relockAtMs = selectRelockAtMs(state);
    if (relockAtMs !== null) {
        const message = `They stay open until ${formatClockTime(new Date(relockAtMs))}, so you keep today’s emergency access.`;
        return { tone: 'warning', icon: LockOpen, title: 'Your apps are already unlocked', message };
    }
    return null;
}

/** The banner that says why emergency access is disabled, or null while it is enabled. */
export function useEmergencyRestriction(): BannerProps | null {
    return useAppState(selectEmergencyRestriction);
}
