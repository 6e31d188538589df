export type * from './desk.ts';
export { accountOf } from './markets.ts';
export { openDesk } from './open-desk.ts';
export type * from './plan.ts';
