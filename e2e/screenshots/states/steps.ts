import type { PhoneSettings } from '../../../dev/preview/phone/phoneSettings';
import type { Step } from './ScreenState';

export function tapButton(name: string | RegExp): Step {
    return ({ app }) => app.tapButton(name);
}

export function fillField(name: string, value: string): Step {
    return ({ app }) => app.getField(name).fill(value);
}

export function updateSettings(changes: Partial<PhoneSettings>): Step {
    return ({ phone }) => phone.updateSettings(changes);
}

export function advanceTime(minutes: number): Step {
    return ({ phone }) => phone.advanceTime(minutes);
}

export const requestPermission: Step = ({ app }) => app.requestPermission();
export const completeOnboarding: Step = ({ app }) => app.completeOnboarding();
export const saveGoal: Step = ({ app }) => app.saveGoal();
export const completeSetup: Step = ({ app }) => app.completeSetup();
export const openBlockedApp: Step = ({ phone }) => phone.openBlockedApp();
export const openQuestions: Step = ({ phone }) => phone.startReflectionFromShield();
export const submitAnswers: Step = ({ app }) => app.submitAnswers();
export const openReflection: Step = ({ app }) => app.openReflection();
export const unlockBlockedApp: Step = ({ app }) => app.unlockBlockedApp(10);
export const openDeletionSheet: Step = ({ app }) => app.openDeletionSheet();
