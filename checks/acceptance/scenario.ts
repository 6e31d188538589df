import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import type { ScriptedMarkets } from '@greenbook/simulator';
import type { RunningStandIn, StandInSettings } from '@greenbook/standin';
import type { BackendGate } from './backend-gate.ts';
import type { DeviceOptions, Driver } from './driver.ts';

/** All that one scenario has to itself. */
export interface World {
  /** Not yet launched, so that markets can be added first. */
  app: Driver;
  markets: ScriptedMarkets;
  exchange: RunningStandIn;
  backend: BackendGate;
  /** Another device with empty storage, on the same exchange and backend. */
  newDevice(): Promise<Driver>;
  /** Moves the exchange's clock and, if the scenario says `movesClock`, every device's. */
  advance(ms: number): Promise<void>;
}

export interface Setting extends DeviceOptions {
  exchange?: StandInSettings;
}

export interface Scenario extends Setting {
  name: string;
  /** It is about an engine on the device itself, so it is not run through a host. */
  ownEngine?: boolean;
  run(world: World): Promise<void>;
}

/** Each topic's file exports `scenarios`. `TOPIC=a,b` chooses some topics. */
export async function loadScenarios(): Promise<Scenario[]> {
  const folder = new URL('scenarios/', import.meta.url);
  const topics = process.env.TOPIC?.split(',') ?? readdirSync(folder).map((file) => basename(file, '.ts'));
  const all: Scenario[] = [];
  for (const topic of topics) {
    const { scenarios } = (await import(new URL(`${topic}.ts`, folder).href)) as { scenarios: Scenario[] };
    all.push(...scenarios.map((scenario) => ({ ...scenario, name: `${topic}: ${scenario.name}` })));
  }
  return all;
}
