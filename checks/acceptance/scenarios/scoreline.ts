import assert from 'node:assert/strict';
import { openScoreline } from '../market-steps.ts';
import { matchedBets, matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, signIn } from '../steps.ts';

export const scenarios: Scenario[] = [
  {
    name: 'the grid adds up a match’s positions by final score, and one cash-out levels it',
    async run({ app, markets, exchange }) {
      const matchOdds = markets.add();
      const goals = markets.add({
        name: 'Over/Under 2.5 Goals',
        marketType: 'OVER_UNDER_25',
        runners: ['Under 2.5 Goals', 'Over 2.5 Goals'],
      });
      const halfTime = markets.add({ name: 'Half Time', marketType: 'HALF_TIME' });
      const otherMatch = markets.add({ event: 'Cedar v Damson' });
      for (const market of [matchOdds, goals, halfTime, otherMatch]) {
        await matchedElsewhere(exchange, market, 0, 'BACK', 1000, 300);
        market.setPrices(0, 248, 250);
      }
      await signIn(app);
      await openMarket(app, matchOdds);
      await openScoreline(app);
      await app.expectLabel('score-1-0', '1-0, +£40.00');
      await app.expectLabel('score-2-1', '2-1, +£10.00');
      await app.expectLabel('score-6-6', '6-6, -£20.00');
      await app.tap('score-2-1');
      await app.tap('score-basis-net');
      await app.expectText('score-chosen', 'If it ends 2-1+£9.00');
      await app.expectText(`score-market-${goals.marketId}`, '-£10.00');
      await app.expectText(`score-other-${halfTime.marketId}`, '-£10.00 to +£20.00');

      await app.expectText('cash-out-event', '+£6.00');
      await app.tap('cash-out-event');
      await app.tap('cash-out-confirm');
      await app.expectText('cash-out-results', '3 of 3 markets closed');
      await app.tap('cash-out-done');
      await app.expectLabel('score-6-6', '6-6, +£3.80');
      assert.equal(matchedBets(exchange, otherMatch).length, 1);
    },
  },
];
