import { access, constants, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';
import { betsCsv, marketsCsv, ReportBuilder, reportHtml } from '@greenbook/backtest';
import { fromDecimal } from '@greenbook/domain';
import { TEMPLATES } from '@greenbook/strategy';
import { InvalidArgumentError } from 'commander';
import { findWork } from './backtest/jobs.ts';
import { progressLine, reportJson, reportText } from './backtest/output.ts';
import { runJobs } from './backtest/pool.ts';
import { chooseStrategies } from './backtest/strategy-options.ts';
import type { Subcommand } from './subcommand.ts';

interface Options {
  jobs: number;
  json?: boolean;
  set?: string[];
  sweep?: string;
  balance?: number;
  commission?: number;
  html?: string;
  csv?: string;
  betsCsv?: string;
}

function numberFrom(min: number, max: number, pattern = /^\d+(\.\d{1,2})?$/): (text: string) => number {
  return (text) => {
    const number = pattern.test(text.trim()) ? Number(text) : Number.NaN;
    if (number >= min && number <= max) return number;
    throw new InvalidArgumentError(`Use a number from ${min} to ${max}.`);
  };
}

async function backtest(strategy: string, paths: string[], options: Options, script: URL): Promise<void> {
  const { strategies, sweep } = await chooseStrategies(strategy, options);
  const outputs = [
    { path: options.html, write: reportHtml },
    { path: options.csv, write: marketsCsv },
    { path: options.betsCsv, write: betsCsv },
  ].flatMap(({ path, write }) => (path === undefined ? [] : [{ path, write }]));
  // Now, and not after an hour's run.
  for (const { path } of outputs) {
    await access(dirname(path), constants.W_OK).catch(() => Promise.reject(new Error(`${path} cannot be written.`)));
  }

  const { jobs, unread } = await findWork(paths, options.jobs);
  const builder = new ReportBuilder<void>();
  builder.addUnread(unread);
  const progress = progressLine(jobs.flatMap(({ entries }) => entries).reduce((total, { size }) => total + size, 0));
  await runJobs(jobs, {
    script,
    size: options.jobs,
    settings: {
      strategies,
      balance: options.balance && fromDecimal(options.balance),
      commissionPercent: options.commission,
      keepBets: options.betsCsv !== undefined,
    },
    onResult(result, bytes) {
      builder.add(result);
      progress.add(bytes, builder.marketCount);
    },
  }).finally(progress.end);

  const report = builder.report(strategies, builder.marketCount > 0 ? sweep : undefined);
  console.log(reportText(report));
  if (options.json) console.log(reportJson(report));
  if (report.markets + report.filteredOut === 0) process.exitCode = 1;
  for (const { path, write } of outputs) await writeFile(path, write(report));
}

export const addBacktestCommand: Subcommand = (program, { backtestWorker }) => {
  program
    .command('backtest')
    .description('run a strategy over recordings')
    .argument('<strategy>', `a strategy file, or a template: ${TEMPLATES.map(({ id }) => id).join(', ')}`)
    .argument('<path...>', "recordings, folders of them, or Betfair's archives")
    .option('--jobs <number>', 'how many cores to use', numberFrom(1, 256, /^\d+$/), availableParallelism())
    .option('--set <name=value>', 'change one of its numbers', (text, all: string[] = []) => [...all, text])
    .option('--sweep <name=values>', 'try each value, choose on the earlier dates and report on the later')
    .option('--balance <pounds>', 'what each market starts with (default: 1000)', numberFrom(1, 9_999_999))
    .option('--commission <percent>', "in place of each market's base rate", numberFrom(0, 100))
    .option('--json', 'end with the figures as one line of JSON')
    .option('--html <file>', 'write the report, with its profit chart')
    .option('--csv <file>', 'write a row for each market')
    .option('--bets-csv <file>', 'write a row for each bet')
    .action((strategy: string, paths: string[], options: Options) =>
      backtest(strategy, paths, options, backtestWorker),
    );
};
