import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import type { Driver, Target } from '../driver.ts';
import { chooseFromMenu, expectBets, fillSlip, oneClickOn, openDutch, showLadder } from '../market-steps.ts';
import { betElsewhere, matchedElsewhere, unmatchedCount } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, openTab, signIn } from '../steps.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;

/** Leaves time for whatever the second tap might have set off. */
async function doubleTap(app: Driver, target: Target): Promise<void> {
  await app.tapQuickly([target, target], 200);
  await setTimeout(200);
}

export const scenarios: Scenario[] = [
  {
    name: 'the second tap of a double tap does nothing, and quick taps on a stepper or on different cells all count',
    async run({ app, markets, exchange }) {
      const market = markets.add({ runners: 20, offers: Array.from({ length: 20 }, () => AT_THREE) });
      await signIn(app);
      await openMarket(app, market);

      // The slip's Confirm comes up where this row was.
      await doubleTap(app, 'grid-112-lay-0');
      await app.expectVisible('slip');
      await app.tapQuickly(['slip-price-down', 'slip-price-down', 'slip-price-down'], 80);
      await app.expectValue('slip-price', '2.96');
      await app.tap('sheet-close');
      await expectBets(exchange, []);

      await showLadder(app);
      await app.tap('ladder-back-310');
      await doubleTap(app, 'slip-confirm');
      await app.expectChosen('stake-200', true);
      await app.expectChosen('ladder-one-click', false);
      await oneClickOn(app);
      await app.tapQuickly(['ladder-back-315', 'ladder-back-320', 'ladder-back-320', 'ladder-back-325'], 80);
      await expectBets(exchange, ['BACK 200@310', 'BACK 200@315', 'BACK 200@320', 'BACK 200@325']);

      await chooseFromMenu(app, 'open-rules');
      await app.tap('rule-type-priceAlert');
      await app.type('rule-price', '10');
      await doubleTap(app, 'rule-add');
      await app.expectCount('remove-priceAlert', 1);
      await app.tap('sheet-close');

      await app.tap('view-grid');
      await fillSlip(app, { side: 'back', stake: '2' });
      await app.tapQuickly(['sheet-close', 'sheet-close']);
      await app.expectGone('slip');
      await app.back();
      await openTab(app, 'unmatched');
      await doubleTap(app, { id: /^unmatched-cancel-(?!all|market)/, index: 1 });
      await app.expectCount(/^unmatched-bet-/, 3);
      assert.equal(unmatchedCount(exchange), 3);
    },
  },
  {
    name: 'a list holds still under a finger, and a double tap neither undoes a dutch nor dismisses results',
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [AT_THREE, { back: [[400, 400]], lay: [[410, 100_000]] }, AT_THREE] });
      const other = markets.add({ event: 'Cedar v Damson', offers: [AT_THREE] });
      const first = await betElsewhere(exchange, other, 0, 'BACK', 200, 500);
      await betElsewhere(exchange, other, 0, 'BACK', 200, 600);
      await betElsewhere(exchange, other, 0, 'BACK', 200, 700);
      await signIn(app);
      await openTab(app, 'unmatched');
      await app.expectCount(/^unmatched-bet-/, 3);
      await app.touchDown({ id: /^unmatched-cancel-(?!all|market)/, within: { id: /^unmatched-bet-/, index: 1 } });
      exchange.paper.fillBet(first);
      await app.expectText('unmatched-cancel-all', '(2)');
      await app.expectCount(/^unmatched-bet-/, 3);
      await app.touchUp();
      await expectBets(exchange, ['BACK 200@500 =200', 'BACK 200@600 x', 'BACK 200@700']);
      await app.expectCount(/^unmatched-bet-/, 1);

      await matchedElsewhere(exchange, other, 0, 'BACK', 1000, 500);
      await openTab(app, 'cash-out');
      await app.tap('cash-out-all');
      await doubleTap(app, 'cash-out-confirm');
      await app.expectText('cash-out-results', '1 of 1');
      await app.tap('cash-out-done');

      await openTab(app, 'markets');
      await openMarket(app, market);
      await openDutch(app);
      await app.tap('dutch-all');
      await app.type('dutch-amount', '30');
      await doubleTap(app, 'dutch-place');
      await app.expectText('dutch-leg-102:0', 'waiting at 4.00');
      await eventually(() => assert.equal(unmatchedCount(exchange), 1));
    },
  },
];
