export type { MarketScript } from './market-script.ts';
export type { Offer, Offers, ScriptedMarket } from './scripted-market.ts';
export * from './scripted-markets.ts';
