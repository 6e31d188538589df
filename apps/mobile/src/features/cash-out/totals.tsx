import { afterCommission, commissionRate, type Market } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { sumBy } from 'remeda';
import { useCashOutQuotes } from '../../state/cash-out-quote.ts';
import { useDesk } from '../../state/desk.ts';
import { useAppSelector } from '../../state/store.ts';
import { Figure } from '../../ui/figures.tsx';
import { Profit } from '../../ui/profit.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { useTheme } from '../../ui/theme.ts';

/** A market that cannot be closed just now counts at its worst result, so the total never promises too much. */
export function Totals({ markets }: { markets: Market[] }): ReactElement {
  const { account } = useDesk();
  const held = useAppSelector(({ trading }) => trading.trading);
  const worstOf = ({ marketId }: Market): number => held[marketId]?.worstCase ?? 0;
  const { profit, net } = useCashOutQuotes(markets, (quotes) => {
    const results = markets.map((market, i) => {
      const { plan, hold } = quotes[i] ?? {};
      const profit = plan && hold === undefined ? plan.profit : (plan?.before.worst ?? worstOf(market));
      return { profit, net: afterCommission(profit, commissionRate(market, account.discountPercent)) };
    });
    return { profit: sumBy(results, (each) => each.profit), net: sumBy(results, (each) => each.net) };
  });
  return (
    <Stack row style={[useRowStyles().row, { backgroundColor: useTheme().colors.ground }]}>
      <Figure caption="Worst case">
        <Profit size="title" amount={sumBy(markets, worstOf)} testID="total-worst" />
      </Figure>
      <Figure caption="If closed now">
        <Profit size="title" amount={profit} testID="total-quote" />
      </Figure>
      <Figure caption="After commission">
        <Profit size="title" amount={net} testID="total-net" />
      </Figure>
    </Stack>
  );
}
