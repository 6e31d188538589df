import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { stakeRules } from '@greenbook/domain';
import { ManualClock } from '@greenbook/engine/testing';
import { createGeneratedDay } from '../../src/generated/index.ts';
import { ANY_VERSION } from '../../src/paper/index.ts';
import { rig, START } from './rig.ts';

const EVER = { from: 0, to: Infinity };

/** Adds `matched`, which places a bet and fills it at its price. */
async function table(...parts) {
  const self = await rig(...parts);
  const matched = async (...terms) => {
    const bet = await self.bet(...terms);
    self.exchange.fillBet(bet().betId);
    return bet;
  };
  return Object.assign(self, { matched });
}

test('commission comes off a market’s net winnings, and never off a loss', async () => {
  const account = { stakeRules: stakeRules('GBP'), discountPercent: 20 };
  const { market, markets, matched, bet, venue, events } = await table({ discountAllowed: true }, { account });
  const losing = markets.add();
  await matched('BACK', 1000, 300);
  await matched('LAY', 1200, 250);
  const unmatched = await bet('BACK', 1000, 900);
  await matched('BACK', 500, 300, { on: losing });
  market.close([0]);
  losing.close([1]);
  await setImmediate();

  const results = await venue.listSettledMarkets(EVER);
  assert.deepEqual(
    results.map((each) => [each.profit, each.commission, each.betCount]),
    [
      [200, 8, 2],
      [-500, 0, 1],
    ],
  );
  assert.deepEqual(await venue.funds(), { available: 99_692, exposure: 0 });
  const bets = await venue.listSettledBets(market.marketId);
  assert.deepEqual(
    bets.map((each) => [each.runnerName, each.profit]),
    [
      ['Home', 2000],
      ['Home', -1800],
    ],
  );
  assert.deepEqual(await venue.listOrders({}), []);
  assert.equal((await venue.listEndedOrders({ orderRefs: [unmatched().orderRef] }))[0].sizeLapsed, 1000);
  assert.deepEqual(events.at(-1), { type: 'marketClosed', marketId: losing.marketId });
});

test('a dead heat pays a share of the stake at full odds', async () => {
  const { market, matched } = await table({ runners: 4 });
  const [back, lay] = [await matched('BACK', 30_000, 400), await matched('LAY', 3000, 200, { runner: 1 })];
  market.close([0, 1, 2]);
  assert.deepEqual([back().profit, lay().profit], [10_000, 1000]);
});

test('a non-runner voids its own bets, cuts earlier prices and lapses lays', async () => {
  const { market, matched, bet, venue } = await table({ runners: 4 });
  const [own, earlier] = [await matched('BACK', 1000, 300, { runner: 1 }), await matched('BACK', 1000, 1200)];
  const [back, lay] = [await bet('BACK', 1000, 2000), await bet('LAY', 1000, 500)];
  market.removeRunner(3, 2.4);
  assert.deepEqual([earlier().averagePriceMatched, lay().sizeRemaining], [1200, 1000]);
  market.removeRunner(1, 21.1);
  assert.deepEqual([own().sizeMatched, own().sizeVoided], [0, 1000]);
  assert.deepEqual([earlier().averagePriceMatched, back().sizeRemaining, lay().sizeLapsed], [947, 1000, 1000]);
  const later = await matched('BACK', 1000, 1000);
  assert.equal((await venue.funds()).exposure, 3000);
  market.close([0]);
  assert.deepEqual([own().profit, earlier().profit, later().profit], [0, 8470, 9000]);
});

test('a non-runner cuts the price of a kept lay, which then matches there', async () => {
  const { market, bet } = await rig();
  const lay = await bet('LAY', 1000, 1200, { persistence: 'PERSIST' });
  market.removeRunner(1, 21.1);
  assert.deepEqual([lay().price, lay().sizeRemaining], [940, 1000]);
  market.setOffers(0, { lay: [[960, 5000]] });
  assert.equal(lay().sizeMatched, 0);
  market.setOffers(0, { lay: [[940, 5000]] });
  assert.deepEqual([lay().sizeMatched, lay().averagePriceMatched], [1000, 940]);
});

test('old volume moved to new prices for a non-runner fills nothing', async () => {
  const { market, bet } = await table();
  market.trade(0, 600, 50_000);
  const back = await bet('BACK', 1000, 400);
  market.suspend();
  market.update(({ runners: [runner] }) => {
    runner.traded.prices[0] = 420;
    runner.revision++;
  });
  market.removeRunner(1, 30);
  market.reopen();
  assert.equal(back().sizeMatched, 0);
});

test('in a place market a non-runner cuts the winnings, and every placed runner is paid', async () => {
  const { market, matched } = await table({ runners: 6, numberOfWinners: 3 });
  const back = await matched('BACK', 1000, 300);
  market.removeRunner(5, 20);
  market.close([0, 1, 2]);
  assert.equal(back().profit, 1600);
});

test('a handicap can push, and a quarter line is half a bet on each side', async () => {
  const lines = [-0.5, -0.75, -1, -1.25, -1.5];
  const runners = lines.map((handicap) => ({ selectionId: 101, handicap }));
  const { market, matched } = await table({ kind: 'HANDICAP', runners });
  const bets = [];
  for (const runner of lines.keys()) bets.push(await matched('BACK', 1000, 300, { runner }));
  // The team won by one goal.
  market.update((book) => {
    ['WINNER', 'WINNER', 'REMOVED', 'LOSER', 'LOSER'].forEach((status, index) => (book.runners[index].status = status));
    book.status = 'CLOSED';
  });
  assert.deepEqual(
    bets.map((each) => each().profit),
    [2000, 1000, 0, -500, -1000],
  );
});

test('a whole line on which both sides are marked as losers is a push', async () => {
  const statuses = ['LOSER', 'WINNER', 'LOSER', 'WINNER', 'LOSER', 'LOSER', 'WINNER', 'LOSER', 'WINNER', 'LOSER'];
  // A draw, a home win by one, and a total of two goals.
  for (const [marketType, level, sign] of [
    ['ASIAN_HANDICAP', 0, -1],
    ['ASIAN_HANDICAP', -1, -1],
    ['ALT_TOTAL_GOALS', 2, 1],
  ]) {
    const runners = [-0.5, -0.25, 0, 0.25, 0.5].flatMap((step) => [
      { selectionId: 101, handicap: level + step },
      { selectionId: 102, handicap: sign * (level + step) + 0 },
    ]);
    const { market, matched } = await table({ kind: 'HANDICAP', marketType, runners });
    const bets = [];
    for (const runner of runners.keys()) bets.push(await matched('BACK', 1000, 300, { runner }));
    market.update((book) => {
      statuses.forEach((status, index) => (book.runners[index].status = status));
      book.status = 'CLOSED';
    });
    assert.deepEqual(
      bets.map((each) => each().profit),
      [-1000, 2000, -500, 1000, 0, 0, 1000, -500, 2000, -1000],
    );
  }
});

test('a line pays evens, with a back as the under', async () => {
  const { market, matched, venue } = await table({ kind: 'LINE' });
  const [under, over] = [await matched('BACK', 1000, 23_350), await matched('LAY', 500, 24_050)];
  assert.equal((await venue.funds()).exposure, 1500);
  market.close({ line: 23_300 });
  assert.deepEqual([under().profit, over().profit], [1000, -500]);
});

test('a line market with no readable result waits for the runs, also over a restart', async () => {
  const ladder = { type: 'LINE_RANGE', min: 100, max: 50_000, interval: 100 };
  const self = await table({ kind: 'LINE', ladder }, { lineResult: undefined });
  const [level, over] = [await self.matched('BACK', 1000, 20_000), await self.matched('LAY', 500, 15_000)];
  self.market.close([0]);
  await self.restart();
  assert.deepEqual(
    self.exchange.awaitingResult().map(({ marketId }) => marketId),
    [self.market.marketId],
  );
  assert.deepEqual(await self.venue.listSettledMarkets(EVER), []);
  await self.exchange.settleLine(self.market.marketId, 20_000);
  assert.deepEqual([level().profit, over().profit, self.exchange.awaitingResult()], [0, 500, []]);
});

test('a voided bet or market returns the stake', async () => {
  const { market, matched, exchange, venue } = await table();
  const [back, lay] = [await matched('BACK', 1000, 300), await matched('LAY', 1200, 250)];
  assert.equal(exchange.voidBet(lay().betId), true);
  assert.deepEqual([lay().sizeVoided, (await venue.funds()).exposure], [1200, 1000]);
  await exchange.voidMarket(market.marketId);
  assert.deepEqual([back().sizeVoided, await venue.funds()], [1000, { available: 100_000, exposure: 0 }]);
});

test('a market that closed while the app was shut is settled once, with its non-runners', async () => {
  const self = await table();
  const [back, resting] = [await self.matched('BACK', 1000, 400), await self.bet('BACK', 1000, 900)];
  await self.restart(() => {
    self.market.removeRunner(2, 25);
    self.market.turnInPlay();
    self.market.close([0]);
  });
  await self.restart();
  assert.deepEqual([back().profit, resting().sizeLapsed, self.exchange.balance()], [2000, 1000, 101_900]);
  assert.equal((await self.venue.listSettledMarkets(EVER)).length, 1);
});

test('a generated race that ran while the app was shut counts on its own day', async () => {
  const clock = new ManualClock(START, setImmediate);
  const day = createGeneratedDay({ clock, seed: 1 });
  const parts = { clock, source: day.feed, market: async (marketId) => day.market(marketId), closesAt: day.closesAt };
  const self = await rig({}, parts);
  const { market } = day.list().find(({ market }) => market.marketType === 'WIN' && market.startTime > START + 60_000);
  const on = { marketId: market.marketId, runner: (index) => market.runners[index] };
  await self.bet('BACK', 1000, 101, { on, marketVersion: ANY_VERSION });
  self.exchange.stop();
  day.stop();
  await clock.advance(3 * 86_400_000);
  await self.restart();
  const [{ settledAt }] = await self.venue.listSettledMarkets(EVER);
  assert.ok(settledAt > market.startTime && settledAt < market.startTime + 20 * 60_000, new Date(settledAt).toJSON());
});

test('a restart keeps the queue and the used money, and lapses what a missed goal would have', async () => {
  const self = await table({ inPlay: true, offers: [{ back: [[300, 1000]], lay: [[320, 5000]] }] });
  const [part, queued] = [await self.bet('BACK', 1500, 300), await self.bet('BACK', 1000, 320)];
  await self.restart();
  assert.equal(part().sizeMatched, 1000);
  self.market.trade(0, 320, 11_200);
  assert.deepEqual([part().sizeMatched, queued().sizeMatched], [1500, 100]);
  await self.restart(() => {
    self.market.goal();
    self.market.reopen();
  });
  assert.equal(queued().sizeLapsed, 900);
});

test('a reset forgets everything but the bet ids', async () => {
  const self = await table();
  const { betId } = (await self.matched('BACK', 1000, 300))();
  self.market.close([1]);
  const on = self.markets.add();
  const second = (await self.matched('BACK', 1000, 300, { on }))();
  await self.exchange.reset();
  await self.restart();
  assert.deepEqual([self.journal.records.size, self.exchange.orders(), self.exchange.clearedOrders()], [1, [], []]);
  assert.deepEqual(await self.venue.funds(), { available: 100_000, exposure: 0 });
  assert.equal(new Set([betId, second.betId, (await self.bet('BACK', 1000, 300, { on }))().betId]).size, 3);
});

test('what the journal refuses is written with the next change', async () => {
  const self = await table();
  const { write } = self.journal;
  self.journal.write = () => Promise.reject(new Error('disk full'));
  await self.bet('BACK', 1000, 300);
  assert.equal(self.exchange.unsaved(), true);
  self.journal.write = write;
  await self.bet('BACK', 1000, 310);
  assert.equal(self.exchange.unsaved(), false);
  await self.restart();
  assert.equal(self.exchange.orders().length, 2);
});

test('a result that the journal refused is not paid twice because the next write got through', async () => {
  const self = await table();
  const other = self.markets.add();
  await self.matched('BACK', 1000, 300);
  await setImmediate();
  const { write } = self.journal;
  const refusal = Promise.withResolvers();
  self.journal.write = () => refusal.promise;
  self.market.close([0]);
  self.journal.write = write;
  await self.bet('BACK', 1000, 300, { on: other });
  refusal.reject(new Error('disk full'));
  await self.restart();
  assert.equal(self.exchange.balance(), 101_900);
});

test('records of a newer version are refused and left as they are', async () => {
  const self = await table();
  await assert.rejects(
    self.restart(() => self.journal.records.set('paper/account/', '{"version":2}')),
    /newer version/,
  );
  assert.equal(self.journal.records.get('paper/account/'), '{"version":2}');
});

test('writes do not grow with history, and a change of prices alone writes nothing', async () => {
  const self = await table();
  const write = self.journal.write.bind(self.journal);
  let written = 0;
  self.journal.write = (writes) => {
    written += JSON.stringify(writes).length;
    return write(writes);
  };
  const rounds = [];
  for (let round = 0; round < 50; round++) {
    const on = self.markets.add();
    written = 0;
    await self.matched('BACK', 100, 300, { on });
    await self.bet('BACK', 100, 400, { on });
    const before = written;
    on.setPrices(0, 310, 320);
    assert.equal(written, before);
    on.close([0]);
    rounds.push(written);
  }
  assert.ok(rounds.at(-1) < rounds[0] * 1.05);
});
