import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codes, limit, setUp } from './setup.ts';

test('a bet takes the better price, rests with the remainder, and shows in every list', async () => {
  const { place, call, marketId } = await setUp();
  const instruction = limit('BACK', 2.9, 60, { customerOrderRef: 'mine' });
  const report = await place([instruction], { customerRef: 'call-1', customerStrategyRef: 'plan' });
  assert.partialDeepStrictEqual(report, {
    status: 'SUCCESS',
    customerRef: 'call-1',
    instructionReports: [{ instruction, averagePriceMatched: 3, sizeMatched: 50, orderStatus: 'EXECUTABLE' }],
  });
  assert.partialDeepStrictEqual((await call('listCurrentOrders', { customerOrderRefs: ['mine'] })).currentOrders, [
    {
      priceSize: { price: 2.9, size: 60 },
      sizeRemaining: 10,
      customerStrategyRef: 'plan',
      matchedDate: '2030-03-02T12:00:00.000Z',
    },
  ]);
  const marketIds = [marketId];
  const [book] = await call('listMarketBook', {
    marketIds,
    orderProjection: 'EXECUTABLE',
    matchProjection: 'ROLLED_UP_BY_AVG_PRICE',
  });
  assert.partialDeepStrictEqual(book.runners[0], {
    orders: [{ avgPriceMatched: 3 }],
    matches: [{ side: 'BACK', price: 3, size: 50 }],
  });
  const [{ profitAndLosses }] = await call('listMarketProfitAndLoss', { marketIds, netOfCommission: true });
  assert.deepEqual(
    profitAndLosses.map(({ ifWin }) => ifWin),
    [95, -50, -50],
  );
  assert.partialDeepStrictEqual(await call('getAccountFunds', {}, { api: 'account' }), {
    availableToBetBalance: 940,
    exposure: -60,
  });
});

test('one bad instruction fails the whole call', async () => {
  const { place, exchange } = await setUp();
  const fillOrKill = { timeInForce: 'FILL_OR_KILL' };
  const cases = [
    [limit('BACK', 3.01, 2), 'INVALID_ODDS'],
    [limit('BACK', 3.001, 2), 'INVALID_ODDS'],
    [limit('BACK', 3, 0.5), 'INVALID_BET_SIZE'],
    [limit('BACK', 3, 2.005), 'INVALID_BET_SIZE'],
    [limit('BACK', 3, -2), 'INVALID_BET_SIZE'],
    [limit('BACK', 1.01, 1.49), 'INVALID_PROFIT_RATIO'],
    [limit('BACK', 3, 2, { selectionId: 9 }), 'INVALID_RUNNER'],
    [limit('BACK', 3, 2, { customerOrderRef: 'x'.repeat(33) }), 'INVALID_CUSTOMER_ORDER_REF'],
    [limit('BACK', 3, 2, { limitOrder: { minFillSize: 1 } }), 'UNEXPECTED_MIN_FILL_SIZE'],
    [limit('BACK', 3, 2, { limitOrder: { ...fillOrKill, minFillSize: 3 } }), 'INVALID_MIN_FILL_SIZE'],
    [limit('BACK', 3, 2, { limitOrder: { ...fillOrKill, persistenceType: 'PERSIST' } }), 'UNEXPECTED_PERSISTENCE_TYPE'],
    [limit('LAY', 4, 2), 'INVALID_BACK_LAY_COMBINATION'],
  ];
  for (const [bad, code] of cases) {
    assert.deepEqual(codes(await place([limit('BACK', 4, 2), bad])), [
      'FAILURE',
      'BET_ACTION_ERROR',
      'ERROR_IN_ORDER',
      code,
    ]);
  }
  assert.deepEqual(exchange.bets(), []);
});

test("a fault of the whole call is the report's own code", async () => {
  const { place, market, clock, refusal, marketId } = await setUp();
  const codeOf = async (rest, size = 2) => codes(await place([limit('BACK', 4, size)], rest)).slice(1);
  assert.deepEqual(await codeOf({}, 1001), ['INSUFFICIENT_FUNDS', 'ERROR_IN_ORDER']);
  assert.deepEqual(await codeOf({ marketId: '1.1' }), ['INVALID_MARKET_ID', 'ERROR_IN_ORDER']);
  await codeOf({ customerRef: 'once' });
  assert.deepEqual(await codeOf({ customerRef: 'once' }), ['DUPLICATE_TRANSACTION', 'ERROR_IN_ORDER']);
  await clock.advance(60_000);
  assert.deepEqual(await codeOf({ customerRef: 'once' }), [undefined, 'SUCCESS']);
  market.suspend();
  assert.deepEqual(await codeOf({}), ['MARKET_SUSPENDED', 'ERROR_IN_ORDER']);
  const many = (count) => ({ marketId, instructions: Array(count).fill(limit('BACK', 4, 1)) });
  assert.equal(await refusal('placeOrders', many(201)), 'INVALID_INPUT_DATA');
  for (let call = 0; call < 4; call++) assert.equal(await refusal('placeOrders', many(200)), undefined);
  assert.equal(await refusal('placeOrders', many(200)), 'TOO_MANY_REQUESTS');
});

test('a bet made before a goal lapses, with a bet id', async () => {
  const { place, market, call, marketId } = await setUp({}, { inPlay: true });
  const [{ version }] = await call('listMarketBook', { marketIds: [marketId] });
  market.goal();
  market.reopen();
  const report = await place([limit('BACK', 3, 2)], { marketVersion: { version } });
  assert.deepEqual(codes(report), ['FAILURE', 'BET_ACTION_ERROR', 'BET_TAKEN_OR_LAPSED']);
  assert.ok(report.instructionReports[0].betId);
});

test('in play the reply waits out the bet delay, unless the call is asynchronous', async () => {
  const { place, clock, exchange } = await setUp({}, { inPlay: true, betDelaySeconds: 5 });
  const replies = [];
  for (const async of [false, true]) {
    void place([limit('BACK', 3, 2)], { async }).then((report) =>
      replies.push(report.instructionReports[0].orderStatus),
    );
  }
  await clock.advance(4999);
  assert.deepEqual([replies, exchange.bets()], [['PENDING'], []]);
  await clock.advance(1);
  assert.deepEqual([replies, exchange.bets().length], [['PENDING', 'EXECUTION_COMPLETE'], 2]);
});

test('a killed order succeeds as expired, and a target sets the stake', async () => {
  const { place } = await setUp();
  const killed = await place([limit('BACK', 3, 51, { limitOrder: { timeInForce: 'FILL_OR_KILL' } })]);
  assert.partialDeepStrictEqual(killed.instructionReports, [
    { status: 'SUCCESS', sizeMatched: 0, orderStatus: 'EXPIRED' },
  ]);
  const target = (betTargetType) => limit('BACK', 3, undefined, { limitOrder: { betTargetType, betTargetSize: 30 } });
  const { instructionReports } = await place([target('PAYOUT'), target('BACKERS_PROFIT')]);
  assert.deepEqual(
    instructionReports.map(({ sizeMatched }) => sizeMatched),
    [10, 15],
  );
});

test('a cancel takes part of a bet, a bet, a market or the account', async () => {
  const { call, bet, marketId, markets, exchange } = await setUp();
  const [first, matched] = [await bet('BACK', 4, 10), await bet('BACK', 3, 2)];
  const other = markets.add();
  await exchange.placeElsewhere({ marketId: other.marketId, ...other.runner(0), side: 'LAY', price: 200, size: 500 });
  const remaining = () => exchange.bets().map(({ sizeRemaining }) => sizeRemaining);
  const instructions = [{ betId: first, sizeReduction: 3 }, { betId: matched }];
  const report = await call('cancelOrders', { marketId, instructions });
  assert.deepEqual(codes(report), ['PROCESSED_WITH_ERRORS', 'PROCESSED_WITH_ERRORS', 'SUCCESS', 'BET_TAKEN_OR_LAPSED']);
  assert.deepEqual(remaining(), [700, 0, 500]);
  assert.equal((await call('cancelOrders', { marketId, instructions: [] })).instructionReports[0].sizeCancelled, 7);
  assert.deepEqual(remaining(), [0, 0, 500]);
  assert.deepEqual(await call('cancelOrders'), { status: 'SUCCESS', instructionReports: [] });
  assert.deepEqual(remaining(), [0, 0, 0]);
});

test('a move makes a new bet with the old reference, and a failed placing leaves the cancel', async () => {
  const { call, bet, marketId, exchange } = await setUp();
  const old = await bet('BACK', 4, 10, { customerOrderRef: 'mine' });
  const move = (betId, newPrice) => call('replaceOrders', { marketId, instructions: [{ betId, newPrice }] });
  const [report] = (await move(old, 5)).instructionReports;
  const { betId } = report.placeInstructionReport;
  assert.notEqual(betId, old);
  assert.equal(report.cancelInstructionReport.sizeCancelled, 10);
  await call('updateOrders', { marketId, instructions: [{ betId, newPersistenceType: 'PERSIST' }] });
  assert.partialDeepStrictEqual(exchange.bets()[1], { betId, price: 500, orderRef: 'mine', persistence: 'PERSIST' });
  const failed = await move(await bet('LAY', 2, 900), 2.5);
  assert.deepEqual(codes(failed), ['FAILURE', 'BET_ACTION_ERROR', 'CANCELLED_NOT_PLACED']);
  assert.equal(failed.instructionReports[0].cancelInstructionReport.status, 'SUCCESS');
  assert.equal(failed.instructionReports[0].placeInstructionReport.errorCode, 'INSUFFICIENT_FUNDS');
});

test('a cancelled bet may stay in the list or vanish, and clears after a while', async () => {
  const { call, bet, exchange, clock } = await setUp({ clearingMs: 2000 });
  const betId = await bet('BACK', 4, 10);
  await call('cancelOrders');
  const current = async () => (await call('listCurrentOrders')).currentOrders;
  const cleared = async () => (await call('listClearedOrders', { betStatus: 'CANCELLED' })).clearedOrders;
  assert.partialDeepStrictEqual(await current(), [{ status: 'EXECUTION_COMPLETE', sizeCancelled: 10 }]);
  exchange.settings.endedBets = 'vanish';
  assert.deepEqual([await current(), await cleared()], [[], []]);
  await clock.advance(2000);
  assert.partialDeepStrictEqual(await cleared(), [{ betId, sizeCancelled: 10 }]);
});

test('current orders come a thousand to a page', async () => {
  const { call, place, clock } = await setUp({ balance: 1e7 });
  for (let batch = 0; batch < 6; batch++) {
    await place(Array(200).fill(limit('BACK', 4, 1)));
    await clock.advance(1000);
  }
  const page = async (params) => {
    const { currentOrders, moreAvailable } = await call('listCurrentOrders', params);
    return [currentOrders.length, moreAvailable];
  };
  assert.deepEqual(await page({}), [1000, true]);
  assert.deepEqual(await page({ fromRecord: 1000 }), [200, false]);
  assert.deepEqual(await page({ orderBy: 'BY_MATCH_TIME' }), [0, false]);
});

test('settlement pays out, and commission shows only by market', async () => {
  const { call, bet, market, marketId, clock } = await setUp();
  await bet('BACK', 3, 10);
  await bet('LAY', 3.1, 4);
  market.close([0]);
  await clock.advance(0);
  const cleared = async (groupBy) =>
    (await call('listClearedOrders', { betStatus: 'SETTLED', groupBy, includeItemDescription: true })).clearedOrders;
  assert.partialDeepStrictEqual(await cleared('BET'), [
    { betOutcome: 'WON', profit: 20, priceMatched: 3, sizeSettled: 10, itemDescription: { runnerDesc: 'Home' } },
    { betOutcome: 'LOST', profit: -8.4 },
  ]);
  assert.ok((await cleared('BET')).every((row) => !('commission' in row)));
  assert.partialDeepStrictEqual(await cleared('MARKET'), [{ marketId, betCount: 2, profit: 11.6, commission: 0.58 }]);
  assert.deepEqual((await call('listCurrentOrders')).currentOrders, []);
  assert.equal((await call('getAccountFunds', {}, { api: 'account' })).availableToBetBalance, 1011.02);
});

test('a starting-price bet holds its liability, cannot be cancelled, and takes its size at the off', async () => {
  const { place, call, market, marketId, clock } = await setUp({}, { bspMarket: true });
  const atTheOff = (side, liability, price) =>
    price
      ? { orderType: 'LIMIT_ON_CLOSE', selectionId: 101, side, limitOnCloseOrder: { liability, price } }
      : { orderType: 'MARKET_ON_CLOSE', selectionId: 101, side, marketOnCloseOrder: { liability } };
  const orders = async () => (await call('listCurrentOrders')).currentOrders;
  assert.deepEqual(codes(await place([atTheOff('LAY', 9.99), atTheOff('BACK', 1, 2.01)])).slice(2), [
    'INVALID_BET_SIZE',
    'INVALID_ODDS',
  ]);
  assert.equal((await place([atTheOff('BACK', 1000.01)])).errorCode, 'INSUFFICIENT_FUNDS');

  await place([atTheOff('LAY', 30), atTheOff('LAY', 10, 3.5)]);
  await call('cancelOrders', { marketId });
  assert.partialDeepStrictEqual(await orders(), [
    { orderType: 'MARKET_ON_CLOSE', status: 'EXECUTION_COMPLETE', bspLiability: 30, sizeRemaining: 0 },
    { orderType: 'LIMIT_ON_CLOSE', status: 'EXECUTION_COMPLETE', bspLiability: 10 },
  ]);
  assert.equal((await call('getAccountFunds', {}, { api: 'account' })).exposure, -40);

  market.update((book) => (book.runners[0].startingPrice = 400));
  market.turnInPlay();
  assert.partialDeepStrictEqual(await orders(), [
    { status: 'EXECUTION_COMPLETE', sizeMatched: 10, averagePriceMatched: 4 },
    { status: 'EXECUTION_COMPLETE', sizeMatched: 0, sizeLapsed: 10 },
  ]);
  assert.equal(codes(await place([atTheOff('BACK', 5)]))[2], 'MARKET_NOT_OPEN_FOR_BSP_BETTING');
  market.close([0]);
  await clock.advance(0);
  assert.equal((await call('getAccountFunds', {}, { api: 'account' })).availableToBetBalance, 970);
});
