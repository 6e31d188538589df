import { once } from 'node:events';
import { createServer } from 'node:net';
import { startServer } from '@greenbook/server';
import { Command, InvalidArgumentError, Option } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { type Installation, type Service, serveAll } from './serve-all.ts';

const PORTS_SERVED = 4;
const HIGHEST_PORT = 65_535;

function portOption(description: string, fallback: number, highest: number): Option {
  return new Option('-p, --port <number>', description)
    .env('PORT')
    .default(fallback)
    .argParser((text) => {
      const port = text.trim() === '' ? fallback : Number(text);
      if (Number.isInteger(port) && port >= 1 && port <= highest) return port;
      throw new InvalidArgumentError(`A port is a whole number from 1 to ${highest}.`);
    });
}

/** Fails now, and not after a build of half a minute. */
async function checkPortsFree(first: number): Promise<void> {
  for (let port = first; port < first + PORTS_SERVED; port++) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  }
}

function explain(error: Error & { code?: string; port?: number }): string {
  return error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Set PORT to choose another.` : error.message;
}

/** The `greenbook` command. */
export async function runCommand(defaults: Installation): Promise<void> {
  const installation = { ...defaults, dataDir: process.env.DATA_DIR || defaults.dataDir };
  const services: Service[] = [];

  function started<T extends Service>(service: T): T {
    services.push(service);
    return service;
  }

  async function stop(exitCode: number): Promise<never> {
    await Promise.allSettled(services.splice(0).map((service) => service.close()));
    process.exit(exitCode);
  }

  const program = new Command('greenbook')
    .description('Serves the web app, its backend and a stand-in exchange, all on 127.0.0.1.')
    .version(manifest.version)
    .enablePositionalOptions()
    .addOption(portOption("the app's port; the next three are used too", 8400, HIGHEST_PORT - PORTS_SERVED + 1))
    .option('--replay <file...>', "play recordings of Betfair's stream beside the generated markets")
    .addHelpText(
      'after',
      `\nAccounts and synced settings are kept in ${installation.dataDir}. Set DATA_DIR to move them.`,
    )
    .action(async ({ port, replay = [] }: { port: number; replay?: string[] }) => {
      await checkPortsFree(port);
      await serveAll({ port, replay }, installation, started);
    });

  program
    .command('server')
    .description('run the backend alone')
    .addOption(portOption("the backend's port", 8401, HIGHEST_PORT))
    .addOption(new Option('--host <address>', 'the address to listen on').env('HOST').default('127.0.0.1'))
    .action(async ({ host }: { host: string }, server: Command) => {
      // Options before the word `server` are parsed as the main command's.
      if (program.opts().replay) throw new Error('The backend alone plays no recordings. Leave out --replay.');
      const given = [server, program].find((command) => command.getOptionValueSource('port') === 'cli');
      const { port } = (given ?? server).opts<{ port: number }>();
      const { url } = started(await startServer({ port, host, dataDir: installation.dataDir, env: process.env }));
      console.log(`The Greenbook backend is at ${url}`);
    });

  // A terminal and npm may each pass on the same Ctrl-C.
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop(0)));
  try {
    await program.parseAsync();
  } catch (error) {
    console.error(explain(error as Error));
    await stop(1);
  }
}
