import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../services/device/ConnectivityService';

export const nativeConnectivity: ConnectivityService = {
  subscribe(listener) {
    // NetInfo's own probe calls a Google host. The app probes its own server instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while unknown, which must not look like offline.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
