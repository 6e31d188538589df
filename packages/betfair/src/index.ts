export * from './api.ts';
export { createCatalogue } from './catalogue/catalogue.ts';
export { endpointsAt, endpointsFor, STREAM_HOST } from './endpoints.ts';
export { type BetfairLink, openLink } from './link.ts';
export { createOrderVenue } from './orders/order-venue.ts';
export { listProfitAndLoss, type MarketProfitAndLoss } from './orders/profit-and-loss.ts';
export { createPriceFeed } from './prices/price-feed.ts';
export { signIn } from './session/sign-in.ts';
export { explainStreamFault, type StreamFault, type StreamStatus } from './stream/status.ts';
