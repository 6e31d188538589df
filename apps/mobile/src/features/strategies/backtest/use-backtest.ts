import { type BacktestSettings, backtestFile, type Report, ReportBuilder, type Sweep } from '@greenbook/backtest';
import type { PackedFile } from '@greenbook/simulator';
import type { Strategy } from '@greenbook/strategy';
import { useEffect, useRef, useState } from 'react';
import { isDeepEqual } from 'remeda';
import { faultOf } from '../../../state/fault.ts';
import type { LoadReplay, Source } from './sources.ts';

interface Done {
  status: 'done';
  strategy: Strategy;
  source: Source;
  report: Report<LoadReplay>;
}

export type Backtest =
  | { status: 'idle' }
  | { status: 'running'; name: string; share: number; markets: number }
  | { status: 'failed'; message: string }
  | Done;

export interface BacktestPlan extends BacktestSettings {
  sweep?: Sweep | undefined;
}

/** The run stands aside this often, so that the screen draws. */
const WORK_MS = 40;

/** It outlasts the screen, because replaying one of its markets opens another desk. Its file stays open for that. */
let latest: Done | undefined;

function keep(done: Done): Done {
  latest?.source.close();
  return (latest = done);
}

async function runBacktest(
  source: Source,
  { sweep, ...settings }: BacktestPlan,
  signal: AbortSignal,
  onProgress: (share: number, markets: number) => void,
): Promise<Report<LoadReplay>> {
  const builder = new ReportBuilder<LoadReplay>();
  let share = 0;
  let workUntil = 0;
  async function pause(): Promise<void> {
    if (signal.aborted) throw new Error('Cancelled.');
    if (Date.now() < workUntil) return;
    onProgress(share, builder.marketCount);
    await new Promise((resolve) => setTimeout(resolve, 0));
    workUntil = Date.now() + WORK_MS;
  }
  const unread = await source.read(
    settings.strategies,
    async (file, load, shareOfFile) => {
      const end = share + shareOfFile;
      const pull: PackedFile['pull'] = async () => {
        const bytes = await file.pull();
        if (bytes && file.size) share = Math.min(end, share + (shareOfFile * bytes.length) / file.size);
        return bytes;
      };
      builder.add(await backtestFile({ ...file, pull }, settings, pause), load);
      share = end;
    },
    pause,
  );
  builder.addUnread(unread);
  return builder.report(settings.strategies, builder.marketCount > 0 ? sweep : undefined);
}

interface Controls {
  backtest: Backtest;
  start(open: () => Promise<Source | undefined>, plan: BacktestPlan): Promise<void>;
  reset(): void;
}

/** Cancelling, or leaving the screen, stops the work. */
export function useBacktest(strategy: Strategy): Controls {
  const [backtest, setBacktest] = useState<Backtest>(() =>
    latest && isDeepEqual(latest.strategy, strategy) ? latest : { status: 'idle' },
  );
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  return {
    backtest,
    async start(open, plan) {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      let source: Source | undefined;
      try {
        source = await open();
        if (!source) return;
        const { name } = source;
        const report = await runBacktest(source, plan, signal, (share, markets) =>
          setBacktest({ status: 'running', name, share, markets }),
        );
        setBacktest(keep({ status: 'done', strategy, source, report }));
      } catch (error) {
        source?.close();
        if (!signal.aborted) setBacktest({ status: 'failed', message: faultOf(error).message });
      }
    },
    reset() {
      running.current?.abort();
      setBacktest({ status: 'idle' });
    },
  };
}
