import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/tables.ts';
import { Refusal } from './refusal.ts';

export function healthRoute(app: FastifyInstance, db: Database): void {
  // The limiter needs the database too, and must not hide this route's own answer.
  app.get(
    '/health',
    { logLevel: 'warn', config: { rateLimit: { skipOnError: true, groupId: ' health' } } },
    async (request) => {
      try {
        await sql`select 1`.execute(db);
        return { status: 'ok' };
      } catch (err) {
        request.log.error({ err }, 'the database does not answer');
        throw new Refusal(503, { code: 'DATABASE_DOWN', message: 'The database does not answer.' });
      }
    },
  );
}
