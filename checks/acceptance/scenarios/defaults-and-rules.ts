import assert from 'node:assert/strict';
import { chooseFromMenu, expectBets, expectResting, showLadder } from '../market-steps.ts';
import { matchedBets, matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, openSettings, signIn } from '../steps.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;

export const scenarios: Scenario[] = [
  {
    name: 'one-click bets carry the default options, a trailing stop follows and fires, and loss and timed rules cash out',
    movesClock: true,
    async run({ app, markets, exchange, advance }) {
      const market = markets.add({ offers: [AT_THREE, AT_THREE] });
      await signIn(app);
      await openSettings(app);
      await app.tap('one-click');
      await app.tap('default-persistence-PERSIST');
      await app.type('default-stop', '3');
      await app.submit('default-stop');
      await app.tap('default-trailing');
      await app.back();
      await openMarket(app, market);
      await showLadder(app);
      await app.expectLabel('tactic-plain', 'trailing stop 3, keep in play');
      await app.tap('stake-1000');
      await app.tap('ladder-back-305');
      await expectResting(app, 305);
      assert.equal(exchange.bets()[0]?.persistence, 'PERSIST');
      await app.tap('ladder-mine-305');

      await app.tap('ladder-back-300');
      await app.expectLabel('ladder-stop-315', 'Trailing stop at 3.15');
      await eventually(() => assert.deepEqual(matchedBets(exchange, market), ['BACK 101 10 at 3']));
      market.setPrices(0, 288, 290);
      await app.expectLabel('ladder-stop-296', 'Trailing stop at 2.96');
      market.setPrices(0, 294, 296);
      await app.expectText('profit-102', '+£0.14');
      assert.deepEqual(matchedBets(exchange, market), ['BACK 101 10 at 3', 'LAY 101 10.14 at 2.96']);

      const arm = async (type: string, value: string): Promise<void> => {
        await app.tap(`rule-type-${type}`);
        await app.type('rule-value', value);
        await app.tap('rule-add');
        await app.expectText(`rule-${type}`, 'Armed');
      };
      await chooseFromMenu(app, 'open-rules');
      await matchedElsewhere(exchange, market, 1, 'BACK', 1000, 300);
      await app.expectText('market-protection', 'Unguarded');
      await arm('cashOutAtLoss', '2');
      // A gap that hides whether the loss has been reached.
      market.setPrices(1, 300, 2000);
      await eventually(async () => {
        await advance(3000);
        assert.match(String(await app.readTexts('rule-cashOutAtLoss')), /cannot act: the market is too thin/);
      });
      await app.expectText('market-protection', 'Unguarded');
      market.setPrices(1, 395, 400);
      await app.expectGone('rule-cashOutAtLoss');
      await app.expectText('profit-102', '-£2.36');

      await matchedElsewhere(exchange, market, 1, 'BACK', 1000, 500);
      await app.expectText('market-protection', 'Unguarded');
      await arm('cashOutBeforeOff', '600');
      await advance(51 * 60_000);
      await app.expectGone('rule-cashOutBeforeOff');
      await app.expectText('profit-102', '+£0.14');
      await app.tap('sheet-close');

      await app.back();
      await openSettings(app);
      await app.tap('default-fill-or-kill');
      await app.back();
      await openMarket(app, market);
      await app.tap('ladder-back-298');
      await expectBets(exchange, [
        'BACK 1000@305 x',
        'BACK 1000@300 =1000',
        'LAY 1014@315 =1014',
        'BACK 1000@300 =1000',
        'LAY 750@420 =750',
        'BACK 1000@500 =1000',
        'LAY 1250@420 =1250',
        'BACK 1000@298 x',
      ]);
    },
  },
];
