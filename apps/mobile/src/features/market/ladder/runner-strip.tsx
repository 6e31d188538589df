import {
  bestPrice,
  isRace,
  type Market,
  type MarketBook,
  type Money,
  type Price,
  type RunnerId,
  runnerKey,
} from '@greenbook/domain';
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type DimensionValue, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { isShallowEqual } from 'remeda';
import { useDesk } from '../../../trading/desk.ts';
import { useMatched } from '../../../trading/markets/use-market.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { shortProfit } from '../../../trading/position/short-profit.ts';
import { Move } from '../../../trading/price-history/move.tsx';
import { useGlance } from '../../../trading/prices/use-book.ts';
import { Tap } from '../../../ui/tap.tsx';
import { makeStyles, space, TARGET } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';
import { RunnerLabel } from '../runner-label.tsx';
import { runnerResults } from '../runner-results.ts';
import { statusWord } from '../runner-status.ts';
import { runnerTag } from '../ticket.ts';
import { usePosition } from '../use-market-state.ts';
import { type StripRoom, stripColumns, WIDE_TAB } from './strip-layout.ts';

interface Props {
  market: Market;
  /** The indexes of the runners on the ladders. */
  shown: number[];
  room: StripRoom;
  /** `hold` asks for the second ladder. */
  onChoose(index: number, hold: boolean): void;
}

const TAB_WIDTH = { wide: 104, narrow: 60 };

const useStyles = makeStyles((colors) => ({
  across: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface },
  down: { flex: 1, backgroundColor: colors.surface },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    height: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderBottomWidth: 2,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  narrow: { paddingLeft: space.xs, paddingRight: 0 },
  chosen: { backgroundColor: colors.accentSoft, borderBottomColor: colors.accent },
  // A move with no room wraps out of sight, since a profit that is cut short would be wrong.
  price: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 2, height: 15, overflow: 'hidden' },
  whole: { flexShrink: 0 },
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
}));

interface TabProps extends Pick<Props, 'market' | 'onChoose'> {
  width: DimensionValue;
  /** Too narrow for the price and the profit to share a line. */
  narrow: boolean;
  index: number;
  chosen: boolean;
  profit: Money | undefined;
}

/** From here the pennies of a profit would push the price out of a wide tab. */
const TOO_LONG = 100_000;

/** A narrow tab would show only the words that these three correct scores share. */
const ANY_OTHER_SCORE = /^Any Other (Home|Away|Draw)\b.*/i;

/** The best back price, or a word for a runner that has stopped trading. */
type Quote = Price | string;

/** They go past the tabs, so that a new price renders only its own figures. */
const QuotesContext = createContext<Quote[]>([]);

interface PriceProps {
  market: Market;
  runner: RunnerId;
  most: number;
}

const QuoteLine = memo(function QuoteLine({ market, runner, most, quote }: PriceProps & { quote: Quote }) {
  const { format } = useDesk();
  return (
    <View style={useStyles().price}>
      <Caption maxFontSizeMultiplier={most} color={typeof quote === 'string' ? 'muted' : 'text'}>
        {typeof quote === 'string' ? quote : format.price(quote, market.kind)}
      </Caption>
      {typeof quote !== 'string' && <Move market={market} runner={runner} testID={`move-${runnerTag(runner)}`} />}
    </View>
  );
});

function TabPrice({ index, ...rest }: PriceProps & { index: number }): ReactElement {
  return <QuoteLine {...rest} quote={use(QuotesContext)[index] ?? ''} />;
}

const RunnerTab = memo(function RunnerTab(props: TabProps) {
  const { market, index, chosen, profit, width, narrow, onChoose } = props;
  const styles = useStyles();
  const { format } = useDesk();
  const runner = market.runners[index];
  if (!runner) return null;
  const most = narrow ? 1 : 1.1;
  return (
    <Tap
      role="tab"
      aria-selected={chosen}
      testID={`runner-${runnerTag(runner)}`}
      style={[styles.tab, narrow && styles.narrow, { width }, chosen && styles.chosen]}
      onPress={() => onChoose(index, false)}
      onLongPress={() => onChoose(index, true)}
    >
      {narrow ? (
        <Caption strong={chosen} maxFontSizeMultiplier={most}>
          {runner.name.replace(ANY_OTHER_SCORE, '$1')}
        </Caption>
      ) : (
        <RunnerLabel market={market} runner={runner} strong={chosen} />
      )}
      <View style={!narrow && styles.figures}>
        <TabPrice {...{ market, runner, index, most }} />
        {profit !== undefined && (
          <Caption
            strong
            color={profitColor(profit)}
            maxFontSizeMultiplier={most}
            style={styles.whole}
            testID={`profit-${runnerTag(runner)}`}
          >
            {narrow || Math.abs(profit) >= TOO_LONG ? shortProfit(format, profit) : format.profit(profit)}
          </Caption>
        )}
      </View>
    </Tap>
  );
});

function quotesOf(keys: string[], book: MarketBook | undefined): Quote[] {
  return keys.map((key, index) => {
    const listed = book?.runners[index];
    const runner = listed?.key === key ? listed : book?.runners.find((each) => each.key === key);
    return (runner && (statusWord(runner.status) ?? bestPrice(runner, 'BACK') ?? runner.lastTraded)) ?? '–';
  });
}

function Quotes({ marketId, keys, children }: { marketId: string; keys: string[]; children: ReactNode }): ReactElement {
  const quotes = useGlance(marketId, (book) => quotesOf(keys, book), isShallowEqual);
  return <QuotesContext value={quotes}>{children}</QuotesContext>;
}

const TAB_LIST = {
  role: 'tablist',
  'aria-label': 'Runners',
  alwaysBounceVertical: false,
  showsHorizontalScrollIndicator: false,
} as const;

/** One line of tabs, drawn only near the view, since a market can have hundreds of runners. */
function LongStrip(props: {
  tabs: ReactElement[];
  horizontal: boolean;
  length: number;
  centred: number;
}): ReactElement {
  const { tabs, horizontal, length, centred } = props;
  const styles = useStyles();
  const list = useRef<FlatList<ReactElement>>(null);
  const [room, setRoom] = useState(0);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: Math.max(0, (centred + 0.5) * length - room / 2), animated: false });
  }, [centred, length, room]);

  return (
    <FlatList
      {...TAB_LIST}
      ref={list}
      horizontal={horizontal}
      style={horizontal ? styles.across : styles.down}
      data={tabs}
      renderItem={({ item }) => item}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      onLayout={({ nativeEvent: { layout } }) => setRoom(horizontal ? layout.width : layout.height)}
    />
  );
}

/** Every runner's price and profit, to watch them move and to jump between them. Only a field too large to wrap scrolls. */
export const RunnerStrip = memo(function RunnerStrip({ market, shown, room, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const keys = useMemo(() => market.runners.map(runnerKey), [market]);
  const [position, bets] = [usePosition(market), useMatched(market.marketId)];
  const results = useMemo(() => runnerResults(market, position, bets), [market, position, bets]);

  // A handicap's tabs differ only by a figure after the name, so they are never narrow.
  const columns = stripColumns(keys.length, room, market.kind === 'HANDICAP' ? WIDE_TAB : TARGET);
  const horizontal = columns === undefined && !room.beside;
  const narrow = columns === undefined ? horizontal && isRace(market) : room.width / columns < WIDE_TAB;
  const tabWidth = TAB_WIDTH[narrow ? 'narrow' : 'wide'];
  const width: DimensionValue = horizontal ? tabWidth : `${Math.floor(10_000 / (columns ?? 1)) / 100}%`;

  const tabs = keys.map((key, index) => (
    <RunnerTab
      key={key}
      {...{ market, index, width, narrow, onChoose }}
      chosen={shown.includes(index)}
      profit={results.get(key)?.ifWins}
    />
  ));

  return (
    <Quotes marketId={market.marketId} keys={keys}>
      {columns === undefined ? (
        <LongStrip
          tabs={tabs}
          horizontal={horizontal}
          length={horizontal ? tabWidth : TARGET}
          centred={shown[0] ?? 0}
        />
      ) : (
        <ScrollView
          {...TAB_LIST}
          style={room.beside ? styles.down : styles.across}
          contentContainerStyle={styles.wrapped}
        >
          {tabs}
        </ScrollView>
      )}
    </Quotes>
  );
});
