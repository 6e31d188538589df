import { getMigrations } from 'better-auth/db/migration';
import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './tables.ts';

function statements(...texts: string[]): Migration {
  return {
    async up(db) {
      for (const text of texts) await sql.raw(text).execute(db);
    },
  };
}

// Times are milliseconds since the epoch, as doubles, which both drivers hand back as numbers.
const MIGRATIONS: Record<string, Migration> = {
  '001-sync-and-shared-state': statements(
    `create table user_settings (
      user_id text primary key references "user" on delete cascade,
      settings text not null)`,
    `create table filter (
      user_id text references "user" on delete cascade,
      id text,
      fields text,
      deleted_at double precision,
      primary key (user_id, id),
      check ((fields is null) <> (deleted_at is null)))`,
    'create table secret (name text primary key, value text not null)',
    'create unlogged table rate_limit (key text primary key, hits integer not null, resets_at double precision not null)',
    `create table scores_cache (
      matches text,
      fetched_at double precision not null default 0,
      next_fetch_at double precision not null default 0,
      fetching_until double precision not null default 0,
      failures integer not null default 0)`,
    'insert into scores_cache default values',
  ),
};

/** One transaction under one lock: copies that start together take turns, and a crash leaves nothing half made. */
export async function migrate(database: Database): Promise<void> {
  await database.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext('greenbook-migrations'))`.execute(db);
    const auth = await getMigrations({ database: { db, type: 'postgres' } });
    await auth.runMigrations();
    const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw new Error('The database could not be brought up to date.', { cause: error });
  });
}
