import type { ReactElement } from 'react';
import { deviceChanged } from '../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { Block, SwitchRow } from '../../ui/rows.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Sheet } from '../../ui/sheet.tsx';

const SORTS = [
  { value: 'startTime', label: 'Start time' },
  { value: 'volume', label: 'Matched volume' },
] as const;

export function ListOptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { marketSort, groupByEvent } = useAppSelector(({ device }) => device);
  return (
    <Sheet flush title="Sort and group" onClose={onClose}>
      <Block>
        <Segmented
          label="Sort by"
          options={SORTS}
          value={marketSort}
          testID="sort"
          onChange={(sort) => dispatch(deviceChanged({ marketSort: sort }))}
        />
      </Block>
      <SwitchRow
        title="Group by event"
        value={groupByEvent}
        testID="group-by-event"
        onChange={(on) => dispatch(deviceChanged({ groupByEvent: on }))}
      />
    </Sheet>
  );
}
