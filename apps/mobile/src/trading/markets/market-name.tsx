import { eventTitle, type Market } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useDesk } from '../desk.ts';

export function MarketName({ market }: { market: Market }): ReactElement {
  const { format } = useDesk();
  return (
    <Stack>
      <Text numberOfLines={1}>{eventTitle(market, format)}</Text>
      <Text size="small" color="muted" numberOfLines={1}>
        {market.name}
      </Text>
    </Stack>
  );
}
