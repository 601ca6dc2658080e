import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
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
  const removeListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means unknown, and counts as online so that no offline notice flashes at launch.
    useConnectivityStore.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
  // iOS sends no event for a change that happened in the background, so the app could stay offline.
  const subscription = AppState.addEventListener('change', (state) => {
    if (Platform.OS === 'ios' && state === 'active') void NetInfo.refresh();
  });
  return () => {
    removeListener();
    subscription.remove();
  };
}
