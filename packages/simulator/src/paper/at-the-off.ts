import { findRunner, type Market, type MarketBook, type Price, stakeFor, takes } from '@greenbook/domain';
import type { PlaceInstruction, PlaceOutcome } from '@greenbook/engine/ports';
import type { PaperParts, StartingPriceBet } from './api.ts';
import { type Bet, newBet } from './bet.ts';
import type { ExchangeState } from './exchange-state.ts';
import { isRemoved } from './last-seen.ts';
import type { PaperMarket } from './paper-market.ts';

/** At evens a back and a lay both risk their stake. */
const EVENS = 200;

/** Undefined is a runner that was withdrawn. A bet that gets no price, or none within its limit, lapses. */
function strike(
  paperMarket: PaperMarket,
  bet: Bet,
  { side, liability, limit }: StartingPriceBet,
  price: Price | undefined,
): void {
  const taken = price !== undefined && takes(side, limit ?? price, price);
  const size = taken
    ? stakeFor({ mode: 'liabilityFixed', amount: liability }, { kind: 'ODDS', side, price }, 0)
    : liability;
  Object.assign(bet.order, { size, sizeRemaining: size });
  if (taken) paperMarket.fill(bet, price, size);
  else paperMarket.end(bet, 'sizeLapsed');
}

/** Lists a bet with no size, and sets its liability aside until the starting price gives it one. */
export async function betAtTheOff(
  state: ExchangeState,
  { source, clock }: PaperParts,
  market: Market,
  book: MarketBook,
  wanted: StartingPriceBet,
): Promise<PlaceOutcome> {
  const { marketId } = market;
  const paperMarket = state.openMarket(market, book);
  const held: PlaceInstruction = { ...wanted, price: EVENS, size: wanted.liability, persistence: 'MARKET_ON_CLOSE' };
  if (!state.affords(paperMarket, [held])) return { status: 'rejected', code: 'INSUFFICIENT_FUNDS' };
  const now = clock.now();
  const bet = newBet({ ...held, price: wanted.limit ?? 0, size: 0 }, state.statement.nextBetId(now), marketId, now);
  paperMarket.hold([held], true);
  paperMarket.enter(bet, undefined, undefined);
  const stop = source.subscribe((changed) => {
    if (state.markets.get(marketId) !== paperMarket) return stop();
    const latest = changed === marketId ? source.book(marketId) : undefined;
    const runner = latest && findRunner(latest, wanted);
    if (!runner || (runner.startingPrice === undefined && !isRemoved(runner))) return;
    stop();
    paperMarket.hold([held], false);
    strike(paperMarket, bet, wanted, isRemoved(runner) ? undefined : runner.startingPrice);
    void state.commit(paperMarket);
  });
  await state.commit(paperMarket);
  return { status: 'accepted', order: { ...bet.order } };
}
