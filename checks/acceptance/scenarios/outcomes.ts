import assert from 'node:assert/strict';
import { SPORT } from '@greenbook/domain';
import type { Driver } from '../driver.ts';
import { confirmSlip, expectBets, fillSlip, openScoreline, placeBet } from '../market-steps.ts';
import { matchedBets, matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, openSettings, openTab, signIn } from '../steps.ts';

const RACE = { event: 'Marlow Downs', sportId: SPORT.horseRacing, runners: 6 };
const at = (back: number, lay: number) => ({ back: [[back, 100_000]], lay: [[lay, 100_000]] }) as const;

async function openHistory(app: Driver): Promise<void> {
  await openSettings(app);
  await app.tap('open-history');
}

export const scenarios: Scenario[] = [
  {
    name: 'an event with a Draw no Bet position is cashed out, drawn, and pays what was said',
    async run({ app, markets, exchange }) {
      const under = markets.add({
        name: 'Over/Under 0.5 Goals',
        marketType: 'OVER_UNDER_05',
        runners: ['Under 0.5', 'Over 0.5'],
        inPlay: true,
      });
      const odds = markets.add({ inPlay: true, offers: [at(248, 250)] });
      const noDraw = markets.add({
        name: 'Draw no Bet',
        marketType: 'DRAW_NO_BET',
        runners: ['Home', 'Away'],
        inPlay: true,
        offers: [at(149, 150)],
      });
      await matchedElsewhere(exchange, under, 0, 'BACK', 1000, 900);
      await matchedElsewhere(exchange, odds, 0, 'BACK', 1000, 300);
      await matchedElsewhere(exchange, noDraw, 0, 'BACK', 10_000, 200);
      const said = '+£33.33, or £0.00 on a draw';
      await signIn(app);
      under.close([1]);

      await openTab(app, 'cash-out');
      await app.expectText(`quote-note-${noDraw.marketId}`, said);
      await app.expectText('total-proviso', 'or +£2.00 on a draw');
      odds.suspend();
      await app.expectText('total-quote', '+£33.33');
      await app.expectVisible({ text: 'If closed, 1 of 2' });
      odds.reopen();
      await app.tap(`position-open-${noDraw.marketId}`);
      await app.expectLabel('market-cash-out', said);
      await app.expectText('grid-footnote', 'Stakes are returned on a draw.');
      await app.tap('cash-out-options');
      await app.expectText('cash-out-share-50', /^Cash out halfLeaves -£33\.33 to \+£66\.66,\s*or £0\.00 on a draw$/);
      await app.tap('sheet-close');

      await openScoreline(app);
      await app.expectText('event-provisos', said);
      await app.tap('cash-out-event');
      await app.expectText(`cash-out-choice-${noDraw.marketId}`, said);
      await app.tap('cash-out-confirm');
      await app.expectText(`cash-out-result-${noDraw.marketId}`, `Achieved ${said}`);
      await app.tap('cash-out-done');
      await app.expectText('cash-out-event', 'Closed +£35.33');
      await app.expectText(`score-market-${under.marketId}`, 'Settled-£10.00');
      await app.expectText('score-chosen', '-£8.00');
      await app.back();
      await app.back();
      await app.expectText(`cash-out-held-${noDraw.marketId}`, /^Closed/);
      await app.expectText(`cash-out-held-${odds.marketId}`, /^Locked in/);

      odds.close([2]);
      noDraw.close('void');
      // The -8.00 of a draw, less commission on the match odds' 2.00.
      await app.expectText('balance', '£991.90');
    },
  },
  {
    name: 'a projected starting price stays whole beside a race card and a profit',
    async run({ app, markets, exchange }) {
      const runners = [{ name: 'Late Post', card: { cloth: '12', draw: '10', jockey: 'A Longsurname' } }, 'Slow Tide'];
      const race = markets.add({ ...RACE, runners, marketType: 'WIN', bspMarket: true, offers: [at(4400, 4600)] });
      race.project(0, 4522);
      await matchedElsewhere(exchange, race, 0, 'BACK', 1000, 4400);
      await signIn(app);
      await openMarket(app, race);
      await app.expectText('profit-101', '+£430.00');
      await app.expectText('sp-101', 'SP ~45.22');
      await app.expectUncut('sp-101');
    },
  },
  {
    name: 'an each-way bet and a starting-price bet go from the slip to History',
    async run({ app, markets, exchange }) {
      const eachWay = markets.add({ ...RACE, kind: 'EACH_WAY_5', numberOfWinners: 3, offers: [at(1100, 1150)] });
      const win = markets.add({ ...RACE, name: '6f Hcap', marketType: 'WIN', bspMarket: true, offers: [at(400, 410)] });
      win.project(0, 404);
      await signIn(app);

      await openMarket(app, eachWay);
      await fillSlip(app, { side: 'back', stake: '600' });
      await app.expectText('slip-problem', 'Each way is two bets. This needs £1,200.00');
      await app.type('slip-stake', '10');
      await app.expectText('slip-terms', '1/5 of the odds, 3 places');
      await app.expectText('slip-confirm', '2 × £10.00');
      assert.deepEqual(await app.readTexts(/^slip-if-/), ['+£120.00', '+£10.00', '-£20.00']);
      await confirmSlip(app);
      await app.expectLabel('placed-101', 'Placed +£10.00, not placed -£20.00');
      eachWay.setPrices(0, 880, 900);
      await app.tap('cash-out-options');
      await app.tap('cash-out-details');
      await app.expectText(
        'cash-out-outcomes',
        /wins\+£120\.00\+£9\.22.*placed\+£10\.00\+£3\.08.*loses-£20\.00\+£3\.08/,
      );
      await app.tap('cash-out-send');
      await eventually(() =>
        assert.deepEqual(matchedBets(exchange, eachWay), ['BACK 101 10 at 11', 'LAY 101 11.54 at 9']),
      );
      await app.back();

      await openMarket(app, win);
      await app.expectText('sp-101', '4.04');
      await fillSlip(app, { side: 'lay', stake: '9' });
      await app.tap('slip-pricing-any');
      await app.expectText('slip-stake-error', 'The least liability at the starting price is £10.00');
      await app.type('slip-stake', '30');
      await app.expectText('slip-sp-notice', 'cannot be cancelled');
      await app.expectAccessible();
      await confirmSlip(app);
      await app.expectText('market-worst', '-£30.00');
      await placeBet(app, { side: 'back', price: '8', stake: '10' });
      await app.back();

      await openTab(app, 'unmatched');
      await app.expectText(/^awaiting-sp-/, 'Liability £30.00. It cannot be cancelled.');
      await app.tap(/^unmatched-edit-/);
      await app.type('cancel-part-size', '9.5');
      await app.tap('cancel-part');
      await app.expectText('cancel-part-size-error', 'Leave at least £1.00');
      await app.type('cancel-part-size', '4');
      await app.tap('cancel-part');
      await app.expectText(/^unmatched-bet-/, '£6.00');
      await app.tap('unmatched-cancel-all');
      await app.expectGone(/^unmatched-bet-/);
      await openTab(app, 'cash-out');
      await app.expectText(`quote-note-${win.marketId}`, 'at the worst SP');
      win.goOff([400]);
      await expectBets(exchange, [
        'BACK 1000@1100 =1000',
        'LAY 1154@940 =1154',
        'LAY 1000@400 =1000',
        'BACK 1000@800 x',
      ]);

      win.close([1]);
      eachWay.close([1], [0, 2]);
      await app.expectText('balance', '£1,012.43');
      await openHistory(app);
      await app.tap(`history-market-${win.marketId}`);
      await app.expectText('history-bet', /LayStarting price£10\.00 at 4\.00.*\+£10\.00/);
      await app.tap('sheet-close');
      await app.tap(`history-market-${eachWay.marketId}`);
      await app.expectText({ id: 'history-bet', index: 0 }, /BackEach way£10\.00 at 11.*\+£10\.00/);
      await app.expectText('history-bets-total', 'Before commission+£3.08');
      await app.tap('sheet-close');
      await app.tap('history-by-trade');
      await app.expectVisible({ text: 'Back £10.00 each way at 11, out at 9.00' });
    },
  },
];
