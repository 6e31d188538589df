import { MemoryJournal } from '@greenbook/engine';
import { systemClock as clock } from '../../platform/clock.ts';
import type { Storage } from '../../platform/storage.ts';
import { useServices } from '../../state/services.ts';
import { type Desk, useDesk } from '../../trading/desk.ts';
import type { PriceHistory } from '../../trading/price-history/price-history.ts';
import { priceScope, usePriceHistory } from '../../trading/price-history/use-price-history.ts';
import { Pins } from './pins.ts';

interface Charting {
  history: PriceHistory;
  pins: Pins;
}

const chartings = new WeakMap<Desk, Charting>();

function chartingFor(desk: Desk, storage: Storage, history: PriceHistory): Charting {
  const known = chartings.get(desk);
  if (known) return known;
  const { engine, feed, replay } = desk;
  const journal = replay ? new MemoryJournal() : storage.store(`pins:${priceScope(desk)}`);
  const charting = {
    history,
    pins: new Pins({ engine, feed, journal, now: clock.now }),
  };
  chartings.set(desk, charting);
  return charting;
}

/** The desk's price record and pins, which the recorder runs and the chart reads. */
export function useCharting(): Charting {
  return chartingFor(useDesk(), useServices().storage, usePriceHistory());
}
