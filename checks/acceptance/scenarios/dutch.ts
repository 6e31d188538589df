import assert from 'node:assert/strict';
import { openDutch } from '../market-steps.ts';
import { matchedBets, unmatchedCount } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, signIn } from '../steps.ts';

export const scenarios: Scenario[] = [
  {
    name: '30 dutched over 2.0 and 4.0 stakes 20 and 10, bad input gets a sentence, and one tap completes a short leg',
    async run({ app, markets, exchange }) {
      const market = markets.add({
        offers: [
          { back: [[200, 10_000]], lay: [[202, 10_000]] },
          {
            back: [
              [400, 400],
              [300, 10_000],
            ],
            lay: [[410, 10_000]],
          },
        ],
      });
      await signIn(app);
      await openMarket(app, market);
      await openDutch(app);
      await app.expectText('dutch-hint', 'Tick the runners to back');
      await app.tap('dutch-all');
      await app.tap('dutch-pick-103:0');
      await app.expectText('dutch-place', 'Enter an amount');
      await app.tap('dutch-mode-targetProfit');
      await app.tap('dutch-preset-500');
      await app.expectText('dutch-total', '£15.00');
      await app.expectText('dutch-best', '+£5.00');
      await app.tap('dutch-mode-totalStake');
      await app.type('dutch-amount', '30');
      await app.expectText('dutch-total', '£30.00');
      assert.deepEqual(await app.readTexts(/^dutch-stake-/), ['£20.00', '£10.00']);
      assert.deepEqual(await app.readTexts(/^dutch-profit-/), ['+£10.00', '+£10.00']);
      await app.expectText('dutch-any-other', '-£30.00');
      await app.expectText('dutch-book', '75%');
      await app.expectText('dutch-matches-102:0', '£4.00 matches now');

      await app.type('dutch-amount', 'abc');
      await app.expectText('dutch-amount-error', 'Enter a number');
      await app.type('dutch-amount', '2,4');
      await app.expectText('dutch-problem', 'Away gets £0.80 and needs £1.00');
      await app.type('dutch-amount', '3000');
      await app.expectText('dutch-problem', '£1,000.00');
      await app.expectDisabled('dutch-place');
      await app.type('dutch-amount', '30');
      await app.tap('dutch-pick-103:0');
      await app.expectText('dutch-problem', 'The Draw has no price');
      await app.tap('dutch-price-103:0');
      await app.expectText('dutch-warning', 'over 100%');
      await app.tap('dutch-side-LAY');
      await app.tap('dutch-mode-worstLoss');
      await app.type('dutch-own-price', '3');
      await app.expectText('dutch-problem', 'At a book of 100% or more');
      await app.tap('dutch-pick-103:0');
      await app.expectText('dutch-worst', /^-£(30\.00|29\.9\d)$/);

      await app.tap('dutch-price-101:0');
      await app.expectEnabled('dutch-place');
      await app.type('dutch-own-price', '2.x');
      await app.expectDisabled('dutch-place');
      await app.tap('dutch-follow-best');

      await app.tap('dutch-side-BACK');
      await app.tap('dutch-place');
      await app.expectText(
        'dutch-leg-102:0',
        /£4\.00 matched\s*£6\.00 waiting at 4\.00\s*To complete: £8\.00 at 3\.00/,
      );
      assert.equal(exchange.requests('placeOrders').length, 1);
      await app.expectAccessible();
      await app.back();
      await app.tap('cancel-all');
      await openDutch(app);
      await app.expectCount(/^dutch-leg-/, 2);
      await app.expectText('dutch-leg-102:0', /£4\.00 matched\s*To complete: £8\.00 at 3\.00Short/);
      await app.touchDown('dutch-complete');
      market.setPrices(1, 200, 410);
      await app.expectText('dutch-leg-102:0', 'To complete: £12.00 at 2.00');
      await app.touchUp();
      await app.expectText('dutch-shortfall', 'Not completed');
      market.setPrices(1, 300, 410);
      await app.expectText('dutch-leg-102:0', 'To complete: £8.00 at 3.00');
      await app.tap('dutch-complete');
      await app.expectText('dutch-outcomes', 'NowHome+£8.00Away+£8.00The Draw-£32.00');
      assert.deepEqual(matchedBets(exchange, market), ['BACK 101 20 at 2', 'BACK 102 4 at 4', 'BACK 102 8 at 3']);
      assert.equal(unmatchedCount(exchange), 0);
      await app.expectGone('dutch-complete');
    },
  },
];
