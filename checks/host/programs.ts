// The real ntfy and Caddy, where `.ci/with-host-tools` has named them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { type AddressInfo, connect, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { connect as connectTls } from 'node:tls';
import { eventually } from '../acceptance/steps.ts';
import { freePort } from './test-host.ts';

export const { NTFY_BIN, CADDY_BIN } = process.env;

export interface Published {
  title: string;
  message: string;
  priority: number;
}

export interface NtfyServer {
  topicUrl: string;
  /** Oldest first. */
  messages(): Promise<Published[]>;
  close(): Promise<void>;
}

async function run(
  bin: string,
  files: Record<string, string>,
  args: string[],
  knock: () => [socket: Socket, readyEvent: string],
): Promise<() => Promise<void>> {
  const cwd = await mkdtemp(join(tmpdir(), 'greenbook-tool-'));
  for (const [name, text] of Object.entries(files)) await writeFile(join(cwd, name), text);
  const child = spawn(bin, args, { cwd, env: { HOME: cwd }, stdio: 'ignore' });
  const ended = once(child, 'close');
  async function close(): Promise<void> {
    child.kill('SIGKILL');
    await ended;
    await rm(cwd, { recursive: true, force: true });
  }
  await eventually(async () => {
    const [socket, readyEvent] = knock();
    await once(socket, readyEvent);
    socket.destroy();
  }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return close;
}

async function realNtfy(bin: string): Promise<NtfyServer> {
  const port = await freePort();
  const files = { 'server.yml': `listen-http: "127.0.0.1:${port}"\n` };
  const close = await run(bin, files, ['serve', '--config', 'server.yml'], () => [
    connect(port, '127.0.0.1'),
    'connect',
  ]);
  const topicUrl = `http://127.0.0.1:${port}/alerts`;
  async function messages(): Promise<Published[]> {
    const lines = (await (await fetch(`${topicUrl}/json?poll=1`)).text()).split('\n');
    return lines.filter(Boolean).map((line) => JSON.parse(line) as Published);
  }
  return { topicUrl, messages, close };
}

/** It keeps what it is sent, unless `refusing`. It shows that the host sends, and not that ntfy would take it. */
export async function fakeNtfy(): Promise<NtfyServer & { refusing: boolean }> {
  const published: Published[] = [];
  const server = createServer((request, reply) => {
    void json(request).then((body) => {
      if (!fake.refusing) published.push(body as Published);
      reply.writeHead(fake.refusing ? 503 : 200).end('{}');
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const fake = {
    refusing: false,
    topicUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/alerts`,
    messages: () => Promise.resolve(published),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return fake;
}

export function startNtfy(): Promise<NtfyServer> {
  return NTFY_BIN ? realNtfy(NTFY_BIN) : fakeNtfy();
}

/** As in the manual, but under a certificate from Caddy's own authority, and on loopback alone. */
export function startCaddy(bin: string, port: number, hostPort: number): Promise<() => Promise<void>> {
  const Caddyfile = `{
  admin off
  skip_install_trust
  auto_https disable_redirects
  default_sni 127.0.0.1
}
https://127.0.0.1:${port} {
  bind 127.0.0.1
  tls internal
  reverse_proxy 127.0.0.1:${hostPort}
}
`;
  // It listens before it has made its certificate.
  const knock = (): [Socket, string] => [
    connectTls({ port, host: '127.0.0.1', rejectUnauthorized: false }),
    'secureConnect',
  ];
  return run(bin, { Caddyfile }, ['run', '--config', 'Caddyfile'], knock);
}
