import { type BetfairLink, endpointsAt, openLink } from '@greenbook/betfair';
import { type Desk, type OpenDesk, openDesk } from '@greenbook/desk';
import { stakeRules } from '@greenbook/domain';
import {
  type Clock,
  createSteadyClock,
  type Journal,
  type LocalEngine,
  type OrderVenue,
  type VenueEvent,
} from '@greenbook/engine';
import { MemoryJournal } from '@greenbook/engine/testing';
import { type Caller, mortalSockets, unreliableFetch } from './network.ts';
import { checkMove, checkPlacing } from './promises/sending.ts';
import { DAY_MS, type World } from './world.ts';

const ACCOUNT = { stakeRules: stakeRules('GBP'), discountPercent: 0 };

/** One life of the app: the real live desk on the real client. Once killed, nothing that it does reaches the world. */
export class App implements Caller {
  alive = true;
  open!: OpenDesk;
  desk!: Desk;
  readonly clock: Clock;
  private engine!: LocalEngine;
  private readonly world: World;
  private readonly link: BetfairLink;

  static async launch(world: World): Promise<App> {
    const app = new App(world);
    const { newId, policy, witness } = world;
    app.open = await openDesk(
      { kind: 'live', link: app.link, account: ACCOUNT, accountId: 'soak' },
      {
        ...{ clock: app.clock, newId, policy },
        startOfDay: (time) => time - (time % DAY_MS),
        format: { money: String, price: String, time: String },
        store: (name) => app.unreliableJournal(name),
        wrapVenue: (venue) => app.watchedVenue(venue),
      },
    );
    const { desk, engine } = app.open;
    app.desk = desk;
    app.engine = engine;
    engine.onAlert((alert) => app.alive && witness.sawAlert(alert));
    engine.setOnline(world.conditions.online);
    void engine.recover();
    return app;
  }

  private constructor(world: World) {
    const { clock, conditions, newId } = world;
    const launchedAt = clock.now();
    world.launches++;
    this.world = world;
    this.clock = createSteadyClock({
      wall: () => clock.now() + conditions.clockErrorMs,
      monotonic: () => clock.now() - launchedAt,
      after: (ms, run) => clock.after(ms, () => this.alive && run()),
    });
    this.link = openLink({
      ...{ clock: this.clock, newId, jurisdiction: 'international', appKey: 'soak', refreshMs: 2000 },
      fetch: unreliableFetch(world, this),
      openSocket: world.streams ? mortalSockets(world, this) : undefined,
      endpoints: endpointsAt('http://127.0.0.1'),
      token: world.exchange.issueToken(),
      onSessionExpired: () => void this.clock.after(world.dice.int(500, 6000), () => this.signIn()),
    });
  }

  risk(moment: string): void {
    if (this.alive && this.world.dice.chance(this.world.hazards.kills)) this.kill(moment);
  }

  kill(moment: string): void {
    const { witness, delays, exchange } = this.world;
    this.world.note(() => `KILLED ${moment}`);
    this.alive = false;
    witness.closes.clear();
    witness.moves.clear();
    delays.note('calls');
    // Its sockets die with it.
    exchange.stream.break();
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
    this.world.delays.note('calls');
    this.link.setToken(this.world.exchange.issueToken());
    void this.engine.recover();
  }

  /** Checks each bet as it leaves, and hands the engine reports late, twice and out of order. */
  private watchedVenue(venue: OrderVenue): OrderVenue {
    const { world } = this;
    const { dice, hazards, delays } = world;
    let late = 0;
    const jumble = (listener: (event: VenueEvent) => void) => (event: VenueEvent) => {
      const trouble =
        event.type === 'orders' && dice.chance(hazards.reports) ? dice.pick(['late', 'again']) : undefined;
      if (event.type !== 'orders' || trouble) world.note(() => `report ${JSON.stringify(event)} ${trouble ?? ''}`);
      if (trouble === 'late') {
        late++;
        delays.note('stream');
      }
      if (trouble) {
        this.clock.after(dice.int(1, 6000), () => {
          if (trouble === 'late') late--;
          listener(event);
        });
      }
      if (trouble !== 'late') listener(event);
    };
    return {
      ...venue,
      // A venue that holds a report back is not reporting every change as it happens.
      isReporting: () => late === 0 && venue.isReporting(),
      subscribe: (listener) => venue.subscribe(jumble(listener)),
      place: (request) => {
        if (this.alive) checkPlacing(world, request, this.engine.state());
        return venue.place(request);
      },
      replace: (marketId, marketVersion, moves) => {
        if (this.alive) for (const move of moves) checkMove(world, marketId, move);
        return venue.replace(marketId, marketVersion, moves);
      },
    };
  }

  /** Writes fail, before or after they take effect, and the app dies on either side of them. */
  private unreliableJournal(name: string): Journal {
    const { dice, hazards, stores, witness, conditions, delays } = this.world;
    const journal = stores.get(name) ?? new MemoryJournal();
    stores.set(name, journal);
    const someTrouble = () => (dice.chance(hazards.storage) ? dice.pick(['refused', 'doubtful', 'slow']) : undefined);
    return {
      load: () => (dice.chance(hazards.storage) ? Promise.reject(new Error('The disk is busy.')) : journal.load()),
      write: async (writes) => {
        const trouble = conditions.diskFull ? 'refused' : someTrouble();
        if (trouble) this.world.note(() => `journal write ${trouble}`);
        if (trouble === 'slow') {
          delays.note('calls');
          await new Promise<void>((resolve) => this.clock.after(dice.int(10, 2500), resolve));
        }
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
