import type { Bet } from '@greenbook/engine';
import { memo, type ReactElement } from 'react';
import { sideName } from '../../state/format.ts';
import { useAppSelector } from '../../state/store.ts';
import { Row } from '../../ui/rows.tsx';
import { Tag } from '../../ui/tag.tsx';
import { useDesk } from '../desk.ts';
import { runnerName } from '../markets/runner-name.ts';

/** A bet that waits for the starting price. Nothing can be done to it, so it has no keys. */
export const StartingPriceRow = memo(function StartingPriceRow({ bet }: { bet: Bet }): ReactElement {
  const { format } = useDesk();
  const market = useAppSelector(({ trading }) => trading.markets[bet.marketId]);
  const { side, price, bspLiability = 0 } = bet;
  const limit = price === 0 ? '' : `, at ${format.price(price)} or ${side === 'BACK' ? 'more' : 'less'}`;
  return (
    <Row
      title={runnerName(market, bet)}
      detail={`${side === 'BACK' ? 'Stake' : 'Liability'} ${format.money(bspLiability)}${limit}. It cannot be cancelled.`}
      testID={`awaiting-sp-${bet.id}`}
    >
      <Tag tone={side} label={`${sideName(side, market?.kind)} at SP`} />
    </Row>
  );
});
