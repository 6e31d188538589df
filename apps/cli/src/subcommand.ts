import { type Command, InvalidArgumentError, Option } from 'commander';

export const HIGHEST_PORT = 65_535;

export interface Service {
  close(): Promise<void>;
}

export interface Installation {
  dataDir: string;
  /** The folder of the web build. */
  webBuild(): Promise<string>;
  /** The script that each core runs in a back-test. */
  backtestWorker: URL;
}

export interface CommandContext extends Installation {
  /** Has the service closed when the command ends, by a signal or an error. */
  started<T extends Service>(service: T): T;
}

/** Adds itself to the program. An error that its action throws is printed as one line, and the exit code is 1. */
export type Subcommand = (program: Command, context: CommandContext) => void;

export function portOption(description: string, fallback: number, highest = HIGHEST_PORT): Option {
  return new Option('-p, --port <number>', description)
    .env('PORT')
    .default(fallback)
    .argParser((text) => {
      const port = text.trim() === '' ? fallback : Number(text);
      if (Number.isInteger(port) && port >= 1 && port <= highest) return port;
      throw new InvalidArgumentError(`A port is a whole number from 1 to ${highest}.`);
    });
}

/** Options before a subcommand's name are parsed as the main command's, so a port may have been given to either. */
export function chosenPort(program: Command, subcommand: Command): number {
  const given = [subcommand, program].find((command) => command.getOptionValueSource('port') === 'cli');
  return (given ?? subcommand).opts<{ port: number }>().port;
}
