import assert from 'node:assert/strict';
import { SPORT } from '@greenbook/domain';
import {
  chooseFromMenu,
  confirmSlip,
  expectBets,
  fillSlip,
  oneClickOn,
  placeBet,
  showLadder,
} from '../market-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, signIn } from '../steps.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;

/** Home from -4 to +4 in quarters, each with its Away: 66 rows. */
const HANDICAPS = Array.from({ length: 33 }, (_, line) => line / 4 - 4).flatMap((handicap) => [
  { selectionId: 101, name: 'Home', handicap },
  { selectionId: 102, name: 'Away', handicap: 0 - handicap },
]);

export const scenarios: Scenario[] = [
  {
    name: 'a bet rests, matches and changes the profit figures, another is cancelled, and the grid follows the market to its result',
    async run({ app, markets, exchange }) {
      const market = markets.add({ runners: ['Home', 'Away', 'The Draw', 'Scratched'], offers: [AT_THREE, AT_THREE] });
      await signIn(app);
      await openMarket(app, market);
      await app.expectLabel('grid-101-back-0', 'Back Home, at 3.00, 1000 on offer');
      await placeBet(app, { side: 'back', price: '3.2', stake: '10' });
      await expectBets(exchange, ['BACK 1000@320']);
      await app.expectGone('profit-101');

      market.setPrices(0, 320, 325);
      await app.expectText('profit-101', '+£22.00');
      await app.expectText('profit-102', '-£10.00');
      await app.expectText('market-protection', 'Unguarded');
      await app.expectText('market-worst', '-£10.00');

      await placeBet(app, { runner: 102, side: 'lay', price: '2', stake: '5' });
      await app.expectText('market-worst', '-£15.00');
      await expectBets(exchange, ['BACK 1000@320 =1000', 'LAY 500@200']);
      await app.expectLabel('grid-102-back-1', 'at 2.00, 5 on offer');
      await app.tap('cancel-all');
      await expectBets(exchange, ['BACK 1000@320 =1000', 'LAY 500@200 x']);

      await fillSlip(app, { side: 'back', stake: '2' });
      market.goal();
      await app.expectText('slip-problem', /suspended/i);
      await app.expectDisabled('slip-confirm');
      await app.tap('sheet-close');
      await app.expectText('market-state', 'Suspended');
      await app.expectDisabled('grid-101-back-0');

      market.removeRunner(3);
      await app.expectText('grid-row-104', 'Non-runner');
      market.close([0]);
      await app.expectText('market-state', 'Closed');
      await app.expectText('grid-row-101', 'Winner');
      await app.expectText('grid-row-102', 'Lost');
    },
  },
  {
    name: 'check 3: the slip snaps 2.03 and steps by 0.02, reads stakes as they are meant, and shows the liability in every mode',
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [AT_THREE], bspMarket: true });
      await signIn(app);
      await openMarket(app, market);
      await fillSlip(app, { side: 'back', price: '2.03', stake: '10' });
      await app.submit('slip-price');
      await app.expectValue('slip-price', '2.04');
      await app.tap('slip-price-up');
      await app.expectValue('slip-price', '2.06');
      await app.tap('slip-side-LAY');
      await app.type('slip-price', '2.03');
      await app.submit('slip-price');
      await app.expectValue('slip-price', '2.02');
      await app.tap('slip-price-down');
      await app.expectValue('slip-price', '2.00');

      for (const [typed, read] of [
        ['2,5', '£2.50'],
        [' 10 ', '£10.00'],
        ['£12', '£12.00'],
        ['1,000', '£1,000.00'],
      ] as const) {
        await app.type('slip-stake', typed);
        await app.expectText('slip-size', read);
      }
      for (const [typed, said] of [
        ['abc', 'Enter a number'],
        ['-5', 'negative'],
        ['1.005', 'two decimal places'],
        ['0.5', 'Below minimum stake'],
        ['', 'Enter an amount'],
      ] as const) {
        await app.type('slip-stake', typed);
        await app.expectText('slip-stake-error', said);
        await app.expectDisabled('slip-confirm');
      }
      await app.tap('slip-preset-1000');
      await app.expectValue('slip-stake', '10');
      await app.type('slip-offset', '51');
      await app.expectText('slip-offset-error', '0 to 50');
      await app.type('slip-offset', '');

      await app.type('slip-price', '2.5');
      await app.expectText('slip-liability', '£15.00');
      await app.tap('slip-mode-liabilityFixed');
      await app.expectText('slip-size', '£6.66');
      await app.expectText('slip-liability', '£9.99');
      await app.tap('slip-mode-percentBalance');
      await app.expectValue('slip-stake', '');
      await app.type('slip-stake', '3');
      await app.expectText('slip-liability', '£30.00');
      await app.tap('slip-option-MARKET_ON_CLOSE');
      await confirmSlip(app);
      await expectBets(exchange, ['LAY 2000@250']);
      assert.equal(exchange.bets()[0]?.persistence, 'MARKET_ON_CLOSE');

      market.turnInPlay();
      await app.expectText('market-state', 'In play');
      await fillSlip(app, { side: 'back', price: '4', stake: '5' });
      await app.expectVisible('slip-option-PERSIST');
      await app.expectText('slip', 'It lapses at a goal');
      await app.expectGone('slip-option-MARKET_ON_CLOSE');
      await app.tap('slip-option-FILL_OR_KILL');
      await confirmSlip(app);
      await eventually(() => assert.equal(exchange.bets()[1]?.sizeCancelled, 500));
    },
  },
  {
    name: 'on a delayed key a one-click bet opens the slip, which refuses a stop and places the bet without one',
    exchange: { delayedAppKeys: ['delayed-key'] },
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [AT_THREE] });
      await signIn(app, { appKey: 'delayed-key' });
      await openMarket(app, market);
      await app.expectText('market-state', 'Delayed prices');
      await showLadder(app);
      await oneClickOn(app);
      await app.tap('ladder-back-300');
      await app.expectText('slip-reason', 'delayed, and the bet is real');
      assert.equal(exchange.requests('placeOrders').length, 0);
      await app.tap('slip-stop-up');
      await app.expectText('slip-problem', 'cannot be armed on delayed prices');
      await app.expectDisabled('slip-confirm');
      await app.tap('slip-stop-down');
      await confirmSlip(app);
      await expectBets(exchange, ['BACK 200@300 =200']);
    },
  },
  {
    name: 'a handicap opens at its main line and is sent with the bet, a line shows its bands before the tap, each way with no terms is view only, and the other correct scores can be told apart',
    async run({ app, markets, exchange }) {
      const handicap = markets.add({ kind: 'HANDICAP', runners: HANDICAPS });
      handicap.setPrices(0, 900, 1200);
      handicap.setPrices(42, 198, 201);
      const line = markets.add({
        kind: 'LINE',
        sportId: SPORT.soccer,
        offers: [{ back: [[23_350, 10_000]], lay: [[23_550, 10_000]] }],
      });
      const eachWay = markets.add({ kind: 'UNSUPPORTED', sportId: SPORT.soccer, offers: [AT_THREE] });
      const scores = markets.add({ runners: ['0 - 0', '0 - 1', '1 - 0', 'Any Other Home Win', 'Any Other Away Win'] });
      await signIn(app);

      await openMarket(app, handicap);
      await app.expectVisible('grid-row-101@1.25');
      await app.expectGone('grid-row-101@-4');
      await placeBet(app, { runner: '101@1.25', side: 'back', stake: '10' });
      await expectBets(exchange, ['BACK 1000@198 =1000']);
      assert.equal(exchange.bets()[0]?.handicap, 1.25);
      await app.expectText('profit-bands', /-£10\.00\s*Away by 2\+\s*\+£4\.90\s*Away by 1\s*\+£9\.80\s*Home \/ Draw/);
      await app.expectText('profit-101@1.25', 'Wins +£9.80');
      await app.expectText('loss-101@1.25', 'Loses -£10.00');
      await app.back();

      await openMarket(app, line);
      await app.expectText('ladder-heads', /Under.*Over/s);
      await app.expectLabel('ladder-lay-23550', 'Over at 235.5');
      await oneClickOn(app);
      await app.tap('stake-1000');
      await app.expectText('risk-lay', '£10.00');
      await app.tap('ladder-back-23350');
      await app.expectText('profit-bands', /\+£10\.00\s*233 or fewer\s*-£10\.00\s*234 or more/);
      await app.touchDown('ladder-lay-23550');
      await app.expectText('profit-bands', /Over 235\.5 for £10\.00.*-£20\.00\s*234 to 235/s);
      await app.touchMove({ dx: -35 });
      await app.expectText('profit-bands', 'before commission');
      await app.touchUp();
      await app.tap('market-cash-out');
      await app.expectText('cash-out-caveat', /worst case from .*£10\.00 to .*£20\.00/);
      await app.tap('sheet-close');
      await expectBets(exchange, ['BACK 1000@198 =1000', 'BACK 1000@23350 =1000']);
      await app.back();

      await openMarket(app, eachWay);
      await app.expectText('market-state', 'its place terms are missing');
      await app.expectDisabled('grid-101-back-0');
      await showLadder(app);
      await app.expectDisabled('ladder-back-300');
      await app.tap('ladder-back-300', { force: true });
      await chooseFromMenu(app, 'sheet-close');
      assert.equal(exchange.requests('placeOrders').length, 2);
      await app.tap(`related-${scores.marketId}`);
      await app.expectText('runner-105', /^Away/);
    },
  },
];
