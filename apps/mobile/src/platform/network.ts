import { Signal } from '@greenbook/engine';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default the library polls a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const reached = new Signal<[boolean]>();
/** What the system last said. A new object only when that changes. */
let system = { online: true };

export function onNetworkChange(listener: (online: boolean) => void): () => void {
  system = { online: true };
  const stops = [
    reached.on(listener),
    NetInfo.addEventListener(({ isConnected }) => {
      const online = isConnected !== false;
      if (online === system.online) return;
      system = { online };
      listener(online);
    }),
  ];
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());
  return () => {
    for (const stop of stops) stop();
    appState.remove();
  };
}

/**
 * `fetch`, whose outcome decides whether the phone is online while the system says that it is not. iOS can miss a change
 * that came while the app was suspended, and then repeats its old answer.
 */
export const watchedFetch: typeof fetch = async (input, init) => {
  const atSending = system;
  const tell = (online: boolean): void => {
    if (system === atSending && !system.online) reached.emit(online);
  };
  try {
    const response = await fetch(input, init);
    tell(true);
    return response;
  } catch (error) {
    tell(false);
    throw error;
  }
};
