import type { MarketSort } from '@greenbook/engine';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import type { Fault } from '../../state/fault.ts';
import { useAppSelector } from '../../state/store.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../../trading/desk.ts';
import { type MarketSearch, useMarketsQuery } from '../../trading/markets/market-queries.ts';
import { Button } from '../../ui/button.tsx';
import { List } from '../../ui/list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Heading } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { type ListItem, listItems } from './list-items.ts';
import { MarketRow } from './market-row.tsx';

/** Markets on the device cost no request, and their races are soon over. */
const REFRESH_MS = { exchange: 30_000, generated: 10_000, replay: 2000 };
// A refresh that adds a market at the top must show it, not scroll past it.
const NO_ANCHOR = { disabled: true };

interface Props {
  search: MarketSearch;
  /** Scrolls away with the rows. */
  header: ReactElement | undefined;
  /** Shown when nothing matches. */
  empty: ReactElement;
}

const keyOf = ({ key }: ListItem): string => key;
const typeOf = ({ type }: ListItem): string => type;
const NOTHING = {};

/** Apart from the list, so that leaving the tab or coming back to it renders no row. */
function Refresher({ search, sort }: { search: MarketSearch; sort: MarketSort }): null {
  const { prices } = useDesk();
  const pollingInterval = useOnScreen() ? REFRESH_MS[prices] : 0;
  useMarketsQuery({ search, sort, all: false }, { pollingInterval, selectFromResult: () => NOTHING });
  return null;
}

/** Key it by its search, so that each starts at the top with its first page. */
export function MarketList({ search, header, empty }: Props): ReactElement {
  const { format } = useDesk();
  const sort = useAppSelector(({ device }) => device.marketSort);
  const grouped = useAppSelector(({ device }) => device.groupByEvent);
  const offline = useAppSelector(({ trading }) => trading.phase === 'offline');
  const [all, setAll] = useState(false);
  const [pulled, setPulled] = useState(false);
  // `data` is the last result, which stays while a longer or re-sorted one loads.
  const { data, error, isFetching, refetch } = useMarketsQuery(
    { search, sort, all },
    { refetchOnMountOrArgChange: true },
  );
  const items = useMemo(() => listItems(data?.markets ?? [], sort, grouped), [data, sort, grouped]);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.type === 'event' ? (
        <Heading>{item.event.name}</Heading>
      ) : (
        <MarketRow market={item.market} grouped={grouped} />
      ),
    [grouped],
  );
  const fault = isFetching ? undefined : (error as Fault | undefined);

  const refresher = !all && !offline && <Refresher search={search} sort={sort} />;

  if (!data) {
    if (offline)
      return <Empty glyph={WifiOff} title="You are offline" detail="Markets will load when the signal returns." />;
    return (
      <Stack grow>
        {refresher}
        {fault ? (
          <Failed title="Markets did not load" fault={fault} onRetry={() => void refetch()} />
        ) : (
          <Loading label="Finding markets" />
        )}
      </Stack>
    );
  }

  function pull(): void {
    setPulled(true);
    void refetch().then(() => setPulled(false));
  }

  return (
    <Stack grow>
      {refresher}
      {items.length === 0 ? (
        empty
      ) : (
        <List
          testID="market-list"
          data={items}
          ListHeaderComponent={header}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderItem}
          maintainVisibleContentPosition={NO_ANCHOR}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshing={pulled}
          onRefresh={pull}
        />
      )}
      {fault && !offline && (
        <Notice tone="warning" message={`This list may be out of date. ${fault.message}`} code={fault.code} />
      )}
      {data.cut && (
        <Notice
          testID="list-cut"
          message={`The exchange cut this list short at ${format.count(data.markets.length)} markets.`}
        >
          <Button
            label="Load the rest"
            testID="load-rest"
            busy={all && isFetching}
            onPress={() => (all ? void refetch() : setAll(true))}
          />
        </Notice>
      )}
    </Stack>
  );
}
