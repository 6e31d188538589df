import { type Money, type Order, type Price, toDecimal } from '@greenbook/domain';
import {
  type CancelOutcome,
  ORDER_TIMEOUT_MS,
  type OrderVenue,
  type Outcome,
  type PlaceInstruction,
  type PlaceOutcome,
  type ReplaceOutcome,
  type Unknown,
} from '@greenbook/engine/ports';
import { chunk, partition } from 'remeda';
import type { BetfairLink } from '../link.ts';
import { codeOf } from '../rpc/http.ts';
import { NO_MARKET, sendBatch } from './batches.ts';
import { withLines } from './line-markets.ts';
import {
  type BetReport,
  betResult,
  failedCall,
  failure,
  type PlaceReport,
  placedOrder,
  placeResult,
  type ReplaceReport,
  replaceResult,
  UNREADABLE,
} from './reports.ts';

const PLACINGS_A_CALL = 200;
const ITALIAN_PLACINGS_A_CALL = 50;
const CHANGES_A_CALL = 60;

type OrderCalls = Pick<OrderVenue, 'place' | 'cancel' | 'reduce' | 'cancelAll' | 'replace' | 'setPersistence'>;

const BY_BET_ID = {
  // A bet that is still pending has no id.
  split: <T extends { betId: string }>(items: T[]): T[][] =>
    chunk(
      items.filter(({ betId }) => betId),
      CHANGES_A_CALL,
    ),
  itemKey: ({ betId }: { betId: string }) => betId,
  reportKey: (report: BetReport) => report.instruction?.betId,
};

function onCloseTerms(bspLiability: Money, limit: Price): object {
  const liability = toDecimal(bspLiability);
  return limit === 0
    ? { orderType: 'MARKET_ON_CLOSE', marketOnCloseOrder: { liability } }
    : { orderType: 'LIMIT_ON_CLOSE', limitOnCloseOrder: { liability, price: toDecimal(limit) } };
}

function toInstruction(bet: PlaceInstruction): object {
  const { selectionId, handicap, side, orderRef, persistence, fillOrKill, bspLiability } = bet;
  if (bspLiability)
    return { selectionId, handicap, side, customerOrderRef: orderRef, ...onCloseTerms(bspLiability, bet.price) };
  const terms = fillOrKill
    ? { timeInForce: 'FILL_OR_KILL', minFillSize: fillOrKill.minFill ? toDecimal(fillOrKill.minFill) : undefined }
    : { persistenceType: persistence };
  const limitOrder = { size: toDecimal(bet.size), price: toDecimal(bet.price), ...terms };
  return { orderType: 'LIMIT', selectionId, handicap, side, customerOrderRef: orderRef, limitOrder };
}

/** What the report's echo of the instruction would say in full. The real one leaves fields out. */
function echoOf({ selectionId, handicap, side, orderRef, ...bet }: PlaceInstruction): PlaceReport['instruction'] {
  const timeInForce = bet.fillOrKill && 'FILL_OR_KILL';
  const limitOrder = { size: bet.size, price: toDecimal(bet.price), persistenceType: bet.persistence, timeInForce };
  return { selectionId, handicap, side, customerOrderRef: orderRef, limitOrder };
}

async function cancelAll(link: BetfairLink, scope: { marketId: string } | 'account'): Promise<Outcome> {
  if (scope !== 'account' && !scope.marketId) return NO_MARKET;
  const params = { marketId: scope === 'account' ? undefined : scope.marketId, customerRef: link.parts.newId() };
  try {
    const call = await link.order(
      { method: 'cancelOrders', params, result: betResult, timeoutMs: ORDER_TIMEOUT_MS },
      1,
    );
    const reports = call.instructionReports;
    const survivor = reports.find(
      ({ status, errorCode }) => status !== 'SUCCESS' && errorCode !== 'BET_TAKEN_OR_LAPSED',
    );
    const done = !survivor && (call.status === 'SUCCESS' || (reports.length > 0 && call.status !== 'TIMEOUT'));
    return done ? { status: 'accepted' } : failure(survivor, call);
  } catch (error) {
    return failedCall(codeOf(error));
  }
}

/** The calls that change orders. `onPlaced` hears of each new order. */
export function orderCalls(link: BetfairLink, onPlaced: (order: Order) => void): OrderCalls {
  async function accept(
    marketId: string,
    report: PlaceReport,
    bspLiability?: Money,
  ): Promise<{ status: 'accepted'; order: Order } | Unknown> {
    const reported = placedOrder(marketId, report, link.time.now(), bspLiability);
    const [order] = reported ? await withLines(link, [reported]).catch(() => []) : [];
    if (order === undefined) return UNREADABLE;
    onPlaced(order);
    return { status: 'accepted', order };
  }

  function splitPlacings(bets: PlaceInstruction[]): PlaceInstruction[][] {
    if (link.parts.jurisdiction !== 'italy') return chunk(bets, PLACINGS_A_CALL);
    return partition(bets, ({ side }) => side === 'BACK').flatMap((oneSide) => chunk(oneSide, ITALIAN_PLACINGS_A_CALL));
  }

  function cancel(marketId: string, bets: { betId: string; sizeReduction?: number }[]): Promise<CancelOutcome[]> {
    return sendBatch(link, bets, {
      ...BY_BET_ID,
      method: 'cancelOrders',
      marketId,
      result: betResult,
      instruction: (bet) => bet,
      outcome: (report, call): CancelOutcome =>
        report.status === 'SUCCESS'
          ? { status: 'accepted', sizeCancelled: report.sizeCancelled }
          : failure(report, call),
    });
  }

  return {
    place: ({ marketId, marketVersion, instructions }) =>
      sendBatch(link, instructions, {
        method: 'placeOrders',
        marketId,
        marketVersion,
        result: placeResult,
        split: splitPlacings,
        instruction: toInstruction,
        itemKey: (bet) => bet.orderRef,
        reportKey: (report) => report.instruction?.customerOrderRef,
        async outcome(report, call, bet): Promise<PlaceOutcome> {
          if (report.status === 'SUCCESS')
            return accept(marketId, { ...report, instruction: echoOf(bet) }, bet.bspLiability);
          const failed = failure(report, call);
          return failed.status === 'rejected' && report.betId ? { ...failed, betId: report.betId } : failed;
        },
      }),

    cancel: (marketId, betIds) =>
      cancel(
        marketId,
        betIds.map((betId) => ({ betId })),
      ),

    async reduce(marketId, betId, sizeReduction) {
      // The exchange reads a missing reduction as all of it.
      if (!(sizeReduction > 0)) return { status: 'rejected', code: 'INVALID_BET_SIZE' };
      const [outcome] = await cancel(marketId, [{ betId, sizeReduction: toDecimal(sizeReduction) }]);
      return outcome as CancelOutcome;
    },

    cancelAll: (scope) => cancelAll(link, scope),

    replace: (marketId, marketVersion, moves) =>
      sendBatch<(typeof moves)[number], ReplaceReport, ReplaceOutcome>(link, moves, {
        ...BY_BET_ID,
        method: 'replaceOrders',
        marketId,
        marketVersion,
        result: replaceResult,
        instruction: ({ betId, newPrice }) => ({ betId, newPrice: toDecimal(newPrice) }),
        reportKey: (report) => report.cancelInstructionReport?.instruction?.betId,
        async outcome(report, call): Promise<ReplaceOutcome> {
          const { cancelInstructionReport: cancelled, placeInstructionReport: placing } = report;
          if (cancelled?.status !== 'SUCCESS') return failure(cancelled, report, call);
          const { sizeCancelled } = cancelled;
          const placed =
            placing?.status === 'SUCCESS' ? await accept(marketId, placing) : failure(placing, call, report);
          if (placed.status === 'rejected') return { status: 'cancelledNotPlaced', sizeCancelled, code: placed.code };
          return placed.status === 'accepted' ? { ...placed, sizeCancelled } : placed;
        },
      }),

    setPersistence: (marketId, betIds, newPersistenceType) =>
      sendBatch(
        link,
        betIds.map((betId) => ({ betId })),
        {
          ...BY_BET_ID,
          method: 'updateOrders',
          marketId,
          result: betResult,
          instruction: ({ betId }) => ({ betId, newPersistenceType }),
          outcome: (report, call): Outcome =>
            report.status === 'SUCCESS' ? { status: 'accepted' } : failure(report, call),
        },
      ),
  };
}
