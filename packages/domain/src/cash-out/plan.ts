import { isDeepEqual, partition, sumBy } from 'remeda';
import { type RunnerKey, runnerKey } from '../markets/market.ts';
import { type MarketShape, marketShape, runnerResults } from '../markets/market-shape.ts';
import { PAYOFFS } from '../markets/payoff.ts';
import type { Money } from '../money/units.ts';
import { type Position, positionOf } from '../positions/position.ts';
import {
  asMatched,
  byRunner,
  closedByOtherSide,
  type HeldRunner,
  matchedValue,
  netPosition,
} from '../positions/runner-position.ts';
import { afterCommission, commissionRate } from '../positions/settlement.ts';
import { awaitsStartingPrice, withProjected } from '../positions/starting-price.ts';
import { bestLevel } from './best-level.ts';
import { closeEachWay } from './each-way.ts';
import { type Gap, levelOut } from './level.ts';
import { closeLine } from './line.ts';
import type { CashOutInput, CashOutPlan, Chosen, Closing, Pricing } from './types.ts';

function heldRunners({ orders }: CashOutInput, shape: MarketShape): Map<RunnerKey, HeldRunner> {
  return byRunner(orders, matchedValue(shape.kind), runnerResults(shape));
}

function isToClose({ runner }: CashOutInput, { removed, decided }: MarketShape, key: RunnerKey): boolean {
  return !removed.has(key) && !decided.has(key) && (runner === undefined || key === runnerKey(runner));
}

/** Closing a part is closing a smaller position in full. */
function shareOf({ percent = 100 }: CashOutInput, amount: Money): Money {
  return Math.round(amount * (Math.max(0, Math.min(100, percent)) / 100));
}

/** The net position of each runner to be closed. */
function netsToClose(input: CashOutInput, shape: MarketShape, pairSides = false): Gap[] {
  const all = heldRunners(input, shape);
  const closed = (key: RunnerKey): Money => (pairSides ? closedByOtherSide(shape, all, key) : 0);
  return [...all.values()]
    .filter(({ key }) => isToClose(input, shape, key))
    .map((held) => ({ runner: held, gap: shareOf(input, netPosition(held) - closed(held.key)) }))
    .filter(({ gap }) => gap !== 0);
}

function joined(parts: Closing[]): Chosen {
  return {
    method: 'perRunner',
    legs: parts.flatMap((part) => part.legs),
    open: parts.flatMap((part) => part.open),
    swing: sumBy(parts, (part) => part.swing),
  };
}

function runnerByRunner(input: CashOutInput, nets: Gap[]): Chosen {
  const { priceIsLine } = PAYOFFS[input.market.kind];
  return joined(
    nets.map((net) => (priceIsLine ? closeLine(input, net) : levelOut(input, [net], { alone: nets.length === 1 }))),
  );
}

function eachWay(input: CashOutInput, shape: MarketShape): Chosen {
  const runners = [...heldRunners(input, shape).values()].filter(({ key }) => isToClose(input, shape, key));
  return joined(
    runners.map((runner) => {
      const { ifWins, ifLoses, ifPlaced } = runner;
      const held = {
        ifWins: shareOf(input, ifWins),
        ifLoses: shareOf(input, ifLoses),
        ifPlaced: ifPlaced && shareOf(input, ifPlaced),
      };
      return closeEachWay(input, runner, { kind: shape.kind, held, results: runnerResults(shape) });
    }),
  );
}

function positionAfter({ orders }: CashOutInput, shape: MarketShape, { legs }: Closing): Position {
  return positionOf(shape, [...orders, ...legs.map((leg) => asMatched(leg, leg.averagePrice))]);
}

/** The two sides of a line close each other, and closing each by itself would pay the spread twice for nothing. */
function lineByLine(input: CashOutInput, shape: MarketShape, nets: Gap[]): Chosen {
  const apart = runnerByRunner(input, nets);
  const left = netsToClose(input, shape, true);
  if (isDeepEqual(left, nets)) return apart;
  const paired = runnerByRunner(input, left);
  return positionAfter(input, shape, apart).worst > positionAfter(input, shape, paired).worst ? apart : paired;
}

function choose(input: Pricing, shape: MarketShape): Chosen {
  if (shape.type === 'eachWay') return eachWay(input, shape);
  const nets = netsToClose(input, shape);
  if (shape.type === 'unsupported') {
    const open = nets.map(({ runner: { selectionId, handicap }, gap }) => ({
      selectionId,
      handicap,
      reason: 'noMoney' as const,
      swing: Math.abs(gap),
    }));
    return { method: 'perRunner', legs: [], open, swing: sumBy(open, (part) => part.swing) };
  }
  // A bet on one runner closes nothing on another that can be voided by itself.
  if (input.runner !== undefined || shape.voids === 'absent') return runnerByRunner(input, nets);
  if (shape.type === 'oneWinner') return bestLevel(input, shape, nets);
  return shape.kind === 'HANDICAP' ? lineByLine(input, shape, nets) : runnerByRunner(input, nets);
}

/**
 * Two bets are for when a remainder is all that there is to close. Beside other legs they would add orders for pennies,
 * and beside a projected starting price the remainder is only a guess.
 */
function chooseWithRemainders(input: CashOutInput, shape: MarketShape): Chosen {
  const plain = choose(input, shape);
  const onlyRemainders =
    !input.orders.some(awaitsStartingPrice) &&
    plain.open.some(({ reason }) => reason === 'tooSmall') &&
    (plain.legs.length === 0 || netsToClose(input, shape).length === 1);
  return onlyRemainders ? choose({ ...input, twoBets: true }, shape) : plain;
}

function statusOf({ legs, open }: Closing): CashOutPlan['status'] {
  if (legs.length === 0) return open.length === 0 ? 'flat' : 'none';
  return open.length === 0 ? 'full' : 'partial';
}

function closedPercent({ legs, open, swing }: Closing): number {
  if (open.length === 0) return 100;
  return legs.length === 0 ? 0 : Math.max(0, Math.floor(100 - (100 * sumBy(open, (part) => part.swing)) / swing));
}

/** Too little is on offer to close all of it. */
export function isShortOfOffers({ open }: Pick<CashOutPlan, 'open'>): boolean {
  return open.some(({ reason }) => reason === 'noMoney');
}

/** The best way out of a position on the book as it stands, whatever the market's status. Quote and orders both come from here. */
export function planCashOut(asked: CashOutInput): CashOutPlan {
  // A starting-price bet cannot be cancelled, so it is part of what there is to close.
  const input = { ...asked, orders: withProjected(asked.orders, asked.book) };
  const { market, book, orders } = input;
  const shape = marketShape(market, book);
  const found = chooseWithRemainders(input, shape);
  const [remainders, open] = partition(found.open, ({ reason }) => reason === 'tooSmall');
  const chosen = { ...found, open };
  const before = positionOf(shape, orders);
  const after = chosen.legs.length === 0 ? before : positionAfter(input, shape, chosen);
  return {
    status: statusOf(chosen),
    method: chosen.method,
    legs: chosen.legs,
    open,
    remainders,
    closedPercent: closedPercent(chosen),
    before,
    after,
    profit: after.ifStands.worst,
    profitAfterCommission: afterCommission(after.ifStands.worst, commissionRate(market, input.discountPercent)),
    raisesWorstCase: after.worst < before.worst,
  };
}
