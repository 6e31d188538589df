import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { listenToTouches } from '../platform/touches';
import { RegionContext, TouchRegion, useRegion } from './touch-region.tsx';
import { SETTLE_MS } from './touch-rule.ts';

interface Props<Row> extends FlashListProps<Row> {
  data: readonly Row[];
  keyExtractor(row: Row): string;
  renderItem: ListRenderItem<Row>;
  /** The key of a row that has opened, which is scrolled into view. */
  opened?: string;
}

/** A phone does not report the end of a touch whose view has gone. */
const LONGEST_HOLD_MS = 10_000;

/** The list measures a row that has grown a frame or two later. */
const MEASURED_MS = 100;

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

function HeldList<Row>({ data, keyExtractor, renderItem, opened, ...rest }: Props<Row>): ReactElement {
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
  const list = useRef<FlashListRef<Row>>(null);
  const region = useRegion();
  const reveal = useEffectEvent(() => {
    const view = list.current;
    const row = view?.getLayout(rows.findIndex((each) => keyExtractor(each) === opened));
    if (!view || !row) return;
    const top = row.y + view.getFirstItemOffset();
    const offset = Math.min(top, top + row.height - view.getWindowSize().height);
    if (offset <= view.getAbsoluteLastScrollOffset()) return;
    view.scrollToOffset({ offset, animated: false });
    region.changed();
  });
  useEffect(() => {
    const timer = opened === undefined ? undefined : setTimeout(reveal, MEASURED_MS);
    return () => clearTimeout(timer);
  }, [opened]);
  return (
    <RegionContext value={region}>
      <View style={styles.fill} {...touches}>
        <FlashList ref={list} data={rows} keyExtractor={keyExtractor} renderItem={renderRow} {...rest} />
      </View>
    </RegionContext>
  );
}

/** A list whose rows come and go. Under a finger they keep their places, and one that has just moved takes no touch. */
export const List = memo(HeldList) as typeof HeldList;
