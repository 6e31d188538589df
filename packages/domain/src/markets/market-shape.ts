import { handicapResult, lineResult } from '../positions/settlement.ts';
import type { MarketBook } from '../prices/book.ts';
import { type Market, type MarketKind, type RunnerId, type RunnerKey, runnerKey } from './market.ts';
import { type BetResult, isEachWay, type PlainResult } from './payoff.ts';
import { type VoidRule, type VoidRuleMarket, voidRule } from './void-rules.ts';

export interface KeyedRunner extends RunnerId {
  key: RunnerKey;
}

/** A market that one number settles: the first team's winning margin, or a total of goals, points or runs. */
export type Scale = { type: 'margin'; homeId: number } | { type: 'total'; underId: number } | { type: 'runs' };

type Outcomes =
  | { type: 'oneWinner'; complete: boolean }
  /** At most `winners` of the listed runners win. Unless it is `exact`, fewer may. */
  | { type: 'severalWinners'; winners: number; exact: boolean }
  /** One winner, among `places` placed runners. Unless it is `exact`, fewer may be placed. */
  | { type: 'eachWay'; places: number; exact: boolean }
  | Scale
  | { type: 'unsupported' };

/** The ways in which a market can end. */
export type MarketShape = Outcomes & {
  kind: MarketKind;
  voids: VoidRule | undefined;
  /** Those still in the market, in its order. */
  runners: KeyedRunner[];
  removed: Set<RunnerKey>;
  /** Those of `runners` whose result is known while the market still trades: a team knocked out or sure of a place, a horse no longer entered. */
  decided: Map<RunnerKey, 'WON' | 'LOST'>;
};

export type ShapeMarket = Pick<Market, 'kind' | 'bettingType'> & VoidRuleMarket;
export type ShapeBook = Pick<MarketBook, 'numberOfWinners' | 'complete' | 'runners'> &
  Partial<Pick<MarketBook, 'status' | 'runnersVoidable'>>;

const ONE_WINNER_TYPES = /^(WIN|MATCH_ODDS|OVER_UNDER_\d+|BOTH_TEAMS_TO_SCORE|CORRECT_SCORE)$/;
const ANY_WINNERS: Outcomes = { type: 'severalWinners', winners: Infinity, exact: false };

function oddsOutcomes(market: ShapeMarket, book: ShapeBook | undefined): Outcomes {
  // Until the book tells, any number of winners is the assumption that cannot understate a loss.
  const winners = book?.numberOfWinners ?? (ONE_WINNER_TYPES.test(market.marketType) ? 1 : 0);
  const complete = book?.complete ?? true;
  if (winners === 1) return { type: 'oneWinner', complete };
  return winners > 1 ? { type: 'severalWinners', winners, exact: complete } : ANY_WINNERS;
}

function handicapOutcomes({ bettingType, marketType, runners }: ShapeMarket): Outcomes {
  const [first, ...others] = new Set(runners.map((runner) => runner.selectionId));
  if (bettingType !== 'ASIAN_HANDICAP_DOUBLE_LINE' || first === undefined || others.length !== 1) {
    return ANY_WINNERS;
  }
  const under = runners.find((runner) => /^under\b/i.test(runner.name));
  if (under !== undefined || marketType.includes('TOTAL'))
    return { type: 'total', underId: under?.selectionId ?? first };
  return { type: 'margin', homeId: first };
}

function outcomesOf(market: ShapeMarket, book: ShapeBook | undefined): Outcomes {
  switch (market.kind) {
    case 'ODDS':
      return oddsOutcomes(market, book);
    case 'HANDICAP':
      return handicapOutcomes(market);
    case 'LINE':
      return { type: 'runs' };
    case 'UNSUPPORTED':
      return { type: 'unsupported' };
    default:
      return { type: 'eachWay', places: book?.numberOfWinners || Infinity, exact: book?.complete ?? false };
  }
}

function voidsOf(market: ShapeMarket, book: ShapeBook | undefined, { type }: Outcomes): VoidRule | undefined {
  if (type === 'unsupported') return 'unknown';
  if (type !== 'oneWinner' && type !== 'severalWinners' && type !== 'eachWay') return undefined;
  const rule = voidRule(market);
  // One line of a handicap can be a push while the others stand.
  return book?.runnersVoidable || (market.kind === 'HANDICAP' && rule) ? 'absent' : rule;
}

/** Pass the book wherever there is one: it knows the non-runners and the number of winners. */
export function marketShape(market: ShapeMarket, book?: ShapeBook): MarketShape {
  const known = book !== undefined && book.runners.length > 0 ? book : undefined;
  const outcomes = outcomesOf(market, known);
  const decidesEarly = (market.kind === 'ODDS' || isEachWay(market.kind)) && known?.status !== 'CLOSED';
  const removed = new Set<RunnerKey>();
  const decided: MarketShape['decided'] = new Map();
  const runners: KeyedRunner[] = [];
  if (known === undefined) {
    for (const runner of market.runners) {
      runners.push({ selectionId: runner.selectionId, handicap: runner.handicap, key: runnerKey(runner) });
    }
  }
  for (const { selectionId, handicap, key, status } of known?.runners ?? []) {
    if (status === 'REMOVED' || status === 'REMOVED_VACANT') removed.add(key);
    else runners.push({ selectionId, handicap, key });
    if (decidesEarly && (status === 'LOSER' || status === 'HIDDEN')) decided.set(key, 'LOST');
    if (decidesEarly && status === 'WINNER' && outcomes.type === 'severalWinners') decided.set(key, 'WON');
  }
  return { ...outcomes, kind: market.kind, voids: voidsOf(market, known, outcomes), runners, removed, decided };
}

/** How a bet on one runner can end while it stands. */
export function runnerResults(shape: MarketShape): [won: PlainResult, lost: PlainResult, placed?: PlainResult] {
  if (shape.type !== 'eachWay') return ['WON', 'LOST'];
  return shape.exact && shape.runners.length <= shape.places
    ? ['WON_NO_PLACES', 'LOST_NO_PLACES']
    : ['WON', 'LOST', 'PLACED'];
}

/** The score around which a bet turns from a win to a loss. */
export function turningPoint(scale: Scale, runner: RunnerId, price: number): number {
  if (scale.type === 'runs') return price / 100;
  return scale.type === 'margin' && runner.selectionId === scale.homeId ? -runner.handicap : runner.handicap;
}

/** How a bet ends for its backer at a margin or a total. `price` matters only on a line market. */
export function resultAt(scale: Scale, runner: RunnerId, price: number, score: number): BetResult {
  if (scale.type === 'runs') return lineResult(price, score);
  const wantsHigh =
    scale.type === 'margin' ? runner.selectionId === scale.homeId : runner.selectionId !== scale.underId;
  const above = score - turningPoint(scale, runner, price);
  return handicapResult(wantsHigh ? above : -above);
}
