// The auditor's reading of a book.
import { type Contest, oddsOf, type ReportedBet, swingOf, type Wager } from './auditor.ts';

type Side = Wager['side'];

export const MINIMUM_STAKE = 100;
/** A stake that is certainly large enough to close, at any price that the soak's markets reach. */
export const CLOSABLE = 200;

/** Best first. */
export type Offers = readonly (readonly [price: number, size: number])[];

/** Money on offer, by the side of the bet that would take it. */
export type RunnerPrices = Record<Side, Offers> & { lastTraded: number | undefined };

interface ShownRunner {
  selectionId: number;
  lastTraded: number | undefined;
  availableToBack: { prices: number[]; sizes: number[] };
  availableToLay: { prices: number[]; sizes: number[] };
}

/** Each band's top and its step. */
const BANDS = [
  [200, 1],
  [300, 2],
  [400, 5],
  [600, 10],
  [1000, 20],
  [2000, 50],
  [3000, 100],
  [5000, 200],
  [10_000, 500],
  [100_000, 1000],
] as const;

/** A price between two ticks, as after a non-runner, gives a fraction. */
function tickOf({ isLine }: Contest, price: number): number {
  if (isLine) return price / 100;
  return BANDS.reduce((ticks, [top, step], band) => {
    const bottom = BANDS[band - 1]?.[0] ?? 100;
    return ticks + Math.max(0, Math.min(price, top) - bottom) / step;
  }, 0);
}

/** How many ticks worse `price` is than `than` for a bet on this side. */
export function ticksWorse(contest: Contest, side: Side, price: number, than: number): number {
  return (tickOf(contest, price) - tickOf(contest, than)) * (side === 'LAY' ? 1 : -1);
}

export function otherSide(side: Side): Side {
  return side === 'BACK' ? 'LAY' : 'BACK';
}

export function offersOf({ availableToBack, availableToLay, lastTraded }: ShownRunner): RunnerPrices {
  const paired = ({ prices, sizes }: ShownRunner['availableToBack']): Offers =>
    prices.map((price, level) => [price, sizes[level] as number]);
  return { BACK: paired(availableToBack), LAY: paired(availableToLay), lastTraded };
}

export function lessOurs(selectionId: number, offers: RunnerPrices, ours: readonly ReportedBet[]): RunnerPrices {
  const others = (side: Side): Offers =>
    offers[side].flatMap(([price, offered]) => {
      const size = ours
        .filter((bet) => bet.selectionId === selectionId && bet.side !== side && bet.price === price)
        .reduce((left, bet) => left - bet.sizeRemaining, offered);
      return size > 0 ? [[price, size] as const] : [];
    });
  return { BACK: others('BACK'), LAY: others('LAY'), lastTraded: offers.lastTraded };
}

/** The price at which the offers add up to this stake. */
export function priceReaching(offers: Offers, stake: number): number | undefined {
  let sum = 0;
  return offers.find(([, size]) => {
    sum += size;
    return sum >= stake;
  })?.[0];
}

/** How a bet would match on these offers. What they lack waits at its own price, and a line is reported as it was asked. */
export function fillsOf(contest: Contest, prices: RunnerPrices | undefined, bet: Wager): Wager[] {
  const offers = contest.isLine ? [] : (prices?.[bet.side] ?? []);
  const within = offers.filter(([price]) => ticksWorse(contest, bet.side, price, bet.price) <= 0);
  let left = bet.size;
  return [...within, [bet.price, Infinity] as const].map(([price, offered]) => {
    const size = Math.min(left, offered);
    left -= size;
    return { ...bet, price, size };
  });
}

/** The price on offer to this side, if both sides show a minimum stake and the spread is sane. */
export function firmPrice(
  contest: Contest,
  prices: RunnerPrices | undefined,
  side: Side,
  maxSpreadTicks: number,
): number | undefined {
  const [price, other] = [side, otherSide(side)].map((each) => prices && priceReaching(prices[each], MINIMUM_STAKE));
  return price && other && ticksWorse(contest, side, price, other) <= maxSpreadTicks ? price : undefined;
}

/**
 * The bets that bring every runner's swing to `level`. Undefined unless each is a clearly valid stake, and is on offer in
 * full at a firm price.
 */
export function levellingBets(
  market: Contest & { prices: ReadonlyMap<number, RunnerPrices> },
  matched: readonly Wager[],
  level: number,
  maxSpreadTicks: number,
): Wager[] | undefined {
  const bets: Wager[] = [];
  for (const selectionId of market.selectionIds) {
    const gap = swingOf(market, matched, selectionId) - level;
    if (gap === 0) continue;
    const side = gap > 0 ? 'LAY' : 'BACK';
    const prices = market.prices.get(selectionId);
    const price = firmPrice(market, prices, side, maxSpreadTicks);
    if (!prices || !price) return undefined;
    const size = Math.abs(gap) / oddsOf(market, price);
    if (size < CLOSABLE || priceReaching(prices[side], 1) !== priceReaching(prices[side], size)) return undefined;
    bets.push({ selectionId, side, price, size });
  }
  return bets;
}
