import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../state/store.ts';
import { type Toast, toastDismissed } from '../state/toasts.ts';
import { Button, IconButton } from '../ui/button.tsx';
import { STRIP_HEIGHT } from '../ui/sheet.tsx';
import { SOFT_TONES } from '../ui/tag.tsx';
import { Text } from '../ui/text.tsx';
import { COLUMN_WIDTH, makeStyles, radius, space, TARGET, useTheme } from '../ui/theme.ts';

const SHOWN_MS = { neutral: 5000, good: 2500, warning: 7000, bad: 7000 };

const useStyles = makeStyles(() => ({
  // Over the header's title, between its buttons: never over a price.
  host: {
    position: 'absolute',
    left: TARGET + space.xs,
    right: TARGET + space.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    minHeight: TARGET,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  passing: { pointerEvents: 'none' },
  words: { flex: 1, paddingHorizontal: space.s, paddingVertical: space.xs },
}));

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { id, message, code, tone, urgent, undo } = toast;
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [fill, ink] = SOFT_TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = urgent ? undefined : setTimeout(() => dispatch(toastDismissed(id)), SHOWN_MS[tone]);
    return () => clearTimeout(timer);
  }, [dispatch, id, message, tone, urgent]);

  const dismiss = (): void => void dispatch(toastDismissed(id));
  return (
    <View
      testID="toast"
      style={[
        styles.toast,
        { backgroundColor: colors[fill], borderColor: colors[ink] },
        tone === 'good' && styles.passing,
      ]}
    >
      <Text role="status" size="small" numberOfLines={tone === 'good' ? 2 : undefined} style={styles.words}>
        {message}
        {code !== undefined && <Text size="micro" color="muted">{` ${code}`}</Text>}
      </Text>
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
        tone !== 'good' && <IconButton label="Dismiss" glyph={X} testID="toast-dismiss" onPress={dismiss} />
      )}
    </View>
  );
}

/** One at a time. A passing message shows over an urgent one, which is there again afterwards. */
export function Toasts(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useAppSelector(({ toasts }) => toasts.at(-1));
  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top + STRIP_HEIGHT + 2 }]}>
      <ToastView key={toast.id} toast={toast} />
    </View>
  );
}
