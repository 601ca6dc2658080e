import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

/** Tracks whether the API at `apiUrl` is reachable. Returns a function that stops tracking. */
export function watchConnectivity(apiUrl: string): () => void {
  // Must precede the first listener, or iOS polls NetInfo's default third-party address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/connectivity`,
    useNativeReachability: false,
    async reachabilityTest(response) {
      const isOnline = response.status === 204;
      // Set here too, because Android reports a hospital network without internet access as unreachable.
      useConnectivityStore.setState({ isOnline });
      return isOnline;
    },
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means unknown, and counts as online so that no offline notice flashes at launch.
    useConnectivityStore.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
}
