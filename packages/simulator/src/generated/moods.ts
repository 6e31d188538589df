import type { Mood } from './script.ts';

/** Tuned against real recordings with checks/calibration. Money is in pence. */
export const MOODS = {
  horseEarly: { beatMs: 30_000, pulseMs: 1500, gap: 0.4, depth: 12_000, volumePerSecond: 1500 },
  horseLate: { beatMs: 2000, pulseMs: 300, gap: 0.15, depth: 30_000, volumePerSecond: 45_000 },
  horseInPlay: { beatMs: 500, pulseMs: 125, gap: 4, depth: 3000, volumePerSecond: 60_000 },
  greyhoundEarly: { beatMs: 30_000, pulseMs: 4000, gap: 3, depth: 2000, volumePerSecond: 60 },
  greyhoundLate: { beatMs: 2000, pulseMs: 1000, gap: 0.6, depth: 5000, volumePerSecond: 8000 },
  greyhoundInPlay: { beatMs: 500, pulseMs: 250, gap: 6, depth: 1500, volumePerSecond: 8000 },
  soccerBefore: { beatMs: 60_000, pulseMs: 2000, gap: 0.1, depth: 150_000, volumePerSecond: 4000 },
  soccerInPlay: { beatMs: 10_000, pulseMs: 500, gap: 0.3, depth: 60_000, volumePerSecond: 16_000 },
  soccerHalfTime: { beatMs: 60_000, pulseMs: 1500, gap: 0.1, depth: 120_000, volumePerSecond: 6000 },
  tennisBefore: { beatMs: 60_000, pulseMs: 4000, gap: 0.3, depth: 60_000, volumePerSecond: 1000 },
  tennisInPlay: { beatMs: 5000, pulseMs: 750, gap: 1, depth: 30_000, volumePerSecond: 12_000 },
  cricketBefore: { beatMs: 60_000, pulseMs: 4000, gap: 0.5, depth: 40_000, volumePerSecond: 1000 },
  cricketInPlay: { beatMs: 5000, pulseMs: 750, gap: 1, depth: 20_000, volumePerSecond: 8000 },
} satisfies Record<string, Mood>;
