import type { SetupStep } from '../domain/entities';

export type RouteParameters = {
    Intro: undefined;
    /** With `returnsToCaller`, the screen goes back instead of on to the next set-up step. */
    Permission: { returnsToCaller: true } | undefined;
    Consent: undefined;
    Goal: undefined;
    Apps: undefined;
    Limits: undefined;
    Paywall: undefined;
    /** Home confirms the time reclaimed once for each `resistedReflectionId`. */
    Home: { resistedReflectionId: string } | undefined;
    Reflection: undefined;
    Unlocked: undefined;
    Emergency: undefined;
    Stats: undefined;
    Settings: undefined;
    Privacy: undefined;
};

export const SETUP_ROUTES = {
    intro: 'Intro',
    permission: 'Permission',
    consent: 'Consent',
    goal: 'Goal',
    apps: 'Apps',
    limits: 'Limits',
    paywall: 'Paywall',
} as const satisfies Record<SetupStep, keyof RouteParameters>;
