import {
  findRunner,
  isEachWay,
  leastAtStartingPrice,
  liability,
  minimumStake,
  type Order,
  type Stake,
  snap,
  stakeFault,
  stakeFor,
} from '@greenbook/domain';
import type { Leg } from '../api/commands.ts';
import type { Refusal } from '../api/results.ts';
import type { Tradable } from '../markets/reason.ts';
import { refusal } from '../results.ts';
import type { Trader } from './one-click.ts';
import { orderOptions } from './options.ts';

/** Far past any account's limit, and small enough that stake times price stays an exact integer. */
const LARGEST_STAKE = 10_000_000_000;

export type SizedLeg = Stake & Pick<Order, 'bspLiability'>;

/** A leg as the stake that would be sent: snapped to the ladder, sized, and valid for the account. */
export function sizeLeg({ state, account, format }: Trader, { market, book }: Tradable, leg: Leg): SizedLeg | Refusal {
  const { selectionId, handicap, side, sizing } = leg;
  const status = findRunner(book, leg)?.status;
  if (status !== 'ACTIVE') return refusal(status?.startsWith('REMOVED') ? 'RUNNER_REMOVED' : 'INVALID_RUNNER');
  const anyPrice = leg.atStartingPrice === 'any';
  if (!anyPrice && !Number.isFinite(leg.price)) return refusal('INVALID_ODDS');
  const price = anyPrice ? 0 : snap(market.ladder, Math.round(leg.price), side);
  if (sizing.mode === 'percentBalance' && !state.funds) return refusal('FUNDS_UNREAD');
  // A back risks its stake whatever the price, which is how a starting-price bet is sized on either side.
  const size = stakeFor(
    sizing,
    { kind: market.kind, side: leg.atStartingPrice ? 'BACK' : side, price },
    state.funds?.available ?? 0,
  );
  if (!Number.isInteger(size) || size < 0 || size > LARGEST_STAKE) return refusal('INVALID_AMOUNT');
  if (leg.atStartingPrice) {
    if (!orderOptions(market, book).startingPrice) return refusal('MARKET_NOT_OPEN_FOR_BSP_BETTING');
    const least = leastAtStartingPrice(account.stakeRules, side);
    if (size >= least) return { selectionId, handicap, side, price, size: 0, bspLiability: size };
    const what = side === 'BACK' ? 'stake' : 'liability';
    return refusal('INVALID_BET_SIZE', `The least ${what} at the starting price is ${format.money(least)}.`);
  }
  const fault = stakeFault(account.stakeRules, market.kind, size, price);
  if (fault !== 'INVALID_BET_SIZE') return fault ? refusal(fault) : { selectionId, handicap, side, price, size };
  const least = minimumStake(account.stakeRules, market.kind, price);
  // A bet that is sized by what it risks is told its least in the same terms.
  if (sizing.mode === 'fixed' || (side === 'BACK' && !isEachWay(market.kind)))
    return refusal(fault, `Below minimum stake. The least at this price is ${format.money(least)}.`);
  const risked = format.money(liability({ kind: market.kind, side, price }, least));
  return refusal(fault, `Below minimum stake. The least liability at this price is ${risked}.`);
}
