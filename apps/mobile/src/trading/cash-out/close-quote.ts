import { type Market, type MarketBook, sameRunner } from '@greenbook/domain';
import {
  type CloseGoal,
  type CloseInput,
  type ClosePlan,
  type MarketTrading,
  type Policy,
  planClose,
  type Reason,
  whyNotTradable,
} from '@greenbook/engine';
import { useAppSelector } from '../../state/store.ts';
import { type Desk, useDesk } from '../desk.ts';
import { useWhyNotTradable } from '../markets/tradable.ts';
import { useMarketTrading } from '../markets/use-market.ts';
import type { Pace } from '../prices/price-frames.ts';
import { useBook } from '../prices/use-book.ts';
import { useBooks } from '../prices/use-books.ts';

/** A close as it stands on screen. */
export interface CloseQuote {
  marketId: string;
  goal: CloseGoal;
  marketVersion: number;
  /** The plan that the engine would send. Undefined until there are prices. */
  plan: ClosePlan | undefined;
  /** How many unmatched bets a cash-out cancels first. */
  cancels: number;
  /** Why it cannot be sent just now. */
  reason: Reason | undefined;
}

const IN_FULL: CloseGoal = { type: 'cashOut' };

/** A market's row, the total and the sheets all ask for the same plan, which changes only with the bets or the book. */
const fullPlans = new WeakMap<object, { book: MarketBook; revision: number; policy: object; plan: ClosePlan }>();

function planFor(input: CloseInput, goal: CloseGoal): ClosePlan {
  const { book, policy, trading } = input;
  if (goal !== IN_FULL || !trading) return planClose(input, goal);
  const last = fullPlans.get(trading);
  if (last?.book === book && last.revision === book.revision && last.policy === policy) return last.plan;
  const plan = planClose(input, goal);
  fullPlans.set(trading, { book, revision: book.revision, policy, plan });
  return plan;
}

export function quoteClose(
  { feed, account }: Pick<Desk, 'feed' | 'account'>,
  { market, policy, trading }: { market: Market; policy: Policy; trading: MarketTrading | undefined },
  goal: CloseGoal = IN_FULL,
): Omit<CloseQuote, 'reason'> {
  const { marketId } = market;
  const book = feed.book(marketId);
  const runner = 'runner' in goal ? goal.runner : undefined;
  return {
    marketId,
    goal,
    marketVersion: book?.version ?? 0,
    plan: book && planFor({ market, book, account, policy, trading }, goal),
    cancels: trading?.unmatched.filter((bet) => !runner || sameRunner(bet, runner)).length ?? 0,
  };
}

/** The live quote for a close: by default, of the whole market in full. */
export function useCloseQuote(market: Market, goal?: CloseGoal): CloseQuote {
  const desk = useDesk();
  const policy = useAppSelector(({ trading }) => trading.policy);
  const trading = useMarketTrading(market.marketId);
  const reason = useWhyNotTradable(market, 'close');
  return useBook(market.marketId, () => ({ ...quoteClose(desk, { market, policy, trading }, goal), reason }));
}

/** A value read from the live quotes for cashing out several markets, which come in the markets' order. */
export function useCloseQuotes<T>(
  markets: readonly Market[],
  read: (quotes: CloseQuote[]) => T,
  pace: Pace = 'frame',
): T {
  const desk = useDesk();
  const state = useAppSelector(({ trading }) => trading);
  const quote = (market: Market): CloseQuote => ({
    ...quoteClose(desk, { market, policy: state.policy, trading: state.trading[market.marketId] }),
    reason: whyNotTradable(state, desk.frames.prices(market), 'close'),
  });
  return useBooks(
    markets.map((market) => market.marketId),
    () => read(markets.map(quote)),
    pace,
  );
}

/** Level, or as near to it as valid stakes can bring it. */
export function isClosed({ status }: ClosePlan): boolean {
  return status === 'flat';
}

/** Whether sending it would place or cancel anything. */
export function hasWork({ plan, cancels }: CloseQuote): boolean {
  return plan !== undefined && (plan.legs.length > 0 || cancels > 0);
}
