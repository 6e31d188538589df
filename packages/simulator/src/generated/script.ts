import { CLASSIC, type Market, type MarketHeading, type Money, marketKind, type RunnerStatus } from '@greenbook/domain';
import { between, type Key } from './chance.ts';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** How a market trades for a while. */
export interface Mood {
  /** The best prices move once in a beat at most. */
  beatMs: number;
  /** How often the sizes of a runner at evens change. */
  pulseMs: number;
  /** The mean number of empty ticks between the best back and lay. */
  gap: number;
  /** The mean size of a level near evens. */
  depth: Money;
  /** Counting both sides, as the exchange does. */
  volumePerSecond: Money;
}

/** A stretch of a market's life, which lasts until the next one starts. */
export interface Phase {
  from: number;
  inPlay: boolean;
  /** Absent while the market is suspended. */
  mood?: Mood;
  suspendReason?: string;
}

/** All that will happen in a market, fixed by the seed. */
export interface Script {
  /** In order of time. */
  phases: Phase[];
  closesAt: number;
  betDelaySeconds: number;
  numberOfWinners: number;
  /** Each runner's true price in hundredths, on or off the ladder; 0 for one that nobody quotes. */
  fairPrices(time: number): number[];
  results(): RunnerStatus[];
  adjustmentFactors?(): number[];
  nonRunner?: { index: number; at: number };
  /** A line market's runs, in hundredths. */
  line?: number;
}

export interface GeneratedMarket {
  key: Key;
  market: Market;
  script: Script;
}

/** An event's place in the schedule. */
export interface Billing {
  key: Key;
  /** The day's key, for what neighbouring events must agree on. */
  dayKey: Key;
  slot: number;
  eventId(number: number): string;
  opensAt: number;
  startTime: number;
  marketId(index: number): string;
}

export type EventHeading = Pick<MarketHeading, 'event' | 'sportId' | 'sportName' | 'competition'>;

export type MarketTerms = Pick<Market, 'name' | 'marketType' | 'runners'> &
  Partial<Pick<Market, 'bettingType' | 'kind' | 'ladder' | 'bspMarket'>>;

export type Offering = MarketTerms & { script: Script };

/** Gives an event's markets their ids and the terms that they share. */
export function listMarkets(billing: Billing, heading: EventHeading, offerings: Offering[]): GeneratedMarket[] {
  const popularity = between(billing.key, -1, 0.7, 1.3);
  return offerings.map(({ script, bettingType = 'ODDS', ...terms }, index) => ({
    key: billing.key + 1000 * (index + 1),
    script: { ...script, phases: scaleMoney(script.phases, popularity) },
    market: {
      ...heading,
      marketId: billing.marketId(index),
      startTime: billing.startTime,
      bettingType,
      kind: marketKind(bettingType, terms.marketType),
      ladder: CLASSIC,
      commissionPercent: 5,
      discountAllowed: false,
      turnsInPlay: true,
      persistenceEnabled: true,
      bspMarket: false,
      ...terms,
    },
  }));
}

/** The same mood with more or less money in it. */
function scaled(mood: Mood, share: number): Mood {
  return {
    ...mood,
    pulseMs: Math.round(mood.pulseMs / share ** 0.25),
    gap: mood.gap + 0.1 * Math.max(0, 1 / share - 1),
    depth: mood.depth * Math.sqrt(share),
    volumePerSecond: mood.volumePerSecond * share,
  };
}

export function scaleMoney(phases: Phase[], share: number): Phase[] {
  return phases.map((phase) => (phase.mood ? { ...phase, mood: scaled(phase.mood, share) } : phase));
}

export function phaseAt(phases: Phase[], time: number): Phase {
  return phases.findLast((phase) => phase.from <= time) ?? (phases[0] as Phase);
}

/** Adds a suspension, after which the market carries on as it would have. */
export function withSuspension(phases: Phase[], from: number, to: number, suspendReason?: string): Phase[] {
  return [
    ...phases.filter((phase) => phase.from < from),
    { from, inPlay: phaseAt(phases, from).inPlay, suspendReason },
    { ...phaseAt(phases, to), from: to },
    ...phases.filter((phase) => phase.from > to),
  ];
}

/** Suspends the market for good. */
export function endingAt(phases: Phase[], time: number): Phase[] {
  return [...phases.filter((phase) => phase.from < time), { from: time, inPlay: true }];
}

export function oddsOf(chance: number): number {
  return 100 / Math.max(chance, 1e-6);
}

export function winnerAt(winner: number, runnerCount: number): RunnerStatus[] {
  return Array.from({ length: runnerCount }, (_, index) => (index === winner ? 'WINNER' : 'LOSER'));
}

/** What a market should have matched by now, without trading it. */
export function expectedVolume({ phases }: Script, time: number): Money {
  const total = phases.reduce((sum, { from, mood }, index) => {
    const until = Math.min(time, phases[index + 1]?.from ?? time);
    return sum + ((mood?.volumePerSecond ?? 0) * Math.max(0, until - from)) / SECOND;
  }, 0);
  return Math.round(total);
}
