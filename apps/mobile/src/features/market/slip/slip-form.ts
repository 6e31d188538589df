import { z } from 'zod';
import { optionalAmount } from '../../../trading/staking/typed-amount.ts';

export const MOST_TICKS = 50;

const TICKS_RULE = `Enter a whole number from 0 to ${MOST_TICKS}.`;

/** Left empty, it is none. */
export const ticks = z
  .string()
  .trim()
  .regex(/^\d*$/, TICKS_RULE)
  .transform(Number)
  .refine((count) => count <= MOST_TICKS, TICKS_RULE);

/** The slip's typed fields. Whether the bet itself will do is the engine's to say. */
export const slipSchema = z.object({
  stake: optionalAmount.pipe(z.number('Enter an amount.')),
  offset: ticks,
  stop: ticks,
});

export type SlipText = z.input<typeof slipSchema>;
export type SlipValues = z.output<typeof slipSchema>;
