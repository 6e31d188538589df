import { type BackendSession, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, type Problem } from '@greenbook/contract';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { bearer } from 'better-auth/plugins/bearer';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/tables.ts';
import { Refusal } from '../http/refusal.ts';

interface Credentials {
  email: string;
  password: string;
}

/** `authorization` is the request's header, as it came. */
export interface Accounts {
  signUp(credentials: Credentials): Promise<BackendSession>;
  signIn(credentials: Credentials): Promise<BackendSession>;
  signOut(authorization: string): Promise<unknown>;
  userId(authorization: string): Promise<string>;
  forgotPassword(email: string): Promise<unknown>;
  resetPassword(token: string, newPassword: string): Promise<unknown>;
  remove(authorization: string, password: string): Promise<unknown>;
}

interface Options {
  db: Database;
  secret: string;
  log: FastifyBaseLogger;
  onResetToken(email: string, token: string): void;
  onPasswordReset(email: string): Promise<void>;
}

const SESSION_SECONDS = 90 * 24 * 60 * 60;

const SIGNED_OUT: [number, Problem] = [401, { code: 'SIGNED_OUT', message: 'Sign in again to go on syncing.' }];
const TAKEN: [number, Problem] = [
  409,
  { code: 'EMAIL_TAKEN', field: 'email', message: 'This address has an account already. Sign in instead.' },
];
const DEAD_LINK: [number, Problem] = [
  400,
  { code: 'LINK_EXPIRED', message: 'This link has expired or was used already. Ask for a new one in the app.' },
];

/** By better-auth's code. */
const REFUSALS: Record<string, [number, Problem]> = {
  UNAUTHORIZED: SIGNED_OUT,
  INVALID_TOKEN: DEAD_LINK,
  USER_NOT_FOUND: DEAD_LINK,
  INVALID_PASSWORD: [403, { code: 'WRONG_PASSWORD', field: 'password', message: 'That is not your password.' }],
  INVALID_EMAIL_OR_PASSWORD: [
    403,
    { code: 'WRONG_PASSWORD', field: 'password', message: 'The e-mail address or the password is wrong.' },
  ],
};

function refuse(error: unknown): never {
  const known = isAPIError(error) ? REFUSALS[error.body?.code ?? ''] : undefined;
  throw known ? new Refusal(...known) : new Error('The account call failed', { cause: error });
}

function sessionOf(reply: { headers: Headers; response: { user: { email: string } } }): BackendSession {
  return { token: reply.headers.get('set-auth-token') as string, email: reply.response.user.email };
}

/** better-auth behind our own few routes, with bearer tokens alone: with no cookie, no other site can act for a user. */
export async function createAccounts({ db, secret, log, onResetToken, onPasswordReset }: Options): Promise<Accounts> {
  const { api, $context } = betterAuth({
    // Its own routes are not served, so this address is never used.
    baseURL: 'http://127.0.0.1',
    secret,
    database: { db, type: 'postgres', transaction: true },
    plugins: [bearer({ requireSignature: true })],
    session: { expiresIn: SESSION_SECONDS },
    user: { deleteUser: { enabled: true } },
    verification: { storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      revokeSessionsOnPasswordReset: true,
      sendResetPassword: ({ user, token }) => Promise.resolve(onResetToken(user.email, token)),
      // better-auth spends only the link that was used.
      async onPasswordReset({ user }) {
        await db.deleteFrom('verification').where('value', '=', user.id).execute();
        await onPasswordReset(user.email);
      },
    },
    telemetry: { enabled: false },
    logger: { level: 'error', log: (_level, message) => log.error(message) },
  });
  const { internalAdapter } = await $context;
  const as = (authorization: string) => new Headers({ authorization });

  return {
    signUp: (credentials) =>
      api.signUpEmail({ body: { ...credentials, name: '' }, returnHeaders: true }).then(sessionOf, async (error) => {
        // Asked of the table, since the loser of two sign-ups at once gets only a general failure.
        if (await internalAdapter.findUserByEmail(credentials.email)) throw new Refusal(...TAKEN);
        return refuse(error);
      }),
    signIn: (credentials) => api.signInEmail({ body: credentials, returnHeaders: true }).then(sessionOf, refuse),
    signOut: (authorization) => api.signOut({ headers: as(authorization) }),
    async userId(authorization) {
      const session = await api.getSession({ headers: as(authorization) });
      if (session === null) throw new Refusal(...SIGNED_OUT);
      return session.user.id;
    },
    forgotPassword: (email) => api.requestPasswordReset({ body: { email } }),
    async resetPassword(token, newPassword) {
      // The token goes into a query as it is, and PostgreSQL fails on a NUL.
      if (!/^[\w-]+$/.test(token)) throw new Refusal(...DEAD_LINK);
      await api.resetPassword({ body: { token, newPassword } }).catch(refuse);
    },
    remove: (authorization, password) =>
      api.deleteUser({ headers: as(authorization), body: { password } }).catch(refuse),
  };
}
