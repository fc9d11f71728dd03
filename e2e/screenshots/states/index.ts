import { CRASH_STATES } from './crash';
import { EDITOR_STATES } from './editors';
import { HOME_STATES } from './home';
import { ONBOARDING_STATES } from './onboarding';
import { PAYWALL_STATES } from './paywall';
import { REFLECTION_STATES } from './reflection';
import { SETTINGS_STATES } from './settings';
import { STATS_STATES } from './stats';
import { UNLOCK_STATES } from './unlock';

export const SCREEN_STATES = [
    ...ONBOARDING_STATES,
    ...EDITOR_STATES,
    ...PAYWALL_STATES,
    ...HOME_STATES,
    ...REFLECTION_STATES,
    ...UNLOCK_STATES,
    ...STATS_STATES,
    ...SETTINGS_STATES,
    ...CRASH_STATES,
];
