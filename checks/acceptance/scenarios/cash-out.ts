import assert from 'node:assert/strict';
import { range } from 'remeda';
import { betElsewhere, matchedBets, matchedElsewhere, unmatchedCount } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openTab, signIn } from '../steps.ts';

export const scenarios: Scenario[] = [
  {
    name: 'a back of 10 at 3.0 cashes out at 2.5 for 2.00 on every runner, a voided hedge opens it again, and places and handicaps close in their own terms',
    async run({ app, markets, exchange }) {
      const market = markets.add();
      const id = market.marketId;
      await matchedElsewhere(exchange, market, 0, 'BACK', 1000, 300);
      await betElsewhere(exchange, market, 0, 'LAY', 1000, 200);
      market.setOffers(0, { lay: [[250, 600]] });
      await signIn(app);
      await openTab(app, 'cash-out');
      await app.expectText(`cash-out-${id}`, 'Cash out 50%');
      await app.expectText(`quote-note-${id}`, 'Thin market: leaves -£4.00 to +£11.00');
      await app.expectText('total-quote', '-£4.00');
      market.suspend();
      await app.expectText('total-quote', 'No quote');
      market.reopen();

      market.setPrices(0, 248, 250);
      await app.expectText(`cash-out-${id}`, '+£2.00');
      await app.expectText(`worst-case-${id}`, '-£10.00');
      await app.expectText(`quote-note-${id}`, '+£1.90 after commission');
      await app.tap(`cash-out-${id}`);
      await app.expectText(`receipt-${id}`, /^ClosedQuoted \+£2\.00Achieved \+£2\.00/);
      await app.expectText(`outcomes-${id}`, 'Home+£2.00Away+£2.00The Draw+£2.00');
      assert.deepEqual(matchedBets(exchange, market), ['BACK 101 10 at 3', 'LAY 101 12 at 2.5']);
      assert.equal(unmatchedCount(exchange), 0);
      await app.expectAccessible();

      exchange.paper.voidBet(exchange.paper.orders().at(-1)?.betId ?? '');
      await app.expectText(`outcomes-${id}`, 'Home+£20.00Away-£10.00The Draw-£10.00');

      market.setPrices(0, 258, 260);
      await matchedElsewhere(exchange, market, 0, 'LAY', 1200, 260);
      // No one valid stake levels +0.80 / +2.00, and two do.
      await app.expectText(`cash-out-${id}`, /^Cash out\+£1\.52$/);
      await app.tap(`cash-out-${id}`);
      await app.expectText(`receipt-${id}`, /^ClosedQuoted \+£1\.52Achieved \+£1\.52/);

      const places = markets.add({ name: 'To Be Placed', marketType: 'PLACE', runners: 8, numberOfWinners: 3 });
      const handicap = markets.add({ kind: 'HANDICAP' });
      await matchedElsewhere(exchange, places, 1, 'BACK', 1000, 300);
      await matchedElsewhere(exchange, handicap, 2, 'BACK', 1000, 300);
      places.setPrices(1, 248, 250);
      handicap.setPrices(2, 248, 250);
      await app.expectText(`outcomes-${places.marketId}`, 'Runner 2 placed+£20.00Runner 2 not placed-£10.00');
      await app.expectText(`outcomes-${handicap.marketId}`, 'Draw / Away-£10.00Home by 1£0.00Home by 2++£20.00');
      await app.expectText(`quote-note-${handicap.marketId}`, '£0.00 to +£2.00, by the final margin');
      await app.tap(`cash-out-${handicap.marketId}`);
      await app.expectText(`outcomes-${handicap.marketId}`, 'Draw / Away+£2.00Home by 1£0.00Home by 2++£2.00');
      await app.tap(`position-open-${places.marketId}`);
      await app.expectText('profit-102', 'Placed +£20.00');
      await app.expectText('loss-102', 'Not -£10.00');
      await app.tap('market-cash-out');
      await app.expectText('loss-102', 'Not +£2.00');
      assert.deepEqual(matchedBets(exchange, places), ['BACK 102 10 at 3', 'LAY 102 12 at 2.5']);
    },
  },
  {
    name: 'half of one runner is cashed out, then Cash out all goes on past a suspended market and leaves a worse line',
    async run({ app, markets, exchange }) {
      const suspended = markets.add({ event: 'Alder v Birch' });
      const open = markets.add({ event: 'Cedar v Damson' });
      const line = markets.add({ kind: 'LINE', event: 'Elm v Fir' });
      await matchedElsewhere(exchange, suspended, 0, 'BACK', 1000, 300);
      await matchedElsewhere(exchange, open, 0, 'BACK', 1000, 300);
      await matchedElsewhere(exchange, open, 1, 'LAY', 1000, 400);
      await matchedElsewhere(exchange, line, 0, 'LAY', 1000, 23_350);
      open.setPrices(0, 248, 250);
      open.setPrices(1, 500, 510);
      line.setPrices(0, 23_050, 23_150);
      suspended.setPrices(0, 248, 250);
      suspended.suspend();
      await signIn(app);
      await openTab(app, 'cash-out');
      await app.expectText(`cash-out-held-${suspended.marketId}`, 'Suspended');
      await app.expectVisible({ text: 'If closed, 1 of 3' });
      await app.expectText('total-quote', '+£4.00');

      await app.tap(`cash-out-options-${open.marketId}`);
      await app.drag('cash-out-slider', { dx: -400 });
      await app.expectText('cash-out-percent', /^5%$/);
      await app.tap('cash-out-runner-102:0');
      await app.tap('cash-out-share-50');
      await app.expectText('cash-out-legs', /BackAway£4\.00 at 5\.00$/);
      await app.tap('cash-out-send');
      await app.expectVisible(`receipt-${open.marketId}`);
      assert.deepEqual(matchedBets(exchange, open).slice(2), ['BACK 102 4 at 5']);

      await app.tap('cash-out-all');
      await app.expectChosen(`cash-out-choice-${line.marketId}`, false);
      await app.expectText(`cash-out-choice-${line.marketId}`, 'from a loss of £10.00 to a loss of £20.00');
      await app.expectText('cash-out-chosen-total', '+£4.00');
      await app.tap('cash-out-confirm');
      await app.expectText(`cash-out-result-${suspended.marketId}`, /^Not closed.*suspended/);
      await app.expectText(`cash-out-result-${open.marketId}`, /^ClosedQuoted \+£4\.00Achieved \+£4\.00/);
      await app.expectText('cash-out-results', '1 of 2 markets closed');
      await app.tap('cash-out-done');
      assert.equal(matchedBets(exchange, line).length, 1);

      await app.tap(`cash-out-${line.marketId}`);
      await app.expectText('cash-out-outcomes', '231 to 233-£10.00-£20.00');
      await app.expectText('cash-out-send', 'Cash out anyway');
      await app.tap('cash-out-send');
      await eventually(() => assert.deepEqual(matchedBets(exchange, line).slice(1), ['BACK 101 10 at 230.5']));
    },
  },
  {
    name: 'Cash out all draws only some of 40 markets, closes them all, and lists the one that stays open first',
    async run({ app, markets, exchange }) {
      const all = range(1, 41).map((n) => markets.add({ event: `Match ${n}`, startTime: Date.now() + n * 600_000 }));
      for (const market of all) {
        await matchedElsewhere(exchange, market, 0, 'BACK', 1000, 300);
        market.setPrices(0, 248, 250);
      }
      all.at(-1)?.suspend();
      await signIn(app);
      await openTab(app, 'cash-out');
      await app.expectText('total-quote', '+£78.00');
      // Its row is far below the view.
      all[35]?.setPrices(0, 199, 200);
      await app.expectText('total-quote', '+£81.00');
      all[35]?.setPrices(0, 248, 250);
      await app.expectText('total-quote', '+£78.00');
      await app.tap('cash-out-all');
      await app.expectText('cash-out-chosen-total', '+£78.00');
      assert.ok((await app.readTexts(/^cash-out-choice-/)).length < 35);
      await app.tap('cash-out-confirm');
      await app.expectText('cash-out-results', '39 of 40 markets closed');
      await app.expectText({ id: /^cash-out-result-/, index: 0 }, /^Not closed.*suspended/);
    },
  },
];
