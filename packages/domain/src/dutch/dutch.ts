import { sumBy } from 'remeda';
import { reachOf } from '../cash-out/offers.ts';
import type { CashOutInput, CashOutLeg } from '../cash-out/types.ts';
import { nearestLeg } from '../cash-out/valid-legs.ts';
import { type RunnerId, runnerKey, sameRunner } from '../markets/market.ts';
import { marketShape } from '../markets/market-shape.ts';
import { stakeProfit } from '../markets/payoff.ts';
import { minimumStake, stakeFault } from '../money/currency.ts';
import type { Money, Price, Side } from '../money/units.ts';
import type { Stake } from '../positions/order.ts';
import { type Position, positionOf } from '../positions/position.ts';
import { asMatched, type PositionOrder } from '../positions/runner-position.ts';
import { fillStake, offersWithin, stakeForPayout } from '../prices/depth.ts';
import { bookPercent, type DutchMode, dutchSide, dutchStakes } from './stakes.ts';

export type DutchMarket = Pick<CashOutInput, 'market' | 'book' | 'orders' | 'resting' | 'rules' | 'limitFor'>;

export interface DutchPick extends RunnerId {
  /** In place of the best price on offer. */
  ownPrice?: Price;
}

export interface DutchLeg extends Stake {
  /** The dutch's result if this runner wins, before commission. */
  profit: Money;
  matchesNow: Money;
}

/** Why a dutch cannot be sent. */
export type DutchProblem =
  | { type: 'noPrice'; runner: RunnerId }
  | { type: 'bookTooHigh' }
  | { type: 'underMinimum'; runner: RunnerId; size: Money; minimum: Money }
  | { type: 'unfairRounding'; runner: RunnerId; size: Money };

export interface DutchPlan {
  side: Side;
  /** Empty where there is no price, or no answer, for some pick. */
  legs: DutchLeg[];
  /** Of the picks that have a price. */
  bookPercent: number;
  totalStake: Money;
  /** The result if a runner outside the dutch wins. Undefined where none can. */
  anyOther: Money | undefined;
  problem: DutchProblem | undefined;
}

/** Dutching needs outcomes that exclude each other. */
export function canDutch({ market, book }: Pick<DutchMarket, 'market' | 'book'>): boolean {
  return marketShape(market, book).type === 'oneWinner';
}

/** The best price that one of several legs can count on. */
export function dutchPrice(input: DutchMarket, runner: RunnerId, side: Side): Price | undefined {
  return reachOf(input, runner, side, false).offers.prices[0];
}

function stakeProblem({ rules }: DutchMarket, leg: Stake): DutchProblem[] {
  const fault = stakeFault(rules, 'ODDS', leg.size, leg.price, leg.side);
  if (fault === undefined) return [];
  if (fault === 'INVALID_PROFIT_RATIO') return [{ type: 'unfairRounding', runner: leg, size: leg.size }];
  return [
    { type: 'underMinimum', runner: leg, size: leg.size, minimum: minimumStake(rules, 'ODDS', leg.price, leg.side) },
  ];
}

function coversTheField({ market, book }: DutchMarket, picks: readonly RunnerId[]): boolean {
  const { runners, decided } = marketShape(market, book);
  const picked = new Set(picks.map(runnerKey));
  return book.complete && runners.every(({ key }) => picked.has(key) || decided.has(key));
}

export function planDutch(input: DutchMarket, picks: readonly DutchPick[], mode: DutchMode, amount: Money): DutchPlan {
  const side = dutchSide(mode);
  const wanted = picks.map((pick) => pick.ownPrice ?? dutchPrice(input, pick, side));
  const prices = wanted.filter((price) => price !== undefined);
  const empty = { side, legs: [], bookPercent: bookPercent(prices), totalStake: 0, anyOther: undefined };
  const unpriced = picks[wanted.indexOf(undefined)];
  if (unpriced !== undefined) return { ...empty, problem: { type: 'noPrice', runner: unpriced } };
  const sizes = dutchStakes(mode, amount, prices);
  const { step } = input.rules.sides[side];
  if (sizes === undefined) return { ...empty, problem: { type: 'bookTooHigh' } };

  const stakes = picks.map(({ selectionId, handicap }, i) => ({
    selectionId,
    handicap,
    side,
    price: prices[i] as Price,
    size: Math.floor((sizes[i] as Money) / step) * step,
  }));
  const allLose = sumBy(stakes, ({ size, price }) => stakeProfit('ODDS', side, size, price, 'LOST'));
  const legs = stakes.map((stake) => {
    const { size, price } = stake;
    const swing = stakeProfit('ODDS', side, size, price, 'WON') - stakeProfit('ODDS', side, size, price, 'LOST');
    const offers = offersWithin(reachOf(input, stake, side, false).offers, side, price);
    return { ...stake, profit: allLose + swing, matchesNow: fillStake(offers, size).size };
  });
  return {
    ...empty,
    legs,
    totalStake: Math.abs(allLose),
    anyOther: coversTheField(input, picks) ? undefined : allLose,
    problem: stakes.flatMap((stake) => stakeProblem(input, stake))[0],
  };
}

export interface DutchCompletion {
  legs: CashOutLeg[];
  /** Runners that stay short of their payout. */
  short: (RunnerId & { reason: 'noMoney' | 'tooSmall' })[];
  /** The dutch's own result once the legs have matched. */
  after: Position;
}

/**
 * Tops each runner up to the payout that it was `meant` to have, at the prices now on offer, so that the results keep
 * their shape. `placed` is every bet sent for the dutch so far; their unmatched parts are cancelled first.
 */
export function completeDutch(
  input: DutchMarket,
  meant: readonly Stake[],
  placed: readonly PositionOrder[],
): DutchCompletion {
  const shape = marketShape(input.market, input.book);
  const legs: CashOutLeg[] = [];
  const short: DutchCompletion['short'] = [];
  for (const { selectionId, handicap, side, price, size } of meant) {
    const runner = { selectionId, handicap };
    const own = placed.filter((bet) => sameRunner(bet, runner));
    const missing = size * price - sumBy(own, (bet) => bet.sizeMatched * bet.averagePriceMatched);
    // A stake that has matched in full is done, even where a better price or a non-runner changed its payout.
    if (missing <= price || own.some((bet) => bet.sizeMatched === size) || shape.removed.has(runnerKey(runner)))
      continue;
    const reach = reachOf(input, runner, side, false);
    const found = stakeForPayout(reach.offers, missing / 100);
    const leg = nearestLeg(input, reach, found.stake);
    if (leg !== undefined) legs.push(leg);
    if (found.short) short.push({ ...runner, reason: 'noMoney' });
    else if (leg === undefined && found.stake >= 1) short.push({ ...runner, reason: 'tooSmall' });
  }
  return { legs, short, after: positionOf(shape, [...placed, ...legs.map((leg) => asMatched(leg, leg.averagePrice))]) };
}
