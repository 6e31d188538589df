import type { AppConfig } from '@greenbook/cli';
import { createScriptedMarkets } from '@greenbook/simulator';
import { startStandIn } from '@greenbook/standin';
import { openBackendGate } from './backend-gate.ts';
import type { Driver } from './driver.ts';
import type { Setting, World } from './scenario.ts';

/** A runner's part: it makes devices whose app is pointed at these servers. */
export type OpenDevice = (config: AppConfig) => Promise<Driver>;

export async function openWorld(
  setting: Setting,
  openDevice: OpenDevice,
  ports: { exchange?: number; stream?: number; backend?: number } = {},
): Promise<World & { close(): Promise<void> }> {
  const exchange = await startStandIn({
    ...setting.exchange,
    port: ports.exchange,
    streamPort: ports.stream,
    source: createScriptedMarkets,
  });
  const backend = await openBackendGate(ports.backend);
  const devices: Driver[] = [];

  async function newDevice(): Promise<Driver> {
    const device = await openDevice({ exchange: exchange.url, stream: exchange.streamUrl, backend: backend.url });
    devices.push(device);
    return device;
  }

  return {
    app: await newDevice(),
    markets: exchange.source,
    exchange,
    backend,
    newDevice,
    async advance(ms) {
      // Devices first: one that had already learnt the exchange's new time would move twice as far.
      if (setting.movesClock) await Promise.all(devices.map((device) => device.advanceClock(ms)));
      await exchange.clock.advance(ms);
    },
    async close() {
      backend.close();
      await exchange.close();
    },
  };
}
