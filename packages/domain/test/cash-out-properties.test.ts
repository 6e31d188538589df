import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { asMatched, CLASSIC, planCashOut, priceAt, stakeFault } from '../src/index.ts';
import { GBP, id, marketOf } from './fixtures.ts';

const RUNS = { seed: 3, numRuns: 2000 };

const steps = fc.array(
  fc.tuple(
    fc.integer({ min: 1, max: 6 }),
    fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 500, max: 200_000 })),
  ),
  { maxLength: 6, size: 'max' },
);

function offers(middle, direction, gaps) {
  let tick = middle;
  return gaps.flatMap(([gap, size]) => {
    tick += direction * gap;
    return tick < 0 || tick > 349 ? [] : [[priceAt(CLASSIC, tick) / 100, size / 100]];
  });
}

const bet = fc.record({
  side: fc.constantFrom('BACK', 'LAY'),
  drift: fc.integer({ min: -15, max: 15 }),
  size: fc.integer({ min: 100, max: 10_000 }),
});
const runner = fc.record({
  middle: fc.integer({ min: 0, max: 280 }),
  below: steps,
  above: steps,
  bets: fc.array(bet, { maxLength: 2 }),
});
const position = fc
  .tuple(fc.array(runner, { minLength: 2, maxLength: 6 }), fc.nat(3))
  .map(([runners, slippageTicks]) => ({
    ...marketOf(
      runners.map(({ middle, below, above }) => ({ back: offers(middle, -1, below), lay: offers(middle, 1, above) })),
    ),
    orders: runners.flatMap(({ middle, bets }, i) =>
      bets.map(({ side, drift, size }) =>
        asMatched({ ...id(i + 1), side, size, price: priceAt(CLASSIC, middle + drift) }),
      ),
    ),
    slippageTicks,
  }));

function offersFor(book, { selectionId, side }) {
  const { prices, sizes } = book.runners[selectionId - 1][side === 'BACK' ? 'availableToBack' : 'availableToLay'];
  return prices.map((price, i) => [price, sizes[i]]);
}

/** A plain matching engine and plain settlement, sharing no code with the plan. */
function fill(book, leg) {
  let size = 0;
  let winnings = 0;
  for (const [price, offered] of offersFor(book, leg)) {
    if (leg.side === 'BACK' ? price < leg.price : price > leg.price) break;
    const taken = Math.min(offered, leg.size - size);
    size += taken;
    winnings += taken * (price - 100);
  }
  return { ...leg, size, winnings: Math.round(winnings / 100) };
}

const struck = (orders) =>
  orders.map((order) => ({
    ...order,
    size: order.sizeMatched,
    winnings: Math.round((order.sizeMatched * (order.price - 100)) / 100),
  }));
const signed = (each, amount) => (each.side === 'BACK' ? amount : -amount);

function worstAfter({ book, orders }, legs) {
  const bets = [...struck(orders), ...legs.map((leg) => fill(book, leg))];
  const ifWins = ({ selectionId }) =>
    bets.reduce((sum, each) => sum + signed(each, each.selectionId === selectionId ? each.winnings : -each.size), 0);
  return Math.min(...book.runners.map(ifWins));
}

/** Each runner's net stakes times odds, closed through the depth to the nearest penny, wherever that is a valid bet. */
function perRunnerFormula({ book, orders }) {
  return book.runners.flatMap(({ selectionId }) => {
    const net = struck(orders).reduce(
      (sum, each) => sum + (each.selectionId === selectionId ? signed(each, each.winnings + each.size) : 0),
      0,
    );
    const leg = { ...id(selectionId), side: net > 0 ? 'LAY' : 'BACK', size: 0, price: 0 };
    let left = Math.abs(net) * 100;
    for (const [price, offered] of offersFor(book, leg)) {
      if (left < 1e-6) break;
      const taken = Math.min(offered, left / price);
      Object.assign(leg, { price, size: leg.size + taken });
      left -= taken * price;
    }
    leg.size = Math.round(leg.size);
    return leg.size === 0 || stakeFault(GBP, 'ODDS', leg.size, leg.price) ? [] : [leg];
  });
}

test('the quote equals the result of filling the plan, and every leg is valid and matches in full', async () => {
  const holds = (input, percent, one) => {
    const { legs, profit } = planCashOut({ ...input, percent, runner: one ? id(1) : undefined });
    assert.equal(profit, worstAfter(input, legs));
    for (const leg of legs) {
      assert.equal(stakeFault(GBP, 'ODDS', leg.size, leg.price), undefined);
      assert.equal(fill(input.book, leg).size, leg.size);
    }
  };
  await fc.assert(fc.property(position, fc.constantFrom(100, 100, 50, 5), fc.boolean(), holds), RUNS);
});

test('the quote is never below the per-runner formula’s, nor below doing nothing, and needs no more orders', async () => {
  const holds = (input) => {
    const { legs, profit } = planCashOut(input);
    assert.ok(profit >= worstAfter(input, perRunnerFormula(input)));
    assert.ok(profit >= worstAfter(input, []));
    assert.ok(
      legs.filter((leg) => !leg.follows).length <= new Set(input.orders.map((order) => order.selectionId)).size,
    );
  };
  await fc.assert(fc.property(position, holds), RUNS);
});

test('a plan that says it closes in full leaves only rounding between the outcomes', async () => {
  const holds = (input) => {
    const { status, after, remainders } = planCashOut(input);
    fc.pre(status === 'full' && remainders.length === 0);
    const highestOdds = Math.max(
      ...input.book.runners.flatMap((each) => [...each.availableToBack.prices, ...each.availableToLay.prices]),
      200,
    );
    assert.ok(after.best - after.worst <= (3 * highestOdds) / 100);
  };
  await fc.assert(fc.property(position, holds), { ...RUNS, numRuns: 500 });
});
