import { eventTitle, type Market, type Price, type RunnerId, sameRunner } from '@greenbook/domain';
import CircleOff from 'lucide-react-native/icons/circle-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { deviceChanged } from '../../state/device.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { heldRunner, myRunner, runnerViewed } from '../../trading/markets/my-runner.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { useRunnerOrder } from '../../trading/markets/use-runner-order.ts';
import { Screen } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { HeaderActions } from './bar/header-actions.tsx';
import { MarketMenu } from './bar/market-menu.tsx';
import { StatusLine } from './bar/status-line.tsx';
import { TopBar } from './bar/top-bar.tsx';
import { Grid } from './grid/grid.tsx';
import { LadderView } from './ladder/ladder-view.tsx';
import { useLadderLayout } from './ladder/use-ladder-layout.ts';
import { RulesSheet } from './rules/rules-sheet.tsx';
import { RunnerSheet } from './runner/runner-sheet.tsx';
import { Slip } from './slip/slip.tsx';
import { StopOrAlertSheet } from './stop-or-alert-sheet.tsx';
import type { Ticket } from './ticket.ts';
import { useDefinition } from './use-market-state.ts';
import { ViewLayer } from './view-layer.tsx';

interface Props {
  market: Market;
  /** Opens that runner's ladder. */
  runner: RunnerId | undefined;
  score: ReactElement | null;
  related: ReactElement;
}

type OpenSheet =
  | { name: 'stopOrAlert'; runner: RunnerId; price?: Price }
  | { name: 'slip'; ticket: Ticket }
  | { name: 'runner'; runner: RunnerId }
  | { name: 'menu' | 'rules' };

function idOf({ selectionId, handicap }: RunnerId): RunnerId {
  return { selectionId, handicap };
}

function NoPrices(): ReactElement {
  const offline = useAppSelector(({ trading }) => trading.phase === 'offline');
  if (!offline) return <Loading label="Waiting for prices" />;
  return <Empty glyph={WifiOff} title="No prices while offline" detail="They will appear when the signal returns." />;
}

export function MarketScreen({ market: listing, runner: asked, score, related }: Props): ReactElement {
  const desk = useDesk();
  const { format } = desk;
  const { book } = useDefinition(listing.marketId);
  const market = useRunnerOrder(listing, book);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const usualView = useAppSelector(({ device }) => device.marketView);
  const [view, setView] = useState(asked || market.kind === 'LINE' ? 'ladder' : usualView);
  const [sheet, setSheet] = useState<OpenSheet>();

  const [runner, setRunner] = useState<RunnerId>();
  if (runner === undefined && book) {
    const first = market.runners.find((each) => asked && sameRunner(each, asked)) ?? myRunner(desk, market);
    if (first) setRunner(idOf(first));
  }
  const index = market.runners.findIndex((each) => runner && sameRunner(each, runner));
  const setIndex = useCallback((at: number) => setRunner(idOf(market.runners[at] as RunnerId)), [market]);
  useEffect(() => {
    if (view === 'ladder' && runner) runnerViewed(desk, market.marketId, runner);
  }, [desk, market.marketId, view, runner]);

  const close = useCallback(() => setSheet(undefined), []);
  const openSlip = useCallback((ticket: Ticket) => setSheet({ name: 'slip', ticket }), []);
  const openRunner = useCallback((chosen: RunnerId) => setSheet({ name: 'runner', runner: chosen }), []);
  const openStopOrAlert = useCallback(
    (chosen: RunnerId, price?: Price) => setSheet({ name: 'stopOrAlert', runner: chosen, price }),
    [],
  );
  const guard = useCallback(() => {
    const { matched = [] } = desk.engine.state().trading[market.marketId] ?? {};
    const shown = view === 'ladder' ? matched.filter((bet) => runner && sameRunner(bet, runner)) : [];
    const held = heldRunner(market, shown) ?? heldRunner(market, matched) ?? runner;
    if (held) openStopOrAlert(idOf(held));
  }, [desk, market, view, runner, openStopOrAlert]);
  const openRules = useCallback(() => setSheet({ name: 'rules' }), []);
  const openLadder = useCallback((chosen: RunnerId) => {
    setRunner(idOf(chosen));
    setView('ladder');
  }, []);
  const openMenu = useCallback(() => setSheet({ name: 'menu' }), []);
  const changeView = useCallback(
    (marketView: typeof view): void => {
      // A bet on the grid may have made another runner the one held.
      const mine = marketView === 'ladder' ? myRunner(desk, market) : undefined;
      if (mine) setRunner(idOf(mine));
      setView(marketView);
      if (market.kind !== 'LINE') dispatch(deviceChanged({ marketView }));
    },
    [desk, market, dispatch],
  );

  // The strip may have room for only the start of the runner's name.
  const onLadder = view === 'ladder' && runner !== undefined && market.runners.length > 3;
  const bars = useMemo(
    () => (
      <>
        <TopBar market={market} related={related} onRules={openRules} />
        <StatusLine market={market} score={score} onUnguarded={guard} />
      </>
    ),
    [market, related, score, openRules, guard],
  );
  const showsLadder = view === 'ladder' && index >= 0;
  const { sideways } = useLadderLayout();
  const barsAside = sideways && showsLadder;
  const body = (): ReactElement => {
    if (!runner && !book) return <NoPrices />;
    if (!runner) return <Empty glyph={CircleOff} title="This market has no runners yet" />;
    return (
      <Stack grow>
        <ViewLayer shown={!showsLadder}>
          <Grid market={market} openAt={runner} onTicket={openSlip} onLadder={openLadder} />
        </ViewLayer>
        {index >= 0 && (
          <ViewLayer shown={showsLadder}>
            <LadderView
              {...{ market, index }}
              bars={barsAside ? bars : null}
              onIndex={setIndex}
              onTicket={openSlip}
              onDetails={openRunner}
              onHold={openStopOrAlert}
            />
          </ViewLayer>
        )}
      </Stack>
    );
  };
  return (
    <Screen
      title={eventTitle(market, format)}
      subtitle={onLadder ? `${runnerName(market, runner)} · ${market.name}` : market.name}
      onTitle={{ label: 'Opens the watch list', press: () => navigator.navigate('Watch', { from: market.marketId }) }}
      testID="market"
      actions={<HeaderActions {...{ market, runner, view }} onView={changeView} onMenu={openMenu} />}
    >
      {!barsAside && bars}
      {body()}
      {sheet?.name === 'slip' && <Slip market={market} ticket={sheet.ticket} onClose={close} />}
      {sheet?.name === 'runner' && <RunnerSheet market={market} runner={sheet.runner} onClose={close} />}
      {sheet?.name === 'stopOrAlert' && (
        <StopOrAlertSheet market={market} runner={sheet.runner} price={sheet.price} onClose={close} />
      )}
      {sheet?.name === 'rules' && runner && <RulesSheet market={market} runner={runner} onClose={close} />}
      {sheet?.name === 'menu' && (
        <MarketMenu
          market={market}
          runner={view === 'ladder' ? runner : undefined}
          onRunner={openRunner}
          onStopOrAlert={openStopOrAlert}
          onRules={openRules}
          onClose={close}
        />
      )}
    </Screen>
  );
}
