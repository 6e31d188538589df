import { CLASSIC, emptyMarketBook, emptyRunnerBook, stakeRules } from '@greenbook/domain';
import { DEFAULT_POLICY } from '@greenbook/engine';
import { HEAD_HEIGHT, layColumns } from '../src/features/market/ladder/columns.ts';
import { hedgesOf } from '../src/features/market/ladder/hedges.ts';
import { holdingsOf } from '../src/features/market/ladder/holdings.ts';
import { LadderCanvas } from '../src/features/market/ladder/ladder-canvas.ts';
import { netStakeOf } from '../src/features/market/ladder/net-stake.ts';
import { createFormat } from '../src/state/format.ts';
import { themes } from '../src/ui/theme.ts';
import { Region } from '../src/ui/touch-region.tsx';

export const RUNNER = { selectionId: 101, handicap: 0 };
export const ROW = 44;
export const levels = (...pairs) => ({ prices: pairs.map(([price]) => price), sizes: pairs.map(([, size]) => size) });

export const bet = (side, price, size, more = {}) => ({
  ...RUNNER,
  id: `${side}${price}`,
  state: 'EXECUTABLE',
  sizeMatched: 0,
  averagePriceMatched: 0,
  sizeRemaining: size,
  side,
  price,
  size,
  ...more,
});
export const matched = (side, price, size, purpose = 'entry') =>
  bet(side, price, size, {
    purpose,
    state: 'EXECUTION_COMPLETE',
    sizeRemaining: 0,
    sizeMatched: size,
    averagePriceMatched: price,
  });

/** Six rows, from 3.15 down to 2.96, on a book at 3.00 / 3.05. */
export function openLadder({
  ladder = CLASSIC,
  bets = [],
  stops = [],
  offers = {},
  showQueue = false,
  marketType,
} = {}) {
  const market = { marketId: '1.1', kind: 'ODDS', marketType, ladder, runners: [RUNNER], commissionPercent: 5 };
  const runner = Object.assign(emptyRunnerBook(RUNNER), {
    availableToBack: levels([300, 10_000], [298, 20_000], [150, 500]),
    availableToLay: levels([305, 5000], [310, 7000], [315, 100]),
    ...offers,
  });
  const book = { ...emptyMarketBook('1.1'), version: 7, runners: [runner] };
  let listener;
  const frames = {
    subscribe(_, __, heard) {
      listener = heard;
      return () => {
        listener = undefined;
      };
    },
  };
  const desk = {
    feed: { book: () => book, timeOfDay: Date.now },
    account: { stakeRules: stakeRules('GBP'), discountPercent: 0 },
    format: createFormat('en-GB', 'GBP'),
    frames,
  };
  let sampled;
  const history = {
    lastMinute: () => [],
    subscribe(heard) {
      sampled = heard;
      return () => {};
    },
  };
  const canvas = new LadderCanvas({ desk, market, history, region: new Region(), onRest() {} });
  const unmatched = bets.filter(({ sizeRemaining }) => sizeRemaining > 0);
  const trading = { bets, unmatched, matched: bets.filter(({ sizeMatched }) => sizeMatched > 0), dutches: [] };
  const hedgeAt = hedgesOf(desk, { market, runner: RUNNER, policy: DEFAULT_POLICY, trading });
  const actions = { tap: jest.fn(), hold: jest.fn(), drop: jest.fn(), swipe: jest.fn(), press: jest.fn() };
  const paint = jest.fn();
  const columns = layColumns(390, ['traded', 'hedge'], false);
  const look = {
    width: 390,
    height: HEAD_HEIGHT + 6 * ROW,
    rowHeight: ROW,
    columns,
    colors: themes.dark.colors,
    grey: false,
  };
  const scene = { runner: RUNNER, look, rowCount: 6, showQueue, canBet: true, paint };
  canvas.setActions(actions);
  const net = netStakeOf(bets, { kind: market.kind, rules: desk.account.stakeRules });
  canvas.setScene({ ...scene, holdings: holdingsOf(market, RUNNER, bets, stops, hedgeAt, net) });
  const stop = canvas.start();
  const frame = () => jest.advanceTimersByTime(17);
  frame();
  return {
    ...{ canvas, touch: canvas.touch, actions, paint, look, book, stop, frame },
    second: () => sampled(),
    rows: () => paint.mock.lastCall[0].rows,
    at: (name, row) => ({ x: columns.find((column) => column.name === name).x + 5, y: (row + 0.5) * ROW }),
    change(parts) {
      Object.assign(runner, parts).revision++;
      listener?.();
    },
  };
}
