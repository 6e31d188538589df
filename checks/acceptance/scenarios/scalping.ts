import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { SPORT } from '@greenbook/domain';
import { type Driver, IPHONE_SAFE_AREA, LOOK_MS } from '../driver.ts';
import { chooseFromMenu, expectBets, expectResting, oneClickOn, showLadder } from '../market-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, signIn, within } from '../steps.ts';

const at = (back: number, lay: number) => ({ back: [[back, 100_000]], lay: [[lay, 100_000]] }) as const;
const RACE = { sportId: SPORT.horseRacing, marketType: 'WIN' };
const OUTSIDER = at(3000, 3200);

const rowCount = async (app: Driver): Promise<number> => (await app.readTexts(/^ladder-back-/)).length;

/** The engine drops a quick second bet on one cell by its own clock, which a test's look does not move. */
async function betAgain(app: Driver, cell: string): Promise<void> {
  await setTimeout(LOOK_MS);
  await app.tap(cell);
}

export const scenarios: Scenario[] = [
  {
    name: 'tactics, stops, Net and the next favourite take no more gestures than promised',
    safeArea: IPHONE_SAFE_AREA,
    async run({ app, markets, exchange }) {
      const offers = [OUTSIDER, at(300, 305), ...Array.from({ length: 9 }, () => OUTSIDER)];
      const market = markets.add({ ...RACE, event: 'Fenwick', runners: 11, offers });
      const startTime = market.market.startTime + 600_000;
      const runners = [
        'Paper Kite',
        'Slow Tide',
        { name: 'Late Post', card: { cloth: '3', draw: '7', jockey: 'A Rider' } },
      ];
      const next = markets.add({
        ...RACE,
        event: 'Harlow',
        startTime,
        runners,
        offers: [at(500, 510), at(400, 410), at(180, 181)],
      });
      next.trade(2, 186, 1000);
      await signIn(app);
      await app.tap(`sport-${SPORT.horseRacing}`);
      await openMarket(app, market);
      await showLadder(app);
      await app.expectChosen({ id: /^runner-1/, index: 0 }, true);
      await app.expectChosen('runner-102', true);
      await oneClickOn(app);
      await chooseFromMenu(app, 'compact-ladder');
      await app.tap('sheet-close');
      await eventually(async () => assert.ok((await rowCount(app)) >= 15, `${await rowCount(app)} rows`));

      await app.tap('stake-500');
      await within(app, 1, () => app.tap('tactic-scalp'));
      await app.tap('stake-1000');
      await app.tap('ladder-back-300');
      await expectResting(app, 298);
      await app.expectLabel('ladder-stop-320', 'Stop at 3.20');
      await app.expectText('ladder-position', /Back 10\s*at 3\.00/);
      exchange.paper.fillBet(exchange.bets()[1]?.betId ?? '');
      await app.expectText('profit-102', '+0.06');
      await app.expectText('profit-101', '+0.07');
      await app.expectText('ladder-position', 'No net stake');

      await within(app, 1, () => app.tap('tactic-plain'));
      await app.expectChosen('stake-500', true);
      await betAgain(app, 'ladder-back-300');
      await app.expectText('market-protection', 'Unguarded');
      await app.tap('set-stop-unguarded');
      await app.expectText('set-stop', 'Stop at 3.30');
      await app.type('set-stop-price', '2.9');
      await app.expectText('set-stop-result', 'goes above 3.05');
      await app.tap('set-alert');
      await app.expectGone('stop-or-alert');
      await within(app, 2, async () => {
        await app.hold('ladder-price-325');
        await app.expectText('set-stop', 'Stop at 3.25 for -£0.3');
        await app.tap('set-stop');
      });
      await app.expectText('market-protection', 'Guarded');
      await app.expectVisible('ladder-stop-325');

      // A bet that closes gets none of the tactic's exits.
      await app.tap('tactic-scalp');
      await app.tap('stake-half');
      await app.tap('ladder-lay-305');
      await app.expectText('ladder-position', /Back 2\.50\s*at 3\.00/);
      await app.tap('stake-net');
      await betAgain(app, 'ladder-lay-305');
      await app.expectChosen('stake-1000', true);
      await expectBets(exchange, [
        'BACK 1000@300 =1000',
        'LAY 1007@298 =1007',
        'BACK 500@300 =500',
        'LAY 250@305 =250',
        'LAY 250@305 =250',
      ]);

      await app.tap('tactics');
      await app.tap('tactics-new');
      await app.tap('tactic-save');
      await app.expectText('tactic-name-error', 'Enter a name');
      await app.type('tactic-name', ' Wide ');
      await app.type('tactic-stop', '12');
      await app.tap('tactic-save');
      await app.tap('sheet-close');
      await app.expectLabel({ id: /^tactic-/, index: 3 }, 'Wide: greened offset 1, stop 12');

      // It has been recorded since the card was opened.
      next.trade(2, 180, 1000);
      await within(app, 1, () => app.tap('next-race'));
      await app.expectChosen('runner-103', true);
      await app.expectInView('ladder-back-180');
      await app.expectText('move-103', '↓6');
      await app.expectChosen('tactic-scalp', true);
      await app.expectText('book-back', '100.6%');
      await app.tap('view-grid');
      await app.expectText({ id: /^grid-row-/, index: 0 }, /Late Post\s*3 \(7\)\s*A Rider/);
      next.setPrices(0, 150, 151);
      await app.expectLabel('grid-101-back-0', 'at 1.50');
      await app.expectText({ id: /^grid-row-/, index: 0 }, 'Late Post');
    },
  },
  {
    name: 'in running the best prices stay one tap away, and the rows recentre on a reopening or follow when asked',
    async run({ app, markets, exchange }) {
      const startTime = exchange.clock.now() - 5000;
      const market = markets.add({ ...RACE, startTime, runners: 2, offers: [at(300, 305), at(500, 510)] });
      await signIn(app);
      await app.tap(`sport-${SPORT.horseRacing}`);
      await openMarket(app, market);
      await showLadder(app);
      await oneClickOn(app);
      await app.expectText('market-state', /Due off \+0:\d\d/);

      market.turnInPlay();
      await app.expectText('market-state', /In play 0:0\d/);
      market.setPrices(0, 200, 204);
      await app.expectVisible('ladder-bottom-back');
      await app.expectVisible('ladder-back-305');
      await within(app, 1, () => app.tap('ladder-bottom-back'));
      await expectBets(exchange, ['BACK 200@200 =200']);

      market.goal();
      await app.expectText('market-state', 'Suspended');
      market.reopen();
      market.setPrices(0, 600, 620);
      await app.expectVisible('ladder-back-600');

      await app.tap('ladder-price-600');
      market.setPrices(0, 1500, 1550);
      await app.tap('ladder-top-mine');
      await app.expectVisible('ladder-back-1500');
      await app.touchDown('ladder-heads');
      market.setPrices(0, 150, 151);
      await app.expectLabel('recentre', 'the market is below');
      await app.expectVisible('ladder-back-1500');
      await app.touchUp();
      await app.expectVisible('ladder-back-150');
    },
  },
];
