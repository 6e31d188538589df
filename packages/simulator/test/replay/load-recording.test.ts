import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { loadRecording, RECORDING_LIMITS, RecordingError } from '../../src/index.ts';
import { willPassLimit } from '../../src/replay/size-forecast.ts';
import { TextStore, textOf } from '../../src/replay/text-store.ts';
import { BZ2, change, definition, fileOf, LINES, load, OFF, PLAIN, race, tar } from './stream-files.ts';

const refuses = (bytes, message) => assert.rejects(load(Buffer.from(bytes)), { name: 'RecordingError', message });

const FORMS = {
  'CRLF, a BOM and blank lines': Buffer.from(`\uFEFF\r\n${LINES.join('\r\n \r\n')}`),
  'old Mac line ends': Buffer.from(LINES.join('\r')),
  'a live session': fileOf(['{"op":"connection"}', '{"op":"mcm","ct":"HEARTBEAT"}', '{"op":"ocm","oc":[]}', ...LINES]),
  'one JSON array': Buffer.from(`[${LINES.join()}]`),
  'an indented JSON array': Buffer.from(JSON.stringify(JSON.parse(`[${LINES.join()}]`), null, 2)),
  gzip: gzipSync(PLAIN),
  'gzip in two members': Buffer.concat([gzipSync(PLAIN.subarray(0, 99)), gzipSync(PLAIN.subarray(99))]),
  bzip2: BZ2,
  zip: zipSync({ 'a/1.100': PLAIN, '__MACOSX/a/._1.100': Buffer.from('\0\x05\x16') }),
  'a tar of .bz2 that holds the market twice': await tar({ 'PRO/1.100.bz2': BZ2, 'PRO/event.bz2': BZ2 }),
  'a market split over two files': await tar({ one: fileOf(LINES.slice(0, 2)), two: fileOf(LINES.slice(2)) }),
  'a zip of a .tar.gz of .bz2': zipSync({ all: gzipSync(await tar({ market: BZ2 })) }),
};

for (const [form, bytes] of Object.entries(FORMS)) {
  test(`reads ${form}, however the bytes arrive`, async () => {
    const linesOf = ({ markets }) => markets.map(({ blocks }) => blocks.map((block) => block.lines).join('\n'));
    for (const piece of [1, 37, 100_000]) {
      const recording = await load(bytes, { piece });
      assert.deepEqual(linesOf(recording), linesOf(await load(PLAIN)));
      assert.deepEqual(recording.notes, []);
    }
  });
}

test('a file with no names gets plain ones, and a historic file keeps its own', async () => {
  const [{ market }] = (await load(PLAIN)).markets;
  assert.deepEqual([market.name, market.sportName, market.runners[1].name], ['Win', 'Horse Racing', 'Runner 2']);
  const runners = [{ id: 1, status: 'ACTIVE', name: 'Étoile' }];
  const named = await load(
    fileOf([change(OFF, '1.1', definition({ name: '5f Hcap', eventName: { odd: 1 }, runners }))]),
    { piece: 1 },
  );
  const {
    name,
    event,
    runners: [first],
  } = named.markets[0].market;
  assert.deepEqual([name, event.name, first.name], ['5f Hcap', 'Horse Racing event 1.1', 'Étoile']);
});

test('names that come only with the last definition are used', async () => {
  const runners = [{ id: 12, status: 'WINNER', name: 'Late' }];
  const { markets } = await load(fileOf([LINES[0], change(OFF, '1.100', definition({ runners }))]));
  assert.deepEqual(
    markets[0].market.runners.map(({ name }) => name),
    ['Runner 1', 'Late'],
  );
});

test('a cut-off file plays what is whole, and says so', async () => {
  const whole = fileOf(race('1.100', 3000));
  assert.match((await load(PLAIN.subarray(0, -20))).notes[0], /^race, line 5 is cut off/);
  for (const packed of [gzipSync(whole), zipSync({ a: whole }), await tar({ a: whole })]) {
    const { markets, notes } = await load(packed.subarray(0, packed.length >> 1));
    assert.match(notes[0], /is cut off/);
    assert.ok(markets[0].lastPriceAt > markets[0].from + 1_000_000);
  }
  await refuses(BZ2.subarray(0, 100), /cut off before its first whole market/);
});

test('says when there is no depth to trade on, and what it skipped', async () => {
  const basic = fileOf([change(OFF, '1.1', { ...definition({ status: 'CLOSED' }), rc: [{ id: 11, ltp: 3 }] })]);
  const { notes } = await load(zipSync({ 'read me': Buffer.from('Hello'), basic }));
  assert.match(notes[0], /no depth to trade on/);
  assert.match(notes[1], /^Skipped 1 file.*race\/read me, line 1/);
});

test('a bad file gets a message that names the line and the cause', async () => {
  const withLine = (line) => fileOf([LINES[0], '', line, LINES[1]]);
  await refuses(withLine('{"op":"mcm",'), /^race, line 3: this is not a whole JSON message/);
  await refuses(withLine('null'), /^race, line 3: this is JSON, but not a stream message/);
  await refuses(withLine('{"op":"mcm","mc":[]}'), /^race, line 3: .*no publish time/);
  await refuses(
    withLine(change(OFF, '1.100', { rc: [{ id: 11, atb: [[3, -1]] }] })),
    /^race, line 3: .*malformed size/,
  );
  await refuses(await tar({ 'x/1.100': withLine('oops') }), /^race\/x\/1.100, line 3: /);
  await refuses(fileOf([LINES[0], '{"op":"mcm",}']), /^race, line 2: this is not a whole JSON message/);
  await refuses(`\n[\n${LINES[0]},`, /^race, line 2: the JSON that starts here is damaged or cut off/);
  await refuses('', /empty/);
  await refuses('{"op":"ocm","oc":[]}\n', /order stream/);
  await refuses(Buffer.from(`\uFEFF${LINES[0]}`, 'utf16le'), /line 1: .*save it as UTF-8/);
  await refuses(fileOf([LINES[1]]), /no market in it has a definition/);
  await refuses('Rar!\x1a\x07', /RAR archives cannot be opened/);
  await refuses(Buffer.from(BZ2).fill(7, 60, 70), /bzip2 data is damaged/);
});

test('damage anywhere gives a recording or a message, and never a crash', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.values(FORMS)), fc.nat(), fc.nat(255), async (bytes, at, value) => {
      const damaged = Buffer.from(bytes);
      damaged[at % bytes.length] = value;
      const outcome = await load(damaged).catch((error) => error);
      assert.ok(outcome instanceof RecordingError || outcome.markets.length > 0);
    }),
    { numRuns: 400, seed: 3 },
  );
});

test('input past a limit is refused, even if it never ends', async () => {
  const endless = async function* (bytes) {
    for (;;) yield bytes;
  };
  const spaces = gzipSync(`${' '.repeat(65_535)}\n`.repeat(64));
  await assert.rejects(loadRecording(endless(spaces), { name: 'bomb' }), /bomb: it is over the limit of 128 MB/);
  await assert.rejects(loadRecording(endless(Buffer.alloc(65_536, 'x')), { name: 'one' }), /line 1: .*limit of 8 MB/);
  await assert.rejects(load(PLAIN, { size: RECORDING_LIMITS.unpackedBytes + 1 }), /over the limit/);
  await refuses(
    [1, 2, 3, 4, 5].reduce((bytes) => gzipSync(bytes), PLAIN),
    /more than 4 layers/,
  );
  await refuses(fileOf(Array.from({ length: 2001 }, (_, i) => change(OFF, `1.${i}`, {}))), /limit of 2000 markets/);
});

test('a large packed file is refused from its start, but not one that is only cut off', () => {
  const MB = 2 ** 20;
  const stating = (bytes) => new Uint8Array(new Uint32Array([bytes]).buffer);
  const verdict = (size, tail, read = MB / 2) => willPassLimit({ size, gzipTail: tail }, read, 10 * read);
  assert.equal(verdict(13 * MB, stating(129 * MB)), true);
  assert.equal(verdict(13 * MB, stating(127 * MB)), false);
  assert.equal(verdict(12 * MB, stating(3000 * MB)), false, 'noise at the end');
  assert.equal(verdict(30 * MB, undefined), true, 'a format that states no size');
  assert.equal(verdict(30 * MB, undefined, 1000), false, 'too little has been read');
  assert.equal(willPassLimit({ size: 5 * MB }, 5000, 5 * MB), false, 'a start of blank lines');
});

test('text beyond the plain part is kept packed, and reads back the same', () => {
  const text = `Étoile ${race().join('\n')}`;
  const texts = new TextStore(undefined, text.length);
  const [plain, packed] = [texts.keep(text), texts.keep(text)];
  assert.deepEqual([plain, typeof packed], [text, 'function']);
  assert.equal(textOf(packed), text);
});

test('reports progress, and stops when the report throws', async () => {
  const whole = fileOf(race());
  const seen = [];
  await load(whole, { onProgress: ({ bytesRead }) => void seen.push(bytesRead) });
  assert.ok(seen[0] < whole.length / 10 && seen.at(-1) === whole.length);
  const stop = new Error('Cancelled');
  await assert.rejects(load(await tar({ whole }), { onProgress: () => Promise.reject(stop) }), stop);
});
