import type { Market } from '@greenbook/domain';
import type { Strategy } from '../format/strategy.ts';

function allows(codes: string[], code: string | undefined): boolean {
  return codes.length === 0 || (code !== undefined && codes.includes(code));
}

/** Markets picked by hand stand in for the rest of the filter. */
export function tradesMarket({ markets }: Strategy, market: Market): boolean {
  if (market.kind === 'UNSUPPORTED') return false;
  if (markets.ids.length > 0) return markets.ids.includes(market.marketId);
  return (
    allows(markets.sports, market.sportId) &&
    allows(markets.countries, market.event.countryCode) &&
    allows(markets.marketTypes, market.marketType)
  );
}
