import {
  type BetfairLink,
  createCatalogue,
  createOrderVenue,
  createPriceFeed,
  endpointsAt,
  openLink,
} from '@greenbook/betfair';
import { stakeRules } from '@greenbook/domain';
import {
  type Clock,
  createEngine,
  type Engine,
  type Journal,
  type OrderVenue,
  type VenueEvent,
} from '@greenbook/engine';
import { type Caller, mortalSockets, unreliableFetch } from './network.ts';
import { DAY_MS, type World } from './world.ts';

export const ACCOUNT = { stakeRules: stakeRules('GBP'), discountPercent: 0 };

/** One life of the app: the real engine on the real client. Once killed, nothing that it does reaches the world. */
export class App implements Caller {
  alive = true;
  readonly engine: Engine;
  private readonly world: World;
  private readonly link: BetfairLink;
  private readonly clock: Clock;

  constructor(world: World) {
    this.world = world;
    const { newId, policy, witness } = world;
    const clock = {
      now: () => world.clock.now(),
      after: (ms: number, run: () => void) => world.clock.after(ms, () => this.alive && run()),
    };
    this.clock = clock;
    this.link = openLink({
      ...{ clock, newId, jurisdiction: 'international', appKey: 'soak', refreshMs: 2000 },
      fetch: unreliableFetch(world, this),
      openSocket: world.streams ? mortalSockets(world, this) : undefined,
      endpoints: endpointsAt('http://127.0.0.1'),
      token: world.exchange.issueToken(),
      onSessionExpired: () => void clock.after(world.dice.int(500, 6000), () => this.signIn()),
    });
    this.engine = createEngine({
      ...{ clock, newId, policy, account: ACCOUNT, distrustDelayedPrices: true },
      catalogue: createCatalogue(this.link),
      feed: createPriceFeed(this.link, ACCOUNT),
      venue: this.watchedVenue(createOrderVenue(this.link)),
      journal: this.unreliableJournal(),
      startOfDay: (time) => time - (time % DAY_MS),
      format: { money: String, price: String, time: String },
    });
    this.engine.onAlert((alert) => this.alive && witness.sawAlert(alert));
    this.engine.setOnline(world.online);
    void this.engine.recover();
  }

  risk(moment: string): void {
    if (this.alive && this.world.dice.chance(this.world.hazards.kills)) this.kill(moment);
  }

  kill(moment: string): void {
    this.world.note(() => `KILLED ${moment}`);
    this.alive = false;
    // Its sockets die with it.
    this.world.exchange.stream.break();
  }

  setOnline(online: boolean): void {
    this.engine.setOnline(online);
    if (online) this.link.wake();
  }

  foreground(): void {
    this.link.wake();
    void this.engine.recover();
  }

  private signIn(): void {
    this.link.setToken(this.world.exchange.issueToken());
    void this.engine.recover();
  }

  /** Shows the witness each placing, and hands the engine reports late, twice and out of order. */
  private watchedVenue(venue: OrderVenue): OrderVenue {
    const { dice, hazards, witness } = this.world;
    const jumble = (listener: (event: VenueEvent) => void) => (event: VenueEvent) => {
      const trouble =
        event.type === 'orders' && dice.chance(hazards.reports) ? dice.pick(['late', 'again']) : undefined;
      if (trouble) this.clock.after(dice.int(1, 6000), () => listener(event));
      if (event.type !== 'orders' || trouble) this.world.note(() => `report ${JSON.stringify(event)} ${trouble ?? ''}`);
      if (trouble !== 'late') listener(event);
    };
    return {
      ...venue,
      subscribe: (listener) => venue.subscribe(jumble(listener)),
      place: (request) => {
        if (this.alive) witness.sawPlacing(request, this.engine.state());
        return venue.place(request);
      },
    };
  }

  /** Writes fail, before or after they take effect, and the app dies on either side of them. */
  private unreliableJournal(): Journal {
    const { dice, hazards, journal, witness } = this.world;
    return {
      load: () => (dice.chance(hazards.storage) ? Promise.reject(new Error('The disk is busy.')) : journal.load()),
      write: async (writes) => {
        const trouble = dice.chance(hazards.storage) ? dice.pick(['refused', 'doubtful', 'slow']) : undefined;
        if (trouble) this.world.note(() => `journal write ${trouble}`);
        if (trouble === 'slow') await new Promise<void>((resolve) => this.clock.after(dice.int(10, 2500), resolve));
        if (dice.chance(30)) this.risk('before a write');
        if (this.alive && trouble !== 'refused') await journal.write(writes);
        if (dice.chance(30)) this.risk('after a write');
        if (!this.alive) return new Promise(() => {});
        if (trouble === undefined || trouble === 'slow') return;
        witness.storageFailed = true;
        throw new Error('The disk is full.');
      },
    };
  }
}
