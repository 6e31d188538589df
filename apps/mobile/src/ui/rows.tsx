import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Stack } from './stack.tsx';
import { Tap, type TapProps } from './tap.tsx';
import { Text } from './text.tsx';
import { makeStyles, space, TARGET } from './theme.ts';

/** `row` is the ruled row that every list is made of. */
export const useRowStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET + space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  block: { flexDirection: 'column', alignItems: 'stretch', gap: space.s, paddingVertical: space.m },
  heading: {
    paddingHorizontal: space.l,
    paddingTop: space.l,
    paddingBottom: space.xs,
    backgroundColor: colors.ground,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  track: { width: 44, padding: 3, borderRadius: 13, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.surface },
}));

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <View style={useRowStyles().heading}>
      <Text role="heading" size="small" strong color="muted" numberOfLines={2}>
        {children}
      </Text>
    </View>
  );
}

/** A ruled row whose children stack, for fields and choices. */
export function Block({ children, testID }: { children: ReactNode; testID?: string }): ReactElement {
  const styles = useRowStyles();
  return (
    <View testID={testID} style={[styles.row, styles.block]}>
      {children}
    </View>
  );
}

interface RowProps extends Omit<TapProps, 'children'> {
  title: string;
  detail?: string;
  glyph?: Glyph;
  /** At the row's end. A row that can be tapped shows a chevron by default. */
  children?: ReactNode;
}

export function Row({ title, detail, glyph, children, style, ...tap }: RowProps): ReactElement {
  const styles = useRowStyles();
  const content = (
    <>
      {glyph && <Icon glyph={glyph} color="muted" />}
      <Stack grow>
        <Text>{title}</Text>
        {detail !== undefined && (
          <Text size="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {children ?? (tap.onPress && <Icon glyph={ChevronRight} color="muted" size={18} />)}
    </>
  );
  return tap.onPress ? (
    <Tap style={[styles.row, style]} {...tap}>
      {content}
    </Tap>
  ) : (
    <View testID={tap.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  );
}
