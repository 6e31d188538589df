import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default the library polls a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (online: boolean) => void): () => void {
  const stopListening = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS never reports a change that came while the app was suspended, so the app could stay offline for good.
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());
  return () => {
    stopListening();
    appState.remove();
  };
}
