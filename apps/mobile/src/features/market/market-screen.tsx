import { eventTitle, type Market, type RunnerId, sameRunner } from '@greenbook/domain';
import CircleOff from 'lucide-react-native/icons/circle-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback, useState } from 'react';
import { deviceChanged } from '../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { Screen } from '../../ui/screen.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { HeaderActions } from './bar/header-actions.tsx';
import { MarketMenu } from './bar/market-menu.tsx';
import { StatusLine } from './bar/status-line.tsx';
import { TopBar } from './bar/top-bar.tsx';
import { Grid } from './grid/grid.tsx';
import { LadderView } from './ladder/ladder-view.tsx';
import { openingRunner } from './opening-runner.ts';
import { RulesSheet } from './rules/rules-sheet.tsx';
import { RunnerSheet } from './runner/runner-sheet.tsx';
import { BetSlip } from './slip/bet-slip.tsx';
import type { Ticket } from './ticket.ts';
import { useDefinition } from './use-market-state.ts';

interface Props {
  market: Market;
  /** Opens that runner's ladder. */
  runner: RunnerId | undefined;
  score: ReactElement | null;
  related: ReactElement;
}

type OpenSheet = { name: 'slip'; ticket: Ticket } | { name: 'runner'; runner: RunnerId } | { name: 'menu' | 'rules' };

function NoPrices(): ReactElement {
  const offline = useAppSelector(({ trading }) => trading.phase === 'offline');
  if (!offline) return <Loading label="Waiting for prices" />;
  return <Empty glyph={WifiOff} title="No prices while offline" detail="They will appear when the signal returns." />;
}

export function MarketScreen({ market, runner: asked, score, related }: Props): ReactElement {
  const { format } = useDesk();
  const dispatch = useAppDispatch();
  const usualView = useAppSelector(({ device }) => device.marketView);
  const [view, setView] = useState(asked || market.kind === 'LINE' ? 'ladder' : usualView);
  const [sheet, setSheet] = useState<OpenSheet>();

  const { book } = useDefinition(market.marketId);
  const [index, setIndex] = useState<number>();
  if (index === undefined && book) {
    const askedAt = market.runners.findIndex((runner) => asked && sameRunner(runner, asked));
    setIndex(askedAt < 0 ? openingRunner(market, book) : askedAt);
  }
  const listed = index === undefined ? undefined : market.runners[index];
  const runner = listed && { selectionId: listed.selectionId, handicap: listed.handicap };

  const close = useCallback(() => setSheet(undefined), []);
  const openSlip = useCallback((ticket: Ticket) => setSheet({ name: 'slip', ticket }), []);
  const openRunner = useCallback((chosen: RunnerId) => setSheet({ name: 'runner', runner: chosen }), []);
  const openRules = useCallback(() => setSheet({ name: 'rules' }), []);
  const openLadder = useCallback((at: number) => {
    setIndex(at);
    setView('ladder');
  }, []);
  const changeView = (marketView: typeof view): void => {
    setView(marketView);
    if (market.kind !== 'LINE') dispatch(deviceChanged({ marketView }));
  };

  // The strip may have room for only the start of the runner's name.
  const onLadder = view === 'ladder' && runner !== undefined && market.runners.length > 3;
  const bars = (
    <>
      <TopBar market={market} related={related} onRules={openRules} />
      <StatusLine market={market} score={score} />
    </>
  );
  const body = (): ReactElement => {
    if (index === undefined) return <NoPrices />;
    if (!runner) return <Empty glyph={CircleOff} title="This market has no runners yet" />;
    return <Grid market={market} openAt={index} onTicket={openSlip} onLadder={openLadder} />;
  };
  return (
    <Screen
      title={eventTitle(market, format)}
      subtitle={onLadder ? `${runnerName(market, runner)} · ${market.name}` : market.name}
      testID="market"
      actions={
        <HeaderActions {...{ market, runner, view }} onView={changeView} onMenu={() => setSheet({ name: 'menu' })} />
      }
    >
      {view === 'ladder' && index !== undefined && runner ? (
        <LadderView {...{ market, index, bars }} onIndex={setIndex} onTicket={openSlip} onDetails={openRunner} />
      ) : (
        <>
          {bars}
          {body()}
        </>
      )}
      {sheet?.name === 'slip' && <BetSlip market={market} ticket={sheet.ticket} onClose={close} />}
      {sheet?.name === 'runner' && <RunnerSheet market={market} runner={sheet.runner} onClose={close} />}
      {sheet?.name === 'rules' && runner && <RulesSheet market={market} runner={runner} onClose={close} />}
      {sheet?.name === 'menu' && (
        <MarketMenu
          market={market}
          runner={view === 'ladder' ? runner : undefined}
          onRunner={openRunner}
          onRules={openRules}
          onClose={close}
        />
      )}
    </Screen>
  );
}
