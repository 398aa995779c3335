import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';

export const browser = {
  // The in-app browser never checks. expo-network reads the system's state and contacts nobody.
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable,
  open: (address) => openBrowserAsync(address),
};
