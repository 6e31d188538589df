import { type StakeRules, stakeRules } from '@greenbook/domain';
import { type Clock, type MarketSource, NO_LATENCY, openPaperExchange, type PaperExchange } from '@greenbook/simulator';
import { BetRecords } from './bet-records.ts';
import { Books } from './books.ts';
import { Sessions } from './sessions.ts';
import { onAccountTerms, type Settings } from './settings.ts';

/** The state that every protocol of the stand-in works on. */
export interface Exchange {
  clock: Clock;
  settings: Settings;
  rules: StakeRules;
  source: MarketSource;
  paper: PaperExchange;
  books: Books;
  betRecords: BetRecords;
  sessions: Sessions;
}

export async function openExchange(clock: Clock, source: MarketSource, settings: Settings): Promise<Exchange> {
  const rules = stakeRules(settings.currency, settings.countryCode);
  const paper = await openPaperExchange({
    source: source.feed,
    market(marketId) {
      const market = source.market(marketId);
      return Promise.resolve(market && onAccountTerms(market, settings));
    },
    lineResult: (marketId) => source.lineResult?.(marketId),
    tiedRunners: (marketId) => source.tiedRunners?.(marketId),
    clock,
    // The account starts afresh with each stand-in.
    journal: { load: () => Promise.resolve(new Map()), write: () => Promise.resolve() },
    account: { stakeRules: rules, discountPercent: settings.discountPercent },
    startingBalance: settings.balance,
    latency: settings.latency ?? NO_LATENCY,
  });
  return {
    clock,
    settings,
    rules,
    source,
    paper,
    books: new Books(paper.feed, source, clock),
    betRecords: new BetRecords(paper, clock, settings),
    sessions: new Sessions(settings, clock),
  };
}

export function sleep(clock: Clock, ms: number): Promise<void> {
  return new Promise((resolve) => clock.after(ms, resolve));
}
