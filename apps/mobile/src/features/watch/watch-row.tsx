import { bestPrice, eventTitle, findRunner, type Market, type RunnerId, SIDES, SPORT } from '@greenbook/domain';
import { type ComponentType, memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { pick } from 'remeda';
import { formatDuration } from '../../state/format.ts';
import { goToMarket, useNavigator } from '../../state/routes.ts';
import { HeldFigure } from '../../trading/cash-out/held-figure.tsx';
import { useDesk } from '../../trading/desk.ts';
import { myRunner } from '../../trading/markets/my-runner.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { useMarketTrading } from '../../trading/markets/use-market.ts';
import { Move } from '../../trading/price-history/move.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { useTimeOfDay } from '../../trading/use-time-of-day.ts';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text, type TextProps } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';

/** A match's score and minute, or `otherwise` where there is none. */
export type Score = ComponentType<{ market: Market; otherwise: ReactElement }>;

const SOON_MS = 2 * 60_000;

const styles = StyleSheet.create({
  row: { gap: space.s, paddingHorizontal: space.m },
  whole: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
  // From the top, so that the prices hold still as a move comes and goes.
  prices: { minWidth: 72, alignSelf: 'flex-start' },
  figure: { minWidth: 62 },
});

function Line(props: TextProps): ReactElement {
  return <Text size="small" numberOfLines={1} maxFontSizeMultiplier={MOST_IN_CONTROL} {...props} />;
}

function State(props: TextProps): ReactElement {
  return <Line size="micro" strong style={styles.whole} {...props} />;
}

function Countdown({ market, offAt }: { market: Market; offAt: number }): ReactElement {
  const { replay } = useDesk();
  const now = useTimeOfDay(1000);
  const left = replay?.position(market.marketId).msToOff ?? offAt - now;
  return <State color={left < SOON_MS ? 'warning' : 'muted'}>{left > 0 ? formatDuration(left) : 'Due'}</State>;
}

function Clock({ market, Score }: { market: Market; Score: Score }): ReactElement {
  const { status, inPlay, offAt } = useBook(market.marketId, (book) => ({
    status: book?.status,
    inPlay: book?.inPlay,
    offAt: book?.startTime ?? market.startTime,
  }));
  if (status === 'SUSPENDED') return <State color="warning">Suspended</State>;
  if (status === 'CLOSED') return <State color="muted">Closed</State>;
  if (!inPlay) return <Countdown market={market} offAt={offAt} />;
  const plain = <State color="accent">In play</State>;
  return market.sportId === SPORT.soccer ? <Score market={market} otherwise={plain} /> : plain;
}

function RunnerPrices({ market, runner }: { market: Market; runner: RunnerId }): ReactElement {
  const { format } = useDesk();
  const { back, lay, grey } = useBook(market.marketId, (book, stale) => {
    const live = book && findRunner(book, runner);
    const [back, lay] = SIDES.map((side) => {
      const price = live && bestPrice(live, side);
      return price === undefined ? '–' : format.price(price, market.kind);
    });
    return { back, lay, grey: stale || book?.status !== 'OPEN' };
  });
  return (
    <Stack align="flex-end" style={styles.prices}>
      <Line strong aria-label={`Back ${back}, lay ${lay}`} testID={`watch-prices-${market.marketId}`}>
        <Line strong color={grey ? 'muted' : 'backText'}>
          {back}
        </Line>{' '}
        <Line strong color={grey ? 'muted' : 'layText'}>
          {lay}
        </Line>
      </Line>
      <Move market={market} runner={runner} testID={`watch-move-${market.marketId}`} />
    </Stack>
  );
}

export const WatchRow = memo(function WatchRow({ market, Score }: { market: Market; Score: Score }): ReactElement {
  const { marketId } = market;
  const desk = useDesk();
  const { format } = desk;
  const navigator = useNavigator();
  const { protection, unmatched, matched } = useMarketTrading(marketId) ?? {};
  const priced = useBook(marketId, (book) => book !== undefined);
  // Chosen again only as the bets change, or a new favourite would take the row from under a finger.
  const runner = useMemo(() => {
    const mine = priced || matched || unmatched ? myRunner(desk, market) : undefined;
    return mine && pick(mine, ['selectionId', 'handicap']);
  }, [desk, market, priced, matched, unmatched]);
  const unguarded = protection === 'unguarded';
  const waiting = unmatched?.length ?? 0;
  return (
    <Tap
      testID={`watch-row-${marketId}`}
      style={[useRowStyles().row, styles.row]}
      onPress={() => goToMarket(navigator, { marketId, runner })}
    >
      <Stack grow>
        <Line strong>{eventTitle(market, format)}</Line>
        <Stack row gap="xs">
          <Clock market={market} Score={Score} />
          <Line color="muted" style={styles.shrinks}>
            {runner ? `${runnerName(market, runner)} · ${market.name}` : market.name}
          </Line>
        </Stack>
      </Stack>
      {runner && <RunnerPrices market={market} runner={runner} />}
      <Stack align="flex-end" style={styles.figure}>
        <HeldFigure marketId={marketId} size="small" testID={`watch-figure-${marketId}`} />
        <Line size="micro" color={unguarded ? 'warning' : 'muted'}>
          {unguarded ? 'Unguarded' : waiting > 0 ? `${waiting} waiting` : ' '}
        </Line>
      </Stack>
    </Tap>
  );
});
