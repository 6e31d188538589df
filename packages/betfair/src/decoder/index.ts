export type { CachedMarket, StreamBook, StreamRunner } from './cached-market.ts';
export type { LevelLadder } from './ladders.ts';
export { MarketCache } from './market-cache.ts';
export { imageOf } from './market-image.ts';
export * from './messages.ts';
export { OrderCache, type OrderChanges } from './order-cache.ts';
