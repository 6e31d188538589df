import { createHash } from 'node:crypto';
import {
  deleteAccountSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@greenbook/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { tooManyRequests } from '../http/rate-limits.ts';
import { parseInput } from '../http/refusal.ts';
import type { Accounts } from './accounts.ts';

const TRIES_PER_EMAIL = { max: 10, timeWindow: 15 * 60_000 };

function emailKey(request: FastifyRequest): string {
  const { email } = parseInput(forgotPasswordSchema, request.body);
  return `${request.routeOptions.url} ${createHash('sha256').update(email).digest('base64url')}`;
}

export function accountRoutes(app: FastifyInstance, accounts: Accounts, perMinute: number): void {
  const byAddress = { config: { rateLimit: { max: perMinute, groupId: ' account' } } };
  const countEmail = app.createRateLimit({ ...TRIES_PER_EMAIL, keyGenerator: emailKey });
  // Guesses at one password, and mail to one inbox, can come from many network addresses.
  const byEmailToo = {
    ...byAddress,
    async preHandler(request: FastifyRequest, reply: FastifyReply) {
      const count = await countEmail(request);
      if (count.isAllowed || !count.isExceeded) return;
      reply.header('retry-after', count.ttlInSeconds);
      throw tooManyRequests(count.ttl);
    },
  };

  app.post('/account/sign-up', byAddress, ({ body }) => accounts.signUp(parseInput(signUpSchema, body)));

  app.post('/account/sign-in', byEmailToo, ({ body }) => accounts.signIn(parseInput(signInSchema, body)));

  app.post('/account/sign-out', byAddress, async ({ headers }, reply) => {
    await accounts.signOut(headers.authorization ?? '');
    return reply.code(204).send();
  });

  app.post('/account/forgot-password', byEmailToo, async ({ body }, reply) => {
    await accounts.forgotPassword(parseInput(forgotPasswordSchema, body).email);
    return reply.code(204).send();
  });

  app.post('/account/reset-password', byAddress, async ({ body }, reply) => {
    const { token, password } = parseInput(resetPasswordSchema, body);
    await accounts.resetPassword(token, password);
    return reply.code(204).send();
  });

  app.post('/account/delete', byAddress, async ({ headers, body }, reply) => {
    await accounts.remove(headers.authorization ?? '', parseInput(deleteAccountSchema, body).password);
    return reply.code(204).send();
  });
}
