import assert from 'node:assert/strict';
import { SPORT } from '@greenbook/domain';
import type { Driver } from '../driver.ts';
import { confirmSlip, placeBet } from '../market-steps.ts';
import { betElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, openSettings, signIn, startPracticeOnly } from '../steps.ts';

const DELAYED_KEY = 'delayed-key-0001';
const ORDER_CALLS = ['placeOrders', 'cancelOrders', 'replaceOrders', 'updateOrders'];
const OFFERS = [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] as const;
const HOUR_MS = 3_600_000;

/** From a tab to a tab. */
async function switchMode(app: Driver, to: 'practice' | 'live'): Promise<void> {
  await openSettings(app);
  await app.tap('practice-mode');
  if (to === 'live') await app.tap('confirm-yes');
  await app.expectVisible(`${to}-banner`);
  await app.back();
}

async function practiseOnRealPrices(app: Driver): Promise<void> {
  await openSettings(app);
  await app.tap('practice-key-row');
  await app.type('practice-key', ` ${DELAYED_KEY} `);
  await app.tap('practice-key-save');
  await app.expectGone('practice-key');
  await app.back();
  await switchMode(app, 'practice');
}

export const scenarios: Scenario[] = [
  {
    name: 'leaving Practice only for real money asks first, and a wrong delayed key is refused where it is typed',
    exchange: { appKeys: ['acceptance-key-1'], delayedAppKeys: [DELAYED_KEY] },
    async run({ app }) {
      await startPracticeOnly(app);
      await openSettings(app);
      await app.tap('practice-mode');
      await app.expectText('confirm-sheet', 'Once you sign in, bets will go to your Betfair account');
      await app.tap('confirm-no');
      await app.tap('ask-sign-in');
      await signIn(app);
      await app.expectVisible('practice-banner');

      await openSettings(app);
      await app.tap('practice-key-row');
      await app.type('practice-key', 'a-mistyped-key');
      await app.tap('practice-key-save');
      await app.expectText('practice-key-error', 'does not accept this key');
      await app.tap('sheet-close');
      await app.expectText('practice-key-row', 'Simulated');
    },
  },
  {
    name: 'check 8: a practice bet sends no order, shows the banner and changes the practice balance',
    exchange: { balance: 50_000, delayedAppKeys: [DELAYED_KEY] },
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [...OFFERS] });
      await betElsewhere(exchange, market, 1, 'BACK', 700, 900);
      await signIn(app);
      await app.expectText('balance', '£493.00');
      await practiseOnRealPrices(app);
      await app.expectText('balance', '£1,000.00');
      const loggedBefore = exchange.requests().length;

      await openMarket(app, market);
      await placeBet(app, { side: 'back', stake: '10' });
      await app.expectText('profit-101', '+£20.00');
      await app.expectText('balance', '£990.00');
      await app.expectVisible('practice-banner');
      await placeBet(app, { side: 'back', price: '4', stake: '5' });
      await app.expectText('balance', '£985.00');
      await app.tap('cancel-all');
      await app.expectText('balance', '£990.00');

      const inPractice = exchange.requests().slice(loggedBefore);
      assert.deepEqual(new Set(inPractice.flatMap(({ appKey }) => appKey ?? [])), new Set([DELAYED_KEY]));
      assert.deepEqual(exchange.requests(...ORDER_CALLS), []);

      // Practice bets outlast the app, and live trading never sees them.
      await app.relaunch();
      await signIn(app);
      await app.expectVisible('practice-banner');
      await app.expectText('exposure', '£10.00');
      await app.expectGone('unmatched-count');
      await switchMode(app, 'live');
      await app.expectText('exposure', '£7.00');
      await app.expectText('unmatched-count', '1');
      await switchMode(app, 'practice');
      await app.expectText('exposure', '£10.00');
      assert.deepEqual(exchange.requests(...ORDER_CALLS), []);
      assert.deepEqual(
        exchange.bets().map(({ sizeRemaining }) => sizeRemaining),
        [700],
      );
    },
  },
  {
    name: 'with every server stopped, "Practice only" trades a race from the first bet to settlement',
    // By day there is always a race to come, and the generated greyhounds have no non-runners to void the bet.
    movesClock: true,
    startsAt: '2027-01-06T12:00Z',
    async run({ app, exchange, backend }) {
      await exchange.close();
      backend.close();
      await startPracticeOnly(app);
      await app.tap(`sport-${SPORT.greyhounds}`);
      await app.expectGone({ text: 'Match Odds' });
      await app.tap({ id: /^market-row-/, index: 2 });
      await app.setOffline(true);
      await app.expectText('offline-bar', 'Offline · Simulated');
      await app.tap({ id: /^grid-.*-back-0$/, index: 0 });
      await app.type('slip-price', '1.01');
      await app.type('slip-stake', '2');
      await confirmSlip(app);
      await app.expectText('balance', '£998.00');
      await app.setOffline(false);
      await app.expectGone('offline-bar');

      await app.relaunch();
      await app.expectText('exposure', '£2.00');
      await app.advanceClock(HOUR_MS);
      await app.expectText('exposure', '£0.00');
      // It lies over the header, and could arrive under a tap there.
      await app.expectText('toast', 'Settled at a');
      await app.expectGone('toast');
      await openSettings(app);
      await app.tap('open-history');
      await app.expectText('history-counts', '1 market · 1 bet');
      const pence = async (id: string) => Number((await app.readTexts(id))[0]?.replace(/[^\d-]/g, ''));
      const net = await pence('history-net');
      assert.notEqual(net, 0);
      assert.equal(await pence('balance'), 100_000 + net);

      await app.back();
      await app.tap('practice-reset');
      await app.tap('confirm-no');
      assert.equal(await pence('balance'), 100_000 + net);
      await app.tap('practice-reset');
      await app.tap('confirm-yes');
      await app.expectText('balance', '£1,000.00');
      await app.tap('open-history');
      await app.expectText('empty', 'Nothing settled');
    },
  },
  {
    name: 'a real line market is settled by the runs that the trader gives, and a dead heat by who tied',
    async run({ app, markets }) {
      const market = markets.add({
        kind: 'LINE',
        sportId: SPORT.soccer,
        offers: [{ back: [[16_550, 10_000]], lay: [[16_650, 10_000]] }],
      });
      const places = markets.add({
        marketType: 'PLACE',
        runners: 8,
        numberOfWinners: 3,
        offers: [{ back: [[120, 10_000]] }],
      });
      await signIn(app);
      await practiseOnRealPrices(app);
      await openMarket(app, market);
      await app.tap('view-grid');
      await placeBet(app, { side: 'back', stake: '10' });
      await app.expectText('exposure', '£10.00');
      await app.back();
      await openMarket(app, places);
      await placeBet(app, { side: 'back', stake: '10' });
      await app.expectText('exposure', '£20.00');
      await app.back();
      places.close([0, 1, 2, 3]);
      await app.tap('dead-heat-103');
      await app.expectDisabled('dead-heat-settle');
      await app.tap('dead-heat-104');
      await app.tap('dead-heat-settle');
      await app.expectText('balance', '£991.90');

      market.close([0]);
      await app.tap('line-result-later');
      await openSettings(app);
      await app.tap(`line-result-${market.marketId}`);
      await app.type('line-result-runs', '16o');
      await app.tap('line-result-settle');
      await app.expectText('line-result-runs-error', 'whole number');
      await app.expectAccessible();
      await app.type('line-result-runs', ' 160 ');
      await app.tap('line-result-settle');
      await app.expectText('balance', '£1,011.40');
      await app.expectText('practice-balance', '£1,011.40');
      await app.tap('open-history');
      await app.tap(`history-market-${market.marketId}`);
      await app.expectText('history-bet', /Under.*£10\.00 at 165\.5/);
    },
  },
];
