// The whole app as a phone runs it, with the stand-in answering in place of the network.
import { createScriptedMarkets } from '@greenbook/simulator';
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { databases } from 'expo-sqlite';
import { AppState, StyleSheet } from 'react-native';
import { createStandIn } from '../../standin/src/stand-in.ts';
import { AppView } from '../src/app/app.tsx';
import { boot } from '../src/app/boot.ts';
import { systemClock } from '../src/platform/clock.ts';

configure({ asyncUtilTimeout: 30_000 });

// Prices and orders arrive by themselves, outside any act(). Any other complaint from React still shows.
const complain = console.error;
console.error = (message, ...rest) => String(message).includes('act(') || complain(message, ...rest);

let shutDown;
afterEach(() => shutDown?.());

export async function startPhone(settings = {}) {
  databases.clear();
  keychain.clear();
  const markets = createScriptedMarkets(systemClock);
  const exchange = await createStandIn({ clock: systemClock, source: markets, ...settings });
  /** Every request that left the phone. */
  const traffic = [];
  globalThis.fetch = (url, init) => {
    traffic.push({ url: String(url), headers: [...new Headers(init?.headers)], body: init?.body });
    return exchange.fetch(url, init);
  };
  const appStateListeners = new Set();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };

  const phone = {
    markets,
    exchange,
    traffic,
    app: undefined,
    async launch() {
      phone.app = await boot();
      await render(<AppView app={phone.app} />);
    },
    async kill() {
      if (!phone.app) return;
      await cleanup();
      phone.app.stop();
      phone.app = undefined;
    },
    setAppState: (state) => act(() => appStateListeners.forEach((listener) => listener(state))),
  };
  shutDown = async () => {
    await phone.kill();
    exchange.stop();
    markets.stop();
  };
  return phone;
}

export async function tap(testID) {
  await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled());
  await fireEvent.press(screen.getByTestId(testID));
}

/** A cell of the grid, as a screen reader presses it. */
export async function tapPrice(testID) {
  await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled());
  await fireEvent(screen.getByTestId(testID), 'accessibilityTap');
}

export async function type(testID, text) {
  await fireEvent.changeText(await screen.findByTestId(testID), text);
}

/** How many are showing. On iOS each would hide a picker or share sheet that the system opened. */
export function windowOverlays() {
  return screen.container
    .queryAll(({ type }) => type === 'RNSFullWindowOverlay')
    .filter(({ children }) => StyleSheet.flatten(children[0].props.style).display !== 'none').length;
}

export async function signIn(password = 'demo') {
  await type('sign-in-username', 'demo');
  await type('sign-in-password', password);
  await type('sign-in-app-key', 'phone-key');
  await tap('sign-in-submit');
  await screen.findByTestId('balance');
}

/** Backs the first runner at its best price, from Markets. */
export async function back({ marketId }, stake, stopTicks = 0) {
  await tap(`market-row-${marketId}`);
  await tapPrice('grid-101-back-0');
  await type('slip-stake', stake);
  await type('slip-stop', String(stopTicks));
  await tap('slip-confirm');
}
