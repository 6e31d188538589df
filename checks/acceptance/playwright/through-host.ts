import type { Browser } from '@playwright/test';
import { startCaddy } from '../../host/programs.ts';
import { freePort, TestHost } from '../../host/test-host.ts';
import type { Driver } from '../driver.ts';
import type { Scenario, World } from '../scenario.ts';
import type { SignInFields } from '../steps.ts';
import type { BrowserDriver } from './browser-driver.ts';
import buildApp from './build-app.ts';
import { runInBrowser } from './run-in-browser.ts';

/** From the form that asks for a code. */
async function enterCode(app: Driver, code: string): Promise<void> {
  await app.type('host-code', code);
  await app.tap('host-connect');
  await app.expectVisible('tab-markets');
}

/** From the sign-in screen. */
export async function connectTo(app: Driver, host: TestHost): Promise<void> {
  await app.tap('connect-to-host');
  await app.type('host-address', host.url);
  await enterCode(app, host.newCode());
}

/** Runs a scenario as it is written, but where it signs in, its device pairs with a host. With `caddy`, over TLS. */
export async function runThroughHost(
  browser: Browser,
  outputDir: string,
  scenario: Scenario,
  caddy?: string,
): Promise<void> {
  // Caddy's own authority signs its certificate.
  const contexts: Pick<Browser, 'newContext'> = {
    newContext: (options) => browser.newContext({ ...options, ignoreHTTPSErrors: caddy !== undefined }),
  };
  const webBuild = await buildApp();
  const undos: (() => Promise<void>)[] = [];

  async function start(
    { exchange }: World,
    page: string,
    fields?: SignInFields,
  ): Promise<{ host: TestHost; url: string }> {
    const host = await TestHost.create(exchange, fields);
    undos.push(() => host.close());
    if (!caddy) return { host, url: (await host.start({ allowedOrigins: [page] })).url };
    const port = await freePort();
    const { url } = await host.start({ webBuild, publicUrl: `https://127.0.0.1:${port}` });
    undos.push(await startCaddy(caddy, port, host.port));
    return { host, url };
  }

  await runInBrowser(contexts, outputDir, scenario, async (world) => {
    let started: ReturnType<typeof start> | undefined;
    function pairing(app: BrowserDriver): BrowserDriver {
      let paired = false;
      app.connectToHost = async (fields) => {
        const { host, url } = await (started ??= start(world, app.url, fields));
        if (caddy) app.url = url;
        await app.launch();
        if (paired) return app.expectVisible('tab-markets');
        paired = true;
        await (caddy ? enterCode(app, host.newCode()) : connectTo(app, host));
      };
      return app;
    }
    const newDevice = async (): Promise<Driver> => pairing((await world.newDevice()) as BrowserDriver);
    try {
      await scenario.run({ ...world, app: pairing(world.app), newDevice });
      if (!started) throw new Error('It never signed in, so it did not go through a host. Mark it `ownEngine`.');
    } finally {
      for (const undo of undos.reverse()) await undo();
    }
  });
}
