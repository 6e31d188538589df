import type { EngineState } from '@greenbook/engine';
import { App } from './app.ts';
import type { Dice } from './dice.ts';
import { LINK_EVENTS, MARKET_EVENTS, PHONE_EVENTS } from './events.ts';
import { DEVICE_EVENTS, Hosting } from './host/hosting.ts';
import { checkLedger } from './promises/ledger.ts';
import { checkPayout } from './promises/payout.ts';
import { checkProtection } from './promises/protection.ts';
import { checkCommands } from './promises/sending.ts';
import { checkStrategy } from './promises/strategies.ts';
import { keepWatch } from './promises/watchman.ts';
import type { Happenings } from './scene.ts';
import { STARTING_PRICE_TRADES } from './starting-price-trader.ts';
import { STRATEGY_EVERY, strategyTrades } from './strategy-trader.ts';
import { TRADES } from './trader.ts';
import type { Fault, PromiseName } from './witness.ts';
import { createWorld, NO_HAZARDS, type World } from './world.ts';

const TURNS = 40;
const PAUSES_MS = [0, 0, 0, 20, 150, 150, 400, 400, 400, 1000, 1000, 2500, 7000] as const;
const ALWAYS = new Set(['bet', 'betAtSp', 'startStrategy', 'priceMove']);
/** The longest that a late reply, a timed-out bet and then a stop's orders can take, with room to spare. */
const CALM_STEP_MS = 20_000;
const MOST_CALM_STEPS = 6;

export interface Outcome {
  faults: Fault[];
  /** What the run came to exercise, such as `stop` or `voided`. */
  seen: string[];
}

/** A random half of what can happen, each name as often as its lots. */
function drawLots(dice: Dice, happenings: Happenings): string[] {
  return Object.entries(happenings).flatMap(([name, [lots]]) =>
    ALWAYS.has(name) || dice.chance(50) ? Array<string>(lots).fill(name) : [],
  );
}

/** The app as the trader keeps it: opened again soon after it dies, with the markets on screen. */
class Phone {
  app!: App;
  /** Where the app is a host. */
  readonly hosting: Hosting | undefined;
  private readonly world: World;

  constructor(world: World, hosted: boolean) {
    this.world = world;
    this.hosting = hosted ? new Hosting(world) : undefined;
  }

  state(): EngineState {
    return this.app.desk.engine.state();
  }

  async open(): Promise<void> {
    const { world } = this;
    if (this.app?.alive) return;
    world.note(() => 'launch');
    if (world.launches > 0) world.delays.note('calls');
    this.app = await App.launch(world);
    if (this.hosting) return this.hosting.serve(this.app);
    // Left closed, a market is watched only for what is armed or held in it.
    for (const { marketId } of world.markets) if (world.dice.chance(90)) this.app.desk.engine.watch(marketId, 'open');
  }

  /** The system notices a lost signal late, or not at all. */
  loseSignal(): void {
    const { conditions, exchange, clock, dice, delays, note } = this.world;
    if (!conditions.online) return;
    conditions.online = false;
    exchange.stream.stall();
    const lostMs = dice.int(500, 15_000);
    delays.note('calls', lostMs);
    clock.after(dice.int(0, 3000), () => this.app.setOnline(conditions.online));
    clock.after(lostMs, () => {
      conditions.online = true;
      note(() => 'the signal returns');
      this.app.setOnline(true);
    });
  }
}

async function trade(world: World, phone: Phone): Promise<void> {
  const { dice, clock } = world;
  const trades = world.seed % STRATEGY_EVERY === 0 ? strategyTrades(world) : TRADES;
  const linkEvents: Happenings = world.soundLink ? {} : { ...LINK_EVENTS, loseSignal: [1, () => phone.loseSignal()] };
  const happenings = {
    ...trades,
    ...(world.markets[0].script.market.bspMarket && STARTING_PRICE_TRADES),
    ...MARKET_EVENTS,
    ...PHONE_EVENTS,
    ...linkEvents,
    ...(phone.hosting && DEVICE_EVENTS),
  };
  const lots = drawLots(dice, happenings);
  await clock.advance(phone.hosting ? 1000 : 100);
  for (let turn = 0; turn < TURNS; turn++) {
    if (dice.chance(60)) await phone.open();
    const { app } = phone;
    const name = dice.pick(lots) as string;
    const market = dice.pick(world.markets);
    const device = phone.hosting && dice.pick(phone.hosting.devices);
    // A trader taps whether or not the host is there.
    if (name in MARKET_EVENTS ? !market.isClosed : app.alive || (device && name in TRADES)) {
      world.note(() => `== ${name} in ${market.marketId}`);
      happenings[name]?.[1]({ world, app, market, device });
      // A fault matters most as an exit falls due.
      if ((name in PHONE_EVENTS || name in linkEvents) && dice.chance(60)) market.moveAgainstPosition();
    }
    await clock.advance(dice.pick(PAUSES_MS));
    phone.hosting?.checkTurn();
  }
}

/** Gives the engine time to make good a promise. */
async function awaitPromise(
  world: World,
  promise: PromiseName,
  check: () => Promise<string[]> | string[],
): Promise<void> {
  const { witness, clock } = world;
  for (let step = 1; witness.faults.length === 0; step++) {
    const faults = await check();
    if (faults.length === 0) return;
    if (step === MOST_CALM_STEPS) for (const fault of faults) witness.expect(promise, false, () => fault);
    // Off the beat of a stop's retries, which would otherwise always be caught in the act.
    else await clock.advance(CALM_STEP_MS - 1700);
  }
}

/** Ends the faults and lets the engine find its own feet: nothing tells it to recover. */
async function calmDown(world: World, phone: Phone): Promise<void> {
  Object.assign(world.hazards, NO_HAZARDS);
  phone.hosting?.calm();
  world.note(() => '== calm');
  await phone.open();
  await world.clock.advance(CALM_STEP_MS);
  await awaitPromise(world, 'protected', () => checkProtection(world, phone.state()));
  world.note(() => '== every call is up');
  world.conditions.down.clear();
  await awaitPromise(world, 'ledger', () => checkLedger(world, phone.state()));
  await awaitPromise(world, 'strategy-limits', () => checkStrategy(world, phone.state()));
  await awaitPromise(world, 'protected', () => checkProtection(world, phone.state()));
  await awaitPromise(world, 'link', () => phone.hosting?.differences(phone.app) ?? []);
}

export async function runOnce(seed: number, hosted: boolean, trace?: (line: string) => void): Promise<Outcome> {
  const world = await createWorld(seed, trace);
  const { witness } = world;
  const phone = new Phone(world, hosted);
  await phone.open();
  witness.describe = () => `state ${JSON.stringify(phone.state().trading)}`;
  keepWatch(world, () => (phone.app.alive ? phone.state() : undefined));
  await trade(world, phone);
  await calmDown(world, phone);
  checkCommands(world);
  world.note(witness.describe);
  const seen = [
    ...(phone.hosting?.finish() ?? []),
    ...new Set(world.markets.map(({ script }) => script.market.marketType)),
    ...[...witness.placings.values()].flatMap(({ bspLiability }) => (bspLiability ? 'atStartingPrice' : [])),
    ...[...witness.placings.values()].map(({ purpose }) => purpose),
    ...[...witness.alerts.values()].map(({ kind }) => kind),
  ];
  if (witness.faults.length === 0) await checkPayout(world, phone.state());
  return { faults: witness.faults, seen };
}
