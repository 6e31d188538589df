import { App } from './app.ts';
import type { Dice } from './dice.ts';
import { MARKET_EVENTS, PHONE_EVENTS } from './events.ts';
import { checkLedger } from './ledger-checks.ts';
import { checkProtection } from './protection-checks.ts';
import { type Happenings, TRADES } from './trader.ts';
import { createWorld, type World } from './world.ts';

const TURNS = 30;
const PAUSES_MS = [0, 0, 20, 150, 400, 400, 1000, 1000, 2500, 7000] as const;
const ALWAYS = new Set(['bet', 'priceMove']);
/** The longest that a late reply, a timed-out bet and then a stop's orders can take, with room to spare. */
const CALM_STEP_MS = 20_000;
const MOST_CALM_STEPS = 6;

export interface Outcome {
  faults: string[];
  /** What the run came to exercise, such as `stop` or `voided`. */
  seen: string[];
}

/** A random half of what can happen, each name as often as its lots. */
function drawLots<Args>(dice: Dice, happenings: Happenings<Args>): string[] {
  return Object.entries(happenings).flatMap(([name, [lots]]) =>
    ALWAYS.has(name) || dice.chance(50) ? Array<string>(lots).fill(name) : [],
  );
}

/** The app as the trader keeps it: opened again soon after it dies, with the markets on screen. */
class Phone {
  app: App;
  private readonly world: World;

  constructor(world: World) {
    this.world = world;
    this.app = this.launch();
  }

  revive(): void {
    if (!this.app.alive) this.app = this.launch();
  }

  /** The system notices a lost signal late, or not at all. */
  loseSignal(): void {
    const { world } = this;
    if (!world.online) return;
    world.online = false;
    world.exchange.stream.stall();
    const lostMs = world.dice.int(500, 15_000);
    world.clock.after(world.dice.int(0, 3000), () => this.app.setOnline(world.online));
    world.clock.after(lostMs, () => {
      world.online = true;
      world.note(() => 'the signal returns');
      this.app.setOnline(true);
    });
  }

  private launch(): App {
    this.world.note(() => 'launch');
    const app = new App(this.world);
    // Left closed, a market is watched only for what is armed or held in it.
    for (const { marketId } of this.world.markets) if (this.world.dice.chance(90)) app.engine.watch(marketId, 'open');
    return app;
  }
}

async function trade(world: World, phone: Phone): Promise<void> {
  const { dice, clock } = world;
  const signal = { loseSignal: [1, () => phone.loseSignal()] } as const;
  const lots = [
    ...drawLots(dice, TRADES),
    ...drawLots(dice, MARKET_EVENTS),
    ...drawLots(dice, { ...PHONE_EVENTS, ...signal }),
  ];
  const happenings = { ...TRADES, ...MARKET_EVENTS, ...PHONE_EVENTS, ...signal };
  await clock.advance(100);
  for (let turn = 0; turn < TURNS; turn++) {
    if (dice.chance(60)) phone.revive();
    const { app } = phone;
    const name = dice.pick(lots) as keyof typeof happenings;
    const market = dice.pick(world.markets);
    if (name in MARKET_EVENTS ? !market.isClosed : app.alive) {
      world.note(() => `== ${name} in ${market.marketId}`);
      (happenings as Happenings<object>)[name]?.[1]({ world, app, engine: app.engine, market });
    }
    await clock.advance(dice.pick(PAUSES_MS));
  }
}

/** Ends the faults and lets the engine find its own feet: nothing tells it to recover. */
async function calmDown(world: World, phone: Phone): Promise<string[]> {
  const { witness, clock } = world;
  Object.assign(world.hazards, { network: 0, reports: 0, storage: 0, kills: 0 });
  world.note(() => '== calm');
  phone.revive();
  await clock.advance(CALM_STEP_MS);
  for (let step = 1; ; step++) {
    const state = phone.app.engine.state();
    const faults = [...(await checkLedger(world, state)), ...checkProtection(world, state)];
    if (witness.faults.length > 0 || faults.length === 0 || step === MOST_CALM_STEPS) return faults;
    // Off the beat of a stop's retries, which would otherwise always be caught in the act.
    await clock.advance(CALM_STEP_MS - 1700);
  }
}

export async function runOnce(seed: number, trace?: (line: string) => void): Promise<Outcome> {
  const world = await createWorld(seed, trace);
  const { witness } = world;
  const phone = new Phone(world);
  await trade(world, phone);
  const lasting = await calmDown(world, phone);
  world.note(() => JSON.stringify(phone.app.engine.state().trading, undefined, 1));
  const seen = [
    ...[...witness.placings.values()].map(({ purpose }) => purpose),
    ...[...witness.alerts.values()].map(({ kind }) => kind),
  ];
  return { faults: [...witness.faults, ...lasting], seen: [...new Set(seen)] };
}
