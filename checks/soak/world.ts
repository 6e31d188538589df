import { setImmediate } from 'node:timers/promises';
import { DEFAULT_POLICY, type Policy } from '@greenbook/engine';
import { ManualClock, MemoryJournal } from '@greenbook/engine/testing';
import { createScriptedMarkets, NO_LATENCY, TYPICAL_LATENCY } from '@greenbook/simulator';
import { createStandIn, type StandIn } from '@greenbook/standin';
import { Dice } from './dice.ts';
import { MovingMarket } from './moving-market.ts';
import { Witness } from './witness.ts';

export const DAY_MS = 86_400_000;
const START = Date.UTC(2027, 0, 6, 12);

/** How often each thing goes wrong, as a percentage of its chances. Most runs lack several, so the rest go deep. */
export interface Hazards {
  network: number;
  reports: number;
  storage: number;
  kills: number;
}

/** Everything that outlives the app. */
export interface World {
  dice: Dice;
  clock: ManualClock;
  exchange: StandIn;
  markets: [MovingMarket, ...MovingMarket[]];
  journal: MemoryJournal;
  policy: Policy;
  hazards: Hazards;
  witness: Witness;
  /** Whether the phone has a signal. */
  online: boolean;
  /** Whether the phone can open the stream at all. */
  streams: boolean;
  newId(): string;
  /** Adds a line to the run's trace, if one is wanted. */
  note(line: () => string): void;
}

export async function createWorld(seed: number, trace: ((line: string) => void) | undefined): Promise<World> {
  const dice = new Dice(seed);
  const clock = new ManualClock(START, setImmediate);
  const source = createScriptedMarkets(clock);
  const markets: World['markets'] = [new MovingMarket(dice, source, START)];
  if (dice.chance(40)) markets.push(new MovingMarket(dice, source, START));
  const exchange = await createStandIn({
    clock,
    source,
    balance: dice.pick([100_000, 100_000, 100_000, 6000]),
    endedBets: dice.pick(['stay', 'vanish']),
    movedRefs: dice.pick(['kept', 'kept', 'lost']),
    clearingMs: dice.pick([0, 0, 5000]),
    latency: dice.pick([NO_LATENCY, TYPICAL_LATENCY]),
  });
  const policy: Policy = {
    ...DEFAULT_POLICY,
    offsetDirection: dice.pick(['profit', 'profit', 'profit', 'higherLay']),
    offsetStake: dice.pick(['equal', 'greened']),
    marketCap: dice.pick([undefined, undefined, undefined, 4000]),
  };
  const hazards = {
    network: dice.pick([0, 10, 30]),
    reports: dice.pick([0, 30]),
    storage: dice.pick([0, 0, 15]),
    kills: dice.pick([0, 0, 4]),
  };
  const note: World['note'] = (line) => trace?.(`${((clock.now() - START) / 1000).toFixed(3).padStart(8)} ${line()}`);
  const witness = new Witness(clock, exchange, markets, policy, note);
  const journal = new MemoryJournal();
  let ids = 0;
  const streams = dice.chance(85);
  const { endedBets, movedRefs } = exchange.settings;
  note(() => JSON.stringify({ hazards, streams, policy, endedBets, movedRefs }));
  return {
    dice,
    clock,
    exchange,
    markets,
    journal,
    policy,
    hazards,
    witness,
    streams,
    note,
    online: true,
    newId: () => `r${++ids}`,
  };
}
