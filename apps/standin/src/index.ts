export type { Bet } from './bet-records.ts';
export type { Fault, InjectedFault } from './faults.ts';
export type { LoggedRequest } from './request-log.ts';
export * from './serve/demo-markets.ts';
export * from './serve/start.ts';
export type { StandInSettings } from './settings.ts';
export * from './stand-in.ts';
