import {
  checkListening,
  type Exchange,
  exchangeAt,
  forgetJournals,
  loadSignIn,
  readCertificate,
  readRecordFilter,
  signInHost,
  startHost,
  systemClock,
} from '@greenbook/host';
import type { CommandContext } from '../subcommand.ts';
import { addWebApp } from '../web-server.ts';
import { printPairingCode } from './device-commands.ts';
import type { HostFlags } from './options.ts';
import { askToSignIn } from './sign-in-prompts.ts';

const DEMO_ACCOUNT = { username: 'demo', password: 'demo', appKey: 'demo', jurisdiction: 'international' } as const;

type Flags = HostFlags & { folder: string };

interface Access {
  exchange: Exchange;
  prepare(): Promise<void>;
}

async function demoAccess({ port, folder }: Flags, { started }: CommandContext): Promise<Access> {
  const { SAMPLE_FIXTURES } = await import('@greenbook/server');
  const { loadDemoMarkets, startStandIn } = await import('@greenbook/standin');
  const { source } = await loadDemoMarkets(SAMPLE_FIXTURES, []);
  const exchange = exchangeAt(
    systemClock,
    started(await startStandIn({ port: port + 2, streamPort: port + 3, source })),
  );
  return {
    exchange,
    async prepare() {
      // The stand-in forgets its bets when it stops, so the last run's journal would speak of bets that never were.
      forgetJournals(folder);
      await signInHost(exchange, folder, DEMO_ACCOUNT);
    },
  };
}

function betfairAccess({ folder, practice }: Flags): Access {
  const exchange = exchangeAt(systemClock);
  return {
    exchange,
    async prepare() {
      if (process.stdin.isTTY && !(await loadSignIn(folder))) await askToSignIn(exchange, folder, { practice });
    },
  };
}

export async function runHost(flags: Flags, context: CommandContext): Promise<void> {
  const { folder, port, host, practice, tlsCert, tlsKey, ntfy } = flags;
  if (!tlsCert !== !tlsKey) throw new Error('Give --tls-cert and --tls-key together.');
  const tls = tlsCert && tlsKey ? await readCertificate({ cert: tlsCert, key: tlsKey }) : undefined;
  const listening = { host, port, tls, publicUrl: flags.url, allowedOrigins: flags.allowOrigin };
  checkListening(listening);
  if (flags.record && flags.recordLimit === 0) throw new Error('--record needs a --record-limit above 0.');
  const recordFilter = flags.record ? await readRecordFilter(flags.record) : undefined;

  const running = context.started(
    await startHost({
      ...listening,
      ...(flags.demo ? await demoAccess(flags, context) : betfairAccess(flags)),
      folder,
      practice,
      clock: systemClock,
      log: (line) => console.log(line),
      ntfy: ntfy ? { url: ntfy, token: process.env.NTFY_TOKEN?.trim() } : undefined,
      recordingLimitBytes: flags.recordLimit * 1_000_000,
      recordFilter,
      // The stops are running by now, so they do not wait for a build.
      web: async (server) => addWebApp(server, await context.webBuild(), { host: true }),
    }),
  );

  const money = flags.demo ? 'a stand-in exchange, with no real money' : practice ? 'play money' : 'REAL MONEY';
  console.log(`The Greenbook host is at ${running.url}
  Trading  ${money}
  Alerts   ${ntfy ? 'go to ntfy' : 'reach no locked phone until you give --ntfy'}
  Data     ${folder}`);
  // A service's log is no place for a code that can bet.
  const showsCode = flags.demo || (process.stdout.isTTY && running.devices.list().length === 0);
  if (showsCode) printPairingCode(running.devices, running.url);
  const mode = [flags.demo && `--demo --port ${port}`, practice && '--practice'].filter(Boolean);
  console.log(`To pair ${showsCode ? 'another' : 'a'} device, run: ${['greenbook host pair', ...mode].join(' ')}`);
}
