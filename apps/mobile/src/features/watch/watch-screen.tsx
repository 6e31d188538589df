import type { Market } from '@greenbook/domain';
import { createSelector } from '@reduxjs/toolkit';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { unique } from 'remeda';
import { type AppState, useAppSelector } from '../../state/store.ts';
import { PinButton } from '../../trading/pins/pin-button.tsx';
import { usePinnedIds } from '../../trading/pins/use-pins.ts';
import { soonestFirst } from '../../trading/position/positions.ts';
import { List } from '../../ui/list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Empty } from '../../ui/states.tsx';
import { type Score, WatchRow } from './watch-row.tsx';

const selectHeldIds = createSelector(
  ({ trading }: AppState) => trading.trading,
  (held): string[] =>
    Object.values(held)
      .filter(({ settled, matched, unmatched }) => !settled && matched.length + unmatched.length > 0)
      .map(({ marketId }) => marketId),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const keyOf = ({ marketId }: Market): string => marketId;

interface Props {
  /** The market that it was opened from, which can be pinned here. */
  from: string | undefined;
  Score: Score;
}

/** The markets that are held or pinned, soonest first. */
export function WatchScreen({ from, Score }: Props): ReactElement {
  const held = useAppSelector(selectHeldIds);
  const pinned = usePinnedIds();
  const known = useAppSelector(({ trading }) => trading.markets);
  const markets = useMemo(() => soonestFirst(unique([...held, ...pinned]), known), [held, pinned, known]);
  return (
    <Screen
      title="Watch list"
      subtitle="Figures before commission"
      testID="watch-screen"
      actions={from !== undefined && <PinButton marketId={from} testID="watch-pin" />}
    >
      {markets.length === 0 ? (
        <Empty
          glyph={Eye}
          title="Nothing to watch yet"
          detail="Markets that you have bets in show here, with those that you pin. Tap a market's title, then Pin."
          testID="watch-empty"
        />
      ) : (
        <List
          testID="watch-list"
          data={markets}
          keyExtractor={keyOf}
          renderItem={({ item }) => <WatchRow market={item} Score={Score} />}
        />
      )}
    </Screen>
  );
}
