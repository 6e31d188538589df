import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  asMatched,
  type CashOutPlan,
  CLASSIC,
  emptyMarketBook,
  emptyRunnerBook,
  fromDecimal,
  type Levels,
  planCashOut,
  type Side,
  type Stake,
  stakeFault,
  stakeRules,
} from '@greenbook/domain';
import type { Suite } from '../suite.ts';

type Offers = [price: number, size: number][];

interface CashOutCase {
  marketId: string;
  kind: string;
  runners: { selectionId: number; availableToBack: Offers; availableToLay: Offers }[];
  matchedBets: { selectionId: number; side: Side; price: number; size: number }[];
  perRunner: { profit: number; orders: number };
  bestLevel: { profit: number; orders: number };
  tolerance: number;
}

/** A matched bet in pennies, with its backer's winnings rounded once. */
interface Struck {
  selectionId: number;
  side: Side;
  stake: number;
  winnings: number;
}

const GBP = stakeRules('GBP');

function levels(offers: Offers): Levels {
  return { prices: offers.map(([price]) => fromDecimal(price)), sizes: offers.map(([, size]) => fromDecimal(size)) };
}

function matchedStakes({ matchedBets }: CashOutCase): Stake[] {
  return matchedBets.map((bet) => ({
    ...bet,
    handicap: 0,
    price: fromDecimal(bet.price),
    size: fromDecimal(bet.size),
  }));
}

function plan(each: CashOutCase): CashOutPlan {
  const runners = each.runners.map(({ selectionId, availableToBack, availableToLay }) => ({
    ...emptyRunnerBook({ selectionId, handicap: 0 }),
    name: String(selectionId),
    availableToBack: levels(availableToBack),
    availableToLay: levels(availableToLay),
  }));
  return planCashOut({
    market: {
      kind: 'ODDS',
      bettingType: 'ODDS',
      marketType: 'WIN',
      ladder: CLASSIC,
      runners,
      commissionPercent: 0,
      discountAllowed: false,
    },
    book: { ...emptyMarketBook(each.marketId), status: 'OPEN', runners },
    orders: matchedStakes(each).map((stake) => asMatched(stake)),
    rules: GBP,
  });
}

/** Matches a leg against the case's own book with none of the product's code, so that the two can disagree. */
function fill(each: CashOutCase, { selectionId, side, price: limit, size }: Stake): Struck {
  const runner = each.runners.find((candidate) => candidate.selectionId === selectionId);
  let stake = 0;
  let winnings = 0;
  for (const offer of (side === 'BACK' ? runner?.availableToBack : runner?.availableToLay) ?? []) {
    const price = Math.round(offer[0] * 100);
    if (side === 'BACK' ? price < limit : price > limit) continue;
    const taken = Math.min(size - stake, Math.round(offer[1] * 100));
    stake += taken;
    winnings += taken * (price - 100);
  }
  return { selectionId, side, stake, winnings: Math.round(winnings / 100) };
}

function profitIfWins(winner: number, bets: Struck[]): number {
  return bets.reduce((sum, bet) => {
    const backers = bet.selectionId === winner ? bet.winnings : -bet.stake;
    return sum + (bet.side === 'BACK' ? backers : -backers);
  }, 0);
}

function check(each: CashOutCase): void {
  const { legs, profit } = plan(each);
  for (const leg of legs)
    assert.equal(stakeFault(GBP, 'ODDS', leg.size, leg.price), undefined, 'a leg would be refused');
  assert.equal(
    new Set(legs.map((leg) => `${leg.selectionId} ${leg.side}`)).size,
    legs.length,
    'two legs take the same money',
  );
  const held = matchedStakes(each).map((bet) => ({
    ...bet,
    stake: bet.size,
    winnings: Math.round((bet.size * (bet.price - 100)) / 100),
  }));
  const bets = [...held, ...legs.map((leg) => fill(each, leg))];
  const worst = Math.min(...each.runners.map((runner) => profitIfWins(runner.selectionId, bets)));
  const least = each.bestLevel.profit - each.tolerance;

  assert.ok(worst / 100 >= least - 1e-9, `the worst outcome is ${worst / 100}, under ${least.toFixed(4)}`);
  assert.ok(legs.length <= each.perRunner.orders, `${legs.length} orders, over ${each.perRunner.orders}`);
  assert.equal(profit, worst, `quoted ${profit / 100}, but filling the plan gives ${worst / 100}`);
}

export const suite: Suite = (dir) => {
  const file = join(dir, 'cases', 'cash-out.json');
  if (!existsSync(file)) return [];
  const cases = JSON.parse(readFileSync(file, 'utf8')) as CashOutCase[];
  return cases.map((each, i) => ({ name: `${i + 1} (${each.marketId}, ${each.kind})`, run: () => check(each) }));
};
