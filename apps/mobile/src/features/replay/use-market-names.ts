import type { Market } from '@greenbook/domain';
import { type ArchiveEntry, firstMarketOf, type RecordingFile, visitEntries } from '@greenbook/simulator';
import { useEffect, useState } from 'react';
import { givingWay } from './giving-way.ts';

export interface MarketNames {
  /** By the entry's index. Null for a file with no market that can be read. */
  markets: ReadonlyMap<number, Market | null>;
  reading: boolean;
}

/** A redraw of a long list for every name would take longer than the reading. */
const SHOW_EVERY_MS = 400;

/** An archive names its files by number alone, so the start of each is read, and its row fills in. */
export function useMarketNames(file: RecordingFile, entries: readonly ArchiveEntry[]): MarketNames {
  const [names, setNames] = useState<MarketNames>({ markets: new Map(), reading: true });
  useEffect(() => {
    const running = new AbortController();
    const pause = givingWay(running.signal);
    const markets = new Map<number, Market | null>();
    let shownAt = performance.now();
    const show = (reading: boolean): void => {
      if (running.signal.aborted || (reading && performance.now() - shownAt < SHOW_EVERY_MS)) return;
      shownAt = performance.now();
      setNames({ markets: new Map(markets), reading });
    };
    const giveWay = (): Promise<void> => pause(() => show(true));
    void visitEntries(
      file,
      entries,
      async (packed, { index }) => {
        await giveWay();
        markets.set(index, (await firstMarketOf(packed)) ?? null);
      },
      giveWay,
    )
      // The rows keep their file names, and loading them says what is wrong.
      .catch(() => undefined)
      .then(() => show(false));
    return () => running.abort();
  }, [file, entries]);
  return names;
}
