import { afterCommission, commissionRate, type Market, type Money } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { sumBy } from 'remeda';
import { useAppSelector } from '../../state/store.ts';
import { useCloseQuotes } from '../../trading/cash-out/close-quote.ts';
import { useDesk } from '../../trading/desk.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { Figure } from '../../ui/figures.tsx';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';

function Total({ amount, testID }: { amount: Money | undefined; testID: string }): ReactElement {
  const text = { testID, maxFontSizeMultiplier: MOST_IN_CONTROL };
  if (amount !== undefined) return <Profit amount={amount} {...text} />;
  return (
    <Text strong color="muted" {...text}>
      No quote
    </Text>
  );
}

/** A market that cannot be closed just now counts at its worst result, so the total never promises too much. */
export function Totals({ markets }: { markets: Market[] }): ReactElement {
  const { account } = useDesk();
  const held = useAppSelector(({ trading }) => trading.trading);
  const worstOf = ({ marketId }: Market): number => held[marketId]?.worstCase ?? 0;
  const { profit, net, unquoted } = useCloseQuotes(markets, (quotes) => {
    const results = markets.map((market, i) => {
      const { plan, reason } = quotes[i] ?? {};
      const profit = plan && reason === undefined ? plan.profit : (plan?.before.worst ?? worstOf(market));
      return { profit, net: afterCommission(profit, commissionRate(market, account.discountPercent)) };
    });
    const open = quotes.filter(({ plan }) => plan?.status !== 'flat');
    const unquoted = open.length > 0 && open.every(({ reason }) => reason !== undefined);
    return { profit: sumBy(results, (each) => each.profit), net: sumBy(results, (each) => each.net), unquoted };
  });
  return (
    <Stack row wrap style={[useRowStyles().row, { backgroundColor: useTheme().colors.ground }]}>
      <Figure whole caption="Worst case">
        <Total amount={sumBy(markets, worstOf)} testID="total-worst" />
      </Figure>
      <Figure whole caption="If closed now">
        <Total amount={unquoted ? undefined : profit} testID="total-quote" />
      </Figure>
      <Figure whole caption="After commission">
        <Total amount={unquoted ? undefined : net} testID="total-net" />
      </Figure>
    </Stack>
  );
}
