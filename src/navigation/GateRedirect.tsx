import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppState, useAppStore } from '../context/StoreProvider';
import { selectActiveUnlock } from '../store/selectors';
import type { RouteParameters } from '../types/routes';
import { getGateRoute } from './getGateRoute';

type RootNavigation = NavigationContainerRef<RouteParameters>;

/** Replaces everything above Home, so that Back never re-enters a finished flow. Home stays mounted. */
function showAboveHome(navigation: RootNavigation, name: keyof RouteParameters): void {
    const homeKey = navigation.getRootState()?.routes[0]?.key;
    navigation.reset({ index: 1, routes: [{ name: 'Home', key: homeKey }, { name }] });
}

/** A Reflection screen stays mounted, also below Emergency, so that it keeps the typed answers. */
function showGate(navigation: RootNavigation, gateRoute: keyof RouteParameters): void {
    const routeName = navigation.getCurrentRoute()?.name;
    if (routeName === 'Emergency') {
        navigation.dispatch(StackActions.popTo(gateRoute));
    } else if (routeName !== 'Reflection') {
        showAboveHome(navigation, gateRoute);
    }
}

/** Navigates when the shield is tapped and when an unlock starts. */
export function GateRedirect({ navigation }: { navigation: RootNavigation }): ReactNode {
    const store = useAppStore();
    const hasReflectionRequest = useAppState(state => state.hasReflectionRequest);
    const activeUnlockId = useAppState(state => selectActiveUnlock(state)?.id);
    const [launchUnlockId] = useState(activeUnlockId);

    useEffect(() => {
        if (!hasReflectionRequest) {
            return;
        }
        store.setState({ hasReflectionRequest: false });
        const gateRoute = getGateRoute(store.getState());
        if (gateRoute !== null) {
            showGate(navigation, gateRoute);
        }
    }, [hasReflectionRequest, navigation, store]);

    useEffect(() => {
        if (activeUnlockId !== undefined && activeUnlockId !== launchUnlockId) {
            showAboveHome(navigation, 'Unlocked');
        }
    }, [activeUnlockId, launchUnlockId, navigation]);

    return null;
}
