import {
  isEachWay,
  liability,
  type Market,
  type Money,
  marketShape,
  runnerResults,
  stakeProfit,
  winnings,
} from '@greenbook/domain';
import type { ReactElement } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { Profit } from '../../../trading/position/profit.tsx';
import { Figure } from '../../../ui/figures.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { useDefinition } from '../use-market-state.ts';
import type { Slip } from './use-slip.ts';

interface Props {
  market: Market;
  bet: Slip['bet'];
}

type Sum = readonly [caption: string, testID: string, amount: Money | undefined];

function Amounts({ sums, signed }: { sums: Sum[]; signed?: boolean }): ReactElement {
  const { format } = useDesk();
  return (
    <Stack row wrap gap="s">
      {sums.map(([caption, testID, amount]) => (
        <Figure whole key={testID} caption={caption}>
          {signed && amount !== undefined ? (
            <Profit amount={amount} testID={testID} />
          ) : (
            <Text strong numberOfLines={1} adjustsFontSizeToFit testID={testID}>
              {amount === undefined ? '–' : format.money(amount)}
            </Text>
          )}
        </Figure>
      ))}
    </Stack>
  );
}

function EachWayResults({ market, bet }: Props): ReactElement {
  const [won, lost, placed] = runnerResults(marketShape(market, useDefinition(market.marketId).book));
  const profit = (result: typeof won): Money | undefined =>
    bet && stakeProfit(market.kind, bet.stake.side, bet.stake.size, bet.stake.price, result);
  const sums: Sum[] = [
    ['If it wins', 'slip-if-wins', profit(won)],
    ['If placed', 'slip-if-placed', profit(placed ?? lost)],
    ['If not', 'slip-if-loses', profit(lost)],
  ];
  return <Amounts signed sums={sums} />;
}

/** What the bet stakes, risks and wins, before commission. */
export function SlipSums({ market, bet }: Props): ReactElement {
  const terms = bet && { kind: market.kind, ...bet.stake };
  const about = bet?.bspLiability === undefined ? '' : ', about';
  if (isEachWay(market.kind)) return <EachWayResults market={market} bet={bet} />;
  const sums: Sum[] = [
    [`Stake${terms?.side === 'LAY' ? about : ''}`, 'slip-size', terms?.size],
    ['Liability', 'slip-liability', bet?.bspLiability ?? (terms && liability(terms, terms.size))],
    [`Wins${about || ', gross'}`, 'slip-winnings', terms && winnings(terms, terms.size)],
  ];
  return <Amounts sums={sums} />;
}
