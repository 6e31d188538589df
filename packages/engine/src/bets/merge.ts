import type { Order } from '@greenbook/domain';
import { type BetRecord, stateOf } from './bet.ts';

type Progress = Pick<
  Order,
  | 'size'
  | 'price'
  | 'sizeMatched'
  | 'sizeRemaining'
  | 'sizeCancelled'
  | 'sizeLapsed'
  | 'sizeVoided'
  | 'averagePriceMatched'
  | 'bspLiability'
>;

function progressOf(order: Progress): Progress {
  const { size, price, sizeMatched, sizeRemaining, sizeCancelled, sizeLapsed, sizeVoided, averagePriceMatched } = order;
  const sizes = { size, sizeMatched, sizeRemaining, sizeCancelled, sizeLapsed, sizeVoided };
  return { ...sizes, price, averagePriceMatched, bspLiability: order.bspLiability };
}

/** A Take SP bet can go from unmatched to awaiting its starting price, and from there only to struck or ended. */
function startingPriceStage({ sizeRemaining, bspLiability }: Progress): number {
  return sizeRemaining > 0 ? 0 : bspLiability ? 1 : 2;
}

/**
 * Joins two reports of one order, whichever came first. Time runs one way in three things: the unmatched size only
 * falls, the voided size only rises, and a non-runner only lowers prices.
 */
function join(known: Progress, report: Progress): Progress {
  if (known.bspLiability || report.bspLiability)
    return progressOf(startingPriceStage(report) >= startingPriceStage(known) ? report : known);
  const reportIsAhead =
    report.sizeRemaining === known.sizeRemaining
      ? report.sizeVoided >= known.sizeVoided
      : report.sizeRemaining < known.sizeRemaining;
  const [ahead, behind] = reportIsAhead ? [report, known] : [known, report];
  const joined = progressOf(ahead);
  // Our own record of a cancel can be ahead of the exchange's report of an earlier void.
  const lateVoid = Math.min(joined.sizeMatched, Math.max(0, behind.sizeVoided - ahead.sizeVoided));
  joined.sizeMatched -= lateVoid;
  joined.sizeVoided += lateVoid;
  joined.price = Math.min(ahead.price, behind.price);
  if (joined.sizeMatched === 0) joined.averagePriceMatched = 0;
  else if (behind.sizeMatched === joined.sizeMatched && behind.sizeVoided === joined.sizeVoided) {
    joined.averagePriceMatched =
      lateVoid > 0 ? behind.averagePriceMatched : Math.min(ahead.averagePriceMatched, behind.averagePriceMatched);
  }
  return joined;
}

/** A non-runner cuts prices and its return restores them, and neither changes a size that could say which came last. */
export function isRepriced(bet: BetRecord, report: Order): boolean {
  if (bet.betId === undefined) return false;
  if (bet.sizeRemaining > 0 && bet.price !== report.price) return true;
  // Some reports round the average to two decimals.
  return bet.sizeMatched === report.sizeMatched && Math.abs(bet.averagePriceMatched - report.averagePriceMatched) > 0.5;
}

/**
 * The bet after a report, which may be late or repeated. A `current` report was asked for after the bet last changed,
 * so it also settles what the sizes cannot put in order: the persistence, a price that went back up, and our guesses.
 */
export function merge(bet: BetRecord, report: Order, current: boolean): BetRecord {
  const first = bet.betId === undefined;
  const overrules =
    first || (bet.presumed === true && (current || (report.sizeRemaining === 0 && !report.bspLiability)));
  const progress = overrules ? progressOf(report) : join(bet, report);
  if (current && report.sizeMatched === progress.sizeMatched) progress.averagePriceMatched = report.averagePriceMatched;
  if (current && report.sizeRemaining > 0 && !progress.bspLiability) progress.price = report.price;
  const state = stateOf(progress);
  return {
    ...bet,
    ...progress,
    state,
    betId: report.betId,
    placedAt: first ? report.placedAt : bet.placedAt,
    persistence: first || current ? report.persistence : bet.persistence,
    presumed: overrules ? undefined : bet.presumed,
    errorCode: first ? undefined : bet.errorCode,
    delayEndsAt: undefined,
    changing: state === 'EXECUTABLE' ? bet.changing : undefined,
  };
}
