import { addEventListener, configure } from '@react-native-community/netinfo';

/** Creates the source of the online status. On iOS, it probes `apiUrl` to test the connection. */
export function createNetworkMonitor(apiUrl) {
  // configure() discards existing listeners, so it runs before the first subscription.
  configure({
    // The default address is one of Google's.
    reachabilityUrl: `${apiUrl}/health`,
    // Any response proves a connection. A failing server shows as an error, not as "offline".
    reachabilityTest: async () => true,
  });

  return {
    /** Calls `listener(isOnline)` with the current status and each change. */
    subscribe(listener) {
      // Both values are null while unknown, which counts as online.
      return addEventListener(({ isConnected, isInternetReachable }) => {
        listener(isConnected !== false && isInternetReachable !== false);
      });
    },
  };
}
