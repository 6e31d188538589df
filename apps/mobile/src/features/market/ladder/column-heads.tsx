import type { Market, Side } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sideName } from '../../../state/format.ts';
import { Text } from '../../../ui/text.tsx';
import type { ColorName } from '../../../ui/theme.ts';
import { useBookPercents } from '../use-book-percents.ts';
import { type Column, type ColumnName, HEAD_HEIGHT } from './columns.ts';

const ROOM_FOR_BOOK = 74;

const styles = StyleSheet.create({ heads: { flexDirection: 'row', height: HEAD_HEIGHT, paddingTop: 3 } });

function BookPercent({ market, side }: { market: Market; side: Side }): ReactElement {
  return (
    <Text size="micro" color="muted" maxFontSizeMultiplier={1} testID={`book-${side.toLowerCase()}`}>
      {` ${useBookPercents(market)[side]}`.trimEnd()}
    </Text>
  );
}

/** Each column is named for what a tap on it does. The price column's head is the painted weight of money. */
export const ColumnHeads = memo(function ColumnHeads({
  columns,
  market,
}: {
  columns: Column[];
  market: Market;
}): ReactElement {
  const { kind } = market;
  const heads: Record<ColumnName, [string, ColorName]> = {
    hedge: ['Hedge', 'muted'],
    traded: ['Traded', 'muted'],
    trail: ['1 min', 'muted'],
    back: [sideName('BACK', kind), 'backText'],
    price: ['', 'muted'],
    lay: [sideName('LAY', kind), 'layText'],
    mine: ['Cancel', 'muted'],
  };
  return (
    <View style={styles.heads} testID="ladder-heads">
      {columns.map(({ name, width }) => (
        <Text
          key={name}
          size="micro"
          strong
          align="center"
          color={heads[name][1]}
          maxFontSizeMultiplier={1.15}
          numberOfLines={1}
          style={{ width }}
        >
          {heads[name][0]}
          {(name === 'back' || name === 'lay') && width >= ROOM_FOR_BOOK && (
            <BookPercent market={market} side={name === 'back' ? 'BACK' : 'LAY'} />
          )}
        </Text>
      ))}
    </View>
  );
});
