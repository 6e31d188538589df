import {
  displayedOffers,
  findRunner,
  type Market,
  type MarketBook,
  type Money,
  type Price,
  type Runner,
  type RunnerStatus,
  type Side,
} from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { isShallowEqual } from 'remeda';
import type { Format } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { useBook } from '../../../trading/prices/use-book.ts';
import { Tag } from '../../../ui/tag.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { Caption } from '../caption.tsx';
import { RunnerLabel } from '../runner-label.tsx';
import { statusWord } from '../runner-status.ts';
import { runnerTag, type Ticket } from '../ticket.ts';
import { useGridStyles } from './grid-styles.ts';
import { PriceCell } from './price-cell.tsx';

interface Props {
  market: Market;
  runner: Runner;
  index: number;
  ifWins: Money | undefined;
  ifLoses: Money | undefined;
  cellWidth: number | undefined;
  canBet: boolean;
  grey: boolean;
  onTicket(ticket: Ticket): void;
  onLadder(index: number): void;
}

/** From the left: the best prices meet in the middle. */
const CELLS: [Side, number][] = [
  ['BACK', 2],
  ['BACK', 1],
  ['BACK', 0],
  ['LAY', 0],
  ['LAY', 1],
  ['LAY', 2],
];

/** A word too long for the name's column is cut short, not broken over two lines. */
const UNBREAKABLE = /\S{12}/;

interface Shown {
  status: RunnerStatus | undefined;
  prices: (Price | undefined)[];
  sizes: string[];
  /** Only while it trades with nothing on offer, as in a recording with no depth. */
  lastTraded?: Price;
}

function shownOf(book: MarketBook | undefined, runner: Runner, format: Format): Shown {
  const live = book && findRunner(book, runner);
  if (!live) return { status: undefined, prices: [], sizes: [] };
  const offers = { BACK: displayedOffers(live, 'BACK', 3), LAY: displayedOffers(live, 'LAY', 3) };
  const unpriced = live.status === 'ACTIVE' && offers.BACK.prices.length + offers.LAY.prices.length === 0;
  return {
    status: live.status,
    prices: CELLS.map(([side, level]) => offers[side].prices[level]),
    sizes: CELLS.map(([side, level]) => {
      const size = offers[side].sizes[level];
      return size === undefined ? '' : format.size(size);
    }),
    lastTraded: unpriced ? live.lastTraded : undefined,
  };
}

function looksTheSame(a: Shown, b: Shown): boolean {
  return (
    a.status === b.status &&
    a.lastTraded === b.lastTraded &&
    isShallowEqual(a.prices, b.prices) &&
    isShallowEqual(a.sizes, b.sizes)
  );
}

const Name = memo(function Name(
  props: Pick<Props, 'market' | 'runner' | 'index' | 'ifWins' | 'ifLoses' | 'onLadder'> & {
    above: boolean;
    out: boolean;
    lastTraded: Price | undefined;
  },
) {
  const { market, runner, index, ifWins, ifLoses, above, out, lastTraded, onLadder } = props;
  const styles = useGridStyles();
  const { format } = useDesk();
  const ink = out ? 'muted' : 'text';
  const handicapped = market.kind === 'HANDICAP';
  const figure = (amount: Money) => (
    <Caption strong color={profitColor(amount)}>
      {format.profit(amount)}
    </Caption>
  );
  const [yes, no] = market.marketType.includes('PLACE') ? ['Placed', 'Not'] : ['Wins', 'Loses'];
  const twoWay = ifWins !== undefined && ifLoses !== undefined;
  const alone = ifWins === undefined && lastTraded === undefined;
  const content = (
    <>
      {above || twoWay || handicapped || UNBREAKABLE.test(runner.name) ? (
        <View style={above && styles.grows}>
          <RunnerLabel strong stacked={!above && alone} market={market} runner={runner} color={ink} />
        </View>
      ) : (
        <Caption size="small" strong color={ink} numberOfLines={2}>
          {runner.name}
        </Caption>
      )}
      {ifWins === undefined && lastTraded !== undefined && (
        <Caption color="muted">{`Last ${format.price(lastTraded, market.kind)}`}</Caption>
      )}
      {ifWins !== undefined && (
        <Caption color="muted" testID={`profit-${runnerTag(runner)}`}>
          {twoWay && `${yes} `}
          {figure(ifWins)}
        </Caption>
      )}
      {twoWay && (
        <Caption color="muted" testID={`loss-${runnerTag(runner)}`}>
          {`${no} `}
          {figure(ifLoses)}
        </Caption>
      )}
    </>
  );
  return above ? (
    <View style={styles.nameAbove}>{content}</View>
  ) : (
    <Tap
      accessibilityHint="Opens its ladder"
      testID={`grid-name-${runnerTag(runner)}`}
      style={styles.nameBeside}
      onPress={() => onLadder(index)}
    >
      {content}
    </Tap>
  );
});

export const GridRow = memo(function GridRow({ cellWidth, canBet, grey, onTicket, ...named }: Props): ReactElement {
  const { market, runner } = named;
  const styles = useGridStyles();
  const { format } = useDesk();
  const { status, prices, sizes, lastTraded } = useBook(
    market.marketId,
    (book) => shownOf(book, runner, format),
    looksTheSame,
  );
  const word = status && statusWord(status);
  const won = status === 'WINNER' || status === 'PLACED';
  return (
    <View style={[styles.row, cellWidth === undefined && styles.stacked]} testID={`grid-row-${runnerTag(runner)}`}>
      <Name {...named} above={cellWidth === undefined} out={word !== undefined && !won} lastTraded={lastTraded} />
      <View style={[styles.cells, cellWidth !== undefined && { width: 6 * cellWidth }]}>
        {word === undefined ? (
          CELLS.map(([side, level], cell) => (
            <PriceCell
              key={`${side}${level}`}
              {...{ market, runner, side, level, canBet, grey, onTicket }}
              price={prices[cell]}
              size={sizes[cell] ?? ''}
            />
          ))
        ) : (
          <View style={styles.result}>
            <Tag label={market.kind === 'LINE' ? 'Settled' : word} tone={won ? 'good' : 'neutral'} />
          </View>
        )}
      </View>
    </View>
  );
});
