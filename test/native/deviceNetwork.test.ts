import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createDeviceNetwork } from '../../src/native/deviceNetwork';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

beforeEach(() => jest.clearAllMocks());

test('isOffline is false before the first event', () => {
    expect(createDeviceNetwork().isOffline()).toBe(false);
});

test.each([
    [{ type: 'none', isConnected: false }, true],
    [{ type: 'wifi', isConnected: true, isInternetReachable: false }, false],
    [{ type: 'unknown', isConnected: false }, false],
    [{ type: 'unknown', isConnected: null }, false],
])('isOffline after the event %j is %s', (state, expectedResult) => {
    const network = createDeviceNetwork();
    const [handleState] = NetInfo.addEventListener.mock.lastCall;
    handleState(state);
    expect(network.isOffline()).toBe(expectedResult);
});

test('reads the connection state again on foreground', () => {
    createDeviceNetwork();
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('disables the reachability requests of NetInfo', () => {
    createDeviceNetwork();
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
});
