import type { LiveMatch } from '@greenbook/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './account/account-routes.ts';
import { createAccounts } from './account/accounts.ts';
import { configuredMail, createOutbox, type SendMail } from './account/mailer.ts';
import { resetMail, resetPageRoute } from './account/reset-page.ts';
import { storedSecret } from './account/secret.ts';
import { type Config, type Env, readConfig } from './config.ts';
import { migrate } from './database/migrate.ts';
import { openEmbedded, openPostgres } from './database/open-database.ts';
import type { Database } from './database/tables.ts';
import { allowOrigins } from './http/cross-origin.ts';
import { drainOnClose } from './http/drain.ts';
import { healthRoute } from './http/health.ts';
import { type LogStream, loggerOptions } from './http/logging.ts';
import { limitRates } from './http/rate-limits.ts';
import { answerErrorsAsProblems } from './http/refusal.ts';
import { cachedFeed } from './scores/cached-feed.ts';
import { footballData } from './scores/football-data.ts';
import { sampleFeed } from './scores/scores-feed.ts';
import { scoresRoute } from './scores/scores-route.ts';
import { syncRoute } from './sync/sync-route.ts';

export interface ServerOptions {
  /** 0 takes any free port. */
  port: number;
  host?: string;
  /** Where the embedded database lives; null keeps it in memory. Unused with DATABASE_URL. */
  dataDir: string | null;
  env: Env;
  /** Takes the place of SMTP and the console. */
  sendMail?: SendMail;
  logStream?: LogStream;
  /** Takes the place of the bundled sample, where there is no provider. */
  sampleMatches?: () => LiveMatch[];
}

export interface RunningServer {
  url: string;
  /** Finishes the requests and mail in hand, then closes the database. */
  close(): Promise<void>;
}

const SMALL_BODY_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 30_000;

async function addRoutes(app: FastifyInstance, db: Database, config: Config, options: ServerOptions): Promise<void> {
  const { log } = app;
  const outbox = createOutbox(options.sendMail ?? configuredMail(config), log);
  const accounts = await createAccounts({
    db,
    log,
    secret: config.AUTH_SECRET ?? (await storedSecret(db)),
    // Never from the Host header, which the sender of the request chooses.
    onResetToken: (email, token) => outbox.post(resetMail(email, config.PUBLIC_URL ?? app.listeningOrigin, token)),
  });
  const { FOOTBALL_DATA_URL: url, FOOTBALL_DATA_TOKEN: token } = config;
  const feed =
    token === undefined
      ? sampleFeed(options.sampleMatches)
      : cachedFeed({ db, log, provider: footballData(url, token) });

  app.addHook('onClose', () => Promise.all([outbox.drain(), feed.close()]));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  await allowOrigins(app, config.WEB_ORIGINS);
  await limitRates(app, db, config.REQUESTS_PER_MINUTE);
  answerErrorsAsProblems(app);

  healthRoute(app, db);
  accountRoutes(app, accounts, config.ACCOUNT_REQUESTS_PER_MINUTE);
  resetPageRoute(app);
  syncRoute(app, db, accounts);
  scoresRoute(app, feed);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const config = readConfig(options.env);
  const app = Fastify({
    logger: loggerOptions(config, options.logStream),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
  });
  drainOnClose(app);
  const database = config.DATABASE_URL ? openPostgres(config.DATABASE_URL, app.log) : openEmbedded(options.dataDir);
  const close = () => app.close().finally(database.close);
  try {
    await migrate(database.db);
    await addRoutes(app, database.db, config, options);
    await app.listen({ port: options.port, host: options.host ?? '127.0.0.1' });
    return { url: app.listeningOrigin, close };
  } catch (error) {
    await close();
    throw error;
  }
}
