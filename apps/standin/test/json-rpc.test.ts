import assert from 'node:assert/strict';
import { test } from 'node:test';
import { limit, setUp } from './setup.ts';

const BETTING = '/exchange/betting/json-rpc/v1';

test('each API numbers its exceptions in its own way', async () => {
  const { rpc } = await setUp({ appKeys: ['live-key'] });
  const cases = [
    [{ 'X-Application': '' }, 'NO_APP_KEY', 'ANGX-0004', 'AANGX-0011'],
    [{ 'X-Application': 'other' }, 'INVALID_APP_KEY', 'ANGX-0007', 'AANGX-0004'],
    [{ 'X-Authentication': '' }, 'NO_SESSION', 'ANGX-0005', 'AANGX-0010'],
    [{ 'X-Authentication': 'old' }, 'INVALID_SESSION_INFORMATION', 'ANGX-0003', 'AANGX-0002'],
  ];
  for (const [headers, errorCode, betting, account] of cases) {
    assert.partialDeepStrictEqual((await rpc('listCurrentOrders', {}, { headers })).error, {
      code: -32099,
      message: betting,
      data: { exceptionname: 'APINGException', APINGException: { errorCode } },
    });
    assert.partialDeepStrictEqual((await rpc('getAccountFunds', {}, { api: 'account', headers })).error, {
      message: account,
      data: { exceptionname: 'AccountAPINGException', AccountAPINGException: { errorCode } },
    });
  }
});

test('a request that cannot be read gets its protocol error', async () => {
  const { rpc, post } = await setUp();
  const errorOf = async (body) => (await (await post(BETTING, body)).json()).error;
  assert.deepEqual(await errorOf('{"method":'), { code: -32700, message: 'DSC-0008' });
  for (const body of ['[]', '7', 'null', '{}']) assert.equal((await errorOf(body)).code, -32600);
  assert.equal((await errorOf(`${'['.repeat(100_000)}null${']'.repeat(100_000)}`)).code, -32700);
  assert.deepEqual(await errorOf('{"method":"Other/v1.0/x"}'), { code: -32601, message: 'DSC-0023' });
  assert.deepEqual((await rpc('constructor')).error, { code: -32601, message: 'DSC-0021' });
  assert.deepEqual((await rpc('listEventTypes')).error, { code: -32602, message: 'DSC-0018' });
  assert.deepEqual((await rpc('listEventTypes', { filter: 1 })).error, { code: -32602, message: 'DSC-0009' });
  assert.equal((await post('/other', '')).status, 404);
  assert.equal((await post(BETTING, '{}', { Expect: '100-continue' })).status, 417);
});

test('a batch gets a reply for each call; nulls and numbers in strings are read', async () => {
  const { post } = await setUp();
  const method = 'SportsAPING/v1.0/listMarketCatalogue';
  const batch = [
    { id: 1, method, params: { filter: { eventTypeIds: [1], venues: null }, maxResults: '1', sort: null } },
    { id: 2, method, params: { filter: {} } },
  ];
  assert.deepEqual(await (await post(BETTING, JSON.stringify(batch))).json(), [
    { jsonrpc: '2.0', id: 1, result: [{ marketId: '1.900000001', marketName: 'Match Odds', totalMatched: 0 }] },
    { jsonrpc: '2.0', id: 2, error: { code: -32602, message: 'DSC-0018' } },
  ]);
});

test('a fourth order list in flight is refused, while prices and bets pass', async () => {
  const { exchange, refusal, marketId, place } = await setUp();
  const hold = exchange.inject({ on: 'listCurrentOrders', hold: true, times: 3 });
  const held = [1, 2, 3].map(() => refusal('listCurrentOrders'));
  assert.equal(await refusal('listMarketBook', { marketIds: [marketId], orderProjection: 'ALL' }), 'TOO_MANY_REQUESTS');
  assert.equal(await refusal('listMarketBook', { marketIds: [marketId] }), undefined);
  assert.equal((await place([limit('BACK', 3, 2)])).status, 'SUCCESS');
  hold.release();
  assert.deepEqual(await Promise.all(held), [undefined, undefined, undefined]);
  assert.equal(await refusal('listCurrentOrders'), undefined);
});

test('a fault strikes before or after the exchange acts', async () => {
  const { exchange, bet, place, clock } = await setUp();
  exchange.inject({ on: 'placeOrders', drop: true });
  await assert.rejects(bet('BACK', 4, 2), TypeError);
  assert.equal(exchange.bets().length, 0);
  exchange.inject({ on: 'placeOrders', at: 'reply', drop: true });
  await assert.rejects(bet('BACK', 4, 2), TypeError);
  assert.equal(exchange.bets().length, 1);
  exchange.inject({ on: 'placeOrders', at: 'reply', report: 'TIMEOUT' });
  assert.equal((await place([limit('BACK', 4, 2)])).status, 'TIMEOUT');
  assert.equal(exchange.bets().length, 2);
  exchange.inject({ on: 'placeOrders', report: 'TIMEOUT', actsAfterMs: 9000 });
  assert.equal((await place([limit('BACK', 4, 2)])).status, 'TIMEOUT');
  await clock.advance(8999);
  assert.equal(exchange.bets().length, 2);
  await clock.advance(1);
  assert.equal(exchange.bets().length, 3);
});

test('a fault can give a code, a status, a bad body or a delay', async () => {
  const { exchange, refusal, post, clock } = await setUp();
  exchange.inject({ error: 'SERVICE_BUSY' });
  assert.equal(await refusal('listCurrentOrders'), 'SERVICE_BUSY');
  exchange.inject({ status: 503 });
  assert.equal((await post(BETTING, '{}')).status, 503);
  exchange.inject({ body: '{"resu' });
  await assert.rejects(refusal('listCurrentOrders'), SyntaxError);
  exchange.inject({ delayMs: 3000 });
  const answeredAt = refusal('listCurrentOrders').then(() => clock.now());
  const sentAt = clock.now();
  await clock.advance(5000);
  assert.equal((await answeredAt) - sentAt, 3000);
});

test('a missed heartbeat cancels every unmatched bet', async () => {
  const { call, bet, clock, exchange } = await setUp();
  const beat = (preferredTimeoutSeconds) => call('heartbeat', { preferredTimeoutSeconds }, { api: 'heartbeat' });
  await bet('BACK', 4, 2);
  assert.deepEqual(await beat(1), { actualTimeoutSeconds: 10, actionPerformed: 'NONE' });
  await clock.advance(9000);
  await beat(10);
  await clock.advance(9000);
  assert.equal(exchange.bets()[0].sizeRemaining, 200);
  await clock.advance(1000);
  assert.equal(exchange.bets()[0].sizeCancelled, 200);
  assert.deepEqual(await beat(0), { actualTimeoutSeconds: 0, actionPerformed: 'ALL_BETS_CANCELLED' });
});
