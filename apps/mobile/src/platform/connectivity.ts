import type { ObservableFlag } from '@courier/client/ports';
import type NetInfo from '@react-native-community/netinfo';
import { createWritableFlag } from './observable-flag';

/** The flag triggers a sync and never prevents one, so an unknown state counts as connected. */
export function watchConnectivity(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
  apiUrl: string,
): ObservableFlag {
  // The default reachability probe on iOS contacts Google.
  netInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const isConnected = createWritableFlag(true);
  netInfo.addEventListener((state) => {
    isConnected.set(state.isConnected !== false && state.isInternetReachable !== false);
  });
  return isConnected;
}
