import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { databases, disk, dump } from 'expo-sqlite';
import { openLoggedRecords } from '../src/platform/logged-records.ts';
import { openStorage } from '../src/platform/storage.ts';
import { loadPreferences } from '../src/state/preferences.ts';

jest.mock('../src/platform/database-files', () => ({
  claimDatabaseFiles: async () => {},
  setDatabaseAside: async (name) => void require('expo-sqlite').databases.delete(name),
}));

const URGENT = { urgent: true };

afterEach(() => jest.restoreAllMocks());

test('an urgent write blocks, but the rest of a burst gives way to prices', async () => {
  const journal = (await openStorage()).store('burst');
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  async function blocks(value) {
    const written = journal.write([['bet', value]], URGENT);
    const atOnce = dump().includes(value);
    await written;
    expect(dump()).toContain(value);
    return atOnce;
  }
  expect([await blocks('first'), await blocks('second')]).toEqual([true, false]);
  now.mockReturnValue(1000);
  expect(await blocks('third')).toBe(true);
});

test('an urgent write never overtakes an earlier one', async () => {
  const journal = (await openStorage()).store('order');
  await Promise.all([journal.write([['bet', 'older']]), journal.write([['bet', 'newer']], URGENT)]);
  expect(await journal.load()).toEqual(new Map([['bet', 'newer']]));
});

test('a failed write names its true cause, and not in the words of SQLite', async () => {
  const journal = (await openStorage()).store('faults');
  for (const [words, sentence] of [
    ['database or disk is full', /is full. Free some space/],
    ['database disk image is malformed', /is damaged. Restart/],
    ['disk I/O error', /is not answering/],
  ]) {
    disk.free = Promise.reject(new Error(words));
    await expect(journal.write([['a', 'b']])).rejects.toThrow(sentence);
  }
  disk.free = Promise.resolve();
});

describe('a damaged file', () => {
  const PAGE = 4096;
  async function reopened(damage) {
    const folder = mkdtempSync(join(tmpdir(), 'greenbook-storage-'));
    const path = join(folder, 'greenbook.db');
    databases.set('greenbook.db', new DatabaseSync(path));
    const before = await openStorage();
    await before.store('journal:live').write([['stop', 'armed']]);
    await before.store('session').write([['account', 'mine']]);
    await before.store('paper').write(Array.from({ length: 1000 }, (_, index) => [`bet/${index}`, 'x'.repeat(200)]));
    databases.get('greenbook.db').close();
    writeFileSync(path, damage(readFileSync(path)));
    // As expo-sqlite opens it. Node's default refuses the pragma that reads a cut file.
    databases.set('greenbook.db', new DatabaseSync(path, { defensive: false }));
    const storage = await openStorage();
    rmSync(folder, { recursive: true });
    expect(storage.repaired).toBe(true);
    await storage.store('new').write([['a', 'b']]);
    expect((await openStorage()).repaired).toBe(false);
    return Promise.all(
      ['journal:live', 'session', 'paper'].map(async (name) => (await storage.store(name).load()).size),
    );
  }

  test('costs the records of its damaged page', async () => {
    const [live, session, paper] = await reopened((bytes) => bytes.fill(0xff, 30 * PAGE, 31 * PAGE));
    expect([live, session]).toEqual([1, 1]);
    expect(paper).toBeGreaterThan(970);
  });

  test('keeps what comes before a cut', async () => {
    expect((await reopened((bytes) => bytes.subarray(0, -PAGE)))[2]).toBeGreaterThan(970);
  });

  test('that is no database at all gives way to a new one', async () => {
    expect(await reopened((bytes) => bytes.fill(7))).toEqual([0, 0, 0]);
  });
});

test('damaged preferences are set aside and named once, and never switch a device to real money', async () => {
  const saved = (await openStorage()).store('preferences');
  const record = (state) => JSON.stringify({ version: 1, state });
  const synced = {
    version: 1,
    settings: { refreshMs: { value: 'fast', at: 1 } },
    marketCaps: { GBP: { value: 500, at: 1 } },
  };
  await saved.write([
    ['recent', '{"version":1,"sta'],
    ['device', record({ practiceMode: 0, theme: 'pink', leftHanded: true })],
    ['synced', record(synced)],
  ]);
  const { state, lost } = await loadPreferences(saved, false);
  expect(lost).toEqual([
    'the setting "refresh ms"',
    'the setting "practice mode"',
    'the setting "theme"',
    'your recent markets',
  ]);
  expect(state).toMatchObject({
    device: { practiceMode: true, theme: 'system', leftHanded: true },
    synced: { marketCaps: synced.marketCaps },
  });
  expect((await saved.load()).get('damaged/recent')).toBe('{"version":1,"sta');
  expect(await loadPreferences(saved, false)).toEqual({ state, lost: [] });

  await saved.write([['device', null]]);
  expect((await loadPreferences(saved, true)).state.device.practiceMode).toBe(true);
});

describe("a browser's log of urgent writes", () => {
  function browser() {
    const held = { rows: new Map(), log: new Map(), logged: 0, room: Infinity, puts: 0, gate: Promise.resolve() };
    const table = {
      read: async (store) =>
        new Map(
          [...held.rows.values()].filter(([name, , value]) => name === store && value).map((row) => row.slice(1)),
        ),
      async put(rows) {
        await held.gate;
        held.puts++;
        for (const row of rows) held.rows.set(`${row[0]} ${row[1]}`, row);
      },
    };
    const log = {
      // A browser lists its keys in no set order.
      read: () => [...held.log.values()].reverse(),
      write(number, text) {
        if (held.log.size >= held.room) throw new Error('quota');
        held.logged += text.length;
        held.log.set(number, text);
      },
      remove: (number) => held.log.delete(number),
    };
    return { held, open: () => openLoggedRecords(table, log) };
  }

  test('keeps a bet, and all before it, when the page dies before SQLite has them', async () => {
    const { held, open } = browser();
    const records = await open();
    held.gate = new Promise(() => {});
    void records.write([['live', 'stop', 'armed']], false);
    await records.write([['live', 'bet', 'sent']], true);
    void records.write([['live', 'bet', 'matched']], false);
    held.gate = Promise.resolve();
    expect(Object.fromEntries(await (await open()).read('live'))).toEqual({ stop: 'armed', bet: 'matched' });
    expect(held.log.size).toBe(0);
  });

  test('gives SQLite a burst in one write, but never lets a read see a later one', async () => {
    const { held, open } = browser();
    const records = await open();
    const bet = (value) => records.write([['live', 'bet', value]], true);
    for (let count = 1; count <= 100; count++) void bet(`number ${count}`);
    await new Promise(setImmediate);
    expect([held.puts, held.log.size, held.rows.get('live bet')[2]]).toEqual([2, 0, 'number 100']);
    // Each is logged once, not again with every later one.
    expect(held.logged).toBeLessThan(100 * 60);

    const [, , read] = await Promise.all([bet('first'), bet('second'), records.read('live'), bet('third')]);
    expect(read.get('bet')).toBe('second');
  });

  test('takes the writes between bets too, so that no bet waits behind one for the table', async () => {
    const { held, open } = browser();
    const records = await open();
    const now = jest.spyOn(performance, 'now').mockReturnValue(0);
    held.gate = new Promise(() => {});
    const isDoneAtOnce = (write) => Promise.race([write.then(() => true), new Promise(setImmediate).then(() => false)]);
    await records.write([['live', 'bet', 'sent']], true);
    expect(await isDoneAtOnce(records.write([['live', 'bet', 'matched']], false))).toBe(true);
    now.mockReturnValue(60_000);
    expect(await isDoneAtOnce(records.write([['live', 'bet', 'settled']], false))).toBe(false);
    now.mockImplementation(Date.now);
  });

  test('that was never cleared undoes nothing', async () => {
    const { held, open } = browser();
    const records = await open();
    void records.write([['live', 'bet', 'sent']], true);
    const stale = new Map(held.log);
    await records.write([['live', 'bet', 'matched']], false);
    await records.read('live');
    held.log = stale;
    expect((await (await open()).read('live')).get('bet')).toBe('matched');
    expect(held.log.size).toBe(0);
  });

  test('that is full leaves a bet to wait for SQLite', async () => {
    const { held, open } = browser();
    const records = await open();
    const table = Promise.withResolvers();
    Object.assign(held, { room: 1, gate: table.promise });
    void records.write([['live', 'stop', 'armed']], false);
    const bet = records.write([['live', 'bet', 'sent']], true).then(() => held.rows.has('live bet'));
    table.resolve();
    expect([await bet, held.log.size]).toEqual([true, 0]);
  });

  test('holds what it promised while SQLite fails, and promises no more', async () => {
    const { held, open } = browser();
    const records = await open();
    held.gate = Promise.reject(new Error('full'));
    await records.write([['live', 'first', 'sent']], true);
    expect((await records.read('live')).get('first')).toBe('sent');
    await expect(records.write([['live', 'second', 'sent']], true)).rejects.toThrow('full');
    held.gate = Promise.resolve();
    await records.write([['live', 'third', 'sent']], true);
    expect([held.log.size, [...(await (await open()).read('live')).keys()]]).toEqual([0, ['first', 'third']]);
  });
});
