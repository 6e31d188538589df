// Promises about a close that the trader asks for: its figures are true, and nothing needless stands in its way.
import type { Desk } from '@greenbook/desk';
import type { Levels, MarketBook, RunnerBook } from '@greenbook/domain';
import type { Bet, CloseIntent, CloseResult } from '@greenbook/engine';
import { sumBy } from 'remeda';
import { matchedOf, roundingOf, worstOf } from '../audit/auditor.ts';
import type { Moment } from '../audit/market-history.ts';
import { fillsOf, lessOurs, offersOf, priceReaching, ticksWorse } from '../audit/prices.ts';
import type { World } from '../world.ts';
import { contestOf, isLimitRefusal } from './limits.ts';

/** Polling reads the best offers and the full depth in separate calls. The soak's markets have no cross-matched money. */
function isOfTwoAges({ virtualToBack, virtualToLay, availableToBack, availableToLay }: RunnerBook): boolean {
  const differ = (best: Levels, full: Levels) =>
    best.prices.some((price, level) => price !== full.prices[level] || best.sizes[level] !== full.sizes[level]);
  return differ(virtualToBack, availableToBack) || differ(virtualToLay, availableToLay);
}

/** The figure on screen is what the legs would make on the screen's book, and the least is that less their slippage. */
export function checkShown(world: World, { marketId, goal, shown }: CloseIntent, book: MarketBook, bets: Bet[]): void {
  const expect = (holds: boolean, fault: () => string) => world.witness.expect('shown-terms', holds, fault);
  if (book.runners.some(isOfTwoAges)) return;
  const contest = contestOf(world, marketId, book);
  const resting = bets.filter(({ betId }) => betId !== undefined);
  const wagers = matchedOf(bets);
  let slippage = 0;
  for (const [index, leg] of shown.legs.entries()) {
    const runner = book.runners.find(({ selectionId }) => selectionId === leg.selectionId);
    const prices = runner && lessOurs(leg.selectionId, offersOf(runner), resting);
    wagers.push(...fillsOf(contest, prices, leg));
    // A line market's close has a leg for each line that it takes.
    const alike = shown.legs
      .slice(0, index + 1)
      .filter((each) => each.selectionId === leg.selectionId && each.side === leg.side);
    const deepest =
      priceReaching(
        prices?.[leg.side] ?? [],
        sumBy(alike, ({ size }) => size),
      ) ?? leg.price;
    const ticks = ticksWorse(contest, leg.side, leg.price, deepest);
    if (ticks > 0) slippage += (leg.size * Math.abs(leg.price - deepest)) / 100;
    expect(
      goal.type === 'hedge' || ticks <= world.policy.cashOutSlippageTicks,
      () => `A close's limit of ${leg.price} is ${ticks} ticks past the ${deepest} that it needs.`,
    );
  }
  const profit = Math.round(worstOf(contest, wagers));
  const rounding = roundingOf(wagers);
  expect(
    contest.isLine || bets.some((bet) => bet.bspLiability) || Math.abs(shown.profit - profit) <= rounding,
    () => `A close shows ${shown.profit}, and would make ${profit}.`,
  );
  expect(
    shown.leastProfit >= shown.profit - slippage - rounding,
    () =>
      `A close that shows ${shown.profit} may end at ${shown.leastProfit}, and its slippage is ${Math.round(slippage)}.`,
  );
}

/** Call it as the close is sent, and hand what it returns the result. */
export function checkCloseResult(
  world: World,
  { engine }: Desk,
  { marketId, goal, shown }: CloseIntent,
  touched: Moment,
): (result: CloseResult) => void {
  const { witness, delays } = world;
  const { unmatched = [], closing = false, stops = [] } = engine.state().trading[marketId] ?? {};
  const isBusy = closing || unmatched.length > 0 || stops.some(({ status }) => status === 'closing');
  const placedBefore = witness.placings.size;
  return (result) => {
    if (goal.type === 'completeDutch') return;
    const say = () => JSON.stringify(result);
    witness.expect('closes-pass', !isLimitRefusal(result), () => `A limit refused a ${goal.type}: ${say()}`);
    const isUnchanged = delays.none && touched.isOpen && touched === world.market(marketId).history.latest();
    if (!isUnchanged || isBusy || shown.legs.length === 0 || result.status === 'confirm') return;
    const hasLeft = witness.placings.size > placedBefore;
    witness.expect('closes-pass', hasLeft, () => `Nothing stood in the way of a ${goal.type}, and it got ${say()}`);
  };
}
