import assert from 'node:assert/strict';
import { type Money, type Side, SPORT } from '@greenbook/domain';
import type { MarketScript } from '@greenbook/simulator';
import { matchedElsewhere } from '../position-steps.ts';
import type { Scenario, World } from '../scenario.ts';
import { openSettings, signIn } from '../steps.ts';

const DAY_MS = 86_400_000;

/** Each bet matches at 3.0 on the first runner. Gives the market's id. */
async function settle(
  { markets, exchange }: World,
  script: MarketScript,
  bets: [Side, Money][],
  winner: number,
): Promise<string> {
  const market = markets.add(script);
  for (const [side, size] of bets) await matchedElsewhere(exchange, market, 0, side, size, 300);
  market.close([winner]);
  return market.marketId;
}

export const scenarios: Scenario[] = [
  {
    name: 'history gives results by day, sport and market after commission, and exports names as text',
    movesClock: true,
    async run(world) {
      const { app, exchange } = world;
      await app.launch();
      await app.expectVisible('sign-in-submit');
      await settle(world, { event: 'Old Town v New Town' }, [['BACK', 500]], 1);
      await world.advance(2 * DAY_MS);
      const race = { event: 'Marlow Downs', sportId: SPORT.horseRacing, runners: ['=HYPERLINK("x")', 'Second'] };
      const raceId = await settle(
        world,
        race,
        [
          ['BACK', 1000],
          ['LAY', 400],
        ],
        0,
      );
      await signIn(app);
      await openSettings(app);
      await app.tap('open-history');
      await app.expectText('history-net', '+£6.40');
      await app.expectText('history-counts', '2 markets · 3 bets');
      await app.expectText('history-commission', '£0.60');
      await app.expectLabel('history-chart', 'High +£6.40, low -£5.00');

      await app.tap(`history-market-${raceId}`);
      await app.expectText({ id: 'history-bet', index: 0 }, /Back.*£10\.00 at 3\.00.*\+£20\.00/);
      await app.expectText({ id: 'history-bet', index: 1 }, /Lay.*£4\.00 at 3\.00.*-£8\.00/);
      await app.expectText('history-bets-total', /\+£12\.00.*-£0\.60.*\+£11\.40/);
      await app.tap('sheet-close');

      await app.tap('history-by-day');
      await app.expectText({ id: /^history-day-/, index: 0 }, '+£11.40');
      await app.tap({ id: /^history-day-/, index: 1 });
      await app.expectText(/^history-market-/, /Old Town v New Town.*-£5\.00/);
      await app.tap('history-every-day');
      await app.tap('history-by-sport');
      await app.expectText(`history-sport-${SPORT.soccer}`, '-£5.00');
      await app.tap(`history-sport-${SPORT.horseRacing}`);
      await app.expectText('history-net', '+£11.40');

      await app.tap('history-export');
      const bets = await app.download('export-bets');
      assert.match(bets.name, /^greenbook-live-bets-\d{4}-\d\d-\d\d\.csv$/);
      assert.deepEqual(
        bets.text
          .trim()
          .split('\r\n')
          .slice(1)
          .map((row) => row.split(',').slice(7, -1).join()),
        [`"'=HYPERLINK(""x"")",0,Back,3,10,20,GBP`, `"'=HYPERLINK(""x"")",0,Lay,3,4,-8,GBP`],
      );
      await app.tap('history-every-sport');
      await app.tap('history-export');
      const { text } = await app.download('export-markets');
      assert.match(
        text,
        /Marlow Downs,.*,2,12,0\.6,11\.4,GBP,[\d :-]{19}\r\n.*Old Town v New Town,.*,1,-5,0,-5,GBP,[\d :-]{19}\r\n$/,
      );

      exchange.inject({ on: 'listClearedOrders', error: 'INVALID_INPUT_DATA', times: 100 });
      await app.tap('history-period-30');
      await app.expectText('failed', 'INVALID_INPUT_DATA');
      exchange.clearFaults();
      await app.tap('retry');
      await app.expectText('history-net', '+£6.40');

      const late = world.markets.add();
      await matchedElsewhere(exchange, late, 0, 'BACK', 200, 300);
      await app.expectText('exposure', '£2.00');
      late.close([1]);
      await app.expectText('history-net', '+£4.40');
    },
  },
];
