// A week of trading through the real host, on a simulated clock. It fails unless the heap and the journal stay flat.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { getHeapCodeStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { commandSender } from '@greenbook/engine';
import { ManualClock } from '@greenbook/engine/testing';
import { openDatabase } from '@greenbook/host';
import { createScriptedMarkets, type ScriptedMarkets } from '@greenbook/simulator';
import { createStandIn, type StandIn } from '@greenbook/standin';
import { eventually } from '../acceptance/steps.ts';
import { openMemoryHost } from './memory-host.ts';

const DAYS = 7;
const RACES_A_DAY = 48;
const RACE_EVERY_MS = 86_400_000 / RACES_A_DAY;
const MOST_GROWTH_MB = 1;

// Code that is let go would hide growth.
setFlagsFromString('--expose-gc --no-flush-bytecode');
const collectGarbage = runInNewContext('gc') as () => void;
const clock = new ManualClock(new Date(2030, 4, 1).getTime(), setImmediate);

let raceNumber = 0;
let source: ScriptedMarkets;
let standIn: StandIn;
/** The stand-in keeps every request and bet, so each day has a new one, and only the host's growth is left. */
async function newExchange(): Promise<void> {
  source = createScriptedMarkets(clock);
  standIn = await createStandIn({ clock, source, balance: 10_000_000 });
}

await newExchange();
const host = await openMemoryHost(
  clock,
  { fetch: (url, init) => standIn.fetch(url, init), openSocket: (handlers) => standIn.openSocket(handlers) },
  { recordingLimitBytes: 100_000 },
);

/** A device connects, backs with a stop, watches the price drift through it, and goes. */
async function race(): Promise<void> {
  const startedAt = clock.now();
  const market = source.add({ marketId: `1.${++raceNumber + 1000}`, runners: 10, sportId: '7' });
  const { marketId } = market;
  for (let index = 0; index < 10; index++) market.setPrices(index, 200, 202);
  const link = host.connect();
  link.watch(marketId, 'open');
  await clock.advance(5000);
  const send = commandSender(link, randomUUID, () => link.feed.timeOfDay());
  const legs = [{ ...market.runner(0), side: 'BACK', price: 200, sizing: { mode: 'fixed', amount: 1000 } } as const];
  const exits = { offsetTicks: 5, stopTicks: 10, trailing: false };
  const placing = send({ type: 'place', marketId, marketVersion: market.book.version, origin: 'slip', legs, exits });
  for (let price = 202; price < 260; price += 2) {
    await clock.advance(1000);
    market.trade(0, price, 2000, { back: [[price, 100_000]], lay: [[price + 2, 100_000]] });
  }
  assert.partialDeepStrictEqual(await placing, { status: 'sent' });
  assert.deepEqual(
    link.state().trading[marketId]?.bets.map(({ purpose }) => purpose),
    ['entry', 'offset', 'stop'],
  );
  link.close();
  market.close([1]);
  await clock.advance(startedAt + RACE_EVERY_MS - clock.now());
}

// History's notes on bets are apart from it, and are kept for 100 days.
const countRecords = openDatabase(host.folder).prepare(
  "SELECT count(*) AS records FROM records WHERE store LIKE 'journal:%'",
);
const days: { heapMb: number; records: number }[] = [];
for (let day = 1; day <= DAYS; day++) {
  for (let count = 0; count < RACES_A_DAY; count++) await race();
  standIn!.stop();
  await newExchange();
  await host.signIn();
  await clock.advance(60_000);
  // The host reads the new sign-in from the disk, which takes real time.
  await eventually(async () => {
    await clock.advance(2000);
    assert.partialDeepStrictEqual(host.hosted.served.state(), { exchange: 'connected', engine: { phase: 'ready' } });
  });
  collectGarbage();
  // The compiler goes on adding code for days.
  const codeBytes = getHeapCodeStatistics().code_and_metadata_size;
  const heapMb = Math.round((process.memoryUsage().heapUsed - codeBytes) / 1e4) / 100;
  days.push({ heapMb, records: (countRecords.get() as { records: number }).records });
  console.log(`Day ${day}: ${heapMb} MB of heap, ${days.at(-1)?.records} records`);
}
await host.close();

// The first days fill the lists that have a limit, and warm the compiler.
const [settled, last] = [days[2]!, days.at(-1)!];
assert.ok(last.heapMb - settled.heapMb <= MOST_GROWTH_MB, 'The heap grows.');
assert.ok(last.records <= settled.records * 1.1, 'The journal grows.');
