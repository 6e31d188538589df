import { type Market, type Money, type Proviso, provisoOf } from '@greenbook/domain';
import type { ClosePlan } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { sumBy, unique } from 'remeda';
import { useAppSelector } from '../../state/store.ts';
import { type CloseQuote, isClosed, useCloseQuotes } from '../../trading/cash-out/close-quote.ts';
import { useDesk } from '../../trading/desk.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { provisoWords } from '../../trading/position/proviso-words.ts';
import type { Pace } from '../../trading/prices/price-frames.ts';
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

/** A market that cannot be closed just now has no figure, and nor has a line whose close would only add a way to lose. */
function closable({ plan, reason }: CloseQuote): ClosePlan[] {
  if (!plan) return [];
  return isClosed(plan) || (reason === undefined && plan.status !== 'none' && !plan.raisesWorstCase) ? [plan] : [];
}

/** The total if every result that a market's figure leaves out goes against the trader. Undefined if none can. */
function provisoOfAll(plans: ClosePlan[]): Proviso | undefined {
  const falls = plans.flatMap(({ profit, after }) => {
    const proviso = provisoOf(after);
    return proviso && proviso.profit < profit ? { by: profit - proviso.profit, when: proviso.when } : [];
  });
  const [when, ...others] = unique(falls.map((fall) => fall.when));
  if (when === undefined) return undefined;
  const profit = sumBy(plans, (plan) => plan.profit) - sumBy(falls, (fall) => fall.by);
  return { profit, when: others.length === 0 ? when : 'at worst' };
}

function totalOf(quotes: CloseQuote[]): { profit: Money; net: Money; count: number; proviso: Proviso | undefined } {
  const plans = quotes.flatMap(closable);
  return {
    profit: sumBy(plans, (plan) => plan.profit),
    net: sumBy(plans, (plan) => plan.profitAfterCommission),
    count: plans.length,
    proviso: provisoOfAll(plans),
  };
}

export function Totals({ markets, pace }: { markets: Market[]; pace: Pace }): ReactElement {
  const { format } = useDesk();
  const held = useAppSelector(({ trading }) => trading.trading);
  const worstOf = ({ marketId }: Market): number => held[marketId]?.worstCase ?? 0;
  const { profit, net, count, proviso } = useCloseQuotes(markets, totalOf, pace);
  const unquoted = count === 0;
  const caption = unquoted || count === markets.length ? 'If closed now' : `If closed, ${count} of ${markets.length}`;
  return (
    <Stack
      row
      wrap
      style={[useRowStyles().row, { alignItems: 'flex-start', backgroundColor: useTheme().colors.ground }]}
    >
      <Figure whole caption="Worst case">
        <Total amount={sumBy(markets, worstOf)} testID="total-worst" />
      </Figure>
      <Figure whole caption={caption}>
        <Total amount={unquoted ? undefined : profit} testID="total-quote" />
        {proviso && (
          <Text size="micro" color="muted" maxFontSizeMultiplier={MOST_IN_CONTROL} testID="total-proviso">
            {provisoWords(proviso, format)}
          </Text>
        )}
      </Figure>
      <Figure whole caption="After commission">
        <Total amount={unquoted ? undefined : net} testID="total-net" />
      </Figure>
    </Stack>
  );
}
