import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScriptedMarkets } from '../../src/scripted/index.ts';

test('a book is seen, and its changes are told, only while it is watched', () => {
  const markets = createScriptedMarkets({ now: () => 0 });
  const market = markets.add();
  const told = [];
  markets.feed.subscribe((marketId) => told.push(markets.feed.book(marketId).status));
  market.suspend();
  assert.equal(markets.feed.book(market.marketId), undefined);
  markets.feed.watch([market.marketId]);
  market.close([0]);
  assert.deepEqual(told, ['SUSPENDED', 'CLOSED']);
  assert.deepEqual(markets.list(), []);
});

test('offers are kept best first, and trades add up by price', () => {
  const market = createScriptedMarkets({ now: () => 0 }).add();
  const offers = [200, 300, 250].map((price) => [price, 100]);
  market.setOffers(0, { back: offers, lay: offers });
  for (const price of [300, 200, 300]) market.trade(0, price, 10);
  const [{ availableToBack, availableToLay, traded }] = market.book.runners;
  assert.deepEqual(
    [availableToBack.prices, availableToLay.prices],
    [
      [300, 250, 200],
      [200, 250, 300],
    ],
  );
  assert.deepEqual(traded, { prices: [200, 300], sizes: [10, 20] });
});
