import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  asMatched,
  asUnmatched,
  CLASSIC,
  MatchedTotals,
  planCashOut,
  positionOf,
  priceAt,
  worstCase,
} from '../src/index.ts';
import { HANDICAP, id, LINE, marketOf } from './fixtures.ts';

const RUNS = { seed: 14, numRuns: 150 };
const FIELD = [0, 1, 2, 3];

// The settler lists every ending by brute force, and shares no code with the product. An ending says how each bet fares.
const product = (choices) => FIELD.reduce((rows) => rows.flatMap((row) => choices.map((each) => [...row, each])), [[]]);
const count = (row, mark) => row.filter((each) => each === mark).length;
const whenRows = (marks, keep) =>
  product(marks)
    .filter(keep)
    .map((row) => (bet) => row[bet.selectionId - 1]);
const ALL_VOID = () => 'void';
const oneWinner = whenRows(['won', 'lost'], (row) => count(row, 'won') === 1);
const scores = (from, to, fares) => Array.from({ length: to - from + 1 }, (_, i) => (bet) => fares(bet, from + i));
const byLead = (lead) => ({ 0: 'void', 0.25: 'halfWon', '-0.25': 'halfLost' })[lead] ?? (lead > 0 ? 'won' : 'lost');
const eachWay = (divisor, places) => ({
  fields: { kind: `EACH_WAY_${divisor}`, marketType: 'EACH_WAY' },
  book: { numberOfWinners: places },
  divisor,
  endings: whenRows(['won', 'placed', 'lost'], (row) => count(row, 'won') === 1 && count(row, 'placed') === places - 1),
});

const KINDS = {
  'one winner': { endings: oneWinner, startingPrices: true },
  'a field that may grow': { book: { complete: false }, endings: [...oneWinner, () => 'lost'] },
  'a hidden runner': {
    hidden: true,
    endings: whenRows(['won', 'lost'], (row) => count(row, 'won') === 1 && row[3] === 'lost'),
  },
  places: {
    fields: { marketType: 'PLACE' },
    book: { numberOfWinners: 2 },
    endings: whenRows(['won', 'lost'], (row) => count(row, 'won') === 2),
    startingPrices: true,
  },
  'void on a draw': { fields: { marketType: 'DRAW_NO_BET' }, endings: [...oneWinner, ALL_VOID] },
  'unknown rules': { fields: { marketType: 'SPECIAL' }, endings: [...oneWinner, ALL_VOID] },
  'first scorer': {
    book: { runnersVoidable: true, complete: false },
    endings: whenRows(['won', 'lost', 'void'], (row) => count(row, 'won') <= 1),
  },
  'voidable runners in a complete field': {
    book: { runnersVoidable: true },
    endings: [...whenRows(['won', 'lost', 'void'], (row) => count(row, 'won') === 1), ALL_VOID],
  },
  'any scorer': {
    book: { runnersVoidable: true, numberOfWinners: 0 },
    endings: whenRows(['won', 'lost', 'void'], () => true),
  },
  'each way, two places': eachWay(4, 2),
  'each way, three places': eachWay(5, 3),
  'each way with no more runners than places': { ...eachWay(5, 4), divisor: undefined, endings: oneWinner },
  handicap: {
    fields: HANDICAP,
    runners: [id(1, -0.75), id(2, 0.75), id(1, -1), id(2, 1)],
    endings: scores(-4, 4, (bet, margin) => byLead((bet.selectionId === 1 ? margin : -margin) + bet.handicap)),
  },
  line: {
    fields: LINE,
    runners: [id(1)],
    priceAt: (tick) => 50 + 100 * tick,
    evens: true,
    endings: scores(0, 300, (bet, runs) => (runs * 100 < bet.price ? 'won' : 'lost')),
  },
};

function pays({ divisor, evens }, bet, fate) {
  const odds = evens ? 1 : bet.price / 100 - 1;
  const single = { won: odds, halfWon: odds / 2, void: 0, halfLost: -0.5, lost: -1, placed: -1 }[fate];
  const place = divisor === undefined ? 0 : fate === 'lost' ? -1 : odds / divisor;
  const backers = bet.size * (single + place);
  return (bet.side === 'BACK' ? 1 : -1) * Math.sign(backers) * Math.floor(Math.abs(backers) + 0.500001);
}

const total = (kind, bets, ending) => bets.reduce((sum, bet) => sum + pays(kind, bet, ending(bet)), 0);
const everyTotal = (kind, bets) => kind.endings.map((ending) => total(kind, bets, ending));

/** What a waiting starting-price bet becomes at this price. */
function struckAt(bet, price) {
  const within = bet.price === 0 || (bet.side === 'BACK' ? price >= bet.price : price <= bet.price);
  const size = bet.side === 'BACK' ? bet.bspLiability : Math.floor(bet.bspLiability / (price / 100 - 1));
  return { ...bet, price, size: within ? size : 0 };
}

function fill(book, leg) {
  const runner = book.runners.find((each) => each.selectionId === leg.selectionId && each.handicap === leg.handicap);
  const { prices, sizes } = leg.side === 'BACK' ? runner.availableToBack : runner.availableToLay;
  let [size, payout] = [0, 0];
  prices.forEach((price, i) => {
    const taken = (leg.side === 'BACK' ? price >= leg.price : price <= leg.price)
      ? Math.min(sizes[i], leg.size - size)
      : 0;
    size += taken;
    payout += taken * price;
  });
  assert.equal(size, leg.size, 'a leg matches in full');
  return { ...leg, price: payout / size };
}

const money = fc.integer({ min: 100, max: 20_000 });
const anyBet = fc.record({
  side: fc.constantFrom('BACK', 'LAY'),
  drift: fc.integer({ min: -15, max: 15 }),
  size: money,
});
const anyRunner = fc.record({
  tick: fc.integer({ min: 20, max: 260 }),
  depth: fc.array(money, { minLength: 0, maxLength: 3, size: 'max' }),
  matched: fc.array(anyBet, { maxLength: 2 }),
  unmatched: fc.array(anyBet, { maxLength: 1 }),
  atTheOff: fc.array(fc.tuple(anyBet, fc.boolean()), { maxLength: 1 }),
});

function build(kind, drawn) {
  const at = kind.priceAt ?? ((tick) => priceAt(CLASSIC, tick));
  const ids = kind.runners ?? FIELD.map((i) => id(i + 1));
  const offers = ({ tick, depth }, way) => depth.map((size, i) => [at(tick + way * (i + 1)) / 100, size / 100]);
  const runners = ids.map(({ selectionId, handicap }, i) => ({
    ...{ id: selectionId, handicap, back: offers(drawn[i], -1), lay: offers(drawn[i], 1) },
    status: kind.hidden && i === 3 ? 'HIDDEN' : 'ACTIVE',
  }));
  const stake = (i, { side, drift, size }) => ({ ...ids[i], side, size, price: at(drawn[i].tick + drift) });
  const stakes = (list) => ids.flatMap((_, i) => drawn[i][list].map((bet) => stake(i, bet)));
  const waiting = ids.flatMap((_, i) =>
    drawn[i].atTheOff.map(([bet, limited]) => ({
      ...stake(i, bet),
      size: 0,
      bspLiability: bet.size,
      ...(!limited && { price: 0 }),
    })),
  );
  return {
    ...marketOf(runners, kind.fields, kind.book),
    matched: stakes('matched'),
    unmatched: stakes('unmatched'),
    waiting: kind.startingPrices ? waiting : [],
  };
}

const anyMarket = fc.array(anyRunner, { minLength: 4, maxLength: 4 });
const STARTING_PRICES = [101, 240, 1300, 100_000];

for (const [name, kind] of Object.entries(KINDS)) {
  test(`${name}: the range and the worst case are those of a settler that tries every ending`, () => {
    const holds = (drawn) => {
      const { market, shape, matched, unmatched } = build(kind, drawn);
      const totals = new MatchedTotals(market.kind);
      const orders = matched.map((bet) => asMatched(bet));
      for (const order of orders) totals.add(order);
      const results = everyTotal(kind, matched);
      const position = positionOf(shape, orders);
      assert.deepEqual([position.worst, position.best], [Math.min(...results), Math.max(...results)]);
      assert.deepEqual(positionOf(shape, totals.orders), position);
      const subsets = unmatched.reduce((sets, bet) => sets.flatMap((set) => [set, [...set, bet]]), [matched]);
      const least = Math.min(...subsets.flatMap((bets) => everyTotal(kind, bets)));
      assert.equal(worstCase(shape, [...orders, ...unmatched.map(asUnmatched)]), least);
    };
    fc.assert(fc.property(anyMarket, holds), RUNS);
  });

  test(`${name}: after a cash-out no ending pays less than the worst that it showed`, () => {
    const holds = (drawn, percent) => {
      const input = build(kind, drawn);
      const orders = [...input.matched.map((bet) => asMatched(bet)), ...input.waiting.map(asUnmatched)];
      const { legs, after, profit } = planCashOut({ ...input, orders, percent });
      const bets = [...input.matched, ...legs.map((leg) => (kind.evens ? leg : fill(input.book, leg)))];
      for (const price of STARTING_PRICES) {
        const struck = input.waiting.map((bet) => struckAt(bet, price));
        assert.ok(Math.min(...everyTotal(kind, [...bets, ...struck])) >= after.worst);
        assert.ok(Math.min(...everyTotal(kind, [...input.matched, ...struck])) >= worstCase(input.shape, orders));
      }
      if (input.waiting.length === 0) assert.equal(after.worst, Math.min(...everyTotal(kind, bets)));
      assert.ok(profit === after.worst || after.voids || after.awaitsStartingPrice, 'a higher quote says why');
    };
    fc.assert(fc.property(anyMarket, fc.constantFrom(100, 100, 50), holds), RUNS);
  });
}

test('each way, no valid stake on either side leaves a runner a better worst result than its close', () => {
  const kind = KINDS['each way, three places'];
  const holds = (drawn) => {
    const alone = drawn.map((runner, i) => ({ ...runner, depth: [900], matched: i === 0 ? runner.matched : [] }));
    const input = build(kind, alone);
    const { profit } = planCashOut({ ...input, orders: input.matched.map((bet) => asMatched(bet)) });
    const { availableToBack, availableToLay } = input.book.runners[0];
    for (const [side, { prices }] of [
      ['BACK', availableToBack],
      ['LAY', availableToLay],
    ]) {
      for (let size = 100; size <= 900; size += 7) {
        const tried = Math.min(...everyTotal(kind, [...input.matched, { ...id(1), side, size, price: prices[0] }]));
        assert.ok(profit + 1 >= tried, `${side} ${size} leaves ${tried}, over ${profit}`);
      }
    }
  };
  fc.assert(fc.property(anyMarket, holds), { ...RUNS, numRuns: 60 });
});
