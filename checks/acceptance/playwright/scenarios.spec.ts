import { test } from '@playwright/test';
import { loadScenarios } from '../scenario.ts';
import { stopSharedBackend } from '../shared-backend.ts';
import { runInBrowser } from './run-in-browser.ts';

const scenarioTest = test.extend<object, { backend: void }>({
  backend: [
    async ({ browserName: _ }, use) => {
      await use();
      await stopSharedBackend();
    },
    { scope: 'worker', auto: true },
  ],
});

for (const scenario of await loadScenarios()) {
  scenarioTest(scenario.name, ({ browser }, { outputDir }) => runInBrowser(browser, outputDir, scenario, scenario.run));
}
