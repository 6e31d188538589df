import type { Bet } from '@greenbook/engine';
import { once } from 'remeda';
import { systemClock as clock } from '../../platform/clock.ts';
import { openDatabase } from '../../platform/database.ts';
import { Watched } from '../../state/watched.ts';
import { type Desk, useDesk } from '../desk.ts';
import { HISTORY_MIGRATIONS, historyStore, REPLAY_SCOPE } from './history-store.ts';
import { PriceHistory } from './price-history.ts';

const NO_BETS: Bet[] = [];
const histories = new WeakMap<Desk, PriceHistory>();

/** The file was damaged, and a new one has taken its place. */
export const recordLost = new Watched(false);

/** A file of its own, so that a write of prices never holds up the journal of bets. */
const database = once(() =>
  openDatabase('price-history.db', HISTORY_MIGRATIONS, () =>
    Promise.resolve(() => Promise.resolve(recordLost.set(true))),
  ),
);

/** Practice reads delayed prices, which must not be mixed into the live record. */
export function priceScope(desk: Desk): string {
  return desk.replay ? REPLAY_SCOPE + desk.id : `${desk.prices}:${desk.mode}`;
}

function historyOf(desk: Desk): PriceHistory {
  const known = histories.get(desk);
  if (known) return known;
  const { engine, feed, host } = desk;
  const betsIn = (marketId: string): Bet[] => engine.state().trading[marketId]?.bets ?? NO_BETS;
  const recorded =
    host &&
    (async (marketId: string, runner: string) => {
      const stretches = await host.call('priceHistory', { marketId, runner });
      const aheadMs = clock.now() - feed.timeOfDay();
      return stretches.map(({ from, to, prices }) => ({ from: from + aheadMs, to: to + aheadMs, prices }));
    });
  const history = new PriceHistory({ feed, betsIn, clock, recorded, store: historyStore(database, priceScope(desk)) });
  histories.set(desk, history);
  return history;
}

/** The desk's record of prices, which the recorder runs. */
export function usePriceHistory(): PriceHistory {
  return historyOf(useDesk());
}
