import { test } from '@playwright/test';
import { CADDY_BIN } from '../../host/programs.ts';
import { loadScenarios } from '../scenario.ts';
import { runThroughHost } from './through-host.ts';

const TRADING_TOPICS =
  /^(cash-out|closing|defaults-and-rules|dutch|exits|history|ladder|market|scoreline|strategies|unmatched):/;

const scenarios = (await loadScenarios()).filter(({ name, ownEngine }) => TRADING_TOPICS.test(name) && !ownEngine);

for (const scenario of scenarios) {
  const behindCaddy = CADDY_BIN !== undefined && scenario.name.startsWith('exits: a stop');
  test(`through a host${behindCaddy ? ' behind Caddy' : ''}: ${scenario.name}`, ({ browser }, { outputDir }) =>
    runThroughHost(browser, outputDir, scenario, behindCaddy ? CADDY_BIN : undefined));
}
