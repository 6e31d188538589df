import {
  acceptUpload,
  EMPTY_SYNC_DOCUMENT,
  MAX_SYNC_BYTES,
  type SyncDocument,
  sameDocuments,
  syncDocumentSchema,
} from '@greenbook/contract';
import { sql } from 'kysely';
import type { Database } from '../database/tables.ts';
import { Refusal } from '../http/refusal.ts';

interface FilterRow {
  id: string;
  fields: string | null;
  deleted_at: number | null;
}

function settingsText(document: SyncDocument): string {
  return JSON.stringify({ ...document, version: undefined, filters: undefined, deletedFilters: undefined });
}

function filterRows({ filters, deletedFilters }: SyncDocument): FilterRow[] {
  return [
    ...Object.entries(filters).map(([id, fields]) => ({ id, fields: JSON.stringify(fields), deleted_at: null })),
    ...Object.entries(deletedFilters).map(([id, { at }]) => ({ id, fields: null, deleted_at: at })),
  ];
}

/** One statement, so one snapshot. The settings come as the row with no id. */
async function read(db: Database, userId: string): Promise<SyncDocument> {
  const { rows } = await sql<Omit<FilterRow, 'id'> & { id: string | null }>`
    select id, fields, deleted_at from filter where user_id = ${userId}
    union all select null, settings, null from user_settings where user_id = ${userId}`.execute(db);
  const document: SyncDocument = { ...EMPTY_SYNC_DOCUMENT, filters: {}, deletedFilters: {} };
  for (const { id, fields, deleted_at } of rows) {
    if (id === null) Object.assign(document, JSON.parse(fields as string));
    else if (fields === null) document.deletedFilters[id] = { value: true, at: deleted_at as number };
    else document.filters[id] = JSON.parse(fields) as SyncDocument['filters'][string];
  }
  return document;
}

async function writeFilters(db: Database, userId: string, before: SyncDocument, after: SyncDocument): Promise<void> {
  const held = new Map(filterRows(before).map((row) => [row.id, row]));
  const changed = filterRows(after).filter(({ id, fields, deleted_at }) => {
    const row = held.get(id);
    held.delete(id);
    return row?.fields !== fields || row.deleted_at !== deleted_at;
  });
  if (changed.length > 0) {
    await db
      .insertInto('filter')
      .values(changed.map((row) => ({ ...row, user_id: userId })))
      .onConflict((row) =>
        row
          .columns(['user_id', 'id'])
          .doUpdateSet(({ ref }) => ({ fields: ref('excluded.fields'), deleted_at: ref('excluded.deleted_at') })),
      )
      .execute();
  }
  if (held.size > 0) {
    await db
      .deleteFrom('filter')
      .where('user_id', '=', userId)
      .where('id', 'in', [...held.keys()])
      .execute();
  }
}

/** Whatever is stored comes back in the next upload, so it must stay within an upload's limits. */
function refuseIfFull(merged: SyncDocument): void {
  if (Buffer.byteLength(JSON.stringify(merged)) <= MAX_SYNC_BYTES && syncDocumentSchema.safeParse(merged).success)
    return;
  throw new Refusal(413, {
    code: 'TOO_LARGE',
    message: 'Your devices hold too much to sync. Delete some filters or strategies.',
  });
}

/** Resolves with the merged document once it is committed. */
export async function syncUser(database: Database, userId: string, upload: SyncDocument): Promise<SyncDocument> {
  const seen = await read(database, userId);
  if (sameDocuments(acceptUpload(seen, upload, Date.now()), seen)) return seen;

  return database.transaction().execute(async (db) => {
    // Locks the user's settings row, so that two devices' uploads take turns, on whichever copies they arrive.
    await db
      .insertInto('user_settings')
      .values({ user_id: userId, settings: settingsText(EMPTY_SYNC_DOCUMENT) })
      .onConflict((row) => row.column('user_id').doUpdateSet({ user_id: userId }))
      .execute();
    const stored = await read(db, userId);
    const merged = acceptUpload(stored, upload, Date.now());
    refuseIfFull(merged);
    const settings = settingsText(merged);
    if (settings !== settingsText(stored)) {
      await db.updateTable('user_settings').set({ settings }).where('user_id', '=', userId).execute();
    }
    await writeFilters(db, userId, stored, merged);
    return merged;
  });
}
