import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useId, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { sessionChanged } from '../state/session.ts';
import { useAppDispatch, useAppSelector } from '../state/store.ts';
import { selectToast, sheetClosed, sheetOpened, type Toast, toastDismissed, toastKept } from '../state/toasts.ts';
import { Button, IconButton } from '../ui/button.tsx';
import { Icon } from '../ui/icon.tsx';
import { Stack } from '../ui/stack.tsx';
import { SOFT_TONES } from '../ui/tag.tsx';
import { Tap } from '../ui/tap.tsx';
import { Text } from '../ui/text.tsx';
import { COLUMN_WIDTH, makeStyles, radius, space, TARGET, useTheme } from '../ui/theme.ts';
import { underToasts } from '../ui/touch-region.tsx';

/** After this long, a toast leaves a market's buttons clear. */
const WIDE_FOR_MS = 3000;
/** A market's Grid and Chart buttons. */
const BUTTONS_WIDTH = 2 * TARGET + space.xs;

const useStyles = makeStyles(() => ({
  // Within the header, between its outer buttons: never over a price or a trading control.
  slot: {
    position: 'absolute',
    right: TARGET + space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    maxWidth: COLUMN_WIDTH,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  narrow: { marginRight: BUTTONS_WIDTH },
  passing: { pointerEvents: 'none' },
  words: { flex: 1, justifyContent: 'center', minHeight: TARGET, paddingLeft: space.s },
  opening: { flexDirection: 'row', alignItems: 'center' },
  unfolded: { paddingVertical: space.xs },
}));

function Words({ toast: { message, code }, whole }: { toast: Toast; whole?: boolean }): ReactElement {
  // Two lines of anything larger would not fit in the header.
  const fit = whole ? undefined : { numberOfLines: 2, maxFontSizeMultiplier: 1.15 };
  return (
    <Text role="status" size="small" {...fit}>
      {message}
      {code !== undefined && <Text size="micro" color="muted" {...fit}>{` ${code}`}</Text>}
    </Text>
  );
}

/** Two lines until it is tapped. It never folds by itself, or a tap meant for it could land on a price. */
function FoldingWords({ toast, unfolded, onFold }: { toast: Toast; unfolded: boolean; onFold(): void }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Tap
      aria-expanded={unfolded}
      testID="toast-words"
      style={[styles.words, unfolded && styles.unfolded]}
      onPress={() => {
        onFold();
        dispatch(toastKept(toast.id));
      }}
    >
      <Words toast={toast} whole={unfolded} />
    </Tap>
  );
}

/** News of another market, which a tap opens. An urgent one stays, to be read in full there. */
function OpeningWords({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Tap
      role="link"
      accessibilityHint="Opens the market"
      testID="toast-open"
      style={[styles.words, styles.opening]}
      onPress={() => {
        dispatch(sessionChanged({ marketAsked: toast.marketId }));
        if (!toast.urgent) dispatch(toastDismissed(toast.id));
      }}
    >
      <Stack grow>
        <Words toast={toast} />
      </Stack>
      <Icon glyph={ChevronRight} color="muted" size={16} />
    </Tap>
  );
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { id, tone, undo } = toast;
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [fill, ink] = SOFT_TONES[tone];
  const box = [styles.toast, { backgroundColor: colors[fill], borderColor: colors[ink] }];
  const [unfolded, setUnfolded] = useState(false);
  const [stale, setStale] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStale(true), WIDE_FOR_MS);
    return () => clearTimeout(timer);
  }, []);
  const elsewhere = useAppSelector(({ session }) => (toast.marketId ?? session.marketInView) !== session.marketInView);
  const overMarket = useAppSelector(({ session }) => session.marketInView !== undefined);
  const narrow = stale && overMarket && !unfolded;
  const takesTouches = tone !== 'good';
  // A finger may be on its way to the toast as it leaves.
  useLayoutEffect(() => (takesTouches ? () => underToasts.changed() : undefined), [takesTouches, narrow]);
  const dismiss = (): void => void dispatch(toastDismissed(id));

  if (!takesTouches) {
    return (
      <View testID="toast" style={[box, styles.passing]}>
        <View style={styles.words}>
          <Words toast={toast} />
        </View>
      </View>
    );
  }
  return (
    <View testID="toast" style={[box, narrow && styles.narrow]}>
      {elsewhere ? (
        <OpeningWords toast={toast} />
      ) : (
        <FoldingWords toast={toast} unfolded={unfolded} onFold={() => setUnfolded(!unfolded)} />
      )}
      {undo ? (
        <Button
          label="Undo"
          tone="quiet"
          testID="toast-undo"
          onPress={() => {
            dispatch(undo);
            dismiss();
          }}
        />
      ) : (
        <IconButton label="Dismiss" glyph={X} testID="toast-dismiss" onPress={dismiss} />
      )}
    </View>
  );
}

interface SlotProps {
  sheetId?: string;
  top?: number;
  /** There is no back button to keep clear. */
  wide?: boolean;
}

/** Shows the toast at the top of its parent. */
export function ToastSlot({ sheetId, top = 0, wide }: SlotProps): ReactElement | null {
  const styles = useStyles();
  const toast = useAppSelector((state) => {
    const latest = selectToast(state);
    return sheetId === latest?.sheetId ? latest : undefined;
  });
  if (!toast) return null;
  return (
    <View style={[styles.slot, { top: top + 1, left: space.xs + (wide ? 0 : TARGET) }]}>
      <ToastView key={toast.id} toast={toast} />
    </View>
  );
}

/** Inside a sheet, which would hide a toast that lay under it. */
export function SheetToasts({ top }: { top: number }): ReactElement {
  const dispatch = useAppDispatch();
  const id = useId();
  useEffect(() => {
    dispatch(sheetOpened(id));
    return () => void dispatch(sheetClosed(id));
  }, [dispatch, id]);
  return <ToastSlot wide sheetId={id} top={top} />;
}
