import { type Market, type Runner, runnerKey } from '@greenbook/domain';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useBets } from '../../../trading/markets/use-market.ts';
import { Caption, SIDE_INK } from '../caption.tsx';
import { ProfitBands } from '../profit-bands.tsx';
import { runnerResults } from '../runner-results.ts';
import type { Ticket } from '../ticket.ts';
import { useGlance } from '../use-glance.ts';
import { useMarketState, usePosition } from '../use-market-state.ts';
import { GridRow } from './grid-row.tsx';
import { cellWidthFor, useGridStyles } from './grid-styles.ts';

interface Props {
  market: Market;
  /** The runner that must be in view at first. */
  openAt: number;
  onTicket(ticket: Ticket): void;
  onLadder(index: number): void;
}

/** Rows left showing above the one that the grid opens at. */
const ROWS_ABOVE = 2;

function Matched({ marketId }: { marketId: string }): string {
  const { format } = useDesk();
  return useGlance(marketId, (book) => (book?.totalMatched ? `Matched ${format.size(book.totalMatched)}` : ''));
}

function Heads({ market, cellWidth }: { market: Market; cellWidth: number | undefined }): ReactElement {
  const styles = useGridStyles();
  const side = cellWidth === undefined ? styles.grows : { width: 3 * cellWidth };
  return (
    <View style={styles.heads}>
      <Caption color="muted" style={cellWidth === undefined ? styles.corner : styles.grows}>
        <Matched marketId={market.marketId} />
      </Caption>
      <Caption strong align="right" color={SIDE_INK.BACK} style={[styles.head, side]}>
        {sideName('BACK', market.kind)}
      </Caption>
      <Caption strong color={SIDE_INK.LAY} style={[styles.head, side]}>
        {sideName('LAY', market.kind)}
      </Caption>
    </View>
  );
}

function Footnote(): ReactElement {
  return (
    <Caption color="muted" style={useGridStyles().footnote}>
      Profits are from matched bets, before commission.
    </Caption>
  );
}

/** Each row reads its own runner, so one runner's change renders one row. */
export const Grid = memo(function Grid({ market, openAt, onTicket, onLadder }: Props): ReactElement {
  const styles = useGridStyles();
  const cellWidth = cellWidthFor(useWindowDimensions().width);
  const { canBet, grey } = useMarketState(market);
  const [position, bets] = [usePosition(market), useBets(market.marketId)];
  const results = useMemo(() => runnerResults(market, position, bets), [market, position, bets]);
  const renderItem = useCallback(
    ({ item, index }: { item: Runner; index: number }) => {
      const result = results.get(runnerKey(item));
      return (
        <GridRow
          {...{ market, index, cellWidth, canBet, grey, onTicket, onLadder }}
          runner={item}
          ifWins={result?.ifWins}
          ifLoses={result?.ifLoses}
        />
      );
    },
    [market, results, cellWidth, canBet, grey, onTicket, onLadder],
  );
  return (
    <View style={styles.grows} testID="grid">
      <Heads market={market} cellWidth={cellWidth} />
      <FlashList
        data={market.runners}
        keyExtractor={runnerKey}
        renderItem={renderItem}
        ListFooterComponent={results.size > 0 ? Footnote : undefined}
        initialScrollIndex={openAt > ROWS_ABOVE ? openAt - ROWS_ABOVE : undefined}
      />
      {position && 'bands' in position && <ProfitBands market={market} position={position} />}
    </View>
  );
});
