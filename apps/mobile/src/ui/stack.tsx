import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme.ts';

interface Props extends ViewProps {
  row?: boolean;
  gap?: keyof typeof space;
  pad?: keyof typeof space;
  /** Takes the room that is left, and may shrink so that text inside can be cut short. */
  grow?: boolean;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** A column, or a row centred on its cross axis. */
export function Stack({ row, gap, pad, grow, wrap, align, justify, style, ...rest }: Props): ReactElement {
  const layout: ViewStyle = {
    flexDirection: row ? 'row' : 'column',
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    gap: gap && space[gap],
    padding: pad && space[pad],
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...rest} />;
}
