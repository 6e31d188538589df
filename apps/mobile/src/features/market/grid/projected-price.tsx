import { findRunner, type Market, type RunnerId } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { useGlance } from '../../../trading/prices/use-book.ts';
import { Caption } from '../caption.tsx';
import { runnerTag } from '../ticket.ts';

/** The exchange's projection of the starting price, and after the off the price itself. */
export function ProjectedPrice({ market, runner }: { market: Market; runner: RunnerId }): ReactElement | null {
  const { format } = useDesk();
  const words = useGlance(market.marketId, (book) => {
    const { startingPrice, projectedPrice } = (book && findRunner(book, runner)) ?? {};
    if (startingPrice) return `SP ${format.price(startingPrice)}`;
    return projectedPrice && `SP ~${format.price(projectedPrice)}`;
  });
  if (!words) return null;
  return (
    <Caption
      color="muted"
      aria-label={words.replace('SP', 'Starting price').replace('~', 'about ')}
      testID={`sp-${runnerTag(runner)}`}
    >
      {words}
    </Caption>
  );
}
