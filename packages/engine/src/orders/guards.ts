import {
  asMatched,
  asUnmatched,
  bestPrice,
  findRunner,
  liability,
  type Money,
  marketShape,
  type RunnerBook,
  type Stake,
  sameRunner,
  ticksBetween,
  worstCase,
} from '@greenbook/domain';
import type { BetIntent, Refusal, Verdict } from '../api/intents.ts';
import { type BetRecord, holdsMoney, isCloser } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import { LINE_STOP_WARNING } from '../exits/preview.ts';
import type { Tradable } from '../markets/conditions.ts';
import { refusal } from '../outcomes.ts';
import type { Funds } from '../ports/index.ts';

/** The market's worst case without the new bets, while they wait, and once they have matched. */
export interface Risk {
  before: Money;
  waiting: Money;
  matched: Money;
}

type Confirm = Extract<Verdict, { status: 'confirm' }>;

export interface Limits {
  lossLimitReached: boolean;
  /** Undefined when they may be out of date, and the exchange is left to judge. */
  funds: Funds | undefined;
}

export function riskOf({ market, book }: Tradable, bets: readonly BetRecord[], stakes: Stake[]): Risk {
  const shape = marketShape(market, book);
  const held = bets.filter(holdsMoney);
  return {
    before: worstCase(shape, held),
    waiting: worstCase(shape, [...held, ...stakes.map(asUnmatched)]),
    matched: worstCase(shape, [...held, ...stakes.map((stake) => asMatched(stake))]),
  };
}

/** Such a bet passes every limit. */
function lowersWorstCase({ before, matched }: Risk): boolean {
  return matched > before;
}

/** The unmatched exits that a new hedge on this runner takes the place of. */
export function exitsOn(bets: readonly BetRecord[], hedge: Stake): BetRecord[] {
  return bets.filter(
    (bet) =>
      bet.sizeRemaining > 0 &&
      bet.side === hedge.side &&
      sameRunner(bet, hedge) &&
      (isCloser(bet) || bet.parentId !== undefined),
  );
}

export function limitRefusal({ policy, parts }: Core, risk: Risk, limits: Limits): Refusal | undefined {
  if (lowersWorstCase(risk)) return undefined;
  if (limits.lossLimitReached) return refusal('DAILY_LOSS_LIMIT');
  const { money } = parts.format;
  const cap = policy.marketCap;
  if (cap !== undefined && -risk.waiting > cap && risk.waiting < risk.before) {
    return refusal(
      'MARKET_CAP',
      `This would risk ${money(-risk.waiting)} in the market, and your cap is ${money(cap)}. Lower the stake, or change the cap in Settings.`,
    );
  }
  const needed = Math.min(0, risk.before) - Math.min(0, risk.waiting);
  if (limits.funds && needed > 0 && needed > limits.funds.available) {
    return refusal(
      'INSUFFICIENT_FUNDS',
      `This needs ${money(needed)}, and you have ${money(limits.funds.available)} to bet with. Lower the stake, or cancel unmatched bets.`,
    );
  }
  return undefined;
}

function ticksThrough({ market, book }: Tradable, stake: Stake): number {
  const best = bestPrice(findRunner(book, stake) as RunnerBook, stake.side);
  if (best === undefined) return 0;
  return ticksBetween(market.ladder, best, stake.price) * (stake.side === 'LAY' ? 1 : -1);
}

/** Why a tap on the ladder should open the slip, if it should. */
export function confirmation(
  core: Core,
  tradable: Tradable,
  intent: BetIntent,
  stakes: Stake[],
  risk: Risk,
): Confirm | undefined {
  const { policy, parts } = core;
  const { kind } = tradable.market;
  const confirm = (message: string): Confirm => ({ status: 'confirm', message });
  for (const stake of stakes) {
    const through = ticksThrough(tradable, stake);
    if (through > policy.oneClickMaxTicksThrough)
      return confirm(`This price is ${through} ticks through the market. Check it before you bet.`);
    const risked = liability({ kind, ...stake }, stake.size);
    if (risked > policy.oneClickMaxRiskMultiple * parts.account.stakeRules.minStake && !lowersWorstCase(risk)) {
      return confirm(`This bet risks ${parts.format.money(risked)}, which is over your one-click limit.`);
    }
  }
  if (kind !== 'LINE') return undefined;
  if (intent.exits?.stopTicks) return confirm(LINE_STOP_WARNING);
  return intent.origin === 'hedge' && risk.matched < risk.before
    ? confirm('Closing at this line raises your worst case: between the two lines, both bets lose.')
    : undefined;
}
