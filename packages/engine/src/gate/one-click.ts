import { bestPrice, findRunner, liability, type Stake, ticksBetween } from '@greenbook/domain';
import type { MessageFormat } from '../api/engine.ts';
import type { Confirm } from '../api/results.ts';
import type { EngineState } from '../api/state.ts';
import type { Prices, Tradable } from '../markets/reason.ts';
import type { Account } from '../ports/index.ts';

/** What a bet is judged against. A screen has all of it, wherever the engine runs. */
export interface Trader {
  state: EngineState;
  account: Account;
  format: MessageFormat;
}

export function confirm(message: string): Confirm {
  return { status: 'confirm', message };
}

/** Delayed prices, where the money is real. */
export function isDistrusted(state: Pick<EngineState, 'distrustsDelayedPrices'>, { freshness }: Prices): boolean {
  return state.distrustsDelayedPrices && freshness?.delayed === true;
}

/** Why a touch on the ladder should open the slip, if it should. `addsRisk` is asked only for a large bet. */
export function oneClickConfirm(
  { state, account, format }: Trader,
  prices: Prices & Tradable,
  stake: Stake,
  addsRisk: () => boolean,
): Confirm | undefined {
  const { market, book } = prices;
  const { oneClickMaxTicksThrough, oneClickMaxRiskMultiple } = state.policy;
  if (isDistrusted(state, prices))
    return confirm('These prices are delayed, and the bet is real. Check it before you bet.');
  const runner = findRunner(book, stake);
  const best = (runner && bestPrice(runner, stake.side)) ?? stake.price;
  const through = ticksBetween(market.ladder, best, stake.price) * (stake.side === 'LAY' ? 1 : -1);
  if (through > oneClickMaxTicksThrough)
    return confirm(`This price is ${through} ticks through the market. Check it before you bet.`);
  const risked = liability({ kind: market.kind, ...stake }, stake.size);
  return risked > oneClickMaxRiskMultiple * account.stakeRules.minStake && addsRisk()
    ? confirm(`This bet risks ${format.money(risked)}, which is over your one-click limit.`)
    : undefined;
}
