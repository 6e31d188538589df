import type { Money } from '@greenbook/domain';
import type { Format } from '../../state/format.ts';

/** Fits a cell of a thumb's width: pennies under 100, then whole units, then thousands. */
export function shortProfit(format: Format, profit: Money): string {
  const size = Math.abs(profit);
  if (size === 0) return '0';
  const digits = size >= 10_000 ? format.size(size) : format.plain(size);
  return `${profit > 0 ? '+' : '-'}${digits}`;
}
