import { useAppState, useAppStore } from '../context/StoreProvider';
import type { SetupStep } from '../domain/entities';
import { selectIsEntitled } from '../store/selectors';
import { finishSetup, saveSettings } from '../store/settingsActions';
import { SETUP_ROUTES } from '../types/routes';
import { useAppNavigation } from './useAppNavigation';

interface SetupFlow {
    isSetup: boolean;
    /** During set-up, stores `nextStep` and opens it. After set-up, goes back to the previous screen. */
    leaveScreen(nextStep: SetupStep | 'home'): Promise<void>;
}

/** For the screens that are both a set-up step and an editor. */
export function useSetupFlow(): SetupFlow {
    const store = useAppStore();
    const navigation = useAppNavigation();
    const isSetup = useAppState(state => !state.records.settings.onboardingDone);

    async function leaveScreen(nextStep: SetupStep | 'home'): Promise<void> {
        if (!navigation.isFocused()) {
            // The user left while the save or purchase was running.
            return;
        }
        if (!isSetup) {
            navigation.goBack();
        } else if (nextStep === 'home' || (nextStep === 'paywall' && selectIsEntitled(store.getState()))) {
            await finishSetup(store);
        } else {
            await saveSettings(store, { setupStep: nextStep });
            navigation.navigate(SETUP_ROUTES[nextStep]);
        }
    }

    return { isSetup, leaveScreen };
}
