import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe } from 'node:test';
import { startServer } from '../src/index.ts';
import { createScratchDatabase } from '../src/testing/index.ts';

export const POSTGRES = process.env.TEST_DATABASE_URL;
export const PASSWORD = 'a&b+c=d%e £ horse';

let callers = 0;

/** Each caller comes through the proxy from a network address of its own, and so has its own allowance. */
export function caller(url) {
  const address = `10.0.${Math.floor(++callers / 250)}.${callers % 250}`;
  const self = {
    token: undefined,
    email: `${randomUUID()}@example.com`,
    async send(path, body, { to = url, headers = {} } = {}) {
      const reply = await fetch(to + path, {
        method: body === undefined ? 'GET' : 'POST',
        body: typeof body === 'object' ? JSON.stringify(body) : body,
        headers: {
          'x-forwarded-for': address,
          'content-type': 'application/json',
          ...(self.token && { authorization: `Bearer ${self.token}` }),
          ...headers,
        },
      });
      const text = await reply.text();
      const isJson = reply.headers.get('content-type')?.includes('json');
      return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text };
    },
    async sync(document, to = url) {
      const { status, body } = await self.send('/sync', document, { to });
      assert.equal(status, 200, JSON.stringify(body));
      return body;
    },
  };
  return self;
}

export async function signedUp(url) {
  const user = caller(url);
  const { status, body } = await user.send('/account/sign-up', { email: user.email, password: PASSWORD });
  assert.equal(status, 200);
  return Object.assign(user, { token: body.token });
}

export function aFilter(fields = {}) {
  const blank = {
    sports: [],
    countries: [],
    marketTypes: [],
    inPlayOnly: false,
    startWithinHours: null,
    minMatched: 0,
  };
  return { id: randomUUID(), name: 'Evening', sortOrder: 0, ...blank, ...fields };
}

/**
 * Declares the tests on PGlite, and again on two copies that start together on an empty PostgreSQL database.
 * `backend.a` and `backend.b` are the copies' addresses, the same one on PGlite.
 */
export function onEachDatabase(envOf, declare) {
  for (const postgres of [false, true]) {
    const skip = postgres && !POSTGRES && 'set TEST_DATABASE_URL';
    describe(postgres ? 'two copies on PostgreSQL' : 'on PGlite', { skip }, () => {
      const backend = { postgres, mails: [], logs: [], copies: [] };
      before(async () => {
        backend.database = postgres ? await createScratchDatabase(POSTGRES) : undefined;
        const options = {
          port: 0,
          dataDir: null,
          env: { DATABASE_URL: backend.database?.url, TRUSTED_PROXIES: '127.0.0.1', ...(await envOf(backend)) },
          sendMail: async (mail) => void backend.mails.push(mail),
          logStream: { write: (line) => backend.logs.push(line) },
        };
        backend.copies = await Promise.all(Array.from({ length: postgres ? 2 : 1 }, () => startServer(options)));
        backend.a = backend.copies[0].url;
        backend.b = backend.copies.at(-1).url;
      });
      after(async () => {
        await Promise.all(backend.copies.map((copy) => copy.close()));
        await backend.database?.drop();
      });
      declare(backend);
    });
  }
}
