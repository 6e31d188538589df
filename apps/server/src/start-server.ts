import type { LiveMatch } from '@greenbook/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes, forgetSignInTries } from './account/account-routes.ts';
import { createAccounts } from './account/accounts.ts';
import { configuredMail, createOutbox, printMail, type SendMail } from './account/mailer.ts';
import { resetMail, resetPageRoute } from './account/reset-page.ts';
import { storedSecret } from './account/secret.ts';
import { type Config, type Env, readConfig } from './config.ts';
import { migrate } from './database/migrate.ts';
import { type OpenDatabase, openEmbedded, openPostgres } from './database/open-database.ts';
import { allowOrigins } from './http/cross-origin.ts';
import { drainOnClose } from './http/drain.ts';
import { dropForwardedPorts } from './http/forwarded-for.ts';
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
  /** The clock that scores are fetched and aged by. */
  now?: () => number;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests and mail in hand, then closes the database. */
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';
const SMALL_BODY_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 30_000;

async function addRoutes(
  app: FastifyInstance,
  database: OpenDatabase,
  config: Config,
  options: ServerOptions,
): Promise<void> {
  const { log } = app;
  const { db } = database;
  const sendMail = options.sendMail ?? configuredMail(config, options.host ?? LOOPBACK);
  if (!sendMail) log.warn('SMTP_URL is not set, so passwords cannot be reset');
  const outbox = sendMail && createOutbox(sendMail, log);
  const accounts = await createAccounts({
    db,
    log,
    secret: config.AUTH_SECRET ?? (await storedSecret(db)),
    onPasswordReset: (email) => forgetSignInTries(db, email),
    // Never from the Host header, which the sender of the request chooses.
    onResetToken: (email, token) => outbox?.post(resetMail(email, config.PUBLIC_URL ?? app.listeningOrigin, token)),
  });
  const { FOOTBALL_DATA_URL: url, FOOTBALL_DATA_TOKEN: token } = config;
  const feed =
    token === undefined
      ? sampleFeed(options.sampleMatches)
      : cachedFeed({ db, log, provider: footballData(url, token), now: options.now });

  app.addHook('onClose', () => Promise.all([outbox?.drain(), feed.close()]));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  await allowOrigins(app, config.WEB_ORIGINS);
  await limitRates(app, db, config.REQUESTS_PER_MINUTE);
  answerErrorsAsProblems(app);

  healthRoute(app, database);
  accountRoutes(app, accounts, {
    perMinute: config.ACCOUNT_REQUESTS_PER_MINUTE,
    // A request that came through a proxy shows a deployment that the settings do not.
    canMail: ({ headers }) =>
      sendMail === printMail ? !(headers['x-forwarded-for'] ?? headers.forwarded) : sendMail !== undefined,
  });
  resetPageRoute(app);
  syncRoute(app, db, accounts);
  scoresRoute(app, feed, options.now);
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
  dropForwardedPorts(app);
  const database = config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, app.log)
    : await openEmbedded(options.dataDir);
  const close = () => app.close().finally(database.close);
  try {
    await migrate(database.db);
    await addRoutes(app, database, config, options);
    await app.listen({ port: options.port, host: options.host ?? LOOPBACK });
    return { url: app.listeningOrigin, close };
  } catch (error) {
    await close();
    throw error;
  }
}
