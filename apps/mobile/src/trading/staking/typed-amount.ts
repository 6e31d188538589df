import { parseHundredths, parseVolume } from '@greenbook/text';
import { z } from 'zod';
import { decimalSeparator } from '../../platform/locale.ts';

/** A form field that holds a number as people type it, read as hundredths. Left empty, it is null. */
function optionalField(parse: typeof parseHundredths): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const parsed = parse(text, decimalSeparator);
    if (parsed.ok) return parsed.value;
    context.addIssue(parsed.message);
    return z.NEVER;
  });
}

export const optionalAmount = optionalField(parseHundredths);
export const optionalVolume = optionalField(parseVolume);

export const positiveAmount = optionalAmount.refine(
  (amount) => amount !== 0,
  'Enter more than zero, or leave it empty.',
);
