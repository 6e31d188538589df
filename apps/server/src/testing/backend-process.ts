import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { finished } from 'node:stream/promises';
import type { Env } from '../config.ts';

export interface BackendProcess {
  url: string;
  pid: number;
  /** All that it has written since it started listening. */
  output(): string;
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

/** Runs `greenbook server` on a free port, `through` a command such as `unshare` if one is given. Rejects with what it printed if it does not start. */
export async function spawnBackend(env: Env, through: string[] = []): Promise<BackendProcess> {
  const [program, ...words] = [...through, process.execPath, COMMAND, 'server', '--port', String(await freePort())];
  const child = spawn(program, words, { env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...env } });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  let output = '';
  const keep = (text: Buffer): void => void (output += String(text));
  child.stderr.on('data', keep);
  for await (const line of createInterface(child.stdout)) {
    const url = /^The Greenbook backend is at (\S+)/.exec(line)?.[1];
    if (url === undefined) continue;
    setImmediate(() => child.stdout.on('data', keep).resume());
    return {
      url,
      pid: child.pid as number,
      output: () => output,
      async stop(signal) {
        child.kill(signal);
        return (await exited)[0];
      },
    };
  }
  await finished(child.stderr);
  throw new Error(output);
}
