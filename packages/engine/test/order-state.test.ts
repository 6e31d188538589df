import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { pendingBet } from '../src/bets/bet.ts';
import { merge } from '../src/bets/merge.ts';

const PLACED = {
  ...{
    betId: '1',
    marketId: '1.1',
    orderRef: 'ref',
    selectionId: 1,
    handicap: 0,
    side: 'BACK',
    price: 300,
    size: 1000,
  },
  ...{ persistence: 'LAPSE', placedAt: 0, averagePriceMatched: 0 },
  ...{ sizeMatched: 0, sizeRemaining: 1000, sizeCancelled: 0, sizeLapsed: 0, sizeVoided: 0 },
};

const STEPS = {
  fill(order, amount, price) {
    const size = Math.min(amount, order.sizeRemaining);
    const sizeMatched = order.sizeMatched + size;
    const averagePriceMatched =
      size === 0
        ? order.averagePriceMatched
        : (order.sizeMatched * order.averagePriceMatched + size * price) / sizeMatched;
    return { sizeMatched, averagePriceMatched, sizeRemaining: order.sizeRemaining - size };
  },
  reduce(order, amount) {
    const size = Math.min(amount, order.sizeRemaining);
    return { sizeCancelled: order.sizeCancelled + size, sizeRemaining: order.sizeRemaining - size };
  },
  lapse: (order) => ({ sizeLapsed: order.sizeLapsed + order.sizeRemaining, sizeRemaining: 0 }),
  void: (order) => ({ sizeVoided: order.sizeVoided + order.sizeMatched, sizeMatched: 0, averagePriceMatched: 0 }),
  nonRunner: (order) => ({ averagePriceMatched: order.averagePriceMatched * 0.9 }),
};

/** Each state that an order passed through, oldest first. */
const history = fc
  .array(
    fc.tuple(
      fc.constantFrom(...Object.keys(STEPS), 'fill', 'fill'),
      fc.integer({ min: 1, max: 600 }),
      fc.integer({ min: 300, max: 340 }),
    ),
    { maxLength: 8 },
  )
  .map((steps) =>
    steps.reduce(
      (states, [name, ...args]) => [...states, { ...states.at(-1), ...STEPS[name](states.at(-1), ...args) }],
      [PLACED],
    ),
  );

const deliveries = fc.array(fc.nat(), { minLength: 1, maxLength: 15 });
const unanswered = pendingBet({ ...PLACED, id: 'ref', purpose: 'entry' }, { now: () => 0, timeOfDay: () => 0 }, 0);
const sizesOf = ({ sizeMatched, sizeRemaining, sizeCancelled, sizeLapsed, sizeVoided, averagePriceMatched }) => [
  sizeMatched,
  sizeRemaining,
  sizeCancelled,
  sizeLapsed,
  sizeVoided,
  averagePriceMatched,
];

test('whatever order reports come in, and however often, a bet stands as the newest one says', async () => {
  await fc.assert(
    fc.property(history, deliveries, (states, picks) => {
      let bet = unanswered;
      let newest = 0;
      for (const index of picks.map((pick) => pick % states.length)) {
        bet = merge(bet, states[index], false);
        newest = Math.max(newest, index);
        assert.deepEqual(sizesOf(bet), sizesOf(states[newest]));
        assert.equal(bet.state === 'EXECUTABLE', bet.sizeRemaining > 0);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a guess that a bet has lapsed yields to a fresh read, but not to a late report', async () => {
  await fc.assert(
    fc.property(history, (states) => {
      const truth = states.at(-1);
      const guess = { ...merge(unanswered, { ...PLACED, ...STEPS.lapse(PLACED) }, false), presumed: true };
      assert.equal(merge(guess, PLACED, false).state, 'LAPSED');
      assert.deepEqual(sizesOf(merge(guess, truth, true)), sizesOf(truth));
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('a price that goes back up, as when a runner is reinstated, is taken only from a fresh read', () => {
  const matched = { ...PLACED, ...STEPS.fill(PLACED, 1000, 300) };
  const cut = merge(unanswered, { ...matched, averagePriceMatched: 270 }, false);
  assert.deepEqual(
    [merge(cut, matched, false).averagePriceMatched, merge(cut, matched, true).averagePriceMatched],
    [270, 300],
  );
});

test('a kept lay takes the price that a non-runner cuts it to, and a late report does not undo that', () => {
  const lay = { ...PLACED, side: 'LAY', persistence: 'PERSIST' };
  const cut = merge({ ...unanswered, side: 'LAY' }, { ...lay, price: 240 }, false);
  assert.deepEqual([cut.price, merge(cut, lay, false).price], [240, 240]);
});
