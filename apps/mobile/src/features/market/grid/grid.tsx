import { type Market, type Runner, type RunnerId, runnerKey, sameRunner } from '@greenbook/domain';
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { chunk } from 'remeda';
import { sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useMarketTerms } from '../../../trading/markets/market-terms.ts';
import { useMatched } from '../../../trading/markets/use-market.ts';
import { useGlance } from '../../../trading/prices/use-book.ts';
import { useRoom } from '../../../ui/use-room.ts';
import { Caption, SIDE_INK } from '../caption.tsx';
import { ProfitBands } from '../profit-bands.tsx';
import { runnerResults } from '../runner-results.ts';
import type { Ticket } from '../ticket.ts';
import { useBookPercents } from '../use-book-percents.ts';
import { useMarketState, usePosition } from '../use-market-state.ts';
import { GridBlock } from './grid-block.tsx';
import { type GridLayout, gridLayout } from './grid-layout.ts';
import { GridScroller, ROWS_A_BLOCK } from './grid-scroller.tsx';
import { useGridStyles } from './grid-styles.ts';

interface Props {
  market: Market;
  /** The runner that must be in view as the grid comes into sight. */
  openAt: RunnerId;
  onTicket(ticket: Ticket): void;
  onLadder(runner: RunnerId): void;
}

/** Rows left showing above the one that the grid opens at. */
const ROWS_ABOVE = 2;
/** The bars above the grid. */
const BARS_HEIGHT = 210;

function Heads({ market, layout: { nameAbove, cells } }: { market: Market; layout: GridLayout }): ReactElement {
  const styles = useGridStyles();
  const { format } = useDesk();
  const matched = useGlance(market.marketId, (book) =>
    book?.totalMatched ? `Matched ${format.size(book.totalMatched)}` : '',
  );
  const percents = useBookPercents(market);
  const side = [styles.head, nameAbove ? styles.grows : { width: 3 * cells.width }];
  return (
    <View style={styles.heads}>
      <Caption color="muted" style={nameAbove ? styles.corner : styles.grows}>
        {nameAbove && percents.BACK !== '' ? matched.replace('Matched ', format.symbol) : matched}
      </Caption>
      <Caption color="muted" align="right" style={side} testID="book-back">
        {`${percents.BACK}  `}
        <Caption strong color={SIDE_INK.BACK}>
          {sideName('BACK', market.kind)}
        </Caption>
      </Caption>
      <Caption color="muted" style={side} testID="book-lay">
        <Caption strong color={SIDE_INK.LAY}>
          {sideName('LAY', market.kind)}
        </Caption>
        {`  ${percents.LAY}`}
      </Caption>
    </View>
  );
}

function Footnote({ market, held }: { market: Market; held: boolean }): ReactElement | null {
  const styles = useGridStyles();
  const notes = [useMarketTerms(market), held && 'Profits are from matched bets, before commission.'].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Caption color="muted" numberOfLines={0} style={styles.footnote} testID="grid-footnote">
      {notes.join(' ')}
    </Caption>
  );
}

/** It renders for the trader's own bets and the market's state, never for a price. */
export const Grid = memo(function Grid({ market, openAt, onTicket, onLadder }: Props): ReactElement {
  const styles = useGridStyles();
  const { width, height } = useRoom();
  const layout = useMemo(() => gridLayout(width), [width]);
  const blocks = useMemo(() => chunk(market.runners, ROWS_A_BLOCK), [market]);
  const row = market.runners.findIndex((runner) => sameRunner(runner, openAt));
  const firstRow = (row + 1) * layout.rowHeight > height - BARS_HEIGHT ? Math.max(0, row - ROWS_ABOVE) : 0;
  const { canBet, grey } = useMarketState(market);
  const [position, bets] = [usePosition(market), useMatched(market.marketId)];
  const results = useMemo(() => runnerResults(market, position, bets), [market, position, bets]);
  const renderItem = useCallback(
    ({ item }: { item: Runner[] }) => (
      <GridBlock runners={item} {...{ market, layout, results, canBet, grey, onTicket, onLadder }} />
    ),
    [market, layout, results, canBet, grey, onTicket, onLadder],
  );
  return (
    <View style={styles.grows} testID="grid">
      <Heads market={market} layout={layout} />
      <GridScroller
        {...{ blocks, renderItem, firstRow }}
        runner={runnerKey(openAt)}
        rowHeight={layout.rowHeight}
        footer={<Footnote market={market} held={results.size > 0} />}
      />
      {position && 'bands' in position && <ProfitBands market={market} position={position} />}
    </View>
  );
});
