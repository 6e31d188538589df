import { range, sumBy } from 'remeda';
import { type Market, type Runner, type RunnerKey, runnerKey, SPORT } from '../markets/market.ts';
import { marketShape, resultAt, type ShapeBook } from '../markets/market-shape.ts';
import type { BetResult } from '../markets/payoff.ts';
import type { Money } from '../money/units.ts';
import type { PositionOrder } from './runner-position.ts';
import { afterCommission, commissionRate, settledProfit } from './settlement.ts';

export interface Score {
  home: number;
  away: number;
}

export interface EventPosition {
  market: Market;
  book: ShapeBook | undefined;
  orders: readonly PositionOrder[];
}

export interface ScoreProfit extends Score {
  profit: Money;
  /** Commission is charged market by market, so a win in one is charged even where another loses more. */
  profitAfterCommission: Money;
}

type Wins = (score: Score) => boolean;
type Settle = (score: Score) => BetResult;

const homeWin: Wins = ({ home, away }) => home > away;
const awayWin: Wins = ({ home, away }) => home < away;
const draw: Wins = ({ home, away }) => home === away;

/** The exchange lists the home team before the away team. */
function matchOdds({ name }: Runner, { runners }: Market): Wins {
  const isDraw = (runnerName: string): boolean => /^(the )?draw$/i.test(runnerName);
  if (isDraw(name)) return draw;
  const place = runners.filter((runner) => !isDraw(runner.name)).findIndex((runner) => runner.name === name);
  return [homeWin, awayWin][place] ?? draw;
}

function exactScore(name: string): Score | undefined {
  const [, home, away] = /^(\d+)\s*-\s*(\d+)$/.exec(name) ?? [];
  return home === undefined ? undefined : { home: Number(home), away: Number(away) };
}

const OTHER_SCORES: Record<string, Wins> = {
  'any other home win': homeWin,
  'any other away win': awayWin,
  'any other draw': draw,
  'any unquoted': () => true,
};

function correctScore({ name }: Runner, { runners }: Market): Wins | undefined {
  const is = (a: Score | undefined, b: Score): boolean => a?.home === b.home && a.away === b.away;
  const exact = exactScore(name);
  if (exact !== undefined) return (score) => is(exact, score);
  const other = OTHER_SCORES[name.toLowerCase()];
  const quoted = runners.map((runner) => exactScore(runner.name));
  return other && ((score) => other(score) && !quoted.some((each) => is(each, score)));
}

function overUnder({ name }: Runner, line: number): Wins | undefined {
  if (/^under\b/i.test(name)) return ({ home, away }) => home + away < line;
  return /^over\b/i.test(name) ? ({ home, away }) => home + away > line : undefined;
}

const BY_NAME: Record<string, Record<string, Wins>> = {
  BOTH_TEAMS_TO_SCORE: {
    yes: ({ home, away }) => home > 0 && away > 0,
    no: ({ home, away }) => home === 0 || away === 0,
  },
  ODD_OR_EVEN: { odd: ({ home, away }) => (home + away) % 2 === 1, even: ({ home, away }) => (home + away) % 2 === 0 },
  DOUBLE_CHANCE: {
    'home or draw': (score) => !awayWin(score),
    'draw or away': (score) => !homeWin(score),
    'home or away': (score) => !draw(score),
  },
};

function winsOf(runner: Runner, market: Market): Wins | undefined {
  const type = market.marketType;
  if (type === 'MATCH_ODDS' || type === 'DRAW_NO_BET') return matchOdds(runner, market);
  if (type === 'CORRECT_SCORE') return correctScore(runner, market);
  const tenths = /^OVER_UNDER_(\d+5)$/.exec(type)?.[1];
  return tenths === undefined ? BY_NAME[type]?.[runner.name.toLowerCase()] : overUnder(runner, Number(tenths) / 10);
}

function settleOf(runner: Runner, market: Market): Settle | undefined {
  if (market.marketType === 'ASIAN_HANDICAP' || market.marketType === 'ALT_TOTAL_GOALS') {
    const scale = marketShape(market);
    if (scale.type === 'margin') return ({ home, away }) => resultAt(scale, runner, 0, home - away);
    return scale.type === 'total' ? ({ home, away }) => resultAt(scale, runner, 0, home + away) : undefined;
  }
  const wins = winsOf(runner, market);
  const voidsOnDraw = market.marketType === 'DRAW_NO_BET';
  return wins && ((score) => (voidsOnDraw && draw(score) ? 'VOID' : wins(score) ? 'WON' : 'LOST'));
}

/** Undefined unless the final score settles every runner: an unfamiliar name is never guessed at. */
function settlementOf(market: Market): Map<RunnerKey, Settle> | undefined {
  if (market.sportId !== SPORT.soccer) return undefined;
  const rules = new Map<RunnerKey, Settle>();
  for (const runner of market.runners) {
    const settle = settleOf(runner, market);
    if (settle === undefined) return undefined;
    rules.set(runnerKey(runner), settle);
  }
  return rules;
}

export function settledByScore(market: Market): boolean {
  return settlementOf(market) !== undefined;
}

/** Rows by the home team's goals, columns by the away team's. Markets that a final score does not settle are left out. */
export function scorelineGrid(
  positions: readonly EventPosition[],
  maxGoals: number,
  discountPercent = 0,
): ScoreProfit[][] {
  const markets = positions.flatMap(({ market, book, orders }) => {
    const rules = settlementOf(market);
    const { removed } = marketShape(market, book);
    const bets = orders.flatMap((order) => {
      const key = runnerKey(order);
      const settle = rules?.get(key);
      return settle === undefined || order.sizeMatched === 0 || removed.has(key) ? [] : [{ order, settle }];
    });
    return { kind: market.kind, rate: commissionRate(market, discountPercent), bets };
  });
  const profitAt = (score: Score): ScoreProfit => {
    const results = markets.map(({ kind, rate, bets }) => {
      const profit = sumBy(bets, ({ order, settle }) => settledProfit(kind, order, settle(score)));
      return { profit, net: afterCommission(profit, rate) };
    });
    return {
      ...score,
      profit: sumBy(results, (each) => each.profit),
      profitAfterCommission: sumBy(results, (each) => each.net),
    };
  };
  const goals = range(0, maxGoals + 1);
  return goals.map((home) => goals.map((away) => profitAt({ home, away })));
}
