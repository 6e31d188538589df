import { randomBytes } from 'node:crypto';
import type { Database } from '../database/tables.ts';

/** Made on the first start and kept in the database, so that every copy and every restart signs alike. */
export async function storedSecret(db: Database): Promise<string> {
  const { value } = await db
    .insertInto('secret')
    .values({ name: 'auth', value: randomBytes(32).toString('base64url') })
    .onConflict((held) => held.column('name').doUpdateSet({ name: 'auth' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
