import type { Command, Engine, Freshness, Result } from '@greenbook/engine';
import { MemoryJournal } from '@greenbook/engine/testing';
import { HostedDesk, LinkServer, type ServedDesk } from '@greenbook/host';
import type { App } from '../app.ts';
import { deliver } from '../commands.ts';
import type { Happenings, Scene } from '../scene.ts';
import type { World } from '../world.ts';
import { Device, type Tap } from './device.ts';
import { checkArrival, checkFreshness, checkTaps, differences } from './promises.ts';
import { type Listener, unreliableWire } from './wire.ts';

const KEYS = ['phone', 'tablet'];

const PAIRED = {
  pair: () => undefined,
  isPaired: () => true,
  withKey: (name: string) => ({ id: KEYS.indexOf(name), name, readOnly: false, pairedAt: 0 }),
};

export const DEVICE_EVENTS: Happenings = {
  tunnel: [2, ({ device }: Scene): unknown => device?.enterTunnel()],
  deviceWakes: [1, ({ device }: Scene): unknown => device?.link.wake()],
};

/** Makes the run's app a host, and has the trader use two devices that are paired with it. */
export class Hosting {
  readonly devices: Device[];
  private readonly world: World;
  private readonly settings = new MemoryJournal();
  private readonly taps = new Map<string, Tap>();
  private readonly freshUntil = new Map<string, number>();
  private listener: Listener | undefined;

  constructor(world: World) {
    this.world = world;
    if (!world.soundLink && world.dice.chance(50)) world.hazards.kills = 4;
    this.devices = KEYS.map(
      (key) => new Device(world, key, this.taps, (reception) => unreliableWire(world, reception, () => this.listener)),
    );
  }

  /** For each life of the app. */
  async serve(app: App): Promise<void> {
    const { witness, newId } = this.world;
    const open = () => Promise.resolve(app.open);
    const priceHistory = () => Promise.resolve([]);
    const { served } = await HostedDesk.open({ open, settings: this.settings, standIn: true, newId, priceHistory });
    const desk: ServedDesk = {
      ...served,
      engine: { ...served.engine, send: ((command) => this.arrive(app, command)) as Engine['send'] },
      feed: { ...served.feed, freshness: (marketId) => this.noteFreshness(app, marketId) },
    };
    const log = (line: string): void => witness.expect('no-crash', false, () => line);
    const links = new LinkServer({ desk: () => desk, devices: PAIRED, clock: app.clock, log });
    this.listener = { links, isAlive: () => app.alive };
  }

  checkTurn(): void {
    for (const device of this.devices) checkFreshness(this.world, device, this.freshUntil);
  }

  calm(): void {
    for (const { reception } of this.devices) Object.assign(reception, { hazard: 0, blockedUntil: 0 });
  }

  differences(app: App): string[] {
    return this.devices.flatMap((device) => differences(this.world, device, app.desk));
  }

  /** What the run came to exercise. */
  finish(): string[] {
    const taps = [...this.taps.values()];
    checkTaps(this.world, taps);
    const answers = taps.flatMap(({ told }) => (told && 'code' in told ? [`${told.status} ${told.code}`] : []));
    const ofLink = answers.filter((answer) => /EXPIRED|HOST_UNREACHABLE/.test(answer));
    return [...ofLink, ...(taps.some(({ sent }) => sent.deliveries > 1) ? ['delivered again'] : [])];
  }

  private async arrive({ desk }: App, command: Command): Promise<Result> {
    const tap = this.taps.get(command.id.replace(/^.*:/, '')) as Tap;
    const check = checkArrival(this.world, tap, command);
    const engine = { ...desk.engine, send: (() => desk.engine.send(command)) as Engine['send'] };
    const result = await deliver(this.world, { ...desk, engine }, tap.sent);
    check(result);
    return result;
  }

  private noteFreshness({ desk, clock }: App, marketId: string): Freshness | undefined {
    const freshness = desk.feed.freshness(marketId);
    const until = (freshness?.staleAt ?? -Infinity) - clock.now() + this.world.clock.now();
    this.freshUntil.set(marketId, Math.max(until, this.freshUntil.get(marketId) ?? 0));
    return freshness;
  }
}
