export { SAMPLE_FIXTURES } from '@greenbook/contract';
export type { Mail } from './account/mailer.ts';
export { type RunningServer, type ServerOptions, startServer } from './start-server.ts';
