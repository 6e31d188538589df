import { type CashOutInput, type CashOutPlan, type Market, type MarketBook, planCashOut } from '@greenbook/domain';
import type { Bet, CashOutRequest } from '@greenbook/engine';
import { type AppState, useAppSelector } from '../../state/store.ts';
import { selectSettings } from '../../state/synced.ts';
import { type Desk, useDesk } from '../desk.ts';
import { useBets } from '../markets/use-market.ts';
import { useBook } from '../prices/use-book.ts';
import { useBooks } from '../prices/use-books.ts';

/** Why a quote cannot be acted on just now, in a word or two. */
export type Hold = 'Offline' | 'Reconnecting' | 'No prices yet' | 'Suspended' | 'Closed' | 'Stale prices' | 'View only';

export interface CashOutQuote {
  /** The plan that the engine would send. Undefined until there are prices. */
  plan: CashOutPlan | undefined;
  hold: Hold | undefined;
}

export type CashOutPart = Pick<CashOutRequest, 'runner' | 'percent'>;

/** What any plan is priced on. A bet that the exchange has yet to accept is not in its book. */
export function pricingInput({ account }: Desk, market: Market, book: MarketBook, bets: Bet[]): CashOutInput {
  const resting = bets.filter((bet) => bet.betId !== undefined && bet.sizeRemaining > 0);
  return { market, book, orders: bets, resting, rules: account.stakeRules, discountPercent: account.discountPercent };
}

interface Priced {
  book: MarketBook;
  revision: number;
  slippageTicks: number;
  plan: CashOutPlan;
}

/** A market's row, the total and the sheets all ask for the same plan, which changes only with the bets or the book. */
const wholePlans = new WeakMap<Bet[], Priced>();

function planFor(
  desk: Desk,
  market: Market,
  bets: Bet[],
  slippageTicks: number,
  part: CashOutPart,
): CashOutPlan | undefined {
  const book = desk.feed.book(market.marketId);
  if (book === undefined) return undefined;
  const whole = part.runner === undefined && (part.percent ?? 100) === 100 && bets.length > 0;
  const last = whole ? wholePlans.get(bets) : undefined;
  if (last?.book === book && last.revision === book.revision && last.slippageTicks === slippageTicks) return last.plan;
  const plan = planCashOut({ ...pricingInput(desk, market, book, bets), ...part, slippageTicks });
  if (whole) wholePlans.set(bets, { book, revision: book.revision, slippageTicks, plan });
  return plan;
}

export function holdOn({ feed, frames }: Desk, market: Market, phase: AppState['trading']['phase']): Hold | undefined {
  const book = feed.book(market.marketId);
  if (market.kind === 'UNSUPPORTED') return 'View only';
  if (phase !== 'ready') return phase === 'offline' ? 'Offline' : 'Reconnecting';
  if (book === undefined) return 'No prices yet';
  if (book.status !== 'OPEN') return book.status === 'CLOSED' ? 'Closed' : 'Suspended';
  return frames.isStale(market.marketId) ? 'Stale prices' : undefined;
}

function useQuoter(): (market: Market, bets: Bet[], part?: CashOutPart) => CashOutQuote {
  const desk = useDesk();
  const phase = useAppSelector(({ trading }) => trading.phase);
  const slippageTicks = useAppSelector((state) => selectSettings(state).cashOutSlippageTicks);
  return (market, bets, part = {}) => ({
    plan: planFor(desk, market, bets, slippageTicks, part),
    hold: holdOn(desk, market, phase),
  });
}

/** The live quote for a market, or for a part of it. */
export function useCashOutQuote(market: Market, part?: CashOutPart): CashOutQuote {
  const quote = useQuoter();
  const bets = useBets(market.marketId);
  return useBook(market.marketId, () => quote(market, bets, part));
}

/** A value read from the live quotes of several markets, which come in the markets' order. */
export function useCashOutQuotes<T>(markets: readonly Market[], read: (quotes: CashOutQuote[]) => T): T {
  const quote = useQuoter();
  const held = useAppSelector(({ trading }) => trading.trading);
  return useBooks(
    markets.map((market) => market.marketId),
    () => read(markets.map((market) => quote(market, held[market.marketId]?.bets ?? []))),
  );
}
