import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyMarketBook, emptyRunnerBook } from '@greenbook/domain';
import { decode } from '@msgpack/msgpack';
import * as fc from 'fast-check';
import jsonPatch from 'fast-json-patch';
import { applyBookChange, SentBook } from '../src/book-changes.ts';
import { encodePrices } from '../src/frames.ts';
import { HostTime } from '../src/host-time.ts';
import { readHostAddress } from '../src/index.ts';
import { applyPatch, diff } from '../src/json-patch.ts';

const SEEDED = { seed: 17, numRuns: 500 };
const overJson = (value) => JSON.parse(JSON.stringify(value));

test('a patch turns one state into the next, here and in a JSON Patch library, and changes nothing in place', () => {
  const key = fc.constantFrom('a', 'b', '1.23', 'x/y', '~0', '');
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.nat(3),
      fc.constant(null),
      fc.array(tie('value')),
      fc.dictionary(key, fc.option(tie('value'), { nil: undefined })),
    ),
  }));
  // Lists drawn from one pool share items by identity, as the engine's do.
  const picks = fc.array(fc.nat(5));
  const property = fc.property(
    fc.array(value, { minLength: 6 }),
    picks,
    picks,
    value,
    value,
    (pool, had, has, a, b) => {
      const before = { list: had.map((index) => pool[index]), other: a };
      const after = { list: has.map((index) => pool[index]), other: b };
      const patch = overJson(diff(before, after));
      const held = overJson(before);
      assert.deepEqual(applyPatch(held, patch), overJson(after));
      assert.deepEqual(held, overJson(before));
      assert.deepEqual(jsonPatch.applyPatch(held, patch, true).newDocument, overJson(after));
    },
  );
  fc.assert(property, SEEDED);
});

test('a new alert costs two operations however many there are, and the other parts keep their identity', () => {
  const alerts = Array.from({ length: 100 }, (_, id) => ({ id }));
  const before = { alerts, markets: { a: {} } };
  const patch = diff(before, { ...before, alerts: [{ id: 'new' }, ...alerts.slice(0, -1)] });
  assert.equal(patch.length, 2);
  const after = applyPatch(before, patch);
  assert.equal(after.markets, before.markets);
  assert.equal(after.alerts[1], alerts[0]);
});

test("a device's book is the host's after any changes, with unsorted levels and stated volumes too", () => {
  const LADDERS = { availableToBack: -1, availableToLay: 1, virtualToBack: -1, virtualToLay: 0, traded: 1 };
  const levels = fc.uniqueArray(fc.tuple(fc.integer({ min: -2, max: 8 }), fc.nat(3)), { selector: ([price]) => price });
  const maybe = fc.option(fc.nat(400), { nil: undefined });
  const step = fc.record({
    runner: fc.nat(2),
    ladder: fc.constantFrom(...Object.keys(LADDERS)),
    levels,
    lastTraded: maybe,
    totalMatched: fc.nat(9),
    suspendReason: fc.constantFrom(undefined, 'Goal'),
    sent: fc.constantFrom('now', 'now', 'later', 'dropped'),
  });
  const plain = (book) => book && JSON.parse(JSON.stringify(book, (name, value) => (name === 'revision' ? 0 : value)));
  const property = fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
    const book = emptyMarketBook('1.1');
    const sender = new SentBook();
    let held;
    for (const { runner: index, ladder, levels, lastTraded, totalMatched, suspendReason, sent } of steps) {
      while (book.runners.length <= index)
        book.runners.push(emptyRunnerBook({ selectionId: book.runners.length, handicap: 0 }));
      const sorted = levels.toSorted(([a], [b]) => (a - b) * LADDERS[ladder]);
      const offers = { prices: sorted.map(([price]) => price), sizes: sorted.map(([, size]) => size) };
      Object.assign(book, { suspendReason, totalMatched: 2 * totalMatched, revision: book.revision + 1 });
      Object.assign(book.runners[index], { [ladder]: offers, lastTraded, totalMatched, revision: book.revision });
      if (sent === 'later') continue;
      const source = sent === 'now' ? book : undefined;
      const [, [, ...changes]] = decode(encodePrices([0, [0, ...sender.catchUp(source)]]));
      for (const change of changes) held = applyBookChange(held, change, book.revision);
      assert.deepEqual(plain(held), plain(source));
    }
  });
  fc.assert(property, SEEDED);
});

test('whatever the delays, a command never outlives its expiry and a price never stays fresh too long', () => {
  const trip = fc.tuple(fc.nat(8000), fc.nat(8000), fc.nat(20_000));
  const property = fc.property(fc.integer(), fc.array(trip, { minLength: 1 }), (ahead, trips) => {
    let now = 0;
    const time = new HostTime({ now: () => now });
    for (const [out, back, pause] of trips) {
      const askedAt = now;
      now += out + back;
      time.answered(askedAt + out + ahead, askedAt);
      now += pause;
      time.told(now - back + ahead);
      assert.ok(time.now() <= now + ahead && time.now() >= now + ahead - back);
      assert.ok(time.toLocal(now + ahead) <= now);
    }
  });
  fc.assert(property, SEEDED);
});

test("a price is not taken for fresher than it is when the host's time steps on in a late frame", () => {
  let now = 0;
  const time = new HostTime({ now: () => now });
  time.answered(0, 0);
  const [sentAt, step] = [1000, 45_000];
  now = sentAt + 3000;
  time.told(sentAt + step);
  assert.ok(time.toLocal(sentAt + step) <= sentAt);
});

test('an address is read as it is typed, and never lets the key cross a network in the clear', () => {
  const read = (text) => Object.values(readHostAddress(text)).filter(Boolean).join(' ');
  assert.equal(read(' Trade.Example.com '), 'https://trade.example.com');
  assert.equal(read('localhost:8400'), 'http://localhost:8400');
  assert.equal(read('https://pi.lan:8400/#pair=AB2C-3DEF-GH4J'), 'https://pi.lan:8400 AB2C-3DEF-GH4J');
  for (const text of ['http://192.168.1.5:8400', 'http://127.0.0.1.evil.example'])
    assert.match(read(text), /needs an https/);
  for (const text of ['', 'my host', 'ftp://a', 'https://127.0.0.1@evil.example']) assert.match(read(text), /^Enter/);
});
