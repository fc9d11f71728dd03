import { fireEvent } from '@testing-library/react-native';
import { TODAY } from '../support/builders';
import { dragTo, tapAt } from '../support/gestures';
import { expectText, getAdjustable } from '../support/queries';
import { renderSeededApp, restartApp } from '../support/renderApp';

const SLIDER_WIDTH = 300;

/** The effort slider on Home, at level 3. */
async function renderSlider() {
    const services = await renderSeededApp({ efforts: [{ date: TODAY, level: 3 }] });
    const slider = getAdjustable("Today's effort");
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
    return { services, slider };
}

test.each([
    [0, /^1 of 5/],
    [90, /^2 of 5/],
    [SLIDER_WIDTH, /^5 of 5/],
])('a tap at x = %i selects %s', async (x, expectedText) => {
    const { slider } = await renderSlider();
    await tapAt(slider, x);
    expectText(expectedText);
});

test('a drag past the edge stores the last step', async () => {
    const { services, slider } = await renderSlider();
    await dragTo(slider, { x: SLIDER_WIDTH + 80 });
    await restartApp(services);
    expectText(/^5 of 5/);
});

test.each([
    ['another step', SLIDER_WIDTH, ['step']],
    ['the selected step', SLIDER_WIDTH / 2, []],
])('a tap on %s at x = %i plays the haptic feedback %j', async (_description, x, expectedFeedback) => {
    const { services, slider } = await renderSlider();
    await tapAt(slider, x);
    expect(services.haptics.playedFeedback).toEqual(expectedFeedback);
});
