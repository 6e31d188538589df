import type { NotedBet } from '@greenbook/domain';
import type { Account, Catalogue, Engine, LocalEngine, OrderVenue, PriceFeed, Send } from '@greenbook/engine';
import type { createGeneratedDay, createReplay, PaperExchange } from '@greenbook/simulator';

export type PriceSource = 'exchange' | 'generated' | 'replay';

/** The paper exchange as a trader uses it: without the controls that tests have, and with no way round the engine. */
export type PracticeAccount = Pick<
  PaperExchange,
  | 'balance'
  | 'awaitingResult'
  | 'settleLine'
  | 'deadHeat'
  | 'settleDeadHeat'
  | 'voidMarket'
  | 'unsaved'
  | 'damaged'
  | 'subscribe'
>;

/** All that screens trade through. A host can supply each part that is not optional. */
export interface Desk {
  /** A change of mode, account or prices opens a new desk, with a new id. */
  id: string;
  mode: 'live' | 'practice';
  prices: PriceSource;
  account: Account;
  engine: Engine;
  /** Sends an action to the engine, as a command with a new id and an expiry. */
  send: Send;
  catalogue: Catalogue;
  /** Only the engine may choose what is watched. */
  feed: Omit<PriceFeed, 'watch'>;
  /** The venue's record of results. Orders go through the engine alone. */
  ledger: Pick<OrderVenue, 'listSettledMarkets'> & { listSettledBets(marketId: string): Promise<NotedBet[]> };
  /** In practice. */
  paper?: PracticeAccount | undefined;
  /** Where the prices are the generated day's. */
  day?: ReturnType<typeof createGeneratedDay> | undefined;
  /** Where the prices are a replay's. */
  replay?: ReturnType<typeof createReplay> | undefined;
}

/** A desk, as the process that runs it holds it. Nothing trades until `engine.recover()` has been called. */
export interface OpenDesk {
  desk: Desk;
  engine: LocalEngine;
  /** Stops the engine and forgets every practice bet, stop and result. It does nothing to a live desk. */
  resetPractice(): Promise<void>;
  /** Also closes the plan's link or source. */
  close(): void;
}
