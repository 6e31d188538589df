import type { Market, RunnerId } from '@greenbook/domain';
import type { Rule } from '@greenbook/engine';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { counted, type Format } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { useMarketTrading } from '../../../trading/markets/use-market.ts';
import { useSend } from '../../../trading/use-send.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Heading, Row } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { triggerState } from '../trigger-state.ts';
import { RuleForm } from './rule-form.tsx';

const STATES: Record<Rule['status'], string> = {
  armed: 'Armed',
  waiting: 'Waiting for prices fit to close on',
  closing: 'Cashing out now',
  stillOpen: 'Not filled. The position is still open',
  missed: 'Missed: it did not close the position',
};

function ruleTitle(rule: Rule, market: Market, format: Format): string {
  switch (rule.type) {
    case 'cashOutAtProfit':
      return `Cash out at ${format.profit(rule.profit)}`;
    case 'cashOutAtLoss':
      return `Cash out at ${format.profit(-rule.loss)}`;
    case 'cashOutBeforeOff':
      return `Cash out ${counted(rule.seconds, 'second')} before the off${rule.standing ? ', as in every race' : ''}`;
    case 'priceAlert': {
      const way = rule.direction === 'atOrAbove' ? 'above' : 'below';
      return `Alert when ${runnerName(market, rule.runner)} trades at or ${way} ${format.price(rule.price, market.kind)}`;
    }
  }
}

interface Props {
  market: Market;
  /** The runner that a new alert starts on. */
  runner: RunnerId;
  onClose(): void;
}

export function RulesSheet({ market, runner, onClose }: Props): ReactElement {
  const { format, host } = useDesk();
  const send = useSend();
  const { rules = [], reason } = useMarketTrading(market.marketId) ?? {};
  return (
    <Sheet
      flush
      title="Automatic cash-out and alerts"
      subtitle={host ? 'They run on your host' : 'They work only while the app is running'}
      testID="rules-sheet"
      onClose={onClose}
    >
      {rules.map((rule) => {
        const title = ruleTitle(rule, market, format);
        return (
          <Row
            key={rule.id}
            title={title}
            detail={triggerState(STATES, rule.status, rule.type === 'priceAlert' ? undefined : reason)}
            testID={`rule-${rule.type}`}
          >
            <IconButton
              label={`Remove: ${title}`}
              glyph={Trash}
              testID={`remove-${rule.type}`}
              onPress={() => void send({ type: 'removeRule', ruleId: rule.id })}
            />
          </Row>
        );
      })}
      <Heading>New rule</Heading>
      <RuleForm market={market} runner={runner} />
    </Sheet>
  );
}
