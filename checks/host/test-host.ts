import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addWebApp } from '@greenbook/cli';
import type { Clock } from '@greenbook/engine';
import {
  type Devices,
  exchangeAt,
  openDevices,
  type RunningHost,
  type SignInRequest,
  type StandInAddress,
  type StartOptions,
  signInHost,
  startHost,
} from '@greenbook/host';
import type { RunningStandIn } from '@greenbook/standin';

export const DEMO_SIGN_IN: SignInRequest = {
  username: 'demo',
  password: 'demo',
  appKey: 'host-key-1',
  jurisdiction: 'international',
};

/** As plain data, so that they can be handed to another process. */
export interface TestHostOptions extends Partial<Omit<StartOptions, 'web' | 'exchange' | 'clock' | 'log' | 'prepare'>> {
  webBuild?: string;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export function startOn(
  standIn: StandInAddress,
  clock: Clock,
  log: (line: string) => void,
  { webBuild, ...options }: TestHostOptions & { folder: string; port: number },
): Promise<RunningHost> {
  const web: StartOptions['web'] = webBuild ? (server) => addWebApp(server, webBuild, { host: true }) : undefined;
  const exchange = exchangeAt(clock, standIn);
  return startHost({ host: '127.0.0.1', recordingLimitBytes: 50_000_000, ...options, exchange, clock, log, web });
}

/** A host on a stand-in, with a folder and a port that outlast its restarts. */
export class TestHost {
  readonly folder: string;
  /** Everything that it has printed. */
  readonly log: string[] = [];
  readonly devices: Devices;
  port = 0;
  /** While it runs in this process. */
  running: RunningHost | undefined;
  private readonly exchange: RunningStandIn;
  private child: ChildProcess | undefined;

  private constructor(exchange: RunningStandIn, folder: string, devices: Devices) {
    this.exchange = exchange;
    this.folder = folder;
    this.devices = devices;
  }

  static async create(exchange: RunningStandIn, signIn: Partial<SignInRequest> = {}): Promise<TestHost> {
    const folder = await mkdtemp(join(tmpdir(), 'greenbook-host-'));
    const host = new TestHost(exchange, folder, (await openDevices(folder)).devices);
    await host.signIn(signIn);
    return host;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  newCode(readOnly = false): string {
    return this.devices.newCode({ readOnly });
  }

  async signIn(request: Partial<SignInRequest> = {}): Promise<void> {
    const { exchange, folder } = this;
    const result = await signInHost(exchangeAt(exchange.clock, exchange), folder, { ...DEMO_SIGN_IN, ...request });
    if (result.status !== 'signedIn') throw new Error(result.message);
  }

  /** In this process, on the stand-in's clock, so that moving that moves the host's too. */
  async start(options: TestHostOptions = {}): Promise<RunningHost> {
    const { exchange, folder, port } = this;
    this.running = await startOn(exchange, exchange.clock, (line) => this.log.push(line), { folder, port, ...options });
    this.port = Number(new URL(this.running.localUrl).port);
    return this.running;
  }

  /** In a process of its own, which `stop` kills with no warning. */
  async spawn(options: TestHostOptions = {}): Promise<void> {
    const { url, streamPort, certificate } = this.exchange;
    const given = [
      { url, streamPort, certificate },
      { folder: this.folder, port: this.port, ...options },
    ];
    const child = fork(new URL('host-process.ts', import.meta.url), [JSON.stringify(given)], {
      silent: true,
      execArgv: [],
    });
    for (const output of [child.stdout, child.stderr]) output?.on('data', (text) => this.log.push(String(text)));
    const ended = once(child, 'close').then(() => [undefined]);
    const [port] = (await Promise.race([once(child, 'message'), ended])) as [number | undefined];
    if (port === undefined) throw new Error(`The host did not start. ${this.log.join('')}`);
    this.child = child;
    this.port = port;
  }

  async stop(): Promise<void> {
    const { child, running } = this;
    this.child = this.running = undefined;
    if (child?.kill('SIGKILL')) await once(child, 'close');
    await running?.close();
  }

  async close(): Promise<void> {
    await this.stop();
    await rm(this.folder, { recursive: true, force: true });
  }
}
