import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { listenToTouches } from '../platform/touches';
import { TouchRegion } from './touch-region.tsx';
import { SETTLE_MS } from './touch-rule.ts';

interface Props<Row> extends FlashListProps<Row> {
  data: readonly Row[];
  keyExtractor(row: Row): string;
  renderItem: ListRenderItem<Row>;
}

/** A phone does not report the end of a touch whose view has gone. */
const LONGEST_HOLD_MS = 10_000;

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** The rows as they stood when a finger landed, until a moment after it lifts. */
function useRowsUnderFinger<Row>(rows: readonly Row[]): [readonly Row[] | undefined, ViewProps] {
  const [held, setHeld] = useState<readonly Row[]>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const releaseAfter = (ms: number): void => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(undefined), ms);
  };
  const down = (): void => {
    setHeld(held ?? rows);
    releaseAfter(LONGEST_HOLD_MS);
  };
  // eslint-disable-next-line react-hooks/refs -- The listeners read the timer only when they are called.
  return [held, listenToTouches({ down, up: () => releaseAfter(SETTLE_MS) })];
}

/** A list whose rows come and go. Under a finger they keep their places, and one that has just moved takes no touch. */
export function List<Row>({ data, keyExtractor, renderItem, ...rest }: Props<Row>): ReactElement {
  const [held, touches] = useRowsUnderFinger(data);
  const rows = useMemo(() => {
    if (held === undefined || held === data) return data;
    const fresh = new Map(data.map((row) => [keyExtractor(row), row]));
    return held.map((row) => fresh.get(keyExtractor(row)) ?? row);
  }, [held, data, keyExtractor]);
  const renderRow = useCallback<ListRenderItem<Row>>(
    (info) => <TouchRegion showing={`${info.index} ${keyExtractor(info.item)}`}>{renderItem(info)}</TouchRegion>,
    [keyExtractor, renderItem],
  );
  return (
    <View style={styles.fill} {...touches}>
      <FlashList data={rows} keyExtractor={keyExtractor} renderItem={renderRow} {...rest} />
    </View>
  );
}
