import { bestPrice, bookPercent, type Market, type MarketBook, type Side } from '@greenbook/domain';
import { isShallowEqual } from 'remeda';
import { useDesk } from '../../trading/desk.ts';
import { useGlance } from '../../trading/prices/use-book.ts';

/** Undefined unless every runner has a price on that side, since a part of a book says nothing. */
function percentOf(book: MarketBook | undefined, side: Side): number | undefined {
  const prices =
    book?.runners.filter(({ status }) => status === 'ACTIVE').map((runner) => bestPrice(runner, side)) ?? [];
  return prices.length > 1 && prices.every((price) => price !== undefined) ? bookPercent(prices) : undefined;
}

/** The book at the best prices, such as "101.6%". It is empty where the runners are not each other's rivals. */
export function useBookPercents({ marketId, kind }: Market): Record<Side, string> {
  const { format } = useDesk();
  const words = (book: MarketBook | undefined, side: Side): string => {
    const percent = kind === 'ODDS' ? percentOf(book, side) : undefined;
    return percent === undefined ? '' : `${format.plain(Math.round(percent * 10) * 10)}%`;
  };
  return useGlance(marketId, (book) => ({ BACK: words(book, 'BACK'), LAY: words(book, 'LAY') }), isShallowEqual);
}
