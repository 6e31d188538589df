import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  acceptReply,
  acceptUpload,
  deleteFilter,
  EMPTY_SYNC_DOCUMENT as EMPTY,
  editPresets,
  editSettings,
  filtersOf,
  leftOut,
  liveMatchSchema,
  MAX_REMEMBERED_DELETIONS,
  mergeDocuments,
  salvageDocument,
  sameDocuments,
  sampleMatches,
  saveFilter,
  settingsOf,
  syncDocumentSchema,
} from '../src/index.ts';

const NOW = 1_900_000_000_000;
const YEAR = 365 * 86_400_000;

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const blank = { sports: [], countries: [], marketTypes: [], inPlayOnly: false, startWithinHours: null, minMatched: 0 };
const aFilter = (number, fields) => ({ id: idOf(number), name: 'Evening', sortOrder: 0, ...blank, ...fields });

const KEY = 'fixed:GBP';
const presetsOf = (document) => document.stakePresets[KEY]?.value ?? [2, 5, 10, 20, 50, 100];
function withPreset(document, index, amount, at) {
  const shown = presetsOf(document);
  return editPresets(document, { key: KEY, shown, amounts: shown.toSpliced(index, 1, amount) }, at);
}

/** What 0.1.0 keeps of a document, as a device or as a backend: it knew no slots. `newer` stands for what else it lacks. */
function as010(document, newer = []) {
  const stakePresets = Object.entries(document.stakePresets).map(([key, { value, at }]) => [key, { value, at }]);
  const settings = Object.entries(document.settings).filter(([name]) => !newer.includes(name));
  const { version, marketCaps, filters, deletedFilters } = document;
  return syncDocumentSchema.parse({
    version,
    filters,
    deletedFilters,
    settings: Object.fromEntries(settings),
    stakePresets: Object.fromEntries(stakePresets),
    ...(!newer.includes('marketCaps') && { marketCaps }),
  });
}

function backend() {
  let stored = EMPTY;
  return (local, now) => {
    stored = acceptUpload(stored, local, now);
    return acceptReply(local, local, stored);
  };
}

const small = fc.integer({ min: 1, max: 4 });
const edit = fc.oneof(
  small.map((ticks) => (document, at) => editSettings(document, { defaultTickOffset: ticks }, at)),
  fc.tuple(fc.constantFrom('GBP', 'EUR'), small).map(
    ([key, cap]) =>
      (document, at) =>
        editSettings(document, { marketCaps: { [key]: cap } }, at),
  ),
  fc.tuple(small, small, small).map(
    ([id, minMatched, sortOrder]) =>
      (document, at) =>
        saveFilter(document, aFilter(id, { minMatched, sortOrder }), at),
  ),
  fc.tuple(fc.nat(5), fc.integer({ min: 1, max: 12 })).map(
    ([index, amount]) =>
      (document, at) =>
        withPreset(document, index, amount, at),
  ),
  small.map((id) => (document, at) => deleteFilter(document, idOf(id), at)),
);
const edited = fc
  .array(fc.tuple(edit, small), { maxLength: 8 })
  .map((edits) => edits.reduce((document, [apply, at]) => apply(document, at), EMPTY));

test('no practice mode, one-click switch or credential is synced', () => {
  const deviceOnly = { practiceMode: false, oneClick: true, appKey: 'k', practiceKey: 'k', token: 't', password: 'p' };
  assert.deepEqual(syncDocumentSchema.parse(editSettings(EMPTY, deviceOnly, NOW)), EMPTY);
});

test('a merge is the same in any order, and repeating it changes nothing', async () => {
  await fc.assert(
    fc.property(edited, edited, edited, (a, b, c) => {
      const merged = mergeDocuments(mergeDocuments(a, b), c);
      assert.deepEqual(mergeDocuments(a, mergeDocuments(c, b)), merged);
      assert.deepEqual(mergeDocuments(merged, b), merged);
      assert.deepEqual(syncDocumentSchema.parse(merged), merged);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('three devices with wrong clocks, lost replies and edits in flight end alike, with no deleted filter back', async () => {
  const step = fc.record({
    device: fc.nat(2),
    before: edit,
    during: fc.option(edit),
    fate: fc.constantFrom('offline', 'lost', 'answered'),
  });
  await fc.assert(
    fc.property(fc.array(step, { maxLength: 25 }), (steps) => {
      const skews = [0, YEAR, -YEAR];
      const devices = [EMPTY, EMPTY, EMPTY];
      const deleted = new Set();
      let [stored, now] = [EMPTY, NOW];
      const calm = [0, 1, 2, 0, 1].map((device) => ({ device, fate: 'answered' }));
      for (const { device, before, during, fate } of [...steps, ...calm]) {
        now += 1000;
        const sent = before?.(devices[device], now + skews[device]) ?? devices[device];
        const current = during?.(sent, now + 1 + skews[device]) ?? sent;
        for (const id of Object.keys(current.deletedFilters)) deleted.add(id);
        if (fate !== 'offline') stored = acceptUpload(stored, sent, now);
        devices[device] = fate === 'answered' ? acceptReply(current, sent, stored) : current;
        syncDocumentSchema.parse(devices[device]);
      }
      for (const device of devices) assert.deepEqual(device, stored);
      assert.ok(filtersOf(stored).every(({ id }) => !deleted.has(id)));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("offline edits to different fields of one filter, and to different currencies' presets, all survive", () => {
  const shared = saveFilter(EMPTY, aFilter(1), NOW);
  const phone = editSettings(
    saveFilter(shared, aFilter(1, { name: 'Late' }), NOW + 1),
    { stakePresets: { 'fixed:GBP': [500] } },
    NOW,
  );
  const tablet = editSettings(
    saveFilter(shared, aFilter(1, { inPlayOnly: true }), NOW + 2),
    { stakePresets: { 'fixed:EUR': [700] } },
    NOW,
  );
  const merged = mergeDocuments(phone, tablet);
  assert.deepEqual(filtersOf(merged), [aFilter(1, { name: 'Late', inPlayOnly: true })]);
  assert.deepEqual(settingsOf(merged, {}).stakePresets, { 'fixed:GBP': [500], 'fixed:EUR': [700] });
});

test('a clock that is a year fast cannot pin a value, even against a device that never saw it', () => {
  const sync = backend();
  const fast = sync(editSettings(EMPTY, { refreshMs: 300 }, NOW + YEAR), NOW);
  sync(editSettings(EMPTY, { refreshMs: 900 }, NOW + 1000), NOW + 2000);
  assert.equal(sync(fast, NOW + 3000).settings.refreshMs.value, 900);
});

test('a clock that is a year slow can still change a value', () => {
  const sync = backend();
  const seen = sync(editSettings(EMPTY, { refreshMs: 300 }, NOW), NOW);
  assert.equal(sync(editSettings(seen, { refreshMs: 900 }, NOW - YEAR), NOW).settings.refreshMs.value, 900);
});

test('an edit made while the request is out outlives the reply, and a reply with no news changes nothing', () => {
  const sent = editSettings(EMPTY, { refreshMs: 300 }, NOW);
  const reply = acceptUpload(EMPTY, sent, NOW);
  const after = acceptReply(editSettings(sent, { refreshMs: 900 }, NOW), sent, reply);
  assert.equal(after.settings.refreshMs.value, 900);
  assert.ok(!sameDocuments(after, reply));
  assert.equal(acceptReply(sent, sent, reply), sent);
});

test('the oldest deletion is forgotten at the limit', () => {
  const entries = Array.from({ length: MAX_REMEMBERED_DELETIONS }, (_, at) => [idOf(at), { value: true, at }]);
  const { deletedFilters } = deleteFilter({ ...EMPTY, deletedFilters: Object.fromEntries(entries) }, idOf(9999), NOW);
  assert.deepEqual(
    [0, 1, 9999].map((id) => idOf(id) in deletedFilters),
    [false, true, true],
  );
});

test("the sample's matches are valid, and have kicked off or not as their status says", () => {
  for (const match of sampleMatches(NOW)) {
    assert.equal(Date.parse(liveMatchSchema.parse(match).kickoff) > NOW, match.status === 'SCHEDULED');
  }
});

test('offline edits to different presets all survive, whether or not the list was ever edited', () => {
  for (const shared of [
    EMPTY,
    withPreset(EMPTY, 2, 11, NOW),
    editSettings(EMPTY, { stakePresets: { [KEY]: [2, 5, 11, 20, 50, 100] } }, NOW),
  ]) {
    const middle = presetsOf(shared).slice(1, 5);
    const sync = backend();
    sync(shared, NOW);
    // The first edit moves to the other end of the list.
    sync(withPreset(shared, 0, 70, NOW + 2), NOW + 5);
    assert.deepEqual(presetsOf(sync(withPreset(shared, 5, 200, NOW + 1), NOW + 6)), [...middle, 70, 200]);
  }
});

test('of two edits to one preset the later wins, and two devices cannot empty the list', () => {
  assert.deepEqual(
    presetsOf(mergeDocuments(withPreset(EMPTY, 0, 4, NOW), withPreset(EMPTY, 0, 3, NOW + 1))),
    [3, 5, 10, 20, 50, 100],
  );
  const keeping = (amounts, at) => editPresets(EMPTY, { key: KEY, shown: presetsOf(EMPTY), amounts }, at);
  assert.deepEqual(presetsOf(mergeDocuments(keeping([2], NOW), keeping([100], NOW + 1))), [100]);
});

test('a device on 0.1.0 loses nothing that it does not know, and its own edits count', () => {
  const NEWER = ['trailingStop', 'marketCaps'];
  const sync = backend();
  const phone = sync(
    withPreset(editSettings(EMPTY, { trailingStop: true, marketCaps: { GBP: 500 } }, NOW), 0, 3, NOW + 9),
    NOW + 10,
  );
  const old = as010(phone, NEWER);
  const both = sync(withPreset(EMPTY, 5, 200, NOW + 1), NOW + 11);
  assert.deepEqual(sync(old, NOW + 12), both);

  const edited = editSettings(as010(both, NEWER), { stakePresets: { [KEY]: [3, 6, 10, 20, 50, 200] } }, NOW + 13);
  assert.deepEqual(settingsOf(sync(edited, NOW + 14), {}), {
    ...settingsOf(both, {}),
    stakePresets: { [KEY]: [3, 6, 10, 20, 50, 200] },
  });
});

test('a backend on 0.1.0 takes nothing from a device by leaving it out', () => {
  const sent = withPreset(
    editSettings(EMPTY, { trailingStop: true, refreshMs: 300, marketCaps: { GBP: 500 } }, NOW),
    0,
    3,
    NOW,
  );
  const reply = as010(sent, ['trailingStop', 'marketCaps']);
  assert.deepEqual(settingsOf(acceptReply(sent, sent, reply), {}), settingsOf(sent, {}));
  assert.deepEqual(leftOut(sent, reply), ['trailingStop', 'marketCaps']);
});

test('damage to a stored document costs only the damaged entries', () => {
  const sound = saveFilter(
    editSettings(EMPTY, { defaultStopLossTicks: 5, marketCaps: { GBP: 500 } }, NOW),
    aFilter(1),
    NOW,
  );
  const stored = {
    ...sound,
    stakePresets: null,
    settings: { ...sound.settings, refreshMs: { value: 'x' } },
    filters: { ...sound.filters, [idOf(2)]: {} },
  };
  assert.deepEqual(salvageDocument(stored), {
    document: sound,
    damaged: ['settings.refreshMs', 'stakePresets', `filters.${idOf(2)}`],
  });
});
