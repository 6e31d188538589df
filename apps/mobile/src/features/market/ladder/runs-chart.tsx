import { type Market, type Sizing, type Stake, stakeFor } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../../state/store.ts';
import { BandsWithBet } from '../bands-with-bet.tsx';
import { ProfitBands } from '../profit-bands.tsx';
import { usePosition } from '../use-market-state.ts';
import type { Aim } from './touch.ts';

/** A line market's position, with the bet under the finger counted in for as long as it rests there. */
export function RunsChart({
  market,
  sizing,
  pressed,
}: {
  market: Market;
  sizing: Sizing;
  pressed: Aim | undefined;
}): ReactElement {
  const position = usePosition(market);
  const balance = useAppSelector(({ trading }) => trading.funds?.available ?? 0);
  const stakeOf = ({ runner, column, price, hedge }: Aim): Stake | undefined => {
    if (hedge) return { ...runner, price, side: hedge.side, size: hedge.size };
    if (column !== 'back' && column !== 'lay') return undefined;
    const side = column === 'back' ? 'BACK' : 'LAY';
    return { ...runner, price, side, size: stakeFor(sizing, { kind: market.kind, side, price }, balance) };
  };
  const stake = pressed && stakeOf(pressed);
  return stake ? <BandsWithBet market={market} stake={stake} /> : <ProfitBands market={market} position={position} />;
}
