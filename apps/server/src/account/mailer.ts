import type { FastifyBaseLogger } from 'fastify';
import nodemailer from 'nodemailer';
import type { Config } from '../config.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

export interface Outbox {
  post(mail: Mail): void;
  drain(): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;

export const printMail: SendMail = ({ to, subject, text }) =>
  Promise.resolve(console.error(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`));

/** A reset link opens an account, so it is printed only where the reader of the log is the only user. Undefined: no mail. */
export function configuredMail(
  { SMTP_URL, MAIL_FROM, PUBLIC_URL, TRUSTED_PROXIES }: Config,
  host: string,
): SendMail | undefined {
  if (SMTP_URL === undefined) {
    const names = PUBLIC_URL === undefined ? [host] : [host, new URL(PUBLIC_URL).hostname];
    return TRUSTED_PROXIES.length === 0 && names.every((name) => LOOPBACK.test(name)) ? printMail : undefined;
  }
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ from: MAIL_FROM, ...mail });
  };
}

/** Sends behind the reply, so that a slow mail server neither holds it up nor shows whether the address is known. */
export function createOutbox(send: SendMail, log: FastifyBaseLogger): Outbox {
  const sending = new Set<Promise<void>>();
  return {
    post(mail) {
      const sent = send(mail)
        .catch((err: unknown) => log.error({ err }, 'mail was not sent'))
        .finally(() => sending.delete(sent));
      sending.add(sent);
    },
    async drain() {
      await Promise.all(sending);
    },
  };
}
