import type { Money, Order } from '@greenbook/domain';
import type { Rejected, Unknown } from '@greenbook/engine/ports';
import { z } from 'zod';
import { amount, optionalPrice, toOrders } from '../decoder/orders.ts';
import { handicap, instant, listOf, persistence, side } from '../rpc/fields.ts';

const verdict = z.object({ status: z.string(), errorCode: z.string().optional() });
export type Verdict = z.output<typeof verdict>;

const betReport = verdict.extend({
  instruction: z.object({ betId: z.string() }).optional(),
  sizeCancelled: amount,
});

export type BetReport = z.output<typeof betReport>;

const placeReport = verdict.extend({
  instruction: z
    .object({
      selectionId: z.number(),
      handicap,
      side,
      customerOrderRef: z.string().optional(),
      limitOrder: z
        .object({ size: amount, price: z.number(), persistenceType: persistence, timeInForce: z.string().optional() })
        .optional(),
    })
    .optional(),
  betId: z.string().optional(),
  placedDate: instant.optional(),
  orderStatus: z.string().optional(),
  averagePriceMatched: optionalPrice,
  sizeMatched: amount,
});
export type PlaceReport = z.output<typeof placeReport>;

const replaceReport = verdict.extend({
  cancelInstructionReport: betReport.optional(),
  placeInstructionReport: placeReport.optional(),
});

export type ReplaceReport = z.output<typeof replaceReport>;

export interface CallReport<T> extends Verdict {
  instructionReports: T[];
}

function callReport<T>(instructionReport: z.ZodType<T>): z.ZodType<CallReport<T>> {
  return verdict.extend({ instructionReports: listOf(instructionReport) });
}

export const placeResult = callReport(placeReport);
export const betResult = callReport(betReport);
export const replaceResult = callReport(replaceReport);

export const UNREADABLE: Unknown = { status: 'unknown', code: 'BAD_REPLY' };

/** Refusals that come before the exchange looks at an order. After any other failure it may have acted. */
const NOT_ACTED_ON = [
  /^(INVALID_SESSION_INFORMATION|NO_SESSION|INVALID_APP_KEY|NO_APP_KEY|ACCESS_DENIED|INVALID_INPUT_DATA)$/,
  /^(TOO_MANY_REQUESTS|TOO_MUCH_DATA|REQUEST_SIZE_EXCEEDS_LIMIT|SERVICE_BUSY)$/,
  /^DSC-00(08|09|15|18|21|23|24|3[4-8])$/,
  /^RPC_-32(700|600|601|602)$/,
  /^HTTP_4(?!08)/,
];

/** The outcome of a call that failed at the HTTP or JSON-RPC level. */
export function failedCall(code: string): Rejected | Unknown {
  return { status: NOT_ACTED_ON.some((codes) => codes.test(code)) ? 'rejected' : 'unknown', code };
}

/** We never repeat a reference, so a duplicate is the phone's network stack resending a call that did arrive. */
const IN_DOUBT = ['BET_IN_PROGRESS', 'DUPLICATE_TRANSACTION'];
/** Codes that only point to a cause given elsewhere in the report. */
const VAGUE = ['ERROR_IN_ORDER', 'RELATED_ACTION_FAILED', 'BET_ACTION_ERROR', 'PROCESSED_WITH_ERRORS'];

/** The outcome of an instruction that did not succeed, from its own verdict and then those around it. */
export function failure(...levels: (Verdict | undefined)[]): Rejected | Unknown {
  const verdicts = levels.filter((level) => level !== undefined);
  const codes = verdicts.flatMap(({ errorCode }) => errorCode ?? []);
  const code = codes.find((each) => !VAGUE.includes(each)) ?? codes[0];
  if (code !== undefined && IN_DOUBT.includes(code)) return { status: 'unknown', code };
  const refusedOutright = levels[0]?.status === 'FAILURE' && !VAGUE.includes(levels[0].errorCode ?? 'ERROR_IN_ORDER');
  if (!refusedOutright && verdicts.some(({ status }) => status === 'TIMEOUT'))
    return { status: 'unknown', code: 'TIMEOUT' };
  return verdicts[0]?.status === 'FAILURE' ? { status: 'rejected', code: code ?? 'FAILURE' } : UNREADABLE;
}

/** The order that a successful report describes, if it says enough. */
export function placedOrder(
  marketId: string,
  report: PlaceReport,
  now: number,
  bspLiability?: Money,
): Order | undefined {
  const { betId, instruction, sizeMatched, orderStatus } = report;
  const limit = instruction?.limitOrder;
  if (!betId || !instruction || !limit || sizeMatched > limit.size) return undefined;
  const rest = limit.size - sizeMatched;
  const killed = limit.timeInForce === 'FILL_OR_KILL';
  const ended = killed || orderStatus === 'EXPIRED' || orderStatus === 'EXECUTION_COMPLETE';
  return toOrders({
    betId,
    marketId,
    selectionId: instruction.selectionId,
    handicap: instruction.handicap,
    side: instruction.side,
    orderRef: instruction.customerOrderRef,
    persistence: limit.persistenceType,
    placedAt: report.placedDate ?? now,
    price: limit.price,
    averagePrice: report.averagePriceMatched,
    sizeMatched,
    sizeRemaining: ended ? 0 : rest,
    sizeCancelled: killed ? rest : 0,
    sizeLapsed: ended && !killed ? rest : 0,
    sizeVoided: 0,
    bspLiability,
    limitOnClose: true,
  })[0];
}
