import assert from 'node:assert/strict';
import {
  chooseFromMenu,
  confirmSlip,
  expectBets,
  expectResting,
  fillSlip,
  oneClickOn,
  placeBet,
  showLadder,
} from '../market-steps.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, openSettings, openTab, signIn } from '../steps.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;

export const scenarios: Scenario[] = [
  {
    name: 'check 7: a one-click back at 3.0 with an offset of 2 lays at 2.96, or at 3.10 with the other direction',
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [AT_THREE, AT_THREE] });
      await signIn(app);
      await openSettings(app);
      await app.tap('one-click');
      await app.type('default-offset', '2');
      await app.submit('default-offset');
      await app.back();
      await openMarket(app, market);
      await showLadder(app);
      await app.expectLabel('tactic-plain', 'offset 2');
      await app.tap('stake-1000');
      await app.tap('ladder-back-300');
      await expectResting(app, 296);
      await expectBets(exchange, ['BACK 1000@300 =1000', 'LAY 1000@296']);
      await app.expectText('market-protection', 'Exit resting');

      await app.back();
      await openTab(app, 'cash-out');
      await app.expectText(`protection-${market.marketId}`, 'Exit resting at the exchange');
      await openTab(app, 'markets');
      await openSettings(app);
      await app.tap('offset-direction-higherLay');
      await app.back();
      await openMarket(app, market);
      await app.tap('runner-102');
      await app.expectChosen('runner-102', true);
      await app.tap('ladder-back-300');
      await expectBets(exchange, ['BACK 1000@300 =1000', 'LAY 1000@296', 'BACK 1000@300 =1000', 'LAY 1000@310 =1000']);
    },
  },
  {
    name: 'a stop is drawn, dragged and kept over a reload, then fires once; a bet whose reply is dropped is never re-sent',
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [AT_THREE] });
      await signIn(app);
      await openMarket(app, market);
      await fillSlip(app, { side: 'back', stake: '10', offset: 2, stop: 1 });
      await app.expectText('slip-stop-warning', 'would fire as soon as the bet matched');
      await app.type('slip-stop', '3');
      await app.expectGone('slip-stop-warning');
      await app.expectText('slip-offset-result', /Lay £10\.00 at 2\.96\s\+£0\.40 if it wins/);
      await app.expectText('slip-stop-result', /Stop at 3\.15\s-£0\.48/);
      await confirmSlip(app);
      await app.expectText('market-protection', 'Guarded');
      await showLadder(app);
      await expectResting(app, 296);
      await app.drag('ladder-stop-315', 'ladder-price-320');
      await app.expectLabel('ladder-stop-320', 'Stop at 3.20');

      await app.relaunch();
      await signIn(app);
      await openMarket(app, market);
      await app.expectVisible('ladder-stop-320');
      await app.expectText('market-protection', 'Guarded');

      market.setPrices(0, 350, 355);
      await app.expectText('profit-102', '-£1.55');
      await app.expectText('toast', /^Stop fired\. /);
      await app.expectGone('ladder-stop-320');
      await app.expectGone('market-protection');
      const closed = ['BACK 1000@300 =1000', 'LAY 1000@296 x', 'LAY 845@380 =845'];
      await expectBets(exchange, closed);

      await oneClickOn(app);
      await app.tap('recentre');
      exchange.stream.refuse();
      exchange.stream.break();
      const lookUps = exchange.inject({ on: 'listCurrentOrders', times: Infinity, hold: true });
      exchange.inject({ on: 'placeOrders', at: 'reply', drop: true });
      await app.tap('ladder-back-370');
      await app.expectLabel('ladder-mine-370', 'unknown');
      await app.expectText('market-state', '1 bet unknown');
      lookUps.release();
      exchange.clearFaults();
      await expectResting(app, 370);
      await expectBets(exchange, [...closed, 'BACK 200@370']);
      assert.equal(exchange.requests('placeOrders').length, 4);
    },
  },
  {
    name: 'a profit target cashes out, a price alert tells, a rule can be removed, and an early off reports its rule missed',
    async run({ app, markets }) {
      const market = markets.add({ offers: [AT_THREE, AT_THREE] });
      await signIn(app);
      await openMarket(app, market);
      await placeBet(app, { side: 'back', stake: '10' });
      await app.expectText('market-protection', 'Unguarded');
      const arm = async (type: string, value: string): Promise<void> => {
        await app.tap(`rule-type-${type}`);
        await app.type('rule-value', value);
        await app.tap('rule-add');
      };

      await chooseFromMenu(app, 'open-rules');
      await arm('cashOutAtProfit', 'lots');
      await app.expectText('rule-value-error', 'Enter a number');
      await arm('cashOutAtProfit', '1,5');
      await app.expectText('rule-cashOutAtProfit', 'Cash out at +£1.50');
      await arm('cashOutAtLoss', '5');
      await app.expectText('rule-cashOutAtLoss', 'Cash out at -£5.00');
      await app.expectText('market-protection', 'Guarded');
      await app.tap('remove-cashOutAtLoss');
      await app.expectGone('rule-cashOutAtLoss');
      await app.tap('rule-type-priceAlert');
      await app.type('rule-price', '2.8');
      await app.tap('rule-add');
      await app.expectText('rule-priceAlert', 'Home trades at or below 2.80');
      await app.expectAccessible();

      market.trade(0, 280, 1000);
      await app.expectText('toast', 'Home has traded at or below 2.80');
      market.setPrices(0, 248, 250);
      await app.expectText('profit-102', '+£2.00');
      await app.expectGone('rule-cashOutAtProfit');
      await app.tap('sheet-close');

      await placeBet(app, { runner: 102, side: 'back', stake: '10' });
      await chooseFromMenu(app, 'open-rules');
      await arm('cashOutBeforeOff', '30');
      await app.expectText('rule-cashOutBeforeOff', 'Armed');
      market.turnInPlay();
      await app.expectText('rule-cashOutBeforeOff', 'Missed');
    },
  },
];
