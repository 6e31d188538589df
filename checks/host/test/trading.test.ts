import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestPrice } from '@greenbook/domain';
import { decode } from '@msgpack/msgpack';
import { expectBets } from '../../acceptance/market-steps.ts';
import { fakeNtfy } from '../programs.ts';
import { rig, until, WITH_STOP } from './rig.ts';

test('a command is obeyed once, over a kill too, and never late; a second host is refused the journal', async (t) => {
  const { exchange, market, host, device, back } = await rig(t);
  await host.spawn();
  await assert.rejects(host.start({ port: 0 }), /Another host is using/);
  const [phone, tablet] = [await device(), await device()];
  await phone.link.call('setPolicy', { marketCap: 2500 });
  const command = { id: '1', expiresAt: Date.now() + 200_000, action: back({}, 400) };
  const first = await phone.engine.send(command);
  assert.equal(phone.engine.state().trading[market.marketId].bets[0].id, first.ids[0]);
  assert.deepEqual(await phone.engine.send(command), first);
  assert.equal((await phone.engine.send({ ...command, id: '2', expiresAt: Date.now() - 5000 })).code, 'EXPIRED');
  // Another device's ids are its own.
  assert.equal((await tablet.engine.send({ ...command, action: back({}, 500) })).status, 'sent');
  await expectBets(exchange, ['BACK 1000@400', 'BACK 1000@500']);

  await host.stop();
  await until(() => phone.link.status === 'unreachable');
  assert.equal(phone.engine.state().phase, 'offline');
  assert.partialDeepStrictEqual(await phone.send(back()), { status: 'refused', code: 'HOST_UNREACHABLE' });
  await host.spawn();
  await until(() => phone.engine.state().phase === 'ready');
  assert.deepEqual(await phone.engine.send(command), first);
  assert.equal(phone.engine.state().policy.marketCap, 2500);
  await expectBets(exchange, ['BACK 1000@400', 'BACK 1000@500']);
});

test('an alert that ntfy could not take goes after a restart, once and with no amount, and so does word of the exchange', async (t) => {
  const { exchange, market, host, device, back } = await rig(t);
  const ntfy = await fakeNtfy();
  t.after(ntfy.close);
  const titles = async () => (await ntfy.messages()).map(({ title }) => title.replace('Practice: ', ''));
  const start = () => host.start({ ntfy: { url: ntfy.topicUrl } });
  ntfy.refusing = true;
  await start();
  const phone = await device();
  await phone.send(back(WITH_STOP));
  await until(() => phone.engine.state().trading[market.marketId]?.protection === 'guarded');
  market.setPrices(0, 350, 355);
  await until(() => phone.link.host.ntfy === 'failing' && exchange.bets().length === 2);
  await host.stop();
  ntfy.refusing = false;
  await start();
  await until(async () => (await titles()).includes('Stop fired'));
  assert.partialDeepStrictEqual(await ntfy.messages(), [{ message: 'Home v Away: Match Odds', priority: 5 }]);

  exchange.stream.refuse();
  exchange.stream.break();
  exchange.inject({ status: 503, times: Infinity });
  await exchange.clock.advance(12_000);
  await until(async () => (await titles()).includes('Your host has lost Betfair'));
  assert.equal((await fetch(`${host.url}/health`)).status, 503);
  exchange.clearFaults();
  exchange.stream.allow();
  await until(async () => (await titles()).includes('Your host is back on Betfair'));
  exchange.expireSessions();
  await exchange.clock.advance(12_000);
  await until(async () => (await titles()).includes('Your host is signed out of Betfair'));
  await host.signIn();
  await until(() => host.running.hosted.served.state().exchange === 'connected');

  await host.stop();
  await start();
  await until(() => host.running.hosted.served.state().engine.phase === 'ready');
  await exchange.clock.advance(2000);
  assert.equal((await titles()).filter((title) => title === 'Stop fired').length, 1);
  assert.doesNotMatch((await ntfy.messages()).map(({ title, message }) => title + message).join(), /\d/);
});

test('a device that does not keep up gets the latest prices and no backlog, while another gets them as they come', async (t) => {
  const { exchange, market, host, device, socket } = await rig(t);
  await host.start();
  const quick = await device();
  const slow = await socket();
  slow.say({ type: 'hello', version: 1, key: quick.key });
  slow.say({ type: 'watch', open: [market.marketId] });
  const quickPrice = () => bestPrice(quick.feed.book(market.marketId).runners[0], 'BACK');
  for (let price = 200; price < 260; price += 2) {
    market.setPrices(0, price, price + 2);
    await until(() => quickPrice() === price);
  }
  const held = slow.heard.length;
  assert.ok(held <= 1 + 16 + 1, `${held} frames`);
  slow.say({ type: 'ack' });
  await until(() => slow.heard.slice(held).some(Buffer.isBuffer));
  const [, [, ...changes]] = decode(slow.heard.slice(held).find(Buffer.isBuffer));
  assert.deepEqual(changes.find((change) => change[0] === 0).slice(1, 3), [258, 100_000]);
  assert.equal(exchange.requests('authentication').length, 1);
});

test('in practice no order reaches the exchange, and a reset opens another desk', async (t) => {
  const { exchange, market, host, device, back } = await rig(t);
  await host.start({ practice: true });
  const phone = await device();
  assert.equal(phone.mode, 'practice');
  await phone.send(back());
  await until(() => phone.engine.state().trading[market.marketId]?.matched.length === 1);
  await phone.link.call('resetPractice', {}).catch(() => undefined);
  await until(() => phone.link.status === 'otherDesk');
  const after = await device();
  assert.deepEqual(after.engine.state().trading, {});
  assert.equal(after.paper.balance(), 100_000);
  assert.deepEqual(exchange.requests('placeOrders'), []);
});
