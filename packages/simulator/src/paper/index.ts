export * from './api.ts';
export { openPaperExchange } from './paper-exchange.ts';
