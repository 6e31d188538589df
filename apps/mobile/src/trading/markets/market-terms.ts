import { type Market, type MarketShape, marketShape, PAYOFFS, runnerResults, VOID_WORDS } from '@greenbook/domain';
import { counted } from '../../state/format.ts';
import { useGlance } from '../prices/use-book.ts';

function eachWayTerms(shape: MarketShape & { type: 'eachWay' }): string {
  const [, , placed] = runnerResults(shape);
  if (!placed) return 'Each way, but with so few runners the place half is void.';
  const places = Number.isFinite(shape.places) ? `, ${counted(shape.places, 'place')}` : '';
  return `Each way at 1/${PAYOFFS[shape.kind].placeDivisor} of the odds${places}. Each stake is bet twice.`;
}

function termsOf(shape: MarketShape): string | undefined {
  if (shape.type === 'eachWay') return eachWayTerms(shape);
  if (shape.type === 'unsupported' || shape.voids === undefined) return undefined;
  if (shape.voids === 'absent') return 'Bets on a runner that takes no part are void.';
  return `Stakes are returned ${VOID_WORDS[shape.voids]}.`;
}

/** What a bet here pays, where that is not simply a win or a loss. */
export function useMarketTerms(market: Market): string | undefined {
  return useGlance(market.marketId, (book) => termsOf(marketShape(market, book)));
}
