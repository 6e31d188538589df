import { chooseFromMenu, fillSlip, openDutch, openScoreline, showLadder } from './market-steps.ts';
import { betElsewhere, matchedElsewhere } from './position-steps.ts';
import type { World } from './scenario.ts';
import { openMarket, openSettings, openTab, signIn } from './steps.ts';

/** Called with each screen or sheet in view. */
type Visit = (name: string) => Promise<void>;

interface Guide {
  /** Visits what is in view, once it shows `sign`. */
  see(name: string, sign: string | RegExp): Promise<void>;
  /** Opens a sheet, visits it and closes it. */
  sheet(name: string, opener: string): Promise<void>;
}

async function tourMarket({ app }: World, { see, sheet }: Guide): Promise<void> {
  await see('grid', 'grid-101-back-0');
  await fillSlip(app, { side: 'back', stake: '10', offset: 2, stop: 5 });
  await see('slip', 'slip');
  await app.tap('sheet-close');
  await sheet('market-cash-out', 'cash-out-options');
  await chooseFromMenu(app, 'open-rules');
  await see('rules', 'rules-sheet');
  await app.tap('sheet-close');
  await openDutch(app);
  await app.tap('dutch-pick-101:0');
  await see('dutch', 'dutch-amount');
  await app.back();
  await openScoreline(app);
  await see('scoreline', 'score-2-1');
  await app.back();
  await app.tap('open-chart');
  await see('chart', 'chart-range-1h');
  await app.back();
  await showLadder(app);
  await see('ladder', 'ladder-heads');
  await app.tap('market-menu');
  await see('market-menu', 'market-menu-sheet');
  await app.tap('open-runner');
  await see('runner', 'runner-sheet');
  await app.tap('sheet-close');
}

async function tourTabs({ app }: World, { see, sheet }: Guide, marketId: string): Promise<void> {
  await sheet('list-options', 'list-options');
  await app.tap('new-filter');
  await app.tap('filter-save');
  await see('filter-editor', 'filter-name-error');
  await app.type('filter-name', 'Evening');
  await app.tap('filter-save');
  await sheet('arrange-filters', 'arrange-filters');
  await app.tap('open-alerts');
  await see('alerts', /^alert-/);
  await app.back();
  await openTab(app, 'recent');
  await see('recent', /^recent-row-/);
  await app.tap('clear-recent');
  await see('recent-empty', 'empty');
  await openTab(app, 'cash-out');
  await see('cash-out', 'cash-out-all');
  await sheet('cash-out-options', `cash-out-options-${marketId}`);
  await sheet('cash-out-all', 'cash-out-all');
  await openTab(app, 'unmatched');
  await app.tap({ text: /^5[.,]00$/, within: /^unmatched-bet-/ });
  await see('unmatched', 'move-send');
  await openTab(app, 'scores');
  await see('scores', /^match-/);
}

async function tourSettings({ app }: World, { see, sheet }: Guide, settledId: string): Promise<void> {
  await openSettings(app);
  await see('settings', 'settings');
  await app.tap('open-history');
  await see('history', 'history-net');
  await sheet('history-market', `history-market-${settledId}`);
  await sheet('history-export', 'history-export');
  await app.back();
  await sheet('practice-key', 'practice-key-row');
  await sheet('presets', 'edit-presets');
  await sheet('limit', 'loss-limit');
  await app.tap('open-replay');
  await see('replay', 'replay-choose');
  await app.back();
  await app.tap('open-safeguards');
  await see('safeguards', 'stopSlippageTicks');
  await app.back();
  await app.tap('open-account');
  await see('account', 'account-submit');
  await sheet('forgot-password', 'account-forgot');
}

/** Goes through the app's screens and sheets, with open, matched and settled bets to fill them. */
export async function tour(world: World, visit: Visit): Promise<void> {
  const { app, markets, exchange } = world;
  const guide: Guide = {
    async see(name, sign) {
      await app.expectVisible(sign);
      await visit(name);
    },
    async sheet(name, opener) {
      await app.tap(opener);
      await guide.see(name, 'sheet-close');
      await app.tap('sheet-close');
    },
  };
  const [settled, market] = [markets.add({ event: 'Mill v Forge' }), markets.add()];
  for (const each of [settled, market]) await matchedElsewhere(exchange, each, 0, 'BACK', 1000, 300);
  const resting = await betElsewhere(exchange, market, 0, 'BACK', 1000, 500);
  settled.close([0]);
  market.setPrices(0, 248, 250);

  await app.launch();
  await app.tap('sign-in-submit');
  await guide.see('sign-in', 'sign-in-username-error');
  await guide.sheet('jurisdiction', 'sign-in-jurisdiction');
  await signIn(app);
  await guide.see('markets', /^market-row-/);
  await openMarket(app, market);
  await app.expectVisible('grid');
  exchange.paper.fillBet(resting, 200);
  await tourMarket(world, guide);
  await app.back();
  await tourTabs(world, guide, market.marketId);
  await tourSettings(world, guide, settled.marketId);
  await app.setOffline(true);
  await guide.see('offline', 'offline-bar');
}
