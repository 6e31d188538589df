// No subset of fills and cancels takes new risk past a limit, and no limit refuses a true close.
import type { Desk } from '@greenbook/desk';
import type { MarketBook } from '@greenbook/domain';
import type { Bet, BetIntent, Result } from '@greenbook/engine';
import { partition, sumBy } from 'remeda';
import {
  type Contest,
  matchedOf,
  roundingOf,
  subsetsOf,
  swingOf,
  unmatchedOf,
  type Wager,
  worstCaseOf,
  worstOf,
} from '../audit/auditor.ts';
import { termsOf } from '../market-kinds.ts';
import { isExit } from '../witness.ts';
import type { World } from '../world.ts';

const LIMIT_CODES = ['DAILY_LOSS_LIMIT', 'MARKET_CAP', 'ACCOUNT_CAP', 'HALTED', 'TRANSACTION_LIMIT', 'RESULTS_UNREAD'];
/** Each one doubles the subsets. */
const MOST_UNMATCHED = 7;

export function isLimitRefusal(result: Result): boolean {
  return result.status === 'refused' && LIMIT_CODES.includes(result.code);
}

/** The runners as this book has them. */
export function contestOf(world: World, marketId: string, book: MarketBook | undefined): Contest {
  const { script } = world.market(marketId);
  const running = (book ?? script.book).runners.filter(({ status }) => status === 'ACTIVE');
  return {
    ...termsOf(script),
    isLine: script.market.kind === 'LINE',
    selectionIds: running.map(({ selectionId }) => selectionId),
  };
}

/** An exit is withdrawn once its position is closed, so it is no risk. */
function withoutRestingExits(bets: readonly Bet[]): Bet[] {
  // Nor can a bet that is being moved match as well as its successor.
  const isMoving = ({ id }: Bet) => bets.some(({ movedFrom, betId }) => movedFrom === id && betId === undefined);
  return bets.map((bet) => (isExit(bet) || isMoving(bet) ? { ...bet, sizeRemaining: 0 } : bet));
}

/** The tightest limit on what this market may stand to lose. The bets are those on screen, since some are yet to arrive. */
function limitOn(world: World, { engine, feed }: Desk, marketId: string): { name: string; most: number } {
  const { halted, lossLimit, trading, transactionsThisHour } = engine.state();
  const { marketCap = Infinity, accountCap = Infinity, maxTransactionsPerHour } = world.policy;
  if (halted) return { name: 'the halt', most: 0 };
  if (lossLimit.reached) return { name: 'the daily loss limit', most: 0 };
  if (transactionsThisHour >= maxTransactionsPerHour) return { name: 'the limit on transactions', most: 0 };
  const others = world.markets.filter((other) => other.marketId !== marketId && !other.isClosed);
  const elsewhere = sumBy(others, (other) => {
    const contest = contestOf(world, other.marketId, feed.book(other.marketId));
    const bets = withoutRestingExits(trading[other.marketId]?.bets ?? []);
    return Math.max(0, -worstCaseOf(contest, matchedOf(bets), unmatchedOf(bets)) - roundingOf(bets));
  });
  const left = Math.max(0, accountCap - elsewhere);
  return marketCap < left ? { name: 'the market cap', most: marketCap } : { name: 'the account cap', most: left };
}

/** Whichever unmatched bets are then cancelled, the new ones must not lower the worst case to past the limit. */
function breach(world: World, desk: Desk, marketId: string, added: Wager[], moved?: Bet): string | undefined {
  const { name, most } = limitOn(world, desk, marketId);
  if (most === Infinity) return undefined;
  const contest = contestOf(world, marketId, desk.feed.book(marketId));
  const bets = desk.engine.state().trading[marketId]?.bets ?? [];
  const matched = matchedOf(bets);
  const [fixed, cancellable] = partition(
    bets.filter(({ id }) => id !== moved?.id),
    (bet) => !!bet.bspLiability,
  );
  const unmatched = unmatchedOf(withoutRestingExits(cancellable));
  const rounding = roundingOf([...bets, ...added]);
  for (const subset of subsetsOf(unmatched.slice(-MOST_UNMATCHED))) {
    const staying = [...subset, ...unmatchedOf(fixed)];
    const before = worstCaseOf(contest, matched, [...staying, ...unmatchedOf(moved ? [moved] : [])]);
    const after = worstCaseOf(contest, matched, [...staying, ...added]);
    if (after < Math.min(before, -most) - rounding)
      return `can take the worst case from ${Math.round(before)} to ${Math.round(after)}, past ${name} (${Math.round(most)})`;
  }
  return undefined;
}

/** One bet that closes some of its runner and betters the worst result, with nothing unmatched but that runner's offsets. */
function isTrueClose(world: World, desk: Desk, marketId: string, [leg, ...more]: Wager[]): boolean {
  const contest = contestOf(world, marketId, desk.feed.book(marketId));
  const bets = desk.engine.state().trading[marketId]?.bets ?? [];
  if (!leg || more.length > 0) return false;
  const isItsOffset = (bet: Bet) =>
    bet.purpose === 'offset' && bet.selectionId === leg.selectionId && bet.side === leg.side;
  if (bets.some((bet) => bet.bspLiability || (bet.sizeRemaining > 0 && !isItsOffset(bet)))) return false;
  const [before, after] = [matchedOf(bets), [...matchedOf(bets), leg]];
  const left = swingOf(contest, after, leg.selectionId) / swingOf(contest, before, leg.selectionId);
  return left >= 0 && left < 1 && worstOf(contest, after) > worstOf(contest, before) + roundingOf(bets);
}

/** Call it just before the bet is sent, and hand what it returns the result. */
export function checkLimits(world: World, desk: Desk, { marketId, legs }: BetIntent): (result: Result) => void {
  const added = legs.map((leg) => ({
    ...leg,
    price: leg.atStartingPrice ? 200 : leg.price,
    size: 'amount' in leg.sizing ? leg.sizing.amount : 0,
  }));
  const fault = breach(world, desk, marketId, added);
  const closes = !legs[0]?.atStartingPrice && isTrueClose(world, desk, marketId, added);
  return (result) => {
    const say = () => JSON.stringify(result);
    world.witness.expect('limits-hold', !fault || result.status !== 'sent', () => `${say()} ${fault}.`);
    world.witness.expect('closes-pass', !closes || !isLimitRefusal(result), () => `A true close got ${say()}`);
  };
}

export function checkMoveLimits(world: World, desk: Desk, bet: Bet, price: number): (result: Result) => void {
  const fault = !isExit(bet) && breach(world, desk, bet.marketId, [{ ...bet, price, size: bet.sizeRemaining }], bet);
  return ({ status }) =>
    world.witness.expect('limits-hold', !fault || status !== 'done', () => `Moving ${bet.id} to ${price} ${fault}.`);
}
