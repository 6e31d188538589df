import type { Filter } from '@greenbook/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { swapIndices } from 'remeda';
import { useNavigator } from '../../state/routes.ts';
import { useAppDispatch } from '../../state/store.ts';
import { filtersSaved } from '../../state/synced.ts';
import { IconButton } from '../../ui/button.tsx';
import { Row } from '../../ui/rows.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';

export function ArrangeFiltersSheet({ filters, onClose }: { filters: Filter[]; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();

  function move(from: number, to: number): void {
    dispatch(filtersSaved(swapIndices(filters, from, to).map((filter, sortOrder) => ({ ...filter, sortOrder }))));
  }

  function edit(filterId: string): void {
    onClose();
    navigator.navigate('FilterEditor', { filterId });
  }

  return (
    <Sheet flush title="Your filters" onClose={onClose}>
      {filters.map(({ id, name }, index) => (
        <Row key={id} title={name}>
          <Stack row>
            <IconButton
              label={`Move ${name} up`}
              glyph={ArrowUp}
              disabled={index === 0}
              testID={`filter-up-${index}`}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              label={`Move ${name} down`}
              glyph={ArrowDown}
              disabled={index === filters.length - 1}
              testID={`filter-down-${index}`}
              onPress={() => move(index, index + 1)}
            />
            <IconButton
              label={`Edit ${name}`}
              glyph={Pencil}
              testID={`filter-edit-${index}`}
              onPress={() => edit(id)}
            />
          </Stack>
        </Row>
      ))}
    </Sheet>
  );
}
