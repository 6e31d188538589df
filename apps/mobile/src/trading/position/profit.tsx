import type { Money } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../ui/text.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { useDesk } from '../desk.ts';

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
