import { pathToFileURL } from 'node:url';
import { test } from '@playwright/test';
import { type Scenario, scenarioFiles } from '../scenario.ts';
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

for (const { topic, path } of scenarioFiles()) {
  const { scenarios } = (await import(pathToFileURL(path).href)) as { scenarios: Scenario[] };
  for (const scenario of scenarios) {
    scenarioTest(`${topic}: ${scenario.name}`, ({ browser }, { outputDir }) =>
      runInBrowser(browser, outputDir, scenario, scenario.run),
    );
  }
}
