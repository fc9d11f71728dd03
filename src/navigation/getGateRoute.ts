import type { AppState } from '../store/appStore';
import { selectActiveUnlock } from '../store/selectors';

/** Where a tap on the shield leads. Null leaves the user in set-up, or on the screen that asks for a goal. */
export function getGateRoute(state: AppState): 'Reflection' | 'Unlocked' | null {
    if (!state.records.settings.onboardingDone || state.records.goal === null) {
        return null;
    }
    return selectActiveUnlock(state) ? 'Unlocked' : 'Reflection';
}
