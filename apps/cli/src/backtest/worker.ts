// Runs the jobs that the pool sends, one at a time.
import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { type BacktestSettings, backtestFile } from '@greenbook/backtest';
import { visitEntries } from '@greenbook/simulator';
import { withDiskFile } from '@greenbook/simulator/node';
import { type Job, whyUnread } from './jobs.ts';
import type { WorkerNews } from './pool.ts';

const port = parentPort as MessagePort;
const tell = (news: WorkerNews): void => port.postMessage(news);

async function run({ path, entries }: Job): Promise<void> {
  try {
    await withDiskFile(path, (file) =>
      visitEntries({ ...file, name: path }, entries, async (packed, { size }) => {
        tell({ result: await backtestFile(packed, workerData as BacktestSettings), bytes: size });
      }),
    );
  } catch (error) {
    tell({ result: { markets: [], filteredOut: 0, messages: 0, unread: [whyUnread(path, error)] }, bytes: 0 });
  }
  tell('free');
}

port.on('message', (job: Job) => void run(job));
