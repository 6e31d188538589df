import assert from 'node:assert/strict';
import { pairingLink } from '@greenbook/host-link';
import { test } from '@playwright/test';
import { NTFY_BIN, startNtfy } from '../../host/programs.ts';
import { TestHost } from '../../host/test-host.ts';
import { expectBets, fillSlip, placeBet } from '../market-steps.ts';
import type { World } from '../scenario.ts';
import { eventually, openMarket, openSettings, openTab, setLimit, signIn, submitSignIn } from '../steps.ts';
import type { BrowserDriver } from './browser-driver.ts';
import buildApp from './build-app.ts';
import { runInBrowser } from './run-in-browser.ts';

const AT_THREE = { back: [[300, 100_000]], lay: [[305, 100_000]] } as const;
const WITH_STOP = { side: 'back', stake: '10', stop: 3 } as const;

function withHost(name: string, run: (world: World & { app: BrowserDriver }, host: TestHost) => Promise<void>): void {
  test(`host: ${name}`, ({ browser }, { outputDir }) =>
    runInBrowser(browser, outputDir, {}, async (world) => {
      const host = await TestHost.create(world.exchange);
      await run(world, host).finally(() => host.close());
    }));
}

for (const killed of NTFY_BIN ? [false, true] : [true]) {
  const name = `a stop fires once with the page closed${killed ? ' and the host killed in between' : ''}, and ntfy is told`;
  withHost(name, async ({ app, markets, exchange }, host) => {
    const market = markets.add({ offers: [AT_THREE] });
    const ntfy = await startNtfy();
    try {
      const options = { webBuild: await buildApp(), ntfy: { url: ntfy.topicUrl } };
      await host.spawn(options);
      app.url = host.url;
      await app.openUrl(pairingLink(host.url, host.newCode()));
      await app.expectAccessible();
      await app.tap('host-connect');
      await openMarket(app, market);
      await placeBet(app, WITH_STOP);
      await app.expectText('market-protection', 'Guarded by host');
      assert.equal(app.page.url(), `${host.url}/`);

      await app.openUrl('about:blank');
      if (killed) await host.stop();
      market.setPrices(0, 350, 355);
      if (killed) await host.spawn(options);
      await expectBets(exchange, ['BACK 1000@300 =1000', 'LAY 845@380 =845']);
      await eventually(async () => {
        const fired = (await ntfy.messages()).filter(({ title }) => title.includes('Stop fired'));
        assert.partialDeepStrictEqual(fired, [{ message: 'Home v Away: Match Odds', priority: 5 }]);
        assert.equal(fired.length, 1);
      });

      await app.launch();
      await app.expectText('toast', 'Stop fired');
      await openMarket(app, market);
      await app.expectText('profit-102', '-£1.55');
      assert.equal(exchange.requests('placeOrders').length, 2);
    } finally {
      await ntfy.close();
    }
  });
}

withHost(
  "on pairing stops stay behind and limits are offered, the host's cap binds, and with the host down a direct sign-in can only close",
  async ({ app, markets, exchange }, host) => {
    const market = markets.add({ offers: [AT_THREE, AT_THREE] });
    const { marketId } = market;
    const { hosted } = await host.start({ allowedOrigins: [app.url] });
    await hosted.served.calls.setPolicy({ marketCap: 1500 });
    await signIn(app);
    await openMarket(app, market);
    await placeBet(app, WITH_STOP);
    await app.back();
    await openTab(app, 'cash-out');
    await app.expectText(`protection-${marketId}`, 'Guarded by this device');
    await openSettings(app);
    for (const limit of ['loss-limit', 'market-cap', 'account-cap']) await setLimit(app, limit, '90');
    await app.tap('open-host');
    await app.type('host-address', 'http://trade.example');
    await app.type('host-code', host.newCode());
    await app.tap('host-connect');
    await app.expectText('host-address-error', 'needs an https address');
    await app.type('host-address', host.url);
    await app.tap('host-connect');
    await app.expectVisible({ text: 'Your stops stay behind' });
    await app.tap('confirm-yes');
    await app.expectText('confirm-sheet', 'had: a daily loss limit of £90.00; a cap of £90.00 on the account.');
    await app.tap('confirm-yes');
    await eventually(() =>
      assert.partialDeepStrictEqual(hosted.served.engine.state(), {
        lossLimit: { limit: 9000 },
        policy: { marketCap: 1500, accountCap: 9000 },
      }),
    );
    await app.expectText('price-source', 'Demo host');
    await openTab(app, 'cash-out');
    await app.expectText(`protection-${marketId}`, 'Unguarded');
    await eventually(() => assert.equal(exchange.tokens().length, 1));

    await openTab(app, 'markets');
    await openMarket(app, market);
    await fillSlip(app, { side: 'back', stake: '10' });
    await app.expectText('slip', '£15.00');
    await app.expectDisabled('slip-confirm');
    await app.tap('sheet-close');
    await placeBet(app, { ...WITH_STOP, stake: '2' });
    await app.back();

    await host.stop();
    await app.expectText('offline-bar', 'Host out of reach');
    await app.relaunch();
    await app.expectText('host-trouble', 'cannot be reached');
    await app.expectAccessible();
    await app.tap('host-direct');
    await submitSignIn(app);
    await app.expectText('price-source', 'Closing only');
    await openMarket(app, market);
    await fillSlip(app, { side: 'back', stake: '2' });
    await app.tap('slip-confirm');
    await app.expectText('slip', 'only cancel and cash out');
    await app.tap('sheet-close');
    // The stop that stayed behind would fire here.
    market.setPrices(0, 350, 355);
    await app.expectText('market-cash-out', '-£1.86');
    await expectBets(exchange, ['BACK 1000@300 =1000', 'BACK 200@300 =200']);
    await app.tap('market-cash-out');
    await eventually(() => assert.equal(exchange.bets().length, 3));

    await host.start({ allowedOrigins: [app.url] });
    await app.relaunch();
    await app.expectText('price-source', 'Demo host');
    host.devices.revoke(1);
    await app.expectText('host-trouble', 'Pair it again');
    assert.equal(exchange.bets().length, 3);
  },
);
