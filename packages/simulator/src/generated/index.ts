export * from './generated-day.ts';
export type { Fixture, GeneratedScore } from './soccer.ts';
