import Funnel from 'lucide-react-native/icons/funnel';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { deviceChanged } from '../../state/device.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppDispatch } from '../../state/store.ts';
import { IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { ChipRow } from '../../ui/chip-row.tsx';
import { Stack } from '../../ui/stack.tsx';
import { ArrangeFiltersSheet } from './arrange-filters-sheet.tsx';
import type { Selection } from './use-selection.ts';

interface Props {
  selection: Selection;
  /** False while a search has taken over the list. */
  active: boolean;
  onChoose(): void;
}

/** The trader's filters, then today's sports. */
export function SelectionChips({
  selection: { filters, sports, filter, sportId },
  active,
  onChoose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const [arranging, setArranging] = useState(false);

  function choose(choice: { filterId: string | null; sportId?: string }): void {
    dispatch(deviceChanged(choice));
    onChoose();
  }

  return (
    <Stack row>
      <Stack grow>
        <ChipRow>
          {filters.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              glyph={Funnel}
              selected={active && id === filter?.id}
              testID="filter-chip"
              onPress={() => choose({ filterId: id })}
              onLongPress={() => setArranging(true)}
            />
          ))}
          {sports.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={active && !filter && id === sportId}
              testID={`sport-${id}`}
              onPress={() => choose({ filterId: null, sportId: id })}
            />
          ))}
        </ChipRow>
      </Stack>
      {filters.length > 0 && (
        <IconButton
          label="Edit and reorder filters"
          glyph={Pencil}
          testID="arrange-filters"
          onPress={() => setArranging(true)}
        />
      )}
      <IconButton
        label="New filter"
        glyph={Plus}
        color="accent"
        testID="new-filter"
        onPress={() => navigator.navigate('FilterEditor', {})}
      />
      {arranging && <ArrangeFiltersSheet filters={filters} onClose={() => setArranging(false)} />}
    </Stack>
  );
}
