import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityGateway } from '..';

/** Online means that the server at `apiUrl` answers. */
export function createConnectivityGateway(apiUrl: string): ConnectivityGateway {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function setOnline(nextIsOnline: boolean): void {
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  }

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
    // Android's own verdict, which comes from a Google address, still appears
    // in NetInfo's events, so only a response proves that the server answers.
    async reachabilityTest(response) {
      const isProbeOk = response.status === 204;
      setOnline(isProbeOk);
      return isProbeOk;
    },
  });

  NetInfo.addEventListener(state => {
    if (state.isConnected === false || state.isInternetReachable === false) {
      setOnline(false);
    }
  });

  return {
    isOnline: () => isOnline,

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async refresh() {
      await NetInfo.refresh();
    },
  };
}
