import assert from 'node:assert/strict';
import { betElsewhere, matchedBets, unmatchedCount } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openTab, signIn } from '../steps.ts';

const BET = /^unmatched-bet-/;
const STATE = /^finished-state-/;
const shown = (text: string) => ({ text, within: BET });

export const scenarios: Scenario[] = [
  {
    name: 'Cancel all empties a list of three bets in two markets, and each shows CANCELLED',
    async run({ app, markets, exchange }) {
      const [first, second] = [markets.add(), markets.add({ event: 'Cedar v Damson' })];
      await betElsewhere(exchange, first, 0, 'BACK', 1000, 320);
      await betElsewhere(exchange, first, 1, 'LAY', 500, 200);
      await betElsewhere(exchange, second, 2, 'BACK', 200, 500);
      await signIn(app);
      await openTab(app, 'unmatched');
      await app.expectCount(BET, 3);
      await app.expectText(`unmatched-market-${second.marketId}`, 'Cedar v DamsonMatch Odds');
      assert.match((await app.readTexts(BET)).join(), /Away\s+\d+[sm] · Placed elsewhere\s+£5\.00\s+Lay\s+2\.00/);

      await app.tap('unmatched-cancel-all');
      await app.expectVisible('unmatched-empty');
      await app.expectCount(STATE, 3);
      assert.deepEqual(await app.readTexts(STATE), ['CANCELLED', 'CANCELLED', 'CANCELLED']);
      assert.equal(unmatchedCount(exchange), 0);
    },
  },
  {
    name: 'a bet is kept in play, moved until it matches, swiped away, cancelled by market or left to lapse',
    async run({ app, markets, exchange }) {
      const [first, second] = [
        markets.add({ offers: [{ back: [[300, 10_000]] }] }),
        markets.add({ event: 'Cedar v Damson' }),
      ];
      await betElsewhere(exchange, first, 0, 'BACK', 1000, 320);
      const lays = [];
      for (const price of [200, 202, 204]) lays.push(await betElsewhere(exchange, first, 1, 'LAY', 500, price));
      const lapsing = await betElsewhere(exchange, second, 0, 'BACK', 200, 500);
      await signIn(app);
      await openTab(app, 'unmatched');
      await app.expectCount(BET, 5);

      await app.tap(shown('3.20'));
      await app.tap('unmatched-persistence-PERSIST');
      await app.expectChosen('unmatched-persistence-PERSIST', true);
      await app.tap('move-price-down');
      await app.tap('move-price-down');
      await app.tap('move-send');
      await app.expectGone(shown('3.20'));
      await app.expectVisible({ text: /Keep in play/, within: BET });
      assert.equal(exchange.requests('replaceOrders').length, 1);
      await app.tap(shown('3.10'));
      await app.tap('move-best');
      await app.tap('move-send');
      await app.expectCount(BET, 4);
      assert.deepEqual(matchedBets(exchange, first), ['BACK 101 10 at 3']);

      await app.swipe(`unmatched-bet-bet-${lays[0]}`, 'left');
      await app.expectCount(BET, 3);
      await app.tap(`unmatched-cancel-bet-${lays[1]}`);
      await app.expectCount(BET, 2);
      await app.expectVisible(shown('2.04'));
      await app.tap(`unmatched-cancel-market-${first.marketId}`);
      await app.expectCount(BET, 1);
      second.turnInPlay();
      await app.expectVisible('unmatched-empty');
      await app.expectText(`finished-state-bet-${lapsing}`, 'LAPSED');
      for (const id of lays) await app.expectText(`finished-state-bet-${id}`, 'CANCELLED');
    },
  },
  {
    name: '1,500 bets over 100 markets are all listed, a screenful at a time, and Cancel all leaves none',
    exchange: { balance: 1_000_000 },
    async run({ app, markets, exchange }) {
      for (let i = 1; i <= 100; i++) {
        const market = markets.add({ event: `Match ${i}` });
        for (let n = 0; n < 15; n++)
          await betElsewhere(exchange, market, n % 3, 'BACK', i === 100 && n === 14 ? 777 : 200, 500);
      }
      await signIn(app);
      await openTab(app, 'unmatched');
      await app.expectText('unmatched-cancel-all', 'Cancel all (1,500)');
      await app.expectVisible({ text: 'Match 1' });
      const listed = async () => (await app.readTexts(/^unmatched-market-/)).join();
      for (let stroke = 0; stroke < 2; stroke++) await app.scroll('unmatched-list', 350);
      await app.swipe('unmatched-list', 'up');
      await eventually(async () => assert.doesNotMatch(await listed(), /Match [12]\D/));
      // Before the jump to the end: the list draws ahead by its speed, and no finger is that fast.
      const rows = (await app.readTexts(BET)).length;
      assert.ok(rows > 0 && rows < 60, `${rows} rows are drawn.`);
      await eventually(async () => {
        await app.scroll('unmatched-list', 100_000);
        assert.match((await app.readTexts(BET)).join(), /£7\.77/);
      });

      await app.tap('unmatched-cancel-all');
      await app.expectVisible('unmatched-empty');
      assert.equal(unmatchedCount(exchange), 0);
    },
  },
];
