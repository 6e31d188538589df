import { z } from 'zod';
import { STRATEGY_LIMITS } from './limits.ts';

export function whole(min: number, max: number): z.ZodInt {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** A price, a percentage or an amount of the account's currency. */
export function decimal(min: number, max = 9_999_999): z.ZodNumber {
  const message = `Use a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message).multipleOf(0.01, 'Use at most two decimal places.');
}

export const name = z
  .string('Use a name in quotes.')
  .trim()
  .min(1, 'Give it a name.')
  .max(STRATEGY_LIMITS.nameLength, `Use ${STRATEGY_LIMITS.nameLength} characters at most.`)
  .regex(/^\P{Cc}*$/u, 'Keep the name to one line of plain text.');

export const priceKind = z.enum(['back', 'lay', 'lastTraded']);

export type PriceKind = z.infer<typeof priceKind>;
