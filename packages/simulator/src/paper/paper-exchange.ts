import type { Money } from '@greenbook/domain';
import type { PriceFeed } from '@greenbook/engine/ports';
import type { PaperExchange, PaperParts } from './api.ts';
import { betAtTheOff } from './at-the-off.ts';
import { Floor } from './floor.ts';
import { OrderCalls } from './order-calls.ts';
import { currentOrders, paperVenue } from './paper-venue.ts';
import { loadSaved } from './records.ts';
import { runsResult, VOID_RESULT } from './settlement.ts';

function tradersFeed(source: PriceFeed, floor: Floor): PriceFeed {
  return {
    watch: (marketIds) => floor.watchList.ask(marketIds),
    book(marketId) {
      const book = source.book(marketId);
      return (book && floor.desks.get(marketId)?.view(book)) ?? book;
    },
    freshness: (marketId) => source.freshness(marketId),
    timeOfDay: () => source.timeOfDay(),
    subscribe: (listener) => floor.bookChanged.on(listener),
  };
}

async function reset(floor: Floor, balance: Money): Promise<void> {
  const desks = [...floor.desks.values()];
  for (const desk of desks) floor.drop(desk);
  floor.ledger.clear(balance);
  await floor.flush();
  for (const { market } of desks) {
    floor.bookChanged.emit(market.marketId);
    floor.reported.emit({ type: 'marketClosed', marketId: market.marketId });
  }
  floor.reported.emit({ type: 'resync' });
  floor.accountChanged.emit();
}

/** An exchange for one trader, who bets against the source's books without ever changing them. */
export async function openPaperExchange(parts: PaperParts): Promise<PaperExchange> {
  const floor = new Floor(parts, await loadSaved(parts.journal, parts.account.stakeRules));
  const calls = new OrderCalls(parts, floor);
  const unsubscribe = parts.source.subscribe((marketId) => {
    floor.follow(marketId);
    floor.bookChanged.emit(marketId);
  });
  floor.resume();
  await floor.flush();

  return {
    venue: paperVenue(floor, calls),
    feed: tradersFeed(parts.source, floor),
    balance: () => floor.ledger.balance,
    reset() {
      calls.interrupt();
      return reset(floor, parts.startingBalance);
    },
    awaitingResult: () => [...floor.desks.values()].filter((desk) => desk.awaitsResult).map((desk) => desk.market),
    async settleLine(marketId, runs) {
      const desk = floor.desks.get(marketId);
      if (!Number.isSafeInteger(runs)) throw new RangeError('The runs must be a whole number of hundredths.');
      if (desk?.awaitsResult) await floor.settle(desk, runsResult(runs));
    },
    async voidMarket(marketId) {
      const desk = floor.desks.get(marketId);
      if (desk) await floor.settle(desk, VOID_RESULT);
      floor.bookChanged.emit(marketId);
    },
    unsaved: () => floor.writer.failing,
    subscribe: (listener) => floor.accountChanged.on(listener),
    stop() {
      calls.stop();
      unsubscribe();
    },

    orders: () => currentOrders(floor),
    clearedOrders: (marketId) => floor.ledger.clearedOrders(marketId),
    reduceBet: (betId, sizeReduction) => calls.reduce(betId, sizeReduction),
    betAtTheOff: (market, book, bet) => betAtTheOff(floor, parts, market, book, bet),
    fillBet(betId, size = Infinity) {
      const found = floor.findBet(betId);
      const filled = Math.min(size, found?.bet.order.sizeRemaining ?? 0);
      if (!found || filled <= 0) return false;
      found.desk.fill(found.bet, found.bet.order.price, filled);
      void floor.commit(found.desk);
      return true;
    },
    voidBet(betId) {
      const found = floor.findBet(betId);
      if (!found?.bet.order.sizeMatched) return false;
      found.desk.void(found.bet);
      void floor.commit(found.desk);
      return true;
    },
    setBalance(balance) {
      floor.ledger.setBalance(balance);
      void floor.flush();
      floor.accountChanged.emit();
    },
  };
}
