import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network, NetworkState } from '../Device';

function toNetworkState(state: NetInfoState): NetworkState {
  return {
    // Null means that the state is not known yet.
    isConnected: state.isConnected !== false && state.isInternetReachable !== false,
    isMetered: state.details?.isConnectionExpensive ?? true,
  };
}

/** Call once, before any other use of netinfo: its default probe goes to Google. */
export function createNativeNetwork(apiUrl: string): Network {
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe: listener => NetInfo.addEventListener(state => listener(toNetworkState(state))),
  };
}
