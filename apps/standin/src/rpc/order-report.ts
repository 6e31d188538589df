import { ANY_VERSION } from '@greenbook/simulator';
import { z } from 'zod';
import { sleep } from '../exchange.ts';
import { integer } from '../wire.ts';
import { ApiError, type Call, MARKET_ID } from './operation.ts';

export interface InstructionReport {
  status: 'SUCCESS' | 'FAILURE' | 'TIMEOUT';
  errorCode?: string | undefined;
  [field: string]: unknown;
}

interface Request {
  marketId?: string | undefined;
  customerRef?: string | undefined;
}

/** Faults of a whole call: the report names them, and its instructions read ERROR_IN_ORDER. */
const CALL_FAULTS = new Set([
  'INVALID_ACCOUNT_STATE',
  'INVALID_WALLET_STATUS',
  'INSUFFICIENT_FUNDS',
  'LOSS_LIMIT_EXCEEDED',
  'MARKET_SUSPENDED',
  'MARKET_NOT_OPEN_FOR_BETTING',
  'DUPLICATE_TRANSACTION',
  'DUPLICATE_BETIDS',
  'INVALID_ORDER',
  'INVALID_MARKET_ID',
  'PERMISSION_DENIED',
  'SERVICE_UNAVAILABLE',
  'REJECTED_BY_REGULATOR',
  'NO_CHASING',
  'REGULATOR_IS_NOT_AVAILABLE',
  'TOO_MANY_INSTRUCTIONS',
  'INVALID_MARKET_VERSION',
  'EVENT_EXPOSURE_LIMIT_EXCEEDED',
  'EVENT_MATCHED_EXPOSURE_LIMIT_EXCEEDED',
  'EVENT_BLOCKED',
]);

export const customerRef = z.string().optional();
export const persistenceType = z.enum(['LAPSE', 'PERSIST', 'MARKET_ON_CLOSE']);
export const marketVersion = z.object({ version: integer.default(ANY_VERSION) }).prefault({});

export function failed(errorCode: string): InstructionReport {
  return errorCode === 'TIMEOUT' ? { status: 'TIMEOUT' } : { status: 'FAILURE', errorCode };
}

export function reportOf(outcome: { status: string; code?: string }): InstructionReport {
  if (outcome.status === 'accepted') return { status: 'SUCCESS' };
  return failed(outcome.status === 'unknown' ? 'TIMEOUT' : (outcome.code as string));
}

/** Exact hundredths, or NaN, which no check lets through. */
export function hundredths(value: number | undefined): number {
  const scaled = (value ?? Number.NaN) * 100;
  return Math.abs(scaled - Math.round(scaled)) < 1e-6 ? Math.round(scaled) : Number.NaN;
}

/** The code that fails a whole order call before any bet is looked at. */
export function callFault(request: Request, count: number, limit: number, call: Call): string | undefined {
  const { marketId, customerRef } = request;
  if (call.forcedReport) return call.forcedReport;
  if (count > limit) throw new ApiError('INVALID_INPUT_DATA', `A call takes ${limit} instructions at most`);
  if (customerRef && !/^[\w:.+*;~-]{1,32}$/.test(customerRef)) {
    throw new ApiError('INVALID_INPUT_DATA', 'The customerRef is invalid');
  }
  if (!call.history.admitsInstructions(count)) throw new ApiError('TOO_MANY_REQUESTS');
  if (call.limited) return 'INVALID_ACCOUNT_STATE';
  if (marketId !== undefined && !(MARKET_ID.test(marketId) && call.source.market(marketId))) return 'INVALID_MARKET_ID';
  return customerRef && call.history.isRepeat(customerRef) ? 'DUPLICATE_TRANSACTION' : undefined;
}

function verdict(reports: InstructionReport[]): { status: string; errorCode?: string } {
  if (reports.some(({ status }) => status === 'TIMEOUT')) return { status: 'TIMEOUT' };
  const failures = reports.filter(({ status }) => status === 'FAILURE');
  if (failures.length === 0) return { status: 'SUCCESS' };
  if (failures.length < reports.length) return { status: 'PROCESSED_WITH_ERRORS', errorCode: 'PROCESSED_WITH_ERRORS' };
  const ofCall = failures.find(({ errorCode = '' }) => CALL_FAULTS.has(errorCode));
  return { status: 'FAILURE', errorCode: ofCall?.errorCode ?? 'BET_ACTION_ERROR' };
}

export function asInstructionReport(report: InstructionReport): InstructionReport {
  return CALL_FAULTS.has(report.errorCode ?? '') ? { ...report, errorCode: 'ERROR_IN_ORDER' } : report;
}

/** `fault` is the code of a call that failed as a whole. */
export function executionReport(
  { marketId, customerRef }: Request,
  reports: InstructionReport[],
  fault?: string,
): object {
  return {
    customerRef,
    ...(fault && reports.length === 0 ? failed(fault) : verdict(reports)),
    marketId,
    instructionReports: reports.map(asInstructionReport),
  };
}

/** An asynchronous call waits for nothing but validation. Undefined means that it is still pending. */
export function outcomesOf<T>(work: Promise<T[]>, isAsync: boolean | undefined, call: Call): Promise<T[] | undefined> {
  return isAsync ? Promise.race([work, sleep(call.clock, 0).then(() => undefined)]) : work;
}
