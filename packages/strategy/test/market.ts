import { CLASSIC, emptyMarketBook, emptyRunnerBook, stakeRules } from '@greenbook/domain';
import { evaluate, MarketPast, strategySchema } from '../src/index.ts';

export const format = { money: (amount) => `£${(amount / 100).toFixed(2)}`, price: (price) => String(price / 100) };

export const OFF = 1_000_000;

/** A race of Ash 3.0/3.05, Birch 2.0/2.04 and Cedar 8.0/8.2, under a strategy whose one rule has these fields. */
export function race(rule, fields = {}) {
  const defaults = { name: 'A', when: { type: 'anyTime' }, runners: { type: 'each' }, do: [{ type: 'close' }] };
  const strategy = strategySchema.parse({ version: 1, name: 'Test', rules: [{ ...defaults, ...rule }], ...fields });
  const runners = ['Ash', '2. Birch', 'Cedar'].map((name, i) => ({ selectionId: i + 1, handicap: 0, name }));
  const market = { kind: 'ODDS', marketType: 'WIN', ladder: CLASSIC, startTime: OFF, runners, bspMarket: true };
  const book = { ...emptyMarketBook('1.1'), status: 'OPEN', runners: runners.map(emptyRunnerBook) };
  const past = new MarketPast(strategy);
  const own = { resting: [], bets: [], fired: [], stakeRules: stakeRules('GBP'), balance: 100_000 };
  const at = { market, book, past, now: OFF - 100_000, offers: strategy.offers, ...own };
  const price = (id, back, lay, lastTraded = back) =>
    Object.assign(book.runners[id - 1], {
      availableToBack: { prices: back ? [back] : [], sizes: back ? [3000] : [] },
      availableToLay: { prices: [lay], sizes: [1000] },
      lastTraded,
    });
  price(1, 300, 305);
  price(2, 200, 204);
  price(3, 800, 820);
  const decide = (secondsOn = 0) => {
    at.now += secondsOn * 1000;
    past.observe(at);
    return evaluate(strategy, at)[0];
  };
  const firesOn = (secondsOn) => decide(secondsOn).firings?.flatMap((f) => f.runners.map((r) => r.selectionId)) ?? [];
  return { strategy, at, book, past, price, decide, firesOn };
}
