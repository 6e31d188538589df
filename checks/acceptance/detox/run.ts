// Runs the scenarios on a device: DETOX_CONFIGURATION=ios|android npx node checks/acceptance/detox/run.ts
import { createRequire } from 'node:module';
import { after, before, test } from 'node:test';
import { loadScenarios, type Scenario } from '../scenario.ts';
import { stopSharedBackend } from '../shared-backend.ts';
import { openWorld } from '../world.ts';
import { BrowserOnly, DeviceDriver } from './device-driver.ts';
import ports from './ports.json' with { type: 'json' };

// Detox is no dependency of the project: whoever has a device installs it.
const internals = createRequire(import.meta.url)('detox/internals') as Detox.Internals;

async function runOnDevice(scenario: Scenario): Promise<void> {
  if (scenario.movesClock ?? scenario.locale ?? scenario.timeZone ?? scenario.textScale) {
    throw new BrowserOnly("It sets the device's clock, locale or text size.");
  }
  const app = new DeviceDriver();
  const world = await openWorld(scenario, () => Promise.resolve(app), ports);
  try {
    await scenario.run({ ...world, newDevice: () => Promise.reject(new BrowserOnly('It needs a second device.')) });
  } finally {
    await app.close().finally(() => world.close());
  }
}

const scenarios = await loadScenarios();

before(() => internals.init({ cwd: import.meta.dirname }));
after(() => Promise.all([internals.cleanup(), stopSharedBackend()]));

for (const scenario of scenarios) {
  void test(scenario.name, (context) =>
    runOnDevice(scenario).catch((error: unknown) => {
      if (!(error instanceof BrowserOnly)) throw error;
      context.skip(error.message);
    }),
  );
}
