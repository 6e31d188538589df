import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { isShallowEqual } from 'remeda';
import { AccountScreen } from '../features/account/account-screen.tsx';
import { ChartScreen } from '../features/chart/chart-screen.tsx';
import { DutchScreen } from '../features/dutch/dutch-screen.tsx';
import { FilterEditorScreen } from '../features/filters/filter-editor-screen.tsx';
import { HistoryScreen } from '../features/history/history-screen.tsx';
import { HostScreen } from '../features/host/host-screen.tsx';
import { AlertsScreen } from '../features/protection/alerts-screen.tsx';
import { ReplayScreen } from '../features/replay/replay-screen.tsx';
import { ScorelineScreen } from '../features/scoreline/scoreline-screen.tsx';
import { ScoreStrip } from '../features/scores/score-strip.tsx';
import { SetUpScreen } from '../features/set-up/set-up-screen.tsx';
import { SafeguardsScreen } from '../features/settings/safeguards-screen.tsx';
import { SignInForm } from '../features/sign-in/sign-in-form.tsx';
import { BacktestScreen } from '../features/strategies/backtest/backtest-screen.tsx';
import { EditorScreen } from '../features/strategies/editor/editor-screen.tsx';
import { RunScreen } from '../features/strategies/running/run-screen.tsx';
import { StrategiesScreen } from '../features/strategies/strategies-screen.tsx';
import { WatchScreen } from '../features/watch/watch-screen.tsx';
import { goToMarket, type Routes } from '../state/routes.ts';
import { sessionChanged } from '../state/session.ts';
import { useAppDispatch, useAppSelector } from '../state/store.ts';
import { useDesk } from '../trading/desk.ts';
import { MarketGate } from '../trading/markets/market-gate.tsx';
import { Stack } from '../ui/stack.tsx';
import { useTheme } from '../ui/theme.ts';
import { wholeWindow } from '../ui/touch-region.tsx';
import { MarketRoute } from './market-route.tsx';
import { Recoverable } from './recoverable.tsx';
import { SettingsRoute } from './settings-route.tsx';
import { Tabs } from './tabs.tsx';
import { ToastSlot } from './toast-view.tsx';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const AT_SETTINGS = { routes: [{ name: 'Tabs' }, { name: 'Settings' }] };

/** Apart, so that what `Navigation` keeps track of does not render every open screen again. */
const Screens = memo(function Screens(): ReactElement {
  return (
    <Navigator
      // A sideways swipe belongs to the ladder, the chart and the rows, so going back starts at the edge.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children, navigation }) => (
        <Recoverable onBack={() => navigation.goBack()}>{children}</Recoverable>
      )}
    >
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Market" component={MarketRoute} />
      <Screen name="Watch">{({ route }) => <WatchScreen from={route.params?.from} Score={ScoreStrip} />}</Screen>
      <Screen name="Dutch">
        {({ route }) => (
          <MarketGate marketId={route.params.marketId}>{(market) => <DutchScreen market={market} />}</MarketGate>
        )}
      </Screen>
      <Screen name="Chart">
        {({ route: { params } }) => (
          <MarketGate evenIfGone marketId={params.marketId}>
            {(market, gone) => <ChartScreen market={market} runner={params.runner} gone={gone} />}
          </MarketGate>
        )}
      </Screen>
      <Screen name="Scoreline">{({ route }) => <ScorelineScreen {...route.params} />}</Screen>
      <Screen name="FilterEditor">{({ route }) => <FilterEditorScreen {...route.params} />}</Screen>
      <Screen name="Settings" component={SettingsRoute} />
      <Screen name="SetUp" component={SetUpScreen} />
      <Screen name="Safeguards" component={SafeguardsScreen} />
      <Screen name="Alerts" component={AlertsScreen} />
      <Screen name="History" component={HistoryScreen} />
      <Screen name="Account" component={AccountScreen} />
      <Screen name="Host">{() => <HostScreen signInForm={<SignInForm />} />}</Screen>
      <Screen name="Replay" component={ReplayScreen} />
      <Screen name="Strategies">{({ route }) => <StrategiesScreen {...route.params} />}</Screen>
      <Screen name="StrategyEditor">{({ route }) => <EditorScreen {...route.params} />}</Screen>
      <Screen name="StrategyRun">{({ route }) => <RunScreen {...route.params} />}</Screen>
      <Screen name="Backtest">{({ route }) => <BacktestScreen {...route.params} />}</Screen>
    </Navigator>
  );
});

/** A new desk has other markets, so it starts afresh; a trader who changed it from Settings stays there. */
export function Navigation(): ReactElement {
  const { id } = useDesk();
  const { name, colors } = useTheme();
  const [shown, setShown] = useState({ id, route: 'Tabs' });
  const atSettings = shown.route === 'Settings';
  const atTabs = shown.route === 'Tabs' || (shown.id !== id && !atSettings);
  const theme = useMemo(
    () => ({ ...DarkTheme, dark: name === 'dark', colors: { ...DarkTheme.colors, background: colors.ground } }),
    [name, colors],
  );
  const dispatch = useAppDispatch();
  const container = useNavigationContainerRef<Routes>();
  const asked = useAppSelector(({ session }) => session.marketAsked);
  useEffect(() => void dispatch(sessionChanged({ marketInView: undefined })), [dispatch, id]);
  useEffect(() => {
    if (asked === undefined) return;
    if (container.isReady()) goToMarket(container, { marketId: asked });
    dispatch(sessionChanged({ marketAsked: undefined }));
  }, [asked, container, dispatch]);
  return (
    // Its size changes with the keyboard, a turn of the phone and the replay's bar.
    <Stack grow onLayout={() => wholeWindow.changed()}>
      <NavigationContainer
        key={id}
        ref={container}
        theme={theme}
        documentTitle={{ enabled: false }}
        initialState={atSettings ? AT_SETTINGS : undefined}
        onStateChange={(state) => {
          wholeWindow.changed();
          const route = state?.routes.at(-1);
          const market = route?.name === 'Market' ? (route.params as Routes['Market']) : undefined;
          dispatch(sessionChanged({ marketInView: market?.marketId }));
          const now = { id, route: route?.name ?? 'Tabs' };
          if (!isShallowEqual(now, shown)) setShown(now);
        }}
      >
        <Screens />
      </NavigationContainer>
      <ToastSlot wide={atTabs} />
    </Stack>
  );
}
