export type { MarketScript, Offer, Offers } from './market-script.ts';
export type { ScriptedMarket } from './scripted-market.ts';
export * from './scripted-markets.ts';
