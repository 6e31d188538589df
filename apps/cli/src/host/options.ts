import { join } from 'node:path';
import { splitTopic } from '@greenbook/host';
import { readHostAddress } from '@greenbook/host-link';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { chosenPort, HIGHEST_PORT, portOption } from '../subcommand.ts';

/** A demo's stand-in takes the two ports after the next. */
const DEMO_PORTS = 3;

export interface HostFlags {
  port: number;
  host: string;
  url?: string;
  tlsCert?: string;
  tlsKey?: string;
  allowOrigin?: string[];
  demo?: boolean;
  practice?: boolean;
  ntfy?: string;
  record?: string;
  recordLimit: number;
}

function origin(text: string): string {
  const read = readHostAddress(text);
  if ('fault' in read) throw new InvalidArgumentError(read.fault);
  return read.address;
}

function topic(text: string): string {
  if (text.trim() !== '') splitTopic(text);
  return text.trim();
}

function megabytes(text: string): number {
  if (/^\d{1,9}$/.test(text.trim())) return Number(text);
  throw new InvalidArgumentError('Give a whole number of megabytes.');
}

export function addHostOptions(host: Command): Command {
  return host
    .option('--demo', 'trade on a stand-in exchange, with no account')
    .option('--practice', "trade play money on Betfair's prices")
    .addOption(portOption('the port to listen on', 8400, HIGHEST_PORT - DEMO_PORTS))
    .option('--host <address>', 'the address to listen on; any but loopback needs TLS', '127.0.0.1')
    .option('--url <url>', 'the https address at which devices reach the host', origin)
    .option('--tls-cert <file>', 'the certificate chain, as PEM')
    .option('--tls-key <file>', "the certificate's key, as PEM")
    .option(
      '--allow-origin <url>',
      "a page, other than the host's own, that may connect",
      (text, earlier: string[] = []) => [...earlier, origin(text)],
    )
    .addOption(new Option('--ntfy <url>', 'the ntfy topic that alerts go to').env('NTFY_URL').argParser(topic))
    .option('--record <file>', 'a filter, as JSON, of markets to record besides the watched ones')
    .option('--record-limit <MB>', 'the most disk that recordings may take; 0 for none', megabytes, 2000);
}

/** Real money, practice and each demo have their own journal, sign-in and devices, so a device never meets the wrong one. */
export function readHostFlags(program: Command, host: Command, dataDir: string): HostFlags & { folder: string } {
  if (program.opts().replay) throw new Error('The host plays no recordings. Leave out --replay.');
  const flags = { ...host.opts<HostFlags>(), port: chosenPort(program, host) };
  const name = ['host', flags.demo && `demo-${flags.port}`, flags.practice && 'practice'].filter(Boolean).join('-');
  return { ...flags, folder: join(dataDir, name) };
}
