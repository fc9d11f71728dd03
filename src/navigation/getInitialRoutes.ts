import { SETUP_STEPS } from '../domain/entities';
import { getPendingReflection } from '../domain/reflection';
import type { AppState } from '../store/appStore';
import { SETUP_ROUTES, type RouteParameters } from '../types/routes';
import { getGateRoute } from './getGateRoute';

/** The stack at launch, bottom first. */
export function getInitialRoutes(state: AppState): (keyof RouteParameters)[] {
    const { onboardingDone, setupStep } = state.records.settings;
    if (!onboardingDone) {
        return SETUP_STEPS.slice(0, SETUP_STEPS.indexOf(setupStep) + 1).map(step => SETUP_ROUTES[step]);
    }
    const gateRoute = getGateRoute(state);
    const opensGate = state.hasReflectionRequest || getPendingReflection(state.records) !== null;
    return opensGate && gateRoute ? ['Home', gateRoute] : ['Home'];
}
