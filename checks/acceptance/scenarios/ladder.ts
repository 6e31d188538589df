import assert from 'node:assert/strict';
import { SPORT } from '@greenbook/domain';
import { chooseFromMenu, confirmSlip, expectBets, expectResting, oneClickOn, showLadder } from '../market-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, signIn, within } from '../steps.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;
const AT_FIVE = { back: [[500, 100_000]], lay: [[510, 100_000]] } as const;
/** The dark theme's colours: a volume bar, a resting back, and the back column behind a sheet. */
const [BAR, OWN_BACK, DIMMED_BACK] = ['#26332F', '#7CC0F8', '#08131D'];

export const scenarios: Scenario[] = [
  {
    name: 'each common action takes no more gestures than promised',
    async run({ app, markets, exchange }) {
      const race = { sportId: SPORT.horseRacing, marketType: 'WIN', runners: 3, offers: [AT_THREE, AT_THREE, AT_FIVE] };
      const market = markets.add({ ...race, event: 'Fenwick' });
      const next = markets.add({ ...race, event: 'Harlow', runners: 20, startTime: market.market.startTime + 600_000 });
      next.setPrices(19, 5000, 5500);
      await signIn(app);
      await app.tap(`sport-${SPORT.horseRacing}`);
      await openMarket(app, market);
      await showLadder(app);
      await oneClickOn(app);
      await chooseFromMenu(app, 'column-hedge');
      await app.tap('sheet-close');

      const bets: string[] = [];
      const expectNew = (...more: string[]): Promise<void> => {
        bets.push(...more);
        return expectBets(exchange, bets);
      };

      await within(app, 1, () => app.tap('stake-1000'));
      await app.expectText('risk-lay', '£20.50');
      await within(app, 1, () => app.tap('ladder-back-315'));
      await expectResting(app, 315);
      await within(app, 1, () => app.drag('ladder-mine-315', 'ladder-price-325'));
      await expectResting(app, 325);
      await within(app, 1, () => app.tap('ladder-mine-325'));
      await expectNew('BACK 1000@315 x', 'BACK 1000@325 x');

      await within(app, 1, () => app.tap('ladder-back-300'));
      await app.expectLabel('ladder-hedge-294', 'Close at 2.94 for +£0.20: Lay £10.20');
      await within(app, 1, () => app.tap('ladder-hedge-294'));
      await expectResting(app, 294);
      await app.tap('ladder-hedge-296');
      await expectResting(app, 296);
      await app.tap('cancel-lays');
      await expectNew('BACK 1000@300 =1000', 'LAY 1020@294 x', 'LAY 1014@296 x');

      market.setPrices(0, 248, 250);
      await app.expectText('market-cash-out', '+£2.00');
      await within(app, 2, async () => {
        await app.tap('cash-out-options');
        await app.tap('cash-out-share-50');
      });
      await expectNew('LAY 600@254 =600');
      await app.expectText('profit-101', '+£11.00');
      await app.expectText('market-cash-out', '+£2.00');
      await within(app, 1, () => app.tap('market-cash-out'));
      await app.expectText('profit-101', '+£2.00');
      await app.expectText('profit-103', '+£2.00');

      await within(app, 1, () => app.tap('runner-103'));
      await app.expectVisible('ladder-back-500');
      await within(app, 1, () => app.tap('next-race'));
      await app.expectText('market', 'Harlow');
      await app.expectInView('runner-120');
      await within(app, 1, () => app.tap('runner-120'));
      await app.expectInView('ladder-back-5000');
      await app.expectInView('runner-101');
      next.setPrices(0, 400, 410);
      await app.expectText('runner-101', '4.00');
    },
  },
  {
    name: 'a scroll, a swipe, a fling-stop and a price jump never place a bet at an unintended price',
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [AT_THREE, AT_FIVE] });
      await signIn(app);
      await openMarket(app, market);
      await showLadder(app);
      await oneClickOn(app);

      await app.scroll('ladder-back-300', -200);
      await app.expectGone('ladder-back-294');
      await app.swipe('ladder', 'left');
      await app.expectChosen('runner-102', true);
      await app.expectVisible('ladder-back-500');
      await app.swipe('ladder', 'right');
      await app.expectChosen('runner-101', true);

      await app.flingAndCatch('ladder-back-300', 'down');
      await app.expectGone('ladder-back-294');
      await app.tap('recentre');

      await app.touchDown('ladder-back-310');
      market.setPrices(0, 200, 202);
      await app.expectLabel('recentre', 'the market is below');
      await app.touchUp();
      await expectBets(exchange, ['BACK 200@310']);
      await expectResting(app, 310);

      await app.touchDown('ladder-back-315');
      market.goal();
      await app.expectDisabled('ladder-back-315');
      market.setPrices(0, 300, 305);
      market.reopen();
      await app.expectEnabled('ladder-back-315');
      await app.touchUp();

      // A suspension too brief to be seen still changes the version, which the exchange checks.
      const { version } = market.book;
      await app.touchDown('ladder-back-320');
      market.update((book) => book.version++);
      market.setPrices(1, 600, 620);
      await app.expectText('runner-102', '6.00');
      await app.touchUp();
      const sent = await eventually(() => {
        const requests = exchange.requests('placeOrders');
        assert.equal(requests.length, 2);
        return requests[1]?.params as { marketVersion: unknown };
      });
      assert.deepEqual(sent.marketVersion, { version });

      market.setPrices(0, 200, 202);
      await app.expectLabel('recentre', 'the market is below');
      await app.tap('ladder-lay-300');
      await app.expectText('slip-reason', '49 ticks through the market');
      await app.expectValue('slip-price', '3.00');
      assert.equal(exchange.requests('placeOrders').length, 2);
    },
  },
  {
    name: 'the ladder estimates the queue, counts down the delay, cancels one side, mirrors, and doubles in landscape',
    async run({ app, markets, exchange, advance }) {
      const market = markets.add({ offers: [{ back: [[300, 30_000]], lay: [[305, 10_000]] }, AT_FIVE, AT_THREE] });
      await signIn(app);
      await openMarket(app, market);
      await showLadder(app);
      await app.tap('ladder-back-305');
      await confirmSlip(app);
      await expectResting(app, 305);

      // One full bar covers about 2,000 points, less its figure.
      const bars = async () => Math.round((await app.countColor('ladder', BAR)) / 2000);
      assert.equal(await bars(), 0);
      market.trade(0, 305, 8000, { lay: [[305, 20_000]] });
      await eventually(async () => assert.equal(await bars(), 1));
      // The queue's figure is a second line of ink on the bet.
      const blank = await app.countColor('ladder-mine-305', OWN_BACK);
      await chooseFromMenu(app, 'column-queue');
      await app.tap('open-rules');
      await app.expectVisible('rules-sheet');
      assert.ok(
        (await app.countColor({ id: /^ladder-back-/, index: 0 }, DIMMED_BACK)) > 1000,
        'blank behind the sheet',
      );
      await app.tap('sheet-close');
      await app.expectGone('rules-sheet');
      await eventually(async () => {
        const inked = blank - (await app.countColor('ladder-mine-305', OWN_BACK));
        assert.ok(inked > 50 && inked < 400, `${inked} points of new ink`);
      });
      await app.tap('runner-101');
      await app.expectText('runner-bet-305', 'About £60 ahead');
      await app.expectText('runner-figures', /3\.05.*60% back.*£80/s);
      await app.tap('runner-bet-305-up');
      await app.expectText('runner-bet-310', 'At the front of the queue');
      await app.tap('sheet-close');

      await oneClickOn(app);
      await app.tap('ladder-lay-296');
      await expectResting(app, 296);
      await app.tap('cancel-backs');
      await expectBets(exchange, ['BACK 200@305 x', 'BACK 200@310 x', 'LAY 200@296']);

      market.turnInPlay(12);
      await app.expectText('market-state', 'In play · 12s delay');
      await app.tap('ladder-back-320');
      await app.expectLabel('ladder-mine-320', 'pending');
      await app.expectText('market-state', /Bet delay \d+s/);
      await eventually(() => assert.equal(exchange.requests('placeOrders').length, 3));
      await advance(12_000);
      await expectResting(app, 320);

      await app.expectText('ladder-heads', /^Back.*Lay.*Traded\s*1 min\s*Cancel$/s);
      await chooseFromMenu(app, 'left-handed');
      await app.tap('column-traded');
      await app.tap('sheet-close');
      await app.expectText('ladder-heads', /^Cancel\s*Lay[\s\d.%]*Back[\s\d.%]*$/);

      await app.setViewport(667, 375);
      await app.expectText('ladder-name-1', 'Away');
      await app.expectLabel({ id: 'risks', within: 'ladder-pane-1' }, 'Back risks £2.00, Lay risks £8.20');
      market.trade(1, 500, 1000, { back: [[100_000, 1000]], lay: [] });
      await app.expectLabel({ id: 'risks', within: 'ladder-pane-1' }, 'Lay risks £1,998.00');
      await app.swipe({ id: 'ladder', within: 'ladder-pane-1' }, 'left');
      await app.expectText('ladder-name-1', 'The Draw');
      await app.tap({ id: 'ladder-back-310', within: 'ladder-pane-1' });
      await eventually(() =>
        assert.match(JSON.stringify(exchange.requests('placeOrders')[3]?.params), /"selectionId":103/),
      );

      await app.setOffline(true);
      await app.expectText('market-state', /Prices \d+s old/);
      await app.expectDisabled({ id: 'ladder-back-300', within: 'ladder-pane-0' });
    },
  },
];
