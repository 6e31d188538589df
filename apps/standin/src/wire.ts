// What JSON-RPC and the stream read and write alike. A reply's undefined fields drop out when it becomes JSON.
import { type Market, type MarketBook, type RunnerBook, type RunnerId, toDecimal } from '@greenbook/domain';
import { firstBy } from 'remeda';
import { z } from 'zod';

export const REGULATOR = 'GIBRALTAR REGULATOR';

/** Clients write null for a field that they mean to leave out. */
export function parseJson(text: string): unknown {
  return text.includes('null') ? JSON.parse(text, (_key, value: unknown) => value ?? undefined) : JSON.parse(text);
}

/** The exchange takes a number written as a string, and an id written as a number. */
export const decimal = z.union([z.number(), z.string().regex(z.regexes.number).transform(Number)]);
export const integer = decimal.pipe(z.int());
export const id = z.union([z.string(), z.number().transform(String)]);
export const ids = z.array(id).optional();
export const flag = z.union([z.boolean(), z.stringbool({ truthy: ['true'], falsy: ['false'] })]).optional();

export function isoDate(at: number | undefined): string | undefined {
  return at === undefined ? undefined : new Date(at).toISOString();
}

export function optionalDecimal(hundredths: number | undefined): number | undefined {
  return hundredths === undefined ? undefined : toDecimal(hundredths);
}

/** A filter's list that is absent or empty lets everything through. */
export function among<T>(allowed: readonly T[] | undefined): (value: T | undefined) => boolean {
  if (!allowed?.length) return () => true;
  const set = new Set<T | undefined>(allowed);
  return (value) => set.has(value);
}

/** A filter's flag that is present must be equalled, so false excludes. */
export function agrees(wanted: boolean | undefined, actual: boolean): boolean {
  return wanted === undefined || wanted === actual;
}

export function countryOf({ event }: Market): string {
  return event.countryCode ?? 'GB';
}

export function activeRunners(book: MarketBook): RunnerBook[] {
  return book.runners.filter(({ status }) => status === 'ACTIVE');
}

/** A handicap market's main line: each selection at the handicap that is priced nearest to evens. */
export function keyLine(market: Market, book: MarketBook): RunnerId[] | undefined {
  if (market.kind !== 'HANDICAP') return undefined;
  return [...Map.groupBy(book.runners, ({ selectionId }) => selectionId).values()].flatMap((lines) => {
    const main = firstBy(lines, (line) => Math.abs((line.availableToBack.prices[0] ?? Infinity) - 200));
    return main ? [{ selectionId: main.selectionId, handicap: main.handicap }] : [];
  });
}
