import type { Side } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Tap, type TapProps } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, radius } from '../../ui/theme.ts';

export const PRICE_KEY_WIDTH = 60;

const useStyles = makeStyles((colors) => ({
  key: {
    width: PRICE_KEY_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  BACK: { backgroundColor: colors.backSoft },
  LAY: { backgroundColor: colors.laySoft },
  grey: { backgroundColor: colors.raised },
  editing: { borderColor: colors.text },
}));

interface Props extends Omit<TapProps, 'children' | 'style'> {
  side: Side;
  price: string;
  /** A word above the price. */
  caption: string | undefined;
  /** The price is old, or cannot be had. */
  grey?: boolean;
  editing: boolean;
}

/** A price in a list's row, which opens that row's editor. */
export function PriceKey({ side, price, caption, grey, editing, ...tap }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap aria-expanded={editing} style={[styles.key, styles[grey ? 'grey' : side], editing && styles.editing]} {...tap}>
      {caption !== undefined && (
        <Text size="micro" color={side === 'BACK' ? 'backText' : 'layText'} maxFontSizeMultiplier={MOST_IN_CONTROL}>
          {caption}
        </Text>
      )}
      <Text strong color={grey ? 'muted' : 'text'} maxFontSizeMultiplier={MOST_IN_CONTROL}>
        {price}
      </Text>
    </Tap>
  );
}
