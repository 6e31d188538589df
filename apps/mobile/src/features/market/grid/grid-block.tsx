import { findRunner, type Market, type Runner, type RunnerKey, runnerKey } from '@greenbook/domain';
import { memo, type ReactElement, useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { PictureView } from '../../../platform/picture-view';
import type { PictureHandle } from '../../../platform/picture-view-type.ts';
import { useOnScreen } from '../../../state/use-on-screen.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useTheme } from '../../../ui/theme.ts';
import { usePainter } from '../painting/use-painter.ts';
import type { RunnerResult } from '../runner-results.ts';
import type { Ticket } from '../ticket.ts';
import { useDefinition } from '../use-market-state.ts';
import { GridCanvas } from './grid-canvas.ts';
import type { GridLayout } from './grid-layout.ts';
import { GridRow } from './grid-row.tsx';
import { useGridStyles } from './grid-styles.ts';

interface Props {
  market: Market;
  runners: Runner[];
  layout: GridLayout;
  results: Map<RunnerKey, RunnerResult>;
  canBet: boolean;
  grey: boolean;
  onTicket(ticket: Ticket): void;
  onLadder(runner: Runner): void;
}

/** Some rows over one picture. The picture scrolls with them, so that no price can lag behind its runner's name. */
export const GridBlock = memo(function GridBlock({ runners, results, grey, ...shared }: Props): ReactElement {
  const { market, layout } = shared;
  const styles = useGridStyles();
  const desk = useDesk();
  const { colors } = useTheme();
  const onScreen = useOnScreen();
  const { book } = useDefinition(market.marketId);
  const canvas = useMemo(() => new GridCanvas(desk, market, runners), [desk, market, runners]);
  const view = useRef<PictureHandle>(null);
  const paint = usePainter(view);
  useLayoutEffect(
    () => (paint && onScreen ? canvas.start(paint, { ...layout, colors, grey }) : undefined),
    [canvas, paint, onScreen, layout, colors, grey],
  );
  return (
    <View style={styles.block}>
      <PictureView ref={view} />
      {runners.map((runner, row) => {
        const key = runnerKey(runner);
        return (
          <GridRow
            key={key}
            {...{ ...shared, canvas, runner, row }}
            canBet={shared.canBet && paint !== undefined}
            status={book && findRunner(book, runner)?.status}
            ifWins={results.get(key)?.ifWins}
            ifLoses={results.get(key)?.ifLoses}
            ifPlaced={results.get(key)?.ifPlaced}
          />
        );
      })}
    </View>
  );
});
