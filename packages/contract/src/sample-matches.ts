import type { LiveMatch } from './live-match.ts';
import file from './sample-matches.json' with { type: 'json' };

export type Fixture = Pick<LiveMatch, 'competition' | 'home' | 'away'>;

/** Invented clubs and competitions, caught in the middle of one afternoon. */
const SAMPLE_MATCHES = file as LiveMatch[];
const CAUGHT_AT = Date.parse('2025-03-01T15:37:00Z');
const STEP_MS = 5 * 60_000;

export const SAMPLE_FIXTURES: Fixture[] = SAMPLE_MATCHES.map(({ competition, home, away }) => ({
  competition,
  home,
  away,
}));

/** The sample with its kick-offs moved, in steps of five minutes, so that its live matches are under way now. */
export function sampleMatches(now: number): LiveMatch[] {
  const shift = Math.floor((now - CAUGHT_AT) / STEP_MS) * STEP_MS;
  return SAMPLE_MATCHES.map((match) => ({
    ...match,
    kickoff: new Date(Date.parse(match.kickoff) + shift).toISOString(),
  }));
}
