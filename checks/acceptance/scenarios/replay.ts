import assert from 'node:assert/strict';
import { gzipSync } from 'node:zlib';
import { packTar } from 'modern-tar';
import { placeBet } from '../market-steps.ts';
import { MARKET_ID, RACE } from '../recorded-race.ts';
import type { Scenario } from '../scenario.ts';
import { openMarket, openSettings, openTab, signIn, startPracticeOnly } from '../steps.ts';

/** A month as Betfair packs it: each race has a file, and so has its event. */
function month(racesADay: number): Promise<Uint8Array> {
  const files = Array.from({ length: 30 * racesADay }, (_, race) => {
    const folder = `PRO/2021/Jun/${1 + Math.floor(race / racesADay)}/${race}`;
    const body = `${RACE[0]}\n${RACE[1]}\n`
      .replaceAll(MARKET_ID, `1.${race}`)
      .replace('Fenwick', race % racesADay === 7 ? 'Harlow' : 'Fenwick');
    return [`1.${race}`, race].map((name) => ({ header: { name: `${folder}/${name}.bz2`, size: body.length }, body }));
  });
  return packTar(files.flat());
}

export const scenarios: Scenario[] = [
  {
    name: "days and markets are picked out of a month's archive of 30,000 files",
    async run({ app }) {
      await startPracticeOnly(app);
      await openSettings(app);
      await app.tap('open-replay');
      await app.pickFile('replay-choose', { name: 'data.tar', content: await month(500) });
      await app.expectText('archive-day-2021-06-01', '500 markets');
      await app.expectDisabled('replay-load');
      for (const day of [1, 2, 3, 4, 5]) await app.tap(`archive-day-2021-06-0${day}`);
      await app.expectText('replay-too-many', '2,000 markets at most');
      for (const day of [2, 3, 4, 5]) await app.tap(`archive-day-2021-06-0${day}`);
      await app.expectAccessible();

      await app.tap('archive-open-2021-06-02');
      await app.expectText({ id: /^archive-entry-/, index: 0 }, '5f Hcap');
      await app.setViewport(320, 568);
      await app.type('archive-search', 'harlow');
      await app.expectCount(/^archive-entry-/, 1);
      await app.tap(/^archive-entry-/);
      await app.tap('archive-days');
      await app.expectText('archive-day-2021-06-02', '1 of 500 markets picked');
      await app.tap('replay-load');
      await app.expectVisible({ text: '501 markets in data.tar' });
      await app.tap('replay-repick');
      await app.tap('archive-day-2021-06-01');
      await app.tap('replay-load');
      await app.expectText('replay-market-1.507', 'Harlow');
      await app.setViewport(390, 844);
      await app.tap('replay-start');
      await app.tap('replay-pause');
      await openSettings(app);
      for (const [leave, question] of [
        ['practice-mode', 'This replay ends'],
        ['ask-sign-in', 'End this replay?'],
      ] as const) {
        await app.tap(leave);
        await app.expectText('confirm-sheet', question);
        await app.tap('confirm-no');
      }
      await app.expectVisible('replay-bar');
    },
  },
  {
    name: 'a recording is traded in practice to its result, and nothing reaches the exchange',
    async run({ app, markets, exchange }) {
      const live = markets.add();
      await signIn(app);
      await openMarket(app, live);
      await placeBet(app, { side: 'back', price: '3', stake: '10', stop: 5 });
      await app.back();
      await openSettings(app);
      await app.tap('open-replay');
      await app.expectText('replay-armed', 'armed with real money');
      await app.expectDisabled('replay-choose');
      live.close([0]);
      await app.pickFile('replay-choose', { name: 'notes.txt', content: `${RACE[0]}\nnot a message\n` });
      await app.expectText('replay-error', 'notes.txt, line 2: this is not a whole JSON message');

      await app.pickFile('replay-choose', { name: 'race', content: gzipSync(`${RACE.join('\r\n')}\r\n{"op":"mc`) });
      await app.expectText('replay-notes', 'race, line 363 is cut off');
      await app.tap('replay-start');
      await app.expectVisible('practice-banner');
      await app.tap('replay-pause');
      await app.expectText('replay-speed', 'Paused');
      await app.expectAccessible();

      await openMarket(app, { marketId: MARKET_ID });
      await app.tap('replay-jump');
      await app.expectText('replay-countdown', 'Off in 5:00');
      await app.expectLabel('grid-101-back-0', '400');
      await app.expectDisabled('replay-jump');
      await placeBet(app, { side: 'back', price: '3', stake: '10' });
      await app.expectText('profit-101', '+£20.00');
      await app.expectText('market-state', 'Starts in 5m 0s');

      for (let step = 0; step < 5; step++) await app.tap('replay-faster');
      await app.expectText('replay-speed', '50×');
      await app.tap('replay-pause');
      await app.expectText('balance', '£1,019.00');
      await app.expectText('replay-countdown', 'Ended');
      assert.equal(exchange.requests('placeOrders').length, 1, 'only the live bet');

      await app.tap('replay-end');
      await app.tap('confirm-yes');
      await app.expectGone('replay-bar');
      await app.expectVisible('live-banner');

      // This one goes off in three days.
      const later = RACE.map((each) => each.replace('2021-06-01', '2021-06-04'));
      await openSettings(app);
      await app.tap('open-replay');
      await app.pickFile('replay-choose', { name: 'later', content: later.join('\n') });
      await app.tap('replay-start');
      await app.expectVisible(`market-row-${MARKET_ID}`);
      await openTab(app, 'recent');
      await app.expectVisible({ text: 'No recent markets' });
    },
  },
];
