import { type LiveMatch, type ScoresSource, sampleMatches } from '@greenbook/contract';

export interface Scores {
  /** The same array for as long as the scores stand. */
  matches: LiveMatch[];
  fetchedAt: number;
  delayed: boolean;
}

export interface ScoresFeed {
  source: ScoresSource;
  /** Null until the provider has answered once. */
  latest(): Promise<Scores | null>;
  close(): Promise<void>;
}

export function sampleFeed(matchesAt = sampleMatches): ScoresFeed {
  let minute = 0;
  let matches: LiveMatch[] = [];
  return {
    source: 'sample',
    latest() {
      const now = Date.now();
      if (minute !== Math.floor(now / 60_000)) {
        minute = Math.floor(now / 60_000);
        matches = matchesAt(now);
      }
      return Promise.resolve({ matches, fetchedAt: now, delayed: false });
    },
    close: () => Promise.resolve(),
  };
}
