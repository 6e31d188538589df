import type { Filter } from './filter.ts';
import type { SyncedSettings } from './settings.ts';
import type { Stamped, SyncDocument } from './sync-document.ts';
import { withoutDeleted } from './sync-merge.ts';

type Fields = Record<string, Stamped | undefined>;

/** An edit always outranks the value that it replaces, however slow this device's clock is. */
function stampChanges<Group extends Fields>(group: Group | undefined, changes: object, now: number): Group {
  const next: Fields = { ...group };
  for (const [key, value] of Object.entries(changes)) {
    const held = next[key];
    if (value === undefined || JSON.stringify(held?.value) === JSON.stringify(value)) continue;
    next[key] = { value, at: Math.max(now, (held?.at ?? -1) + 1) };
  }
  return next as Group;
}

function valuesOf(group: Fields): Record<string, unknown> {
  return Object.fromEntries(Object.entries(group).map(([key, field]) => [key, field?.value]));
}

/** `stakePresets` and `marketCaps` change only the keys that they name. */
export function editSettings(document: SyncDocument, changes: Partial<SyncedSettings>, now: number): SyncDocument {
  const { stakePresets = {}, marketCaps = {}, ...plain } = changes;
  return {
    ...document,
    settings: stampChanges(document.settings, plain, now),
    stakePresets: stampChanges(document.stakePresets, stakePresets, now),
    marketCaps: stampChanges(document.marketCaps, marketCaps, now),
  };
}

/** Adds the filter, or stamps the fields that differ. A deleted id stays deleted: undo saves under a new one. */
export function saveFilter(document: SyncDocument, { id, ...fields }: Filter, now: number): SyncDocument {
  const filters = { ...document.filters, [id]: stampChanges(document.filters[id], fields, now) };
  return withoutDeleted({ ...document, filters });
}

export function deleteFilter(document: SyncDocument, id: string, now: number): SyncDocument {
  return withoutDeleted({ ...document, deletedFilters: stampChanges(document.deletedFilters, { [id]: true }, now) });
}

export function settingsOf(document: SyncDocument, defaults: SyncedSettings): SyncedSettings {
  return {
    ...defaults,
    ...valuesOf(document.settings),
    stakePresets: { ...defaults.stakePresets, ...valuesOf(document.stakePresets) },
    marketCaps: { ...defaults.marketCaps, ...valuesOf(document.marketCaps) },
  } as SyncedSettings;
}

/** In chip order. The id settles a tie, so that every device shows the same order. */
export function filtersOf(document: SyncDocument): Filter[] {
  return Object.entries(document.filters)
    .map(([id, fields]) => ({ ...valuesOf(fields), id }) as Filter)
    .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}
