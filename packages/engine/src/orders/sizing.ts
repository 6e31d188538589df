import { findRunner, type Money, minimumStake, type Stake, snap, stakeFault, stakeFor } from '@greenbook/domain';
import type { Leg, Refusal } from '../api/intents.ts';
import type { Core } from '../core.ts';
import type { Tradable } from '../markets/conditions.ts';
import { refusal } from '../outcomes.ts';

/** Far past any account's limit, and small enough that stake times price stays an exact integer. */
const LARGEST_STAKE = 10_000_000_000;

/** A leg as the stake that would be sent: snapped to the ladder, sized, and valid for the account. */
export function sizeLeg(core: Core, { market, book }: Tradable, leg: Leg, balance: Money): Stake | Refusal {
  const { selectionId, handicap, side, sizing } = leg;
  const status = findRunner(book, leg)?.status;
  if (status !== 'ACTIVE') return refusal(status?.startsWith('REMOVED') ? 'RUNNER_REMOVED' : 'INVALID_RUNNER');
  if (!Number.isFinite(leg.price)) return refusal('INVALID_ODDS');
  const price = snap(market.ladder, Math.round(leg.price), side);
  const size = stakeFor(sizing, { kind: market.kind, side, price }, balance);
  if (!Number.isInteger(size) || size < 0 || size > LARGEST_STAKE) return refusal('INVALID_AMOUNT');
  const { account, format } = core.parts;
  const fault = stakeFault(account.stakeRules, market.kind, size, price);
  if (fault !== 'INVALID_BET_SIZE') return fault ? refusal(fault) : { selectionId, handicap, side, price, size };
  const least = format.money(minimumStake(account.stakeRules, market.kind, price));
  return refusal(fault, `Below minimum stake. The least at this price is ${least}.`);
}
