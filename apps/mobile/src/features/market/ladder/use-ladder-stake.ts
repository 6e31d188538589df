import { type Market, type RunnerId, type Sizing, sameRunner } from '@greenbook/domain';
import { useMemo } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { useBets } from '../../../trading/markets/use-market.ts';
import { useStake } from '../../../trading/staking/use-stake.ts';
import { type NetStake, netStakeOf } from './net-stake.ts';

/** The part of the net stake that stands in for the preset. */
export type NetShare = 'net' | 'half';

export function useNetStake({ marketId, kind }: Market, runner: RunnerId): NetStake | undefined {
  const bets = useBets(marketId);
  const rules = useDesk().account.stakeRules;
  return useMemo(
    () =>
      netStakeOf(
        bets.filter((bet) => sameRunner(bet, runner)),
        { kind, rules },
      ),
    [bets, runner, kind, rules],
  );
}

export function shareOf(net: NetStake, share: NetShare): number {
  return share === 'net' ? net.size : Math.round(net.size / 2);
}

/** What the next tap on a ladder stakes. */
export function useLadderStake(market: Market, net: NetStake | undefined, share: NetShare | undefined): Sizing {
  const preset = useStake(market).sizing;
  const { mode, amount }: Sizing = net && share ? { mode: 'fixed', amount: shareOf(net, share) } : preset;
  return useMemo(() => ({ mode, amount }), [mode, amount]);
}
