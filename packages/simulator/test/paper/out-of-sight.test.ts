import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { bestPrice } from '@greenbook/domain';
import { ManualClock } from '@greenbook/engine/testing';
import { ANY_VERSION, createGeneratedDay, createReplay } from '../../src/index.ts';
import { change, definition, fileOf, load, MINUTE, OFF, race } from '../replay/stream-files.ts';
import { rig, START } from './rig.ts';

const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const OFFERED = { offers: [{ back: [[300, 100_000]] }] };

async function settledAt({ venue }) {
  const [result] = await venue.listSettledMarkets({ from: 0, to: Infinity });
  return result.settledAt;
}

/** A rig over another source, whose `back` bets 10 on a market's first runner. */
async function rigOver(source, clock, marketId) {
  const self = await rig({}, { clock, source: source.feed, market: async (id) => source.market(id) });
  self.exchange.feed.watch([marketId]);
  const on = { marketId, runner: (index) => source.market(marketId).runners[index] };
  const back = (price, terms = {}) => self.bet('BACK', 1000, price, { on, marketVersion: ANY_VERSION, ...terms });
  return Object.assign(self, { back });
}

test('a market that ran while the app was shut is dated at its start', async () => {
  const self = await rig(OFFERED);
  await self.bet('BACK', 1000, 300);
  self.exchange.stop();
  await self.clock.advance(3 * DAY);
  await self.restart(() => self.market.close([1]));
  assert.equal(await settledAt(self), START + HOUR);
});

test('a long market is dated no earlier than it was last seen open', async () => {
  const self = await rig(OFFERED);
  await self.bet('BACK', 1000, 300);
  await self.clock.advance(4 * DAY);
  await self.restart();
  await self.clock.advance(3 * DAY);
  await self.restart(() => self.market.close([1]));
  assert.equal(await settledAt(self), START + 4 * DAY);
});

test('a close is dated when it comes, unless polling slept through it', async () => {
  for (const [source, expected] of [
    ['simulated', START + DAY],
    ['poll', START + HOUR],
  ]) {
    const self = await rig(OFFERED);
    self.market.setFreshness({ source });
    await self.bet('BACK', 1000, 300);
    await self.clock.advance(DAY);
    self.market.close([1]);
    assert.equal(await settledAt(self), expected, source);
  }
});

test('a line market is dated at its close, however late its runs are given', async () => {
  const self = await rig({ kind: 'LINE', offers: [{ back: [[15_050, 1000]] }] }, { lineResult: undefined });
  await self.bet('BACK', 1000, 15_050);
  await self.clock.advance(2 * HOUR);
  self.market.close([0]);
  await self.clock.advance(3 * DAY);
  await self.restart();
  await self.exchange.settleLine(self.market.marketId, 20_000);
  assert.equal(await settledAt(self), START + 2 * HOUR);
});

test('a goal between two polls lapses a bet, and the new prices do not match it', async () => {
  const { market, bet } = await rig({ inPlay: true });
  market.setFreshness({ source: 'poll' });
  const [lapsing, kept] = [await bet('BACK', 1000, 300), await bet('BACK', 1000, 300, { persistence: 'PERSIST' })];
  market.book.version += 2;
  market.setPrices(0, 800, 820);
  assert.deepEqual([lapsing().sizeLapsed, kept().sizeMatched], [1000, 1000]);
});

test('a generated goal that the phone slept through lapses a bet', async () => {
  const scoutClock = new ManualClock(START, () => Promise.resolve());
  const scout = createGeneratedDay({ clock: scoutClock, seed: 1 });
  const before = scout.scores();
  await scoutClock.advance(20 * MINUTE);
  const { matchId } = scout.scores().find(({ matchId, status, homeScore, awayScore }) => {
    const earlier = before.find((each) => each.matchId === matchId && each.status === 'IN_PLAY');
    return earlier && status !== 'FINISHED' && homeScore + awayScore > earlier.homeScore + earlier.awayScore;
  });

  const timers = new ManualClock(START, setImmediate);
  let slept = 0;
  const clock = { now: () => timers.now() + slept, after: (ms, run) => timers.after(ms, run) };
  const day = createGeneratedDay({ clock, seed: 1 });
  const { marketId } = day.list().find(({ market }) => market.event.id === String(matchId)).market;
  const { back } = await rigOver(day, clock, marketId);
  const placing = Promise.all([back(100_000), back(100_000, { persistence: 'PERSIST' })]);
  await timers.advance(5000);
  const [lapsing, kept] = await placing;
  slept = 20 * MINUTE - 6000;
  await timers.advance(1000);
  assert.deepEqual([lapsing().sizeLapsed, kept().sizeRemaining], [1000, 1000]);
  scout.feed.watch([marketId]);
  const prices = ({ feed }) => feed.book(marketId).runners.map((runner) => bestPrice(runner, 'BACK'));
  assert.deepEqual(prices(day), prices(scout), 'and the market catches up');
});

/** Market 1.100 starts with the replay and has `later` a minute in. A jump to the off of 1.200 skips that. */
async function jumpOver(first, later) {
  const start = OFF - 10 * MINUTE;
  const lines = [change(start, '1.100', first), ...later.map((each, i) => change(start + MINUTE + i, '1.100', each))];
  const clock = new ManualClock(START, setImmediate);
  const replay = createReplay({ recordings: [await load(fileOf([...race('1.200'), ...lines]))], clock });
  const bet = await (await rigOver(replay, clock, '1.100')).back(400);
  replay.jumpToOff('1.200');
  return bet();
}

test('a goal that a replay jumps over lapses a bet', async () => {
  const { sizeLapsed } = await jumpOver(definition({ inPlay: true, version: 1 }), [
    definition({ inPlay: true, version: 2, status: 'SUSPENDED' }),
    { ...definition({ inPlay: true, version: 3 }), rc: [{ id: 11, atb: [[8, 500]] }] },
  ]);
  assert.equal(sizeLapsed, 1000);
});

test('old volume moved for a non-runner fills nothing, though the suspension was never seen', async () => {
  const moved = [
    [6, 0],
    [4.2, 500],
  ];
  const { sizeRemaining } = await jumpOver({ ...definition({ version: 1 }), rc: [{ id: 11, trd: [[6, 500]] }] }, [
    { ...definition({ version: 2, status: 'SUSPENDED' }), rc: [{ id: 11, trd: moved }] },
    definition({ version: 3 }, ['ACTIVE', 'REMOVED']),
  ]);
  assert.equal(sizeRemaining, 1000);
});

test('an older book, as when a lagging stream takes over from polling, does not reduce a price twice', async () => {
  const { market, bet } = await rig(OFFERED);
  const back = await bet('BACK', 1000, 300);
  const before = market.book.version;
  market.removeRunner(2, 20);
  const after = market.book.version;
  for (const [version, status] of [
    [before, 'ACTIVE'],
    [after, 'REMOVED'],
  ]) {
    market.update((book) => {
      book.version = version;
      book.runners[2].status = status;
    });
  }
  assert.equal(back().averagePriceMatched, 240);
});
