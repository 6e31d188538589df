import type { Runner, RunnerKey } from '@greenbook/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useDormant } from '../../../state/dormant.tsx';

/** Most races then need one picture, and no picture is taller than a phone's GPU allows. */
export const ROWS_A_BLOCK = 14;

interface Props {
  blocks: Runner[][];
  renderItem(block: { item: Runner[] }): ReactElement;
  footer: ReactElement;
  rowHeight: number;
  /** The grid comes into sight at `firstRow` if this runner is new to it, and otherwise where it was left. */
  runner: RunnerKey;
  firstRow: number;
}

/** One block needs no list, which would render and measure twice before it showed anything. */
export function GridScroller({ blocks, renderItem, footer, rowHeight, runner, firstRow }: Props): ReactElement {
  const list = useRef<FlashListRef<Runner[]>>(null);
  const scroller = useRef<ScrollViewInstance>(null);
  const [openingRow] = useState(firstRow);
  const openedAt = useRef(runner);
  const dormant = useDormant();
  useLayoutEffect(() => {
    if (dormant || openedAt.current === runner) return;
    openedAt.current = runner;
    list.current?.scrollToOffset({ offset: firstRow * rowHeight, animated: false });
    scroller.current?.scrollTo({ y: firstRow * rowHeight, animated: false });
  }, [dormant, runner, firstRow, rowHeight]);

  const [only] = blocks;
  if (only && blocks.length === 1 && openingRow === 0) {
    return (
      <ScrollView ref={scroller}>
        {renderItem({ item: only })}
        {footer}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={list}
      data={blocks}
      renderItem={renderItem}
      ListFooterComponent={footer}
      initialScrollIndex={openingRow > 0 ? Math.floor(openingRow / ROWS_A_BLOCK) : undefined}
      initialScrollIndexParams={{ viewOffset: (openingRow % ROWS_A_BLOCK) * rowHeight }}
    />
  );
}
