export type * from './desk.ts';
export { openDesk } from './open-desk.ts';
export type * from './plan.ts';
