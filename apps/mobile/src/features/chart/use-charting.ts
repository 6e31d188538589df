import { type Bet, MemoryJournal } from '@greenbook/engine';
import { once } from 'remeda';
import { systemClock as clock } from '../../platform/clock.ts';
import { openDatabase } from '../../platform/database.ts';
import type { Storage } from '../../platform/storage.ts';
import { useServices } from '../../state/services.ts';
import { type Desk, useDesk } from '../../trading/desk.ts';
import { HISTORY_MIGRATIONS, historyStore, REPLAY_SCOPE } from './history-store.ts';
import { Pins } from './pins.ts';
import { PriceHistory } from './price-history.ts';

interface Charting {
  history: PriceHistory;
  pins: Pins;
}

const NO_BETS: Bet[] = [];
const chartings = new WeakMap<Desk, Charting>();

/** A file of its own, so that a write of prices never holds up the journal of bets. */
const database = once(() => openDatabase('price-history.db', HISTORY_MIGRATIONS));

function chartingFor(desk: Desk, storage: Storage): Charting {
  const known = chartings.get(desk);
  if (known) return known;
  const { engine, feed, replay } = desk;
  // Practice reads delayed prices, which must not be mixed into the live record.
  const scope = replay ? REPLAY_SCOPE + desk.id : `${desk.prices}:${desk.mode}`;
  const betsIn = (marketId: string): Bet[] => engine.state().trading[marketId]?.bets ?? NO_BETS;
  const journal = replay ? new MemoryJournal() : storage.store(`pins:${scope}`);
  const charting = {
    history: new PriceHistory({ feed, betsIn, clock, store: historyStore(database, scope) }),
    pins: new Pins({ engine, feed, journal, now: clock.now }),
  };
  chartings.set(desk, charting);
  return charting;
}

/** The desk's price record and pins, which the recorder runs and the chart reads. */
export function useCharting(): Charting {
  return chartingFor(useDesk(), useServices().storage);
}
