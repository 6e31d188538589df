export * from './account.ts';
export * from './catalogue.ts';
export * from './clock.ts';
export * from './errors.ts';
export * from './journal.ts';
export * from './order-venue.ts';
export * from './price-feed.ts';
export * from './signal.ts';
