import assert from 'node:assert/strict';
import type { Scenario, World } from '../scenario.ts';
import { eventually, openMarket, signIn } from '../steps.ts';

const BEST_BACK = 'grid-101-back-0';

async function openLiveMarket({ app, markets }: World, appKey?: string) {
  const market = markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
  await signIn(app, { appKey });
  await openMarket(app, market);
  await app.expectLabel(BEST_BACK, '3.0');
  return market;
}

export const scenarios: Scenario[] = [
  {
    name: 'check 9: offline, the red bar appears and price cells are disabled until the signal returns',
    async run(world) {
      const { app, exchange } = world;
      const market = await openLiveMarket(world);
      await app.expectEnabled(BEST_BACK);

      await app.setOffline(true);
      await app.expectText('offline-bar', 'Offline');
      await app.expectDisabled(BEST_BACK);
      await app.expectDisabled('grid-101-lay-0');
      await app.tap(BEST_BACK, { force: true });
      market.setPrices(0, 350, 360);

      await app.setOffline(false);
      await app.expectGone('offline-bar');
      await app.expectLabel(BEST_BACK, '3.5');
      await app.expectEnabled(BEST_BACK);
      await app.expectGone('slip');
      assert.deepEqual(exchange.requests('placeOrders'), []);
    },
  },
  {
    name: 'a malformed line makes the app subscribe afresh, a lost stream hands over to polling and back, and a late runner appears',
    async run(world) {
      const { app, exchange } = world;
      const market = await openLiveMarket(world);
      const subscriptions = () => exchange.requests('marketSubscription');
      const subscribedAfter = (count: number) =>
        eventually(() => assert.ok(subscriptions().length > count && exchange.stream.connectionCount === 1));
      await subscribedAfter(0);

      let count = subscriptions().length;
      exchange.stream.sendLine(`{"op":"mcm","mc":[{"id":"${market.marketId}","rc":[{"id":101,"atb":[[9,`);
      market.setPrices(0, 320, 330);
      await subscribedAfter(count);
      assert.equal(subscriptions().at(-1)?.params.clk, undefined);
      await app.expectLabel(BEST_BACK, '3.2');

      exchange.stream.refuse();
      count = subscriptions().length;
      market.setPrices(0, 340, 350);
      await app.expectLabel(BEST_BACK, '3.4');
      await app.expectEnabled(BEST_BACK);

      exchange.stream.allow();
      await subscribedAfter(count);
      exchange.inject({ on: 'listMarketBook', drop: true, times: Infinity });
      market.setPrices(0, 360, 370);
      await app.expectLabel(BEST_BACK, '3.6');

      market.addRunner('Late Entry');
      market.setPrices(3, 900, 920);
      await app.expectLabel('grid-104-back-0', '9');
      await app.expectVisible({ text: 'Late Entry' });
    },
  },
  {
    name: 'a delayed key shows DELAYED, and its prices move without waiting for its stream',
    exchange: { delayedAppKeys: ['delayed-key'] },
    async run(world) {
      const market = await openLiveMarket(world, 'delayed-key');
      await world.app.expectVisible('delayed-banner');
      market.setPrices(0, 350, 360);
      await world.app.expectLabel(BEST_BACK, '3.5');
      await world.app.expectVisible('delayed-banner');
    },
  },
];
