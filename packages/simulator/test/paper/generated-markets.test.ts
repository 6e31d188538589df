import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { bestPrice, stakeRules } from '@greenbook/domain';
import { ManualClock, MemoryJournal } from '@greenbook/engine/testing';
import { uniqueBy } from 'remeda';
import { createGeneratedDay } from '../../src/generated/index.ts';
import { NO_LATENCY, openPaperExchange } from '../../src/paper/index.ts';
import { START } from './rig.ts';

const DAY_MS = 86_400_000;
const FIXTURES = [{ competition: 'Test League', home: 'Home', away: 'Away' }];

async function openAt(time, journal) {
  const clock = new ManualClock(time, setImmediate);
  const day = createGeneratedDay({ clock, seed: 1, fixtures: FIXTURES });
  const exchange = await openPaperExchange({
    source: day.feed,
    market: async (marketId) => day.market(marketId),
    lineResult: day.lineResult,
    clock,
    journal,
    account: { stakeRules: stakeRules('GBP'), discountPercent: 0 },
    startingBalance: 100_000,
    latency: NO_LATENCY,
  });
  return { day, exchange };
}

test('a bet on every type of generated market matches at the displayed price, and is settled a day later', async () => {
  const journal = new MemoryJournal();
  const { day, exchange } = await openAt(START, journal);
  const upcoming = day.list().filter(({ market }) => market.startTime > START && market.kind !== 'UNSUPPORTED');
  const markets = uniqueBy(
    upcoming.map(({ market }) => market),
    ({ sportId, marketType }) => sportId + marketType,
  );
  assert.deepEqual(new Set(markets.map(({ kind }) => kind)), new Set(['ODDS', 'HANDICAP', 'LINE', 'EACH_WAY_4']));
  exchange.feed.watch(markets.map(({ marketId }) => marketId));
  for (const { marketId } of markets) {
    const { runners, version } = exchange.feed.book(marketId);
    const runner = runners.find((each) => bestPrice(each, 'BACK') > 110);
    const { selectionId, handicap } = runner;
    const price = bestPrice(runner, 'BACK');
    const instructions = [
      { selectionId, handicap, side: 'BACK', price, size: 100, orderRef: '', persistence: 'LAPSE' },
    ];
    const [{ order }] = await exchange.venue.place({ marketId, marketVersion: version, instructions });
    assert.equal(order.averagePriceMatched, price);
  }
  exchange.stop();

  const later = (await openAt(START + DAY_MS, journal)).exchange;
  assert.deepEqual([later.orders(), later.clearedOrders().length], [[], markets.length]);
});
