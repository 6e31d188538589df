import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { Env } from '../config.ts';

export interface BackendProcess {
  url: string;
  /** Resolves with the exit code, or null if the signal ended it. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** The deployed entry point on a free port. Rejects with what it printed if it does not start. */
export async function spawnBackend(env: Env): Promise<BackendProcess> {
  const child = spawn(process.execPath, [join(import.meta.dirname, '../main.ts')], { env: { PORT: '0', ...env } });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  const complaints = text(child.stderr);
  for await (const line of createInterface(child.stdout)) {
    const url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url === undefined) continue;
    setImmediate(() => child.stdout.resume());
    return {
      url,
      async stop(signal) {
        child.kill(signal);
        return (await exited)[0];
      },
    };
  }
  throw new Error(await complaints);
}
