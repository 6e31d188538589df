import { type Bet, explain } from '@greenbook/engine';
import { memo, type ReactElement } from 'react';
import { sideName } from '../../state/format.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';

export const FinishedRow = memo(function FinishedRow({ bet }: { bet: Bet }): ReactElement {
  const { format } = useDesk();
  const market = useAppSelector(({ trading }) => trading.markets[bet.marketId]);
  const failed = bet.state === 'FAILED';
  return (
    <Stack row style={useRowStyles().row} testID={`finished-bet-${bet.id}`}>
      <Stack grow>
        <Text size="small">
          <Text size="small" strong color={bet.side === 'BACK' ? 'backText' : 'layText'}>
            {sideName(bet.side, market?.kind)}
          </Text>{' '}
          {runnerName(market, bet)}, {format.money(bet.size - bet.sizeMatched)} at{' '}
          {format.price(bet.price, market?.kind)}
          {bet.sizeMatched > 0 && ` (${format.money(bet.sizeMatched)} matched)`}
        </Text>
        <Text size="micro" color="muted" numberOfLines={1}>
          {format.time(bet.placedAt)} · {market ? `${market.event.name} · ${market.name}` : `Market ${bet.marketId}`}
        </Text>
        {failed && bet.errorCode !== undefined && (
          <Text size="small" color="loss">
            {explain(bet.errorCode)}{' '}
            <Text size="micro" color="muted">
              {bet.errorCode}
            </Text>
          </Text>
        )}
      </Stack>
      <Tag
        label={bet.state}
        tone={failed ? 'bad' : bet.state === 'LAPSED' ? 'warning' : 'neutral'}
        testID={`finished-state-${bet.id}`}
      />
    </Stack>
  );
});
