import NetInfo from '@react-native-community/netinfo';

// By default the library polls a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
