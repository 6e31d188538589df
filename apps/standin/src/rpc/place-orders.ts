import { type Market, toDecimal } from '@greenbook/domain';
import type { PlaceInstruction, PlaceOutcome } from '@greenbook/simulator';
import { z } from 'zod';
import { hasEnded } from '../bet-records.ts';
import { decimal, flag, id, integer, isoDate } from '../wire.ts';
import { ApiError, type Call, operation, side } from './operation.ts';
import { averagePrice, orderStatus } from './order-fields.ts';
import {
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
import { type OnCloseOrder, startingPriceFault, startingPriceTerms } from './starting-price.ts';

const MAX_ORDER_REF = 32;
const MAX_STRATEGY_REF = 15;

const limitOrder = z.object({
  size: decimal.optional(),
  price: decimal,
  persistenceType: persistenceType.optional(),
  timeInForce: z.enum(['FILL_OR_KILL']).optional(),
  minFillSize: decimal.optional(),
  betTargetType: z.enum(['PAYOUT', 'BACKERS_PROFIT']).optional(),
  betTargetSize: decimal.optional(),
});

const instruction = z.object({
  orderType: z.enum(['LIMIT', 'LIMIT_ON_CLOSE', 'MARKET_ON_CLOSE']),
  selectionId: integer,
  handicap: decimal.optional(),
  side,
  limitOrder: limitOrder.optional(),
  limitOnCloseOrder: z.object({ liability: decimal, price: decimal }).optional(),
  marketOnCloseOrder: z.object({ liability: decimal }).optional(),
  customerOrderRef: z.string().optional(),
});

const request = z.object({
  marketId: id,
  instructions: z.array(instruction),
  customerRef,
  marketVersion,
  customerStrategyRef: z.string().optional(),
  async: flag,
});

type LimitOrder = z.output<typeof limitOrder>;
type Instruction = z.output<typeof instruction>;
type Request = z.output<typeof request>;

function stakeOf({ size, price, betTargetType, betTargetSize }: LimitOrder): number {
  if (!betTargetType) return hundredths(size);
  return Math.floor((hundredths(betTargetSize) * 100) / (hundredths(price) - (betTargetType === 'PAYOUT' ? 0 : 100)));
}

function onCloseOrder(each: Instruction): OnCloseOrder | undefined {
  return each.orderType === 'LIMIT_ON_CLOSE' ? each.limitOnCloseOrder : each.marketOnCloseOrder;
}

/** Faults of form. The paper exchange judges runners, prices, sizes and funds. */
function formFault(each: Instruction, { marketId, customerStrategyRef = '' }: Request, call: Call): string | undefined {
  const order = each.limitOrder;
  if ((each.customerOrderRef ?? '').length > MAX_ORDER_REF) return 'INVALID_CUSTOMER_ORDER_REF';
  if (customerStrategyRef.length > MAX_STRATEGY_REF) return 'INVALID_CUSTOMER_STRATEGY_REF';
  if (each.orderType !== 'LIMIT') return startingPriceFault(onCloseOrder(each));
  if (!order) return 'INVALID_ORDER_TYPE';
  if (order.timeInForce && (order.persistenceType ?? 'LAPSE') !== 'LAPSE') return 'UNEXPECTED_PERSISTENCE_TYPE';
  if (!order.timeInForce && order.minFillSize !== undefined) return 'UNEXPECTED_MIN_FILL_SIZE';
  if (Number.isNaN(hundredths(order.price))) return 'INVALID_ODDS';
  const mayTarget = call.rules.minPayout !== undefined && (call.source.market(marketId) as Market).kind !== 'LINE';
  if (order.betTargetType && (!mayTarget || order.size !== undefined)) return 'INVALID_BET_SIZE';
  return Number.isSafeInteger(stakeOf(order)) ? undefined : 'INVALID_BET_SIZE';
}

function toPaper(each: Instruction, strategyRef: string | undefined, call: Call): PlaceInstruction {
  const runner = { selectionId: each.selectionId, handicap: each.handicap ?? 0, side: each.side };
  const refs = { orderRef: each.customerOrderRef || undefined, strategyRef };
  if (each.orderType !== 'LIMIT')
    return { ...runner, ...startingPriceTerms(onCloseOrder(each) as OnCloseOrder, refs, call) };
  const order = each.limitOrder as LimitOrder;
  const minFill = order.minFillSize === undefined ? undefined : hundredths(order.minFillSize);
  return {
    ...runner,
    price: hundredths(order.price),
    size: stakeOf(order),
    orderRef: call.betRecords.register(refs),
    persistence: order.persistenceType ?? 'LAPSE',
    fillOrKill: order.timeInForce && { minFill },
  };
}

export const PENDING: InstructionReport = { status: 'SUCCESS', orderStatus: 'PENDING' };

export function placeReport(outcome: PlaceOutcome, call: Call): InstructionReport {
  if (outcome.status !== 'accepted')
    return { ...reportOf(outcome), betId: 'betId' in outcome ? outcome.betId : undefined };
  const { order } = outcome;
  return {
    status: 'SUCCESS',
    betId: order.betId,
    placedDate: isoDate(order.placedAt),
    averagePriceMatched: averagePrice(order, call),
    sizeMatched: toDecimal(order.sizeMatched),
    orderStatus: hasEnded(order) ? 'EXPIRED' : orderStatus(order),
  };
}

function placeAll(params: Request, call: Call): Promise<PlaceOutcome[]> {
  return call.paper.venue.place({
    marketId: params.marketId,
    marketVersion: params.marketVersion.version,
    instructions: params.instructions.map((each) => toPaper(each, params.customerStrategyRef || undefined, call)),
  });
}

async function place(params: Request, call: Call): Promise<InstructionReport[]> {
  const { instructions } = params;
  const italian = call.settings.countryCode === 'IT';
  const mixed = italian && new Set(instructions.map((each) => each.side)).size > 1;
  const fault = callFault(params, instructions.length, italian ? 50 : 200, call) ?? (mixed && 'INVALID_ORDER');
  if (fault) return instructions.map(() => failed(fault));
  const faults = instructions.map((each) => formFault(each, params, call));
  if (faults.some(Boolean)) return faults.map((code) => failed(code ?? 'ERROR_IN_ORDER'));
  const outcomes = await outcomesOf(placeAll(params, call), params.async, call);
  return (
    outcomes?.map((outcome) =>
      params.async && outcome.status === 'accepted' ? PENDING : placeReport(outcome, call),
    ) ?? instructions.map(() => PENDING)
  );
}

export const placeOrders = operation(request, async (params, call) => {
  if (params.instructions.length === 0) throw new ApiError('INVALID_INPUT_DATA', 'There are no instructions');
  const reports = await place(params, call);
  return executionReport(
    params,
    reports.map((report, index) => ({ ...report, instruction: params.instructions[index] })),
  );
});
