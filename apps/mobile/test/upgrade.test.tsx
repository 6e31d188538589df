import './release-0.1.0/time.ts';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { databases } from 'expo-sqlite';
import { systemClock } from '../src/platform/clock.ts';
import { selectFilters, selectSettings } from '../src/state/synced.ts';
import { startPhone, tap } from './phone.tsx';
import surroundings from './release-0.1.0/surroundings.json';

const folder = mkdtempSync(join(tmpdir(), 'greenbook-upgrade-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** A phone with the release's files, and the exchange as the release left it. */
async function upgradedPhone() {
  // The stand-in numbers a bet by the time at which it is placed.
  let placedAt;
  const phone = await startPhone({ clock: { ...systemClock, now: () => placedAt ?? systemClock.now() } });
  const markets = Object.fromEntries(
    Object.entries(surroundings.markets).map(([name, script]) => [name, phone.markets.add(script)]),
  );
  for (const { betId, ...bet } of surroundings.bets) {
    placedAt = Number(betId);
    expect((await phone.exchange.placeElsewhere(bet)).betId).toBe(betId);
  }
  placedAt = undefined;
  markets.settled.close([1]);
  markets.stops.setPrices(1, 530, 540);

  for (const name of ['greenbook.db', 'price-history.db']) {
    copyFileSync(join(__dirname, 'release-0.1.0', name), join(folder, name));
    databases.set(name, new DatabaseSync(join(folder, name)));
  }
  const { key, session } = surroundings.keychain;
  keychain.set(key, JSON.stringify({ ...session, token: phone.exchange.issueToken() }));
  await phone.launch();
  return { ...phone, markets };
}

const terms = ({ side, size, price, sizeMatched }) => `${side} ${size} at ${price}, ${sizeMatched} matched`;

test('everything that release 0.1.0 stored opens whole, and its stops fire', async () => {
  const { app, markets, exchange } = await upgradedPhone();
  const engineState = () => app.session.desk.engine.state();
  const tradingIn = ({ marketId }) => engineState().trading[marketId];

  const saved = app.store.getState();
  expect(selectSettings(saved)).toMatchObject({
    stakePresets: { 'fixed:GBP': [200, 750, 2500] },
    marketCaps: { GBP: 15_000 },
    ...{ defaultStopLossTicks: 4, defaultTickOffset: 1, trailingStop: true, stopSlippageTicks: 6, refreshMs: 500 },
  });
  expect(selectFilters(saved)).toMatchObject([
    { name: 'English soccer', sports: ['1'], countries: ['GB'], marketTypes: ['MATCH_ODDS'], startWithinHours: 6 },
    { name: 'Tennis in play', sports: ['2'], inPlayOnly: true, minMatched: 500_000 },
  ]);
  expect(saved.device).toMatchObject({ theme: 'dark', leftHanded: true, stakes: { 'fixed:GBP': 750 } });
  expect(saved.recent.exchange).toMatchObject([{ eventName: 'Larkhill v Greyport' }]);

  // The unknown bet is found by its reference, and its stop then has something to guard.
  await waitFor(() => expect(tradingIn(markets.unknown)?.stops).toMatchObject([{ trigger: 450, status: 'armed' }]));
  expect(tradingIn(markets.unknown).bets.map(terms)).toEqual(['BACK 800 at 400, 800 matched']);
  await waitFor(() => expect(tradingIn(markets.stops).protection).toBe('guarded'));
  expect(tradingIn(markets.stops).stops).toMatchObject([
    { selectionId: 101, side: 'BACK', trigger: 315, trailing: false, status: 'armed' },
    { selectionId: 102, side: 'LAY', trigger: 500, trailing: true, status: 'armed' },
  ]);
  expect(tradingIn(markets.stops).bets.map(({ purpose }) => purpose)).toEqual(['entry', 'offset', 'entry']);
  expect(tradingIn(markets.stops).rules.toSorted((a, b) => a.type.localeCompare(b.type))).toMatchObject([
    { type: 'cashOutAtLoss', loss: 2000, status: 'armed' },
    { type: 'cashOutAtProfit', profit: 2500, status: 'armed' },
    { type: 'cashOutBeforeOff', seconds: 30, status: 'armed' },
    { type: 'priceAlert', price: 250, status: 'armed' },
  ]);
  expect(tradingIn(markets.dutch).bets.filter(({ purpose }) => purpose === 'dutch')).toHaveLength(3);
  await waitFor(() =>
    expect(engineState().lossLimit).toMatchObject({ limit: 20_000, next: { limit: 50_000 }, profitToday: -1500 }),
  );
  expect(engineState().alerts.filter(({ kind }) => kind === 'storage')).toEqual([]);
  expect(exchange.requests('placeOrders', 'cancelOrders')).toEqual([]);

  await tap(`market-row-${markets.stops.marketId}`);
  await tap('open-chart');
  await tap('chart-runner-102:0');
  const layout = { x: 0, y: 0, width: 390, height: 300 };
  await fireEvent(await screen.findByTestId('chart-plot'), 'layout', { nativeEvent: { layout } });
  // Only the stored record knows when the lay was matched.
  await screen.findByTestId('chart-fill-LAY');
  expect(screen.getByTestId('chart-price')).toHaveTextContent('5.30');

  await act(async () => markets.stops.setPrices(0, 315, 320));
  await waitFor(() => expect(exchange.bets().at(-1)).toMatchObject({ side: 'LAY', averagePriceMatched: 320 }));
  await act(async () => markets.stops.setPrices(1, 490, 500));
  await waitFor(() => expect(exchange.bets().at(-1)).toMatchObject({ side: 'BACK', averagePriceMatched: 490 }));
  const [, offset, , ...closes] = exchange.bets().filter(({ marketId }) => marketId === markets.stops.marketId);
  expect(offset).toMatchObject({ sizeMatched: 0, sizeRemaining: 0 });
  // 10.00 at 3.0 levels with 9.375 at 3.2, and 10.00 at 5.0 with 10.204 at 4.9.
  expect(closes.map(({ sizeMatched }) => sizeMatched)).toEqual([
    expect.closeTo(937.5, -0.5),
    expect.closeTo(1020.4, -0.5),
  ]);

  await act(() => app.session.setPracticeMode(true));
  await waitFor(() =>
    expect(tradingIn(markets.stops)?.bets.map(terms)).toEqual([
      'BACK 2000 at 300, 2000 matched',
      'LAY 500 at 180, 0 matched',
    ]),
  );
  await waitFor(() => expect(engineState().funds).toMatchObject({ available: 100_450, exposure: 2400 }));
  expect(await app.session.desk.ledger.listSettledMarkets({ from: 0, to: Date.now() })).toMatchObject([
    { eventName: 'Marlow v Denby', profit: 3000, commission: 150 },
  ]);

  await act(() => app.session.setPracticeKey(''));
  await waitFor(() => expect(engineState().funds).toMatchObject({ available: 99_500, exposure: 500 }));
  expect(engineState().trading['1.91001999558'].bets.map(terms)).toEqual(['BACK 500 at 218, 500 matched']);
});
