import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holding, openRig } from './rig.ts';

test('a repeated command gets its first result and does nothing, also after a restart', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const action = { type: 'place', ...rig.intent(market, 'BACK', 400, 1000) };
  const command = { id: 'tap', expiresAt: rig.clock.now() + 2000, action };
  const first = await rig.outcome(rig.engine.send(command), 500);
  assert.deepEqual(await rig.engine.send(command), first);
  const started = rig.start();
  assert.deepEqual(await rig.engine.send(command), first);
  await started;
  assert.deepEqual([await rig.engine.send(command), rig.sent('place').length], [first, 1]);
  await rig.settle(600_000);
  assert.equal((await rig.engine.send(command)).code, 'EXPIRED');
  assert.equal((await rig.engine.send({ ...command, expiresAt: rig.clock.now() + 600_000 })).code, 'EXPIRY_TOO_FAR');
});

test('the state is plain data', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { offset: 2, stop: 3 } });
  await rig.cashOut(market, { percent: 50 });
  const state = rig.engine.state();
  assert.deepEqual(structuredClone(state), state);
});

test('a market whose step throws says so, and the others go on', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { stop: 3 } });
  const other = await rig.open();
  await rig.bet(other, 'BACK', 300, 1000, { stop: 3 });
  const { ladder } = market.market;
  rig.engine.state().markets[market.marketId].ladder = undefined;
  for (const each of [market, other]) await rig.prices(each, 370, 375);
  const { protection, reason } = rig.trading(market);
  assert.deepEqual([protection, reason, rig.result(other)], ['unguarded', 'MARKET_FAULT', [-200, -200]]);
  await rig.settle(5000);
  assert.equal(rig.told('marketFault').length, 1);
  rig.engine.state().markets[market.marketId].ladder = ladder;
  await rig.settle(1000);
  assert.deepEqual([rig.result(market), rig.standing().includes('Market not watched')], [[-200, -200], false]);
});

test('each damaged record is set aside and named, and the rest opens', async () => {
  const { rig, market, id } = await holding('BACK', 1000, { exits: { stop: 3 } });
  await rig.bet(market, 'BACK', 300, 2000, { stop: 4 });
  const { records } = rig.journal;
  const key = `market:${market.marketId}`;
  records.set(key, JSON.stringify({ ...JSON.parse(records.get(key)), runners: undefined }));
  records.set(`bracket:${id}`, '{"id":"');
  await rig.start();
  assert.deepEqual([rig.engine.state().phase, rig.trading(market).stops.length], ['ready', 1]);
  assert.match(rig.reads('storage'), /^2 saved records were damaged.*offset and stop are lost/);
  assert.equal(JSON.parse(records.get(`damaged:bracket:${id}`)), '{"id":"');
  await rig.start();
  assert.equal(rig.told('storage').length, 1);
});

test('a cancel that is refused in a suspension is offered again as the market reopens', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const id = await rig.bet(market, 'BACK', 400, 1000);
  market.suspend();
  rig.wire.cancel = () => [{ status: 'rejected', code: 'MARKET_SUSPENDED' }];
  assert.equal((await rig.cancel({ ids: [id] })).code, 'CANCEL_REFUSED_IN_SUSPENSION');
  market.reopen();
  await rig.settle();
  assert.deepEqual([rig.standing(), rig.sent('cancel').length], [['Bets still unmatched'], 1]);
});

test('a killed fill-or-kill and an unknown bet that is found are told', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 400, 1000, { fillOrKill: true });
  Object.assign(rig.wire, { muted: true, place: rig.loseReply });
  await rig.bet(market, 'BACK', 500, 1000);
  assert.deepEqual(
    rig.alerts.map(({ title }) => title),
    ['Bet killed', 'Bet found'],
  );
});

test('a market that closes and opens again trades and counts', async () => {
  const { rig, market } = await holding('BACK', 1000);
  market.close([0]);
  await rig.settle(1000);
  market.reopen();
  await rig.prices(market, 300, 305);
  await rig.betElsewhere(market, 'BACK', 300, 5000);
  await rig.settle(20_000);
  assert.partialDeepStrictEqual(rig.trading(market), { settled: false, protection: 'unguarded' });
  assert.equal(rig.check(rig.intent(market, 'BACK', 300, 1000)).status, 'allowed');
});
