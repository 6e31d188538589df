import type { MarketKind } from '@greenbook/domain';
import type { Format } from '../../../state/format.ts';
import type { RowsInput } from './rows.ts';

const MAX_KEPT = 500;

function remembered(write: (value: number) => string): (value: number) => string {
  const kept = new Map<number, string>();
  return (value) => {
    const text = kept.get(value) ?? write(value);
    if (kept.size >= MAX_KEPT) kept.clear();
    kept.set(value, text);
    return text;
  };
}

/** A ladder writes the same few figures on every frame, and a phone's number formatting is slow. */
export function ladderWords(format: Format, kind: MarketKind): RowsInput['words'] {
  return {
    price: remembered((price) => format.price(price, kind)),
    size: format.size,
    profit: remembered((amount) => format.profit(amount).replace(format.symbol, '').trim()),
  };
}
