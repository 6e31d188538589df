import { asMatched, type Market, marketShape, positionOf, type Stake } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { sideName } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { useMatched } from '../../trading/markets/use-market.ts';
import { ProfitBands } from './profit-bands.tsx';

/** The chart as it would be once a bet had matched, so that the band where both bets win or lose shows beforehand. */
export function BandsWithBet({
  market,
  stake,
  testID,
}: {
  market: Market;
  stake: Stake;
  testID?: string;
}): ReactElement {
  const { format } = useDesk();
  const position = positionOf(marketShape(market), [...useMatched(market.marketId), asMatched(stake)]);
  const supposing = `${sideName(stake.side, market.kind)} ${format.price(stake.price, market.kind)} for ${format.money(stake.size)}`;
  return <ProfitBands {...{ market, position, supposing, testID }} />;
}
