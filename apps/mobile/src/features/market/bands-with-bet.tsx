import { asMatched, type Market, marketShape, type Position, positionOf, type Stake } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { sideName } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { useMatched } from '../../trading/markets/use-market.ts';
import { ProfitBands } from './profit-bands.tsx';

/** The position as it would be once a bet had matched. */
export function usePositionWith(market: Market, stake: Stake): Position {
  return positionOf(marketShape(market), [...useMatched(market.marketId), asMatched(stake)]);
}

/** The band where both bets win or lose then shows beforehand. */
export function BandsWithBet({ market, stake }: { market: Market; stake: Stake }): ReactElement {
  const { format } = useDesk();
  const supposing = `${sideName(stake.side, market.kind)} ${format.price(stake.price, market.kind)} for ${format.money(stake.size)}`;
  return <ProfitBands market={market} position={usePositionWith(market, stake)} supposing={supposing} />;
}
