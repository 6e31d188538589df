import { sortBy } from 'remeda';
import { runnerKey } from '../markets/market.ts';
import type { Money, Side } from '../money/units.ts';
import { CLASSIC, FINEST, snap, ticksBetween } from '../prices/ladder.ts';
import type { SettledBet } from './order.ts';

export type ExitKind = 'offset' | 'stop' | 'cashOut' | 'hedge';

/** A settled bet, with what the exchange does not keep of it, where that was noted as it matched. */
export interface NotedBet extends SettledBet {
  exit?: ExitKind | undefined;
  matchedAt?: number | undefined;
  inPlay?: boolean | undefined;
}

/** One runner's position, from the bet that opened it to the one that levelled it. */
export interface Trade {
  /** Its first bet. */
  opening: NotedBet;
  size: Money;
  /** Averages by stake, not rounded. */
  entryPrice: number;
  exitPrice: number | undefined;
  /** From entry to exit, above zero in the trader's favour. On a line, runs. */
  ticks: number | undefined;
  /** Undefined if it ran to the result. */
  heldMs: number | undefined;
  /** `bet` is a plain opposite bet, or one that was not noted. `result` was still open, or partly so, at the end. */
  ending: ExitKind | 'bet' | 'result';
  /** Whether it was opened in play. */
  inPlay: boolean;
  /** Before commission. A market's trades add up to its bets. */
  profit: Money;
}

interface Totals {
  size: Money;
  /** Stakes times prices. */
  payout: number;
}

interface Building {
  opening: NotedBet;
  entry: Totals;
  exit: Totals;
  profit: Money;
  closing?: NotedBet | undefined;
}

/** A close that matches a few ticks from its quote is out by this share, and has still closed the trade. */
const TOLERANCE = 0.05;

const timeOf = (bet: NotedBet): number => bet.matchedAt ?? bet.placedAt;

function add(trade: Building, totals: Totals, bet: NotedBet, size: Money = bet.size): NotedBet {
  const profit = size === bet.size ? bet.profit : Math.round((bet.profit * size) / bet.size);
  totals.size += size;
  totals.payout += size * bet.price;
  trade.profit += profit;
  return { ...bet, size: bet.size - size, profit: bet.profit - profit };
}

function opened(bet: NotedBet): Building {
  const trade = { opening: bet, entry: { size: 0, payout: 0 }, exit: { size: 0, payout: 0 }, profit: 0 };
  add(trade, trade.entry, bet);
  return trade;
}

/** An equal stake closes a trade, and so does one that levels the profit. Gives what goes beyond both, if anything. */
function reduce(trade: Building, bet: NotedBet): NotedBet | undefined {
  const { entry, exit } = trade;
  const equal = entry.size - exit.size;
  const level = bet.kind === 'LINE' ? equal : Math.round((entry.payout - exit.payout) / bet.price);
  const slack = entry.size * TOLERANCE;
  const reverses = bet.exit === undefined && bet.size > Math.max(equal, level) + slack;
  const rest = add(trade, exit, bet, reverses ? equal : bet.size);
  if (bet.size >= Math.min(equal, level) - slack) trade.closing = bet;
  return reverses ? rest : undefined;
}

function ticksGained({ kind, handicap, side }: NotedBet, entry: number, exit: number): number {
  const ladder = handicap === 0 ? CLASSIC : FINEST;
  const on = (price: number, as: Side): number => snap(ladder, Math.round(price), as);
  const fall =
    kind === 'LINE' ? Math.round((entry - exit) / 100) : ticksBetween(ladder, on(exit, side), on(entry, side));
  return side === 'BACK' || fall === 0 ? fall : -fall;
}

function finished({ opening, entry, exit, profit, closing }: Building, startTime: number | undefined): Trade {
  const entryPrice = entry.payout / entry.size;
  const exitPrice = exit.size === 0 ? undefined : exit.payout / exit.size;
  return {
    opening,
    size: entry.size,
    entryPrice,
    exitPrice,
    ticks: exitPrice === undefined ? undefined : ticksGained(opening, entryPrice, exitPrice),
    heldMs: closing && timeOf(closing) - timeOf(opening),
    ending: closing ? (closing.exit ?? 'bet') : 'result',
    inPlay: opening.inPlay ?? (startTime !== undefined && timeOf(opening) >= startTime),
    profit,
  };
}

/** Pairs one market's matched bets into trades, oldest first. A bet not noted as in play or not is judged by `startTime`. */
export function tradesOf(bets: readonly NotedBet[], startTime?: number): Trade[] {
  const trades: Building[] = [];
  const latest = new Map<string, Building>();
  for (const bet of sortBy(bets, timeOf, (each) => each.placedAt)) {
    if (bet.size === 0) continue;
    const last = latest.get(runnerKey(bet));
    const open = last?.closing ? undefined : last;
    const closesAnother = bet.exit && (!open || open.opening.side === bet.side) && (last ?? trades.at(-1));
    let opens: NotedBet | undefined;
    if (closesAnother) {
      // It greens a finished trade, or closes one through another runner.
      closesAnother.profit += bet.profit;
      if (closesAnother !== last) closesAnother.closing ??= bet;
    } else if (!open) opens = bet;
    else if (open.opening.side === bet.side) add(open, open.entry, bet);
    else opens = reduce(open, bet);
    if (!opens) continue;
    const trade = opened(opens);
    trades.push(trade);
    latest.set(runnerKey(bet), trade);
  }
  return trades.map((trade) => finished(trade, startTime));
}

export interface TradeRecord {
  trades: number;
  /** Wins as a percentage of wins and losses. A trade that made nothing is neither. */
  strikeRate: number | undefined;
  averageWin: Money | undefined;
  averageLoss: Money | undefined;
  profit: Money;
}

export function recordOf(trades: readonly Pick<Trade, 'profit'>[]): TradeRecord {
  const total = (some: number[]): Money => some.reduce((sum, profit) => sum + profit, 0);
  const average = (some: number[]): Money | undefined =>
    some.length === 0 ? undefined : Math.round(total(some) / some.length);
  const profits = trades.map(({ profit }) => profit);
  const [wins, losses] = [profits.filter((profit) => profit > 0), profits.filter((profit) => profit < 0)];
  const decided = wins.length + losses.length;
  return {
    trades: trades.length,
    strikeRate: decided === 0 ? undefined : Math.round((100 * wins.length) / decided),
    averageWin: average(wins),
    averageLoss: average(losses),
    profit: total(profits),
  };
}
