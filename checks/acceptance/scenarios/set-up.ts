import assert from 'node:assert/strict';
import type { Scenario } from '../scenario.ts';
import { openMarket, signIn } from '../steps.ts';

export const scenarios: Scenario[] = [
  {
    name: 'the set-up check names a refused stream, passes once it is allowed, and leaves no test bet behind',
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
      exchange.stream.refuse('NOT_AUTHORIZED');
      await signIn(app, { appKey: 'marker-key' });
      await app.expectText('toast', 'Prices are polled. Betfair has not switched the stream on');
      await openMarket(app, market);
      await app.expectText('price-source', 'Polled');
      await app.back();
      await app.tap('open-settings');
      await app.expectText('open-set-up', 'Ask Betfair Developer Support');
      await app.tap('open-set-up');
      await app.expectText('set-up-summary', '1 check failed');
      await app.expectText('finding-stream', /Failed.*NOT_AUTHORIZED.*connection standin-\d+/s);
      await app.expectAccessible();

      exchange.stream.allow();
      await app.tap('set-up-again');
      await app.expectText('set-up-summary', 'Nothing failed: 7 passed');
      await app.tap('test-bet');
      await app.expectText('confirm-sheet', /Back .* for £1\.00 at 1000/);
      assert.deepEqual(exchange.requests('placeOrders'), []);
      await app.tap('confirm-yes');
      await app.expectText('finding-test-bet', 'placed at 1000, moved to 990 and cancelled');

      exchange.inject({ on: 'replaceOrders', error: 'SERVICE_BUSY' });
      await app.tap('test-bet');
      await app.tap('confirm-yes');
      await app.expectText('finding-test-bet', /could not be moved.*SERVICE_BUSY/s);
      assert.deepEqual(
        exchange.bets().map(({ side, price, sizeCancelled }) => `${side} ${price} ${sizeCancelled}`),
        ['BACK 100000 100', 'BACK 99000 100', 'BACK 100000 100'],
      );

      const { text } = await app.download('set-up-share');
      assert.match(text, /PASS Stream.*connection standin-\d+.*FAIL Test bet/s);
      for (const secret of [...exchange.tokens(), 'marker-key', 'demo', 'Demo', '£']) assert.ok(!text.includes(secret));
    },
  },
];
