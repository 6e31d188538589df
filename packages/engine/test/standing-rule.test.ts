import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPORT } from '@greenbook/domain';
import { DEFAULT_POLICY } from '../src/index.ts';
import { holding, START } from './rig.ts';

const MINUTE = 60_000;
const RACE = { sportId: SPORT.horseRacing, startTime: START + 10 * MINUTE };
const every = (greenRacesSeconds) => ({ ...DEFAULT_POLICY, greenRacesSeconds });
const heldRace = (side = 'BACK', script = RACE, seconds = 30) =>
  holding(side, 1000, { script, policy: every(seconds) });
const rules = (rig, { marketId }) => rig.engine.state().trading[marketId].rules;
const seconds = (rig, market) => rules(rig, market).map((rule) => rule.seconds);

test('each race that is traded is greened before the off, on either side and across a restart', async () => {
  for (const [side, result] of [
    ['BACK', 200],
    ['LAY', -210],
  ]) {
    const { rig, market } = await heldRace(side);
    await rig.start({ policy: every(30) });
    await rig.prices(market, 248, 250);
    await rig.settle(9 * MINUTE + 29_000);
    assert.equal(rig.exchange.orders().length, 1);
    await rig.settle(2000);
    for (const profit of rig.result(market)) assert.ok(Math.abs(profit - result) <= 1, `${side} made ${profit}`);
  }
});

test('a match, a bet struck after the moment, and one placed elsewhere are left alone', async () => {
  const match = await heldRace('BACK', { ...RACE, sportId: SPORT.soccer });
  assert.deepEqual(seconds(match.rig, match.market), []);
  const { rig, market } = await heldRace('BACK', { ...RACE, startTime: START + 20_000 });
  assert.deepEqual(seconds(rig, market), []);
  const other = await rig.open(RACE);
  const instruction = { ...other.runner(0), side: 'BACK', price: 300, size: 500, persistence: 'LAPSE', orderRef: '' };
  await rig.exchange.venue.place({
    marketId: other.marketId,
    marketVersion: other.book.version,
    instructions: [instruction],
  });
  await rig.settle(1000);
  assert.deepEqual(seconds(rig, other), []);
});

test("a rule that the trader removes stays removed, and the trader's own is kept", async () => {
  const { rig, market } = await heldRace();
  await rig.send({ type: 'removeRule', ruleId: rules(rig, market)[0].id });
  await rig.bet(market, 'BACK', 300, 500);
  rig.engine.setPolicy(every(30));
  assert.deepEqual(seconds(rig, market), []);
  await rig.addRule({ type: 'cashOutBeforeOff', marketId: market.marketId, seconds: 90 });
  for (const setting of [45, 0, 60]) rig.engine.setPolicy(every(setting));
  assert.deepEqual(seconds(rig, market), [90]);
});

test('held races follow the setting, also when it changed while the engine was off', async () => {
  const { rig, market } = await heldRace('BACK', RACE, 0);
  const after = (setting) => (rig.engine.setPolicy(every(setting)), seconds(rig, market));
  // 3,600 would be due already.
  assert.deepEqual([0, 30, 60, 3600, 0, 20].map(after), [[], [30], [60], [60], [], [20]]);
  await rig.settle();
  await rig.start({ policy: every(45) });
  assert.deepEqual(seconds(rig, market), [45]);
  await rig.start({ policy: every(0) });
  assert.deepEqual(seconds(rig, market), []);
});
