import assert from 'node:assert/strict';
import { gzipSync } from 'node:zlib';
import type { Driver } from '../driver.ts';
import { chooseFromMenu, expectBets } from '../market-steps.ts';
import { RACE } from '../recorded-race.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, openSettings, signIn } from '../steps.ts';

const OFFERS = [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] as const;

async function setPart(app: Driver, field: string, text: string): Promise<void> {
  await app.tap(`part-${field}`);
  await app.type('part-value', text);
  await app.tap('part-set');
}

async function openSaved(app: Driver): Promise<void> {
  await app.tap('open-strategies');
  await app.tap('strategy-saved-Mine');
}

async function back(app: Driver, screens: number): Promise<void> {
  for (let count = 0; count < screens; count++) await app.back();
}

export const scenarios: Scenario[] = [
  {
    name: 'one is made from a template, back-tested, run in practice and live, and halted by its budget',
    async run({ app, markets, exchange }) {
      const addMarket = (minutes: number) =>
        markets.add({ offers: [...OFFERS], startTime: exchange.clock.now() + minutes * 60_000 });
      const first = addMarket(20);
      await signIn(app);
      await openMarket(app, first);
      await chooseFromMenu(app, 'market-strategies');
      await app.pickFile('strategy-open', { name: 'old.json', content: '\uFEFF{\r\n"version": 1,\r\n"nmae": "A"}' });
      await app.expectText('strategy-file-error', 'old.json, line 3, nmae: There is no such field here.');

      await app.tap('strategy-template-lay-favourite');
      await app.expectText('rule-0-preview', 'Waiting until 60 s before the off.');
      await setPart(app, 'rules[0].when.seconds', '1,5');
      await app.expectText('part-value-error', 'Use a whole number');
      await app.type('part-value', ' 3000 ');
      await app.tap('part-set');
      await setPart(app, 'rules[0].do[0].stake', '10');
      await app.expectText('rule-0-preview', /It would lay .* for £10.00 at 3.05/);
      await app.tap('rule-0-add-condition');
      await app.tap('option-spread');
      await setPart(app, 'rules[0].if[1].value', '0');
      await app.expectText('rule-0-preview', 'waiting until the spread is at most 0 ticks (1 tick)');
      await setPart(app, 'rules[0].if[1].value', '1');
      await setPart(app, 'name', 'Mine');
      await app.expectAccessible();
      await app.tap('strategy-save');
      assert.match((await app.download('strategy-share')).text, /"seconds": 3000/);
      await app.tap('strategy-start');
      await app.expectVisible({ text: /needs a limit for each market and a loss budget/ });
      await setPart(app, 'limits.perMarket', '25');
      await setPart(app, 'limits.lossBudget', '30');
      await app.tap('strategy-save');

      await app.tap('strategy-backtest');
      await app.pickFile('backtest-run', { name: 'race', content: gzipSync(RACE.join('\n')) });
      await app.expectText('backtest-report', '-£20.50');
      await app.expectText('backtest-verdict', 'may be luck');
      await app.expectAccessible();
      assert.match((await app.download('backtest-csv')).text, /Fenwick 1st Jun,5f Hcap,1.100,yes,1,1,-20.5,0,-20.5/);
      await app.tap('backtest-market-1.100');
      await app.expectVisible('replay-bar');

      // A replay is practice.
      await openSettings(app);
      await openSaved(app);
      await app.tap('strategy-start');
      await app.expectText('strategy-log', 'Lay: lay Paper Kite for £10.00 at 3.05');
      await app.expectText('strategy-risk', '£20.50');
      assert.deepEqual(exchange.requests('placeOrders'), []);
      await app.tap('replay-end');
      await app.tap('confirm-yes');
      await app.expectVisible('live-banner');

      addMarket(30);
      await openSettings(app);
      await openSaved(app);
      await app.tap('strategy-start');
      await app.expectVisible({ text: /The most that it can lose is £30.00 in all/ });
      await app.tap('confirm-yes');
      await expectBets(exchange, ['LAY 1000@305 =1000']);
      await app.expectText('strategy-log', 'The rest of its loss budget is at risk');
      await app.expectAccessible();
      first.close([0]);
      await app.expectText('strategy-run-problem', 'only £9.50 of its loss budget is left');
      await app.expectText('strategy-status', 'Halted');
      await app.expectText('strategy-profit', '-£20.50');
      await expectBets(exchange, []);
      assert.equal(exchange.requests('placeOrders').length, 1);

      await back(app, 3);
      await app.tap('open-history');
      await app.tap(`history-market-${first.marketId}`);
      await app.expectText('history-bet-strategy', 'Mine');
    },
  },
];
