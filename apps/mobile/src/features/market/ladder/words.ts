import type { MarketKind } from '@greenbook/domain';
import type { Format } from '../../../state/format.ts';
import { remembered } from '../../../state/remembered.ts';
import type { RowsInput } from './rows.ts';

export function ladderWords(format: Format, kind: MarketKind): RowsInput['words'] {
  return {
    price: (price) => format.price(price, kind),
    size: format.size,
    stake: format.stake,
    profit: remembered((amount) => format.profit(amount).replace(format.symbol, '').trim()),
  };
}
