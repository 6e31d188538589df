import { marketsCsv, reportHtml, type TradedMarket } from '@greenbook/backtest';
import type { Strategy } from '@greenbook/strategy';
import { type ReactElement, useState } from 'react';
import { pickFile } from '../../../platform/pick-file';
import { shareFile } from '../../../platform/share-file';
import { faultOf } from '../../../state/fault.ts';
import { counted } from '../../../state/format.ts';
import { useServices } from '../../../state/services.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { policyOf, selectSettings } from '../../../state/synced.ts';
import { toastShown } from '../../../state/toasts.ts';
import { useDesk } from '../../../trading/desk.ts';
import { Button } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Block, Heading } from '../../../ui/rows.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Segmented } from '../../../ui/segmented.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { fileStem } from '../files.ts';
import { ReportView } from './report-view.tsx';
import { fileSource, generatedSource, type LoadReplay, type Source } from './sources.ts';
import { planOf, SweepFields, type SweepForm } from './sweep-fields.tsx';
import { useBacktest } from './use-backtest.ts';

/** A number is that many hours of generated markets. */
const SOURCES = [
  { value: 'file', label: 'A recording' },
  { value: 1, label: 'An hour' },
  { value: 24, label: 'A day' },
] as const;

async function openSource(choice: 'file' | number): Promise<Source | undefined> {
  if (choice !== 'file') return generatedSource(choice, Date.now());
  const file = await pickFile();
  return file && fileSource(file);
}

export function BacktestScreen({ strategy }: { strategy: Strategy }): ReactElement {
  const { mode } = useDesk();
  const { session } = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  // The work shares one thread with the engine, and the file picker sends the app to the background.
  const blocked = useAppSelector(({ trading }) => mode === 'live' && trading.armed > 0);
  const { backtest, start, reset } = useBacktest(strategy);
  const [choice, setChoice] = useState<'file' | number>('file');
  const [sweep, setSweep] = useState<SweepForm>({ parameter: undefined, values: '' });
  const [loading, setLoading] = useState(false);
  const [sweepError, setSweepError] = useState<string>();
  const complain = (error: unknown): void =>
    void dispatch(toastShown({ tone: 'bad', message: faultOf(error).message }));

  function run(): void {
    try {
      void start(() => openSource(choice), { ...planOf(strategy, sweep), policy: policyOf(settings, 'GBP') });
    } catch (error) {
      setSweepError(faultOf(error).message);
    }
  }

  async function replay({ marketId, place: load }: TradedMarket<LoadReplay>): Promise<void> {
    if (blocked) throw new Error('A replay would stop what is armed with real money.');
    setLoading(true);
    const recording = await load().finally(() => setLoading(false));
    await session.setReplay([
      { ...recording, markets: recording.markets.filter(({ market }) => market.marketId === marketId) },
    ]);
  }

  function footer(): ReactElement {
    if (loading) return <Button busy label="Loading the replay" />;
    if (backtest.status === 'running') return <Button label="Cancel" testID="backtest-cancel" onPress={reset} />;
    if (backtest.status !== 'done') {
      const label = choice === 'file' ? 'Choose a file' : 'Run';
      return <Button label={label} tone="primary" disabled={blocked} testID="backtest-run" onPress={run} />;
    }
    const share = (type: 'html' | 'csv', write: typeof marketsCsv) => () =>
      void shareFile(`${fileStem(strategy)}-backtest.${type}`, `text/${type}`, write(backtest.report)).catch(complain);
    return (
      <Stack row gap="s">
        <Button label="HTML" aria-label="Save as HTML" testID="backtest-html" onPress={share('html', reportHtml)} />
        <Button label="CSV" aria-label="Save as CSV" testID="backtest-csv" onPress={share('csv', marketsCsv)} />
        <Button grow label="New test" tone="primary" testID="backtest-again" onPress={reset} />
      </Stack>
    );
  }

  const subtitle = backtest.status === 'done' ? `${strategy.name} · ${backtest.source.name}` : strategy.name;
  return (
    <Screen scroll title="Back-test" subtitle={subtitle} testID="backtest" footer={footer()}>
      {backtest.status === 'done' && (
        <ReportView report={backtest.report} onReplay={(market) => void (loading || replay(market).catch(complain))} />
      )}
      {backtest.status === 'running' && (
        <Block testID="backtest-running">
          <Text numberOfLines={2}>{backtest.name}</Text>
          <ProgressBar label="Back-testing" share={backtest.share} height={4} />
          <Text size="small" color="muted">{`${counted(backtest.markets, 'market')} so far`}</Text>
        </Block>
      )}
      {(backtest.status === 'idle' || backtest.status === 'failed') && (
        <>
          <Heading>Recorded markets, or generated ones?</Heading>
          <Block>
            <Segmented<'file' | number>
              label="Markets"
              options={SOURCES}
              value={choice}
              testID="backtest-source"
              onChange={setChoice}
            />
            <Text size="small" color="muted">
              {choice === 'file'
                ? 'A Betfair historic file, a recorded stream, or an archive of them. It stays on this device.'
                : 'Markets made up on this device. They show that the rules work, and say nothing of real profit.'}
            </Text>
            {blocked && (
              <Notice
                tone="warning"
                message="A back-test would hold up what you have armed with real money. Stop that first, or switch to practice."
              />
            )}
            {backtest.status === 'failed' && <Notice tone="bad" message={backtest.message} testID="backtest-error" />}
          </Block>
          <SweepFields
            strategy={strategy}
            form={sweep}
            error={sweepError}
            onChange={(form) => {
              setSweep(form);
              setSweepError(undefined);
            }}
          />
        </>
      )}
    </Screen>
  );
}
