import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { tick } from '../../platform/haptics';
import { useAppSelector } from '../../state/store.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../../trading/desk.ts';
import { StartingPriceRow } from '../../trading/position/starting-price-row.tsx';
import { useSend } from '../../trading/use-send.ts';
import { Button } from '../../ui/button.tsx';
import { List } from '../../ui/list.tsx';
import { Heading } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { FinishedRow } from './finished-row.tsx';
import { MarketRow } from './market-row.tsx';
import { OpenRow } from './open-row.tsx';
import { type UnmatchedList, type UnmatchedRow, unmatchedList } from './rows.ts';

/** Out of sight the list keeps its last rows, so that trading on a ladder does not rebuild it. */
function useList(): UnmatchedList {
  const onScreen = useOnScreen();
  const same = (a: unknown, b: unknown): boolean => !onScreen || a === b;
  const held = useAppSelector(({ trading }) => trading.trading, same);
  const markets = useAppSelector(({ trading }) => trading.markets, same);
  return useMemo(() => unmatchedList(held, markets), [held, markets]);
}

function NoBets(): ReactElement {
  const phase = useAppSelector(({ trading }) => trading.phase);
  if (phase === 'recovering') return <Loading label="Reading your bets" />;
  const detail =
    phase === 'offline'
      ? 'None when you were last online.'
      : 'A bet that is waiting for its price shows here, whichever app placed it.';
  return <Empty glyph={Hourglass} title="No unmatched bets" detail={detail} testID="unmatched-empty" />;
}

export function UnmatchedScreen(): ReactElement {
  const { format } = useDesk();
  const send = useSend();
  const { rows, openCount } = useList();
  const [editing, setEditing] = useState<string>();

  const renderItem = useCallback(
    ({ item }: { item: UnmatchedRow }): ReactElement => {
      switch (item.type) {
        case 'market':
          return <MarketRow marketId={item.marketId} count={item.count} />;
        case 'open':
          return <OpenRow bet={item.bet} editing={item.bet.id === editing} onEdit={setEditing} />;
        case 'awaitingSp':
          return <StartingPriceRow bet={item.bet} />;
        case 'finished':
          return <FinishedRow bet={item.bet} />;
        case 'finishedHeading':
          return <Heading>Finished</Heading>;
        case 'none':
          return <NoBets />;
      }
    },
    [editing],
  );
  const cancelAll = (): void => {
    tick();
    void send({ type: 'cancel', scope: 'account' });
  };

  const footer = openCount > 0 && (
    <Button
      tone="danger"
      label={`Cancel all (${format.count(openCount)})`}
      testID="unmatched-cancel-all"
      onPress={cancelAll}
    />
  );
  return (
    <Screen tab title="Unmatched" testID="unmatched-screen" footer={footer}>
      {rows.length === 0 ? (
        <NoBets />
      ) : (
        <List
          // With nothing left open the list starts again from the top, which says so.
          key={openCount === 0 ? 'finished' : 'open'}
          testID="unmatched-list"
          data={rows}
          opened={rows.find((row) => row.type === 'open' && row.bet.id === editing)?.key}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={renderItem}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        />
      )}
    </Screen>
  );
}
