import assert from 'node:assert/strict';
import type { ScriptedMarket } from '@greenbook/simulator';
import type { Driver } from '../driver.ts';
import { chooseFromMenu, expectResting, openDutch, placeBet, showLadder } from '../market-steps.ts';
import { betElsewhere, matchedBets, matchedElsewhere, unmatchedCount } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, openSettings, openTab, setLimit, signIn } from '../steps.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;

async function showHedges(app: Driver): Promise<void> {
  await showLadder(app);
  await chooseFromMenu(app, 'column-hedge');
  await app.tap('sheet-close');
}

async function switchTo(app: Driver, market: ScriptedMarket): Promise<void> {
  await app.back();
  await openMarket(app, market);
}

export const scenarios: Scenario[] = [
  {
    name: 'every cash-out control is held to the figure that was touched, and a missed close is sized afresh when moved',
    async run({ app, markets, exchange }) {
      const market = markets.add();
      const id = market.marketId;
      await matchedElsewhere(exchange, market, 0, 'BACK', 1000, 300);
      await signIn(app);

      /** Touches the control at +2.00, and lets go once the same screen shows -5.00. */
      const touchThenJump = async (control: string, figure: string): Promise<void> => {
        market.setPrices(0, 248, 250);
        await app.expectText(figure, '+£2.00');
        await app.touchDown(control);
        market.setPrices(0, 590, 600);
        await app.expectText(figure, '-£5.00');
        await app.touchUp();
      };
      await openTab(app, 'cash-out');
      await touchThenJump(`cash-out-${id}`, `cash-out-${id}`);
      await app.expectText(`receipt-${id}`, /^Not closedQuoted \+£2\.00.*£5\.00/);

      await app.tap('cash-out-all');
      await touchThenJump('cash-out-confirm', 'cash-out-chosen-total');
      await app.expectText(`cash-out-result-${id}`, /^Not closedQuoted \+£2\.00/);
      await app.tap('cash-out-done');

      await app.tap(`cash-out-options-${id}`);
      market.setOffers(0, { back: [], lay: [[1000, 100_000]] });
      await app.tap('cash-out-share-25');
      await app.expectText('cash-out-send', 'Too small to close');
      market.setOffers(0, { lay: [[800, 100_000]] });
      await app.expectText('cash-out-send', 'Cash out 27%');
      await app.tap('cash-out-share-100');
      await touchThenJump('cash-out-send', 'cash-out-quote');
      await app.expectGone('cash-out-sheet');

      await app.tap(`position-open-${id}`);
      await touchThenJump('market-cash-out', 'market-cash-out');
      await app.expectText('toast', /Not closed.*£5\.00/);
      await app.tap('toast-dismiss');

      // A goal, and the market reopens at the very same price.
      market.setPrices(0, 248, 250);
      await app.expectText('market-cash-out', '+£2.00');
      await app.touchDown('market-cash-out');
      market.goal();
      market.reopen();
      market.setPrices(1, 500, 510);
      await app.expectLabel('grid-102-back-0', 'at 5.00');
      await app.expectEnabled('market-cash-out');
      await app.touchUp();
      assert.equal(exchange.requests('placeOrders').length, 0);

      // The price goes while the bet is on its way.
      const call = exchange.inject({ on: 'placeOrders', hold: true });
      await app.tap('market-cash-out');
      await eventually(() => assert.equal(call.hits, 1));
      market.setPrices(0, 395, 400);
      call.release();
      await app.expectText('toast', 'unmatched');
      await app.back();
      await app.expectText(`receipt-${id}`, /^WaitingQuoted \+£2\.00/);
      await openTab(app, 'unmatched');
      await app.tap(/^unmatched-edit-/);
      await app.tap('move-best');
      await app.expectText('move-note', 'its stake follows the price');
      await app.tap('move-send');
      await openTab(app, 'cash-out');
      await app.expectText(`outcomes-${id}`, 'Home-£2.50Away-£2.50The Draw-£2.50');
      assert.deepEqual(matchedBets(exchange, market), ['BACK 101 10 at 3', 'LAY 101 7.5 at 4']);

      await matchedElsewhere(exchange, market, 0, 'BACK', 1000, 400);
      await app.expectText(`protection-${id}`, 'Unguarded');
      await app.expectGone(`receipt-${id}`);

      // Level, with a lay that could still match.
      await app.tap(`cash-out-${id}`);
      await app.expectText(`cash-out-held-${id}`, 'Locked in');
      await betElsewhere(exchange, market, 0, 'LAY', 5000, 200);
      await app.expectText(`quote-note-${id}`, '1 unmatched bet could still match');
      const other = markets.add({ event: 'Cedar v Damson' });
      await betElsewhere(exchange, other, 0, 'BACK', 500, 900);
      await app.expectText('tab-unmatched', '2');
      await app.tap('cash-out-all');
      for (const each of [id, other.marketId])
        await app.expectText(`cash-out-choice-${each}`, 'Cancels 1 unmatched bet');
      await app.tap('cash-out-confirm');
      await app.expectText('cash-out-results', '2 of 2 markets closed');
      assert.equal(unmatchedCount(exchange), 0);
    },
  },
  {
    name: 'a hedge clears our own bets, never reverses a position, and is sized for the price that it gets',
    async run({ app, markets, exchange }) {
      const partly = markets.add({ event: 'Alder v Birch', offers: [{ back: [[300, 400]], lay: [[305, 100_000]] }] });
      const offset = markets.add({ event: 'Cedar v Damson', offers: [AT_THREE] });
      const resting = markets.add({ event: 'Elm v Fir', offers: [AT_THREE] });
      await signIn(app);

      await openMarket(app, offset);
      await placeBet(app, { side: 'back', stake: '10', offset: 2 });
      await showHedges(app);
      await expectResting(app, 296);
      await app.touchDown('ladder-hedge-310');
      exchange.paper.fillBet(exchange.bets().at(-1)?.betId ?? '');
      await app.expectText('market-worst', '£0.00');
      await app.touchUp();
      await app.tap('cash-out-options');
      await app.expectVisible('market-receipt');
      await app.tap('sheet-close');
      assert.deepEqual(matchedBets(exchange, offset), ['BACK 101 10 at 3', 'LAY 101 10 at 2.96']);

      await betElsewhere(exchange, partly, 0, 'BACK', 1000, 300);
      await switchTo(app, partly);
      await app.expectLabel('ladder-hedge-300', '£0.00');
      await app.tap('ladder-hedge-300');
      await app.expectLabel('ladder-mine-300', 'Cancel unmatched Lay £4.00');
      assert.deepEqual(matchedBets(exchange, partly), ['BACK 101 4 at 3']);
      assert.equal(unmatchedCount(exchange), 1);
      exchange.paper.fillBet(exchange.bets().at(-1)?.betId ?? '');
      await app.expectText('market-cash-out', '–');

      await matchedElsewhere(exchange, resting, 0, 'BACK', 1000, 300);
      await betElsewhere(exchange, resting, 0, 'LAY', 1000, 296);
      await switchTo(app, resting);
      await expectResting(app, 296);
      await app.tap('ladder-hedge-298');
      await expectResting(app, 298);
      assert.equal(unmatchedCount(exchange), 1);

      // With the market far below, the same cell is well through it, and asks first.
      resting.setOffers(0, { back: [[248, 100_000]], lay: [] });
      await app.tap('ladder-mine-298');
      await eventually(() => assert.equal(unmatchedCount(exchange), 0));
      await betElsewhere(exchange, resting, 0, 'LAY', 1000, 200);
      resting.setPrices(0, 248, 250);
      await app.expectText('market-cash-out', '+£2.00');
      await app.tap('ladder-hedge-305');
      await app.expectText('slip-reason', 'ticks through');
      await app.expectText('slip-size', '£12.00');
      await app.type('slip-price', '0');
      await app.expectDisabled('slip-confirm');
      await app.type('slip-price', '2.4');
      await app.expectText('slip-size', '£12.50');
      await app.type('slip-price', '2.6');
      await app.expectText('slip-result', '+£2.00');
      await app.tap('slip-confirm');
      await eventually(() => assert.deepEqual(matchedBets(exchange, resting).slice(1), ['LAY 101 12 at 2.5']));
      assert.equal(unmatchedCount(exchange), 0);

      // A drag is held to the one-click limit of 100.
      resting.setPrices(0, 345, 350);
      await betElsewhere(exchange, resting, 0, 'LAY', 4900, 300);
      await expectResting(app, 300);
      await app.drag('ladder-mine-300', 'ladder-back-310');
      await app.expectText('toast', /Not moved.*£102\.90/);
      assert.equal(exchange.requests('replaceOrders').length, 0);
    },
  },
  {
    name: 'a timed rule says why it cannot act and offers a fair price, and limits and Halt refuse new risk but no close',
    movesClock: true,
    async run({ app, markets, exchange, advance }) {
      const race = markets.add({ event: 'Alder v Birch', offers: [AT_THREE] });
      const wide = { back: [[200, 100_000]], lay: [[230, 100_000]] } as const;
      const pair = markets.add({ event: 'Cedar v Damson', runners: 2, offers: [wide, wide] });
      await matchedElsewhere(exchange, race, 0, 'BACK', 10_000, 300);
      await signIn(app);
      await openMarket(app, race);
      await chooseFromMenu(app, 'open-rules');
      await app.tap('rule-type-cashOutBeforeOff');
      await app.type('rule-value', '1800');
      await app.tap('rule-add');
      await app.expectText('rule-cashOutBeforeOff', 'Armed');
      await app.expectText('market-protection', 'Guarded');

      race.suspend();
      race.setPrices(0, 280, 600);
      await advance(31 * 60_000);
      await app.expectText('rule-cashOutBeforeOff', 'cannot act: the market is suspended');
      await app.tap('sheet-close');
      await app.expectText('market-protection', 'Unguarded');
      await eventually(async () => {
        await advance(4000);
        assert.match(String(await app.readTexts('toast')), /suspended/);
      });

      race.reopen();
      await eventually(async () => {
        await advance(1000);
        assert.equal(unmatchedCount(exchange), 1);
      });
      assert.ok((exchange.bets().at(-1)?.price ?? 0) <= 330, 'The closing bet is offered near the fair price.');
      assert.deepEqual(matchedBets(exchange, race), ['BACK 101 100 at 3']);
      race.setPrices(0, 300, 305);
      await eventually(async () => {
        await advance(1000);
        assert.equal(unmatchedCount(exchange), 0);
      });
      await app.expectText('market-cash-out', '–');
      await app.back();

      await openSettings(app);
      await setLimit(app, 'market-cap', '20');
      await app.back();
      await openMarket(app, pair);
      await openDutch(app);
      await app.tap('dutch-all');
      await app.tap('dutch-price-102:0');
      await app.type('dutch-own-price', '2.2');
      await app.type('dutch-amount', '764');
      await app.expectText('dutch-problem', /£400\.\d\d.*£20\.00/);
      await app.expectDisabled('dutch-place');
      await app.back();
      await app.back();

      await matchedElsewhere(exchange, pair, 0, 'BACK', 1000, 230);
      await openSettings(app);
      await setLimit(app, 'account-cap', '15');
      await app.back();
      await openMarket(app, pair);
      await app.tap('grid-101-back-0');
      await app.type('slip-stake', '8');
      await app.expectText('slip-problem', '£15.00');
      await app.tap('sheet-close');
      await app.back();

      await openSettings(app);
      await app.tap('halt');
      await app.back();
      await app.expectVisible('halted-banner');
      await openMarket(app, pair);
      await app.tap('grid-101-back-0');
      await app.expectText('slip-problem', /halted/i);
      await app.tap('sheet-close');
      await app.tap('market-cash-out');
      await eventually(() => assert.deepEqual(matchedBets(exchange, pair).slice(1), ['BACK 102 11.5 at 2']));
    },
  },
];
