import type { ReactElement } from 'react';
import { type Glyph, Icon } from '../../../ui/icon.tsx';
import { Tap, type TapProps } from '../../../ui/tap.tsx';
import { type ColorName, makeStyles, radius, useTheme } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';

export const useKeyStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: 2, backgroundColor: colors.surface },
  mirrored: { flexDirection: 'row-reverse' },
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  // The border is the row's own colour: it spaces the keys and takes nothing from their targets.
  key: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  fixed: { flexGrow: 0, flexBasis: 46 },
}));

interface Props extends Omit<TapProps, 'children'> {
  label?: string;
  glyph?: Glyph;
  /** A second, smaller line. */
  note?: string;
  /** The fill while it is chosen. */
  lit?: ColorName | false;
}

/** One of the keys under the ladder. */
export function Key({ label, glyph, note, lit, style, ...tap }: Props): ReactElement {
  const styles = useKeyStyles();
  const { colors } = useTheme();
  const ink = lit ? 'surface' : 'text';
  return (
    <Tap style={[styles.key, { backgroundColor: colors[lit || 'raised'] }, style]} {...tap}>
      {glyph && <Icon glyph={glyph} color={lit ? ink : 'muted'} size={16} />}
      {label !== undefined && (
        <Caption size="small" strong adjustsFontSizeToFit maxFontSizeMultiplier={note ? 1 : 1.2} color={ink}>
          {label}
        </Caption>
      )}
      {note !== undefined && (
        <Caption color={lit ? ink : 'muted'} maxFontSizeMultiplier={1}>
          {note}
        </Caption>
      )}
    </Tap>
  );
}
