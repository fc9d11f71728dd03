import { AppState } from 'react-native';
import { deviceLifecycle } from '../../src/native/deviceLifecycle';

test.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
])('the app state %s calls the listener %d times', (state, expectedCount) => {
    const listener = jest.fn();
    deviceLifecycle.subscribeToForeground(listener);
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState(state);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('the returned function removes the subscription', () => {
    const subscription = { remove: jest.fn() };
    AppState.addEventListener.mockReturnValueOnce(subscription);
    deviceLifecycle.subscribeToForeground(jest.fn())();
    expect(subscription.remove).toHaveBeenCalled();
});
