export type * from './desk.ts';
export { accountOf, GENERATED_DAY_SEED } from './markets.ts';
export { openDesk } from './open-desk.ts';
export type * from './plan.ts';
