import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ComponentType, memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CashOutScreen } from '../features/cash-out/cash-out-screen.tsx';
import { MarketsScreen } from '../features/find-markets/markets-screen.tsx';
import { RecentScreen } from '../features/recent/recent-screen.tsx';
import { ScoresScreen } from '../features/scores/scores-screen.tsx';
import { UnmatchedScreen } from '../features/unmatched/unmatched-screen.tsx';
import { Dormant } from '../state/dormant.tsx';
import type { TabRoutes } from '../state/routes.ts';
import { type AppState, useAppSelector } from '../state/store.ts';
import { type Glyph, Icon } from '../ui/icon.tsx';
import { OUT_OF_SIGHT } from '../ui/out-of-sight.ts';
import { Tap } from '../ui/tap.tsx';
import { Text } from '../ui/text.tsx';
import { makeStyles, space } from '../ui/theme.ts';
import { Recoverable } from './recoverable.tsx';

const selectMarkets = ({ trading }: AppState): AppState['trading']['trading'] => trading.trading;

const countUnmatched = createSelector(selectMarkets, (markets) =>
  Object.values(markets).reduce((count, { bets }) => count + bets.filter((bet) => bet.sizeRemaining > 0).length, 0),
);
const countPositions = createSelector(
  selectMarkets,
  (markets) => Object.values(markets).filter(({ protection }) => protection !== 'flat').length,
);

interface Tab {
  name: keyof TabRoutes;
  label: string;
  glyph: Glyph;
  screen: ComponentType;
  count?(state: AppState): number;
}

const TABS: Tab[] = [
  { name: 'Markets', label: 'Markets', glyph: ListFilter, screen: MarketsScreen },
  { name: 'Recent', label: 'Recent', glyph: History, screen: RecentScreen },
  { name: 'CashOut', label: 'Cash-out', glyph: HandCoins, screen: CashOutScreen, count: countPositions },
  { name: 'Unmatched', label: 'Unmatched', glyph: Hourglass, screen: UnmatchedScreen, count: countUnmatched },
  { name: 'Scores', label: 'Scores', glyph: Trophy, screen: ScoresScreen },
];

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  scene: { flex: 1 },
  hidden: { flex: 1, ...(Platform.OS === 'web' && OUT_OF_SIGHT) },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 52 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: space.s,
    minWidth: 16,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: 8,
    backgroundColor: colors.accent,
  },
}));

const TabButton = memo(function TabButton(
  props: { tab: Tab; selected: boolean } & Pick<BottomTabBarProps, 'navigation'>,
): ReactElement {
  const { tab, selected, navigation } = props;
  const styles = useStyles();
  const count = useAppSelector((state) => tab.count?.(state) ?? 0);
  const id = tab.label.toLowerCase();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${tab.label}, ${count}` : tab.label}
      testID={`tab-${id}`}
      style={styles.tab}
      onPress={() => navigation.navigate(tab.name)}
    >
      <Icon glyph={tab.glyph} color={ink} />
      <Text size="micro" strong={selected} color={ink} numberOfLines={1} maxFontSizeMultiplier={1}>
        {tab.label}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <Text size="micro" strong color="onAccent" align="center" maxFontSizeMultiplier={1} testID={`${id}-count`}>
            {count}
          </Text>
        </View>
      )}
    </Tap>
  );
});

/** A browser would still lay out, and tab into, the tabs that lie under the one in view. */
function Scene({ children }: { children: ReactElement }): ReactElement {
  const styles = useStyles();
  const focused = useIsFocused();
  return (
    <View style={focused ? styles.scene : styles.hidden}>
      <Dormant when={!focused}>
        <Recoverable>{children}</Recoverable>
      </Dormant>
    </View>
  );
}

const Navigator = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Navigator.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={({ state, navigation }) => (
        <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
          {TABS.map((tab, index) => (
            <TabButton key={tab.name} tab={tab} selected={index === state.index} navigation={navigation} />
          ))}
        </View>
      )}
    >
      {TABS.map(({ name, screen }) => (
        <Navigator.Screen key={name} name={name} component={screen} />
      ))}
    </Navigator.Navigator>
  );
}
