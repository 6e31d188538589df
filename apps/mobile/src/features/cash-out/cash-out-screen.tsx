import type { Market } from '@greenbook/domain';
import Eye from 'lucide-react-native/icons/eye';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Dormant } from '../../state/dormant.tsx';
import { counted } from '../../state/format.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppSelector } from '../../state/store.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { CashOutManySheet } from '../../trading/cash-out/cash-out-many-sheet.tsx';
import { CashOutSheet } from '../../trading/cash-out/cash-out-sheet.tsx';
import { selectOpenMarkets, selectPositionIds, selectPositionMarkets } from '../../trading/position/positions.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { List } from '../../ui/list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OUT_OF_SIGHT } from '../../ui/out-of-sight.ts';
import { Heading } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { PositionRow } from './position-row.tsx';
import { Totals } from './totals.tsx';

const LOCKED = 'Closed, awaiting the result';
/** More markets than this fill a phone's screen, as rows or in the sheet of Cash out all. */
const FILLS_SCREEN = 8;

const keyOf = (row: Market | string): string => (typeof row === 'string' ? row : row.marketId);
const typeOf = (row: Market | string): string => typeof row;

/** Closed positions go to the bottom only between visits, so that no row moves under a finger after a cash-out. */
function useRows(markets: Market[], open: Market[]): (Market | string)[] {
  const onScreen = useOnScreen();
  const openIds = (): Set<string> => new Set(open.map((market) => market.marketId));
  const [visit, setVisit] = useState(() => ({ onScreen, top: openIds() }));
  if (visit.onScreen !== onScreen) setVisit({ onScreen, top: openIds() });
  else if (open.some((market) => !visit.top.has(market.marketId)))
    setVisit({ onScreen, top: new Set([...visit.top, ...openIds()]) });
  return useMemo(() => {
    const top = markets.filter((market) => visit.top.has(market.marketId));
    const locked = markets.filter((market) => !visit.top.has(market.marketId));
    return locked.length === 0 ? top : [...top, LOCKED, ...locked];
  }, [markets, visit]);
}

function NoPositions({ unnamed }: { unnamed: number }): ReactElement {
  const navigator = useNavigator();
  const phase = useAppSelector(({ trading }) => trading.phase);
  if (phase === 'recovering' || unnamed > 0) return <Loading label="Reading your positions" />;
  const detail =
    phase === 'offline'
      ? 'Bets that matched while you were offline will show when you are back.'
      : 'Once a bet matches, here or in any other app, its market shows here with the price of getting out.';
  return (
    <Empty glyph={HandCoins} title="No open positions" detail={detail} testID="cash-out-empty">
      <Button label="Find a market" onPress={() => navigator.popTo('Tabs', { screen: 'Markets' })} />
    </Empty>
  );
}

export function CashOutScreen(): ReactElement {
  const navigator = useNavigator();
  const markets = useAppSelector(selectPositionMarkets);
  const open = useAppSelector(selectOpenMarkets);
  const unnamed = useAppSelector((state) => selectPositionIds(state).length) - markets.length;
  const rows = useRows(markets, open);
  const [sheet, setSheet] = useState<Market | 'all'>();
  const renderItem = useCallback(
    ({ item }: { item: Market | string }) =>
      typeof item === 'string' ? <Heading>{item}</Heading> : <PositionRow market={item} onOpen={setSheet} />,
    [],
  );
  const many = markets.length > FILLS_SCREEN;
  // Each close would render the rows under the sheet, and hold up the next close.
  const covered = sheet === 'all' && many;
  // A total of a few must agree with its rows. One of many changes faster than it can be read.
  const pace = many ? 'glance' : 'frame';
  const footer = markets.length > 0 && (
    <Button
      tone="primary"
      label="Cash out all"
      testID="cash-out-all"
      disabled={open.length === 0}
      onPress={() => setSheet('all')}
    />
  );
  return (
    <Screen
      tab
      title="Cash-out"
      testID="cash-out-screen"
      actions={
        <IconButton label="Watch list" glyph={Eye} testID="open-watch" onPress={() => navigator.navigate('Watch')} />
      }
      footer={footer}
    >
      {markets.length === 0 ? (
        <NoPositions unnamed={unnamed} />
      ) : (
        <Stack grow collapsable={false} style={covered && OUT_OF_SIGHT}>
          <Dormant when={covered}>
            <Totals markets={markets} pace={pace} />
            {unnamed > 0 && (
              <Notice tone="warning" message={`Not counted yet: ${counted(unnamed, 'market')} still loading.`} />
            )}
            <List testID="positions" data={rows} keyExtractor={keyOf} getItemType={typeOf} renderItem={renderItem} />
          </Dormant>
        </Stack>
      )}
      {sheet === 'all' && <CashOutManySheet title="Cash out all" markets={open} onClose={() => setSheet(undefined)} />}
      {typeof sheet === 'object' && <CashOutSheet market={sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
