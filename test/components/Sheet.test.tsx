import { fireEvent, screen } from '@testing-library/react-native';
import { dragTo } from '../support/gestures';
import { getButton, querySheet } from '../support/queries';
import { renderSeededApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Returns the header of the open sheet. */
async function renderSheet() {
    await renderSeededApp();
    await pressButton(/0 of 3 used/);
    return screen.getByRole('header', { name: 'Today’s unlocks' });
}

test('a tap on the scrim closes it', async () => {
    await renderSheet();
    await pressButton('Dismiss');
    expect(querySheet()).not.toBeOnTheScreen();
});

test('the escape gesture of VoiceOver closes it', async () => {
    fireEvent(await renderSheet(), 'accessibilityEscape');
    expect(querySheet()).not.toBeOnTheScreen();
});

test('a long downward drag on the header closes it', async () => {
    await dragTo(await renderSheet(), { translationY: 150 });
    expect(querySheet()).not.toBeOnTheScreen();
});

test('a short downward drag keeps it open', async () => {
    await dragTo(await renderSheet(), { translationY: 20 });
    expect(querySheet()).toBeOnTheScreen();
});

test('the back swipe closes it', async () => {
    await renderSheet();
    await dragTo(getButton('Dismiss'), { translationX: 150 });
    expect(querySheet()).not.toBeOnTheScreen();
});
