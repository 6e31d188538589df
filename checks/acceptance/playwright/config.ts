import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { CHECKOUT } from '@greenbook/cli';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './chromium.ts';

// Workers inherit it. Playwright empties its output folder, so runs side by side need one each.
process.env.GREENBOOK_RESULTS ??= join(CHECKOUT, 'test-results', String(process.pid));

export default defineConfig({
  testDir: '.',
  testMatch: `${process.env.SPEC ?? (process.env.TOPIC ? 'scenarios' : '!(through-host)')}.spec.ts`,
  globalSetup: './build-app.ts',
  outputDir: process.env.GREENBOOK_RESULTS,
  fullyParallel: true,
  workers: process.env.TOPIC ? 1 : Math.min(4, availableParallelism()),
  timeout: 180_000,
  // Real gestures can miss on a starved machine. A scenario that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { launchOptions: launchOptions() },
});
