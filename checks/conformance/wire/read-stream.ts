// Plays recorded stream messages to the client over its socket.
import assert from 'node:assert/strict';
import { createOrderVenue, type OpenSocket, type SocketHandlers } from '@greenbook/betfair';
import type {
  LevelLadder,
  MarketChange,
  RunnerChange,
  StreamBook,
  StreamMessage,
  StreamRunner,
} from '@greenbook/betfair/decoder';
import { findRunner, type Levels, type Order } from '@greenbook/domain';
import type { PriceFeed } from '@greenbook/engine/ports';
import { hundredths, playBack } from './playback.ts';

interface RecordedOrder extends Partial<Record<'p' | 'sm' | 'sr' | 'sc' | 'sl' | 'sv' | 'avp', number>> {
  id: string;
  side: string;
}

interface Message extends StreamMessage {
  oc?: { id: string; closed?: boolean; orc?: { id: number; hc?: number; uo?: RecordedOrder[] }[] }[];
}

const BY_PRICE = { atb: 'availableToBack', atl: 'availableToLay', trd: 'traded' } as const;
const BY_LEVEL = { batb: 'bestToBack', batl: 'bestToLay', bdatb: 'virtualToBack', bdatl: 'virtualToLay' } as const;
const PLACEHOLDER_MARKET = '1.1';
/** Cross-matched, so that the client keeps its one subscription whatever the recorded markets are. */
const OPEN = { status: 'OPEN', crossMatching: true } as const;

/** The exchange's end of a socket. It accepts the client, and answers each subscription with an image. */
class Server {
  closes = 0;
  private handlers: SocketHandlers | undefined;
  private readonly ids = new Map<string, unknown>();
  private readonly marketIds: string[];

  constructor(marketIds: string[]) {
    this.marketIds = marketIds;
  }

  readonly openSocket: OpenSocket = (handlers) => {
    this.handlers = handlers;
    return Promise.resolve({ write: (text) => queueMicrotask(() => this.answer(text)), close: () => this.closes++ });
  };

  /** A change carries the id of the subscription that was recorded, which becomes this one's. */
  send(message: Message): void {
    this.handlers?.onData(`${JSON.stringify({ ...message, id: this.ids.get(message.op) ?? message.id })}\r\n`);
  }

  private answer(line: string): void {
    const { op, id } = JSON.parse(line) as Message;
    this.send({ op: 'status', id, statusCode: 'SUCCESS' });
    if (op === 'authentication') return;
    const change = op === 'marketSubscription' ? 'mcm' : 'ocm';
    this.ids.set(change, id);
    const mc = this.marketIds.map((marketId) => ({ id: marketId, marketDefinition: OPEN }));
    this.send({ op: change, ct: 'SUB_IMAGE', mc: change === 'mcm' ? mc : undefined });
  }
}

function sameRunner(book: StreamBook, change: RunnerChange): void {
  const runner = findRunner(book, { selectionId: Number(change.id), handicap: change.hc ?? 0 }) as
    | StreamRunner
    | undefined;
  if (!runner) throw new Error(`${book.marketId} lacks ${change.id}`);
  if (change.ltp) assert.equal(runner.lastTraded, hundredths(change.ltp));
  if (change.tv !== undefined) assert.equal(runner.totalMatched, hundredths(change.tv));
  for (const [field, name] of Object.entries(BY_PRICE)) {
    const { prices, sizes }: Levels = runner[name];
    for (const [price, size] of new Map(change[field as keyof typeof BY_PRICE])) {
      assert.equal(sizes[prices.indexOf(hundredths(price))] ?? 0, hundredths(size), `${field} at ${price}`);
    }
  }
  for (const [field, name] of Object.entries(BY_LEVEL)) {
    const { prices, sizes, levels }: LevelLadder = runner[name];
    for (const [level, price, size] of change[field as keyof typeof BY_LEVEL] ?? []) {
      const at = levels.indexOf(level);
      const expected = size > 0 ? [hundredths(price), hundredths(size)] : [undefined, undefined];
      assert.deepEqual([prices[at], sizes[at]], expected, `${field} at level ${level}`);
    }
  }
}

function sameMarket(feed: PriceFeed, { id: marketId, marketDefinition: definition, rc = [], tv }: MarketChange): void {
  const book = feed.book(marketId) as StreamBook | undefined;
  assert.ok(book, `${marketId} has no book`);
  if (tv !== undefined) assert.equal(book.totalMatched, hundredths(tv));
  if (definition) {
    assert.deepEqual([book.status, book.inPlay], [definition.status, definition.inPlay ?? false]);
    for (const { id, hc: handicap = 0, status } of definition.runners ?? []) {
      assert.equal(findRunner(book, { selectionId: Number(id), handicap })?.status, status);
    }
  }
  // Where a runner is named twice, the later entry has the last word.
  for (const change of new Map(rc.map((each) => [`${each.id} ${each.hc}`, each])).values()) sameRunner(book, change);
}

function sameOrders(reported: Map<string, Order>, closed: Set<string>, { oc = [] }: Message): void {
  for (const market of oc) assert.ok(!market.closed || closed.has(market.id), `${market.id} was not reported closed`);
  const recorded = oc.flatMap(({ id: marketId, orc = [] }) =>
    orc.flatMap(({ id, hc = 0, uo = [] }) => uo.map((order) => ({ ...order, place: [marketId, id, hc, order.side] }))),
  );
  for (const { id, place, avp, sm, sr, sc, sl, sv } of new Map(recorded.map((each) => [each.id, each])).values()) {
    const sizes = [sm, sr, sc, sl, sv].map(hundredths);
    if (sizes.every((size) => size === 0)) continue;
    const order = reported.get(id);
    assert.ok(order, `${id} was not reported`);
    assert.deepEqual([order.marketId, order.selectionId, order.handicap, order.side[0]], place);
    assert.deepEqual(
      [order.sizeMatched, order.sizeRemaining, order.sizeCancelled, order.sizeLapsed, order.sizeVoided],
      sizes,
    );
    if (sm && avp) assert.equal(Math.round(order.averagePriceMatched), hundredths(avp));
  }
}

export async function readStream(messages: Message[]): Promise<void> {
  const marketIds = [PLACEHOLDER_MARKET, ...new Set(messages.flatMap(({ mc = [] }) => mc.map(({ id }) => id)))];
  const server = new Server(marketIds);
  const playback = playBack({ openSocket: server.openSocket });
  const reported = new Map<string, Order>();
  const closed = new Set<string>();
  createOrderVenue(playback.link).subscribe((event) => {
    if (event.type === 'orders') for (const order of event.orders) reported.set(order.betId, order);
    if (event.type === 'marketClosed') closed.add(event.marketId);
  });
  const feed = await playback.watch(marketIds);
  for (const message of messages) {
    server.send(message);
    await playback.clock.advance(0);
    const fatal = message.statusCode === 'FAILURE' && message.errorCode !== 'SUBSCRIPTION_LIMIT_EXCEEDED';
    assert.equal(
      server.closes > 0,
      fatal,
      fatal ? 'The client kept the connection' : 'The client gave up the connection',
    );
    if (fatal) return;
    if (message.op === 'mcm' && message.status === 503) {
      assert.ok((feed.freshness(PLACEHOLDER_MARKET)?.staleAt ?? 0) <= playback.clock.now(), 'Late prices look fresh');
    }
    // The app shows no market until it is defined, and an image may leave one undefined.
    const undefinedByImage =
      message.ct === 'SUB_IMAGE' ? (message.mc ?? []).filter((each) => !each.marketDefinition) : [];
    for (const { id } of undefinedByImage) server.send({ op: 'mcm', mc: [{ id, marketDefinition: OPEN }] });
    for (const change of new Map(message.mc?.map((each) => [each.id, each])).values()) sameMarket(feed, change);
    sameOrders(reported, closed, message);
  }
}
