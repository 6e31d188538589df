import assert from 'node:assert/strict';
import { confirmSlip, expectBets, placeBet } from '../market-steps.ts';
import { matchedBets, unmatchedCount } from '../position-steps.ts';
import type { Scenario, World } from '../scenario.ts';
import { eventually, openMarket, openSettings, openTab, signIn } from '../steps.ts';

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
    name: 'a delayed key shows DELAYED from sign-in to cash-out: every bet goes through the slip, and no stop is armed',
    exchange: { delayedAppKeys: ['delayed-key'] },
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
      market.trade(0, 300, 20_000);
      await signIn(app, { appKey: 'delayed-key' });
      await openSettings(app);
      await app.tap('one-click');
      await app.type('default-stop', '5');
      await app.submit('default-stop');
      await app.back();
      await openMarket(app, market);
      await app.expectVisible('delayed-banner');
      await app.tap('open-chart');
      await app.expectText('volume-detail', 'Not sent with a delayed key');
      await app.back();

      await app.tap(BEST_BACK);
      await app.type('slip-stake', '10');
      await app.expectText('slip-stop-result', 'No stop can be armed on delayed prices');
      assert.deepEqual(exchange.bets(), []);
      await confirmSlip(app);
      await expectBets(exchange, ['BACK 1000@300 =1000']);
      // Far past where the default stop would have fired.
      market.setPrices(0, 400, 410);
      await app.expectLabel(BEST_BACK, '4.0');
      market.setPrices(0, 248, 250);
      await app.expectLabel(BEST_BACK, '2.48');

      await app.back();
      await openTab(app, 'cash-out');
      await app.expectText(`cash-out-${market.marketId}`, '+£2.00');
      await app.tap(`cash-out-${market.marketId}`);
      await app.expectText(`receipt-${market.marketId}`, /Achieved \+£2\.00/);
      assert.deepEqual(matchedBets(exchange, market), ['BACK 101 10 at 3', 'LAY 101 12 at 2.5']);
      await app.expectVisible('delayed-banner');
    },
  },
  {
    name: 'with no stream at all, polling carries a bet, its fill, its offset, a cancel and its stop',
    async run(world) {
      const { app, exchange } = world;
      exchange.stream.refuse();
      const market = await openLiveMarket(world);
      await placeBet(app, { side: 'back', price: '5', stake: '4' });
      await app.tap('cancel-all');
      await expectBets(exchange, ['BACK 400@500 x']);

      await placeBet(app, { side: 'back', price: '3.05', stake: '10', offset: 3, stop: 5 });
      await expectBets(exchange, ['BACK 400@500 x', 'BACK 1000@305']);
      exchange.paper.fillBet(exchange.bets()[1]?.betId ?? '');
      await app.expectText('profit-101', '+£20.50');
      await expectBets(exchange, ['BACK 400@500 x', 'BACK 1000@305 =1000', 'LAY 1000@296']);

      market.setPrices(0, 345, 350);
      // 10 at 3.05 is levelled by 30.5 / 3.5.
      await eventually(() =>
        assert.deepEqual(matchedBets(exchange, market), ['BACK 101 10 at 3.05', 'LAY 101 8.71 at 3.5']),
      );
      await app.expectText('profit-101', '-£1.2');
      assert.equal(unmatchedCount(exchange), 0);
      assert.deepEqual(exchange.requests('marketSubscription', 'orderSubscription'), []);
    },
  },
];
