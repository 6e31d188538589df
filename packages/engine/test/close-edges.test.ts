import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countedOnce } from '../src/bets/bet.ts';
import { failing, holding, openRig, START } from './rig.ts';

/** A scalp that leaves +0.40 or 0.00, which only two bets can level. */
async function withRemainder(script) {
  const { rig, market, id } = await holding('BACK', 1000, { script, exits: { offset: 10 } });
  await rig.fill(rig.bets(market, 'offset')[0].id);
  return { rig, market, id };
}

test('a deep cash-out may slip by its ticks, and not by the whole depth that it reaches', async () => {
  const { rig, market } = await holding('BACK', 10_000);
  const offers = (best) => ({
    lay: [
      [best, 9000],
      [500, 50_000],
    ],
  });
  market.setOffers(0, offers(305));
  await rig.settle();
  const { lift } = rig.touch(market);
  market.setOffers(0, offers(450));
  await rig.settle();
  assert.equal((await lift()).outcome, 'notClosed');
  assert.deepEqual(rig.shown(market, 'cashOut'), []);
});

test('a stop does not match our own bet that is still on its way', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { stop: 3 } });
  rig.wire.place = (send) => new Promise((resolve) => rig.clock.after(500, () => resolve(send())));
  await rig.place(rig.intent(market, 'BACK', 325, 200));
  await rig.settle();
  await rig.prices(market, 315, 330);
  await rig.settle(2000);
  assert.deepEqual(rig.shown(market, 'entry'), ['BACK 1000@300 EXECUTION_COMPLETE', 'BACK 200@325 CANCELLED']);
  assert.deepEqual(
    rig.bets(market, 'stop').map(({ averagePriceMatched }) => averagePriceMatched),
    [330],
  );
});

test('our own offer does not narrow a gap for a stop before its reply has come', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { offset: 20, stop: 3 } });
  await rig.prices(market, 200, 320);
  Object.assign(rig.wire, { muted: true, place: rig.replyAfter(500) });
  rig.wire.listOrders = rig.replyAfter(500);
  await rig.bet(market, 'LAY', 310, 200);
  await rig.settle(2000);
  assert.deepEqual([rig.sent('cancel'), rig.trading(market).reason], [[], 'THIN_MARKET']);
});

test('our own filled offer does not narrow a gap on a book that is older than the fill', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { stop: 3 } });
  await rig.prices(market, 200, 320);
  const own = await rig.bet(market, 'LAY', 310, 200);
  market.setFreshness({ confirmedAt: rig.clock.now() });
  await rig.settle(500);
  rig.report({ ...rig.exchange.orders().at(-1), sizeMatched: 200, sizeRemaining: 0, averagePriceMatched: 310 });
  await rig.settle(500);
  assert.deepEqual([rig.find(own).sizeMatched, rig.shown(market, 'stop')], [200, []]);
});

test('money that joins a level is not taken for the bet that we have just cancelled there', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { stop: 3 } });
  await rig.prices(market, 300, 310);
  await rig.cancel({ ids: [await rig.bet(market, 'BACK', 305, 1000)] });
  market.setOffers(0, {
    lay: [
      [305, 1000],
      [320, 50_000],
    ],
  });
  await rig.settle(500);
  assert.deepEqual(rig.shown(market, 'stop'), []);
});

test('a close is not sent if its position is closed elsewhere while it is being stored', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { stop: 3 } });
  const { journal, clock } = rig;
  const write = (writes) => new Promise((resolve) => clock.after(500, () => resolve(journal.write(writes))));
  await rig.start({ journal: { load: () => journal.load(), write } });
  await rig.settle(2000);
  await rig.prices(market, 315, 320);
  await rig.betElsewhere(market, 'LAY', 320, 938);
  await rig.settle(5000);
  assert.deepEqual(
    rig.bets(market, 'stop').map(({ errorCode }) => errorCode),
    ['POSITION_CHANGED'],
  );
});

test('a rule that fires only to cancel sends no bets for a remainder', async () => {
  const { rig, market } = await withRemainder({ startTime: START + 60_000 });
  await rig.bet(market, 'BACK', 500, 1000);
  await rig.addRule({ marketId: market.marketId, type: 'cashOutBeforeOff', seconds: 30 });
  await rig.settle(35_000);
  assert.deepEqual([rig.shown(market, 'cashOut'), rig.trading(market).unmatched], [[], []]);
});

test('the first of two bets for a remainder never waits in the market alone', async () => {
  const { rig, market } = await withRemainder();
  const { plan, lift } = rig.touch(market);
  assert.deepEqual(
    plan.legs.map(({ side }) => side),
    ['BACK', 'LAY'],
  );
  rig.wire.place = (send) => {
    market.setPrices(0, 250, 305);
    return send();
  };
  assert.equal((await lift()).outcome, 'notClosed');
  assert.deepEqual([rig.trading(market).unmatched, rig.sent('place').length], [[], 3]);
});

test('the second of two bets for a remainder does not take a bet of ours that came meanwhile', async () => {
  const { rig, market } = await withRemainder();
  rig.wire.place = async (send) => {
    delete rig.wire.place;
    await rig.betElsewhere(market, 'BACK', 305, 500);
    return send();
  };
  assert.equal((await rig.cashOut(market)).outcome, 'closed');
  assert.deepEqual(rig.shown(market, 'external'), ['BACK 500@305 CANCELLED']);
});

test('two bets for a remainder are not sent on the terms of another close', async () => {
  const rig = await openRig();
  const market = await rig.open();
  market.setPrices(1, 400, 410);
  await rig.bet(market, 'BACK', 300, 1000, { offset: 10 });
  await rig.fill(rig.bets(market, 'offset')[0].id);
  await rig.bet(market, 'BACK', 400, 1000, { runner: 1 });
  await rig.betElsewhere(market, 'LAY', 280, 1000);
  const { lift } = rig.touch(market);
  market.setPrices(1, 400, 400);
  await rig.betElsewhere(market, 'LAY', 400, 1000, 1);
  await lift();
  assert.deepEqual(rig.shown(market, 'cashOut'), []);
});

test('a moved offset closes no more than its entry', async () => {
  const policy = { offsetStake: 'greened' };
  const raised = await holding('LAY', 100, { policy, exits: { offset: 6 } });
  assert.deepEqual(raised.rig.shown(raised.market, 'offset'), ['BACK 100@330 EXECUTABLE']);
  await raised.rig.prices(raised.market, 250, 252);
  await raised.rig.move(raised.rig.bets(raised.market, 'offset')[0].id, 250);
  assert.equal(raised.rig.bets(raised.market, 'offset').at(-1).sizeMatched, 120);

  const { rig, market } = await holding('BACK', 1000, { policy, exits: { offset: 6 } });
  const [{ id, size }] = rig.bets(market, 'offset');
  await rig.fill(id, size - 80);
  assert.equal((await rig.move(id, 290)).code, 'TOO_SMALL_TO_MOVE');
  assert.equal(rig.find(id).sizeRemaining, 80);
});

test('a moved hedge leaves out what another bet closes while it is being cancelled', async () => {
  const { rig, market } = await holding('BACK', 1000);
  await rig.touchHedge(market, 250).lift();
  rig.wire.cancel = rig.replyAfter(200);
  const moving = rig.move(rig.bets(market, 'hedge')[0].id, 305);
  await rig.betElsewhere(market, 'LAY', 305, 600);
  await rig.outcome(moving, 1000);
  assert.deepEqual(rig.shown(market, 'hedge').at(-1), 'LAY 384@305 EXECUTION_COMPLETE');
});

test('a hedge that was raised to the minimum is sized from the position when it is moved', async () => {
  const { rig, market } = await holding('BACK', 100);
  await rig.prices(market, 400, 410);
  await rig.touchHedge(market, 350).lift();
  await rig.move(rig.bets(market, 'hedge')[0].id, 200);
  assert.deepEqual(rig.shown(market, 'hedge'), ['LAY 100@350 CANCELLED', 'LAY 150@200 EXECUTABLE']);
});

test('a rule stands while one runner has no offers, whatever remainder another has', async () => {
  const { rig, market } = await withRemainder({ startTime: START + 60_000 });
  market.setPrices(1, 400, 410);
  await rig.bet(market, 'BACK', 400, 1000, { runner: 1 });
  await rig.bet(market, 'BACK', 900, 1000, { runner: 1 });
  await rig.addRule({ marketId: market.marketId, type: 'cashOutBeforeOff', seconds: 30 });
  market.setOffers(1, { back: [], lay: [[600, 50_000]] });
  await rig.settle(35_000);
  assert.deepEqual(
    rig.trading(market).rules.map(({ status }) => status),
    ['stillOpen'],
  );
});

test('a halt refuses a bet that adds risk once just one of the unmatched bets is cancelled', async () => {
  const rig = await openRig();
  const market = await rig.open();
  for (const runner of [1, 2]) market.setPrices(runner, 300, 305);
  await rig.bet(market, 'BACK', 300, 1000);
  await rig.bet(market, 'BACK', 300, 1000, { runner: 2 });
  await rig.bet(market, 'BACK', 500, 1000);
  await rig.bet(market, 'LAY', 250, 1000);
  await rig.send({ type: 'setHalted', halted: true });
  // With the waiting lay matched and the waiting back cancelled, the worst would go from -20.00 to -23.00.
  assert.equal(rig.check(rig.intent(market, 'BACK', 300, 1800, { runner: 1 })).code, 'HALTED');
  assert.equal(rig.check(rig.intent(market, 'BACK', 300, 1000, { runner: 1 })).status, 'allowed');
});

test('a stop that is between its tries takes no new trigger, which it would not obey', async () => {
  const { rig, market, id } = await holding('BACK', 1000, { exits: { stop: 3 } });
  await rig.prices(market, 315, 320, 300);
  assert.equal(rig.bets(market, 'stop')[0].sizeMatched, 300);
  assert.equal((await rig.send({ type: 'moveStop', stopId: id, trigger: 900 })).code, 'CLOSE_UNDER_WAY');
});

test('a stop fires though the list of ended bets is down, and a bet that was never received is in its way', async () => {
  const { rig, market } = await holding('BACK', 1000, { exits: { stop: 3 } });
  Object.assign(rig.wire, { listEndedOrders: failing, place: () => [{ status: 'unknown', code: 'TIMEOUT' }] });
  const lost = await rig.bet(market, 'LAY', 250, 1000);
  rig.wire.place = undefined;
  await rig.prices(market, 315, 320);
  await rig.settle(25_000);
  assert.equal(rig.find(lost).state, 'FAILED');
  assert.deepEqual(
    rig.bets(market, 'stop').map(({ state }) => state),
    ['EXECUTION_COMPLETE'],
  );
});
test('an old bet that still rests counts beside a successor that the exchange has', () => {
  const old = { id: 'old', side: 'LAY', price: 200, state: 'EXECUTABLE' };
  const ids = (state) =>
    countedOnce([old, { ...old, id: 'new', price: 202, movedFrom: 'old', state }]).map(({ id }) => id);
  assert.deepEqual([ids('PENDING'), ids('EXECUTABLE')], [['new'], ['old', 'new']]);
});

test('a market that is off screen, with only an unmatched bet, keeps its prices until its close has ended', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 900, 500);
  market.leave();
  await rig.settle();
  const { outcome, message } = await rig.outcome(rig.cashOut(market), 1000);
  assert.equal(outcome, 'closed', message);
  assert.deepEqual(rig.watched, []);
});

test('a moved offset leaves its voided part to the offset that replaced it', async () => {
  const { rig, market } = await holding('BACK', 1000, { policy: { offsetStake: 'greened' }, exits: { offset: 25 } });
  const [{ id, betId }] = rig.bets(market, 'offset');
  await rig.fill(id, 600);
  rig.exchange.voidBet(betId);
  await rig.settle(1000);
  await rig.move(id, 300);
  assert.deepEqual(rig.shown(market, 'offset'), [
    'LAY 1200@250 CANCELLED',
    'LAY 600@250 EXECUTABLE',
    'LAY 500@300 EXECUTABLE',
  ]);
});
