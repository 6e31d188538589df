import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MarketCache } from '@greenbook/betfair/decoder';
import { displayedOffers } from '@greenbook/domain';
import * as fc from 'fast-check';
import { APP_KEY, setUp } from './setup.ts';

const ORDERS = { op: 'orderSubscription', id: 3 };
const marketsOf = (fields, rest = {}) => ({ op: 'marketSubscription', id: 2, marketDataFilter: { fields }, ...rest });

test('a connection must authenticate and subscribe in time, and speak JSON', async () => {
  const { connect, clock, token } = await setUp({ streamConnectionLimit: 1 });
  async function endsWith(text, errorCode) {
    const client = await connect({ authenticate: false });
    const [opening, status] = await client.write(text);
    assert.equal(opening.op, 'connection');
    assert.partialDeepStrictEqual(status, { op: 'status', statusCode: 'FAILURE', errorCode, connectionClosed: true });
    assert.ok(client.closed);
  }
  const authentication = (session) => `${JSON.stringify({ op: 'authentication', appKey: APP_KEY, session })}\r\n`;
  await endsWith('nonsense\r\n', 'INVALID_INPUT');
  await endsWith('x'.repeat(70_000), 'INVALID_INPUT');
  await endsWith('{"op":"other"}\r\n', 'INVALID_REQUEST');
  await endsWith('{"op":"orderSubscription"}\r\n', 'NOT_AUTHORIZED');
  await endsWith(authentication('old'), 'INVALID_SESSION_INFORMATION');
  const idle = await connect();
  await endsWith(authentication(token), 'MAX_CONNECTION_LIMIT_EXCEEDED');
  await clock.advance(15_000);
  assert.equal((await idle.next())[0].errorCode, 'TIMEOUT');
});

test('an image is followed by deltas in pounds, then by heartbeats', async () => {
  const { connect, market, marketId, clock, exchange } = await setUp({ currency: 'AUD', rate: 2 });
  const client = await connect();
  const [status, image] = await client.send(marketsOf(['EX_ALL_OFFERS', 'EX_BEST_OFFERS'], { heartbeatMs: 1 }));
  assert.equal(status.statusCode, 'SUCCESS');
  assert.partialDeepStrictEqual(image, { op: 'mcm', id: 2, ct: 'SUB_IMAGE', heartbeatMs: 500, conflateMs: 0 });
  assert.deepEqual(image.mc, [
    {
      id: marketId,
      img: true,
      rc: [{ id: 101, atb: [[3, 25]], atl: [[3.1, 25]], batb: [[0, 3, 25]], batl: [[0, 3.1, 25]] }],
    },
  ]);
  market.setOffers(0, { back: [] });
  assert.deepEqual((await client.next())[0].mc, [
    { id: marketId, rc: [{ id: 101, atb: [[3, 0]], batb: [[0, 0, 0]] }] },
  ]);
  await clock.advance(1000);
  exchange.stream.setLate(true);
  assert.deepEqual(
    (await client.next()).map(({ ct, status }) => `${ct} ${status}`),
    ['HEARTBEAT undefined', 'HEARTBEAT undefined', 'HEARTBEAT 503'],
  );
});

test('a large image comes in segments, and too many markets leave the old subscription running', async () => {
  const { connect, markets, market } = await setUp({ segmentSize: 2, streamMarketLimit: 5 });
  for (let count = 0; count < 5; count++) markets.add({ kind: count === 0 ? 'LINE' : 'ODDS' });
  const client = await connect();
  const soccer = { segmentationEnabled: true, marketFilter: { eventTypeIds: ['1'] } };
  const [, ...segments] = await client.send(marketsOf(['EX_MARKET_DEF'], soccer));
  assert.deepEqual(
    segments.map(({ ct, segmentType, mc, clk }) => [ct, segmentType, mc.length, clk !== undefined]),
    [
      ['SUB_IMAGE', 'SEG_START', 2, false],
      ['SUB_IMAGE', 'SEG', 2, false],
      ['SUB_IMAGE', 'SEG_END', 1, true],
    ],
  );
  const [refused] = await client.send(marketsOf(['EX_MARKET_DEF'], { id: 9 }));
  assert.partialDeepStrictEqual(refused, { errorCode: 'SUBSCRIPTION_LIMIT_EXCEEDED', connectionClosed: false });
  market.goal();
  assert.partialDeepStrictEqual(await client.next(), [
    { id: 2, mc: [{ marketDefinition: { status: 'SUSPENDED', suspendReason: 'Goal' } }] },
  ]);
});

test('conflation merges updates, and a delayed key has three minutes of it', async () => {
  const { connect, market, marketId, clock, exchange } = await setUp();
  const client = await connect();
  await client.send(marketsOf(['EX_LTP'], { conflateMs: 1000 }));
  market.trade(0, 300, 200);
  market.trade(0, 305, 200);
  assert.deepEqual(await client.next(), []);
  await clock.advance(1000);
  assert.deepEqual((await client.next())[0].mc, [{ id: marketId, con: true, rc: [{ id: 101, ltp: 3.05 }] }]);
  exchange.settings.delayedAppKeys = [APP_KEY];
  assert.equal((await client.send(marketsOf(['EX_LTP'])))[1].conflateMs, 180_000);
});

test('a client that loses messages and resumes by its clocks ends with the true books', async () => {
  const offers = fc.uniqueArray(fc.tuple(fc.integer({ min: 101, max: 110 }), fc.integer({ min: 1, max: 3 })), {
    selector: ([price]) => price,
  });
  const step = fc.record({
    market: fc.nat(1),
    runner: fc.nat(2),
    offers: fc.record({ back: offers, lay: offers, virtualBack: offers }),
    link: fc.constantFrom('up', 'up', 'lost', 'resumed'),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    const { connect, market, markets, exchange } = await setUp({ segmentSize: 1 });
    const scripted = [market, markets.add()];
    const cache = new MarketCache();
    const clocks = {};
    let client;
    function read(messages) {
      for (const message of messages.filter(({ op }) => op === 'mcm')) {
        cache.apply(message);
        for (const name of ['initialClk', 'clk']) clocks[name] = message[name] ?? clocks[name];
      }
    }
    async function resume() {
      exchange.stream.break();
      client = await connect();
      read(await client.send(marketsOf(undefined, { segmentationEnabled: true, ...clocks })));
    }
    await resume();
    for (const { market, runner, offers, link } of steps) {
      if (link === 'lost') exchange.stream.stall();
      if (link === 'resumed') exchange.stream.break();
      scripted[market].trade(runner, 100 + offers.back.length + 1, 200, offers);
      if (link === 'resumed') await resume();
      read(await client.next());
    }
    await resume();
    const ladders = ({ runners }) =>
      runners.map((each) => [each.availableToBack, each.availableToLay, each.traded, displayedOffers(each, 'BACK', 3)]);
    for (const { marketId, book } of scripted)
      assert.deepEqual(ladders(cache.markets.get(marketId).book), ladders(book));
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('resuming gives a delta, and forgotten clocks are refused', async () => {
  const { connect, market, marketId, exchange } = await setUp();
  const [, { initialClk, clk }] = await (await connect()).send(marketsOf(['EX_LTP']));
  exchange.stream.break();
  market.trade(1, 400, 200);
  const resume = async () => (await (await connect()).send(marketsOf(['EX_LTP'], { initialClk, clk }))).at(-1);
  const { ct, mc } = await resume();
  assert.deepEqual([ct, mc], ['RESUB_DELTA', [{ id: marketId, rc: [{ id: 102, ltp: 4 }] }]]);
  exchange.stream.forgetClocks();
  assert.equal((await resume()).errorCode, 'INVALID_CLOCK');
});

test('the order stream holds executable orders in its image, then each change, void and settlement', async () => {
  const { connect, bet, exchange, market, marketId } = await setUp();
  await bet('BACK', 3, 5);
  const betId = await bet('LAY', 2, 10, { customerOrderRef: 'mine' });
  const client = await connect();
  const [, image] = await client.send(ORDERS);
  assert.partialDeepStrictEqual(image.oc, [
    {
      id: marketId,
      fullImage: true,
      orc: [{ id: 101, mb: [[3, 5]], uo: [{ id: betId, status: 'E', side: 'L', rfo: 'mine' }] }],
    },
  ]);
  assert.equal(image.oc[0].orc[0].uo.length, 1);
  const change = async () => (await client.next())[0].oc[0];
  exchange.paper.fillBet(betId);
  assert.partialDeepStrictEqual((await change()).orc, [
    { ml: [[2, 10]], uo: [{ status: 'EC', sm: 10, sr: 0, avp: 2 }] },
  ]);
  exchange.paper.voidBet(betId);
  assert.partialDeepStrictEqual((await change()).orc, [{ ml: [[2, 0]], uo: [{ sm: 0, sv: 10 }] }]);
  market.close([0]);
  assert.deepEqual(await change(), { id: marketId, closed: true });
});

test('a snapshot gives matched totals in place of the order, and a move can lose its reference', async () => {
  const { connect, bet, exchange, market, marketId } = await setUp({ movedRefs: 'lost' });
  const betId = await bet('BACK', 4, 5, { customerOrderRef: 'mine' });
  const client = await connect();
  await client.send(ORDERS);
  await exchange.paper.venue.replace(marketId, market.book.version, [{ betId, newPrice: 500 }]);
  const orders = (await client.next()).flatMap(({ oc }) => oc[0].orc[0].uo);
  assert.deepEqual(
    orders.map(({ rfo }) => rfo),
    ['mine', ''],
  );
  exchange.stream.setSnapshots('runner');
  exchange.paper.fillBet(orders[1].id);
  assert.deepEqual((await client.next())[0].oc, [{ id: marketId, orc: [{ id: 101, fullImage: true, mb: [[5, 5]] }] }]);
});

test('a resumed order stream tells what was sent but never read', async () => {
  const { connect, bet, exchange } = await setUp();
  const betId = await bet('BACK', 4, 5);
  await bet('BACK', 5, 5);
  const client = await connect();
  const [, { initialClk, clk }] = await client.send(ORDERS);
  exchange.stream.stall();
  exchange.paper.fillBet(betId);
  assert.deepEqual(await client.next(), []);
  const [, delta] = await (await connect()).send({ ...ORDERS, initialClk, clk });
  assert.deepEqual(
    delta.oc[0].orc[0].uo.map(({ id, sm }) => [id, sm]),
    [[betId, 5]],
  );
});

test('a market that was bet on and settled during a break is told on resuming, and is in no image', async () => {
  const { connect, bet, exchange, market, marketId } = await setUp();
  const [, { initialClk, clk }] = await (await connect()).send(ORDERS);
  exchange.stream.break();
  await bet('BACK', 3, 5);
  market.close([0]);
  const [, delta] = await (await connect()).send({ ...ORDERS, initialClk, clk });
  assert.partialDeepStrictEqual(delta.oc, [{ id: marketId, closed: true, orc: [{ uo: [{ sm: 5 }] }] }]);
  assert.equal((await (await connect()).send(ORDERS))[1].oc, undefined);
});

test('an expired session closes the stream, and a refused stream takes no connection', async () => {
  const { connect, exchange } = await setUp();
  const client = await connect();
  exchange.expireSessions();
  assert.equal((await client.next())[0].errorCode, 'INVALID_SESSION_INFORMATION');
  exchange.stream.refuse();
  await assert.rejects(connect());
});
