import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  deleteFilter,
  EMPTY_SYNC_DOCUMENT as EMPTY,
  editSettings,
  filtersOf,
  MAX_SYNCED_FILTERS,
  saveFilter,
} from '@greenbook/contract';
import { aFilter, caller, signedUp } from './backend.ts';

const withFilters = (filters) => filters.reduce((document, filter) => saveFilter(document, filter, 1), EMPTY);

export function syncCases(backend) {
  test("one user can neither read nor change another's rows, even under the same filter id", async () => {
    const [ann, bob] = await Promise.all([signedUp(backend.a), signedUp(backend.b)]);
    const filter = aFilter({ name: 'Of Ann' });
    const anns = await ann.sync(editSettings(withFilters([filter]), { refreshMs: 300 }, 1));

    assert.deepEqual(await bob.sync(EMPTY), EMPTY);
    await bob.sync(editSettings(saveFilter(EMPTY, { ...filter, name: 'Of Bob' }, 2), { refreshMs: 900 }, 2));
    assert.deepEqual(await ann.sync(EMPTY), anns);
    await bob.sync(deleteFilter(EMPTY, filter.id, 3));
    assert.deepEqual(await ann.sync(EMPTY), anns);

    for (const token of [undefined, 'made-up', ann.token.split('.')[0]]) {
      assert.equal((await Object.assign(caller(backend.a), { token }).send('/sync', EMPTY)).status, 401);
    }
  });

  test('uploads that arrive together, on either copy, all survive', async () => {
    const user = await signedUp(backend.a);
    const filters = Array.from({ length: 24 }, (_, sortOrder) => aFilter({ sortOrder }));
    const currency = (index) => `AA${String.fromCharCode(65 + index)}`;
    await Promise.all(
      filters.map((filter, index) => {
        const upload = editSettings(withFilters([filter]), { marketCaps: { [currency(index)]: 100 } }, 1);
        return user.sync(upload, index % 2 ? backend.a : backend.b);
      }),
    );
    const merged = await user.sync(EMPTY);
    assert.deepEqual(filtersOf(merged), filters);
    assert.equal(Object.keys(merged.marketCaps).length, filters.length);
  });

  test('a deleted filter stays deleted when a device that missed the deletion edits it later', async () => {
    const user = await signedUp(backend.a);
    const filter = aFilter();
    const shared = await user.sync(withFilters([filter]));
    await user.sync(deleteFilter(shared, filter.id, 10));
    assert.deepEqual((await user.sync(saveFilter(shared, { ...filter, name: 'Later' }, 20), backend.b)).filters, {});
  });

  test('a stamp from next year is stored as now', async () => {
    const user = await signedUp(backend.a);
    const { settings } = await user.sync(editSettings(EMPTY, { refreshMs: 300 }, Date.now() + 365 * 86_400_000));
    assert.ok(settings.refreshMs.at <= Date.now());
  });

  test('practice mode, one-click and credentials are not stored even if they are sent', async () => {
    const user = await signedUp(backend.a);
    const upload = editSettings(EMPTY, { practiceMode: false, oneClick: true, appKey: 'k', refreshMs: 300 }, 1);
    await user.sync(upload);
    assert.deepEqual(Object.keys((await user.sync(EMPTY)).settings), ['refreshMs']);
  });

  test('any text that a name can hold comes back as it was sent', async () => {
    const user = await signedUp(backend.a);
    const names = ["'); drop table filter; --", 'nul \u0000 half \ud83d', '⚽ "Köln" \\'];
    await user.sync(withFilters(names.map((name, sortOrder) => aFilter({ name, sortOrder }))));
    assert.deepEqual(
      filtersOf(await user.sync(EMPTY)).map(({ name }) => name),
      names,
    );
  });

  test('a name of 0 or 31 characters, or 73 hours, is refused by its field and stores nothing', async () => {
    const user = await signedUp(backend.a);
    for (const [field, value, message] of [
      ['name', '', 'Give the filter a name.'],
      ['name', 'x'.repeat(31), 'Use 30 characters at most.'],
      ['startWithinHours', 73, 'Enter a whole number of hours from 1 to 72.'],
    ]) {
      const bad = aFilter({ [field]: value });
      const { status, body } = await user.send('/sync', withFilters([aFilter(), bad]));
      assert.deepEqual([status, body.field, body.message], [400, `filters.${bad.id}.${field}.value`, message]);
    }
    assert.deepEqual(await user.sync(EMPTY), EMPTY);
  });

  test('an account cannot be grown past its limit by many small uploads, and deleting makes room', async () => {
    const user = await signedUp(backend.a);
    const filters = Array.from({ length: MAX_SYNCED_FILTERS }, () => aFilter());
    await user.sync(withFilters(filters));
    const oneMore = withFilters([aFilter()]);
    assert.equal((await user.send('/sync', oneMore)).status, 413);
    assert.equal(filtersOf(await user.sync(deleteFilter(oneMore, filters[0].id, 2))).length, MAX_SYNCED_FILTERS);
  });
}
