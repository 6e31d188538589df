import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Tap, type TapProps } from './tap.tsx';
import { Text } from './text.tsx';
import { makeStyles, radius, space } from './theme.ts';

interface Props extends Omit<TapProps, 'children'> {
  /** After the label. */
  children?: ReactNode;
  label: string;
  /** Leave it out for a chip that acts rather than selects. */
  selected?: boolean;
  glyph?: Glyph;
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));

export function Chip({ label, selected, glyph, style, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'text';
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon glyph={glyph} color={ink} size={16} />}
        <Text size="small" strong color={ink} numberOfLines={1}>
          {label}
        </Text>
        {children}
      </View>
    </Tap>
  );
}
