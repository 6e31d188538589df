import {
  findRunner,
  isOnLadder,
  leastAtStartingPrice,
  type Market,
  type MarketBook,
  minimumStake,
  type Persistence,
  runnerKey,
  type StakeRules,
  stakeFault,
} from '@greenbook/domain';
import type { PlaceInstruction } from '@greenbook/engine/ports';
import { isRemoved } from './last-seen.ts';

const MAX_ORDER_REF = 32;

export interface OrderContext {
  market: Market;
  book: MarketBook;
  rules: StakeRules;
}

export function marketFault({ market, book }: OrderContext): string | undefined {
  if (market.kind === 'UNSUPPORTED') return 'INVALID_ORDER';
  if (book.status === 'OPEN') return undefined;
  return book.status === 'SUSPENDED' ? 'MARKET_SUSPENDED' : 'MARKET_NOT_OPEN_FOR_BETTING';
}

export function persistenceFault({ market, book }: OrderContext, persistence: Persistence): string | undefined {
  const allowed = {
    LAPSE: true,
    PERSIST: market.turnsInPlay && market.persistenceEnabled,
    MARKET_ON_CLOSE: market.bspMarket && !book.inPlay,
  };
  return allowed[persistence] ? undefined : 'INVALID_PERSISTENCE_TYPE';
}

/** All that a moved bet must pass: its remainder may be under the minimum stake. */
export function priceFault({ market, book }: OrderContext, instruction: PlaceInstruction): string | undefined {
  const runner = findRunner(book, instruction);
  if (runner && isRemoved(runner)) return 'RUNNER_REMOVED';
  if (runner?.status !== 'ACTIVE') return 'INVALID_RUNNER';
  const noLimit = instruction.bspLiability !== undefined && instruction.price === 0;
  return noLimit || isOnLadder(market.ladder, instruction.price) ? undefined : 'INVALID_ODDS';
}

function minFillFault(
  { market, rules }: OrderContext,
  { fillOrKill, price, size }: PlaceInstruction,
): string | undefined {
  const minFill = fillOrKill?.minFill;
  if (minFill === undefined) return undefined;
  return minFill >= minimumStake(rules, market.kind, price) && minFill <= size ? undefined : 'INVALID_MIN_FILL_SIZE';
}

function startingPriceFault(
  { market, book, rules }: OrderContext,
  { side, bspLiability = 0 }: PlaceInstruction,
): string | undefined {
  if (!market.bspMarket || market.kind !== 'ODDS' || book.inPlay) return 'MARKET_NOT_OPEN_FOR_BSP_BETTING';
  return Number.isSafeInteger(bspLiability) && bspLiability >= leastAtStartingPrice(rules, side)
    ? undefined
    : 'INVALID_BET_SIZE';
}

function instructionFault(context: OrderContext, instruction: PlaceInstruction): string | undefined {
  return (
    priceFault(context, instruction) ??
    (instruction.bspLiability === undefined
      ? stakeFault(context.rules, context.market.kind, instruction.size, instruction.price, instruction.side)
      : startingPriceFault(context, instruction)) ??
    (instruction.orderRef.length > MAX_ORDER_REF ? 'INVALID_CUSTOMER_ORDER_REF' : undefined) ??
    (instruction.fillOrKill ? minFillFault(context, instruction) : persistenceFault(context, instruction.persistence))
  );
}

/** Tells whether a lay would match a back of the same call. */
function crossing(instructions: PlaceInstruction[]): (instruction: PlaceInstruction) => boolean {
  const lowestBacks = new Map<string, number>();
  for (const each of instructions) {
    const key = runnerKey(each);
    if (each.side === 'BACK' && each.size > 0)
      lowestBacks.set(key, Math.min(each.price, lowestBacks.get(key) ?? Infinity));
  }
  return (each) => each.side === 'LAY' && each.size > 0 && each.price >= (lowestBacks.get(runnerKey(each)) ?? Infinity);
}

/** A code for each instruction, or undefined if all are sound: one bad instruction fails the whole call. */
export function placeFaults(context: OrderContext, instructions: PlaceInstruction[]): string[] | undefined {
  const ofMarket = marketFault(context);
  const crosses = crossing(instructions);
  const faults = instructions.map(
    (each) =>
      ofMarket ?? instructionFault(context, each) ?? (crosses(each) ? 'INVALID_BACK_LAY_COMBINATION' : undefined),
  );
  return faults.some(Boolean) ? faults.map((code) => code ?? 'ERROR_IN_ORDER') : undefined;
}
