import {
  bestPrice,
  findRunner,
  type Market,
  opposite,
  type Price,
  priceAt,
  type Runner,
  type Side,
  sameRunner,
} from '@greenbook/domain';
import { memo, type ReactElement, useRef } from 'react';
import { sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { Tap } from '../../../ui/tap.tsx';
import { useTheme } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';
import { runnerTag, type Ticket } from '../ticket.ts';
import { useGridStyles } from './grid-styles.ts';

interface Props {
  market: Market;
  runner: Runner;
  side: Side;
  /** 0 is the best price. */
  level: number;
  price: Price | undefined;
  size: string;
  canBet: boolean;
  grey: boolean;
  onTicket(ticket: Ticket): void;
}

const FILLS = { BACK: ['back', 'backSoft'], LAY: ['lay', 'laySoft'] } as const;

/** A browser otherwise reports a touch 50 ms after it lands. */
const AT_TOUCH_DOWN = { delayPressIn: 0 };

export const PriceCell = memo(function PriceCell({
  market,
  runner,
  side,
  level,
  price,
  size,
  canBet,
  grey,
  onTicket,
}: Props): ReactElement {
  const styles = useGridStyles();
  const { colors } = useTheme();
  const { feed, format } = useDesk();
  const touched = useRef<Ticket>(undefined);

  // An empty cell still opens the slip, to make an offer, starting from the nearest price that there is.
  const ticketNow = (): Ticket => {
    const book = feed.book(market.marketId);
    const live = book && findRunner(book, runner);
    const nearest = live && (bestPrice(live, side) ?? bestPrice(live, opposite(side)) ?? live.lastTraded);
    const safest = priceAt(market.ladder, side === 'BACK' ? Infinity : 0);
    const { selectionId, handicap } = runner;
    return { runner: { selectionId, handicap }, side, price: price ?? nearest ?? safest, version: book?.version ?? 0 };
  };

  const best = level === 0 && price !== undefined && !grey;
  const odds = price === undefined ? '' : format.price(price, market.kind);
  const offer = price === undefined ? 'nothing on offer' : `at ${odds}, ${size} on offer`;
  return (
    <Tap
      aria-label={`${sideName(side, market.kind)} ${runnerName(market, runner)}, ${offer}`}
      testID={`grid-${runnerTag(runner)}-${side.toLowerCase()}-${level}`}
      disabled={!canBet}
      undimmed
      style={[styles.cell, styles.grows, { backgroundColor: colors[grey ? 'raised' : FILLS[side][best ? 0 : 1]] }]}
      {...AT_TOUCH_DOWN}
      onPressIn={() => {
        touched.current = ticketNow();
      }}
      onPress={() => {
        // A screen reader presses with no touch-down, and the list may have reused this cell since the last one.
        onTicket(touched.current && sameRunner(touched.current.runner, runner) ? touched.current : ticketNow());
        touched.current = undefined;
      }}
    >
      <Caption size="body" strong adjustsFontSizeToFit color={best ? 'onSide' : grey ? 'muted' : 'text'}>
        {odds}
      </Caption>
      <Caption color={best ? 'onSide' : 'muted'}>{size}</Caption>
    </Tap>
  );
});
