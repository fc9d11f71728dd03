import { AccessibilityInfo, Animated } from 'react-native';
import { renderSeededApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test.each([
    [false, 300],
    [true, 0],
])('with reduced motion %s, a sheet enters in %i ms on the native driver', async (isReduced, expectedDurationMs) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReduced);
    const timingSpy = jest.spyOn(Animated, 'timing');
    await renderSeededApp();
    await pressButton(/0 of 3 used/);
    const configurations = timingSpy.mock.calls.map(([, configuration]) => configuration);
    expect(configurations).toMatchObject([{ duration: expectedDurationMs, useNativeDriver: true }]);
});
