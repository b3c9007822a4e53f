import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // Only `isConnected` is read, so the periodic reachability request has no use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not pause requests.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
