import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import {
  daysOf,
  firstMarketOf,
  listArchive,
  loadEntries,
  loadFile,
  streamMessages,
  visitEntries,
} from '../../src/index.ts';
import { BZ2, change, definition, fileOf, OFF, onDisk, PLAIN, race, tar } from './stream-files.ts';

const idsOf = ({ markets }) => markets.map(({ market }) => market.marketId);

/** Laid out as Betfair's download is: a file for each market, and one for its event that repeats it. */
function month(days, eventsADay, root = 'PRO') {
  const files = {};
  for (let day = 1; day <= days; day++) {
    for (let event = day * 1000; event < day * 1000 + eventsADay; event++) {
      const body = fileOf(race(`1.${event}`, 1));
      files[`${root}/2021/Jun/${day}/${event}/1.${event}.bz2`] = body;
      files[`${root}/2021/Jun/${day}/${event}/${event}.bz2`] = body;
    }
  }
  return files;
}

test('a month of 30,000 files is listed by day, and two markets load without the rest being read', async () => {
  const file = onDisk(await tar(month(30, 500)));
  const shares = [];
  const { entries, incomplete } = await listArchive(file, (bytes) => void shares.push(bytes / file.size));
  assert.deepEqual([entries.length, incomplete], [30_000, false]);
  assert.ok(shares[0] < 0.01 && shares.at(-1) > 0.99);
  const days = daysOf(entries);
  assert.deepEqual(
    [days.length, days[1].date, days[9].date, days[9].entries.length],
    [30, '2021-06-02', '2021-06-10', 500],
  );
  file.bytesRead = 0;
  assert.deepEqual(idsOf(await loadEntries(file, [days[29].entries[3], days[1].entries[0]])), ['1.2000', '1.30003']);
  assert.ok(file.bytesRead < 5000);
});

const SMALL = month(2, 2, 'a folder with a very long name/'.repeat(12));
const FORMS = {
  'a tar with long names': await tar(SMALL),
  'a .tar.gz': gzipSync(await tar(SMALL)),
  'a zip': zipSync({ ...SMALL, '__MACOSX/._a': Buffer.from('x') }),
  'a zip of a tar': zipSync({ 'data.tar': await tar(SMALL) }),
};
for (const [form, bytes] of Object.entries(FORMS)) {
  test(`markets are named and picked out of ${form}`, async () => {
    const file = onDisk(bytes);
    const days = daysOf((await listArchive(file)).entries);
    assert.deepEqual(
      days.map(({ date, entries }) => [date, entries.length]),
      [
        ['2021-06-01', 2],
        ['2021-06-02', 2],
      ],
    );
    const named = [];
    await visitEntries(file, days[1].entries, async (member) => void named.push(await firstMarketOf(member)));
    assert.deepEqual(
      named.map(({ marketId, startTime }) => [marketId, startTime]),
      [
        ['1.2000', OFF],
        ['1.2001', OFF],
      ],
    );
    assert.deepEqual(idsOf(await loadEntries(file, [days[1].entries[1]])), ['1.2001']);
  });
}

test('listing a tar of large files reads little of it', async () => {
  const file = onDisk(await tar({ a: Buffer.alloc(5e6), b: Buffer.alloc(5e6) }));
  assert.equal((await listArchive(file)).entries.length, 2);
  assert.ok(file.bytesRead < 300_000);
});

test('a file that is no archive is its own only entry', async () => {
  for (const bytes of [PLAIN, BZ2, gzipSync(PLAIN)]) {
    const file = onDisk(bytes);
    const { entries } = await listArchive(file);
    let messages = 0;
    await visitEntries(file, entries, (member) => streamMessages(member, { onMessage: () => messages++ }));
    assert.deepEqual([entries.length, messages], [1, 5]);
  }
});

test('a download that stopped early lists what is whole, and a damaged file costs only itself', async () => {
  const bytes = await tar({ bad: Buffer.from(BZ2).fill(7, 60, 70), good: BZ2, cut: fileOf(race('1.300')) });
  const file = onDisk(bytes.subarray(0, 10_000));
  const { entries, incomplete } = await listArchive(file);
  assert.deepEqual([entries.map(({ path }) => path), incomplete], [['bad', 'good'], true]);
  const recording = await loadEntries(file, entries);
  assert.deepEqual(idsOf(recording), ['1.100']);
  assert.match(recording.notes[0], /^1 file could not be read.*data.tar\/bad: the bzip2 data is damaged/);
});

test('the end of a plain file is not read as the size that a .gz states', async () => {
  // "}]}" and a line end, read as a number, is 168 MB: near enough to the size below to have been believed.
  const line = Buffer.from(`${change(OFF, '1.1', { ...definition(), pad: 'x'.repeat(60_000) })}\n`);
  const head = Buffer.concat(Array(100).fill(line));
  const size = Math.round(126.8 * 2 ** 20);
  const read = async (offset, length) =>
    offset === size - 4 ? line.subarray(-4) : head.subarray(offset, offset + length);
  assert.deepEqual(idsOf(await loadFile({ name: 'plain', size, read })), ['1.1']);
});
