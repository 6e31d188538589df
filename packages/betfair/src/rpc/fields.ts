import { SIDES } from '@greenbook/domain';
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

export const side = z.enum(SIDES);
/** A cleared starting-price bet may have an empty one. */
export const persistence = z
  .enum(['LAPSE', 'PERSIST', 'MARKET_ON_CLOSE'])
  .or(z.literal('').transform(() => 'LAPSE' as const))
  .default('LAPSE');
export const handicap = z.number().default(0);

const LONGEST_QUOTE = 200;

/** The exchange's own words, fit to be shown or shared: they may repeat the token or the key that they refuse. */
export function quotable(text: unknown, secrets: string[]): string | undefined {
  if (typeof text !== 'string' || text === '') return undefined;
  return secrets.reduce((rest, secret) => rest.replaceAll(secret, '***'), text).slice(0, LONGEST_QUOTE);
}

/** An id of another shape would fail the request for every market beside it. */
export function isMarketId(id: string): boolean {
  return /^\d+\.\d+$/.test(id);
}
