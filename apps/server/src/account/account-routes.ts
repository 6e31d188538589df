import { createHash } from 'node:crypto';
import {
  deleteAccountSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@greenbook/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../database/tables.ts';
import { tooManyRequests } from '../http/rate-limits.ts';
import { parseInput, Refusal } from '../http/refusal.ts';
import type { Accounts } from './accounts.ts';

const TRIES_PER_EMAIL = { max: 10, timeWindow: 15 * 60_000 };

const SIGN_IN = '/account/sign-in';
const NO_MAIL = {
  code: 'MAIL_NOT_SET_UP',
  message: 'Password reset is not set up on this server. Ask whoever runs it to add a mail server.',
};

interface Options {
  perMinute: number;
  canMail(request: FastifyRequest): boolean;
}

function triesKey(route: string | undefined, email: string): string {
  return `${route} ${createHash('sha256').update(email).digest('base64url')}`;
}

function emailKey(request: FastifyRequest): string {
  return triesKey(request.routeOptions.url, parseInput(forgotPasswordSchema, request.body).email);
}

/** Whoever has just reset a password is not guessing at it. */
export async function forgetSignInTries(db: Database, email: string): Promise<void> {
  // The limiter adds the route's group to the key.
  await db.deleteFrom('rate_limit').where('key', '^@', triesKey(SIGN_IN, email)).execute();
}

export function accountRoutes(app: FastifyInstance, accounts: Accounts, { perMinute, canMail }: Options): void {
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

  app.post(SIGN_IN, byEmailToo, ({ body }) => accounts.signIn(parseInput(signInSchema, body)));

  app.post('/account/sign-out', byAddress, async ({ headers }, reply) => {
    await accounts.signOut(headers.authorization ?? '');
    return reply.code(204).send();
  });

  app.post('/account/forgot-password', byEmailToo, async (request, reply) => {
    if (!canMail(request)) throw new Refusal(503, NO_MAIL);
    await accounts.forgotPassword(parseInput(forgotPasswordSchema, request.body).email);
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
