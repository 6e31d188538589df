import { canDutch, type Market, type RunnerId, settledByScore } from '@greenbook/domain';
import Bell from 'lucide-react-native/icons/bell';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import Split from 'lucide-react-native/icons/split';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { deviceChanged, type LadderColumn } from '../../../state/device.ts';
import { useNavigator } from '../../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { Heading, Row, SwitchRow } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useDefinition } from '../use-market-state.ts';

interface Props {
  market: Market;
  /** The runner on the ladder. The grid has none. */
  runner: RunnerId | undefined;
  onRunner(runner: RunnerId): void;
  onRules(): void;
  onClose(): void;
}

const COLUMNS: { column: LadderColumn; title: string; detail: string }[] = [
  { column: 'traded', title: 'Traded volume', detail: 'A bar and a figure at each price' },
  {
    column: 'hedge',
    title: 'Hedge column',
    detail: 'The profit from closing at each price, before commission. A tap bets at once.',
  },
  { column: 'queue', title: 'Place in the queue', detail: 'The estimated money ahead, under each of your bets' },
];

function LadderLayout(): ReactElement {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(({ device }) => device.ladderColumns);
  const leftHanded = useAppSelector(({ device }) => device.leftHanded);
  return (
    <>
      <Heading>Ladder</Heading>
      {COLUMNS.map(({ column, ...words }) => (
        <SwitchRow
          key={column}
          {...words}
          testID={`column-${column}`}
          value={chosen.includes(column)}
          onChange={(on) =>
            dispatch(
              deviceChanged({ ladderColumns: on ? [...chosen, column] : chosen.filter((each) => each !== column) }),
            )
          }
        />
      ))}
      <SwitchRow
        title="Left-handed"
        detail="Mirrors the columns"
        testID="left-handed"
        value={leftHanded}
        onChange={(on) => dispatch(deviceChanged({ leftHanded: on }))}
      />
    </>
  );
}

export function MarketMenu({ market, runner, onRunner, onRules, onClose }: Props): ReactElement {
  const navigator = useNavigator();
  const { marketId, event } = market;
  const { book } = useDefinition(marketId);
  return (
    <Sheet flush title={event.name} subtitle={market.name} testID="market-menu-sheet" onClose={onClose}>
      {book && canDutch({ market, book }) && (
        <Row
          title="Dutch / Book"
          glyph={Split}
          testID="open-dutch"
          onPress={() => {
            onClose();
            navigator.navigate('Dutch', { marketId });
          }}
        />
      )}
      {settledByScore(market) && (
        <Row
          title="Profit by score"
          glyph={Grid3x3}
          testID="open-scoreline"
          onPress={() => {
            onClose();
            navigator.navigate('Scoreline', { eventId: event.id, eventName: event.name });
          }}
        />
      )}
      {book && market.kind !== 'UNSUPPORTED' && (
        <Row title="Automatic cash-out and alerts" glyph={Bell} testID="open-rules" onPress={onRules} />
      )}
      <Row
        title="Strategies"
        glyph={Workflow}
        testID="market-strategies"
        onPress={() => {
          onClose();
          navigator.navigate('Strategies', { marketId });
        }}
      />
      {runner && (
        <>
          <Row
            title={`Bets and stops on ${runnerName(market, runner)}`}
            glyph={List}
            testID="open-runner"
            onPress={() => onRunner(runner)}
          />
          <LadderLayout />
        </>
      )}
    </Sheet>
  );
}
