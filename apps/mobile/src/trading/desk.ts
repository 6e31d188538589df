import type { Account, Catalogue, Engine, OrderVenue, PriceFeed } from '@greenbook/engine';
import type { createGeneratedDay, createReplay, PaperExchange } from '@greenbook/simulator';
import { createContext, use } from 'react';
import type { Format } from '../state/format.ts';
import type { PriceFrames } from './prices/price-frames.ts';

export type PriceSource = 'exchange' | 'generated' | 'replay';

/** All that the screens trade through. A change of mode, account or prices builds a new one. */
export interface Desk {
  id: string;
  mode: 'live' | 'practice';
  prices: PriceSource;
  account: Account;
  format: Format;
  engine: Engine;
  catalogue: Catalogue;
  /** Only the engine may choose what is watched. */
  feed: Omit<PriceFeed, 'watch'>;
  frames: PriceFrames;
  /** The venue's record of results. Orders go through the engine alone. */
  ledger: Pick<OrderVenue, 'listSettledMarkets' | 'listSettledBets'>;
  /** In practice. */
  paper?: Omit<PaperExchange, 'venue' | 'feed'>;
  /** Where `prices` is generated. */
  day?: ReturnType<typeof createGeneratedDay>;
  /** Where `prices` is a replay. */
  replay?: ReturnType<typeof createReplay>;
}

export const DeskContext = createContext<Desk | undefined>(undefined);

export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('No desk is open.');
  return desk;
}
