import { type Market, type RunnerId, runnerKey, sameRunner } from '@greenbook/domain';
import type { DeadHeat } from '@greenbook/simulator';
import { type ReactElement, useState } from 'react';
import { useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { Button } from '../../ui/button.tsx';
import { Block, Row } from '../../ui/rows.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { TickBox } from '../../ui/tick-box.tsx';

interface Props {
  market: Market;
  deadHeat: DeadHeat;
  onClose(): void;
}

/** Asks who tied for the last place, which a closed book does not say. */
export function DeadHeatSheet({ market, deadHeat: { candidates, leastTied }, onClose }: Props): ReactElement {
  const { paper } = useDesk();
  const [tied, setTied] = useState<RunnerId[]>([]);
  return (
    <Sheet
      flush
      title={market.name}
      subtitle={market.event.name}
      testID="dead-heat"
      onClose={onClose}
      footer={
        <Stack row gap="s">
          <Button grow label="Later" testID="dead-heat-later" onPress={onClose} />
          <Button
            grow
            label="Settle bets"
            tone="primary"
            testID="dead-heat-settle"
            disabled={tied.length < leastTied}
            onPress={() => void paper?.settleDeadHeat(market.marketId, tied)}
          />
        </Stack>
      }
    >
      <Block>
        <Text>{`There was a dead heat for the last place, and Betfair does not say who tied. Tick ${leastTied} or more to settle your practice bets.`}</Text>
      </Block>
      {candidates.map((runner) => {
        const others = tied.filter((each) => !sameRunner(each, runner));
        const ticked = others.length < tied.length;
        return (
          <Row
            key={runnerKey(runner)}
            role="checkbox"
            aria-checked={ticked}
            title={runnerName(market, runner)}
            testID={`dead-heat-${runner.selectionId}`}
            onPress={() => setTied(ticked ? others : [...tied, runner])}
          >
            <TickBox ticked={ticked} />
          </Row>
        );
      })}
    </Sheet>
  );
}
