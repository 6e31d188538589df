import type { Money, Side } from '../money/units.ts';
import type { MarketKind } from './market.ts';

/** How a single bet ends for its backer. In a dead heat, that share of the stake wins at full odds and the rest loses. */
export type SingleResult = 'WON' | 'HALF_WON' | 'VOID' | 'HALF_LOST' | 'LOST' | { deadHeatShare: number };

/** An each-way bet is two bets of the same stake. */
export interface EachWayResult {
  win: SingleResult;
  place: SingleResult;
}

/** With no more runners than places, the place half is void. */
const EACH_WAY_RESULTS = {
  PLACED: { win: 'LOST', place: 'WON' },
  WON_NO_PLACES: { win: 'WON', place: 'VOID' },
  LOST_NO_PLACES: { win: 'LOST', place: 'VOID' },
} as const satisfies Record<string, EachWayResult>;

export type PlainResult = Extract<SingleResult, string> | keyof typeof EACH_WAY_RESULTS;
export type BetResult = PlainResult | SingleResult | EachWayResult;

/** What a kind of market pays. */
export interface Payoff {
  /** The ways in which a bet can end, dead heats aside. */
  results: readonly PlainResult[];
  /** The price is a line, and every bet is struck at evens. */
  priceIsLine: boolean;
  /** A second stake is bet on a place, at the winnings divided by this. */
  placeDivisor: number | undefined;
}

const AT_ODDS: Payoff = { results: ['WON', 'VOID', 'LOST'], priceIsLine: false, placeDivisor: undefined };

function eachWay(placeDivisor: number): Payoff {
  return { ...AT_ODDS, results: [...AT_ODDS.results, 'PLACED', 'WON_NO_PLACES', 'LOST_NO_PLACES'], placeDivisor };
}

export const PAYOFFS: Record<MarketKind, Payoff> = {
  ODDS: AT_ODDS,
  HANDICAP: { ...AT_ODDS, results: [...AT_ODDS.results, 'HALF_WON', 'HALF_LOST'] },
  LINE: { ...AT_ODDS, priceIsLine: true },
  EACH_WAY_2: eachWay(2),
  EACH_WAY_3: eachWay(3),
  EACH_WAY_4: eachWay(4),
  EACH_WAY_5: eachWay(5),
  EACH_WAY_6: eachWay(6),
  UNSUPPORTED: AT_ODDS,
};

export function isEachWay(kind: MarketKind): boolean {
  return PAYOFFS[kind].placeDivisor !== undefined;
}

export function priceIsLine(kind: MarketKind): boolean {
  return PAYOFFS[kind].priceIsLine;
}

function singleProfit(size: number, winnings: number, result: SingleResult): number {
  switch (result) {
    case 'WON':
      return winnings;
    case 'HALF_WON':
      return winnings / 2;
    case 'VOID':
      return 0;
    case 'HALF_LOST':
      return -size / 2;
    case 'LOST':
      return -size;
    default:
      return (size + winnings) * result.deadHeatShare - size;
  }
}

function halvesOf(result: BetResult): EachWayResult {
  if (typeof result === 'object') return 'win' in result ? result : { win: result, place: 'WON' };
  if (result === 'PLACED' || result === 'WON_NO_PLACES' || result === 'LOST_NO_PLACES') return EACH_WAY_RESULTS[result];
  return { win: result, place: result };
}

/** What a stake makes, before commission and before rounding. */
export function exactProfit(kind: MarketKind, side: Side, size: number, price: number, result: BetResult): number {
  const { priceIsLine, placeDivisor } = PAYOFFS[kind];
  const winnings = priceIsLine ? size : (size * (price - 100)) / 100;
  let profit: number;
  if (placeDivisor === undefined && (result === 'WON' || result === 'LOST')) {
    profit = result === 'WON' ? winnings : -size;
  } else {
    const { win, place } = halvesOf(result);
    profit =
      singleProfit(size, winnings, win) + (placeDivisor ? singleProfit(size, winnings / placeDivisor, place) : 0);
  }
  return side === 'BACK' ? profit : -profit;
}

/** To the nearest penny, halves away from zero. The nudge absorbs the float noise of an average price. */
export function toPenny(amount: number): Money {
  const pennies = Math.round(Math.abs(amount) + 1e-6);
  return amount < 0 ? 0 - pennies : pennies;
}

/** What a stake makes, before commission. Each bet is rounded once, as the exchange settles it. */
export function stakeProfit(kind: MarketKind, side: Side, size: Money, price: number, result: BetResult): Money {
  return toPenny(exactProfit(kind, side, size, price, result));
}

/** How far each unit of stake at this price puts winning from losing. At plain odds that is the odds. */
export function swingPerStake(kind: MarketKind, price: number): number {
  return (exactProfit(kind, 'BACK', 100, price, 'WON') - exactProfit(kind, 'BACK', 100, price, 'LOST')) / 100;
}

/** The price at which a stake has this swing. On a line, where every price does, it is evens. */
export function priceOfSwing(kind: MarketKind, stake: number, swing: number): number {
  const atEvens = swingPerStake(kind, 200);
  const rise = swingPerStake(kind, 300) - atEvens;
  return rise === 0 ? 200 : 200 + (100 * (swing / stake - atEvens)) / rise;
}

/** How many stakes a backer loses: two each way. */
export function stakesPerBet(kind: MarketKind): 1 | 2 {
  return isEachWay(kind) ? 2 : 1;
}
