import {
  displayedOffers,
  type Ladder,
  type Levels,
  type Money,
  type Price,
  priceAt,
  type RunnerBook,
  type Side,
  snap,
} from '@greenbook/domain';
import type { PriceFeed, Stop } from '@greenbook/engine';
import type { Holdings, OwnOrders } from './holdings.ts';
import { sizeAt } from './queue.ts';
import type { RecentTrades } from './recent-trades.ts';

export type OwnLook = 'resting' | 'pending' | 'unknown' | 'matched';

/** One row as it is drawn. It holds only what can be seen, so two equal rows need no new picture. */
export interface LadderRow {
  price: string;
  back: string;
  lay: string;
  best: Side | undefined;
  lastTraded: boolean;
  traded: string;
  /** The volume bar, from 0 to 1. */
  volume: number;
  hedge: string;
  hedgeNote: string;
  hedgeSign: number;
  own: string;
  ownNote: string;
  ownSide: Side | undefined;
  ownLook: OwnLook | undefined;
  stop: string;
  /** The money that has just traded here. */
  justTraded: string;
  /** The side of the position whose average price is nearest to this row. */
  average: Side | undefined;
}

export interface RowsInput {
  ladder: Ladder;
  runner: RunnerBook;
  holdings: Holdings;
  /** The highest tick in view, and how many rows are. */
  viewport: { top: number; count: number };
  show: { traded: boolean; hedge: boolean };
  /** The money ahead of the orders at each price, where it is to be shown. */
  ahead: ReadonlyMap<Price, Money>;
  recent: Pick<RecentTrades, 'at'>;
  clock: Pick<PriceFeed, 'timeOfDay'>;
  words: {
    price(price: Price): string;
    size(amount: Money): string;
    stake(amount: Money): string;
    profit(amount: Money): string;
  };
}

const BAR_STEPS = 24;

function ownState(orders: OwnOrders, { ahead, clock, words }: RowsInput): [OwnLook, string] {
  const { bets } = orders;
  if (bets.some((bet) => bet.state === 'UNKNOWN')) return ['unknown', 'unknown'];
  const pending = bets.find((bet) => bet.state === 'PENDING');
  if (pending) {
    const now = clock.timeOfDay();
    const seconds = Math.ceil(((pending.delayEndsAt ?? now) - now) / 1000);
    return ['pending', seconds > 0 ? `in ${seconds}s` : 'sending'];
  }
  if (bets.some((bet) => bet.changing === 'move')) return ['pending', 'moving'];
  if (bets.some((bet) => bet.changing === 'cancel')) return ['pending', 'cancel'];
  const queue = ahead.get(bets[0].price);
  if (queue === undefined) return ['resting', bets[0].purpose === 'offset' ? 'offset' : ''];
  return ['resting', queue === 0 ? 'front' : `Q ${words.size(queue)}`];
}

function addOwn(row: LadderRow, price: Price, input: RowsInput): void {
  const orders = input.holdings.orders.get(price);
  const held = orders ?? input.holdings.matched.get(price);
  if (held === undefined) return;
  row.own = input.words.stake(held.size);
  row.ownSide = held.side;
  [row.ownLook, row.ownNote] = orders ? ownState(orders, input) : ['matched', 'matched'];
}

function stopWord(stop: Stop | undefined): string {
  if (stop === undefined) return '';
  if (stop.status === 'stillOpen') return 'OPEN!';
  if (stop.status === 'waiting') return 'WAITS';
  if (stop.status === 'closing') return 'FIRED';
  return stop.trailing ? 'TRAIL' : 'STOP';
}

/** The rows in view, highest price first. */
export function ladderRows(input: RowsInput): LadderRow[] {
  const { ladder, runner, holdings, viewport, show, words } = input;
  const toBack = displayedOffers(runner, 'BACK');
  const toLay = displayedOffers(runner, 'LAY');
  const mostTraded = show.traded ? Math.max(1, ...runner.traded.sizes) : 1;
  const offered = (levels: Levels, price: Price): string => {
    const size = sizeAt(levels, price);
    return size === 0 ? '' : words.size(size);
  };

  const { net } = holdings;
  const average = net && snap(ladder, Math.round(net.price), net.side);

  const rows: LadderRow[] = [];
  for (let tick = viewport.top; tick > viewport.top - viewport.count && tick >= 0; tick--) {
    const price = priceAt(ladder, tick);
    const traded = show.traded ? sizeAt(runner.traded, price) : 0;
    const hedge = show.hedge ? holdings.hedgeAt(price, runner.revision) : undefined;
    const justTraded = input.recent.at(price, traded);
    const row: LadderRow = {
      price: words.price(price),
      back: offered(toBack, price),
      lay: offered(toLay, price),
      best: price === toBack.prices[0] ? 'BACK' : price === toLay.prices[0] ? 'LAY' : undefined,
      lastTraded: price === runner.lastTraded,
      traded: traded === 0 ? '' : words.size(traded),
      volume: Math.ceil((traded / mostTraded) * BAR_STEPS) / BAR_STEPS,
      hedge: hedge ? words.profit(hedge.profit) : '',
      hedgeNote: hedge?.proviso ? `or ${words.profit(hedge.proviso.profit)}` : '',
      hedgeSign: Math.sign(hedge?.profit ?? 0),
      own: '',
      ownNote: '',
      ownSide: undefined,
      ownLook: undefined,
      stop: stopWord(holdings.stops.get(price)?.[0]),
      justTraded: justTraded === 0 ? '' : `+${words.size(justTraded)}`,
      average: net && price === average ? net.side : undefined,
    };
    addOwn(row, price, input);
    rows.push(row);
  }
  return rows;
}
