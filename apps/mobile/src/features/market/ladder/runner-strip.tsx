import { bestPrice, type Market, type MarketBook, type Money, type Price, runnerKey } from '@greenbook/domain';
import { type ComponentRef, memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isShallowEqual } from 'remeda';
import { useDesk } from '../../../state/desk.ts';
import { useBets } from '../../../state/use-market.ts';
import { profitColor } from '../../../ui/profit.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { makeStyles, space, TARGET } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';
import { RunnerLabel } from '../runner-label.tsx';
import { runnerResults } from '../runner-results.ts';
import { statusWord } from '../runner-status.ts';
import { runnerTag } from '../ticket.ts';
import { useGlance } from '../use-glance.ts';
import { usePosition } from '../use-market-state.ts';

interface Props {
  market: Market;
  /** The indexes of the runners on the ladders. */
  shown: number[];
  vertical: boolean;
  /** `hold` asks for the second ladder. */
  onChoose(index: number, hold: boolean): void;
}

const TAB_WIDTH = 104;

const useStyles = makeStyles((colors) => ({
  across: { flexGrow: 0, height: TARGET, backgroundColor: colors.surface },
  down: { flex: 1, backgroundColor: colors.surface },
  tabs: { flexGrow: 1 },
  tab: {
    height: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderBottomWidth: 2,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  sized: { flexGrow: 1, width: TAB_WIDTH },
  chosen: { backgroundColor: colors.accentSoft, borderBottomColor: colors.accent },
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  profit: { flexShrink: 1 },
}));

interface TabProps extends Pick<Props, 'market' | 'vertical' | 'onChoose'> {
  index: number;
  chosen: boolean;
  /** The best back price, or a word for a runner that has stopped trading. */
  quote: Price | string;
  profit: Money | undefined;
}

const RunnerTab = memo(function RunnerTab({ market, index, chosen, quote, profit, vertical, onChoose }: TabProps) {
  const styles = useStyles();
  const { format } = useDesk();
  const runner = market.runners[index];
  if (!runner) return null;
  return (
    <Tap
      role="tab"
      aria-selected={chosen}
      testID={`runner-${runnerTag(runner)}`}
      style={[styles.tab, !vertical && styles.sized, chosen && styles.chosen]}
      onPress={() => onChoose(index, false)}
      onLongPress={() => onChoose(index, true)}
    >
      <RunnerLabel market={market} runner={runner} strong={chosen} />
      <View style={styles.figures}>
        <Caption color="muted">{typeof quote === 'string' ? quote : format.price(quote, market.kind)}</Caption>
        {profit !== undefined && (
          <Caption strong color={profitColor(profit)} style={styles.profit} testID={`profit-${runnerTag(runner)}`}>
            {format.profit(profit)}
          </Caption>
        )}
      </View>
    </Tap>
  );
});

function quotesOf(keys: string[], book: MarketBook | undefined): TabProps['quote'][] {
  return keys.map((key, index) => {
    const listed = book?.runners[index];
    const runner = listed?.key === key ? listed : book?.runners.find((each) => each.key === key);
    return (runner && (statusWord(runner.status) ?? bestPrice(runner, 'BACK') ?? runner.lastTraded)) ?? '–';
  });
}

/** Every runner's price and profit, to watch them move and to jump between them. */
export const RunnerStrip = memo(function RunnerStrip({ market, shown, vertical, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const keys = useMemo(() => market.runners.map(runnerKey), [market]);
  const quotes = useGlance(market.marketId, (book) => quotesOf(keys, book), isShallowEqual);
  const [position, bets] = [usePosition(market), useBets(market.marketId)];
  const results = useMemo(() => runnerResults(market, position, bets), [market, position, bets]);

  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const [length, setLength] = useState(0);
  const [first = 0] = shown;
  useEffect(() => {
    const offset = Math.max(0, (first + 0.5) * (vertical ? TARGET : TAB_WIDTH) - length / 2);
    list.current?.scrollTo({ [vertical ? 'y' : 'x']: offset, animated: false });
  }, [first, length, vertical]);

  return (
    <ScrollView
      ref={list}
      role="tablist"
      aria-label="Runners"
      horizontal={!vertical}
      showsHorizontalScrollIndicator={false}
      style={vertical ? styles.down : styles.across}
      contentContainerStyle={styles.tabs}
      onLayout={({ nativeEvent: { layout } }) => setLength(vertical ? layout.height : layout.width)}
    >
      {keys.map((key, index) => (
        <RunnerTab
          key={key}
          {...{ market, index, vertical, onChoose }}
          chosen={shown.includes(index)}
          quote={quotes[index] ?? ''}
          profit={results.get(key)?.ifWins}
        />
      ))}
    </ScrollView>
  );
});
