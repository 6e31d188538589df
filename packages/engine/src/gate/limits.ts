import {
  asUnmatched,
  isEachWay,
  type MarketShape,
  type Money,
  type PositionOrder,
  runnerKey,
  type Stake,
  sameRunner,
  worstCase,
} from '@greenbook/domain';
import { sumBy, uniqueBy } from 'remeda';
import type { MessageFormat } from '../api/engine.ts';
import type { Refusal } from '../api/results.ts';
import type { Bet, EngineState } from '../api/state.ts';
import { countedOnce } from '../bets/bet.ts';
import { refusal } from '../results.ts';

/** New bets in one market, with what is there already. */
export interface Proposal {
  marketId: string;
  shape: MarketShape;
  stakes: readonly Stake[];
  /** Unmatched bets that will have gone before the new ones are placed. */
  replaces?: readonly Bet[];
}

export function unmatchedPart(bet: PositionOrder): PositionOrder {
  return asUnmatched({ ...bet, size: bet.sizeRemaining });
}

function held({ trading }: EngineState, { marketId, replaces = [] }: Proposal): [PositionOrder[], PositionOrder[]] {
  const { matched = [], unmatched = [] } = trading[marketId] ?? {};
  const gone = new Set(replaces.map(({ id }) => id));
  const staying = countedOnce(unmatched).filter(({ id }) => !gone.has(id));
  return [matched, staying.map(unmatchedPart)];
}

/**
 * Whether the new bets could lower the worst case. Any unmatched bet may yet match or be cancelled, so one that they
 * would hedge excuses nothing, and one that closes the same position counts against them.
 */
export function addsRisk(state: EngineState, proposal: Proposal): boolean {
  const { shape, stakes } = proposal;
  const [matched, unmatched] = held(state, proposal);
  const isOn = (bet: PositionOrder, sameSide: boolean): boolean =>
    stakes.some((stake) => sameRunner(stake, bet) && (stake.side === bet.side) === sameSide);
  const subsets = [
    [],
    unmatched,
    unmatched.filter((bet) => isOn(bet, true)),
    unmatched.filter((bet) => !isOn(bet, false)),
    // For each winner, just the bets that would lose by it.
    unmatched.filter(({ side }) => side === 'BACK'),
    ...uniqueBy(unmatched, runnerKey).map((winner) =>
      unmatched.filter((bet) => sameRunner(bet, winner) === (bet.side === 'LAY')),
    ),
  ];
  return subsets.some((subset) => {
    const others = [...matched, ...subset];
    return worstCase(shape, [...others, ...stakes.map(asUnmatched)]) < worstCase(shape, others);
  });
}

function exposureOf({ settled, worstCase }: { settled?: boolean; worstCase: Money }): Money {
  return settled ? 0 : Math.max(0, -worstCase);
}

function accountRefusal({ halted, lossLimit, transactionsThisHour, policy }: EngineState): Refusal | undefined {
  if (halted) return refusal('HALTED');
  if (lossLimit.reached) return refusal('DAILY_LOSS_LIMIT');
  if (lossLimit.limit !== undefined && !lossLimit.known) return refusal('RESULTS_UNREAD');
  return transactionsThisHour >= policy.maxTransactionsPerHour ? refusal('TRANSACTION_LIMIT') : undefined;
}

function moneyRefusal(state: EngineState, proposal: Proposal, { money }: MessageFormat): Refusal | undefined {
  const { policy, funds, trading } = state;
  const { marketId, shape, stakes, replaces = [] } = proposal;
  const risked = exposureOf({
    worstCase: worstCase(shape, [...held(state, proposal).flat(), ...stakes.map(asUnmatched)]),
  });
  const { marketCap = Infinity, accountCap = Infinity } = policy;
  const overCap = (code: string, amount: Money, where: string, cap: Money): Refusal =>
    refusal(
      code,
      `This would risk ${money(amount)} ${where}, and your cap is ${money(cap)}. Lower the stake, or change the cap in Settings.`,
    );
  if (risked > marketCap) return overCap('MARKET_CAP', risked, 'in the market', marketCap);

  const exposure = sumBy(Object.values(trading), exposureOf);
  const needed = risked - exposureOf(trading[marketId] ?? { worstCase: 0 });
  if (exposure + needed > accountCap) return overCap('ACCOUNT_CAP', exposure + needed, 'in all', accountCap);
  // Funds that may be out of date are left to the exchange to judge, unless a bet would be cancelled before it did.
  if (!funds || needed <= 0 || !(state.fundsCurrent || replaces.length > 0)) return undefined;
  const tiedUp = state.fundsCurrent ? funds.exposure : exposure;
  const available = Math.min(funds.available + funds.exposure, funds.exposureLimit ?? Infinity) - tiedUp;
  if (needed <= available) return undefined;
  const limit = available < funds.available + funds.exposure - tiedUp ? " within your account's exposure limit" : '';
  return refusal(
    'INSUFFICIENT_FUNDS',
    `${isEachWay(shape.kind) ? 'Each way is two bets. ' : ''}This needs ${money(needed)}, and you have ${money(Math.max(0, available))} to bet with${limit}. Lower the stake, or cancel unmatched bets.`,
  );
}

/** The gate. Every bet and move that adds risk passes it, and it never refuses one that does not. */
export function limitRefusal(state: EngineState, proposal: Proposal, format: MessageFormat): Refusal | undefined {
  const refused = accountRefusal(state) ?? moneyRefusal(state, proposal, format);
  return refused && addsRisk(state, proposal) ? refused : undefined;
}
