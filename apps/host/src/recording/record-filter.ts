import { readFile } from 'node:fs/promises';
import { filterSchema } from '@greenbook/contract';
import type { Desk } from '@greenbook/desk';
import { type Clock, Timer, type Unsubscribe } from '@greenbook/engine';
import { z } from 'zod';
import { describeIssue } from '../link/device-session.ts';

const LOOK_MS = 60_000;
const HOUR_MS = 3_600_000;
/** The stream carries 200, and the rest are for what is traded. */
const MOST_MARKETS = 120;

/** The fields of a saved filter in the app, each of them optional. */
const recordFilter = z.strictObject(filterSchema.omit({ id: true, name: true, sortOrder: true }).partial().shape);

export type RecordFilter = z.output<typeof recordFilter>;

export async function readRecordFilter(file: string): Promise<RecordFilter> {
  const text = new TextDecoder().decode(await readFile(file));
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new Error(`${file} is not JSON. ${(error as Error).message}`, { cause: error });
  }
  const { data, error } = recordFilter.safeParse(json);
  if (error) throw new Error(`${file} is not a filter. ${describeIssue(error)}`);
  return data;
}

/** Has the engine watch the filter's markets, soonest first, each until it closes. The result ends that. */
export function watchFilter(filter: RecordFilter, { engine, catalogue, feed }: Desk, clock: Clock): Unsubscribe {
  const watches = new Map<string, Unsubscribe>();
  const timer = new Timer(clock);
  let ended = false;

  function release(marketId: string): void {
    watches.get(marketId)?.();
    watches.delete(marketId);
  }

  async function look(): Promise<void> {
    const { sports: sportIds, startWithinHours, ...rest } = filter;
    const now = feed.timeOfDay();
    const times = { startsFrom: now - 12 * HOUR_MS, startsBy: now + (startWithinHours ?? 1) * HOUR_MS };
    const page = await catalogue
      .listMarkets({ sportIds, ...rest, ...times }, { sort: 'startTime' })
      .catch(() => undefined);
    if (ended) return;
    const listed = page?.markets.map(({ marketId }) => marketId);
    for (const marketId of watches.keys()) {
      const status = feed.book(marketId)?.status;
      if (status === 'CLOSED' || (status === undefined && listed?.includes(marketId) === false)) release(marketId);
    }
    for (const marketId of listed ?? []) {
      if (watches.size < MOST_MARKETS && !watches.has(marketId))
        watches.set(marketId, engine.watch(marketId, 'background'));
    }
    timer.set(LOOK_MS, () => void look());
  }

  void look();
  return () => {
    ended = true;
    timer.clear();
    for (const marketId of watches.keys()) release(marketId);
  };
}
