import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { fromKeys, mapValues } from 'remeda';
import { space } from './theme.ts';

const ALIGNS = ['flex-start', 'center', 'flex-end', 'stretch', 'baseline'] as const;
const JUSTIFIES = ['flex-start', 'center', 'flex-end', 'space-between'] as const;

interface Props extends ViewProps {
  row?: boolean;
  gap?: keyof typeof space;
  pad?: keyof typeof space;
  /** Takes the room that is left, and may shrink so that text inside can be cut short. */
  grow?: boolean;
  wrap?: boolean;
  align?: (typeof ALIGNS)[number];
  justify?: (typeof JUSTIFIES)[number];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));
const pads = StyleSheet.create(mapValues(space, (padding) => ({ padding })));
const aligns = StyleSheet.create(fromKeys(ALIGNS, (alignItems) => ({ alignItems })));
const justifies = StyleSheet.create(fromKeys(JUSTIFIES, (justifyContent) => ({ justifyContent })));

/** A column, or a row centred on its cross axis. */
export function Stack({ row, gap, pad, grow, wrap, align, justify, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[
        row && styles.row,
        grow && styles.grow,
        wrap && styles.wrap,
        gap && gaps[gap],
        pad && pads[pad],
        align && aligns[align],
        justify && justifies[justify],
        style,
      ]}
      {...rest}
    />
  );
}
