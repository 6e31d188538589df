import assert from 'node:assert/strict';
import { SPORT } from '@greenbook/domain';
import type { Driver } from '../driver.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, openTab, signIn } from '../steps.ts';

const ROWS = /^market-row-/;
const MINUTE = 60_000;
const row = ({ marketId }: { marketId: string }): string => `market-row-${marketId}`;

function expectChips(app: Driver, names: string[]): Promise<void> {
  return eventually(async () => assert.deepEqual(await app.readTexts('filter-chip'), names));
}

export const scenarios: Scenario[] = [
  {
    name: 'check 1: a new filter gets a chip and narrows the list, and filters can be reordered, deleted and restored',
    async run({ app, markets }) {
      const live = markets.add({ event: 'Harbour v Quarry', inPlay: true });
      const later = markets.add({ event: 'Mill v Forge', totalMatched: 500_000 });
      markets.add({ event: 'Ames v Berg', sportId: SPORT.tennis, inPlay: true });
      await signIn(app);
      await app.expectCount(ROWS, 2);

      await app.tap('invite-filter');
      await app.expectText('filter-count', '3 markets');
      await app.tap('filter-save');
      await app.expectText('filter-name-error', 'Give the filter a name');
      await app.type('filter-name', 'x'.repeat(31));
      await app.type('filter-hours', '73');
      await app.tap('filter-save');
      await app.expectText('filter-name-error', '30 characters');
      await app.expectText('filter-hours-error', '1 to 72');
      await app.type('filter-name', 'Evening');
      await app.type('filter-hours', '');
      await app.tap(`filter-sport-${SPORT.soccer}`);
      await app.tap('filter-in-play');
      await app.expectText('filter-count', '1 market');
      await app.back();
      await app.tap('confirm-no');
      await app.tap('filter-save');
      await expectChips(app, ['Evening']);
      await app.expectCount(ROWS, 1);
      await app.expectText(row(live), 'IN PLAY');

      await app.tap('new-filter');
      await app.type('filter-name', 'Busy');
      await app.type('filter-min-matched', '£6k');
      await app.tap('filter-save');
      await app.expectText('empty', 'No markets match; edit filter');
      await app.tap('edit-filter');
      await app.type('filter-min-matched', ' 1,000 ');
      await app.tap('filter-save');
      await app.expectVisible(row(later));
      await app.expectCount(ROWS, 1);

      await app.tap('arrange-filters');
      await app.tap('filter-up-1');
      await app.tap('filter-edit-1');
      await app.tap('filter-delete');
      await expectChips(app, ['Busy']);
      await app.tap('toast-undo');
      await expectChips(app, ['Busy', 'Evening']);
      await app.relaunch();
      await signIn(app);
      await expectChips(app, ['Busy', 'Evening']);
    },
  },
  {
    name: 'check 2: search needs two letters, ignores accents, and a slow earlier reply never replaces a later one',
    async run({ app, markets, exchange }) {
      const malmo = markets.add({ event: 'Malmo v Brann' });
      const mainz = markets.add({ event: "Mainz v O'Higgins" });
      const tennis = markets.add({ event: 'Ames v Berg', sportId: SPORT.tennis });
      await signIn(app);
      await app.expectCount(ROWS, 2);

      await app.type('search', 'b');
      // Longer than the search's wait.
      await app.hold('tab-markets', 600);
      assert.deepEqual(exchange.requests('listEvents'), []);
      await app.expectVisible(row(mainz));

      await app.type('search', 'be');
      await app.expectVisible(row(tennis));
      await app.expectCount(ROWS, 1);

      const slow = exchange.inject({ on: 'listMarketCatalogue', at: 'reply', hold: true, times: 1 });
      await app.type('search', 'o’higgins');
      await eventually(() => assert.equal(slow.hits, 1));
      await app.type('search', ' MALMÖ! ');
      await app.expectVisible(row(malmo));
      slow.release();
      await app.hold('tab-markets', 300);
      await app.expectGone(row(mainz));
      await app.type('search', 'o’higgins');
      await app.expectVisible(row(mainz));
    },
  },
  {
    name: 'check 11: the 21st market pushes the oldest off Recent, and a repeat moves to the top',
    async run({ app, markets }) {
      const races = Array.from({ length: 21 }, (_, index) =>
        markets.add({
          event: `Course ${index}`,
          sportId: SPORT.horseRacing,
          marketType: 'WIN',
          startTime: Date.now() + (index + 5) * MINUTE,
        }),
      );
      const [first, second, third] = races.map(({ marketId }) => marketId) as [string, string, string];
      await signIn(app);
      await app.expectText({ id: 'countdown', index: 0 }, /in \d:\d\d/);
      await openMarket(app, { marketId: first });
      for (let next = 1; next <= 20; next++) {
        await app.expectLabel('next-race', new RegExp(`Course ${next}$`));
        await app.tap('next-race');
      }
      await app.expectVisible({ text: /^\d\d:\d\d Course 20$/ });
      await app.back();
      await openTab(app, 'recent');
      await app.expectCount(/^recent-row-/, 20);
      await app.expectGone(`recent-row-${first}`);
      await app.expectText(`recent-row-${second}`, /^\d\d:\d\d Course 1\D.*opened /);

      await app.tap(`recent-row-${third}`);
      await app.back();
      await app.expectText({ id: /^recent-row-/, index: 0 }, /Course 2\D/);
      await app.expectCount(/^recent-row-/, 20);
      await app.tap('clear-recent');
      await app.expectText('empty', 'No recent markets');
    },
  },
  {
    name: 'a list that the exchange cut says so and loads the rest, sorted and grouped as the trader likes',
    async run({ app, markets, exchange }) {
      const start = Date.now() + 60 * MINUTE;
      const all = Array.from({ length: 1200 }, (_, index) =>
        markets.add({
          event: `Club${index >> 1} v Rival`,
          name: `Market ${index}`,
          startTime: start + index * 1000,
          totalMatched: index * 100,
        }),
      );
      exchange.inject({ on: 'listMarketCatalogue', error: 'SERVICE_BUSY', times: 1 });
      await signIn(app);
      await app.expectText('failed', 'SERVICE_BUSY');
      await app.tap('retry');
      await app.expectVisible('list-cut');
      await app.tap('load-rest');
      await app.expectGone('list-cut');

      await app.tap('list-options');
      await app.tap('sort-volume');
      await app.tap('group-by-event');
      await app.tap('sheet-close');
      await app.expectVisible({ text: 'Club599 v Rival' });
      await app.tap(row(all[1199]!));
      await app.tap(`related-${all[1198]!.marketId}`);
      await app.expectVisible(`related-${all[1199]!.marketId}`);
    },
  },
];
