export * from './generated-day.ts';
export * from './recording.ts';
export type { Fixture, GeneratedScore } from './soccer.ts';
