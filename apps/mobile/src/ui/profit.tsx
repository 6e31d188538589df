import type { Money } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { useDesk } from '../state/desk.ts';
import { Text, type TextProps } from './text.tsx';
import type { ColorName } from './theme.ts';

export function profitColor(amount: Money): ColorName {
  if (amount === 0) return 'muted';
  return amount > 0 ? 'profit' : 'loss';
}

/** A profit or a loss, with its sign and its colour. */
export function Profit({ amount, ...text }: { amount: Money } & TextProps): ReactElement {
  return (
    <Text strong color={profitColor(amount)} numberOfLines={1} {...text}>
      {useDesk().format.profit(amount)}
    </Text>
  );
}
