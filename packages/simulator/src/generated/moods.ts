import type { Mood } from './script.ts';

/** Tuned against real recordings with checks/calibration. Money is in pence. */
export const MOODS = {
  horseEarly: { beatMs: 30_000, pulseMs: 1500, gap: 0.4, depth: 8000, volumePerSecond: 600 },
  horseLate: { beatMs: 2000, pulseMs: 200, gap: 0.2, depth: 22_000, volumePerSecond: 15_000 },
  horseInPlay: { beatMs: 1000, pulseMs: 125, gap: 20, depth: 1200, volumePerSecond: 14_000 },
  greyhoundEarly: { beatMs: 30_000, pulseMs: 4000, gap: 2, depth: 3000, volumePerSecond: 60 },
  greyhoundLate: { beatMs: 2000, pulseMs: 2000, gap: 0.4, depth: 18_000, volumePerSecond: 13_000 },
  greyhoundInPlay: { beatMs: 1000, pulseMs: 250, gap: 15, depth: 1200, volumePerSecond: 5000 },
  soccerBefore: { beatMs: 60_000, pulseMs: 2000, gap: 0.1, depth: 150_000, volumePerSecond: 4000 },
  soccerInPlay: { beatMs: 10_000, pulseMs: 500, gap: 0.3, depth: 60_000, volumePerSecond: 16_000 },
  soccerHalfTime: { beatMs: 60_000, pulseMs: 1500, gap: 0.1, depth: 120_000, volumePerSecond: 6000 },
  tennisBefore: { beatMs: 60_000, pulseMs: 4000, gap: 1, depth: 30_000, volumePerSecond: 500 },
  tennisInPlay: { beatMs: 4000, pulseMs: 750, gap: 4.5, depth: 16_000, volumePerSecond: 7000 },
  cricketBefore: { beatMs: 60_000, pulseMs: 5000, gap: 2, depth: 18_000, volumePerSecond: 220 },
  cricketInPlay: { beatMs: 5000, pulseMs: 2000, gap: 0.5, depth: 17_000, volumePerSecond: 2600 },
  runsBefore: { beatMs: 60_000, pulseMs: 5000, gap: 0.2, depth: 30_000, volumePerSecond: 700 },
  runsInPlay: { beatMs: 5000, pulseMs: 2000, gap: 0.5, depth: 30_000, volumePerSecond: 5000 },
} satisfies Record<string, Mood>;
