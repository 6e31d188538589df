import {
  emptyRunnerBook,
  type Market,
  type MarketBook,
  type MarketShape,
  marketShape,
  type RunnerBook,
  type RunnerKey,
} from '@greenbook/domain';

/** What was last known of a market: enough to tell what has happened to it since. */
export interface LastSeen {
  version: number;
  inPlay: boolean;
  suspended: boolean;
  numberOfWinners: number;
  complete: boolean;
  runnerCount: number;
  removed: RunnerKey[];
  /** An order that names an earlier version was made before a goal, the off or a change of runners. */
  materialVersion: number;
  /** The market has been out of sight, so a suspension may have come and gone. */
  interrupted: boolean;
  /** When a book last showed it unclosed. */
  openAt?: number;
  closedAt?: number;
}

export interface MarketEvents {
  /** The off, or an event in play such as a goal. */
  lapses: boolean;
  nonRunners: RunnerBook[];
}

export function isRemoved({ status }: RunnerBook): boolean {
  return status === 'REMOVED' || status === 'REMOVED_VACANT';
}

export function lastSeenOf(book: MarketBook): LastSeen {
  return {
    version: book.version,
    inPlay: book.inPlay,
    suspended: book.status === 'SUSPENDED',
    numberOfWinners: book.numberOfWinners,
    complete: book.complete,
    runnerCount: book.runners.length,
    removed: book.runners.filter(isRemoved).map((runner) => runner.key),
    materialVersion: 0,
    interrupted: false,
  };
}

/** Brings it up to date. Undefined when only prices have moved. */
export function updateLastSeen(last: LastSeen, book: MarketBook): MarketEvents | undefined {
  const suspended = book.status === 'SUSPENDED';
  const newVersion = book.version !== last.version;
  const sameState = book.inPlay === last.inPlay && suspended === last.suspended && book.status !== 'CLOSED';
  // A runner can be removed with no change of version.
  const nonRunners = book.runners.filter((runner) => isRemoved(runner) && !last.removed.includes(runner.key));
  if (!newVersion && sameState && !last.interrupted && nonRunners.length === 0) return undefined;

  const lapses = book.inPlay && (!last.inPlay || (newVersion && (suspended || last.interrupted)));
  const material = lapses || nonRunners.length > 0 || book.runners.length !== last.runnerCount;
  // The number of places is the one that bets were struck at, whatever a closed book counts.
  const { numberOfWinners } = book.status === 'CLOSED' ? last : book;
  const materialVersion = material ? book.version : Math.min(last.materialVersion, book.version);
  // An older book reinstates no runner, whose removal would then cut prices a second time.
  const kept = book.version < last.version && { removed: [...last.removed, ...nonRunners.map(({ key }) => key)] };
  Object.assign(last, lastSeenOf(book), { numberOfWinners, materialVersion }, kept);
  return { lapses, nonRunners };
}

/** A closed book has no time, so a close that was missed is put at the start or the last sight, whichever is later. */
export function noteTime(lastSeen: LastSeen, market: Market, book: MarketBook, now: number): void {
  if (book.status !== 'CLOSED') {
    lastSeen.openAt = now;
    return;
  }
  const earliest = Math.max(lastSeen.openAt ?? now, book.startTime ?? market.startTime);
  lastSeen.closedAt ??= lastSeen.interrupted ? Math.min(now, earliest) : now;
}

export function shapeLastSeen(market: Market, { numberOfWinners, complete, removed }: LastSeen): MarketShape {
  const runners = market.runners.map(emptyRunnerBook);
  for (const runner of runners) if (removed.includes(runner.key)) runner.status = 'REMOVED';
  return marketShape(market, { numberOfWinners, complete, runners });
}
