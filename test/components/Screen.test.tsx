import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';
import { renderQuestions } from '../support/gateFlow';
import { dispatchEvent } from '../support/nativeCallQueue';
import { expectNoText, expectText, getButton } from '../support/queries';

const SUBMIT_LABEL = 'Show my reflection';
const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

function emitKeyboardEvents(transition: 'Show' | 'Hide') {
    return dispatchEvent(() => {
        DeviceEventEmitter.emit(`keyboardWill${transition}`, KEYBOARD_EVENT);
        DeviceEventEmitter.emit(`keyboardDid${transition}`, KEYBOARD_EVENT);
    });
}

function isInsideScrollView(text) {
    return screen.UNSAFE_getAllByType(ScrollView).some(scrollView => within(scrollView).queryByText(text) !== null);
}

describe('keyboard', () => {
    // `Keyboard` keeps its state between tests.
    afterEach(() => emitKeyboardEvents('Hide'));

    test('hides the footer link but not the primary button', async () => {
        await renderQuestions();
        await emitKeyboardEvents('Show');
        expectText(SUBMIT_LABEL);
        expectNoText('Emergency access');
    });

    test('the footer link returns when it closes', async () => {
        await renderQuestions();
        await emitKeyboardEvents('Show');
        await emitKeyboardEvents('Hide');
        expectText('Emergency access');
    });
});

test.each([
    [0.2, false],
    [0.6, true],
])('a footer with a ratio of %d to the window height scrolls with the content: %s', async (ratio, isScrollExpected) => {
    await renderQuestions();
    const layout = { height: ratio * Dimensions.get('window').height };
    fireEvent(getButton(SUBMIT_LABEL), 'layout', { nativeEvent: { layout } });
    expect(isInsideScrollView(SUBMIT_LABEL)).toBe(isScrollExpected);
});
