import type { Filter } from './filter.ts';
import type { SyncedSettings } from './settings.ts';
import { isKeyedSetting, KEYED_SETTINGS, type Stamped, type SyncDocument } from './sync-document.ts';
import { withoutDeleted } from './sync-merge.ts';
import { editedPresets, type PresetsEdit, stampAfter } from './sync-presets.ts';

type Fields = Record<string, Stamped | undefined>;

function stampChanges<Group extends Fields>(group: Group | undefined, changes: object, now: number): Group {
  const next: Fields = { ...group };
  for (const [key, value] of Object.entries(changes)) {
    const held = next[key];
    if (value === undefined || JSON.stringify(held?.value) === JSON.stringify(value)) continue;
    next[key] = { value, at: stampAfter(held, now) };
  }
  return next as Group;
}

function valuesOf(group: Fields): Record<string, unknown> {
  return Object.fromEntries(Object.entries(group).map(([key, field]) => [key, field?.value]));
}

/** A keyed setting changes only in the keys that are named. */
export function editSettings(document: SyncDocument, changes: Partial<SyncedSettings>, now: number): SyncDocument {
  const next = { ...document };
  for (const [name, value] of Object.entries(changes)) {
    if (!isKeyedSetting(name)) next.settings = stampChanges(next.settings, { [name]: value }, now);
    else Object.assign(next, { [name]: stampChanges<Fields>(next[name], changes[name] ?? {}, now) });
  }
  return next;
}

export function editPresets(document: SyncDocument, edit: PresetsEdit, now: number): SyncDocument {
  const presets = editedPresets(document.stakePresets[edit.key], edit, now);
  return { ...document, stakePresets: { ...document.stakePresets, [edit.key]: presets } };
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
    ...Object.fromEntries(KEYED_SETTINGS.map((name) => [name, { ...defaults[name], ...valuesOf(document[name]) }])),
  };
}

/** In chip order. The id settles a tie, so that every device shows the same order. */
export function filtersOf(document: SyncDocument): Filter[] {
  return Object.entries(document.filters)
    .map(([id, fields]) => ({ ...valuesOf(fields), id }) as Filter)
    .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}
