import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { type CachedMarket, type ChangeMessage, MarketCache, type StreamBook } from '@greenbook/betfair/decoder';
import {
  emptyLevels,
  FINEST,
  findRunner,
  fromDecimal,
  type Levels,
  type Market,
  type MarketBook,
  type Money,
  marketKind,
  type Order,
  type Persistence,
  type Side,
  stakeRules,
} from '@greenbook/domain';
import { type PriceFeed, Signal } from '@greenbook/engine/ports';
import { ManualClock, MemoryJournal } from '@greenbook/engine/testing';
import { ANY_VERSION, createScriptedMarkets, openPaperExchange, type PaperExchange } from '@greenbook/simulator';
import { FillCeiling } from './fill-ceiling.ts';

/** In the exchange's decimals. It is sent just after its 1-based line. */
export interface PaperOrder {
  line: number;
  marketId: string;
  selectionId: number;
  handicap?: number;
  side: Side;
  price: number;
  size: number;
  persistence: Persistence;
}

export interface Played {
  matchedOnArrival: Money;
  order: Order | undefined;
  endedByNonRunner: boolean;
  /** When the market stopped for the first non-runner after the order arrived. Infinity if there was none. */
  nonRunnerAt: number;
  numberOfWinners: number | undefined;
  profit: Money | undefined;
  /** The first moment at which it had matched more than the market's money allowed. */
  overfill: { at: number; matched: Money; most: Money } | undefined;
}

type OpenExchange = typeof openPaperExchange;

/** The oracle knows nothing of cross-matching: it reads the first ladder of these three that has any offer. */
function asTheOracleSees(book: StreamBook): MarketBook {
  const first = (...ladders: Levels[]) => ladders.find(({ prices }) => prices.length > 0) ?? emptyLevels();
  const runners = book.runners.map((runner) => ({
    ...runner,
    availableToBack: first(runner.availableToBack, runner.virtualToBack, runner.bestToBack),
    availableToLay: first(runner.availableToLay, runner.virtualToLay, runner.bestToLay),
    virtualToBack: emptyLevels(),
    virtualToLay: emptyLevels(),
  }));
  return { ...book, runners };
}

/** A recording as a feed that any number of exchanges can share. */
class RecordedFeed implements PriceFeed {
  readonly cache = new MarketCache();
  publishedAt = 0;
  private readonly books = new Map<string, MarketBook>();
  private readonly changed = new Signal<[marketId: string]>();

  play(message: ChangeMessage): void {
    this.publishedAt = message.pt ?? 0;
    for (const { book } of this.cache.apply(message)) {
      this.books.set(book.marketId, asTheOracleSees(book));
      this.changed.emit(book.marketId);
    }
  }

  watch(): void {}

  book(marketId: string): MarketBook | undefined {
    return this.books.get(marketId);
  }

  freshness(): undefined {}

  timeOfDay(): number {
    return this.publishedAt;
  }

  subscribe(listener: (marketId: string) => void): () => void {
    return this.changed.on(listener);
  }
}

/** The oracle takes any price and any persistence in any market. */
function marketOf(cached: CachedMarket | undefined, clock: ManualClock): Market | undefined {
  if (!cached?.definition) return undefined;
  const { bettingType = 'ODDS', marketType = '', bspMarket } = cached.definition;
  const { marketId, runners } = cached.book;
  const kind = marketKind(bettingType, marketType);
  const ids = runners.map(({ selectionId, handicap }) => ({ selectionId, handicap }));
  const script = { marketId, kind, bettingType, marketType, bspMarket, runners: ids, ladder: FINEST };
  return createScriptedMarkets(clock).add(script).market;
}

function openExchange(source: RecordedFeed, clock: ManualClock, open: OpenExchange): Promise<PaperExchange> {
  return open({
    source,
    market: (marketId) => Promise.resolve(marketOf(source.cache.markets.get(marketId), clock)),
    clock,
    journal: new MemoryJournal(),
    account: { stakeRules: stakeRules('GBP'), discountPercent: 0 },
    startingBalance: Number.MAX_SAFE_INTEGER / 2 ** 10,
  });
}

/** Sends the order, and gives a reader of how it has gone. */
async function send(
  sent: PaperOrder,
  feed: RecordedFeed,
  clock: ManualClock,
  open: OpenExchange,
): Promise<() => Played> {
  const { marketId, selectionId, handicap = 0, side, persistence } = sent;
  const exchange = await openExchange(feed, clock, open);
  const removals = () => feed.book(marketId)?.runners.filter(({ status }) => status === 'REMOVED').length;
  const numberOfWinners = feed.book(marketId)?.numberOfWinners;
  const latest = () => exchange.orders()[0] ?? exchange.clearedOrders()[0];
  let matchedOnArrival = 0;
  let endedByNonRunner = false;
  let nonRunnerAt: number | undefined;
  let suspendedAt: number | undefined;
  let before = { removals: removals(), ended: 0 };
  const ceiling = new FillCeiling(side);
  let overfill: Played['overfill'];
  function checkCeiling(order: Order | undefined): void {
    const book = feed.book(marketId);
    const runner = order && book && findRunner(book, order);
    // A bet that takes the starting price is matched with money that no ladder shows.
    if (!runner || (persistence === 'MARKET_ON_CLOSE' && runner.startingPrice !== undefined)) return;
    if (ceiling.most < order.size) ceiling.see(runner, order.price);
    if (order.sizeMatched <= ceiling.most) return;
    overfill ??= { at: feed.publishedAt, matched: order.sizeMatched, most: ceiling.most };
  }
  feed.subscribe(() => {
    const order = exchange.orders()[0];
    checkCeiling(order);
    const now = { removals: removals(), ended: order ? order.sizeLapsed + order.sizeVoided : before.ended };
    if (now.removals !== before.removals && now.ended > before.ended) endedByNonRunner = true;
    if (order && (now.removals ?? 0) > (before.removals ?? 0)) nonRunnerAt ??= suspendedAt ?? feed.publishedAt;
    suspendedAt = feed.book(marketId)?.status === 'SUSPENDED' ? (suspendedAt ?? feed.publishedAt) : undefined;
    before = now;
  });
  const terms = { selectionId, handicap, side, price: fromDecimal(sent.price), size: fromDecimal(sent.size) };
  const instructions = [{ ...terms, persistence, orderRef: 'case' }];
  void exchange.venue.place({ marketId, marketVersion: ANY_VERSION, instructions }).then(([outcome]) => {
    if (outcome?.status === 'accepted') matchedOnArrival = outcome.order.sizeMatched;
    checkCeiling(exchange.orders()[0]);
  });
  return () => {
    const order = latest();
    const profit = exchange.clearedOrders()[0]?.profit;
    return {
      matchedOnArrival,
      order,
      numberOfWinners,
      profit,
      overfill,
      nonRunnerAt: nonRunnerAt ?? Infinity,
      endedByNonRunner: endedByNonRunner || !!order?.sizeVoided,
    };
  };
}

/** Plays a recording once, with each order alone on an exchange of its own. */
export async function playOrders(file: string, orders: PaperOrder[], open = openPaperExchange): Promise<Played[]> {
  const lines = gunzipSync(readFileSync(file)).toString().split('\n');
  const clock = new ManualClock(0, setImmediate);
  const feed = new RecordedFeed();
  const readers = new Map<PaperOrder, () => Played>();
  for (const [index, line] of lines.entries()) {
    const message = JSON.parse(line.trim() || '{}') as ChangeMessage;
    // An order due at the very time of a message arrives after it.
    const sinceLast = (message.pt ?? 0) - clock.now();
    if (sinceLast > 0) await clock.advance(sinceLast - 0.5);
    if (message.op === 'mcm') feed.play(message);
    for (const order of orders.filter((each) => each.line === index + 1)) {
      await clock.advance(0.5);
      readers.set(order, await send(order, feed, clock, open));
    }
  }
  return orders.map((order) => {
    const read = readers.get(order);
    if (!read) throw new Error(`The recording has no line ${order.line}.`);
    return read();
  });
}
