// Whatever is stamped outranks the account's value on every device, so only a real edit may be.
import { EMPTY_SYNC_DOCUMENT as EMPTY } from '@greenbook/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { filtersSaved, selectDocument, selectFilters, selectSettings } from '../src/state/synced.ts';
import { signIn, startPhone, tap, type } from './phone.tsx';

let phone;
const read = (select) => select(phone.app.store.getState());

async function save(testID) {
  await tap(testID);
  await waitFor(() => expect(screen.queryByTestId(testID)).not.toBeOnTheScreen());
}

beforeEach(async () => {
  phone = await startPhone();
  await phone.launch();
  await signIn();
});

test('a refused number, a step past the end, the choice already made and an untouched sheet stamp nothing', async () => {
  await tap('open-settings');
  for (const text of ['5', '55']) await type('default-stop', text);
  await fireEvent(screen.getByTestId('default-stop'), 'blur');
  await tap('default-offset-down');
  await tap('staking-mode-fixed');
  await tap('edit-presets');
  await save('presets-save');
  await tap('market-cap');
  await save('limit-save');
  expect(read(selectDocument)).toEqual(EMPTY);
});

test('a typed number is saved on leaving its field, the app or the screen', async () => {
  await tap('open-settings');
  for (const [ticks, leave] of [
    [3, () => fireEvent(screen.getByTestId('default-stop'), 'blur')],
    [4, () => phone.setAppState('background')],
    [5, () => tap('back')],
  ]) {
    await phone.setAppState('active');
    await type('default-stop', String(ticks));
    await leave();
    expect(read(selectSettings).defaultStopLossTicks).toBe(ticks);
  }
});

test("saving a filter keeps another device's edit of a field that was not touched", async () => {
  await tap('new-filter');
  await type('filter-name', 'Evening');
  await save('filter-save');
  await tap('edit-filter');
  await type('filter-name', 'Late');
  await act(async () => phone.app.store.dispatch(filtersSaved([{ ...read(selectFilters)[0], minMatched: 500_000 }])));
  await save('filter-save');
  expect(read(selectFilters)).toMatchObject([{ name: 'Late', minMatched: 500_000 }]);
});
