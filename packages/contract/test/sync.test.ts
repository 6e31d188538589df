import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  acceptReply,
  acceptUpload,
  deleteFilter,
  EMPTY_SYNC_DOCUMENT as EMPTY,
  editSettings,
  filtersOf,
  liveMatchSchema,
  MAX_REMEMBERED_DELETIONS,
  mergeDocuments,
  sameDocuments,
  sampleMatches,
  saveFilter,
  settingsOf,
  syncDocumentSchema,
  syncedSettingsSchema,
} from '../src/index.ts';

const NOW = 1_900_000_000_000;
const YEAR = 365 * 86_400_000;

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const blank = { sports: [], countries: [], marketTypes: [], inPlayOnly: false, startWithinHours: null, minMatched: 0 };
const aFilter = (number, fields) => ({ id: idOf(number), name: 'Evening', sortOrder: 0, ...blank, ...fields });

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
  small.map((id) => (document, at) => deleteFilter(document, idOf(id), at)),
);
const edited = fc
  .array(fc.tuple(edit, small), { maxLength: 8 })
  .map((edits) => edits.reduce((document, [apply, at]) => apply(document, at), EMPTY));

test('the synced list is exactly these settings: no practice mode, no one-click switch and no credential', () => {
  const synced = Object.keys(syncedSettingsSchema.shape);
  assert.deepEqual(synced.sort(), [
    'cashOutSlippageTicks',
    'defaultFillOrKill',
    'defaultPersistence',
    'defaultStopLossTicks',
    'defaultTickOffset',
    'marketCaps',
    'offsetDirection',
    'offsetStake',
    'oneClickMaxRiskMultiple',
    'oneClickMaxTicksThrough',
    'refreshMs',
    'stakePresets',
    'stakingMode',
    'stopAlertAfterWaitingMs',
    'stopMaxRepricings',
    'stopMaxSpreadTicks',
    'stopPauseAfterSuspensionMs',
    'stopSlippageTicks',
    'trailingStop',
  ]);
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
