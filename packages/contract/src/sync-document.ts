import { z } from 'zod';
import { filterSchema, MAX_FILTERS } from './filter.ts';
import { syncedSettingsSchema } from './settings.ts';

/** Several devices can each fill their list while offline, and none of those filters may be lost. */
export const MAX_SYNCED_FILTERS = 5 * MAX_FILTERS;
export const MAX_REMEMBERED_DELETIONS = 2000;
export const MAX_SYNC_BYTES = 1_000_000;
const MAX_ENTRIES_PER_SETTING = 200;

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

const { stakePresets, marketCaps, ...plainSettings } = syncedSettingsSchema.shape;

/**
 * What a trader's devices share. Each setting, each currency's presets or cap and each field of a filter has its own
 * stamp, so two edits conflict only when they change the very same thing. A setting never edited is absent.
 */
export const syncDocumentSchema = z.object({
  version: z.literal(1),
  settings: eachStamped(plainSettings).partial(),
  stakePresets: atMost(MAX_ENTRIES_PER_SETTING, stakePresets.keyType, stamped(stakePresets.valueType)),
  marketCaps: atMost(MAX_ENTRIES_PER_SETTING, marketCaps.keyType, stamped(marketCaps.valueType)),
  filters: atMost(MAX_SYNCED_FILTERS, z.uuid(), eachStamped(filterSchema.omit({ id: true }).shape)),
  deletedFilters: atMost(MAX_REMEMBERED_DELETIONS, z.uuid(), stamped(z.literal(true))),
});

/** `POST /sync` takes the device's document and replies with the merged one. */
export type SyncDocument = z.infer<typeof syncDocumentSchema>;

export const EMPTY_SYNC_DOCUMENT: SyncDocument = {
  version: 1,
  settings: {},
  stakePresets: {},
  marketCaps: {},
  filters: {},
  deletedFilters: {},
};
