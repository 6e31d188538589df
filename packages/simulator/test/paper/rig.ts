import { setImmediate } from 'node:timers/promises';
import { stakeRules } from '@greenbook/domain';
import { ManualClock, MemoryJournal } from '@greenbook/engine/testing';
import { NO_LATENCY, openPaperExchange } from '../../src/paper/index.ts';
import { createScriptedMarkets } from '../../src/scripted/index.ts';

export const START = Date.UTC(2026, 5, 1, 12);

/** A paper exchange with a balance of 1,000 over one scripted market. `restart` opens it again from its journal. */
export async function rig(script = {}, overrides = {}) {
  const clock = new ManualClock(START, setImmediate);
  const journal = new MemoryJournal();
  const markets = createScriptedMarkets(clock);
  const market = markets.add(script);
  const events = [];
  let refs = 0;

  async function open() {
    const exchange = await openPaperExchange({
      source: markets.feed,
      market: async (marketId) => markets.market(marketId),
      lineResult: markets.lineResult,
      clock,
      journal,
      account: { stakeRules: stakeRules('GBP'), discountPercent: 0 },
      startingBalance: 100_000,
      latency: NO_LATENCY,
      ...overrides,
    });
    exchange.venue.subscribe((event) => events.push(event));
    return exchange;
  }

  const self = {
    clock,
    journal,
    markets,
    market,
    events,
    exchange: await open(),
    get venue() {
      return self.exchange.venue;
    },
    instruction: (side, size, price, { runner = 0, on = market, ...rest } = {}) => ({
      ...on.runner(runner),
      side,
      size,
      price,
      orderRef: `ref${++refs}`,
      persistence: 'LAPSE',
      ...rest,
    }),
    async place(side, size, price, options = {}) {
      const { on = market, marketVersion = on.book.version } = options;
      const instructions = [self.instruction(side, size, price, options)];
      const [outcome] = await self.venue.place({ marketId: on.marketId, marketVersion, instructions });
      return outcome;
    },
    /** Places a bet that must be accepted, and gives a reader of its present state. */
    async bet(...terms) {
      const outcome = await self.place(...terms);
      if (outcome.status !== 'accepted') throw new Error(`Refused: ${outcome.code}`);
      const isIt = (order) => order.betId === outcome.order.betId;
      return () => self.exchange.orders().find(isIt) ?? self.exchange.clearedOrders().find(isIt);
    },
    async restart(whileShut = () => {}) {
      await setImmediate();
      self.exchange.stop();
      markets.feed.watch([]);
      whileShut();
      self.exchange = await open();
    },
  };
  return self;
}
