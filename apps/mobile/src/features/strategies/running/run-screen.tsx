import { fromDecimal } from '@greenbook/domain';
import type { StrategyRun } from '@greenbook/engine';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { goToMarket, useNavigator } from '../../../state/routes.ts';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { Profit } from '../../../trading/position/profit.tsx';
import { useSend } from '../../../trading/use-send.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Figure } from '../../../ui/figures.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Block, Heading, Row } from '../../../ui/rows.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Empty } from '../../../ui/states.tsx';
import { Text } from '../../../ui/text.tsx';
import { selectLibrary } from '../library.ts';
import { RunStatus } from './run-row.tsx';
import { StartButton } from './start-button.tsx';

const MARKETS_SHOWN = 8;

function Standing({ run }: { run: StrategyRun }): ReactElement {
  const { format } = useDesk();
  const { lossBudget } = run.strategy.limits;
  return (
    <Block>
      <Stack row gap="s">
        <RunStatus run={run} />
        <Text size="small" color="muted">{`Started ${format.date(run.startedAt)} ${format.time(run.startedAt)}`}</Text>
      </Stack>
      <Stack row wrap gap="s">
        <Figure whole caption="Settled, after commission">
          <Profit amount={run.profit} testID="strategy-profit" />
        </Figure>
        <Figure whole caption="At risk">
          <Text strong testID="strategy-risk">
            {format.money(run.atRisk)}
          </Text>
        </Figure>
        <Figure whole caption="Budget left">
          <Text strong testID="strategy-budget">
            {lossBudget === null
              ? 'No limit'
              : format.money(Math.max(0, fromDecimal(lossBudget) + run.profit - run.atRisk))}
          </Text>
        </Figure>
      </Stack>
      {run.problem !== undefined && (
        <Notice
          tone={run.status === 'halted' ? 'bad' : 'warning'}
          message={run.problem}
          testID="strategy-run-problem"
        />
      )}
    </Block>
  );
}

/** How a started strategy stands, what each rule waits for, and why each one fired. */
export function RunScreen({ strategyId }: { strategyId: string }): ReactElement {
  const { format } = useDesk();
  const send = useSend();
  const navigator = useNavigator();
  const run = useAppSelector(({ trading }) => trading.strategies[strategyId]);
  const saved = useAppSelector(selectLibrary).find(({ id }) => id === strategyId)?.strategy;
  if (!run) {
    return (
      <Screen title="Strategy">
        <Empty glyph={CircleOff} title="It has not been started here" detail="Open it under Saved to start it." />
      </Screen>
    );
  }

  async function forget(): Promise<void> {
    if ((await send({ type: 'forgetStrategy', strategyId })).status === 'done') navigator.goBack();
  }

  return (
    <Screen
      scroll
      title={run.strategy.name}
      testID="strategy-run"
      actions={
        run.status !== 'running' && (
          <IconButton
            label="Clear this log"
            glyph={Trash}
            color="muted"
            testID="strategy-forget"
            onPress={() => void forget()}
          />
        )
      }
      footer={
        <Stack row>
          <StartButton id={strategyId} strategy={saved ?? run.strategy} />
        </Stack>
      }
    >
      <Standing run={run} />
      {run.status === 'running' && run.markets.length === 0 && (
        <Row
          title="No market is due yet"
          detail="It finds each market that fits its filter a little before its first rule's time."
        />
      )}
      {run.markets.length > 0 && <Heading>What it is waiting for</Heading>}
      {run.markets.slice(0, MARKETS_SHOWN).map(({ marketId, title, waiting }) => (
        <Row
          key={marketId}
          title={title}
          detail={waiting.join('\n')}
          testID={`strategy-waiting-${marketId}`}
          onPress={() => goToMarket(navigator, { marketId })}
        />
      ))}
      {run.markets.length > MARKETS_SHOWN && <Row title={`And ${run.markets.length - MARKETS_SHOWN} more`} />}
      <Heading>Log</Heading>
      <Stack testID="strategy-log">
        {run.log.map(({ id, at, market, message }) => (
          <Block key={id}>
            <Text size="micro" color="muted">
              {[format.when(at, run.log[0]?.at ?? at), market].filter(Boolean).join(' · ')}
            </Text>
            <Text size="small">{message}</Text>
          </Block>
        ))}
      </Stack>
    </Screen>
  );
}
