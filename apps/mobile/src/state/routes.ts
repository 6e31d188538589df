import type { RunnerId } from '@greenbook/domain';
import type { Strategy } from '@greenbook/strategy';
import { type NavigatorScreenParams, StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Narrows Markets to one match. With no `eventId` it searches for `search`; `label` names the match. */
export interface MatchFocus {
  label: string;
  eventId?: string;
  search: string;
}

export type TabRoutes = {
  /** A new `filterSavedAt` ends any search, so that the filter shows. */
  Markets: { match?: MatchFocus; filterSavedAt?: number } | undefined;
  Recent: undefined;
  CashOut: undefined;
  Unmatched: undefined;
  Scores: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Market: { marketId: string; runner?: RunnerId };
  Watch: { from: string } | undefined;
  Dutch: { marketId: string };
  Chart: { marketId: string; runner?: RunnerId };
  Scoreline: { eventId: string; eventName: string };
  FilterEditor: { filterId?: string };
  Settings: undefined;
  SetUp: undefined;
  Safeguards: undefined;
  Alerts: undefined;
  History: undefined;
  Account: undefined;
  Host: undefined;
  Replay: undefined;
  Strategies: { marketId?: string };
  /** With no id, the draft is a new strategy. */
  StrategyEditor: { draft: Strategy; strategyId?: string; marketId?: string };
  StrategyRun: { strategyId: string };
  Backtest: { strategy: Strategy };
};

interface Stacked {
  getState(): { routes: { name: string }[] } | undefined;
  dispatch(action: ReturnType<typeof StackActions.push | typeof StackActions.popTo>): void;
}

/** Takes the place of any market that is open, so that Back does not walk through every market of the afternoon. */
export function goToMarket(navigator: Stacked, params: Routes['Market']): void {
  const isOpen = navigator.getState()?.routes.some(({ name }) => name === 'Market');
  navigator.dispatch(StackActions[isOpen ? 'popTo' : 'push']('Market', params));
}

/** Go to a tab with `popTo('Tabs', { screen })`, since `navigate` would stack a second set of tabs. */
export function useNavigator(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
