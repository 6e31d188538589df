import { type NavigationProp, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.tsx';
import { MOST_IN_CONTROL } from './fonts.ts';
import { Icon } from './icon.tsx';
import { Stack } from './stack.tsx';
import { Tap } from './tap.tsx';
import { Text } from './text.tsx';
import { COLUMN_WIDTH, makeStyles, space, TARGET } from './theme.ts';
import { RegionContext, underToasts } from './touch-region.tsx';
import { useRoom } from './use-room.ts';

interface Props {
  title: string;
  subtitle?: string;
  /** Makes the title a button. */
  onTitle?: { label: string; press(): void };
  /** Icon buttons, at the header's end. */
  actions?: ReactNode;
  /** A tab has a Settings button; any other screen has a back button. */
  tab?: boolean;
  /** Scrolls the children in a column, for a form. Leave it off for a list, which scrolls itself. */
  scroll?: boolean;
  /** Stays at the bottom, for the main action. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    minHeight: TARGET + space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  titles: { paddingRight: space.s },
  titleButton: { flex: 1, justifyContent: 'center' },
  title: { flexShrink: 1 },
  tabTitle: { paddingLeft: space.m },
  column: { flexGrow: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingBottom: space.xl },
  centred: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  footer: { backgroundColor: colors.surface, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
}));

function Titles({ title, subtitle, opens }: Pick<Props, 'title' | 'subtitle'> & { opens?: boolean }): ReactElement {
  const fit = { numberOfLines: 1, maxFontSizeMultiplier: MOST_IN_CONTROL };
  return (
    <>
      <Stack row>
        <Text role="heading" size={subtitle === undefined ? 'title' : 'body'} strong style={useStyles().title} {...fit}>
          {title}
        </Text>
        {opens && <Icon glyph={ChevronDown} color="muted" size={16} />}
      </Stack>
      {subtitle !== undefined && (
        <Text size="small" color="muted" {...fit}>
          {subtitle}
        </Text>
      )}
    </>
  );
}

/** What a form scrolls with. A form that is a long list gives it to its own list. */
export function useScroller(): ScrollViewProps {
  return {
    testID: 'scroller',
    tabIndex: 0,
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: useStyles().column,
  };
}

export function Screen({
  title,
  subtitle,
  onTitle,
  actions,
  tab,
  scroll,
  footer,
  children,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<{ Settings: undefined }>>();
  const scroller = useScroller();
  const insets = useSafeAreaInsets();
  // With the tabs below it too, a footer would leave a list no height.
  const footerAbove = useRoom().flat && tab;
  return (
    <View testID={testID} style={[styles.screen, { paddingBottom: tab ? 0 : insets.bottom }]}>
      <RegionContext value={underToasts}>
        <Stack row style={styles.header}>
          {!tab && <IconButton label="Back" glyph={ArrowLeft} testID="back" onPress={() => navigation.goBack()} />}
          {onTitle ? (
            <Tap
              accessibilityHint={onTitle.label}
              testID="title"
              style={[styles.titles, styles.titleButton]}
              onPress={onTitle.press}
            >
              <Titles title={title} subtitle={subtitle} opens />
            </Tap>
          ) : (
            <Stack grow style={[styles.titles, tab && styles.tabTitle]}>
              <Titles title={title} subtitle={subtitle} />
            </Stack>
          )}
          {actions}
          {footerAbove && footer}
          {tab && (
            <IconButton
              label="Settings"
              glyph={Settings}
              testID="open-settings"
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </Stack>
      </RegionContext>
      {scroll ? <ScrollView {...scroller}>{children}</ScrollView> : <Stack grow>{children}</Stack>}
      {footer && !footerAbove ? (
        <View style={styles.footer}>
          <Stack gap="s" pad="s" style={styles.centred}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </View>
  );
}
