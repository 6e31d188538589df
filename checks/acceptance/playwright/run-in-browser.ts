import assert from 'node:assert/strict';
import { startWebServer, type WebServer } from '@greenbook/cli';
import { type Browser, chromium } from '@playwright/test';
import type { Setting, World } from '../scenario.ts';
import { stopSharedBackend } from '../shared-backend.ts';
import { openWorld } from '../world.ts';
import { BrowserDriver } from './browser-driver.ts';
import buildApp from './build-app.ts';
import { launchOptions } from './chromium.ts';

type Run = (world: World & { app: BrowserDriver }) => Promise<void>;

/** Runs in a world of its own, and fails on a page error or a request that leaves loopback. */
export async function runInBrowser(
  browser: Pick<Browser, 'newContext'>,
  outputDir: string,
  setting: Setting,
  run: Run,
): Promise<void> {
  const folder = await buildApp();
  const devices: BrowserDriver[] = [];
  let web: WebServer | undefined;
  const world = await openWorld(setting, async (config) => {
    web ??= await startWebServer({ port: 0, folder, config });
    const device = await BrowserDriver.open(browser, { ...setting, url: web.url, outputDir });
    devices.push(device);
    return device;
  });
  const faults = () => devices.flatMap((device) => device.faults);
  try {
    await run({ ...world, app: devices[0] as BrowserDriver });
  } catch (error) {
    const shots = await Promise.allSettled(devices.map((device, index) => device.screenshot(`failure-${index + 1}`)));
    for (const shot of shots) if (shot.status === 'fulfilled') console.error(`Screenshot: ${shot.value}`);
    for (const line of [...faults(), ...devices.flatMap((device) => device.consoleErrors)]) console.error(line);
    throw error;
  } finally {
    await Promise.all(devices.map((device) => device.close()));
    await Promise.all([world.close(), web?.close()]);
  }
  assert.deepEqual(faults(), []);
}

/** The same from a plain script, for screenshots and benchmarks. */
export async function driveApp(options: Setting & { outputDir: string }, run: Run): Promise<void> {
  await buildApp();
  const browser = await chromium.launch(launchOptions());
  try {
    await runInBrowser(browser, options.outputDir, options, run);
  } finally {
    await Promise.all([browser.close(), stopSharedBackend()]);
  }
}
