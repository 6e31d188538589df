import X from 'lucide-react-native/icons/x';
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import {
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../platform/overlay.tsx';
import { Button, type ButtonTone, IconButton } from './button.tsx';
import { MOST_IN_CONTROL } from './fonts.ts';
import { Stack } from './stack.tsx';
import { Text } from './text.tsx';
import { COLUMN_WIDTH, makeStyles, radius, space } from './theme.ts';
import { Region, RegionContext, useMeant, wholeWindow } from './touch-region.tsx';
import { useRoom } from './use-room.ts';

/** The status strip's height. A sheet leaves it clear, so that the mode shows while a bet is confirmed. */
export const STRIP_HEIGHT = 28;

/** What the app around a sheet tells it. */
export interface SheetHost {
  underStrip: boolean;
  /** Shows, at the sheet's top, the toasts that it would hide. */
  Toasts?: ComponentType<{ top: number }>;
}

export const SheetHostContext = createContext<SheetHost>({ underStrip: false });

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  /** On a phone on its side, a tall footer stands beside the children. */
  tallFooter?: boolean;
  /** For children that are ruled rows, which run edge to edge. */
  flush?: boolean;
  testID?: string;
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    marginTop: space.s,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // Chromium without a GPU skips the part of a canvas that an opaque layer hides, but upside down, which blanks the rest.
    opacity: Platform.OS === 'web' ? 0.999 : 1,
  },
  across: { flex: 1, flexDirection: 'row' },
  upper: { flexShrink: 1 },
  aside: {
    width: '36%',
    justifyContent: 'flex-end',
    padding: space.s,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.xs },
  titles: { paddingVertical: space.xs },
  body: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
  footer: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
}));

/** A tap outside the sheet closes it. */
function Scrim({ onClose }: Pick<SheetProps, 'onClose'>): ReactElement {
  const meant = useMeant();
  return (
    <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => meant() && onClose()} />
  );
}

function Frame({
  title,
  subtitle,
  onClose,
  children,
  footer,
  tallFooter,
  testID,
}: Omit<SheetProps, 'flush'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const beside = useRoom().flat && tallFooter;
  const { underStrip, Toasts } = use(SheetHostContext);
  // A sheet grows upwards, which moves all but its footer.
  const [upper] = useState(() => new Region(wholeWindow));
  useLayoutEffect(() => () => wholeWindow.changed(), []);
  // A keyboard left open by the screen would lie over the sheet.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, underStrip && { paddingTop: insets.top + STRIP_HEIGHT }]}
      >
        <View
          style={[
            styles.scrim,
            { paddingLeft: insets.left, paddingRight: insets.right },
            !underStrip && { paddingTop: insets.top },
          ]}
        >
          <RegionContext value={upper}>
            <Scrim onClose={onClose} />
            <View
              testID={testID}
              style={[styles.sheet, beside && styles.across, { paddingBottom: insets.bottom }]}
              onLayout={() => upper.changed()}
            >
              <View style={beside ? styles.fill : styles.upper}>
                <Stack row style={styles.header}>
                  <Stack grow style={styles.titles}>
                    <Text role="heading" size="title" strong numberOfLines={2} maxFontSizeMultiplier={MOST_IN_CONTROL}>
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text size="small" color="muted" numberOfLines={2} maxFontSizeMultiplier={MOST_IN_CONTROL}>
                        {subtitle}
                      </Text>
                    )}
                  </Stack>
                  <IconButton label="Close" glyph={X} testID="sheet-close" onPress={onClose} />
                </Stack>
                {children}
              </View>
              {footer ? (
                <Stack gap="s" style={beside ? styles.aside : styles.footer}>
                  <RegionContext value={wholeWindow}>{footer}</RegionContext>
                </Stack>
              ) : null}
            </View>
          </RegionContext>
          {Toasts && <Toasts top={underStrip ? 0 : insets.top} />}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const SCROLLER = { testID: 'scroller', tabIndex: 0, keyboardShouldPersistTaps: 'handled' } as const;

/** A bottom sheet. It is open while it is rendered. */
export function Sheet({ children, flush, ...frame }: SheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Frame {...frame}>
      <ScrollView {...SCROLLER} contentContainerStyle={!flush && styles.body}>
        {children}
      </ScrollView>
    </Frame>
  );
}

/** A sheet of keyed rows that draws only those near the view. FlashList would not size the sheet to a few of them. */
export function ListSheet({
  children,
  ...frame
}: Omit<SheetProps, 'flush' | 'children'> & { children: ReactElement[] }): ReactElement {
  return (
    <Frame {...frame}>
      <FlatList {...SCROLLER} data={children} renderItem={({ item }) => item} initialNumToRender={12} windowSize={3} />
    </Frame>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  tone?: ButtonTone;
  /** The sheet closes itself first. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  tone = 'danger',
  onConfirm,
  onClose,
}: ConfirmProps): ReactElement {
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      testID="confirm-sheet"
      onClose={onClose}
      footer={
        <Stack row gap="s">
          <Button grow label="Not now" testID="confirm-no" onPress={onClose} />
          <Button grow label={confirmLabel} tone={tone} testID="confirm-yes" onPress={confirm} />
        </Stack>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
