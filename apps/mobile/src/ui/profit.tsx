import type { Money } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDesk } from '../state/desk.ts';
import { Text, type TextProps } from './text.tsx';
import type { ColorName } from './theme.ts';

export function profitColor(amount: Money): ColorName {
  if (amount === 0) return 'muted';
  return amount > 0 ? 'profit' : 'loss';
}

// Its label gives way first, since a figure that is cut short is a wrong figure.
const styles = StyleSheet.create({ whole: { flexShrink: 0 } });

/** A profit or a loss, with its sign and its colour. */
export function Profit({ amount, style, ...text }: { amount: Money } & TextProps): ReactElement {
  return (
    <Text
      strong
      color={profitColor(amount)}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.whole, style]}
      {...text}
    >
      {useDesk().format.profit(amount)}
    </Text>
  );
}
