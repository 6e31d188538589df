import type { Money } from '@greenbook/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Profit } from '../../trading/position/profit.tsx';
import { Icon } from '../../ui/icon.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';

interface Props {
  title: string;
  detail: string;
  net: Money;
  testID: string;
  onPress(): void;
}

/** A day, a sport or a market, with its profit after commission. */
export function ResultRow({ title, detail, net, testID, onPress }: Props): ReactElement {
  return (
    <Tap style={useRowStyles().row} testID={testID} onPress={onPress}>
      <Stack grow>
        <Text numberOfLines={2}>{title}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Stack>
      <Stack row gap="xs">
        <Profit amount={net} />
        <Icon glyph={ChevronRight} color="muted" size={18} />
      </Stack>
    </Tap>
  );
}
