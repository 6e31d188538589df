import { SIDES } from '@greenbook/domain';
import { z } from 'zod';
import type { Exchange } from '../exchange.ts';
import { integer } from '../wire.ts';
import type { CallHistory } from './call-history.ts';

/** An exception of the API, by its `errorCode`. */
export class ApiError extends Error {
  readonly code: string;

  constructor(code: string, details = '') {
    super(details);
    this.code = code;
  }
}

/** A request that never reaches the API. Its message is a DSC code. */
export class ProtocolError extends Error {
  readonly rpcCode: number;

  constructor(rpcCode: number, dscCode: string) {
    super(dscCode);
    this.rpcCode = rpcCode;
  }
}

export interface Call extends Exchange {
  history: CallHistory;
  delayed: boolean;
  /** The session may read but not bet. */
  limited: boolean;
  /** An injected answer to an order call: TIMEOUT, or a failure's code. */
  forcedReport: string | undefined;
}

export type Operation = (params: unknown, call: Call) => unknown;

export function operation<Schema extends z.ZodType>(
  schema: Schema,
  run: (params: z.output<Schema>, call: Call) => unknown,
): Operation {
  return (params, call) => {
    const parsed = schema.safeParse(params, { reportInput: true });
    if (parsed.success) return run(parsed.data, call);
    const missing = parsed.error.issues.some(({ input }) => input === undefined);
    throw new ProtocolError(-32602, missing ? 'DSC-0018' : 'DSC-0009');
  };
}

const MAX_WEIGHT = 200;

export function checkWeight(weight: number, markets: number): void {
  // A depth's weight is in thirds.
  if (Math.round(weight * markets * 3) > MAX_WEIGHT * 3) throw new ApiError('TOO_MUCH_DATA');
}

export const MARKET_ID = /^\d\.\d+$/;

export function checkMarketIds(marketIds: readonly string[] = []): void {
  if (!marketIds.every((id) => MARKET_ID.test(id))) throw new ApiError('INVALID_INPUT_DATA', 'A market id is invalid');
}

export const instant = z
  .union([z.iso.datetime({ offset: true, local: true }), z.iso.date()])
  .transform((text) => Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text));

export const timeRange = z.object({ from: instant.optional(), to: instant.optional() }).optional();

export function within(range: z.output<typeof timeRange>, at: number): boolean {
  return at >= (range?.from ?? -Infinity) && at <= (range?.to ?? Infinity);
}

export const side = z.enum(SIDES);

const PAGE_SIZE = 1000;

export const paging = { fromRecord: integer.default(0), recordCount: integer.default(0) };

export function pageOf<T>(
  rows: T[],
  { fromRecord, recordCount }: { fromRecord: number; recordCount: number },
): { rows: T[]; moreAvailable: boolean } {
  if (fromRecord < 0 || recordCount < 0) throw new ApiError('INVALID_INPUT_DATA', 'A record number is negative');
  const end = fromRecord + Math.min(recordCount || PAGE_SIZE, PAGE_SIZE);
  return { rows: rows.slice(fromRecord, end), moreAvailable: rows.length > end };
}
