import { dump } from 'expo-sqlite';
import { openStorage } from '../src/platform/storage.ts';

const URGENT = { urgent: true };

afterEach(() => jest.restoreAllMocks());

test('an urgent write blocks, but the rest of a burst gives way to prices', async () => {
  const journal = (await openStorage()).store('burst');
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  async function blocks(value) {
    const written = journal.write([['bet', value]], URGENT);
    const atOnce = dump().includes(value);
    await written;
    expect(dump()).toContain(value);
    return atOnce;
  }
  expect([await blocks('first'), await blocks('second')]).toEqual([true, false]);
  now.mockReturnValue(1000);
  expect(await blocks('third')).toBe(true);
});

test('an urgent write never overtakes an earlier one', async () => {
  const journal = (await openStorage()).store('order');
  await Promise.all([journal.write([['bet', 'older']]), journal.write([['bet', 'newer']], URGENT)]);
  expect(await journal.load()).toEqual(new Map([['bet', 'newer']]));
});
