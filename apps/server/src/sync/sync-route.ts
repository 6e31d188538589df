import { MAX_SYNC_BYTES, syncDocumentSchema } from '@greenbook/contract';
import type { FastifyInstance } from 'fastify';
import type { Accounts } from '../account/accounts.ts';
import type { Database } from '../database/tables.ts';
import { parseInput } from '../http/refusal.ts';
import { syncUser } from './sync-store.ts';

export function syncRoute(app: FastifyInstance, db: Database, accounts: Accounts): void {
  app.post('/sync', { bodyLimit: MAX_SYNC_BYTES }, async ({ headers, body }) => {
    const userId = await accounts.userId(headers.authorization ?? '');
    return syncUser(db, userId, parseInput(syncDocumentSchema, body));
  });
}
