import { marketPageUrl } from '@greenbook/betfair';
import { canDutch, type Market, type RunnerId, settledByScore } from '@greenbook/domain';
import Bell from 'lucide-react-native/icons/bell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import Shield from 'lucide-react-native/icons/shield';
import Split from 'lucide-react-native/icons/split';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { deviceChanged, type LadderColumn } from '../../../state/device.ts';
import { useNavigator } from '../../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { toastShown } from '../../../state/toasts.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { Heading, Row, SwitchRow } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useDefinition } from '../use-market-state.ts';

interface Props {
  market: Market;
  /** The runner on the ladder. The grid has none. */
  runner: RunnerId | undefined;
  onRunner(runner: RunnerId): void;
  onStopOrAlert(runner: RunnerId): void;
  onRules(): void;
  onClose(): void;
}

const COLUMNS: { column: LadderColumn; title: string; detail: string }[] = [
  { column: 'traded', title: 'Traded volume', detail: "At each price, beside the last minute's trail" },
  {
    column: 'hedge',
    title: 'Hedge column',
    detail: 'The profit from closing at each price, before commission. A tap bets at once.',
  },
  { column: 'queue', title: 'Place in the queue', detail: 'The estimated money ahead, under each of your bets' },
];

const SWITCHES = [
  { setting: 'compactLadder', testID: 'compact-ladder', title: 'Compact', detail: 'Lower rows, and more of them' },
  {
    setting: 'ladderFollows',
    testID: 'follow-market',
    title: 'Follow the market',
    detail: 'Recentres while no finger is on the screen',
  },
  { setting: 'leftHanded', testID: 'left-handed', title: 'Left-handed', detail: 'Mirrors the columns' },
] as const;

function LadderLayout(): ReactElement {
  const dispatch = useAppDispatch();
  const device = useAppSelector((state) => state.device);
  const chosen = device.ladderColumns;
  return (
    <>
      <Heading>Ladder</Heading>
      {SWITCHES.map(({ setting, ...row }) => (
        <SwitchRow
          key={setting}
          {...row}
          value={device[setting]}
          onChange={(on) => dispatch(deviceChanged({ [setting]: on }))}
        />
      ))}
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
    </>
  );
}

export function MarketMenu({ market, runner, onRunner, onStopOrAlert, onRules, onClose }: Props): ReactElement {
  const navigator = useNavigator();
  const { marketId, event } = market;
  const { book } = useDefinition(marketId);
  const { prices } = useDesk();
  const dispatch = useAppDispatch();
  const jurisdiction = useAppSelector(({ device }) => device.jurisdiction);
  const openOnBetfair = (): void => {
    onClose();
    Linking.openURL(marketPageUrl(jurisdiction, marketId)).catch(() =>
      dispatch(toastShown({ tone: 'bad', message: 'No browser could open the page.' })),
    );
  };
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
          <Row
            title="Stop or alert at a price"
            glyph={Shield}
            testID="set-stop-open"
            onPress={() => onStopOrAlert(runner)}
          />
        </>
      )}
      {prices === 'exchange' && (
        <Row
          title="This market on Betfair"
          glyph={ExternalLink}
          role="link"
          testID="open-betfair"
          onPress={openOnBetfair}
        />
      )}
      {runner && <LadderLayout />}
    </Sheet>
  );
}
