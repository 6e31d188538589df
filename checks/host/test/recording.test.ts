import assert from 'node:assert/strict';
import { appendFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createReplay, loadFile } from '@greenbook/simulator';
import { withDiskFile } from '@greenbook/simulator/node';
import { sumBy } from 'remeda';
import { fillGaps } from '../../../apps/mobile/src/trading/price-history/fill-gaps.ts';
import { AT_THREE, rig, until } from './rig.ts';

test("a filter's markets are recorded with no device there, over a restart and a cut line, for charts and for replay", async (t) => {
  const { exchange, market, host, device } = await rig(t);
  const race = exchange.source.add({
    sportId: '7',
    event: 'Ascot',
    runners: ['Arkle', 'Mill House'],
    offers: [AT_THREE],
  });
  const { marketId } = race;
  const folder = join(host.folder, 'recordings');
  async function start() {
    const { hosted } = await host.start({ recordFilter: { sports: ['7'], startWithinHours: 2 } });
    const { feed, engine } = hosted.served;
    await until(() => feed.freshness(marketId)?.source === 'stream' && engine.state().markets[marketId]);
    return async (price) => {
      race.trade(0, price, 2000);
      await until(() => feed.book(marketId).runners[0].lastTraded === price);
      await exchange.clock.advance(1500);
    };
  }

  let tradeAt = await start();
  for (const price of [300, 305]) await tradeAt(price);
  await host.stop();
  appendFileSync(join(folder, `${marketId}.jsonl`), '{"op":"mcm","pt":17');
  await exchange.clock.advance(60_000);
  tradeAt = await start();
  await tradeAt(320);
  assert.deepEqual(readdirSync(folder), [`${marketId}.jsonl`]);

  const phone = await device();
  const history = () => phone.link.call('priceHistory', { marketId, runner: '101:0' });
  const pricesIn = (stretches) => stretches.map(({ prices }) => prices['101:0'].filter((_, index) => index % 2 === 1));
  const [before, after] = await history();
  assert.deepEqual([pricesIn([before]), pricesIn([after])[0].at(-1)], [[[300, 305]], 320]);
  assert.ok(after.from - before.to >= 60_000);

  race.close([1]);
  await until(async () => (await history()) && readdirSync(folder).includes(`${marketId}.jsonl.gz`));
  assert.deepEqual(readdirSync(folder).sort(), [`${market.marketId}.jsonl`, `${marketId}.jsonl.gz`].sort());
  assert.deepEqual(pricesIn(await history()), pricesIn([before, after]));
  const recording = await withDiskFile(join(folder, `${marketId}.jsonl.gz`), (file) => loadFile(file));
  assert.deepEqual(recording.notes, []);
  const replay = createReplay({ recordings: [recording], clock: exchange.clock });
  t.after(() => replay.stop());
  assert.partialDeepStrictEqual(replay.market(marketId), {
    event: { name: 'Ascot' },
    runners: [{ name: 'Arkle' }, { name: 'Mill House' }],
  });
});

test('recordings stay within their limit, and a file that had to go starts again with an image', async (t) => {
  const { market, host, device } = await rig(t);
  await host.start({ recordingLimitBytes: 4000 });
  const phone = await device();
  const folder = join(host.folder, 'recordings');
  const sizes = [];
  for (let price = 200; price < 280; price += 2) {
    market.trade(0, price, 2000, { back: [[price, 500]], lay: [[price + 2, 500]] });
    await until(() => phone.feed.book(market.marketId).runners[0].lastTraded === price);
    await phone.link.call('priceHistory', { marketId: market.marketId, runner: '101:0' });
    sizes.push(sumBy(readdirSync(folder), (name) => statSync(join(folder, name)).size));
    for (const name of readdirSync(folder)) await withDiskFile(join(folder, name), (file) => loadFile(file));
  }
  assert.ok(Math.max(...sizes) <= 4000);
  assert.ok(
    sizes.slice(sizes.indexOf(0)).some((size) => size > 0),
    String(sizes),
  );
});

test("a chart takes the host's record only where the device has none, opening with the price then standing", () => {
  const stretch = (from, to, points) => ({ from, to, prices: { a: points }, matchedAt: {} });
  const own = [stretch(10_000, 20_000, [0, 999]), stretch(40_000, 50_000, [0, 999])];
  assert.deepEqual(fillGaps(own, [stretch(0, 45_000, [0, 200, 15, 210, 30, 220, 44, 230])], 'a'), [
    stretch(0, 10_000, [0, 200]),
    own[0],
    stretch(20_000, 40_000, [0, 210, 10, 220]),
    own[1],
  ]);
});
