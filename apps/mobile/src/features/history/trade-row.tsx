import { isEachWay, type Trade } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { counted, type Format, formatDuration, sideName } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import type { MarketTrade } from './use-trades.ts';

const ENDINGS: Record<Trade['ending'], string> = {
  offset: 'Offset',
  stop: 'Stopped out',
  cashOut: 'Cashed out',
  hedge: 'Hedged',
  bet: 'Closed',
  result: 'Ran to the result',
};

function pricesOf({ opening: { kind }, size, entryPrice, exitPrice }: Trade, format: Format): string {
  const exit = exitPrice === undefined ? '' : `, out at ${format.price(Math.round(exitPrice), kind)}`;
  const halves = kind && isEachWay(kind) ? ' each way' : '';
  return `${format.money(size)}${halves} at ${format.price(Math.round(entryPrice), kind)}${exit}`;
}

function storyOf({ opening, ticks, heldMs, ending, inPlay }: Trade): string {
  const moved = ticks !== undefined && counted(Math.abs(ticks), opening.kind === 'LINE' ? 'run' : 'tick');
  return [
    moved && `${ticks > 0 ? '+' : ticks < 0 ? '-' : ''}${moved}`,
    heldMs !== undefined && formatDuration(heldMs),
    ending === 'result' && moved ? 'Part ran to the result' : ENDINGS[ending],
    inPlay && 'In play',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function TradeRow({ trade, onPress }: { trade: MarketTrade; onPress(): void }): ReactElement {
  const { format } = useDesk();
  const { opening, result } = trade;
  return (
    <Tap style={useRowStyles().row} testID="history-trade" onPress={onPress}>
      <Stack grow>
        <Text numberOfLines={1}>
          {opening.runnerName}{' '}
          <Text size="small" color="muted">
            {result.eventName}
          </Text>
        </Text>
        <Text size="small">
          <Text size="small" strong color={opening.side === 'BACK' ? 'backText' : 'layText'}>
            {sideName(opening.side, opening.kind)}
          </Text>{' '}
          {pricesOf(trade, format)}
        </Text>
        <Text size="small" color="muted">
          {storyOf(trade)}
        </Text>
      </Stack>
      <Profit amount={trade.profit} />
    </Tap>
  );
}
