import { Worker } from 'node:worker_threads';
import type { BacktestSettings, FileResult } from '@greenbook/backtest';
import type { Job } from './jobs.ts';

/** `bytes` is the entry's size as it is stored. */
export type WorkerNews = { result: FileResult; bytes: number } | 'free';

export interface PoolParts {
  script: URL;
  size: number;
  settings: BacktestSettings;
  onResult(result: FileResult, bytes: number): void;
}

/** Gives each worker the next job as soon as it is free. */
export async function runJobs(jobs: Job[], { script, size, settings, onResult }: PoolParts): Promise<void> {
  const waiting = jobs.values();
  const workers = jobs.slice(0, size).map(() => new Worker(script, { workerData: settings }));
  const work = (worker: Worker): Promise<void> =>
    new Promise((done, fail) => {
      function next(): void {
        const job = waiting.next().value;
        if (job) worker.postMessage(job);
        else done();
      }
      worker.on('message', (news: WorkerNews) => (news === 'free' ? next() : onResult(news.result, news.bytes)));
      worker.on('error', fail);
      next();
    });
  try {
    await Promise.all(workers.map(work));
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
