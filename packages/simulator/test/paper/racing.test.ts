import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { rig } from './rig.ts';

const PLENTY = 1_000_000;
const at = (price) => ({ back: [[price, PLENTY]], lay: [[price + 100, PLENTY]] });
const race = (price, script = {}) =>
  rig({ marketType: 'WIN', runners: 6, bspMarket: true, offers: [at(price), at(price), at(price)], ...script });
const PLACES = { marketType: 'PLACE', numberOfWinners: 3 };
const EACH_WAY = { kind: 'EACH_WAY_5', marketType: 'EACH_WAY', numberOfWinners: 3 };
const atSp = (bspLiability, runner = 0) => ({ bspLiability, runner, persistence: 'MARKET_ON_CLOSE' });

test('in a place market every reduction factor applies, however small', async () => {
  const { bet, market } = await race(800, PLACES);
  const backed = await bet('BACK', 1000, 800);
  market.removeRunner(5, 2);
  market.close([0, 1, 2]);
  assert.equal(backed().profit, 6860);
});

test('a runner taken out after the race reduces only what had matched by the off', async () => {
  const { bet, market } = await race(500);
  const before = await bet('BACK', 1000, 500);
  market.turnInPlay();
  market.setPrices(0, 198, 200);
  const running = await bet('LAY', 2500, 200);
  market.removeRunner(5, 20);
  market.close([0]);
  assert.deepEqual([before().profit, running().profit], [3000, -2500]);
});

test('a dead heat for the last place asks who tied, also after a restart, and pays the clear winner in full', async () => {
  const self = await race(120, PLACES);
  const { marketId } = self.market;
  const [winner, third] = [await self.bet('BACK', 1000, 120), await self.bet('BACK', 1000, 120, { runner: 2 })];
  self.market.close([0, 1, 2, 3]);
  await self.restart();
  const { candidates, leastTied } = self.exchange.deadHeat(marketId);
  assert.deepEqual([self.exchange.awaitingResult().length, candidates.length, leastTied], [1, 4, 2]);
  await assert.rejects(self.exchange.settleDeadHeat(marketId, [candidates[2]]), /At least 2/);
  await self.exchange.settleDeadHeat(marketId, candidates.slice(2));
  assert.deepEqual([winner().profit, third().profit, self.exchange.awaitingResult()], [200, -400, []]);
});

test('nobody is asked about a dead heat that no bet turns on', async () => {
  const { bet, market } = await race(300, PLACES);
  const loser = await bet('BACK', 1000, 300);
  market.close([1, 2, 3, 4]);
  assert.equal(loser().profit, -1000);
});

test('each way ties up both stakes, and pays a win, a place and a loss', async () => {
  const { bet, market, venue } = await race(1100, EACH_WAY);
  const bets = [await bet('BACK', 1000, 1100)];
  assert.equal((await venue.funds()).exposure, 2000);
  for (const runner of [1, 2]) bets.push(await bet('BACK', 1000, 1100, { runner }));
  market.close([0], [1, 5]);
  assert.deepEqual(
    bets.map((each) => each().profit),
    [12_000, 1000, -2000],
  );
  assert.equal((await venue.listSettledBets(market.marketId))[0].kind, 'EACH_WAY_5');
});

test('each way takes the win market’s reduction, and with too few runners has no place half', async () => {
  const reduced = await race(1100, EACH_WAY);
  const placed = await reduced.bet('BACK', 1000, 1100);
  reduced.market.removeRunner(5, 50);
  reduced.market.close([1], [0, 2]);
  assert.equal(placed().profit, -100, '5.5 to win is 1.9 to be placed');

  const { bet, market } = await race(300, { ...EACH_WAY, runners: 4 });
  const bets = [await bet('BACK', 1000, 300), await bet('BACK', 1000, 300, { runner: 1 })];
  market.removeRunner(3);
  market.close([0], [1, 2]);
  assert.deepEqual(
    bets.map((each) => each().profit),
    [2000, -1000],
  );
});

test('an each-way dead heat for first halves the win and pays the place', async () => {
  const { bet, market } = await race(1100, EACH_WAY);
  const tied = await bet('BACK', 1000, 1100);
  market.close([0, 1], [2]);
  assert.equal(tied().profit, 4500 + 2000);
});

test('starting-price bets hold their money, outlast a cancel and a restart, and are struck within their limits', async () => {
  const self = await race(300);
  const { marketId } = self.market;
  assert.equal((await self.place('LAY', 0, 0, atSp(999))).code, 'INVALID_BET_SIZE');
  const [lay, back, limited, withdrawn] = [
    await self.bet('LAY', 0, 0, atSp(3000)),
    await self.bet('BACK', 0, 350, atSp(1000, 1)),
    await self.bet('BACK', 0, 500, atSp(1000, 2)),
    await self.bet('BACK', 0, 0, atSp(500, 3)),
  ];
  assert.equal((await self.venue.cancel(marketId, [lay().betId]))[0].code, 'BET_TAKEN_OR_LAPSED');
  await self.venue.cancelAll('account');
  await self.restart();
  assert.equal((await self.venue.funds()).exposure, 5500);
  self.market.removeRunner(3);
  self.market.goOff([400, 400, 400]);
  assert.deepEqual(
    [lay, back, limited, withdrawn].map((each) => [each().sizeMatched, each().sizeLapsed, each().bspLiability]),
    [
      [1000, 0, undefined],
      [1000, 0, undefined],
      [0, 1000, undefined],
      [0, 500, undefined],
    ],
  );
  assert.equal((await self.place('BACK', 0, 0, atSp(1000))).code, 'MARKET_NOT_OPEN_FOR_BSP_BETTING');
  self.market.close([1]);
  const settled = await self.venue.listSettledBets(marketId);
  assert.deepEqual(
    settled.map((each) => [each.price, each.profit, each.atStartingPrice]),
    [
      [400, 1000, true],
      [400, 3000, true],
    ],
  );
});

test('a non-runner turns a Take SP lay into a starting-price bet with the same liability', async () => {
  const { bet, market } = await race(300);
  const lay = await bet('LAY', 5000, 296, { persistence: 'MARKET_ON_CLOSE' });
  market.removeRunner(5, 10);
  assert.deepEqual([lay().size, lay().sizeRemaining, lay().bspLiability], [0, 0, 9800]);
  market.goOff([300]);
  assert.deepEqual([lay().sizeMatched, lay().averagePriceMatched], [4900, 300]);
});

test('a line bet takes better lines, each part settles at its own, and fill or kill never takes a worse one', async () => {
  const offers = [
    {
      back: [
        [23_550, 1000],
        [23_350, 1000],
        [22_050, PLENTY],
      ],
    },
  ];
  const { bet, market } = await rig({ kind: 'LINE', offers });
  const killed = await bet('BACK', 2100, 23_050, { fillOrKill: {} });
  const under = await bet('BACK', 2000, 23_050, { fillOrKill: {} });
  assert.deepEqual([killed().sizeCancelled, under().sizeMatched, under().averagePriceMatched], [2100, 2000, 23_350]);
  market.close({ line: 23_400 });
  assert.equal(under().profit, 0);
});

test('a market that closes and opens again trades, and its results add up', async () => {
  const { bet, market, exchange } = await race(300);
  await bet('BACK', 1000, 300);
  market.close([1]);
  await setImmediate();
  market.reopen();
  market.setPrices(0, 300, 305);
  await bet('BACK', 500, 300);
  market.close([1]);
  assert.equal(exchange.balance(), 98_500);
});
