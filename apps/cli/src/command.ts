import { once } from 'node:events';
import { createServer } from 'node:net';
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { addBacktestCommand } from './backtest-command.ts';
import { addHostCommand } from './host/host-command.ts';
import { addServerCommand } from './server-command.ts';
import { type CommandContext, HIGHEST_PORT, type Installation, portOption, type Service } from './subcommand.ts';

const PORTS_SERVED = 4;
const SUBCOMMANDS = [addServerCommand, addHostCommand, addBacktestCommand];

/** Fails now, and not after a build of half a minute. */
async function checkPortsFree(first: number): Promise<void> {
  for (let port = first; port < first + PORTS_SERVED; port++) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  }
}

function explain(error: Error & { code?: string; port?: number }): string {
  if (error.name === 'ExitPromptError') return 'Not signed in.';
  return error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Set PORT to choose another.` : error.message;
}

/** The `greenbook` command. The backend takes a second to load, so only an action that needs it imports it. */
export async function runCommand(defaults: Installation): Promise<void> {
  const services: Service[] = [];

  function started<T extends Service>(service: T): T {
    services.push(service);
    return service;
  }

  const context: CommandContext = { ...defaults, dataDir: process.env.DATA_DIR || defaults.dataDir, started };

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
    .addHelpText('after', `\nAccounts and synced settings are kept in ${context.dataDir}. Set DATA_DIR to move them.`)
    .action(async ({ port, replay = [] }: { port: number; replay?: string[] }) => {
      await checkPortsFree(port);
      const { serveAll } = await import('./serve-all.ts');
      await serveAll({ port, replay }, context);
    });

  for (const add of SUBCOMMANDS) add(program, context);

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
