import { z } from 'zod';

/** A date on the wire as epoch milliseconds. */
export const instant = z.string().transform(Date.parse).pipe(z.number());

export function toWireDate(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** The exchange leaves an empty list out. */
export function listOf<T>(item: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
}

export const side = z.enum(['BACK', 'LAY']);
export const persistence = z.enum(['LAPSE', 'PERSIST', 'MARKET_ON_CLOSE']).default('LAPSE');
export const handicap = z.number().default(0);

/** An id of another shape would fail the request for every market beside it. */
export function isMarketId(id: string): boolean {
  return /^\d+\.\d+$/.test(id);
}
