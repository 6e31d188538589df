// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const root = join(import.meta.dirname, '..');
const output = join(root, '.cache/phones');
// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  process.execPath,
  [
    join(root, 'node_modules/expo/bin/cli'),
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    output,
    ...bytecode,
  ],
  {
    cwd: join(root, 'apps/mobile'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
);

for (const platform of ['ios', 'android']) {
  const [file] = globSync(join(output, '_expo/static/js', platform, '*.{hbc,js}'));
  const bundle = readFileSync(file);
  assert.ok(bundle.includes('stream-api.betfair.com'), `The ${platform} bundle cannot reach Betfair.`);
  for (const trace of ['/config.json', '127.0.0.1:84']) {
    assert.ok(!bundle.includes(trace), `The ${platform} bundle holds the stand-in's address (${trace}).`);
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB, with no stand-in address`);
}
