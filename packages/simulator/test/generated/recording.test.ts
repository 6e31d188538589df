import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MarketCache } from '@greenbook/betfair/decoder';
import { pick, uniqueBy } from 'remeda';
import { createGeneratedDay, generatedMarkets, streamMessages } from '../../src/index.ts';

const NOON = Date.UTC(2026, 5, 1, 12);
const view = (book) => [
  pick(book, ['status', 'inPlay', 'version']),
  book.runners.map((runner) =>
    pick(runner, ['key', 'status', 'lastTraded', 'availableToBack', 'availableToLay', 'traded']),
  ),
];

test("a generated market's recording decodes to the generated day's own books", async () => {
  const markets = generatedMarkets(7, NOON, NOON + 3_600_000);
  assert.equal(markets.filter(({ market }) => market.sportId === '4339' && market.marketType === 'WIN').length, 15);
  for (const { market, record } of uniqueBy(markets, ({ market }) => market.sportId).slice(0, 3)) {
    const cache = new MarketCache();
    let count = 0;
    await streamMessages(record(120_000), {
      onMessage(message) {
        const [{ book }] = cache.apply(message);
        if (count++ % 500 > 0 && !message.mc[0].marketDefinition) return;
        const { feed } = createGeneratedDay({ seed: 7, clock: { now: () => message.pt, after: () => () => {} } });
        feed.watch([market.marketId]);
        assert.deepEqual(view(book), view(feed.book(market.marketId)));
      },
    });
    assert.equal(cache.markets.get(market.marketId).book.status, 'CLOSED');
  }
});
