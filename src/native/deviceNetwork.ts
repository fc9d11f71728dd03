import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/Services';
import { deviceLifecycle } from './deviceLifecycle';

export function createDeviceNetwork(): Network {
    let isConnected: boolean | null = null;
    // By default NetInfo polls a third party's address on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(state => {
        isConnected = state.type === 'unknown' ? null : state.isConnected;
    });
    // iOS reports no changes while the app is in the background, so the last known state can be stale.
    deviceLifecycle.subscribeToForeground(NetInfo.refresh);
    return {
        isOffline: () => isConnected === false,
        sendRequest: request => fetch(request),
    };
}
