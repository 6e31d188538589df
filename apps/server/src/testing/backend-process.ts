import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { Env } from '../config.ts';

export interface BackendProcess {
  url: string;
  /** Resolves with the exit code, or null if the signal ended it. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

const COMMAND = join(import.meta.dirname, '../../../cli/src/main.ts');

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs `greenbook server` on a free port. Rejects with what it printed if it does not start. */
export async function spawnBackend(env: Env): Promise<BackendProcess> {
  const child = spawn(process.execPath, [COMMAND, 'server', '--port', String(await freePort())], { env });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  const complaints = text(child.stderr);
  for await (const line of createInterface(child.stdout)) {
    const url = /^The Greenbook backend is at (\S+)/.exec(line)?.[1];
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
