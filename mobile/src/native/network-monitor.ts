import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/device-services';

export const createNetworkMonitor = (): NetworkMonitor => {
  // The default reachability check polls a Google server. `isConnected` does not depend on it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
};
