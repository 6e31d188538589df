import assert from 'node:assert/strict';
import { placeBet } from '../market-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, signIn } from '../steps.ts';

export const scenarios: Scenario[] = [
  {
    name: 'a second copy of the app says that the first is open, and a stop outlives a kill straight after its bet',
    async run({ app, markets, exchange }) {
      const market = markets.add();
      await signIn(app);
      if (app.openBeside) assert.match(await app.openBeside('failed'), /open in another tab/);
      await openMarket(app, market);
      await placeBet(app, { side: 'back', price: '3', stake: '10', stop: 5 });
      await app.relaunch();
      await signIn(app);
      await app.expectText('exposure', '£10.00');
      market.setPrices(0, 340, 345);
      await eventually(() =>
        assert.deepEqual(
          exchange.bets().map(({ side }) => side),
          ['BACK', 'LAY'],
        ),
      );
    },
  },
];
