import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone has any network. It is a hint only, and never stops a request. */
export function watchNetwork(serverUrl: string, listener: (isConnected: boolean) => void): () => void {
  // The default probe asks Google, which cannot be reached from China. Requests show reachability anyway.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
