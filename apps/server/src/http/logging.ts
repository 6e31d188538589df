import type { FastifyServerOptions } from 'fastify';
import type { Config } from '../config.ts';

export interface LogStream {
  write(line: string): void;
}

/** JSON lines. Database errors carry their query's values, and a URL may carry anything, so both are cut down. */
export function loggerOptions(config: Config, stream: LogStream | undefined): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream,
    serializers: {
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0]?.slice(0, 200), remoteAddress: ip }),
      err: ({ name, message, code, stack, cause }) => ({
        type: name,
        message: cause instanceof Error ? `${message}: ${cause.message}` : message,
        code,
        stack: stack ?? '',
      }),
    },
  };
}
