import { z } from 'zod';
import { type Filter, filterSchema, MAX_FILTERS } from './filter.ts';
import { MAX_PRESETS, type SyncedSettings, syncedSettingsSchema } from './settings.ts';

/** Several devices can each fill their list while offline, and none of those filters may be lost. */
export const MAX_SYNCED_FILTERS = 5 * MAX_FILTERS;
export const MAX_REMEMBERED_DELETIONS = 2000;
export const MAX_SYNC_BYTES = 1_000_000;
const MAX_ENTRIES_PER_SETTING = 1000;

/** A value with the time of its last edit, in milliseconds since the epoch. */
export interface Stamped<Value = unknown> {
  value: Value;
  at: number;
}

const stamp = z.int().min(0);

function stamped<Value extends z.ZodType>(value: Value) {
  return z.object({ value, at: stamp });
}

function eachStamped<Shape extends Record<string, z.ZodType>>(shape: Shape) {
  const entries = Object.entries(shape).map(([key, value]) => [key, stamped(value)]);
  return z.object(Object.fromEntries(entries) as { [Key in keyof Shape]: ReturnType<typeof stamped<Shape[Key]>> });
}

function atMost<Value extends z.ZodType>(
  limit: number,
  key: z.core.$ZodRecordKey & z.ZodType<string, string>,
  value: Value,
) {
  // Counted first, so that a flood of entries is refused before each is examined.
  const few = z.custom((entries) => Object.keys(entries ?? {}).length <= limit, `Keep at most ${limit}.`);
  return few.pipe(z.record(key, value));
}

/** A setting that is a record, such as the cap in each currency. */
export type KeyedSetting = {
  [Name in keyof SyncedSettings]: string extends keyof SyncedSettings[Name] ? Name : never;
}[keyof SyncedSettings];

const shape: Record<string, z.ZodType> = syncedSettingsSchema.shape;

export function isKeyedSetting(name: string): name is KeyedSetting {
  return shape[name] instanceof z.ZodRecord;
}

export const KEYED_SETTINGS = Object.keys(shape).filter(isKeyedSetting);

/** `value` is the list as it is shown. 0.1.0 knows no `slots`, and sends the list alone. */
export interface StampedPresets extends Stamped<number[]> {
  slots?: Record<string, Stamped<number | null>>;
}

/**
 * What a trader's devices share. Each setting, each entry of a keyed setting, each preset and each field of a filter has
 * its own stamp, so two edits conflict only when they change the very same thing. What was never edited is absent.
 *
 * `POST /sync` takes the device's document and replies with the merged one. The version changes only if a field's meaning
 * does: a side that does not know a field leaves it out, and the other side keeps its own copy.
 */
export type SyncDocument = {
  version: 1;
  settings: { [Name in Exclude<keyof SyncedSettings, KeyedSetting>]?: Stamped<SyncedSettings[Name]> };
  stakePresets: Record<string, StampedPresets>;
  filters: Record<string, { [Field in Exclude<keyof Filter, 'id'>]: Stamped<Filter[Field]> }>;
  deletedFilters: Record<string, Stamped<true>>;
} & { [Name in Exclude<KeyedSetting, 'stakePresets'>]: Record<string, Stamped<SyncedSettings[Name][string]>> };

export const PRESET_SLOTS = Array.from({ length: MAX_PRESETS }, (_, slot) => String(slot));

function keyed(name: KeyedSetting): z.ZodType {
  const { keyType, valueType } = shape[name] as z.ZodRecord<z.ZodString, z.ZodType>;
  const slots = z.record(z.enum(PRESET_SLOTS), stamped(z.int().positive().nullable())).optional();
  const entry = name === 'stakePresets' ? stamped(valueType).extend({ slots }) : stamped(valueType);
  return atMost(MAX_ENTRIES_PER_SETTING, keyType, entry).default({});
}

export const syncDocumentSchema = z.object({
  version: z.literal(1),
  settings: eachStamped(Object.fromEntries(Object.entries(shape).filter(([name]) => !isKeyedSetting(name)))).partial(),
  ...Object.fromEntries(KEYED_SETTINGS.map((name) => [name, keyed(name)])),
  filters: atMost(MAX_SYNCED_FILTERS, z.uuid(), eachStamped(filterSchema.omit({ id: true }).shape)),
  deletedFilters: atMost(MAX_REMEMBERED_DELETIONS, z.uuid(), stamped(z.literal(true))),
}) as unknown as z.ZodType<SyncDocument>;

export const EMPTY_SYNC_DOCUMENT = syncDocumentSchema.parse({
  version: 1,
  settings: {},
  filters: {},
  deletedFilters: {},
});

/** The parts of a document, each a record. */
export const SYNC_GROUPS = ['settings', ...KEYED_SETTINGS, 'filters', 'deletedFilters'] as const;

/** Keeps each entry of a stored document that is sound, and gives the paths of the others. */
export function salvageDocument(stored: unknown): { document: SyncDocument; damaged: string[] } {
  const whole = syncDocumentSchema.safeParse(stored);
  if (whole.success) return { document: whole.data, damaged: [] };
  const document = { ...EMPTY_SYNC_DOCUMENT };
  const damaged: string[] = [];
  for (const group of SYNC_GROUPS) {
    const entries = z.object({ [group]: z.record(z.string(), z.unknown()).default({}) }).safeParse(stored).data?.[
      group
    ];
    if (!entries) damaged.push(group);
    const sound = Object.entries(entries ?? {}).flatMap(([key, entry]) => {
      const alone = syncDocumentSchema.safeParse({ ...EMPTY_SYNC_DOCUMENT, [group]: { [key]: entry } }).data;
      if (!alone) damaged.push(`${group}.${key}`);
      return Object.entries<unknown>(alone?.[group] ?? {});
    });
    Object.assign(document, { [group]: Object.fromEntries(sound) });
  }
  return { document, damaged };
}
