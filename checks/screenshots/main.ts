// `npm run screenshots`: the manual's pictures, from the practice trade that docs/first-trade.md describes.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { CHECKOUT } from '@greenbook/cli';
import { SPORT } from '@greenbook/domain';
import { confirmSlip } from '../acceptance/market-steps.ts';
import { driveApp } from '../acceptance/playwright/run-in-browser.ts';
import { openTab, startPracticeOnly } from '../acceptance/steps.ts';

const FOLDER = join(CHECKOUT, 'docs/images');
/** The generated day is a function of the time, so this picks the race. */
const MOMENT = Date.UTC(2027, 5, 12, 13, 57, 30);
const STEP_MS = 2000;
const HELD_SECONDS = 10;
const BEST_BACKS = /^grid-.*-back-0$/;
/** Nothing on the page says when a canvas has been painted. */
const PAINT_MS = 1500;

await mkdir(FOLDER, { recursive: true });
await driveApp({ outputDir: join(CHECKOUT, 'test-results'), movesClock: true }, async ({ app }) => {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setDeviceMetricsOverride', {
    width: 390,
    height: 844,
    deviceScaleFactor: 2,
    mobile: true,
  });

  async function shoot(name: string): Promise<void> {
    await app.expectGone('toast');
    await app.expectGone('loading');
    await setTimeout(PAINT_MS);
    const { data } = await session.send('Page.captureScreenshot', { format: 'webp', quality: 80 });
    await writeFile(join(FOLDER, `${name}.webp`), data, 'base64');
    console.log(`docs/images/${name}.webp`);
  }

  async function letTrade(seconds: number): Promise<void> {
    for (let passed = 0; passed < seconds * 1000; passed += STEP_MS) await app.advanceClock(STEP_MS);
  }

  await app.page.clock.setSystemTime(MOMENT);
  await startPracticeOnly(app);
  await app.tap(`sport-${SPORT.horseRacing}`);
  await shoot('markets');
  await app.tap({ text: /Hcap|Stks|Mdn/, index: 1 });
  await app.expectVisible('grid');
  await letTrade(136);

  // A race opens with its favourite first.
  const favourite = 0;
  await app.tap({ id: BEST_BACKS, index: favourite });
  await app.type('slip-stake', '25');
  await app.type('slip-offset', '3');
  await app.type('slip-stop', '4');
  await shoot('slip');
  await confirmSlip(app);
  await letTrade(HELD_SECONDS);
  await shoot('grid');
  await app.tap({ id: /^grid-name-/, index: favourite });
  await app.expectVisible(/^ladder-back-/);
  await shoot('ladder');
  await app.tap('open-chart');
  await app.expectVisible('chart-plot');
  await shoot('chart');
  await app.back();
  await app.back();
  await openTab(app, 'cash-out');
  await app.tap(/^cash-out-options-/);
  await app.expectVisible('cash-out-send');
  await letTrade(4);
  await shoot('cash-out');
});
