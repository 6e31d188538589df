// The `greenbook` command of the package, which has its web build beside it.
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { runCommand } from './command.ts';

await runCommand({
  dataDir: envPaths('greenbook', { suffix: '' }).data,
  webBuild: () => Promise.resolve(fileURLToPath(new URL('web', import.meta.url))),
  backtestWorker: new URL('backtest-worker.js', import.meta.url),
});
