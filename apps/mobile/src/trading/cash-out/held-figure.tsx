import { type Market, provisoOf } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../state/store.ts';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Text, type TextProps } from '../../ui/text.tsx';
import { useDesk } from '../desk.ts';
import { Profit, profitColor } from '../position/profit.tsx';
import { withProviso } from '../position/proviso-words.ts';
import { shortProfit } from '../position/short-profit.ts';
import { isClosed, useCloseQuote } from './close-quote.ts';

function Quoted({ market, ...text }: { market: Market } & TextProps): ReactElement {
  const { plan, reason } = useCloseQuote(market);
  const { format } = useDesk();
  // With nothing on offer the plan's figure is only the worst case, which would read as a price.
  if (plan && (isClosed(plan) || (reason === undefined && plan.status === 'full'))) {
    const proviso = provisoOf(plan.after);
    if (!proviso) return <Profit amount={plan.profit} {...text} />;
    return (
      <Text
        strong
        color={profitColor(plan.profit)}
        numberOfLines={1}
        aria-label={withProviso(plan.profit, proviso, format)}
        {...text}
      >
        {`${format.profit(plan.profit)} or ${shortProfit(format, proviso.profit)}`}
      </Text>
    );
  }
  return (
    <Text strong color="muted" aria-label="No cash-out figure" {...text}>
      –
    </Text>
  );
}

/** What cashing out a market would make, before commission. It draws nothing where there is no position. */
export function HeldFigure({ marketId, ...text }: { marketId: string } & TextProps): ReactElement | null {
  const market = useAppSelector(({ trading: { trading, markets } }) =>
    trading[marketId]?.matched.length && !trading[marketId].settled ? markets[marketId] : undefined,
  );
  return market ? <Quoted market={market} maxFontSizeMultiplier={MOST_IN_CONTROL} {...text} /> : null;
}
