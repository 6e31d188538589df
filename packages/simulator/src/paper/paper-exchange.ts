import type { Money } from '@greenbook/domain';
import type { PriceFeed } from '@greenbook/engine/ports';
import type { PaperExchange, PaperParts } from './api.ts';
import { ExchangeState } from './exchange-state.ts';
import { OrderCalls } from './order-calls.ts';
import { currentOrders, paperVenue } from './paper-venue.ts';
import { loadSaved } from './records.ts';
import { runsResult, VOID_RESULT } from './settlement.ts';

function tradersFeed(source: PriceFeed, state: ExchangeState): PriceFeed {
  return {
    watch: (marketIds) => state.watchList.ask(marketIds),
    book(marketId) {
      const book = source.book(marketId);
      return (book && state.markets.get(marketId)?.view(book)) ?? book;
    },
    freshness: (marketId) => source.freshness(marketId),
    timeOfDay: () => source.timeOfDay(),
    subscribe: (listener) => state.bookChanged.on(listener),
  };
}

async function reset(state: ExchangeState, balance: Money): Promise<void> {
  const markets = [...state.markets.values()];
  for (const paperMarket of markets) state.drop(paperMarket);
  state.statement.clear(balance);
  await state.flush();
  for (const { market } of markets) {
    state.bookChanged.emit(market.marketId);
    state.reported.emit({ type: 'marketClosed', marketId: market.marketId });
  }
  state.reported.emit({ type: 'resync' });
  state.accountChanged.emit();
}

/** An exchange for one trader, who bets against the source's books without ever changing them. */
export async function openPaperExchange(parts: PaperParts): Promise<PaperExchange> {
  const saved = await loadSaved(parts);
  const state = new ExchangeState(parts, saved);
  const calls = new OrderCalls(parts, state);
  const unsubscribe = parts.source.subscribe((marketId) => {
    state.follow(marketId);
    state.bookChanged.emit(marketId);
  });
  state.resume();
  await state.flush();

  return {
    venue: paperVenue(state, calls),
    feed: tradersFeed(parts.source, state),
    balance: () => state.statement.balance,
    reset() {
      calls.interrupt();
      return reset(state, parts.startingBalance);
    },
    awaitingResult: () =>
      [...state.markets.values()].filter((paperMarket) => paperMarket.awaited).map((paperMarket) => paperMarket.market),
    async settleLine(marketId, runs) {
      const paperMarket = state.markets.get(marketId);
      if (!Number.isSafeInteger(runs)) throw new RangeError('The runs must be a whole number of hundredths.');
      if (paperMarket?.awaited?.type === 'runs') await state.settle(paperMarket, runsResult(runs));
    },
    deadHeat(marketId) {
      const awaited = state.markets.get(marketId)?.awaited;
      return awaited?.type === 'deadHeat' ? awaited : undefined;
    },
    async settleDeadHeat(marketId, tied) {
      const paperMarket = state.markets.get(marketId);
      if (paperMarket?.awaited?.type !== 'deadHeat') return;
      const result = paperMarket.awaited.resultWith(tied);
      if (!result) throw new RangeError(`At least ${paperMarket.awaited.leastTied} of the placed runners tied.`);
      await state.settle(paperMarket, result);
    },
    async voidMarket(marketId) {
      const paperMarket = state.markets.get(marketId);
      if (paperMarket) await state.settle(paperMarket, VOID_RESULT);
      state.bookChanged.emit(marketId);
    },
    damaged: saved.damaged,
    unsaved: () => state.writer.failing,
    subscribe: (listener) => state.accountChanged.on(listener),
    stop() {
      calls.stop();
      unsubscribe();
    },

    orders: () => currentOrders(state),
    clearedOrders: (marketId) => state.statement.clearedOrders(marketId),
    fillBet(betId, size = Infinity) {
      const found = state.findBet(betId);
      const filled = Math.min(size, found?.bet.order.sizeRemaining ?? 0);
      if (!found || filled <= 0) return false;
      found.paperMarket.fill(found.bet, found.bet.order.price, filled);
      void state.commit(found.paperMarket);
      return true;
    },
    voidBet(betId) {
      const found = state.findBet(betId);
      if (!found?.bet.order.sizeMatched) return false;
      found.paperMarket.void(found.bet);
      void state.commit(found.paperMarket);
      return true;
    },
    setBalance(balance) {
      state.statement.setBalance(balance);
      void state.flush();
      state.accountChanged.emit();
    },
  };
}
