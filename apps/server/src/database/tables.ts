import type { Kysely } from 'kysely';

/** JSON is kept as text, since it is only ever read whole and jsonb refuses some valid strings. */
interface Tables {
  user_settings: { user_id: string; settings: string };
  /** A deleted filter keeps its row, with the time of deletion in place of its fields. */
  filter: { user_id: string; id: string; fields: string | null; deleted_at: number | null };
  /** better-auth's. A reset link's `value` is its user's id. */
  verification: { value: string };
  secret: { name: string; value: string };
  rate_limit: { key: string; hits: number; resets_at: number };
  scores_cache: {
    matches: string | null;
    fetched_at: number;
    next_fetch_at: number;
    fetching_until: number;
    failures: number;
  };
}

export type Database = Kysely<Tables>;
