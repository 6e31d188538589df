import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stakeRules } from '@greenbook/domain';
import { DEFAULT_POLICY, previewExits } from '../src/index.ts';
import { openRig } from './rig.ts';

test('one fill, reported three times, gives one offset at 2.96 and one alert', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
  for (let poll = 0; poll < 2; poll++) {
    rig.report(...rig.exchange.orders());
    await rig.settle(1000);
  }
  assert.deepEqual([rig.shown(market, 'offset'), rig.alerts.length], [['LAY 1000@296 EXECUTABLE'], 1]);
  assert.deepEqual([rig.trading(market).protection, rig.engine.state().armed], ['exitResting', 0]);
  assert.doesNotMatch(rig.alerts[0].title, /\d/);
});

test('the offset is what the slip previewed, in both directions and with both stakes', async () => {
  const cases = [
    [{}, 'BACK', 296, 1000, [40, 0]],
    [{}, 'LAY', 310, 1000, [100, 0]],
    [{ offsetDirection: 'higherLay' }, 'BACK', 310, 1000, [-100, 0]],
    [{ offsetStake: 'greened' }, 'BACK', 296, 1014, [13, 14]],
  ];
  for (const [policy, side, price, size, result] of cases) {
    const rig = await openRig({ policy });
    const market = await rig.open({ offers: [] });
    await rig.fill(await rig.bet(market, side, 300, 1000, { offset: 2 }));
    await rig.fill(rig.bets(market, 'offset')[0].id);
    const { offset } = previewExits(
      market.market,
      { side, price: 300, size: 1000 },
      { offsetTicks: 2, stopTicks: 0 },
      { ...DEFAULT_POLICY, ...policy },
      stakeRules('GBP'),
    );
    assert.deepEqual([offset.price, offset.size, [offset.ifWins, offset.ifLoses]], [price, size, result]);
    assert.deepEqual(
      [rig.shown(market, 'offset'), rig.result(market)],
      [[`${offset.side} ${size}@${price} EXECUTION_COMPLETE`], result],
    );
  }
});

test('an offset counts from the matched price, and covers each partial fill that makes a valid stake', async () => {
  const rig = await openRig();
  const market = await rig.open({ offers: [{ back: [[320, 400]] }] });
  await rig.bet(market, 'BACK', 300, 400, { offset: 2 });
  assert.deepEqual(rig.shown(market, 'offset'), ['LAY 400@310 EXECUTABLE']);

  const id = await rig.bet(market, 'BACK', 500, 1000, { offset: 2 });
  const sizes = [];
  for (const size of [60, 60, 880])
    sizes.push(
      await rig.fill(id, size).then(() =>
        rig
          .bets(market, 'offset')
          .slice(1)
          .map((bet) => bet.size),
      ),
    );
  assert.deepEqual(sizes, [[], [120], [120, 880]]);
});

test('an offset never matches the rest of its own entry', async () => {
  const rig = await openRig({ policy: { offsetDirection: 'higherLay' } });
  const market = await rig.open({ offers: [{ back: [[300, 400]] }] });
  const id = await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
  assert.equal(rig.find(id).sizeMatched, 400);
  await rig.cancel({ ids: [id] });
  await rig.settle();
  assert.deepEqual(rig.shown(market, 'offset'), ['LAY 400@310 EXECUTABLE']);
});

test('one scalp after another each gets its whole offset', async () => {
  const rig = await openRig();
  const market = await rig.open({ offers: [] });
  for (let scalp = 0; scalp < 5; scalp++) {
    await rig.fill(await rig.bet(market, 'LAY', 300, 1000, { offset: 4 }));
    await rig.fill(rig.bets(market, 'offset').at(-1).id);
  }
  assert.deepEqual(rig.shown(market, 'offset'), Array(5).fill('BACK 1000@320 EXECUTION_COMPLETE'));
});

test('an offset that the trader cancels or moves stays so, and later fills are still covered', async () => {
  const rig = await openRig({ policy: { offsetStake: 'greened' } });
  const market = await rig.open({ offers: [] });
  const id = await rig.bet(market, 'BACK', 400, 2000, { offset: 10 });
  await rig.fill(id, 700);
  await rig.cancel({ ids: [rig.bets(market, 'offset')[0].id] });
  await rig.fill(id);
  await rig.move(rig.bets(market, 'offset')[1].id, 450);
  await rig.start();
  await rig.settle(60_000);
  assert.deepEqual(rig.shown(market, 'offset'), [
    'LAY 800@350 CANCELLED',
    'LAY 1486@350 CANCELLED',
    'LAY 1155@450 EXECUTABLE',
  ]);
});

test('a position closed elsewhere loses its offset and stop, and they do not wake for a later bet', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 300, 1000, { offset: 2, stop: 3 });
  await rig.betElsewhere(market, 'LAY', 305, 492);
  assert.deepEqual(rig.shown(market, 'offset'), ['LAY 1000@296 CANCELLED', 'LAY 500@296 EXECUTABLE']);
  await rig.betElsewhere(market, 'LAY', 305, 492);
  await rig.bet(market, 'BACK', 300, 1000);
  await rig.prices(market, 400, 410);
  assert.deepEqual(rig.shown(market, 'offset'), ['LAY 1000@296 CANCELLED', 'LAY 500@296 CANCELLED']);
  assert.deepEqual(
    [rig.bets(market, 'stop'), rig.trading(market).stops, rig.trading(market).protection],
    [[], [], 'unguarded'],
  );
});

test('a refused offset is tried four times and then reported, and a refused stake only once', async () => {
  for (const [code, tries] of [
    ['SERVICE_UNAVAILABLE', 4],
    ['INVALID_PROFIT_RATIO', 1],
  ]) {
    const rig = await openRig();
    const market = await rig.open();
    rig.wire.place = (send, { instructions }) =>
      instructions[0].side === 'BACK' ? send() : [{ status: 'rejected', code }];
    await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
    await rig.settle(600_000);
    assert.deepEqual(
      [rig.bets(market, 'offset').length, rig.told('exitFailed').length, rig.trading(market).protection],
      [tries, 1, 'unguarded'],
    );
  }
});

test('a hedge from the ladder takes the place of the resting exits, unless one matches first', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
  await rig.touchHedge(market, 250).lift();
  await rig.touchHedge(market, 260).lift();
  assert.deepEqual(rig.shown(market).slice(1), [
    'LAY 1000@296 CANCELLED',
    'LAY 1200@250 CANCELLED',
    'LAY 1154@260 EXECUTABLE',
  ]);

  rig.wire.muted = true;
  await rig.fill(rig.bets(market).at(-1).id);
  await rig.touchHedge(market, 270).lift();
  assert.equal(rig.bets(market, 'hedge').length, 2);
  assert.deepEqual(rig.result(market), [154, 154]);
});

test('an entry that matched better than it asked gets its offset at once, clear of its own rest', async () => {
  const rig = await openRig();
  const market = await rig.open({ offers: [{ back: [[310, 400]] }] });
  await rig.bet(market, 'BACK', 300, 1000, { offset: 1 });
  assert.deepEqual(rig.shown(market), ['BACK 1000@300 EXECUTABLE', 'LAY 400@298 EXECUTABLE']);
});

test('an offset cancelled from another device is reported, and one cancelled or moved here is not', async () => {
  const rig = await openRig();
  const market = await rig.open();
  for (let entry = 0; entry < 3; entry++) await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
  const [cancelled, moved, elsewhere] = rig.bets(market, 'offset');
  await rig.cancel({ ids: [cancelled.id] });
  await rig.move(moved.id, 290);
  await rig.settle();
  assert.deepEqual(rig.told('exitLapsed'), []);
  await rig.exchange.venue.cancel(market.marketId, [elsewhere.betId]);
  await rig.settle();
  assert.deepEqual(
    rig.told('exitLapsed').map(({ title }) => title),
    ['Exit cancelled'],
  );
});

test('an entry that matches while it is being moved gets its offset from its own price', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const id = await rig.bet(market, 'BACK', 400, 1000, { offset: 2 });
  rig.wire.replace = async (send) => {
    await rig.fill(id);
    return send();
  };
  await rig.move(id, 310);
  await rig.settle(1000);
  assert.deepEqual(rig.shown(market, 'offset'), ['LAY 1000@390 EXECUTION_COMPLETE']);
});
