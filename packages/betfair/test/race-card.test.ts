import assert from 'node:assert/strict';
import { test } from 'node:test';
import { raceCard } from '../src/catalogue/race-card.ts';

test("a horse's card has what the exchange gave, and its silks stay on the exchange's picture host", () => {
  const metadata = { CLOTH_NUMBER: '3', STALL_DRAW: '7', JOCKEY_NAME: ' A Rider ', COLOURS_FILENAME: 'c2027/0042.jpg' };
  assert.deepEqual(raceCard.parse(metadata), {
    cloth: '3',
    draw: '7',
    jockey: 'A Rider',
    silksUrl: 'https://content-cache.cdnbf.net/feeds_images/Horses/SilkColours/c2027/0042.jpg',
  });
  const odd = { CLOTH_NUMBER: '1A', STALL_DRAW: '0', JOCKEY_NAME: null, COLOURS_FILENAME: '../x.jpg?a=b' };
  assert.deepEqual(raceCard.parse(odd), { cloth: '1A' });
});

test('a runner with no card, or an unreadable one, has none', () => {
  for (const metadata of [undefined, null, 'text', { runnerId: '1' }])
    assert.equal(raceCard.parse(metadata), undefined);
});
