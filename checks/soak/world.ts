import { setImmediate } from 'node:timers/promises';
import type { Order } from '@greenbook/domain';
import { DEFAULT_POLICY, type Policy } from '@greenbook/engine';
import { ManualClock, MemoryJournal } from '@greenbook/engine/testing';
import { createScriptedMarkets, NO_LATENCY, TYPICAL_LATENCY } from '@greenbook/simulator';
import { createStandIn, type StandIn } from '@greenbook/standin';
import { Delays } from './delays.ts';
import { Dice } from './dice.ts';
import { OTHER_KINDS, type OtherKind } from './market-kinds.ts';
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

export const NO_HAZARDS: Hazards = { network: 0, reports: 0, storage: 0, kills: 0 };

/** The phone and its link, as the run's events have left them. */
export interface Conditions {
  online: boolean;
  diskFull: boolean;
  /** The exchange's operations that answer only with an error. */
  down: Set<string>;
  /** Stream connections that were open at this time have been falling behind since. */
  laggingSince: number | undefined;
  /** How far the phone's clock is ahead of the exchange's. */
  clockErrorMs: number;
}

/** Everything that outlives the app. */
export interface World {
  seed: number;
  dice: Dice;
  clock: ManualClock;
  exchange: StandIn;
  markets: [MovingMarket, ...MovingMarket[]];
  /** By name. */
  stores: Map<string, MemoryJournal>;
  policy: Policy;
  /** Nothing comes between the phone and the exchange in this run, so its promises hold to the instant. */
  soundLink: boolean;
  hazards: Hazards;
  conditions: Conditions;
  delays: Delays;
  witness: Witness;
  /** Whether the phone can open the stream at all. */
  streams: boolean;
  /** How many times the app has been opened. */
  launches: number;
  market(marketId: string): MovingMarket;
  newId(): string;
  /** Adds a line to the run's trace, if one is wanted. */
  note(line: () => string): void;
}

function describe(order: Order): string {
  const { marketId, betId, selectionId, side, size, price, sizeMatched, sizeRemaining, sizeVoided } = order;
  return `exchange: bet ${betId} ${marketId} ${selectionId} ${side} ${size}@${price} matched ${sizeMatched}@${order.averagePriceMatched} left ${sizeRemaining} void ${sizeVoided}`;
}

export function storedRecords({ stores }: World): string[] {
  return [...stores.values()].flatMap(({ records }) => [...records.values()]);
}

export async function createWorld(seed: number, trace: ((line: string) => void) | undefined): Promise<World> {
  const dice = new Dice(seed);
  const clock = new ManualClock(START, setImmediate);
  const note: World['note'] = (line) => trace?.(`${((clock.now() - START) / 1000).toFixed(3).padStart(8)} ${line()}`);
  const source = createScriptedMarkets(clock);
  const exchange = await createStandIn({
    clock,
    source,
    balance: dice.pick([100_000, 100_000, 100_000, 6000]),
    endedBets: dice.pick(['stay', 'vanish']),
    movedRefs: dice.pick(['kept', 'kept', 'lost']),
    clearingMs: dice.pick([0, 0, 5000]),
    latency: dice.pick([NO_LATENCY, TYPICAL_LATENCY]),
  });
  exchange.paper.venue.subscribe((event) => {
    if (event.type === 'orders') for (const order of event.orders) note(() => describe(order));
  });
  const newMarket = (other?: OtherKind) => new MovingMarket({ dice, clock, exchange, note }, source, other);
  // Every third run, so that a few seeds reach every kind.
  const markets: World['markets'] = [
    newMarket(seed % 3 === 0 ? OTHER_KINDS[(seed / 3) % OTHER_KINDS.length] : undefined),
  ];
  if (dice.chance(30)) markets.push(newMarket());
  const policy: Policy = {
    ...DEFAULT_POLICY,
    offsetDirection: dice.pick(['profit', 'profit', 'profit', 'higherLay']),
    offsetStake: dice.pick(['equal', 'greened']),
    marketCap: dice.pick([undefined, undefined, undefined, undefined, 1500, 4000]),
    accountCap: dice.pick([undefined, undefined, undefined, undefined, 3000]),
    maxTransactionsPerHour: dice.chance(5) ? 6 : DEFAULT_POLICY.maxTransactionsPerHour,
  };
  const soundLink = dice.chance(30);
  const hazards = soundLink
    ? { ...NO_HAZARDS }
    : {
        network: dice.pick([0, 10, 30]),
        reports: dice.pick([0, 30]),
        storage: dice.pick([0, 0, 15]),
        kills: dice.pick([0, 0, 4]),
      };
  const streams = soundLink || dice.chance(80);
  const clockErrorMs = dice.pick([0, 0, 0, -45_000, 45_000, -DAY_MS, DAY_MS]);
  const { endedBets, movedRefs } = exchange.settings;
  note(() => JSON.stringify({ soundLink, hazards, streams, clockErrorMs, policy, endedBets, movedRefs }));
  let ids = 0;
  return {
    ...{ seed, dice, clock, exchange, markets, policy, soundLink, hazards, streams, note },
    stores: new Map(),
    conditions: { online: true, diskFull: false, down: new Set(), laggingSince: undefined, clockErrorMs },
    delays: new Delays(clock, streams),
    witness: new Witness(note),
    launches: 0,
    market: (marketId) => markets.find((market) => market.marketId === marketId) as MovingMarket,
    newId: () => `r${++ids}`,
  };
}
