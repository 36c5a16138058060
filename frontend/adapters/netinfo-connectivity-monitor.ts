import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityMonitor } from '../services/connectivity-monitor';

export function createNetInfoConnectivityMonitor(): ConnectivityMonitor {
  // By default, NetInfo on iOS requests a Google address every 60 s. `configure` drops listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnectivity: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
