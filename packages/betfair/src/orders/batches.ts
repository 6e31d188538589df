import { ORDER_TIMEOUT_MS, type Rejected, type Unknown } from '@greenbook/engine/ports';
import type { z } from 'zod';
import type { BetfairLink } from '../link.ts';
import { codeOf } from '../rpc/http.ts';
import { type CallReport, failedCall, failure, type Verdict } from './reports.ts';

const LONGEST_BET_DELAY_SECONDS = 12;

export const NO_MARKET: Rejected = { status: 'rejected', code: 'INVALID_MARKET_ID' };
const NO_BET: Rejected = { status: 'rejected', code: 'INVALID_BET_ID' };

/** One kind of order call for one market. */
export interface Batch<Item, Report, Result> {
  method: string;
  marketId: string;
  /** Set for a call that is held for the bet delay. */
  marketVersion?: number;
  result: z.ZodType<CallReport<Report>>;
  /** The items for each call. One that is left out is refused unsent. */
  split: (items: Item[]) => Item[][];
  instruction: (item: Item) => object;
  /** Reports can come in any order, so each is paired with its item by a key. */
  itemKey: (item: Item) => string;
  reportKey: (report: Report) => string | undefined;
  outcome: (report: Report, call: Verdict, item: Item) => Result | Promise<Result>;
}

async function send<I, R, O>(
  link: BetfairLink,
  batch: Batch<I, R, O>,
  items: I[],
): Promise<(O | Rejected | Unknown)[]> {
  const { method, marketId, marketVersion: version, result } = batch;
  const delaySeconds = version === undefined ? 0 : (link.betDelaySeconds(marketId) ?? LONGEST_BET_DELAY_SECONDS);
  const timeoutMs = ORDER_TIMEOUT_MS + delaySeconds * 1000;
  const params = {
    marketId,
    instructions: items.map(batch.instruction),
    customerRef: link.parts.newId(),
    marketVersion: version ? { version } : undefined,
  };
  try {
    const call = await link.order({ method, params, result, timeoutMs }, items.length);
    const reports = call.instructionReports;
    const byKey = new Map(reports.map((report, i) => [batch.reportKey(report) ?? i, report]));
    return await Promise.all(
      items.map(async (item, i) => {
        const report = byKey.get(batch.itemKey(item)) ?? (reports.length === items.length ? byKey.get(i) : undefined);
        return report === undefined ? failure(undefined, call) : batch.outcome(report, call, item);
      }),
    );
  } catch (error) {
    return items.map(() => failedCall(codeOf(error)));
  }
}

/**
 * Gives one outcome for each item, in order, and never retries. Without a market id, or with no instructions, a
 * cancel would take every bet: neither is ever sent.
 */
export async function sendBatch<I extends object, R, O>(
  link: BetfairLink,
  items: I[],
  batch: Batch<I, R, O>,
): Promise<(O | Rejected | Unknown)[]> {
  if (!batch.marketId) return items.map(() => NO_MARKET);
  const calls = batch.split(items).filter((some) => some.length > 0);
  const outcomes = (await Promise.all(calls.map((some) => send(link, batch, some)))).flatMap((some) => some);
  const byItem = new Map(calls.flatMap((some) => some).map((item, i) => [item, outcomes[i]]));
  return items.map((item) => byItem.get(item) ?? NO_BET);
}
