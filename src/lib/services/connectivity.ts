import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS, and a guest must send no request at all.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // `isConnected` is null while unknown, which must not show the offline banner.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
