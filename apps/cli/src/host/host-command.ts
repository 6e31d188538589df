import { exchangeAt, signOutHost, systemClock } from '@greenbook/host';
import type { Subcommand } from '../subcommand.ts';
import { addDeviceCommands } from './device-commands.ts';
import { addHostOptions, readHostFlags } from './options.ts';
import { runHost } from './run-host.ts';
import { askToSignIn, type SignInFlags } from './sign-in-prompts.ts';

export const addHostCommand: Subcommand = (program, context) => {
  const host = program.command('host').description('run your stops on this machine, with the app as its screen');
  // So that `host pair --practice` and `host --practice pair` are the same.
  host.enablePositionalOptions(false);
  const flags = () => readHostFlags(program, host, context.dataDir);
  addHostOptions(host).action(() => runHost(flags(), context));
  addDeviceCommands(host, () => flags().folder);

  function betfairFlags(): ReturnType<typeof flags> {
    if (flags().demo) throw new Error('A demo signs in to its stand-in by itself.');
    return flags();
  }

  host
    .command('sign-in')
    .description('sign the host in to Betfair; a running host carries on with the new session')
    .option('--cert <file>', "use certificate login, with the account's client certificate as PEM")
    .option('--key <file>', "that certificate's key, as PEM")
    .option('--remember-password', 'store the password, so that the host can sign in again unattended')
    .action(async (own: SignInFlags) => {
      const { folder, practice } = betfairFlags();
      if (!process.stdin.isTTY) throw new Error('Signing in needs a terminal.');
      await askToSignIn(exchangeAt(systemClock), folder, { ...own, practice });
      console.log(
        `Signed in. The session ${own.rememberPassword ? 'and your password are' : 'is'} stored in ${folder}.`,
      );
    });

  host
    .command('sign-out')
    .description("end the host's Betfair session, and erase its token and password")
    .action(async () => {
      const signedOut = await signOutHost(exchangeAt(systemClock), betfairFlags().folder);
      console.log(signedOut ? 'Signed out. No stop can fire until the host signs in again.' : 'It was not signed in.');
    });
};
