import { screen, waitFor } from '@testing-library/react-native';
import { signIn, startPhone, tap } from './phone.tsx';

test('whatever is damaged, the app starts, names it, and live bets can be reached', async () => {
  const phone = await startPhone();
  const market = phone.markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
  await phone.exchange.placeElsewhere({
    marketId: market.marketId,
    ...market.runner(0),
    side: 'BACK',
    size: 1000,
    price: 300,
  });
  await phone.launch();
  await signIn();
  async function relaunchWith(records) {
    const { storage } = phone.app;
    await phone.kill();
    for (const [store, key, text] of records) await storage.store(store).write([[key, text]]);
    await phone.launch();
  }
  const told = () =>
    phone.app.store
      .getState()
      .toasts.waiting.map(({ message }) => message)
      .join();

  await relaunchWith([
    ['preferences', 'recent', '{"version":1,"state":{"exch'],
    ['preferences', 'device', '{"version":1,"state":{"practiceMode":fa'],
    ['paper:generated', 'paper/account/', '{"balance":10'],
    ['pins:generated:practice', '1.1', '{"vers'],
  ]);
  await screen.findByTestId('practice-banner');
  await waitFor(() => expect(told()).toMatch(/a pinned market/));
  expect(told()).toMatch(/your recent markets/);
  expect(told()).toMatch(/now in practice mode/);
  expect(told()).toMatch(/the practice balance/);

  await relaunchWith([['paper:generated', 'paper/account/', '{"version":99}']]);
  expect(await screen.findByTestId('desk-fault')).toHaveTextContent(/newer version/);
  await tap('leave-practice');
  await tap('confirm-yes');
  await screen.findByTestId('live-banner');
  await waitFor(() => expect(screen.getByTestId('exposure')).toHaveTextContent(/£10.00/));
});
