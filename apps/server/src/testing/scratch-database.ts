import { randomUUID } from 'node:crypto';
import pg from 'pg';

export interface ScratchDatabase {
  url: string;
  /** Ends every connection to it, as a restart of PostgreSQL would. With `refuse`, no new one is let in. */
  disconnect(options: { refuse: boolean }): Promise<void>;
  drop(): Promise<void>;
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function createScratchDatabase(serverUrl: string): Promise<ScratchDatabase> {
  const name = `greenbook_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    async disconnect({ refuse }) {
      await admin.query(`alter database ${name} allow_connections ${!refuse}`);
      await admin.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name]);
    },
    async drop() {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    },
  };
}
