import { type Command, Option } from 'commander';
import { chosenPort, portOption, type Subcommand } from './subcommand.ts';

export const addServerCommand: Subcommand = (program, { dataDir, started }) => {
  program
    .command('server')
    .description('run the backend alone')
    .addOption(portOption("the backend's port", 8401))
    .addOption(new Option('--host <address>', 'the address to listen on').env('HOST').default('127.0.0.1'))
    .action(async ({ host }: { host: string }, server: Command) => {
      if (program.opts().replay) throw new Error('The backend alone plays no recordings. Leave out --replay.');
      const { startServer } = await import('@greenbook/server');
      const { url } = started(
        await startServer({ port: chosenPort(program, server), host, dataDir, env: process.env }),
      );
      console.log(`The Greenbook backend is at ${url}`);
    });
};
