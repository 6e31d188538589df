import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { type ChangeMessage, MarketCache, OrderCache, type StreamRunner } from '@greenbook/betfair/decoder';
import { fromDecimal, type Levels, type Order, runnerKey } from '@greenbook/domain';
import type { Suite } from '../suite.ts';

const LADDERS = {
  availableToBack: 'availableToBack',
  availableToLay: 'availableToLay',
  tradedVolume: 'traded',
  batb: 'bestToBack',
  batl: 'bestToLay',
  bdatb: 'virtualToBack',
  bdatl: 'virtualToLay',
} as const satisfies Record<string, keyof StreamRunner>;

const SIZES = ['sizeMatched', 'sizeRemaining', 'sizeCancelled', 'sizeLapsed', 'sizeVoided'] as const;

interface ExpectedRunner extends Partial<Record<keyof typeof LADDERS, [number, number][]>> {
  selectionId: number;
  handicap: number;
  status: string | null;
  lastPriceTraded: number | null;
}

interface ExpectedOrder extends Record<(typeof SIZES)[number], number> {
  betId: string;
  selectionId: number;
  side: string;
  priceSize: { price: number; size: number };
  status: string;
  averagePriceMatched: number | null;
}

interface ExpectedMarket {
  marketId: string;
  status?: string | null;
  inplay?: boolean | null;
  runners?: ExpectedRunner[];
  orders?: ExpectedOrder[];
}

interface Answers {
  checkpoints: { line: number; markets: ExpectedMarket[] }[];
}

function pairs({ prices, sizes }: Levels): unknown[] {
  return prices.map((price, i) => [price, sizes[i]]);
}

function compareBook(cache: MarketCache, expected: ExpectedMarket): void {
  const market = cache.markets.get(expected.marketId);
  assert.ok(market, `${expected.marketId} is missing`);
  const { book, definition } = market;
  // Until a definition comes the oracle has no status, where a book has its defaults.
  assert.equal(definition && book.status, expected.status ?? undefined, `${book.marketId} status`);
  assert.equal(book.inPlay, expected.inplay ?? false, `${book.marketId} in play`);
  const runners = new Map(book.runners.map((runner) => [runner.key, runner]));
  assert.deepEqual(new Set(runners.keys()), new Set(expected.runners?.map(runnerKey)));
  for (const want of expected.runners ?? []) {
    const runner = runners.get(runnerKey(want)) as StreamRunner;
    const where = `${book.marketId} runner ${runner.key}`;
    assert.equal(runner.status, want.status ?? 'ACTIVE', `${where} status`);
    assert.equal(runner.lastTraded ?? 0, fromDecimal(want.lastPriceTraded ?? 0), `${where} last price`);
    for (const [theirs, ours] of Object.entries(LADDERS)) {
      const ladder = want[theirs as keyof typeof LADDERS] ?? [];
      assert.deepEqual(
        { [`${where} ${theirs}`]: pairs(runner[ours]) },
        { [`${where} ${theirs}`]: ladder.map((entry) => entry.map(fromDecimal)) },
      );
    }
  }
}

function compareOrders(cache: OrderCache, marketId: string, expected: ExpectedOrder[]): void {
  const orders = cache.markets.get(marketId) ?? new Map<string, Order>();
  const sized = expected.filter((order) => SIZES.some((size) => order[size] > 0));
  assert.deepEqual(new Set(orders.keys()), new Set(sized.map((order) => order.betId)));
  for (const want of sized) {
    const order = orders.get(want.betId) as Order;
    assert.deepEqual(order, {
      ...order,
      selectionId: want.selectionId,
      side: want.side,
      price: fromDecimal(want.priceSize.price),
      size: fromDecimal(want.priceSize.size),
      ...Object.fromEntries(SIZES.map((size) => [size, fromDecimal(want[size])])),
    });
    assert.equal(order.sizeRemaining > 0, want.status === 'EXECUTABLE', `${want.betId} status`);
    const gap = order.averagePriceMatched - (want.averagePriceMatched ?? 0) * 100;
    assert.ok(Math.abs(gap) < 1e-4, `${want.betId} average price`);
  }
}

/** Plays each recording through the decoder, and compares the books at each of the oracle's checkpoints. */
export const suite: Suite = function* (dir) {
  const booksDir = join(dir, 'books');
  if (!existsSync(booksDir)) return;
  for (const file of readdirSync(booksDir).filter((each) => each.endsWith('.json'))) {
    const name = basename(file, '.json');
    const { checkpoints } = JSON.parse(readFileSync(join(booksDir, file), 'utf8')) as Answers;
    const lines = gunzipSync(readFileSync(join(dir, 'recordings', `${name}.jsonl.gz`)))
      .toString()
      .split('\n');
    const markets = new MarketCache();
    const orders = new OrderCache();
    let played = 0;
    for (const checkpoint of checkpoints) {
      yield {
        name: `${name} after line ${checkpoint.line}`,
        run() {
          while (played < checkpoint.line) {
            const message = JSON.parse(lines[played++]?.trim() || '{}') as ChangeMessage;
            if (message.op === 'mcm') markets.apply(message);
            if (message.op === 'ocm') orders.apply(message);
          }
          for (const market of checkpoint.markets) {
            if (market.orders) compareOrders(orders, market.marketId, market.orders);
            else compareBook(markets, market);
          }
        },
      };
    }
  }
};
