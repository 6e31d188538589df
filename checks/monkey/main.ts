import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { CHECKOUT } from '@greenbook/cli';
import { chromium } from '@playwright/test';
import { range } from 'remeda';
import buildApp from '../acceptance/playwright/build-app.ts';
import { launchOptions } from '../acceptance/playwright/chromium.ts';
import { runInBrowser } from '../acceptance/playwright/run-in-browser.ts';
import { stopSharedBackend } from '../acceptance/shared-backend.ts';
import { runMonkey } from './monkey.ts';

const USAGE = 'Usage: npm run monkey -- [--seed S] [--gestures N] [--workers N] [--without-rule]';
/** Each seed has a fresh app and exchange, for this many gestures. */
const GESTURES_A_SEED = 250;

function readOptions(): { seed: number; gestures: number; workers: number; withoutRule: boolean } {
  const text = (value: number) => ({ type: 'string', default: String(value) }) as const;
  const options = {
    seed: text(1),
    gestures: text(10_000),
    workers: text(3),
    'without-rule': { type: 'boolean', default: false },
  } as const;
  try {
    const { values } = parseArgs({ options });
    const whole = (name: 'seed' | 'gestures' | 'workers'): number => {
      if (!/^[1-9]\d{0,8}$/.test(values[name])) throw new Error(`--${name} takes a whole number from 1 to 999999999.`);
      return Number(values[name]);
    };
    return {
      seed: whole('seed'),
      gestures: whole('gestures'),
      workers: whole('workers'),
      withoutRule: values['without-rule'],
    };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

const { seed: firstSeed, gestures: wanted, workers, withoutRule } = readOptions();
await buildApp();
const browser = await chromium.launch(launchOptions());
const total = { handedOut: 0, gestures: 0, passed: 0, failed: 0 };

async function keepBusy(): Promise<void> {
  while (total.handedOut < wanted) {
    const seed = firstSeed + total.handedOut / GESTURES_A_SEED;
    const gestures = Math.min(GESTURES_A_SEED, wanted - total.handedOut);
    total.handedOut += gestures;
    try {
      await runInBrowser(browser, join(CHECKOUT, 'test-results', `monkey-${seed}`), {}, async (world) => {
        const { bet, cancel, move } = await runMonkey(world, { seed, gestures, withoutRule });
        console.log(`seed ${seed}: ${gestures} gestures; bets ${bet}, cancels ${cancel}, moves ${move}`);
      });
      total.gestures += gestures;
      total.passed++;
    } catch (error) {
      console.log(`FAIL seed ${seed}: ${(error as Error).message}`);
      total.failed++;
    }
  }
}

await Promise.all(range(0, Math.min(workers, Math.ceil(wanted / GESTURES_A_SEED))).map(keepBusy));
await Promise.all([browser.close(), stopSharedBackend()]);
console.log(`${total.gestures} gestures in the seeds that passed\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed === 0 ? 0 : 1;
