import {
  type EventPosition,
  type Market,
  marketShape,
  positionOf,
  provisoOf,
  type Score,
  type ScoreProfit,
  type SettledMarket,
  scorelineGrid,
  settledByScore,
} from '@greenbook/domain';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactElement, useMemo, useState } from 'react';
import { partition, sumBy } from 'remeda';
import { useNavigator } from '../../state/routes.ts';
import { type AppState, useAppSelector } from '../../state/store.ts';
import { CashOutManySheet } from '../../trading/cash-out/cash-out-many-sheet.tsx';
import { useCloseQuotes } from '../../trading/cash-out/close-quote.ts';
import { useDesk } from '../../trading/desk.ts';
import { useMatched } from '../../trading/markets/use-market.ts';
import { selectOpenMarkets, selectPositionMarkets } from '../../trading/position/positions.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { withProviso } from '../../trading/position/proviso-words.ts';
import { useBook } from '../../trading/prices/use-book.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Block, Heading, Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ScoreGrid } from './score-grid.tsx';
import { useSettled } from './use-settled.ts';

const MAX_GOALS = 6;
const BASES = [
  { value: 'gross', label: 'Before commission' },
  { value: 'net', label: 'After commission' },
] as const;

function useEventMarkets(select: (state: AppState) => Market[], eventId: string): Market[] {
  const all = useAppSelector(select);
  return useMemo(() => all.filter((market) => market.event.id === eventId), [all, eventId]);
}

/** Profit by score moves with the bets alone, so prices never recompute it. */
function useGrids(markets: Market[], settled: SettledMarket[]): { total: ScoreProfit[][]; each: ScoreProfit[][][] } {
  const { feed, account } = useDesk();
  const held = useAppSelector(({ trading }) => trading.trading);
  return useMemo(() => {
    const positions = markets.map((market) => ({
      market,
      book: feed.book(market.marketId),
      orders: held[market.marketId]?.matched ?? [],
    }));
    const gridOf = (some: EventPosition[]): ScoreProfit[][] => scorelineGrid(some, MAX_GOALS, account.discountPercent);
    const banked = sumBy(settled, ({ profit }) => profit);
    const charged = sumBy(settled, ({ commission }) => commission);
    const total = gridOf(positions).map((row) =>
      row.map((cell) => ({
        ...cell,
        profit: cell.profit + banked,
        profitAfterCommission: cell.profitAfterCommission + banked - charged,
      })),
    );
    return { total, each: positions.map((position) => gridOf([position])) };
  }, [markets, settled, held, feed, account]);
}

function OtherPosition({ market }: { market: Market }): ReactElement {
  const { marketId } = market;
  const { format } = useDesk();
  const navigator = useNavigator();
  const bets = useMatched(marketId);
  const range = useBook(marketId, (book) => {
    const { worst, best } = positionOf(marketShape(market, book), bets);
    return `${format.profit(worst)} to ${format.profit(best)}, before commission`;
  });
  return (
    <Row
      title={market.name}
      detail={range}
      testID={`score-other-${marketId}`}
      onPress={() => navigator.navigate('Market', { marketId })}
    />
  );
}

function Scorelines({ markets }: { markets: Market[] }): ReactElement {
  const navigator = useNavigator();
  const [inGrid, others] = useMemo(() => partition(markets, settledByScore), [markets]);
  const { settled, failed } = useSettled(markets);
  const { total, each } = useGrids(inGrid, settled);
  const [score, setScore] = useState<Score>({ home: 0, away: 0 });
  const [basis, setBasis] = useState<'gross' | 'net'>('gross');
  const atScore = (grid: ScoreProfit[][] | undefined): number =>
    grid?.[score.home]?.[score.away]?.[basis === 'net' ? 'profitAfterCommission' : 'profit'] ?? 0;
  return (
    <>
      {inGrid.length > 0 && (
        <>
          <Block>
            <Segmented label="Figures" options={BASES} value={basis} onChange={setBasis} testID="score-basis" />
            <Text size="micro" color="muted">
              Matched bets, by the score after 90 minutes with the home team first.
            </Text>
          </Block>
          <ScoreGrid grid={total} net={basis === 'net'} chosen={score} onChoose={setScore} />
          <Row title={`If it ends ${score.home}-${score.away}`} testID="score-chosen">
            <Profit size="title" amount={atScore(total)} />
          </Row>
          <Heading>From each market</Heading>
          {inGrid.map(({ marketId, name }, i) => (
            <Row
              key={marketId}
              title={name}
              testID={`score-market-${marketId}`}
              onPress={() => navigator.navigate('Market', { marketId })}
            >
              <Profit amount={atScore(each[i])} />
            </Row>
          ))}
          {settled.map(({ marketId, marketName, profit, commission }) => (
            <Row key={marketId} title={marketName} detail="Settled" testID={`score-market-${marketId}`}>
              <Profit amount={basis === 'net' ? profit - commission : profit} />
            </Row>
          ))}
          {failed && <Notice tone="warning" message="Markets that have settled could not be read, and are left out." />}
        </>
      )}
      {others.length > 0 && <Heading>Not settled by the final score</Heading>}
      {others.map((market) => (
        <OtherPosition key={market.marketId} market={market} />
      ))}
    </>
  );
}

function EventCashOut({
  markets,
  disabled,
  onPress,
}: {
  markets: Market[];
  disabled: boolean;
  onPress(): void;
}): ReactElement {
  const { format } = useDesk();
  const profit = useCloseQuotes(markets, (quotes) => {
    const plans = quotes.flatMap(({ plan, reason }) =>
      plan && (reason === undefined || plan.status === 'flat') ? plan : [],
    );
    return plans.length === quotes.length ? sumBy(plans, (plan) => plan.profit) : undefined;
  });
  const provisos = useCloseQuotes(markets, (quotes) =>
    quotes
      .flatMap(({ plan }, i) => {
        const proviso = plan && provisoOf(plan.after);
        return proviso ? `${markets[i]?.name}: ${withProviso(plan.profit, proviso, format)}` : [];
      })
      .join('\n'),
  );
  const closed = provisos ? 'Closed' : 'Locked in';
  const figure = profit === undefined ? '' : ` ${format.profit(profit)}`;
  return (
    <Stack gap="xs">
      {provisos !== '' && (
        <Text size="small" color="muted" testID="event-provisos">
          {provisos}
        </Text>
      )}
      <Button
        tone="primary"
        label={`${disabled ? closed : 'Cash out event'}${figure}`}
        testID="cash-out-event"
        disabled={disabled}
        onPress={onPress}
      />
    </Stack>
  );
}

export function ScorelineScreen({ eventId, eventName }: { eventId: string; eventName: string }): ReactElement {
  const markets = useEventMarkets(selectPositionMarkets, eventId);
  const open = useEventMarkets(selectOpenMarkets, eventId);
  const recovering = useAppSelector(({ trading }) => trading.phase === 'recovering');
  const [confirming, setConfirming] = useState(false);
  const footer = markets.length > 0 && (
    <EventCashOut markets={markets} disabled={open.length === 0} onPress={() => setConfirming(true)} />
  );
  return (
    <Screen scroll title="Profit by final score" subtitle={eventName} testID="scoreline-screen" footer={footer}>
      {markets.length > 0 ? (
        <Scorelines markets={markets} />
      ) : recovering ? (
        <Loading label="Reading your positions" />
      ) : (
        <Empty
          glyph={Grid3x3}
          title="No matched bets on this match"
          detail="Match odds, goals, both teams to score, correct score and handicap bets add up here, score by score."
        />
      )}
      {confirming && (
        <CashOutManySheet title="Cash out the event" markets={open} onClose={() => setConfirming(false)} />
      )}
    </Screen>
  );
}
