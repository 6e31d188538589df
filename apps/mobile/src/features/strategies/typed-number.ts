import { toDecimal } from '@greenbook/domain';
import { parseHundredths, type TypedNumber } from '@greenbook/text';
import { decimalSeparator } from '../../platform/locale.ts';

/** A number as it is typed, with its sign: a move, or a profit, can be below zero. */
export function parseSigned(text: string): TypedNumber {
  const unsigned = text.replace(/^\s*[-−–]/, '');
  const parsed = parseHundredths(unsigned, decimalSeparator);
  return parsed.ok ? { ok: true, value: toDecimal(unsigned === text ? parsed.value : 0 - parsed.value) } : parsed;
}
