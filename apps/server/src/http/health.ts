import type { FastifyInstance } from 'fastify';
import type { OpenDatabase } from '../database/open-database.ts';
import { Refusal } from './refusal.ts';

export function healthRoute(app: FastifyInstance, database: OpenDatabase): void {
  // The limiter needs the database too, and must not hide this route's own answer.
  app.get(
    '/health',
    { logLevel: 'warn', config: { rateLimit: { skipOnError: true, groupId: ' health' } } },
    async (request) => {
      try {
        await database.check();
        return { status: 'ok' };
      } catch (err) {
        request.log.error({ err }, 'the database is not taking writes');
        throw new Refusal(503, { code: 'DATABASE_DOWN', message: 'The database is not taking writes.' });
      }
    },
  );
}
