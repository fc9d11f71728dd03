import { DURATIONS_MS } from '../../src/theme/layout';
import { ANSWERS, buildRecords, EMERGENCY_REASON, NOW, type RecordOverrides } from './builders';
import { createSeededServices } from './createFakeServices';
import { dispatchEvent } from './nativeCallQueue';
import { renderApp, renderSeededApp } from './renderApp';
import { pressButton, typeText } from './userActions';

export const FIRST_QUESTION = 'What did you promise yourself today?';
export const SECOND_QUESTION = 'Will opening this move you toward your goal?';
export const REASON_LABEL = 'What’s urgent?';

export async function submitQuestions({ answer1, answer2 } = ANSWERS): Promise<void> {
    await typeText(FIRST_QUESTION, answer1);
    await typeText(SECOND_QUESTION, answer2);
    await pressButton('Show my reflection');
}

/** The two choices accept a tap only after the text has faded in. */
export async function pressChoice(name: 'Get back' | 'Open anyway'): Promise<void> {
    await finishFadeIn();
    await pressButton(name);
}

export function finishFadeIn(): Promise<void> {
    return dispatchEvent(() => jest.advanceTimersByTime(DURATIONS_MS.long));
}

/** "Open anyway" with the preselected length. */
export async function confirmOpen(): Promise<void> {
    await pressChoice('Open anyway');
    await pressButton(/^Unlock for/);
}

export async function submitEmergency(reason = EMERGENCY_REASON): Promise<void> {
    await typeText(REASON_LABEL, reason);
    await pressButton('Unlock for 10 minutes');
}

/** Launches the app from the shield's button. A `now` without an offset is a local time. */
export async function renderQuestions(overrides: RecordOverrides = {}, now: Date | string = NOW) {
    const services = await createSeededServices(buildRecords(overrides), new Date(now));
    services.shield.requestReflection();
    return renderApp(services);
}

/** Launches the app on a pending offline reflection that was submitted at `now`. */
export function renderResult(overrides: RecordOverrides = {}, now: Date | string = NOW) {
    return renderSeededApp({ reflections: [{ createdAt: new Date(now).toISOString() }], ...overrides }, now);
}
