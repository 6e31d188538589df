import cors from '@fastify/cors';
import { SCORES_HEADERS } from '@greenbook/contract';
import type { FastifyInstance } from 'fastify';

const LOOPBACK = /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

/** For the web build. A phone sends no origin. */
export async function allowOrigins(app: FastifyInstance, origins: string[]): Promise<void> {
  await app.register(cors, {
    origin: [LOOPBACK, ...origins],
    methods: ['GET', 'POST'],
    allowedHeaders: ['authorization', 'content-type'],
    exposedHeaders: [...Object.values(SCORES_HEADERS), 'retry-after'],
    maxAge: 7200,
  });
}
