import assert from 'node:assert/strict';
import { SPORT } from '@greenbook/domain';
import { range } from 'remeda';
import type { Driver } from '../driver.ts';
import { chooseFromMenu, expectResting, placeBet, showLadder } from '../market-steps.ts';
import { matchedBets, matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, openSettings, signIn } from '../steps.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;
const MINUTE = 60_000;

async function gesturesTo(app: Driver, act: () => Promise<void>): Promise<number> {
  const before = app.gestures;
  await act();
  return app.gestures - before;
}

export const scenarios: Scenario[] = [
  {
    name: 'the watch list shows nine markets and reaches my runner in two taps, and news of another market opens it in one',
    safeArea: { top: 47, bottom: 34 },
    async run({ app, markets, exchange }) {
      const held = range(1, 9).map((n) =>
        markets.add({ event: `Match ${n}`, startTime: Date.now() + (n + 5) * MINUTE, offers: [AT_THREE, AT_THREE] }),
      );
      const [first, second] = held;
      assert.ok(first && second);
      const goals = markets.add({ event: 'Match 1', name: 'Over/Under 2.5 Goals', runners: 2, offers: [AT_THREE] });
      for (const market of held) await matchedElsewhere(exchange, market, 1, 'BACK', 1000, 300);
      second.trade(1, 300, 200);
      await signIn(app);
      await openMarket(app, goals);
      await showLadder(app);
      await app.expectText(`related-${first.marketId}`, '-£0.17');

      await app.tap('title');
      await app.tap('watch-pin');
      await app.tap('toast-dismiss');
      for (const { marketId } of [...held, goals]) {
        await app.expectInView(`watch-row-${marketId}`);
        await app.expectText(`watch-prices-${marketId}`, '3.00 3.05');
      }
      second.trade(1, 250, 200, { back: [[248, 100_000]], lay: [[250, 100_000]] });
      await app.expectText(`watch-move-${second.marketId}`, '↓25');
      await app.expectText(`watch-figure-${second.marketId}`, '+£2.00');
      await app.expectText(`watch-row-${second.marketId}`, /Match 2\dmAway/);
      await app.expectAccessible();
      await app.back();

      const taps = await gesturesTo(app, async () => {
        await app.tap('title');
        await app.tap(`watch-row-${second.marketId}`);
        await app.expectLabel('ladder-back-248', 'Back at 2.48');
      });
      assert.equal(taps, 2);
      await app.expectText('market-cash-out', '+£2.00');

      first.goal();
      await app.expectText('toast', 'Goal: Match 1');
      first.setPrices(1, 149, 150);
      first.reopen();
      await app.expectText('toast', 'Reopened, cashing out at a profit of £10.00');
      await app.tap('toast-open');
      await app.expectText('market-cash-out', '+£10.00');
      await app.back();
      await app.expectVisible('tab-markets');
    },
  },
  {
    name: "one setting greens each race with no taps, and the day's profit and trades follow",
    movesClock: true,
    async run({ app, markets, exchange, advance }) {
      const [first, second] = [10, 20].map((minutes) =>
        markets.add({
          sportId: SPORT.horseRacing,
          marketType: 'WIN',
          event: 'Larkhill',
          runners: 4,
          startTime: Date.now() + minutes * MINUTE,
          offers: [AT_THREE],
        }),
      );
      assert.ok(first && second);
      await signIn(app);
      await openSettings(app);
      await app.type('green-races', '30');
      await app.submit('green-races');
      await app.back();
      await app.tap(`sport-${SPORT.horseRacing}`);
      await openMarket(app, first);
      await placeBet(app, { side: 'back', stake: '10' });
      await app.expectText('market-protection', 'Guarded');
      await chooseFromMenu(app, 'open-rules');
      await app.expectText('rule-cashOutBeforeOff', '30 seconds before the off, as in every race');
      await app.tap('sheet-close');
      await app.tap('next-race');
      await app.expectGone('market-protection');
      await placeBet(app, { side: 'back', stake: '10' });
      await app.expectText('market-protection', 'Guarded');
      first.setPrices(0, 248, 250);
      second.setPrices(0, 395, 400);

      const taps = await gesturesTo(app, async () => {
        for (const [race, closing] of [
          [first, 'LAY 101 12 at 2.5'],
          [second, 'LAY 101 7.5 at 4'],
        ] as const) {
          await advance(race.market.startTime - 29_000 - exchange.clock.now());
          await eventually(async () => {
            await advance(100);
            assert.deepEqual(matchedBets(exchange, race), ['BACK 101 10 at 3', closing]);
          });
        }
        first.close([1]);
        await app.expectText('today', '+£1.90');
      });
      assert.equal(taps, 0);

      second.turnInPlay();
      await app.expectText('market-state', 'In play');
      await placeBet(app, { side: 'back', stake: '10', offset: 2 });
      await showLadder(app);
      await expectResting(app, 385);
      exchange.paper.fillBet(exchange.bets().at(-1)?.betId ?? '');
      await app.expectText('market-worst', '-£2.50');
      second.close([0]);
      await app.expectText('today', '+£0.40');

      await app.back();
      await openSettings(app);
      await app.tap('open-history');
      await app.tap('history-by-trade');
      await app.expectText(
        'trade-record',
        'Trades21Strike rate50%100%Average win+£2.00+£1.00Average loss-£2.50–Profit-£0.50+£1.00',
      );
      await app.expectText(
        { id: 'history-trade', index: 0 },
        /£10\.00 at 3\.95, out at 3\.85\+2 ticks · \d+s · Offset · In play/,
      );
      await app.expectText({ id: 'history-trade', index: 2 }, /\+25 ticks · 9m · Cashed out\+£2\.00$/);
      await app.expectAccessible();
    },
  },
];
