import { test } from '@playwright/test';
import { loadScenarios } from '../scenario.ts';
import { runInBrowser } from './run-in-browser.ts';

// A worker's backend is in memory, and ends with the worker.
for (const scenario of await loadScenarios()) {
  test(scenario.name, ({ browser }, { outputDir }) => runInBrowser(browser, outputDir, scenario, scenario.run));
}
