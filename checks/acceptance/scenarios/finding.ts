import { SPORT } from '@greenbook/domain';
import { matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, openSettings, openTab, signIn } from '../steps.ts';

const DAY = 86_400_000;
const ROWS = /^market-row-/;
const DATED = /[A-Z][a-z]{2},? \d+ [A-Z][a-z]+ \d\d:\d\d/;

export const scenarios: Scenario[] = [
  {
    name: 'a Test match is listed on its third day, a far match shows its date, and a closed market keeps its chart and its start',
    async run({ app, markets, exchange }) {
      const sportId = SPORT.cricket;
      const test = markets.add({ event: 'Albion v Meridia', sportId, inPlay: true, startTime: Date.now() - 2 * DAY });
      const outright = markets.add({
        event: 'County Championship',
        sportId,
        inPlay: true,
        startTime: Date.now() - 90 * DAY,
      });
      const far = markets.add({ event: 'Larkhill United v Greyport', startTime: Date.now() + 5 * DAY });
      await matchedElsewhere(exchange, far, 0, 'BACK', 1000, 300);
      await matchedElsewhere(exchange, test, 0, 'BACK', 1000, 300);
      await signIn(app);
      await app.expectVisible(`market-row-${test.marketId}`);
      await app.expectCount(ROWS, 1);

      await app.type('search', 'Larkhill Utd FC vs Greyport');
      await app.expectText(`market-row-${far.marketId}`, DATED);
      await app.tap('new-filter');
      await app.type('filter-name', 'Live');
      await app.tap('filter-in-play');
      await app.tap('filter-save');
      await app.expectValue('search', '');
      await app.expectCount(ROWS, 2);

      await openMarket(app, outright);
      await app.tap('open-chart');
      outright.trade(0, 250, 60_000);
      await app.expectText('chart-price', '2.50');
      await app.back();
      await app.back();
      await openTab(app, 'cash-out');
      await app.expectText(`position-open-${far.marketId}`, DATED);
      await app.background();
      for (const market of [test, outright]) market.close([0]);
      await app.foreground();
      await openSettings(app);
      await app.tap('open-history');
      await app.expectText(`history-market-${test.marketId}`, new RegExp(`${DATED.source} Albion v Meridia`));

      await app.relaunch();
      await signIn(app);
      await openTab(app, 'recent');
      await app.tap(`recent-row-${outright.marketId}`);
      await app.tap('closed-chart');
      await app.expectText('chart-price', '2.50');
    },
  },
];
