import { type Market, type Price, priceAt } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { type Format, sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { withProviso } from '../../../trading/position/proviso-words.ts';
import { paintedControl } from '../painting/painted-control.ts';
import type { Column, ColumnName } from './columns.ts';
import type { Holdings } from './holdings.ts';
import type { RestingView } from './ladder-canvas.ts';

interface Props {
  market: Market;
  holdings: Holdings;
  columns: Column[];
  view: RestingView;
  rowCount: number;
  rowHeight: number;
  canBet: boolean;
  onActivate(how: 'tap' | 'hold', column: ColumnName, price: Price): void;
}

const STATE_WORDS: Partial<Record<string, string>> = { PENDING: 'pending', UNKNOWN: 'unknown' };

const HOLD = [{ name: 'longpress', label: 'Put a stop or an alert here' }];

const styles = StyleSheet.create({ target: { position: 'absolute' } });

/** What a cell does. It names no size on offer, so that prices never render it. */
function labelOf(column: ColumnName, price: Price, { market, holdings }: Props, format: Format): string | undefined {
  const at = `at ${format.price(price, market.kind)}`;
  if (column === 'back' || column === 'lay')
    return `${sideName(column === 'back' ? 'BACK' : 'LAY', market.kind)} ${at}`;
  if (column === 'price') {
    const stop = holdings.stops.get(price)?.[0];
    return stop ? `${stop.trailing ? 'Trailing stop' : 'Stop'} ${at}` : `Read out the money ${at}`;
  }
  if (column === 'mine') {
    const own = holdings.orders.get(price);
    if (!own) return undefined;
    const state = own.bets.map((bet) => STATE_WORDS[bet.state]).find(Boolean) ?? 'unmatched';
    return `Cancel ${state} ${sideName(own.side, market.kind)} ${format.money(own.size)} ${at}`;
  }
  const hedge = column === 'hedge' ? holdings.hedgeAt(price) : undefined;
  return (
    hedge &&
    `Close ${at} for ${withProviso(hedge.profit, hedge.proviso, format)}: ${sideName(hedge.side, market.kind)} ${format.money(hedge.size)}`
  );
}

function edgeLabelOf(column: ColumnName, { kind }: Market): string | undefined {
  if (column === 'back' || column === 'lay')
    return `${sideName(column === 'back' ? 'BACK' : 'LAY', kind)} at the best price`;
  return column === 'price' ? 'Go to the best prices' : column === 'mine' ? 'Follow the market' : undefined;
}

interface TargetProps extends Pick<Props, 'onActivate'>, LayoutRectangle {
  column: ColumnName;
  price: Price;
  label: string;
  disabled: boolean;
  testID: string;
}

const Target = memo(function Target(props: TargetProps): ReactElement {
  const { column, price, label, disabled, testID, x, y, width, height, onActivate } = props;
  return (
    <View
      {...paintedControl(() => onActivate('tap', column, price))}
      aria-label={label}
      aria-disabled={disabled}
      testID={testID}
      style={[styles.target, { left: x, top: y, width, height }]}
      accessibilityActions={column === 'price' ? HOLD : undefined}
      onAccessibilityAction={() => onActivate('hold', column, price)}
    />
  );
});

/** A labelled target over each painted cell that does something. */
export const TouchTargets = memo(function TouchTargets(props: Props): ReactElement {
  const { market, holdings, columns, view, rowCount, rowHeight, canBet, onActivate } = props;
  const { format } = useDesk();
  const { top } = view;
  const targets: ReactElement[] = [];
  for (let row = 0; row < rowCount && row <= top; row++) {
    const price = priceAt(market.ladder, top - row);
    const edge = row === 0 && view.topEdge ? 'top' : row === rowCount - 1 && view.bottomEdge ? 'bottom' : undefined;
    for (const { name, x, width } of columns) {
      const label = edge ? edgeLabelOf(name, market) : labelOf(name, price, props, format);
      if (label === undefined) continue;
      targets.push(
        <Target
          key={`${name}${row}`}
          {...{ label, price, x, width, onActivate }}
          column={name}
          y={row * rowHeight}
          height={rowHeight}
          disabled={!canBet && name !== 'mine' && name !== 'price'}
          testID={
            edge
              ? `ladder-${edge}-${name}`
              : `ladder-${name === 'price' && holdings.stops.has(price) ? 'stop' : name}-${price}`
          }
        />,
      );
    }
  }
  return <>{targets}</>;
});
