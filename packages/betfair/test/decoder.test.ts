import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MalformedMessage, MarketCache, OrderCache } from '../src/decoder/index.ts';
import { LineSplitter } from '../src/stream/lines.ts';

const SEEDED = { seed: 1, numRuns: 200 };
const DEFINED = { status: 'OPEN', bettingType: 'ODDS', version: 1, runners: [{ id: 1, status: 'ACTIVE' }] };
const mcm = (...mc) => ({ op: 'mcm', mc: mc.map((change) => ({ id: '1.1', ...change })) });

function play(...messages) {
  const cache = new MarketCache();
  for (const message of messages) cache.apply(message);
  return cache.markets;
}

const pairs = ({ prices, sizes }) => prices.map((price, i) => [price, sizes[i]]);

test('any run of changes gives the ladders of a plain map, lines below zero and huge sizes too', async () => {
  const size = fc.oneof(
    fc.constant(0),
    fc.integer({ min: 1, max: 99_999 }),
    fc.integer({ min: 2e9, max: 2 ** 31 - 1 }).map((n) => n * 9),
  );
  const entry = fc.tuple(
    fc.integer({ min: 0, max: 9 }),
    fc.integer({ min: -15, max: 25 }).map((n) => n * 29 + 1),
    size,
  );
  await fc.assert(
    fc.property(fc.array(fc.array(entry, { maxLength: 12 }), { minLength: 1, size: 'medium' }), (updates) => {
      const decimals = (entries) => entries.map(([level, price, pence]) => [level, price / 100, pence / 100]);
      const changes = updates.map(decimals).map((bdatb) => {
        const byPrice = bdatb.map((each) => each.slice(1));
        return mcm({ rc: [{ id: 1, atb: byPrice, atl: byPrice, bdatb }] });
      });
      const [runner] = play(...changes).get('1.1').book.runners;
      const model = (key) =>
        [...new Map(updates.flat().map((each) => [each[key], each.slice(1)]))]
          .sort(([a], [b]) => a - b)
          .map(([, offer]) => offer)
          .filter(([, pence]) => pence > 0);
      assert.deepEqual(pairs(runner.availableToLay), model(1));
      assert.deepEqual(pairs(runner.availableToBack), model(1).reverse());
      assert.deepEqual(pairs(runner.virtualToBack), model(0));
    }),
    SEEDED,
  );
});

test('junk in any field is refused, or leaves only whole numbers in the book', async () => {
  const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(Infinity, -Infinity, -1, 1e300, '2', 'length'));
  const places = [
    ...['rc', 'tv', 'id', 'marketDefinition'].map((field) => (value) => ({ [field]: value })),
    ...Object.keys(DEFINED).map((field) => (value) => ({ marketDefinition: { ...DEFINED, [field]: value } })),
    ...['id', 'hc', 'atb', 'trd', 'bdatl', 'ltp', 'tv'].map((field) => (value) => ({
      rc: [{ id: 1, [field]: value }],
    })),
    ...[0, 1].map((at) => (value) => ({ rc: [{ id: 1, atb: [[2, 5].with(at, value)] }] })),
    ...[0, 1, 2].map((at) => (value) => ({ rc: [{ id: 1, bdatl: [[0, 2, 5].with(at, value)] }] })),
  ];
  await fc.assert(
    fc.property(fc.constantFrom(...places), junk, (place, value) => {
      const start = mcm({ marketDefinition: DEFINED, rc: [{ id: 1, atb: [[2, 1]], bdatl: [[0, 2, 1]] }] });
      let markets;
      try {
        markets = play(start, mcm(place(value)));
      } catch (error) {
        return assert.ok(error instanceof MalformedMessage);
      }
      const { book } = markets.get('1.1');
      for (const { availableToBack, virtualToLay, traded, lastTraded, totalMatched } of book.runners) {
        const figures = [
          ...[availableToBack, virtualToLay, traded].flatMap(pairs).flat(),
          lastTraded ?? 0,
          totalMatched,
        ];
        assert.ok([...figures, book.totalMatched].every((figure) => Number.isSafeInteger(figure) && figure >= 0));
      }
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('an image replaces the cache at its first part only, and keeps the later of two versions', () => {
  const part = (segmentType, id, version = 1) => ({
    ...mcm({ id, img: true, marketDefinition: { ...DEFINED, version } }),
    ct: 'SUB_IMAGE',
    segmentType,
  });
  const markets = play(
    mcm({}),
    part('SEG_START', '1.2', 5),
    part('SEG', '1.3'),
    part(undefined, '1.4'),
    part('SEG_END', '1.2', 4),
  );
  assert.deepEqual([[...markets.keys()], markets.get('1.2').book.version], [['1.2', '1.3', '1.4'], 5]);
  assert.deepEqual([...play(part(undefined, '1.2'), part(undefined, '1.3')).keys()], ['1.3']);
});

test('an empty level ladder changes nothing, but an empty traded ladder clears', () => {
  const [runner] = play(
    mcm({ rc: [{ id: 1, bdatb: [[0, 2, 5]], trd: [[2, 5]] }] }),
    mcm({ rc: [{ id: 1, bdatb: [], trd: [] }] }),
  ).get('1.1').book.runners;
  assert.deepEqual([pairs(runner.virtualToBack), pairs(runner.traded)], [[[200, 500]], []]);
});

test('matched volume is the same whether the stream states it, states a part of it, or leaves it out', () => {
  const volumes = (...changes) => {
    const { book } = play(...changes.map((change) => mcm(change))).get('1.1');
    return [book.totalMatched, ...book.runners.map((runner) => runner.totalMatched)];
  };
  const trades = [
    { id: 1, trd: [[2, 10]], runner: 10, market: 10 },
    { id: 1, trd: [[3, 5]], runner: 15, market: 15 },
    { id: 2, trd: [[4, 7]], runner: 7, market: 22 },
    { id: 1, trd: [[2, 12]], runner: 17, market: 24 },
    { id: 1, trd: [[2.5, 1]], runner: 18, market: 25 },
    { id: 1, trd: [[3, 0]], runner: 13, market: 20 },
    { id: 1, trd: [[2, 0]], runner: 1, market: 8 },
    { id: 1, trd: [[5, 2]], runner: 3, market: 10 },
  ];
  const forms = {
    live: ({ id, trd, runner, market }) => ({ tv: market, rc: [{ id, trd, tv: runner }] }),
    historic: ({ id, trd }) => ({ rc: [{ id, trd, tv: trd[0][1] }] }),
    'no volumes': ({ id, trd }) => ({ rc: [{ id, trd }] }),
    'no ladder': ({ id, runner }) => ({ rc: [{ id, tv: runner }] }),
  };
  for (const [name, form] of Object.entries(forms))
    assert.deepEqual(volumes(...trades.map(form)), [1000, 300, 700], name);
  assert.deepEqual(volumes(...trades.map(forms.historic), { rc: [{ id: 1, trd: [] }] }), [700, 0, 700]);
});

const ocm = (runner) => ({ op: 'ocm', oc: [{ id: '1.1', orc: [{ id: 1, ...runner }] }] });

test('a starting-price bet has only its liability until the off gives it a size and a price', () => {
  const cache = new OrderCache();
  const bet = { id: '7', side: 'B', status: 'E', pt: 'MOC', ot: 'MOC', bsp: 10, p: 'NaN', s: 0, pd: 1 };
  assert.partialDeepStrictEqual(cache.apply(ocm({ uo: [bet] })).orders, [{ size: 0, bspLiability: 1000 }]);
  const [order] = cache.apply(ocm({ uo: [{ ...bet, status: 'EC', sm: 10, avp: 4.567 }] })).orders;
  assert.deepEqual([order.size, order.price, order.averagePriceMatched], [1000, 457, 456.7]);
});

test('an image means that reports were missed, unless it brings a new bet and accounts for all the money', () => {
  const bet = (id, sizes) => ({ id, side: 'B', p: 2, pd: 1, ...sizes });
  const first = { uo: [bet('8', { sm: 5 })], mb: [[2, 5]] };
  for (const [before, image, missed] of [
    [{}, first, false],
    [{ uo: [bet('7', { sc: 5 })] }, first, false],
    [{ id: 2, uo: [bet('7', { sr: 5 })] }, first, false],
    [{ uo: [bet('7', { sr: 5 })] }, first, true],
    [{ uo: [bet('7', { sm: 5 })] }, first, true],
    [{}, { ...first, ml: [[3, 1]] }, true],
    [{ mb: [[2, 5]] }, {}, true],
  ]) {
    const cache = new OrderCache();
    cache.apply(ocm(before));
    assert.equal(
      cache.apply(ocm({ ...image, fullImage: true })).missedReports,
      missed,
      JSON.stringify([before, image]),
    );
  }
  const [fromReply] = new OrderCache().apply(ocm({ uo: [bet('7', { sr: 5 })] })).orders;
  assert.ok(new OrderCache().apply(ocm({ ...first, fullImage: true }), new Map([['7', fromReply]])).missedReports);
});

test('lines are the same however the text is cut into chunks', async () => {
  const text = '{"a":1}\r\n\r\n{"b":"é"}\r\n{"c"';
  await fc.assert(
    fc.property(fc.array(fc.nat(text.length)), (cuts) => {
      const edges = [0, ...cuts.sort((a, b) => a - b), text.length];
      const splitter = new LineSplitter();
      const lines = edges.slice(1).flatMap((end, i) => splitter.split(text.slice(edges[i], end)));
      assert.deepEqual(
        lines.map((line) => line.trim()),
        ['{"a":1}', '', '{"b":"é"}'],
      );
    }),
    SEEDED,
  );
});
