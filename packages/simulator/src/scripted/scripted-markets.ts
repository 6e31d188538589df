import type { Clock } from '@greenbook/engine/ports';
import type { MarketSource } from '../market-source.ts';
import { type MarketScript, toMarket } from './market-script.ts';
import { ScriptedMarket } from './scripted-market.ts';

export interface ScriptedMarkets extends MarketSource {
  /** Ids count from 1.900000001. */
  add(script?: MarketScript): ScriptedMarket;
  get(marketId: string): ScriptedMarket;
}

const FIRST_MARKET_ID = 900_000_001;
const FIRST_EVENT_ID = 90_000_001;

/** Markets that move only when a test moves them. */
export function createScriptedMarkets(clock: Clock): ScriptedMarkets {
  const markets = new Map<string, ScriptedMarket>();
  const eventIds = new Map<string, string>();
  const listeners = new Set<(marketId: string) => void>();
  let watched = new Set<string>();

  const visible = (marketId: string) => (watched.has(marketId) ? markets.get(marketId) : undefined);

  function publish(marketId: string): void {
    if (visible(marketId)) for (const listener of [...listeners]) listener(marketId);
  }

  function eventId(name: string): string {
    const id = eventIds.get(name) ?? String(FIRST_EVENT_ID + eventIds.size);
    eventIds.set(name, id);
    return id;
  }

  return {
    add(script = {}) {
      const market = toMarket(script, { marketId: `1.${FIRST_MARKET_ID + markets.size}`, now: clock.now(), eventId });
      if (markets.has(market.marketId)) throw new Error(`Market ${market.marketId} was added twice.`);
      const scripted = new ScriptedMarket(market, script, () => publish(market.marketId));
      markets.set(market.marketId, scripted);
      publish(market.marketId);
      return scripted;
    },
    get(marketId) {
      const scripted = markets.get(marketId);
      if (!scripted) throw new Error(`Market ${marketId} was never added.`);
      return scripted;
    },
    list: () =>
      [...markets.values()]
        .filter(({ book }) => book.status !== 'CLOSED')
        .map((scripted) => ({ market: scripted.market, summary: scripted.summary() })),
    market: (marketId) => markets.get(marketId)?.market,
    tiedRunners: (marketId) => markets.get(marketId)?.tiedRunners,
    lineResult: (marketId) => markets.get(marketId)?.lineResult,
    feed: {
      watch(marketIds) {
        const added = marketIds.filter((marketId) => !watched.has(marketId));
        watched = new Set(marketIds);
        added.forEach(publish);
      },
      book: (marketId) => visible(marketId)?.book,
      freshness(marketId) {
        const scripted = visible(marketId);
        return (
          scripted && {
            confirmedAt: clock.now(),
            staleAt: Infinity,
            delayed: false,
            source: 'simulated',
            ...scripted.freshness,
          }
        );
      },
      timeOfDay: () => clock.now(),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    stop: () => listeners.clear(),
  };
}
