import { displayedOffers, type Market, type MarketBook, type RunnerBook, ticksBetween } from '@greenbook/domain';
import type { ManualClock } from '@greenbook/engine/testing';
import type { MarketSource } from '@greenbook/simulator';
import { firstBy, mean, median, sum, sumBy } from 'remeda';

export type Stage = 'before the off' | 'in play';

export const FIGURES = ['Spread', 'Depth', 'Updates', 'Moves', 'Move size', 'Volume'] as const;
export type Figures = Record<(typeof FIGURES)[number], number>;

const SECOND = 1000;
export const BEFORE_OFF_MS = 300 * SECOND;
/** A stage with fewer seconds than this says too little. */
const LEAST_SECONDS = 25;
/** Below this the race is over, and the book is a wall of money at the foot of the ladder. */
const SHORTEST_ODDS = 110;

interface Sample {
  runner: string;
  spread: number;
  depth: number;
  back: number;
}

interface Tally {
  samples: Sample[];
  moves: number[];
  updates: number;
  volume: number;
}

/** The favourite's book, since that is where traders work. */
function sampleOf(market: Market, book: MarketBook): Sample | undefined {
  const quoted = book.runners.flatMap((runner) => {
    const [backs, lays] = [displayedOffers(runner, 'BACK', 3), displayedOffers(runner, 'LAY', 3)];
    const [back, lay] = [backs.prices[0], lays.prices[0]];
    if (runner.status !== 'ACTIVE' || back === undefined || lay === undefined) return [];
    const depth = sum([...backs.sizes, ...lays.sizes]) / 100;
    return [{ runner: runner.key, spread: ticksBetween(market.ladder, back, lay), depth, back, lay }];
  });
  const favourite = firstBy(quoted, ({ lay }) => lay);
  // A crossed book is a recording that missed a message.
  return favourite && favourite.back >= SHORTEST_ODDS && favourite.spread > 0 ? favourite : undefined;
}

const traded = (runners: RunnerBook[]): number => sumBy(runners, (runner) => sum(runner.traded.sizes));

function figuresOf({ samples, moves, updates, volume }: Tally): Figures {
  return {
    Spread: median(samples.map(({ spread }) => spread)) ?? 0,
    Depth: median(samples.map(({ depth }) => depth)) ?? 0,
    Updates: updates / samples.length,
    Moves: (60 * moves.length) / samples.length,
    'Move size': mean(moves) ?? 0,
    Volume: (60 * volume) / 100 / samples.length,
  };
}

/** Watches a market through its feed, as the app would, looking once a second until it closes or `ended`. */
export async function measure(
  source: MarketSource,
  clock: ManualClock,
  market: Market,
  ended: () => boolean,
): Promise<Map<Stage, Figures>> {
  const tallies = new Map<Stage, Tally>();
  let updates = 0;
  let before: { sample: Sample | undefined; traded: number } | undefined;
  const unsubscribe = source.feed.subscribe(() => updates++);
  source.feed.watch([market.marketId]);

  while (!ended()) {
    updates = 0;
    await clock.advance(SECOND);
    const book = source.feed.book(market.marketId);
    if (!book || book.status === 'CLOSED') break;
    const counts = book.status === 'OPEN' && (book.inPlay || (book.startTime ?? 0) - clock.now() <= BEFORE_OFF_MS);
    const now = { sample: counts ? sampleOf(market, book) : undefined, traded: traded(book.runners) };
    if (now.sample && before?.sample) {
      const stage = book.inPlay ? 'in play' : 'before the off';
      const tally = tallies.get(stage) ?? { samples: [], moves: [], updates: 0, volume: 0 };
      tallies.set(stage, tally);
      tally.samples.push(now.sample);
      tally.updates += updates;
      tally.volume += Math.max(0, now.traded - before.traded);
      if (now.sample.runner === before.sample.runner && now.sample.back !== before.sample.back) {
        tally.moves.push(Math.abs(ticksBetween(market.ladder, before.sample.back, now.sample.back)));
      }
    }
    before = now;
  }
  unsubscribe();
  source.stop();
  const enough = [...tallies].filter(([, tally]) => tally.samples.length >= LEAST_SECONDS && tally.updates > 0);
  return new Map(enough.map(([stage, tally]) => [stage, figuresOf(tally)]));
}
