// `npm start`, in a checkout.
import { join } from 'node:path';
import { runCommand } from './command.ts';
import { buildWeb, CHECKOUT } from './web-build.ts';

await runCommand({
  dataDir: join(CHECKOUT, '.cache/data'),
  webBuild: buildWeb,
  backtestWorker: new URL('backtest/worker.ts', import.meta.url),
});
