import assert from 'node:assert/strict';
import { confirmSlip, expectBets, fillSlip, placeBet, showLadder } from '../market-steps.ts';
import { betElsewhere, matchedElsewhere } from '../position-steps.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openMarket, openSettings, openTab, signIn } from '../steps.ts';

const HOUR_MS = 3_600_000;
const OFFERS = [{ back: [[300, 100_000]], lay: [[305, 100_000]] }] as const;

export const scenarios: Scenario[] = [
  {
    name: 'settings read what people type, refuse the rest, and keep presets apart for each staking mode',
    locale: 'de-DE',
    async run({ app }) {
      await signIn(app);
      await app.expectText('balance', /1\.000,00\s£/);
      await openSettings(app);
      await app.tap('edit-presets');
      await app.type('preset-0', '2,5');
      await app.type('preset-1', '1.000');
      await app.type('preset-2', 'abc');
      await app.tap('presets-save');
      await app.expectText('preset-2-error', 'Enter a number');
      await app.type('preset-2', '');
      await app.tap('presets-save');
      await app.expectText('edit-presets', /2,50\s£.*1\.000\s£/);
      await app.tap('staking-mode-percentBalance');
      await app.expectText('edit-presets', /0,5%.*10%$/);
      await app.tap('staking-mode-fixed');

      await app.type('default-offset', '51');
      await app.expectText('default-offset-error', 'from 0 to 50. It is still 0');
      await app.type('default-offset', ' 3 ');
      await app.type('refresh-interval', '0,4');
      await app.tap('refresh-interval-down');
      await app.expectValue('refresh-interval', '0,2');
      // Nobody kills the app in the same instant as a tap, before its write has begun.
      await app.tap('edit-presets');
      await app.expectVisible('preset-0');
      await app.relaunch();
      await signIn(app);
      await openSettings(app);
      await app.expectValue('default-offset', '3');
      await app.expectValue('refresh-interval', '0,2');
      await app.expectText('edit-presets', '2,50');
    },
  },
  {
    name: "figures follow the account's currency and the device's locale, an urgent toast covers no trading control, and no figure is cut",
    locale: 'de-DE',
    timeZone: 'Asia/Kolkata',
    textScale: 1.6,
    exchange: { currency: 'AUD', rate: 2, balance: 200_000 },
    async run({ app, markets, exchange }) {
      const halfPastUtc = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + 1.5 * HOUR_MS;
      const market = markets.add({
        event: 'Wolverhampton Wanderers v Borussia Mönchengladbach',
        startTime: halfPastUtc,
      });
      const voided = await matchedElsewhere(exchange, market, 0, 'BACK', 123_450, 300);
      await betElsewhere(exchange, market, 1, 'BACK', 1000, 500);
      await app.setViewport(320, 568);
      await signIn(app);
      await app.expectText('exposure', /^1\.244,50\sAU\$$/);
      await app.type('search', 'wolver');
      const hourInIndia = String((new Date(halfPastUtc).getUTCHours() + 6) % 24).padStart(2, '0');
      await app.expectText(`market-row-${market.marketId}`, `${hourInIndia}:00`);
      await openMarket(app, market);
      await app.expectText('profit-101', /\+2\.469,00\sAU\$/);

      await app.tap('market-menu');
      await app.expectVisible('market-menu-sheet');
      exchange.paper.voidBet(voided);
      // Unfolded over the sheet, and folded again once that has closed.
      await app.tap('toast-words');
      await app.tap('sheet-close');
      await app.expectText('toast', /1\.234,50\sAU\$/);
      await app.tap('cancel-all');
      await expectBets(exchange, ['BACK 123450@300', 'BACK 1000@500 x']);
      await app.tap('toast-dismiss');
      await app.expectGone('toast');

      market.setPrices(0, 300, 305);
      await fillSlip(app, { side: 'back', price: '3', stake: '100', offset: 2 });
      await app.expectUncut(/^slip-preset-/);
      await confirmSlip(app);
      await app.expectText('market-protection', 'Exit resting');
      await app.expectInView({ text: /^Worst -100,00/ });
      await showLadder(app);
      await app.expectUncut(/^stake-\d/);
    },
  },
  {
    name: 'a reached loss limit allows only bets that lower the worst case, and loosens only after 24 hours',
    async run({ app, markets, exchange }) {
      const lost = markets.add({ event: 'Mill v Forge', offers: [...OFFERS] });
      const open = markets.add({ offers: [...OFFERS] });
      for (const market of [lost, open]) {
        await exchange.placeElsewhere({
          marketId: market.marketId,
          ...market.runner(0),
          side: 'BACK',
          price: 300,
          size: 3000,
        });
      }
      lost.close([1]);
      await signIn(app);
      await openSettings(app);
      await app.tap('loss-limit');
      await app.type('limit-amount', '25');
      await app.tap('limit-save');
      await app.expectText('loss-limit', 'Reached. Today: -£30.00');
      await app.tap('loss-limit');
      await app.type('limit-amount', '100');
      await app.tap('limit-save');
      await app.expectText('loss-limit', /Rises to £100\.00 on .*£25\.00$/);

      await app.back();
      await openMarket(app, open);
      await app.tap('grid-101-back-0');
      await app.expectText('slip', /loss limit/);
      await app.expectDisabled('slip-confirm');
      await app.tap('sheet-close');
      await placeBet(app, { side: 'lay', price: '3.05', stake: '10' });
      await eventually(() =>
        assert.deepEqual(
          exchange.bets().map(({ side }) => side),
          ['BACK', 'LAY'],
        ),
      );
    },
  },
  {
    name: 'a return says what happened meanwhile, and leaving live trading with a stop armed asks first',
    async run({ app, markets, exchange }) {
      const market = markets.add({ offers: [...OFFERS] });
      await signIn(app);
      await openMarket(app, market);
      await placeBet(app, { side: 'back', price: '3.05', stake: '10', stop: 5 });
      const [bet] = await eventually(() => (assert.equal(exchange.bets().length, 1), exchange.bets()));
      await app.back();
      await app.expectText('unmatched-count', '1');

      await app.background();
      exchange.paper.fillBet(bet!.betId);
      await app.expectGone('unmatched-count');
      await app.foreground();
      await app.expectText('toast', 'While you were away: 1 bet matched. Stops were not running');
      await app.tap('toast-dismiss');
      await app.tap('open-alerts');
      await app.expectCount('alert-matched', 1);
      await app.back();

      await openTab(app, 'recent');
      await openSettings(app);
      for (const leave of ['practice-mode', 'sign-out']) {
        await app.tap(leave);
        await app.expectText('confirm-sheet', 'Your stops will not run');
        await app.tap('confirm-no');
        await app.expectVisible('live-banner');
      }
      exchange.expireSessions();
      await app.expectText('session-expired', 'Your stops cannot fire');
      await app.tap('expired-sign-out');
      await app.tap('confirm-no');
      await signIn(app);
      await app.tap('sign-out');
      await app.tap('confirm-yes');
      await app.expectVisible('sign-in-submit');
      await eventually(() => assert.deepEqual(exchange.tokens(), []));
    },
  },
];
