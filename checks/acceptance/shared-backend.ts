import type { Mail, RunningServer } from '@greenbook/server';

const ENV = { LOG_LEVEL: 'silent', REQUESTS_PER_MINUTE: '100000', ACCOUNT_REQUESTS_PER_MINUTE: '100000' };

/** Every mail that this process's backend has sent, whichever scenario caused it. */
export const sentMails: Mail[] = [];

let running: Promise<RunningServer> | undefined;

/** The address of this process's backend, which starts at the first call. */
export async function sharedBackend(): Promise<string> {
  running ??= import('@greenbook/server').then(({ startServer }) =>
    startServer({ port: 0, dataDir: null, env: ENV, sendMail: (mail) => Promise.resolve(void sentMails.push(mail)) }),
  );
  return (await running).url;
}

export async function stopSharedBackend(): Promise<void> {
  await (await running)?.close();
  running = undefined;
}
