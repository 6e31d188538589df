import { act, screen, waitFor } from '@testing-library/react-native';
import { shareFile } from '../src/platform/share-file';
import { signIn, startPhone, tap } from './phone.tsx';

jest.mock('../src/platform/share-file', () => ({ shareFile: jest.fn() }));

/** Settings, with a bet on a settled market and another on an open one. */
async function setUp() {
  const phone = await startPhone();
  const markets = [1, 2].map(() => phone.markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] }));
  const bet = { selectionId: 101, handicap: 0, side: 'BACK', price: 300, size: 1000 };
  for (const { marketId } of markets) await phone.exchange.placeElsewhere({ ...bet, marketId });
  markets[0].close([0]);
  await phone.launch();
  await signIn();
  const trading = () => phone.app.store.getState().trading;
  await waitFor(() => expect(trading()).toMatchObject({ phase: 'ready', lossLimit: { profitToday: 1900 } }));
  await tap('open-settings');
  return { exchange: phone.exchange, open: markets[1], trading };
}

test('a market that settles while History is being read is shown', async () => {
  const { exchange, open, trading } = await setUp();
  const held = exchange.inject({ on: 'listClearedOrders', at: 'reply', hold: true });
  await tap('open-history');
  await waitFor(() => expect(held.hits).toBe(1));
  open.close([1]);
  await waitFor(() => expect([trading().funds.exposure, trading().alerts[0]?.kind]).toEqual([0, 'settled']));
  await waitFor(() => expect(screen.getByTestId('exposure')).toHaveTextContent('£0.00'));
  held.release();
  await waitFor(() => expect(screen.getByTestId('history-counts')).toHaveTextContent(/2 markets/));
});

test("the export sheet makes way for the system's share sheet, whose failure is still told", async () => {
  await setUp();
  let fail;
  shareFile.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  for (const id of ['open-history', 'history-export', 'export-markets']) await tap(id);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(screen.queryByTestId('export-sheet')).not.toBeOnTheScreen();
  await act(async () => fail(new Error('The disk is full.')));
  expect(screen.getByTestId('toast')).toHaveTextContent(/Nothing was exported. The disk is full./);
});
