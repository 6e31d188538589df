import {
  type Levels,
  type MarketBook,
  type Money,
  opposite,
  type Price,
  type RunnerBook,
  type Side,
} from '@greenbook/domain';
import { copyLevels, levelIndex } from './levels.ts';
import type { RunnerMatcher } from './runner-matcher.ts';

const EDIT_CYCLE = 2 ** 20;

/** Differs from every revision of the source's, which are whole, and changes with either count. */
function revisionOf(source: { revision: number }, edits: number): number {
  return source.revision + ((edits % EDIT_CYCLE) + 1) / (2 * EDIT_CYCLE);
}

function adjust(levels: Levels, side: Side, price: Price, change: Money): void {
  const index = levelIndex(levels, side, price);
  const present = levels.prices[index] === price;
  const size = (present ? (levels.sizes[index] as Money) : 0) + change;
  if (present && size > 0) {
    levels.sizes[index] = size;
  } else if (present) {
    levels.prices.splice(index, 1);
    levels.sizes.splice(index, 1);
  } else if (size > 0) {
    levels.prices.splice(index, 0, price);
    levels.sizes.splice(index, 0, size);
  }
}

function overlayOffers(source: Levels, side: Side, matcher: RunnerMatcher, virtual: boolean): Levels {
  const { taken } = matcher.queues[side];
  const { resting } = matcher.queues[opposite(side)];
  if (taken.size + resting.length === 0) return source;
  const levels = copyLevels(source);
  for (const [price, { size }] of taken) adjust(levels, side, price, -size);
  for (const { order } of resting) {
    // Cross-matched levels hide every real offer within their range, so that range must not grow.
    if (virtual && levelIndex(source, side, order.price) === source.prices.length) break;
    adjust(levels, side, order.price, order.sizeRemaining);
  }
  return levels;
}

function overlayRunner(runner: RunnerBook, matcher: RunnerMatcher): RunnerBook {
  return {
    ...runner,
    availableToBack: overlayOffers(runner.availableToBack, 'BACK', matcher, false),
    availableToLay: overlayOffers(runner.availableToLay, 'LAY', matcher, false),
    virtualToBack: overlayOffers(runner.virtualToBack, 'BACK', matcher, true),
    virtualToLay: overlayOffers(runner.virtualToLay, 'LAY', matcher, true),
    revision: revisionOf(runner, matcher.edits),
  };
}

/** One market's book as the trader should see it. It is built only when read, and again only where it has changed. */
export class Overlay {
  private readonly matchers: ReadonlyMap<string, RunnerMatcher>;
  private readonly built = new WeakMap<RunnerBook, RunnerBook>();
  private last: { source: MarketBook; revision: number; book: MarketBook } | undefined;

  constructor(matchers: ReadonlyMap<string, RunnerMatcher>) {
    this.matchers = matchers;
  }

  over(source: MarketBook, edits: number): MarketBook {
    const revision = revisionOf(source, edits);
    if (this.last?.source === source && this.last.revision === revision) return this.last.book;
    const runners = source.runners.map((runner) => this.overRunner(runner));
    const altered = runners.some((runner, index) => runner !== source.runners[index]);
    this.last = { source, revision, book: altered ? { ...source, runners, revision } : source };
    return this.last.book;
  }

  private overRunner(runner: RunnerBook): RunnerBook {
    const matcher = this.matchers.get(runner.key);
    if (!matcher || matcher.idle) return runner;
    const built = this.built.get(runner);
    if (built?.revision === revisionOf(runner, matcher.edits) && built.status === runner.status) return built;
    const fresh = overlayRunner(runner, matcher);
    this.built.set(runner, fresh);
    return fresh;
  }
}
