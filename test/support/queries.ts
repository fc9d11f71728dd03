import { screen, within } from '@testing-library/react-native';

/** A text that only this screen or step shows. Queries skip the screens below the top one. */
const SCREEN_TEXTS = {
    Intro: 'A mirror between you and the scroll.',
    Permission: 'Let Tarn step in at the right moment.',
    Consent: 'Allow AI reflections',
    Goal: 'Save goal',
    Apps: 'Which apps pull you away?',
    Limits: 'Save limits',
    Paywall: 'Restore',
    Home: "Today's effort",
    Questions: 'What did you promise yourself today?',
    Result: 'Open anyway',
    Unlocked: 'You can return to the app.',
    Emergency: 'For the things that really can’t wait.',
    Stats: 'Your record',
    Settings: 'Delete all data',
};

type ScreenName = keyof typeof SCREEN_TEXTS;

export function expectScreen(expectedName: ScreenName): void {
    const visibleNames = Object.keys(SCREEN_TEXTS).filter(name => screen.queryByText(SCREEN_TEXTS[name]) !== null);
    expect(visibleNames).toEqual([expectedName]);
}

export function expectText(text: string | RegExp): void {
    expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp): void {
    expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

/** The open sheet, or null. A native modal covers every screen, so this also finds one on a screen below the top. */
export function querySheet() {
    return screen.UNSAFE_queryByType('Modal');
}

/** While a sheet is open, only its own buttons are queried. */
export function getButton(name: string | RegExp) {
    return within(querySheet() ?? screen.root).getByRole('button', { name });
}

export function expectDisabledButton(name: string, expectedReason: string | RegExp): void {
    const button = getButton(name);
    expect(button).toBeDisabled();
    expect(button.props.accessibilityHint).toMatch(expectedReason);
}

/** A slider, a stepper or a chart. */
export function getAdjustable(name: string | RegExp) {
    return screen.getByRole('adjustable', { name });
}
