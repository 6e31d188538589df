import type { CashOutPlan, Market } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sideName } from '../../state/format.ts';
import { Stack } from '../../ui/stack.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { useDesk } from '../desk.ts';
import { runnerName } from '../markets/runner-name.ts';

const styles = StyleSheet.create({ side: { minWidth: 44, alignItems: 'flex-start' }, label: { flex: 1 } });

interface Props {
  market: Market;
  plan: CashOutPlan;
}

/** The bets that the plan sends. */
export function LegList({ market, plan }: Props): ReactElement {
  const { format } = useDesk();
  return (
    <Stack gap="xs" testID="cash-out-legs">
      <Text size="micro" color="muted">
        {plan.method === 'level'
          ? 'Closing bets, chosen because they pay more than closing each runner'
          : 'Closing bets'}
      </Text>
      {plan.legs.map((leg) => (
        <Stack row gap="s" key={`${leg.selectionId} ${leg.handicap} ${leg.side} ${leg.price}`}>
          <View style={styles.side}>
            <Tag label={sideName(leg.side, market.kind)} tone={leg.side} />
          </View>
          <Text size="small" numberOfLines={1} style={styles.label}>
            {runnerName(market, leg)}
          </Text>
          <Text size="small">
            {format.money(leg.size)} at {format.price(Math.round(leg.averagePrice), market.kind)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
