import type { StrategyRun } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { counted } from '../../../state/format.ts';
import { useNavigator } from '../../../state/routes.ts';
import { Profit } from '../../../trading/position/profit.tsx';
import { Row } from '../../../ui/rows.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Tag } from '../../../ui/tag.tsx';

const STATUSES = {
  running: { label: 'Running', tone: 'good' },
  halted: { label: 'Halted', tone: 'bad' },
  stopped: { label: 'Stopped', tone: 'neutral' },
} as const;

interface RunSummary extends Pick<StrategyRun, 'id' | 'status' | 'problem' | 'profit'> {
  name: string;
  marketCount: number;
}

/** All that a row shows. The rest of a run changes with its markets' prices. */
export function summaryOf({ id, status, problem, profit, strategy, markets }: StrategyRun): RunSummary {
  return { id, status, problem, profit, name: strategy.name, marketCount: markets.length };
}

export function RunStatus({ run }: { run: Pick<StrategyRun, 'status'> }): ReactElement {
  return <Tag {...STATUSES[run.status]} testID="strategy-status" />;
}

/** An `outdated` run was started before the strategy was changed. */
export function RunRow({ run, outdated }: { run: RunSummary; outdated?: boolean }): ReactElement {
  const navigator = useNavigator();
  const watching = run.status === 'running' ? `Watching ${counted(run.marketCount, 'market')}` : undefined;
  return (
    <Row
      title={run.name}
      detail={
        outdated
          ? 'It runs as it was when started. Stop it and start it to use your changes.'
          : (run.problem ?? watching)
      }
      testID={`strategy-run-${run.name}`}
      onPress={() => navigator.navigate('StrategyRun', { strategyId: run.id })}
    >
      <Stack gap="xs" align="flex-end">
        <RunStatus run={run} />
        <Profit amount={run.profit} />
      </Stack>
    </Row>
  );
}
