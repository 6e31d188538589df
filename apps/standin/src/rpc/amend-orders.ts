import { toDecimal } from '@greenbook/domain';
import type { CancelOutcome, ReplaceOutcome } from '@greenbook/simulator';
import { z } from 'zod';
import { decimal, flag, id, isoDate } from '../wire.ts';
import { ApiError, type Call, operation } from './operation.ts';
import {
  asInstructionReport,
  callFault,
  customerRef,
  executionReport,
  failed,
  hundredths,
  type InstructionReport,
  marketVersion,
  outcomesOf,
  persistenceType,
  reportOf,
} from './order-report.ts';
import { PENDING, placeReport } from './place-orders.ts';

const MAX_INSTRUCTIONS = 60;

interface Amendment {
  marketId?: string | undefined;
  customerRef?: string | undefined;
  instructions: { betId: string }[];
}

function amendmentFault(params: Amendment, call: Call): string | undefined {
  const betIds = params.instructions.map(({ betId }) => betId);
  const repeated = new Set(betIds).size < betIds.length;
  return callFault(params, betIds.length, MAX_INSTRUCTIONS, call) ?? (repeated ? 'DUPLICATE_BETIDS' : undefined);
}

function cancelReport(outcome: CancelOutcome, instruction: object, { clock }: Call): InstructionReport {
  if (outcome.status !== 'accepted') return { ...reportOf(outcome), instruction };
  const sizeCancelled = toDecimal(outcome.sizeCancelled);
  return { status: 'SUCCESS', instruction, sizeCancelled, cancelledDate: isoDate(clock.now()) };
}

const cancelInstruction = z.object({ betId: id, sizeReduction: decimal.optional() });

async function cancelOne(
  marketId: string,
  each: z.output<typeof cancelInstruction>,
  call: Call,
): Promise<CancelOutcome> {
  const { betId, sizeReduction } = each;
  if (sizeReduction === undefined) return (await call.paper.venue.cancel(marketId, [betId]))[0] as CancelOutcome;
  if (call.betRecords.find(betId)?.marketId !== marketId) return { status: 'rejected', code: 'INVALID_BET_ID' };
  const size = hundredths(sizeReduction);
  return size > 0 ? call.paper.venue.reduce(marketId, betId, size) : { status: 'rejected', code: 'INVALID_BET_SIZE' };
}

/** Gives the code of a failure. */
async function cancelAccount({ history, paper }: Call): Promise<string | undefined> {
  if (history.cancellingAll) return 'ERROR_IN_MATCHER';
  history.cancellingAll = true;
  const outcome = await paper.venue.cancelAll('account');
  history.cancellingAll = false;
  return outcome.status === 'accepted' ? undefined : 'ERROR_IN_MATCHER';
}

export const cancelOrders = operation(
  z.object({ marketId: id.optional(), instructions: z.array(cancelInstruction).default([]), customerRef }),
  async (params, call) => {
    const { marketId, instructions } = params;
    if (marketId === undefined && instructions.length > 0) {
      throw new ApiError('INVALID_INPUT_DATA', 'Instructions need a marketId');
    }
    const fault = amendmentFault(params, call);
    if (fault) {
      const reports = instructions.map((instruction) => ({ ...failed(fault), instruction }));
      return executionReport(params, reports, fault);
    }
    if (marketId === undefined) return executionReport(params, [], await cancelAccount(call));
    const unmatched = () =>
      call.betRecords.current().filter((bet) => bet.marketId === marketId && bet.sizeRemaining > 0);
    const chosen = instructions.length > 0 ? instructions : unmatched().map(({ betId }) => ({ betId }));
    const reports = chosen.map(async (each) => cancelReport(await cancelOne(marketId, each, call), each, call));
    return executionReport(params, await Promise.all(reports));
  },
);

function replaceReport(
  outcome: ReplaceOutcome,
  move: { betId: string; newPrice: number },
  call: Call,
): InstructionReport {
  const { betId, newPrice } = move;
  if (outcome.status === 'rejected' || outcome.status === 'unknown') {
    return {
      ...reportOf(outcome),
      cancelInstructionReport: asInstructionReport(cancelReport(outcome, { betId }, call)),
      placeInstructionReport: failed(outcome.status === 'unknown' ? 'TIMEOUT' : 'RELATED_ACTION_FAILED'),
    };
  }
  const old = call.betRecords.find(betId);
  const instruction = {
    orderType: 'LIMIT',
    selectionId: old?.selectionId,
    handicap: old?.handicap,
    side: old?.side,
    limitOrder: { size: toDecimal(outcome.sizeCancelled), price: newPrice, persistenceType: old?.persistence },
  };
  const placed = outcome.status === 'accepted';
  return {
    ...(placed ? reportOf(outcome) : failed('CANCELLED_NOT_PLACED')),
    cancelInstructionReport: cancelReport(
      { status: 'accepted', sizeCancelled: outcome.sizeCancelled },
      { betId },
      call,
    ),
    placeInstructionReport: {
      ...(placed ? placeReport(outcome, call) : failed(outcome.code)),
      instruction,
    },
  };
}

export const replaceOrders = operation(
  z.object({
    marketId: id,
    instructions: z.array(z.object({ betId: id, newPrice: decimal })).nonempty(),
    customerRef,
    marketVersion,
    async: flag,
  }),
  async (params, call) => {
    const { marketId, instructions } = params;
    const code = amendmentFault(params, call);
    const moves = instructions.map(({ betId, newPrice }) => ({ betId, newPrice: hundredths(newPrice) }));
    const outcomes = code
      ? moves.map((): ReplaceOutcome => ({ status: code === 'TIMEOUT' ? 'unknown' : 'rejected', code }))
      : await outcomesOf(call.paper.venue.replace(marketId, params.marketVersion.version, moves), params.async, call);
    const reports = instructions.map((move, index): InstructionReport => {
      const outcome = outcomes?.[index];
      return outcome ? replaceReport(outcome, move, call) : { status: 'SUCCESS', placeInstructionReport: PENDING };
    });
    return executionReport(params, reports);
  },
);

export const updateOrders = operation(
  z.object({
    marketId: id,
    instructions: z.array(z.object({ betId: id, newPersistenceType: persistenceType })).nonempty(),
    customerRef,
  }),
  async (params, call) => {
    const fault = amendmentFault(params, call);
    const reports = params.instructions.map(async (instruction) => {
      if (fault) return { ...failed(fault), instruction };
      const { betId, newPersistenceType } = instruction;
      const [outcome] = await call.paper.venue.setPersistence(params.marketId, [betId], newPersistenceType);
      return { ...reportOf(outcome ?? { status: 'unknown' }), instruction };
    });
    return executionReport(params, await Promise.all(reports));
  },
);
