import { parseHundredths } from '@greenbook/domain';
import { z } from 'zod';
import { decimalSeparator } from '../platform/locale.ts';

/** A form field that holds an amount as people type it, read as hundredths. Left empty, it is null. */
export const optionalAmount = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const parsed = parseHundredths(text, decimalSeparator);
  if (parsed.ok) return parsed.value;
  context.addIssue(parsed.message);
  return z.NEVER;
});

export const positiveAmount = optionalAmount.refine(
  (amount) => amount !== 0,
  'Enter more than zero, or leave it empty.',
);
