import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo probes a Google host by default. configure drops existing listeners,
  // so it must run before the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: response => Promise.resolve(response.status === 200),
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // null means not known yet, which must not be reported as offline.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
