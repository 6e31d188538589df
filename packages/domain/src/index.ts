export * from './book.ts';
export * from './currency.ts';
export * from './ladder.ts';
export * from './market.ts';
export * from './order.ts';
export * from './staking.ts';
export * from './units.ts';
