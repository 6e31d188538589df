import { matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, signIn } from '../steps.ts';

export const scenarios: Scenario[] = [
  {
    name: 'the chart shows prices, volume and own bets, and keeps its record and pin across a restart with a gap',
    movesClock: true,
    async run({ app, markets, exchange, advance }) {
      const market = markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
      await signIn(app);
      await openMarket(app, market);
      await app.tap('open-chart');
      await app.expectVisible({ text: 'No trades recorded' });

      market.trade(0, 300, 20_000);
      await app.expectText('chart-price', '3.00');
      market.trade(0, 250, 60_000);
      await app.expectText('chart-price', '2.50');
      await app.expectText('chart-detail', 'Low 2.50 · High 3.00');
      await app.expectText('volume-detail', '£800 in all, most at 2.50');
      await app.expectVisible('chart-start');
      await matchedElsewhere(exchange, market, 0, 'LAY', 1200, 240);
      await app.expectVisible('chart-fill-LAY');

      await app.touchDown('chart-plot');
      await app.expectText('chart-detail', 'No record');
      await app.touchMove({ dx: 165 });
      await app.expectText('chart-price', '2.50');
      await app.touchUp();
      await app.tap('chart-pin');
      await app.expectText('toast', 'Recording this market');
      await advance(20 * 60_000);
      await app.expectVisible('chart-gap');
      await app.tap('chart-range-1h');
      await app.relaunch();
      await signIn(app);
      await openMarket(app, market);
      await app.tap('open-chart');
      await app.expectChosen('chart-pin', true);
      await app.tap('chart-range-6h');
      await app.expectText('chart-detail', 'Low 2.50 · High 3.00');
      await app.expectVisible('chart-gap');
      await app.expectVisible('chart-fill-LAY');
    },
  },
];
