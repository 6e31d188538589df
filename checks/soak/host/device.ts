import type { Desk } from '@greenbook/desk';
import { type Clock, COMMAND_LIFE_MS, type Result } from '@greenbook/engine';
import { HostLink, type OpenLinkSocket } from '@greenbook/host-link';
import type { SentCommand } from '../witness.ts';
import { DAY_MS, type World } from '../world.ts';
import type { Reception } from './wire.ts';

/** A command as the device that first sent it knows it. */
export interface Tap {
  device: Device;
  sent: SentCommand;
  /** By the true time. */
  expiresAt: number;
  wasOffline: boolean;
  /** What the trader was told. */
  told?: Result;
}

/** A paired device: the real link, on a clock of its own. */
export class Device {
  readonly link: HostLink;
  readonly clock: Clock;
  readonly reception: Reception;
  readonly desk: Pick<Desk, 'engine' | 'feed'>;
  private readonly world: World;
  private readonly taps: Map<string, Tap>;

  constructor(world: World, key: string, taps: Map<string, Tap>, wire: (reception: Reception) => OpenLinkSocket) {
    const { clock, dice, witness } = world;
    const aheadMs = dice.pick([0, -45_000, 45_000, DAY_MS]);
    this.world = world;
    this.taps = taps;
    this.clock = { now: () => clock.now() + aheadMs, after: (ms, run) => clock.after(ms, run) };
    this.reception = { hazard: dice.pick([0, 3, 15]), blockedUntil: 0 };
    this.link = new HostLink({ openSocket: wire(this.reception), clock: this.clock, key });
    this.desk = { engine: this.link, feed: this.link.feed };
    const told = new Set<string>();
    this.link.onAlert(({ id, message }) => {
      witness.expect('link', !told.has(id), () => `A device was told twice: ${message}`);
      told.add(id);
    });
    for (const { marketId } of world.markets) if (dice.chance(80)) this.link.watch(marketId, 'open');
  }

  /** A command belongs to the device that first sent it, so a repeat goes the same way. */
  async send(sent: SentCommand): Promise<Result> {
    const { id } = sent.command;
    const earlier = this.taps.get(id);
    // What was refused for want of a link is never sent later.
    if (earlier?.wasOffline) return earlier.told as Result;
    if (earlier) return earlier.device.link.send(sent.command);
    const tap: Tap = {
      device: this,
      sent,
      wasOffline: this.link.status !== 'connected',
      expiresAt: this.world.clock.now() + COMMAND_LIFE_MS,
    };
    this.taps.set(id, tap);
    this.world.note(() => `  tap ${id}`);
    tap.told = await this.link.send(sent.command);
    this.world.note(() => `  told ${id} ${JSON.stringify(tap.told)}`);
    return tap.told;
  }

  enterTunnel(): void {
    const { clock, dice } = this.world;
    this.reception.blockedUntil = clock.now() + dice.pick([1000, 3000, 5500, 12_000, 40_000]);
  }
}
