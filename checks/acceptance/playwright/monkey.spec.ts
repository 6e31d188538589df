import assert from 'node:assert/strict';
import { test } from '@playwright/test';
import { runMonkey } from '../../monkey/monkey.ts';
import { runInBrowser } from './run-in-browser.ts';

test('monkey: nothing is sent or changed that no gesture asked for', ({ browser }, { outputDir }) =>
  runInBrowser(browser, outputDir, {}, async (world) => {
    const { bet } = await runMonkey(world, { seed: 4, gestures: 150 });
    assert.ok(bet > 0, 'It never came to bet.');
  }));
