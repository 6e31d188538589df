import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { dump } from 'expo-sqlite';
import { Dimensions, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { signIn, startPhone, tap, tapPrice } from '../../../test/phone.tsx';
import { deviceChanged } from '../../state/device.ts';
import { settingsEdited } from '../../state/synced.ts';
import { stageOf, useOffBuzz } from './bar/market-clock.ts';

const mockRenders = [];
const mockPaint = jest.fn();
const mockPaintGrid = jest.fn();
const mockDraw = (draw) => draw({ box() {}, text() {} });

/** Records each commit inside a component. */
function mockCounted(path, name, idOf) {
  const { createElement, Profiler } = require('react');
  const actual = jest.requireActual(path)[name];
  const record = (id) => mockRenders.push(id);
  return {
    [name]: (props) => createElement(Profiler, { id: idOf(props), onRender: record }, createElement(actual, props)),
  };
}

jest.mock('./grid/grid-row.tsx', () => mockCounted('./grid/grid-row.tsx', 'GridRow', ({ runner }) => runner.name));
jest.mock('./ladder/touch-targets.tsx', () =>
  mockCounted('./ladder/touch-targets.tsx', 'TouchTargets', () => 'targets'),
);
jest.mock('./ladder/ladder-pane.tsx', () => mockCounted('./ladder/ladder-pane.tsx', 'LadderPane', () => 'ladder'));
jest.mock('./ladder/runner-strip.tsx', () => mockCounted('./ladder/runner-strip.tsx', 'RunnerStrip', () => 'runners'));
jest.mock('./painting/use-painter.ts', () => ({ usePainter: () => mockDraw }));
jest.mock('./ladder/painter.ts', () => ({ paintLadder: (_, frame) => mockPaint(frame) }));
jest.mock('./grid/grid-painter.ts', () => ({ paintGrid: (...parts) => mockPaintGrid(...parts) }));
jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: {},
}));

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const paintedRow = (price) => mockPaint.mock.lastCall[0].rows.find((row) => row.price === price);

async function openMarket(runners) {
  const phone = await startPhone();
  const offers = Array.from({ length: runners }, () => ({ back: [[300, 10_000]], lay: [[305, 10_000]] }));
  const market = phone.markets.add({ runners, offers, inPlay: true });
  await phone.launch();
  await signIn();
  await act(async () => phone.app.store.dispatch(settingsEdited({ refreshMs: 200 })));
  await tap(`market-row-${market.marketId}`);
  await waitFor(() => expect(screen.getByTestId('grid-101-back-0')).toBeEnabled());
  return { ...phone, market };
}

async function openLadder() {
  const opened = await openMarket(3);
  await tap('view-ladder');
  await fireEvent(await screen.findByTestId('ladder-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 464 } },
  });
  await screen.findByTestId('ladder-back-300');
  return opened;
}

test("in a grid of 40 runners in play, a price renders no row, and one runner's change draws only that runner again", async () => {
  const { market } = await openMarket(40);
  await screen.findByTestId('grid-row-105');
  await screen.findByTestId('ladder-frame', { includeHiddenElements: true });
  mockRenders.length = 0;
  mockPaintGrid.mockClear();
  market.setPrices(2, 400, 410);
  await waitFor(() => expect(mockPaintGrid).toHaveBeenCalledTimes(1));
  const [, rows] = mockPaintGrid.mock.lastCall;
  expect(rows[2].cells.map(({ odds, size }) => `${odds} ${size}`.trim())).toEqual([
    '',
    '',
    '4.00 1000',
    '4.10 1000',
    '',
    '',
  ]);

  market.setPrices(3, 500, 510);
  await waitFor(() => expect(mockPaintGrid).toHaveBeenCalledTimes(2));
  expect(mockPaintGrid.mock.lastCall[1].flatMap((row, index) => (row === rows[index] ? [] : index))).toEqual([3]);
  expect(mockRenders).toEqual([]);
});

test('the ladder waits out of sight under the grid, where no change renders it, and is up to date once shown', async () => {
  const { market, app } = await openMarket(3);
  await screen.findByTestId('ladder-frame', { includeHiddenElements: true });
  expect(screen.queryByTestId('ladder-frame')).toBeNull();
  mockRenders.length = 0;
  await act(async () => app.store.dispatch(deviceChanged({ leftHanded: true })));
  market.setPrices(0, 400, 410);
  await waitFor(() => expect(mockPaintGrid.mock.lastCall[1][0].cells[2].odds).toBe('4.00'));
  expect(mockRenders).toEqual([]);

  await tap('view-ladder');
  expect(screen.queryByTestId('grid')).toBeNull();
  expect(screen.getByTestId('runner-101')).toHaveTextContent(/4\.00/);
  expect(screen.getByTestId('risks').parent).toHaveStyle({ flexDirection: 'row-reverse' });
});

test('a finger opens the slip at the price that was painted as it landed on the grid, and only while bets are taken', async () => {
  const { market } = await openMarket(3);
  const finger = { nativeEvent: { pageX: 0, pageY: 0, changedTouches: [] } };
  await fireEvent(screen.getByTestId('grid-102-lay-0'), 'touchStart', finger);
  market.setPrices(1, 400, 410);
  await waitFor(() => expect(mockPaintGrid.mock.lastCall[1][1].cells[3].odds).toBe('4.10'));
  await fireEvent.press(screen.getByTestId('grid-102-lay-0'), finger);
  expect(screen.getByTestId('slip-confirm')).toHaveTextContent('Confirm lay at 3.05');
  await tap('sheet-close');

  market.suspend();
  await waitFor(() => expect(screen.getByTestId('grid-102-lay-0')).toBeDisabled());
  await fireEvent(screen.getByTestId('grid-102-lay-0'), 'accessibilityTap');
  expect(screen.queryByTestId('slip')).toBeNull();
});

test('opening a market renders each row of the grid once, and the slip renders none', async () => {
  mockRenders.length = 0;
  const { market } = await openMarket(12);
  await tapPrice('grid-101-back-0');
  await screen.findByTestId('slip-confirm');
  const names = market.market.runners.map(({ name }) => name);
  expect(mockRenders.filter((id) => names.includes(id)).sort()).toEqual([...names].sort());
});

test('a runner shows its last traded price only while it has no offers', async () => {
  const { market } = await openMarket(3);
  const lastTraded = () => mockPaintGrid.mock.lastCall[1][0].lastTraded;
  market.trade(0, 320, 1000, { back: [], lay: [] });
  await waitFor(() => expect(lastTraded()).toBe('3.20'));
  market.setOffers(0, { lay: [[340, 1000]] });
  await waitFor(() => expect(lastTraded()).toBe(''));
});

test('a size on the ladder is painted with no render, and a price never renders the touch targets', async () => {
  const { market } = await openLadder();
  mockRenders.length = 0;
  market.setPrices(0, 300, 305, 77_700);
  await waitFor(() => expect(paintedRow('3.00').back).toBe('777'));
  expect(mockRenders).toEqual([]);

  market.setPrices(0, 310, 315);
  await waitFor(() => expect(screen.getByTestId('risk-lay')).toHaveTextContent(/£4\.30/));
  expect(paintedRow('3.10').best).toBe('BACK');
  expect(mockRenders).not.toContain('targets');
});

test('two fingers do not bet, one paints its pending order in the next picture with a haptic tick, and a screen reader can cancel it', async () => {
  const { exchange } = await openLadder();
  await tap('ladder-one-click');
  const reply = exchange.inject({ on: 'placeOrders', hold: true });
  const { left, top } = StyleSheet.flatten(screen.getByTestId('ladder-back-315').props.style);
  const point = { x: left + 10, y: top + 10 };
  jest.clearAllMocks();

  await act(async () => getByGestureTestId('ladder-pan').config.onBegin(point));
  await fireEvent(screen.getByTestId('ladder'), 'touchStart', { nativeEvent: { touches: [point, point] } });
  await act(async () => fireGestureHandler(getByGestureTestId('ladder-tap'), [point]));
  expect(screen.queryByTestId('ladder-mine-315')).toBeNull();
  await waitFor(() => expect(mockPaint.mock.lastCall?.[0].highlight).toBeUndefined());
  jest.clearAllMocks();

  await act(async () => {
    // The library's helper always activates a pan, which a tap does not.
    getByGestureTestId('ladder-pan').config.onBegin(point);
    fireGestureHandler(getByGestureTestId('ladder-tap'), [point]);
  });
  await waitFor(() => expect(mockPaint).toHaveBeenCalled());
  expect(mockPaint.mock.calls[0][0].rows.find(({ price }) => price === '3.15')).toMatchObject({
    own: '2',
    ownLook: 'pending',
  });
  expect(selectionAsync).toHaveBeenCalledTimes(1);

  reply.release();
  await fireEvent(await screen.findByLabelText('Cancel unmatched Back £2.00 at 3.15'), 'accessibilityTap');
  await waitFor(() => expect(exchange.bets().map(({ sizeCancelled }) => sizeCancelled)).toEqual([200]));
});

test('a bet is stored within its tap, and leaves before any screen hears of it', async () => {
  const { app, market, traffic } = await openMarket(3);
  const hasLeft = () => traffic.some(({ body }) => body?.includes('placeOrders'));
  const { feed, send } = app.session.desk;
  // Writes take turns, so this waits out any that is under way.
  await app.storage.store('preferences').load();
  const heard = [];
  app.store.subscribe(() => heard.push(hasLeft()));

  const { ids } = await send({
    type: 'place',
    marketId: market.marketId,
    marketVersion: feed.book(market.marketId).version,
    origin: 'oneClick',
    legs: [{ ...market.runner(0), side: 'BACK', price: 315, sizing: { mode: 'fixed', amount: 200 } }],
  });
  expect(dump()).toContain(ids[0]);
  expect(hasLeft()).toBe(false);
  await waitFor(() => expect(heard.length).toBeGreaterThan(0));
  expect(heard[0]).toBe(true);
});

test('the phone buzzes at two minutes, at thirty seconds and at the off, but only with a position open', async () => {
  const { rerender } = await renderHook(([seconds, open]) => useOffBuzz(stageOf(seconds * 1000), open), {
    initialProps: [125, true],
  });
  const buzzed = [];
  for (const step of [
    [121, true],
    [120, true],
    [60, true],
    [30, false],
    [29, true],
    [0, true],
    [-9, true],
    [300, true],
  ]) {
    notificationAsync.mockClear();
    await rerender(step);
    if (notificationAsync.mock.calls.length > 0) buzzed.push(step[0]);
  }
  expect(buzzed).toEqual([120, 0]);
});
