import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { trader } from './trader.ts';
import { VENUES } from './venues.ts';

const OFFERS = {
  offers: [
    {
      back: [
        [310, 400],
        [300, 400],
      ],
      lay: [[320, 10_000]],
    },
  ],
};

const codes = (outcomes) => outcomes.map((outcome) => outcome.code ?? outcome.status);

/** Matched, remaining, cancelled, lapsed and voided. */
const sizes = (order) => [
  order.sizeMatched,
  order.sizeRemaining,
  order.sizeCancelled,
  order.sizeLapsed,
  order.sizeVoided,
];

/** What the engine relies on, whichever venue it is given. */
const CONTRACT = {
  async 'a bet takes the best prices, rests for the remainder and ties up its stake'(open) {
    const { bet, call, market } = await open(OFFERS);
    const order = await bet('BACK', 1000, 300, { orderRef: 'mine' });
    await bet('LAY', 200, 200);
    assert.deepEqual(
      [sizes(order), order.averagePriceMatched, order.marketId],
      [[800, 200, 0, 0, 0], 305, market.marketId],
    );
    assert.deepEqual(await call('listOrders', { orderRefs: ['mine'] }), [order]);
    assert.partialDeepStrictEqual(await call('funds'), { available: 99_000, exposure: 1000 });
  },

  async 'an empty list of markets has no orders'(open) {
    const { bet, call } = await open();
    await bet('BACK', 1000, 300);
    assert.deepEqual(await call('listOrders', { marketIds: [] }), []);
  },

  async 'one bad instruction fails the call, and each is told why'(open) {
    const { place, instruction, call, market } = await open();
    const sound = () => instruction('BACK', 1000, 300);
    assert.deepEqual(codes(await place([sound(), instruction('BACK', 1000, 203)])), ['ERROR_IN_ORDER', 'INVALID_ODDS']);
    assert.deepEqual(codes(await place([instruction('BACK', 99, 300)])), ['INVALID_BET_SIZE']);
    assert.deepEqual(codes(await place([instruction('BACK', 149, 101)])), ['INVALID_PROFIT_RATIO']);
    assert.deepEqual(codes(await place([instruction('LAY', 60_000, 300)])), ['INSUFFICIENT_FUNDS']);
    market.suspend();
    assert.deepEqual(codes(await place([sound(), sound()])), ['MARKET_SUSPENDED', 'MARKET_SUSPENDED']);
    assert.deepEqual(await call('listOrders', {}), []);
  },

  async 'a later match and a voiding are reported'(open) {
    const { bet, market, reported, voidBet } = await open();
    const { betId } = await bet('BACK', 1000, 300);
    market.trade(0, 300, 600);
    await reported((order) => order.betId === betId && order.sizeMatched === 300 && order.sizeRemaining === 700);
    voidBet(betId);
    await reported((order) => order.sizeVoided === 300 && order.sizeMatched === 0);
  },

  async 'part of a bet is cancelled, and the rest keeps its place in the queue'(open) {
    const { bet, call, market, reported } = await open({ offers: [{ lay: [[300, 1000]] }] });
    const { betId } = await bet('BACK', 1000, 300);
    market.trade(0, 300, 2000, { lay: [[300, 5000]] });
    assert.deepEqual(await call('reduce', market.marketId, betId, 600), { status: 'accepted', sizeCancelled: 600 });
    assert.equal((await call('reduce', market.marketId, betId, 0)).code, 'INVALID_BET_SIZE');
    market.trade(0, 300, 800);
    await reported((order) => order.betId === betId && order.sizeMatched === 400 && order.sizeCancelled === 600);
  },

  async 'starting-price bets are listed with no size, cannot be cancelled, and are struck at the off'(open) {
    const { bet, call, market, reported } = await open({ bspMarket: true });
    const atTheOff = (bspLiability) => ({ bspLiability, persistence: 'MARKET_ON_CLOSE' });
    const lay = await bet('LAY', 0, 0, atTheOff(3000));
    const back = await bet('BACK', 0, 500, atTheOff(1000));
    assert.deepEqual([lay.bspLiability, lay.price, back.bspLiability, back.price], [3000, 0, 1000, 500]);
    assert.deepEqual(await call('listOrders', {}), [lay, back]);
    assert.deepEqual(codes(await call('cancel', market.marketId, [lay.betId])), ['BET_TAKEN_OR_LAPSED']);
    market.goOff([400]);
    await reported((order) => order.betId === lay.betId && order.sizeMatched === 1000 && !order.bspLiability);
    market.close([1]);
    assert.partialDeepStrictEqual(await call('listSettledBets', market.marketId), [
      { size: 1000, price: 400, profit: 1000, atStartingPrice: true },
    ]);
  },

  async 'an each-way bet ties up two stakes, and a place is settled on its terms'(open) {
    const { bet, call, market } = await open({ kind: 'EACH_WAY_5', offers: [{ back: [[1100, 5000]] }] });
    await bet('BACK', 1000, 1100);
    assert.equal((await call('funds')).exposure, 2000);
    market.close([1], [0]);
    assert.partialDeepStrictEqual(await call('listSettledBets', market.marketId), [
      { kind: 'EACH_WAY_5', profit: 1000 },
    ]);
  },

  async 'fill or kill leaves nothing resting'(open) {
    const { bet } = await open(OFFERS);
    assert.deepEqual(sizes(await bet('BACK', 1000, 300, { fillOrKill: {} })), [0, 0, 1000, 0, 0]);
    assert.deepEqual(sizes(await bet('BACK', 1000, 300, { fillOrKill: { minFill: 100 } })), [800, 0, 200, 0, 0]);
  },

  async 'a cancel takes the bets named and no others'(open) {
    const { bet, call, read, market, markets } = await open();
    const [first, second] = [await bet('BACK', 1000, 300), await bet('BACK', 1000, 400)];
    const elsewhere = await bet('BACK', 1000, 300, { on: markets.add() });
    assert.deepEqual(await call('cancel', market.marketId, []), []);
    assert.deepEqual(await call('cancel', market.marketId, [first.betId]), [
      { status: 'accepted', sizeCancelled: 1000 },
    ]);
    assert.deepEqual(codes(await call('cancel', market.marketId, [first.betId, second.betId])), [
      'BET_TAKEN_OR_LAPSED',
      'accepted',
    ]);
    assert.deepEqual(sizes(await read(first.betId)), [0, 0, 1000, 0, 0]);
    assert.deepEqual(await call('cancelAll', { marketId: market.marketId }), { status: 'accepted' });
    assert.equal((await read(elsewhere.betId)).sizeRemaining, 1000);
    assert.deepEqual(await call('cancelAll', 'account'), { status: 'accepted' });
    assert.partialDeepStrictEqual(await call('funds'), { available: 100_000, exposure: 0 });
  },

  async 'a list too long for one call is still answered in order'(open) {
    const { place, instruction, call, market } = await open();
    const placed = await place(Array.from({ length: 210 }, (_, index) => instruction('BACK', 100 + index, 300)));
    const cancels = await call(
      'cancel',
      market.marketId,
      placed.map(({ order }) => order.betId),
    );
    assert.deepEqual(
      cancels.map((each) => each.sizeCancelled),
      placed.map((_, index) => 100 + index),
    );
  },

  async 'a move gives a new id under the old reference, and its cancel stands if the placing fails'(open) {
    const { bet, call, read, market } = await open(OFFERS);
    const move = async ({ betId }, newPrice) =>
      (await call('replace', market.marketId, market.book.version, [{ betId, newPrice }]))[0];
    const old = await bet('BACK', 1000, 400);
    const { order, sizeCancelled } = await move(old, 310);
    assert.notEqual(order.betId, old.betId);
    assert.deepEqual([sizeCancelled, sizes(order), order.price], [1000, [400, 600, 0, 0, 0], 310]);
    assert.equal((await read(order.betId)).orderRef, old.orderRef);
    assert.equal((await move(old, 300)).code, 'BET_TAKEN_OR_LAPSED');
    market.suspend();
    assert.deepEqual(await move(order, 500), {
      status: 'cancelledNotPlaced',
      sizeCancelled: 600,
      code: 'MARKET_SUSPENDED',
    });
  },

  async 'at the off a bet lapses unless it is kept, and one made before the off lapses on arrival'(open) {
    const { bet, call, read, place, instruction, market } = await open();
    const [lapsing, kept] = [await bet('BACK', 1000, 300), await bet('BACK', 1000, 400)];
    assert.deepEqual(codes(await call('setPersistence', market.marketId, [kept.betId], 'PERSIST')), ['accepted']);
    market.turnInPlay();
    assert.deepEqual(sizes(await read(lapsing.betId)), [0, 0, 0, 1000, 0]);
    assert.deepEqual(await read(kept.betId), { ...kept, persistence: 'PERSIST' });
    const [late] = await place([instruction('BACK', 1000, 300)], market, market.book.version - 1);
    assert.equal(late.code, 'BET_TAKEN_OR_LAPSED');
    assert.equal((await read(late.betId)).sizeLapsed, 1000);
  },

  async 'in play the answer waits out the bet delay'(open) {
    const { bet, clock } = await open({ ...OFFERS, inPlay: true, betDelaySeconds: 5 });
    const sentAt = clock.now();
    assert.equal((await bet('LAY', 1000, 320)).sizeMatched, 1000);
    assert.ok(clock.now() - sentAt >= 5000);
  },

  async 'a line bet keeps its line, and risks its stake'(open) {
    const { bet, read, call, market } = await open({ kind: 'LINE', offers: [{ lay: [[23_350, 5000]] }] });
    const order = await bet('LAY', 1000, 23_350);
    assert.deepEqual([order.averagePriceMatched, (await read(order.betId)).averagePriceMatched], [23_350, 23_350]);
    assert.equal((await call('funds')).exposure, 1000);
    market.close({ line: 24_000 });
    const [{ kind, price, profit }] = await call('listSettledBets', market.marketId);
    assert.deepEqual([kind, price, profit], ['LINE', 23_350, 1000]);
  },

  async 'a handicap bet goes to its own line'(open) {
    const { bet, read, market } = await open({
      kind: 'HANDICAP',
      offers: [{ back: [[400, 5000]] }, {}, { back: [[301, 5000]] }],
    });
    const order = await read((await bet('BACK', 1000, 301, market.runner(2))).betId);
    assert.deepEqual([order.handicap, order.averagePriceMatched], [-1, 301]);
  },

  async 'a closed market leaves the orders, and enters the results and the balance'(open) {
    const { bet, call, read, market, clock } = await open(OFFERS);
    const { betId, placedAt } = await bet('BACK', 800, 300);
    const { marketId } = market;
    const settledAt = clock.now();
    market.close([0]);
    assert.deepEqual(await call('listOrders', {}), []);
    assert.equal((await read(betId)).sizeMatched, 800);
    assert.partialDeepStrictEqual(await call('funds'), { available: 101_558, exposure: 0 });
    const [result, ...others] = await call('listSettledMarkets', { from: settledAt - 1, to: settledAt + 1 });
    const names = { marketName: 'Match Odds', eventName: 'Home v Away', sportId: '1', sportName: 'Soccer' };
    assert.deepEqual(
      [result, others],
      [{ ...result, ...names, marketId, settledAt, betCount: 1, profit: 1640, commission: 82 }, []],
    );
    assert.deepEqual(await call('listSettledMarkets', { from: settledAt + 1, to: clock.now() }), []);
    assert.deepEqual(await call('listSettledBets', marketId), [
      {
        ...market.runner(0),
        betId,
        marketId,
        placedAt,
        runnerName: 'Home',
        side: 'BACK',
        price: 305,
        size: 800,
        profit: 1640,
      },
    ]);
  },
};

for (const [venueName, openVenue] of Object.entries(VENUES)) {
  describe(venueName, () => {
    for (const [name, check] of Object.entries(CONTRACT)) {
      test(name, (context) => check((script) => trader(context, openVenue, script)));
    }
  });
}
